paths:
  /contacts:
    get:
      operationId: ListContacts
      summary: List contacts by name. The search also matches a tax ID or phone number.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContactPage' }
    post:
      operationId: CreateContact
      summary: Add a contact.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewContact' }
      responses:
        '201':
          description: The contact.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
  /contacts/{id}:
    get:
      operationId: GetContact
      summary: Get a contact.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The contact.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
    put:
      operationId: UpdateContact
      summary: Replace the fields of a contact.
      description: >-
        `tax_id` is `locked` once the current account has an entry.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactUpdate' }
      responses:
        '200':
          description: The updated contact.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
    delete:
      operationId: DeleteContact
      summary: Delete a contact that has no document and no account entry.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/ExpectedVersion'
      responses:
        '204': { description: The contact is deleted. }
  /verifications/{id}/contact:
    post:
      operationId: EnsureVerificationContact
      summary: Get the contact of a verified customer, creating it if there is none.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The contact.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
  /contacts/{id}/account:
    get:
      operationId: GetCurrentAccount
      summary: Get the balance and the entries of a current account, newest first.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/BranchFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CurrentAccountPage' }
  /contacts/{id}/transactions:
    post:
      operationId: CreateCustomerTransaction
      summary: Record a collection from, or a payment to, a contact.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewCustomerTransaction' }
      responses:
        '201':
          description: The entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountEntry' }
  /account-entries/{id}/reversal:
    post:
      operationId: ReverseCustomerTransaction
      summary: Reverse a collection or payment. Repeating the request changes nothing.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: The entry is reversed. }
components:
  schemas:
    ErrorCode:
      enum: [contact_in_use]
    FieldErrorCode:
      enum: [duplicate, locked]
    AuditAction:
      enum:
        - contact_created
        - contact_updated
        - contact_deleted
        - customer_transaction_created
        - customer_transaction_reversed
    LiveEventType:
      enum: [contact]
    Verification:
      properties:
        contact_id: { type: string, format: uuid, description: The customer's contact. }
    PaymentMethod:
      type: string
      enum: [cash, card, transfer]
    NewContact:
      type: object
      required: [id, name, tax_id]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 200 }
        tax_id: { type: string, minLength: 1, maxLength: 32, description: A TCKN or VKN. }
        phone: { type: string, maxLength: 32 }
        email: { type: string, maxLength: 254 }
        tax_office: { type: string, maxLength: 100 }
        address: { type: string, maxLength: 500 }
        district: { type: string, maxLength: 100 }
        city: { type: string, maxLength: 100 }
    ContactUpdate:
      type: object
      required: [expected_version, name, tax_id]
      properties:
        expected_version: { type: integer, minimum: 1 }
        name: { type: string, minLength: 1, maxLength: 200 }
        tax_id: { type: string, minLength: 1, maxLength: 32 }
        phone: { type: string, maxLength: 32 }
        email: { type: string, maxLength: 254 }
        tax_office: { type: string, maxLength: 100 }
        address: { type: string, maxLength: 500 }
        district: { type: string, maxLength: 100 }
        city: { type: string, maxLength: 100 }
    Contact:
      type: object
      required: [id, version, name, tax_id]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        name: { type: string }
        tax_id: { type: string, description: 11111111111 for a customer with no national ID. }
        phone: { type: string }
        email: { type: string }
        tax_office: { type: string }
        address: { type: string }
        district: { type: string }
        city: { type: string }
        einvoice_registered: { type: boolean, description: Absent until it is checked. }
        checked_at: { type: string, format: date-time }
        verification_id:
          type: string
          format: uuid
          description: The verification that the contact was created from.
        balance: { $ref: '#/components/schemas/Decimal' }
    ContactPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          description: Only here does a contact have `balance`, summed over the user's branches.
          items: { $ref: '#/components/schemas/Contact' }
        next_cursor: { type: string, nullable: true }
    CustomerTransactionKind:
      type: string
      enum: [collection, payment]
    NewCustomerTransaction:
      type: object
      required: [id, branch_id, kind, amount, payment_method]
      properties:
        id: { type: string, format: uuid }
        branch_id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/CustomerTransactionKind' }
        amount:
          $ref: '#/components/schemas/Decimal'
          x-validate: decimal_above=0,decimal_max=10000000000,decimal_scale=2
        payment_method: { $ref: '#/components/schemas/PaymentMethod' }
        note: { type: string, maxLength: 200 }
    AccountEntryKind:
      type: string
      enum: [invoice, expense_voucher, e_expense, collection, payment]
    AccountEntry:
      type: object
      required: [id, branch_id, kind, amount, is_reversal, is_reversed, created_at, created_by_name]
      properties:
        id: { type: string, format: uuid }
        branch_id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AccountEntryKind' }
        amount: { $ref: '#/components/schemas/Decimal' }
        payment_method: { $ref: '#/components/schemas/PaymentMethod' }
        note: { type: string }
        document_id: { type: string, format: uuid }
        document_number: { type: string }
        is_reversal: { type: boolean, description: The entry reverses an earlier one. }
        is_reversed: { type: boolean, description: A later entry reverses this one. }
        created_at: { type: string, format: date-time }
        created_by_name: { type: string }
    CurrentAccountPage:
      type: object
      description: A positive balance or amount is owed by the contact, a negative one to the contact.
      required: [balance, items, next_cursor]
      properties:
        balance: { $ref: '#/components/schemas/Decimal' }
        items:
          type: array
          items: { $ref: '#/components/schemas/AccountEntry' }
        next_cursor: { type: string, nullable: true }
