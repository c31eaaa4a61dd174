paths:
  /bulk-invoices:
    post:
      operationId: CreateBulkInvoice
      summary: Store one invoice per row and issue them in the background.
      description: >-
        Each invoice has the automatic type and its branch's default series. A failed row is retried like any other document.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewBulkInvoice' }
      responses:
        '201':
          description: The batch.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BulkInvoice' }
  /bulk-invoices/{id}:
    get:
      operationId: GetBulkInvoice
      summary: Get the rows of a batch that are in the user's branches.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The batch.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BulkInvoice' }
components:
  schemas:
    BulkInvoiceRow:
      type: object
      required: [contact_id, branch_id, amount]
      properties:
        contact_id: { type: string, format: uuid }
        branch_id: { type: string, format: uuid }
        amount:
          $ref: '#/components/schemas/Decimal'
          x-validate: decimal_above=0,decimal_max=10000000000,decimal_scale=2
        bank_movement_id: { type: string, format: uuid }
    NewBulkInvoice:
      type: object
      description: The product is sold by the gram. Each row's grams follow from its amount.
      required: [id, product_id, pure_rate, payment_method, rows]
      properties:
        id: { type: string, format: uuid }
        product_id: { type: string, format: uuid }
        pure_rate:
          $ref: '#/components/schemas/Decimal'
          x-validate: decimal_above=0,decimal_max=10000000000,decimal_scale=4
        payment_method: { $ref: '#/components/schemas/PaymentMethod' }
        rows:
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/BulkInvoiceRow' }
        acknowledged_rule_ids:
          type: array
          maxItems: 1000
          items: { type: string, format: uuid }
    BulkInvoice:
      type: object
      required: [id, rows]
      properties:
        id: { type: string, format: uuid }
        rows:
          type: array
          items: { $ref: '#/components/schemas/DocumentListItem' }
