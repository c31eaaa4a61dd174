paths:
  /banks:
    get:
      operationId: ListBanks
      summary: List the banks whose codes the server knows.
      x-access: staff
      responses:
        '200':
          description: Every bank, by code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankList' }
  /bank-accounts:
    get:
      operationId: ListBankAccounts
      summary: List bank accounts, oldest first. An organisation has at most 100.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/BranchFilter'
      responses:
        '200':
          description: The accounts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankAccountList' }
    post:
      operationId: CreateBankAccount
      summary: Add a Turkish lira account.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewBankAccount' }
      responses:
        '201':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankAccount' }
  /bank-accounts/refresh:
    post:
      operationId: RefreshBankAccounts
      summary: Fetch the new movements of every account from the bank feed.
      description: An account that failed has a `refresh_error`, and the others are still updated.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/BranchFilter'
      responses:
        '200':
          description: The accounts after the refresh.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankAccountList' }
  /bank-accounts/{id}:
    put:
      operationId: UpdateBankAccount
      summary: Replace an account's fields.
      description: The IBAN is locked once the account has a movement or a QR code.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BankAccountUpdate' }
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankAccount' }
    delete:
      operationId: DeleteBankAccount
      summary: Delete an account with its movements, unless one of them has a document.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/ExpectedVersion'
      responses:
        '204': { description: The account is deleted. }
  /bank-accounts/{id}/qr-codes:
    post:
      operationId: AddBankQrCode
      summary: Save a bank-issued QR code. Saving the same code again changes nothing.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewBankQrCode' }
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankAccount' }
  /bank-accounts/{id}/qr-codes/{code_id}:
    delete:
      operationId: DeleteBankQrCode
      summary: Remove a saved QR code.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
        - { name: code_id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The account no longer has the code. }
  /bank-accounts/{id}/statements:
    post:
      operationId: ImportStatement
      summary: Add the movements of a statement file that the account does not have yet.
      description: >-
        The body is an xlsx, xls, HTML or CSV file of at most 20 MiB, 100 MiB decompressed and
        100,000 rows. A rejected file writes nothing.
      x-access: manager
      x-max-body-bytes: 20971520
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: What the import did.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatementImport' }
  /bank-movements:
    get:
      operationId: ListBankMovements
      summary: List bank movements, newest first. A movement must pass every filter.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/BranchFilter'
        - { name: account, in: query, schema: { type: string, format: uuid } }
        - name: bank
          in: query
          description: A bank's name or code. It selects all of that bank's accounts.
          schema: { type: string, maxLength: 100 }
        - name: transfer
          in: query
          description: True selects only internal transfers, and false leaves them out.
          schema: { type: boolean }
        - name: uninvoiced
          in: query
          description: True selects only the incoming payments that still need an invoice.
          schema: { type: boolean }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankMovementPage' }
  /bank-movements/summary:
    get:
      operationId: GetBankMovementSummary
      summary: Count the incoming payments that still need an invoice.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/BranchFilter'
      responses:
        '200':
          description: The count and total.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankMovementSummary' }
  /bank-movements/exemptions:
    post:
      operationId: SetBankMovementExemption
      summary: Mark movements as needing no document, or take that mark back.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BankMovementExemption' }
      responses:
        '204': { description: Every movement is updated. }
