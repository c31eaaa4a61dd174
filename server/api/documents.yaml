paths:
  /documents:
    get:
      operationId: ListDocuments
      summary: List documents by last edit, newest first.
      description: >-
        `search` matches the party's name and tax ID, the number, and its sequence without zeros.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/BranchFilter'
        - { name: doc_type, in: query, schema: { $ref: '#/components/schemas/DocumentType' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/DocumentStatus' } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentPage' }
    post:
      operationId: CreateDocument
      summary: Store a draft.
      description: >-
        Nothing is stored while a matching rule warning is unacknowledged.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewDocument' }
      responses:
        '201':
          description: The document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
  /documents/summary:
    get:
      operationId: GetDocumentSummary
      summary: Count the failed documents.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/BranchFilter'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentSummary' }
  /documents/{id}:
    get:
      operationId: GetDocument
      summary: Get a document.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
    put:
      operationId: UpdateDocument
      summary: Replace the fields of a document that has no number.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentUpdate' }
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
    delete:
      operationId: DeleteDocument
      summary: Delete a document that has no number.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/ExpectedVersion'
      responses:
        '204': { description: The document is deleted. }
components:
  schemas:
    ErrorCode:
      enum: [document_not_editable, mixed_tax_treatments, bank_movement_already_documented]
    AuditAction:
      enum: [document_created, document_updated, document_deleted]
    LiveEventType:
      enum: [document]
    DocumentType:
      type: string
      enum: [invoice, expense_voucher, e_expense, dispatch]
    DocumentStatus:
      type: string
      enum: [draft, issued, failed, cancelled]
    SendState:
      type: string
      description: A document has a number while it is `sending`, `accepted` or `unknown`.
      enum: [unsent, queued, sending, accepted, rejected, unknown]
    RetryDeadline:
      type: string
      format: date-time
      description: The server retries a failed document until this time. Without it, the document waits for the user.
    DeliveryStatus:
      type: string
      description: What became of an electronic document after the integrator accepted it.
      enum: [pending, delivered, rejected, failed, cancelled]
    InvoiceType:
      type: string
      enum: [auto, e_invoice, e_archive]
    GramMode:
      type: string
      description: Whether a change of quantity alters the pure rate or the line's amount.
      enum: [rate, price]
    WithholdingKind:
      type: string
      description: >-
        `none` is a private seller. The others are what a tax-exempt tradesperson sells.
      enum: [none, scrap, goods]
    DocumentLineFields:
      type: object
      description: >-
        A product sold by the gram needs `grams`, and one sold by the piece `piece_count`.
        `unit_price` is per that unit and includes VAT. A dispatch note has no prices.
      required: [product_id, purity]
      properties:
        product_id: { type: string, format: uuid }
        grams:
          $ref: '#/components/schemas/Decimal'
          x-validate: decimal_above=0,decimal_max=1000000,decimal_scale=3
        piece_count: { type: integer, minimum: 1, maximum: 1000000 }
        purity:
          $ref: '#/components/schemas/Decimal'
          x-validate: decimal_min=0,decimal_max=1,decimal_scale=4
        pure_rate:
          $ref: '#/components/schemas/Decimal'
          x-validate: decimal_above=0,decimal_max=10000000000,decimal_scale=4
        unit_price:
          $ref: '#/components/schemas/Decimal'
          x-validate: decimal_above=0,decimal_max=10000000000,decimal_scale=8
        gram_mode: { $ref: '#/components/schemas/GramMode' }
    ShipmentDriver:
      type: object
      required: [first_name, last_name, national_id, plate]
      properties:
        first_name: { type: string, minLength: 1, maxLength: 100 }
        last_name: { type: string, minLength: 1, maxLength: 100 }
        national_id: { type: string, maxLength: 11, x-validate: national_id }
        plate: { type: string, maxLength: 20, example: 34 ABC 123 }
    ShipmentCarrier:
      type: object
      required: [name, tax_id]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        tax_id: { type: string, maxLength: 11, x-validate: tax_id }
    Shipment:
      type: object
      description: The delivery address, and a driver or a carrier.
      required: [address, district, city, postal_code]
      properties:
        address: { type: string, minLength: 1, maxLength: 500 }
        district: { type: string, minLength: 1, maxLength: 100 }
        city: { type: string, minLength: 1, maxLength: 100 }
        postal_code: { type: string, minLength: 5, maxLength: 5, x-validate: number }
        driver: { $ref: '#/components/schemas/ShipmentDriver' }
        carrier: { $ref: '#/components/schemas/ShipmentCarrier' }
    DocumentFields:
      type: object
      description: >-
        Without `series_id`, which only a manager sets, the branch's default series is used. A
        dispatch note needs `shipment`, and every other type `payment_method`. A field that does not
        apply to the type is dropped.
      required: [branch_id, contact_id, lines]
      properties:
        branch_id: { type: string, format: uuid }
        contact_id: { type: string, format: uuid }
        invoice_type: { $ref: '#/components/schemas/InvoiceType' }
        series_id: { type: string, format: uuid }
        payment_method: { $ref: '#/components/schemas/PaymentMethod' }
        withholding_kind: { $ref: '#/components/schemas/WithholdingKind' }
        note: { type: string, maxLength: 500 }
        shipment: { $ref: '#/components/schemas/Shipment' }
        lines:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/DocumentLineFields' }
    NewDocument:
      type: object
      required: [id, doc_type, fields]
      properties:
        id: { type: string, format: uuid }
        doc_type: { $ref: '#/components/schemas/DocumentType' }
        bank_movement_id: { type: string, format: uuid }
        fields: { $ref: '#/components/schemas/DocumentFields' }
        acknowledged_rule_ids:
          type: array
          maxItems: 1000
          items: { type: string, format: uuid }
    DocumentUpdate:
      type: object
      required: [expected_version, fields]
      properties:
        expected_version: { type: integer, minimum: 1 }
        fields: { $ref: '#/components/schemas/DocumentFields' }
        acknowledged_rule_ids:
          type: array
          maxItems: 1000
          items: { type: string, format: uuid }
    DocumentParty:
      type: object
      required: [name, tax_id]
      properties:
        name: { type: string }
        tax_id: { type: string }
        tax_office: { type: string }
        address: { type: string }
        district: { type: string }
        city: { type: string }
        phone: { type: string }
        email: { type: string }
    DocumentLine:
      type: object
      description: A special-base line has no VAT until it has a `reference_rate`.
      required:
        [
          product_id,
          product_name,
          metal,
          tax_treatment,
          grams,
          purity,
          gram_mode,
          amount,
          vat_rate,
          withholding_rate,
        ]
      properties:
        product_id: { type: string, format: uuid }
        product_name: { type: string }
        metal: { $ref: '#/components/schemas/Metal' }
        tax_treatment: { $ref: '#/components/schemas/TaxTreatment' }
        piece_count: { type: integer }
        grams: { $ref: '#/components/schemas/Decimal' }
        purity: { $ref: '#/components/schemas/Decimal' }
        pure_rate: { $ref: '#/components/schemas/Decimal' }
        unit_price: { $ref: '#/components/schemas/Decimal' }
        gram_mode: { $ref: '#/components/schemas/GramMode' }
        amount: { $ref: '#/components/schemas/Decimal' }
        reference_rate: { $ref: '#/components/schemas/Decimal' }
        vat_rate: { $ref: '#/components/schemas/Decimal' }
        withholding_rate: { $ref: '#/components/schemas/Decimal' }
    DocumentTotals:
      type: object
      required:
        [pure_grams, amount, metal_value, tax_base, vat_amount, withholding_amount, payable_amount]
      properties:
        pure_grams: { $ref: '#/components/schemas/Decimal' }
        amount: { $ref: '#/components/schemas/Decimal' }
        metal_value: { $ref: '#/components/schemas/Decimal' }
        tax_base: { $ref: '#/components/schemas/Decimal' }
        vat_amount: { $ref: '#/components/schemas/Decimal' }
        withholding_amount: { $ref: '#/components/schemas/Decimal' }
        payable_amount: { $ref: '#/components/schemas/Decimal' }
    Document:
      type: object
      required:
        [
          id,
          version,
          doc_type,
          status,
          send_state,
          branch_id,
          contact_id,
          party,
          lines,
          totals,
          edited_at,
          is_editable,
          is_cancellable,
        ]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        doc_type: { $ref: '#/components/schemas/DocumentType' }
        status: { $ref: '#/components/schemas/DocumentStatus' }
        send_state: { $ref: '#/components/schemas/SendState' }
        branch_id: { type: string, format: uuid }
        contact_id: { type: string, format: uuid }
        party: { $ref: '#/components/schemas/DocumentParty' }
        bank_movement_id: { type: string, format: uuid }
        invoice_type: { $ref: '#/components/schemas/InvoiceType' }
        series_id:
          type: string
          format: uuid
          description: The series of the number, or before that the chosen one.
        series_kind: { $ref: '#/components/schemas/SeriesKind' }
        number: { type: string }
        payment_method: { $ref: '#/components/schemas/PaymentMethod' }
        withholding_kind: { $ref: '#/components/schemas/WithholdingKind' }
        note: { type: string }
        shipment: { $ref: '#/components/schemas/Shipment' }
        seller_phone: { type: string, description: The number that confirmed an e-expense voucher. }
        lines:
          type: array
          items: { $ref: '#/components/schemas/DocumentLine' }
        totals: { $ref: '#/components/schemas/DocumentTotals' }
        integrator_ref: { type: string, description: The ETTN of an accepted electronic document. }
        delivery_status: { $ref: '#/components/schemas/DeliveryStatus' }
        failure_code: { $ref: '#/components/schemas/ErrorCode' }
        retry_deadline: { $ref: '#/components/schemas/RetryDeadline' }
        integrator_message: { type: string, description: "The integrator's reason, in Turkish." }
        edited_at: { type: string, format: date-time }
        issued_at: { type: string, format: date-time }
        cancelled_at: { type: string, format: date-time }
        cancellation_reason: { type: string }
        is_editable: { type: boolean }
        is_cancellable: { type: boolean }
    DocumentListItem:
      type: object
      required:
        [id, version, doc_type, status, send_state, branch_id, party_name, total_amount, edited_at]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        doc_type: { $ref: '#/components/schemas/DocumentType' }
        status: { $ref: '#/components/schemas/DocumentStatus' }
        send_state: { $ref: '#/components/schemas/SendState' }
        branch_id: { type: string, format: uuid }
        party_name: { type: string }
        series_kind: { $ref: '#/components/schemas/SeriesKind' }
        number: { type: string }
        total_amount: { $ref: '#/components/schemas/Decimal' }
        delivery_status: { $ref: '#/components/schemas/DeliveryStatus' }
        failure_code: { $ref: '#/components/schemas/ErrorCode' }
        retry_deadline: { $ref: '#/components/schemas/RetryDeadline' }
        edited_at: { type: string, format: date-time }
    DocumentPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DocumentListItem' }
        next_cursor: { type: string, nullable: true }
    DocumentSummary:
      type: object
      required: [failed_count]
      properties:
        failed_count: { type: integer, description: Counting stops at 100. }
