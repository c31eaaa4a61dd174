paths:
  /contacts/{id}/einvoice-check:
    post:
      operationId: CheckEinvoiceRegistration
      summary: Ask the integrator whether a contact is registered for e-Invoice.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The contact with the result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
  /documents/{id}/seller-confirmation:
    post:
      operationId: ConfirmSeller
      summary: Attach the seller's SMS code to an e-expense voucher.
      description: >-
        `POST /auth/otp` sends the code, with the purpose `e_expense`. Changing the seller or the amount discards the confirmation.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SellerCode' }
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
  /documents/{id}/issue:
    post:
      operationId: IssueDocument
      summary: Number a document and send it, or retry a failed one.
      description: >-
        A failure of the integrator is a 200 with the status `failed`, and a transient one also has a `retry_deadline`. An error response means that this request sent nothing. Repeating the request never issues a second document.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IssueRequest' }
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
  /documents/{id}/cancel:
    post:
      operationId: CancelDocument
      summary: Cancel an e-Archive invoice or a voucher, and reverse its stock and account entries.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentCancellation' }
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
  /documents/{id}/pdf:
    get:
      operationId: DownloadDocumentPdf
      summary: Download the PDF of an issued or cancelled document.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The file.
          content:
            application/pdf:
              schema: { type: string, format: binary }
  /documents/{id}/email:
    post:
      operationId: EmailDocument
      summary: Send the PDF by e-mail.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentEmail' }
      responses:
        '204': { description: The mail server accepted the message. }
components:
  schemas:
    ErrorCode:
      enum:
        - business_details_required
        - buyer_not_registered
        - buyer_registered
        - seller_confirmation_required
        - series_busy
        - retry_deadline_exceeded
        - document_not_issued
        - document_not_cancellable
    AuditAction:
      enum: [document_issued, document_cancelled, document_downloaded, document_emailed]
    CodePurpose:
      enum: [e_expense]
    IssueRequest:
      type: object
      required: [expected_version]
      properties:
        expected_version: { type: integer, minimum: 1 }
        acknowledged_rule_ids:
          type: array
          maxItems: 1000
          items: { type: string, format: uuid }
    SellerCode:
      type: object
      required: [phone, code]
      properties:
        phone: { type: string, maxLength: 32 }
        code: { type: string, minLength: 6, maxLength: 6, x-validate: number }
    DocumentCancellation:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 200 }
    DocumentEmail:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254, x-validate: email }