components:
  schemas:
    ErrorCode:
      enum:
        - bank_account_in_use
        - qr_code_unrecognised
        - qr_code_checksum
        - qr_code_other_account
        - statement_unreadable
        - statement_is_pdf
        - statement_too_large
        - statement_header_missing
        - statement_date_invalid
        - statement_date_ambiguous
        - statement_amount_invalid
        - statement_direction_unclear
        - statement_foreign_currency
        - statement_other_account
    AuditAction:
      enum:
        - bank_account_created
        - bank_account_updated
        - bank_account_deleted
        - bank_statement_imported
        - bank_movement_exempted
        - bank_movement_unexempted
    LiveEventType: { enum: [bank_account] }
    Bank:
      type: object
      required: [code, name]
      properties:
        code: { type: string, description: Characters 5 to 9 of an IBAN. }
        name: { type: string }
    BankList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Bank' }
    NewBankAccount:
      type: object
      required: [id, branch_id, name, iban]
      properties:
        id: { type: string, format: uuid }
        branch_id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 60 }
        iban: { type: string, maxLength: 60, description: Spaces and lower case are accepted. }
        bank: { type: string, maxLength: 100, description: Read only for an unknown bank code. }
        holder_name:
          { type: string, maxLength: 200, description: The default is the organisation's name. }
    BankAccountUpdate:
      type: object
      required: [expected_version, branch_id, name, iban]
      properties:
        expected_version: { type: integer, minimum: 1 }
        branch_id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 60 }
        iban: { type: string, maxLength: 60 }
        bank: { type: string, maxLength: 100 }
        holder_name: { type: string, maxLength: 200 }
    BankAccount:
      type: object
      required: [id, version, branch_id, name, iban, bank, holder_name, qr_codes]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        branch_id: { type: string, format: uuid }
        name: { type: string }
        iban: { type: string }
        bank: { type: string }
        holder_name: { type: string }
        qr_codes:
          type: array
          items: { $ref: '#/components/schemas/BankQrCode' }
        balance: { $ref: '#/components/schemas/Decimal' }
        last_movement_date: { type: string, format: date }
        refreshed_at: { type: string, format: date-time }
        refresh_error: { $ref: '#/components/schemas/BankRefreshError' }
    BankAccountList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/BankAccount' }
    BankRefreshError:
      type: string
      description: Why the last refresh failed.
      enum: [not_connected, unavailable]
    NewBankQrCode:
      type: object
      required: [payload]
      properties:
        payload: { type: string, minLength: 1, maxLength: 1000 }
    BankQrCode:
      type: object
      required: [id, payload, warnings]
      properties:
        id: { type: string, format: uuid }
        payload: { type: string, description: The text of the code as it was scanned. }
        amount: { $ref: '#/components/schemas/Decimal' }
        warnings:
          type: array
          items: { $ref: '#/components/schemas/BankQrWarning' }
    BankQrWarning:
      type: string
      enum: [expired, single_use, fixed_amount, no_iban]
    StatementImport:
      type: object
      required: [added_count, skipped_count, balance_gap_count]
      properties:
        added_count: { type: integer }
        skipped_count: { type: integer, description: Movements that the account already had. }
        balance_gap_count:
          type: integer
          description: Rows whose balance does not follow from the previous row, as in a filtered export.
    BankMovement:
      type: object
      required:
        - id
        - account_id
        - branch_id
        - date
        - amount
        - description
        - is_transfer
        - is_exempt
        - warnings
      properties:
        id: { type: string, format: uuid }
        account_id: { type: string, format: uuid }
        branch_id: { type: string, format: uuid }
        date: { type: string, format: date }
        amount: { $ref: '#/components/schemas/Decimal' }
        balance_after: { $ref: '#/components/schemas/Decimal' }
        description: { type: string }
        reference: { type: string }
        channel: { $ref: '#/components/schemas/TransferChannel' }
        note: { type: string, description: The part of the description that the payer wrote. }
        counterparty_name: { type: string }
        counterparty_iban: { type: string }
        counterparty_tax_id: { type: string }
        is_transfer: { type: boolean, description: Between the organisation's own accounts. }
        is_exempt: { type: boolean, description: The movement needs no document. }
        document_id: { type: string, format: uuid }
        document_status: { $ref: '#/components/schemas/DocumentStatus' }
        document_due_date:
          type: string
          format: date
          description: The last day for its invoice or voucher. Present only while it needs one.
        contact: { $ref: '#/components/schemas/Contact' }
        warnings:
          type: array
          items: { $ref: '#/components/schemas/RuleWarning' }
    TransferChannel:
      type: string
      enum: [fast, eft, intrabank]
    BankMovementPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/BankMovement' }
        next_cursor: { type: string, nullable: true }
    BankMovementSummary:
      type: object
      required: [uninvoiced_count, uninvoiced_total]
      description: Both values cover at most the newest 100 payments.
      properties:
        uninvoiced_count: { type: integer }
        uninvoiced_total: { $ref: '#/components/schemas/Decimal' }
    BankMovementExemption:
      type: object
      required: [movement_ids, is_exempt]
      properties:
        movement_ids:
          type: array
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items: { type: string, format: uuid }
        is_exempt: { type: boolean }
