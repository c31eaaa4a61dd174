paths:
  /contacts/{id}/identification:
    get:
      operationId: GetContactIdentification
      summary: Get a contact's verification state and beneficial owners.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The state, from the records of all branches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContactIdentification' }
    put:
      operationId: LinkContactVerification
      summary: Link a company to its representative's record, or a foreigner to their own.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerificationLink' }
      responses:
        '204': { description: The link replaces any earlier one. }
  /contacts/{id}/beneficial-owners:
    post:
      operationId: CreateBeneficialOwner
      summary: Add a beneficial owner to a company. A company has at most 20.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BeneficialOwner' }
      responses:
        '204': { description: The owner is stored. }
  /beneficial-owners/{id}:
    delete:
      operationId: DeleteBeneficialOwner
      summary: Remove a beneficial owner.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: The owner is removed. }
components:
  schemas:
    ErrorCode:
      enum:
        - identification_required
        - customer_blocked
        - cash_limit_exceeded
        - verification_link_mismatch
        - contact_not_company
        - sector_locked
    AuditAction:
      enum: [cash_limit_confirmed]
    IssueRequest:
      properties:
        confirms_cash_limit:
          type: boolean
          description: Issues a cash document although the day's cash total is above the limit.
    NewCustomerTransaction:
      properties:
        confirms_cash_limit:
          type: boolean
          description: Posts a cash transaction although the day's cash total is above the limit.
    IdentificationState:
      type: string
      enum: [verified, incomplete, unverified]
    ContactKind:
      type: string
      description: A `person` is identified by national ID, and the other kinds by a linked record.
      enum: [person, company, foreigner]
    ContactIdentification:
      type: object
      required: [kind, state, beneficial_owners]
      properties:
        kind: { $ref: '#/components/schemas/ContactKind' }
        state: { $ref: '#/components/schemas/IdentificationState' }
        # Absent when the record belongs to a branch that the user cannot see.
        verification: { $ref: '#/components/schemas/VerificationListItem' }
        beneficial_owners:
          type: array
          items: { $ref: '#/components/schemas/BeneficialOwner' }
    VerificationLink:
      type: object
      required: [verification_id]
      properties:
        verification_id: { type: string, format: uuid }
    BeneficialOwner:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 200 }
        national_id: { type: string, x-validate: national_id }
        share_percent:
          $ref: '#/components/schemas/Decimal'
          x-validate: decimal_above=0,decimal_max=100,decimal_scale=2
