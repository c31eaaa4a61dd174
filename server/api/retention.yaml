paths:
  /verifications/erasable:
    get:
      operationId: ListErasableVerifications
      summary: List the records whose retention period has ended, oldest first.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/BranchFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErasableVerificationPage' }
  /verifications/{id}/retention:
    get:
      operationId: GetRetention
      summary: Get the date until which a record must be kept.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The retention period as of now.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Retention' }
  /verifications/{id}/erasure:
    post:
      operationId: EraseVerification
      summary: Destroy a record's data key, files and search rows after its retention period.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: The record is erased. Every later request for it is a 410. }
components:
  schemas:
    ErrorCode:
      enum: [retention_not_ended, verification_backs_document]
    AuditAction:
      enum: [verification_erased]
    Retention:
      type: object
      required: [retain_until, year_count, is_erasable]
      properties:
        retain_until: { type: string, format: date, description: The last day of the period. }
        year_count: { type: integer }
        is_erasable: { type: boolean }
    ErasableVerification:
      type: object
      required: [id, first_name, last_name, retain_until]
      properties:
        id: { type: string, format: uuid }
        first_name: { type: string }
        last_name: { type: string }
        nationality: { type: string }
        retain_until: { type: string, format: date }
    ErasableVerificationPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ErasableVerification' }
        next_cursor: { type: string, nullable: true }
