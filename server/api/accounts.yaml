paths:
  /me:
    get:
      operationId: GetProfile
      summary: Get the signed-in user with their organisation and branches.
      x-access: staff
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
components:
  schemas:
    Role:
      type: string
      enum: [staff, manager]
    Sector:
      type: string
      enum: [jewellery, real_estate, car_rental, lodging, finance, legal, membership, other]
    Profile:
      type: object
      required: [id, name, phone, role, organisation, branches]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        organisation: { $ref: '#/components/schemas/Organisation' }
        branches:
          type: array
          items: { $ref: '#/components/schemas/Branch' }
    Organisation:
      type: object
      required:
        - id
        - version
        - name
        - tax_id
        - tax_office
        - address
        - district
        - city
        - sector
        - is_setup_pending
        - stores_id_images
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        name: { type: string }
        tax_id: { type: string }
        tax_office: { type: string }
        address: { type: string }
        district: { type: string }
        city: { type: string }
        sector: { $ref: '#/components/schemas/Sector' }
        is_setup_pending:
          type: boolean
          description: True for a new organisation, until a manager closes the set-up list.
        stores_id_images:
          type: boolean
          description: False for lodging, which may not keep card images or portraits.
    Branch:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
