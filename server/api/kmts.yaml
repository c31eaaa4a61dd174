paths:
  /kmts/consent:
    get:
      operationId: GetKmtsConsent
      summary: Tell whether the organisation has accepted the KMTS disclosure.
      x-access: staff
      responses:
        '200':
          description: The consent.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/KmtsConsent' }
    post:
      operationId: AcceptKmtsDisclosure
      summary: Accept the disclosure for the whole organisation. The first acceptance is kept.
      x-access: staff
      responses:
        '200':
          description: The consent.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/KmtsConsent' }
  /kmts/lookup:
    post:
      operationId: LookUpKmtsLabel
      summary: Look a bullion label up in the registry.
      description: >-
        409 `kmts_consent_required` before the disclosure is accepted, 404 `kmts_label_not_found`,
        and 503 `kmts_unavailable` when the registry is not configured or gave no valid answer.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/KmtsLookup' }
      responses:
        '200':
          description: The label.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/KmtsQuery' }
  /kmts/queries:
    get:
      operationId: ListKmtsQueries
      summary: List the labels that the organisation has found, newest first.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/KmtsQueryPage' }
components:
  schemas:
    ErrorCode: { enum: [kmts_consent_required, kmts_label_not_found, kmts_unavailable] }
    AuditAction: { enum: [kmts_disclosure_accepted] }
    KmtsConsent:
      type: object
      properties:
        kmts_consent_at: { type: string, format: date-time }
    KmtsLookup:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 512 }
    KmtsQuery:
      type: object
      required: [id, code, product, purity, weight_g, refinery, activated, queried_at]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        product: { type: string }
        purity: { type: string }
        weight_g: { $ref: '#/components/schemas/Decimal' }
        refinery: { type: string }
        activated: { type: boolean }
        queried_at: { type: string, format: date-time }
    KmtsQueryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/KmtsQuery' }
        next_cursor: { type: string, nullable: true }
