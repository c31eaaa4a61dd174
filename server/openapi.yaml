# Generated from server/api by "npm run generate". DO NOT EDIT.
openapi: 3.0.3
info:
  title: Miyar API
  version: 1.0.0
  description: "Every operation names its minimum role in `x-access`: public, staff or manager. A row
    of another organisation or branch is a 404. A request body holds at most 1 MiB unless the
    operation sets `x-max-body-bytes`. The client generates the UUID of whatever it creates."
security:
  - session: []
paths:
  /healthz:
    get:
      operationId: GetHealth
      summary: Report that the process is serving requests.
      x-access: public
      security: []
      responses:
        "200":
          description: The process is live.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /readyz:
    get:
      operationId: GetReadiness
      summary: Report that the database answers.
      description: Redis and the bucket are not checked, because most operations work without them.
      x-access: public
      security: []
      responses:
        "200":
          description: The instance can take requests.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /me:
    get:
      operationId: GetProfile
      summary: Get the signed-in user with their organisation and branches.
      x-access: staff
      responses:
        "200":
          description: The profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /audit-events:
    get:
      operationId: ListAuditEvents
      summary: List the audit log, newest first.
      description: Without `branch_id`, the events that belong to no branch are included.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/BranchFilter"
        - name: category
          in: query
          schema:
            $ref: "#/components/schemas/AuditCategory"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        - name: user_id
          in: query
          schema:
            type: string
            format: uuid
        - name: subject_id
          in: query
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/StartDate"
        - $ref: "#/components/parameters/EndDate"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditEventPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /audit-events/check:
    get:
      operationId: CheckAuditLog
      summary: Recompute one page of the organisation's hash chain and verify its signatures.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The result.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditCheck"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /auth/otp:
    post:
      operationId: SendCode
      summary: Send a six-digit code by SMS.
      description: A code is valid for 5 minutes and 5 attempts, and can be replaced after 60 seconds.
        Every purpose except `login` needs a session.
      x-access: public
      security:
        - {}
        - session: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeRequest"
      responses:
        "200":
          description: The code was sent.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CodeChallenge"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /auth/verify:
    post:
      operationId: VerifyCode
      summary: Exchange a code for a session token or a phone proof.
      description: A wrong code is a 400 and an expired one a 410. The fifth wrong code and every later
        attempt are a 429.
      x-access: public
      security:
        - {}
        - session: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeAttempt"
      responses:
        "200":
          description: The code was correct.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CodeResult"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /auth/sign-out:
    post:
      operationId: SignOut
      summary: Revoke the current session.
      x-access: staff
      responses:
        "204":
          description: The session is revoked.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /banks:
    get:
      operationId: ListBanks
      summary: List the banks whose codes the server knows.
      x-access: staff
      responses:
        "200":
          description: Every bank, by code.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BankList"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /bank-accounts:
    get:
      operationId: ListBankAccounts
      summary: List bank accounts, oldest first. An organisation has at most 100.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/BranchFilter"
      responses:
        "200":
          description: The accounts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BankAccountList"
        default:
          $ref: "#/components/responses/ProblemResponse"
    post:
      operationId: CreateBankAccount
      summary: Add a Turkish lira account.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewBankAccount"
      responses:
        "201":
          description: The account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BankAccount"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /bank-accounts/refresh:
    post:
      operationId: RefreshBankAccounts
      summary: Fetch the new movements of every account from the bank feed.
      description: An account that failed has a `refresh_error`, and the others are still updated.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/BranchFilter"
      responses:
        "200":
          description: The accounts after the refresh.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BankAccountList"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /bank-accounts/{id}:
    put:
      operationId: UpdateBankAccount
      summary: Replace an account's fields.
      description: The IBAN is locked once the account has a movement or a QR code.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BankAccountUpdate"
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BankAccount"
        default:
          $ref: "#/components/responses/ProblemResponse"
    delete:
      operationId: DeleteBankAccount
      summary: Delete an account with its movements, unless one of them has a document.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/ExpectedVersion"
      responses:
        "204":
          description: The account is deleted.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /bank-accounts/{id}/qr-codes:
    post:
      operationId: AddBankQrCode
      summary: Save a bank-issued QR code. Saving the same code again changes nothing.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewBankQrCode"
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BankAccount"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /bank-accounts/{id}/qr-codes/{code_id}:
    delete:
      operationId: DeleteBankQrCode
      summary: Remove a saved QR code.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: code_id
          in: path
          required: true
          schema:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
      responses:
        "204":
          description: The account no longer has the code.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /bank-accounts/{id}/statements:
    post:
      operationId: ImportStatement
      summary: Add the movements of a statement file that the account does not have yet.
      description: The body is an xlsx, xls, HTML or CSV file of at most 20 MiB, 100 MiB decompressed and
        100,000 rows. A rejected file writes nothing.
      x-access: manager
      x-max-body-bytes: 20971520
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      responses:
        "200":
          description: What the import did.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StatementImport"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /bank-movements:
    get:
      operationId: ListBankMovements
      summary: List bank movements, newest first. A movement must pass every filter.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/BranchFilter"
        - name: account
          in: query
          schema:
            type: string
            format: uuid
        - name: bank
          in: query
          description: A bank's name or code. It selects all of that bank's accounts.
          schema:
            type: string
            maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
        - name: transfer
          in: query
          description: True selects only internal transfers, and false leaves them out.
          schema:
            type: boolean
        - name: uninvoiced
          in: query
          description: True selects only the incoming payments that still need an invoice.
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BankMovementPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /bank-movements/summary:
    get:
      operationId: GetBankMovementSummary
      summary: Count the incoming payments that still need an invoice.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/BranchFilter"
      responses:
        "200":
          description: The count and total.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BankMovementSummary"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /bank-movements/exemptions:
    post:
      operationId: SetBankMovementExemption
      summary: Mark movements as needing no document, or take that mark back.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BankMovementExemption"
      responses:
        "204":
          description: Every movement is updated.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /bulk-invoices:
    post:
      operationId: CreateBulkInvoice
      summary: Store one invoice per row and issue them in the background.
      description: Each invoice has the automatic type and its branch's default series. A failed row is
        retried like any other document.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewBulkInvoice"
      responses:
        "201":
          description: The batch.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BulkInvoice"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /bulk-invoices/{id}:
    get:
      operationId: GetBulkInvoice
      summary: Get the rows of a batch that are in the user's branches.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The batch.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BulkInvoice"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /chip/challenges:
    post:
      operationId: CreateChipChallenges
      summary: Issue single-use challenges for active authentication.
      description: A phone keeps several for offline use. A challenge proves a chip's presence for one
        record of the organisation, if that record arrives within 30 days.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ChipChallengeRequest"
      responses:
        "201":
          description: The new challenges.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChipChallenges"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /chip/check:
    post:
      operationId: CheckChip
      summary: Authenticate a chip read without storing it or consuming its challenge.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ChipEvidence"
      responses:
        "200":
          description: The result that a record with this evidence would get now.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChipCheck"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /contacts/{id}/identification:
    get:
      operationId: GetContactIdentification
      summary: Get a contact's verification state and beneficial owners.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The state, from the records of all branches.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContactIdentification"
        default:
          $ref: "#/components/responses/ProblemResponse"
    put:
      operationId: LinkContactVerification
      summary: Link a company to its representative's record, or a foreigner to their own.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VerificationLink"
      responses:
        "204":
          description: The link replaces any earlier one.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /contacts/{id}/beneficial-owners:
    post:
      operationId: CreateBeneficialOwner
      summary: Add a beneficial owner to a company. A company has at most 20.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BeneficialOwner"
      responses:
        "204":
          description: The owner is stored.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /beneficial-owners/{id}:
    delete:
      operationId: DeleteBeneficialOwner
      summary: Remove a beneficial owner.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The owner is removed.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /contacts:
    get:
      operationId: ListContacts
      summary: List contacts by name. The search also matches a tax ID or phone number.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/Search"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContactPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
    post:
      operationId: CreateContact
      summary: Add a contact.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewContact"
      responses:
        "201":
          description: The contact.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contact"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /contacts/{id}:
    get:
      operationId: GetContact
      summary: Get a contact.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The contact.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contact"
        default:
          $ref: "#/components/responses/ProblemResponse"
    put:
      operationId: UpdateContact
      summary: Replace the fields of a contact.
      description: "`tax_id` is `locked` once the current account has an entry."
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ContactUpdate"
      responses:
        "200":
          description: The updated contact.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contact"
        default:
          $ref: "#/components/responses/ProblemResponse"
    delete:
      operationId: DeleteContact
      summary: Delete a contact that has no document and no account entry.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/ExpectedVersion"
      responses:
        "204":
          description: The contact is deleted.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /verifications/{id}/contact:
    post:
      operationId: EnsureVerificationContact
      summary: Get the contact of a verified customer, creating it if there is none.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The contact.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contact"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /contacts/{id}/account:
    get:
      operationId: GetCurrentAccount
      summary: Get the balance and the entries of a current account, newest first.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/BranchFilter"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CurrentAccountPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /contacts/{id}/transactions:
    post:
      operationId: CreateCustomerTransaction
      summary: Record a collection from, or a payment to, a contact.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewCustomerTransaction"
      responses:
        "201":
          description: The entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AccountEntry"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /account-entries/{id}/reversal:
    post:
      operationId: ReverseCustomerTransaction
      summary: Reverse a collection or payment. Repeating the request changes nothing.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The entry is reversed.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /documents:
    get:
      operationId: ListDocuments
      summary: List documents by last edit, newest first.
      description: "`search` matches the party's name and tax ID, the number, and its sequence without zeros."
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/BranchFilter"
        - name: doc_type
          in: query
          schema:
            $ref: "#/components/schemas/DocumentType"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        - name: status
          in: query
          schema:
            $ref: "#/components/schemas/DocumentStatus"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        - $ref: "#/components/parameters/Search"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DocumentPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
    post:
      operationId: CreateDocument
      summary: Store a draft.
      description: Nothing is stored while a matching rule warning is unacknowledged.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewDocument"
      responses:
        "201":
          description: The document.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /documents/summary:
    get:
      operationId: GetDocumentSummary
      summary: Count the failed documents.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/BranchFilter"
      responses:
        "200":
          description: The counts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DocumentSummary"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /documents/{id}:
    get:
      operationId: GetDocument
      summary: Get a document.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The document.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        default:
          $ref: "#/components/responses/ProblemResponse"
    put:
      operationId: UpdateDocument
      summary: Replace the fields of a document that has no number.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DocumentUpdate"
      responses:
        "200":
          description: The document.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        default:
          $ref: "#/components/responses/ProblemResponse"
    delete:
      operationId: DeleteDocument
      summary: Delete a document that has no number.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/ExpectedVersion"
      responses:
        "204":
          description: The document is deleted.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /verifications/{id}/evidence:
    get:
      operationId: DownloadEvidence
      summary: Download a record as a PDF. Only a manager's copy has the screening matches.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The file.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/ProblemResponse"
  /verifications/{id}/personal-data:
    get:
      operationId: DownloadPersonalData
      summary: Download what the user's branches hold about the person of a record, for a KVKK request.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The file. It has no screening result.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/ProblemResponse"
  /inspection-export:
    get:
      operationId: GetInspectionSummary
      summary: Count the records of an inspection export.
      description: Needs `verification_id`, or `start_date` and `end_date`.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/BranchFilter"
        - $ref: "#/components/parameters/PersonFilter"
        - $ref: "#/components/parameters/StartDate"
        - $ref: "#/components/parameters/EndDate"
      responses:
        "200":
          description: The counts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InspectionSummary"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /inspection-export/file:
    get:
      operationId: DownloadInspectionExport
      summary: Stream the signed ZIP of a person's or a period's records.
      description: A failure after the first byte aborts the connection before the ZIP's directory.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/BranchFilter"
        - $ref: "#/components/parameters/PersonFilter"
        - $ref: "#/components/parameters/StartDate"
        - $ref: "#/components/parameters/EndDate"
      responses:
        "200":
          description: The file.
          content:
            application/zip:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/ProblemResponse"
  /integrations/einvoice:
    get:
      operationId: GetIntegrator
      summary: Get the organisation's e-document integrator. Credentials are never returned.
      x-access: manager
      responses:
        "200":
          description: The connection.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IntegratorConnection"
        default:
          $ref: "#/components/responses/ProblemResponse"
    put:
      operationId: ConnectIntegrator
      summary: Check a Mysoft access key and store it encrypted.
      description: The key must cover the company that has the organisation's tax ID.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/IntegratorCredentials"
      responses:
        "200":
          description: The connection.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IntegratorConnection"
        default:
          $ref: "#/components/responses/ProblemResponse"
    delete:
      operationId: DisconnectIntegrator
      summary: Delete the stored access key.
      x-access: manager
      responses:
        "204":
          description: The organisation has no integrator.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /contacts/{id}/einvoice-check:
    post:
      operationId: CheckEinvoiceRegistration
      summary: Ask the integrator whether a contact is registered for e-Invoice.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The contact with the result.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contact"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /documents/{id}/seller-confirmation:
    post:
      operationId: ConfirmSeller
      summary: Attach the seller's SMS code to an e-expense voucher.
      description: "`POST /auth/otp` sends the code, with the purpose `e_expense`. Changing the seller or
        the amount discards the confirmation."
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SellerCode"
      responses:
        "200":
          description: The document.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /documents/{id}/issue:
    post:
      operationId: IssueDocument
      summary: Number a document and send it, or retry a failed one.
      description: A failure of the integrator is a 200 with the status `failed`, and a transient one also
        has a `retry_deadline`. An error response means that this request sent nothing. Repeating
        the request never issues a second document.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/IssueRequest"
      responses:
        "200":
          description: The document.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /documents/{id}/cancel:
    post:
      operationId: CancelDocument
      summary: Cancel an e-Archive invoice or a voucher, and reverse its stock and account entries.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DocumentCancellation"
      responses:
        "200":
          description: The document.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /documents/{id}/pdf:
    get:
      operationId: DownloadDocumentPdf
      summary: Download the PDF of an issued or cancelled document.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The file.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/ProblemResponse"
  /documents/{id}/email:
    post:
      operationId: EmailDocument
      summary: Send the PDF by e-mail.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DocumentEmail"
      responses:
        "204":
          description: The mail server accepted the message.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /kmts/consent:
    get:
      operationId: GetKmtsConsent
      summary: Tell whether the organisation has accepted the KMTS disclosure.
      x-access: staff
      responses:
        "200":
          description: The consent.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/KmtsConsent"
        default:
          $ref: "#/components/responses/ProblemResponse"
    post:
      operationId: AcceptKmtsDisclosure
      summary: Accept the disclosure for the whole organisation. The first acceptance is kept.
      x-access: staff
      responses:
        "200":
          description: The consent.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/KmtsConsent"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /kmts/lookup:
    post:
      operationId: LookUpKmtsLabel
      summary: Look a bullion label up in the registry.
      description: 409 `kmts_consent_required` before the disclosure is accepted, 404
        `kmts_label_not_found`, and 503 `kmts_unavailable` when the registry is not configured or
        gave no valid answer.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/KmtsLookup"
      responses:
        "200":
          description: The label.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/KmtsQuery"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /kmts/queries:
    get:
      operationId: ListKmtsQueries
      summary: List the labels that the organisation has found, newest first.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/KmtsQueryPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /kyc-form:
    get:
      operationId: GetKycForm
      summary: Get the current acquaintance form and privacy notice in both languages.
      x-access: staff
      responses:
        "200":
          description: The texts, with the organisation's name filled in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/KycForm"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /legal-settings:
    get:
      operationId: ListLegalSettings
      summary: List each setting's value in effect today and its scheduled changes.
      x-access: manager
      responses:
        "200":
          description: The settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LegalSettingList"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /legal-settings/{name}/{effective_from}:
    put:
      operationId: SetLegalSetting
      summary: Set the organisation's value from today or a later date.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/LegalSettingNameParameter"
        - $ref: "#/components/parameters/EffectiveFrom"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LegalSettingUpdate"
      responses:
        "204":
          description: The value is stored.
        default:
          $ref: "#/components/responses/ProblemResponse"
    delete:
      operationId: DeleteLegalSetting
      summary: Remove the organisation's value for a date. Statutory values stay.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/LegalSettingNameParameter"
        - $ref: "#/components/parameters/EffectiveFrom"
      responses:
        "204":
          description: The value is removed.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /live:
    get:
      operationId: StreamLiveEvents
      summary: Receive a `LiveEvent` for each change, over WebSocket.
      description: The client's only message is a `SessionToken`, within 10 seconds. The server answers
        with a `heartbeat` event and repeats it every 25 seconds. Events are not replayed, so the
        client refetches its data at the first heartbeat. Close code 4401 means that the session has
        ended; after any other code the client reconnects.
      x-access: public
      security: []
      responses:
        "101":
          description: The connection is upgraded.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /auth/password:
    post:
      operationId: SignInWithPassword
      summary: Exchange a phone number and password for a session token.
      description: A wrong password is a 400, and so is a number with no account or no password. The fifth
        failure in 15 minutes and every later attempt are a 429. Sign-in by SMS stays available.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordAttempt"
      responses:
        "200":
          description: The password was correct.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionToken"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /me/password:
    get:
      operationId: GetPasswordStatus
      summary: Report whether the user has a password, and whether a change needs it.
      x-access: staff
      responses:
        "200":
          description: The status.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PasswordStatus"
        default:
          $ref: "#/components/responses/ProblemResponse"
    put:
      operationId: SetPassword
      summary: Set or replace the user's password.
      description: Replacing a password revokes the user's other sessions.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordChange"
      responses:
        "204":
          description: The password is stored.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /rates:
    get:
      operationId: GetDayRates
      summary: Get the rates and recent products that today's documents start from.
      x-access: staff
      responses:
        "200":
          description: The rates.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DayRates"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /rates/reference:
    put:
      operationId: SetReferenceRate
      summary: Set today's exchange closing price of a metal.
      description: Anyone sets the day's first value. Only a manager changes it, and issued invoices keep
        theirs.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReferenceRate"
      responses:
        "200":
          description: The rates.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DayRates"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /monthly-reports/{month}:
    get:
      operationId: GetMonthlyReport
      summary: Total a month's issued invoices and vouchers by branch and tax treatment.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ReportMonth"
      responses:
        "200":
          description: The totals of the user's branches.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MonthlyReport"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /monthly-reports/{month}/file:
    get:
      operationId: DownloadMonthlyReport
      summary: Download the totals and every document line as an xlsx workbook.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ReportMonth"
      responses:
        "200":
          description: The file.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/ProblemResponse"
  /monthly-reports/{month}/email:
    post:
      operationId: EmailMonthlyReport
      summary: Send the workbook by e-mail.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ReportMonth"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DocumentEmail"
      responses:
        "204":
          description: The mail server accepted the message.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /verifications/erasable:
    get:
      operationId: ListErasableVerifications
      summary: List the records whose retention period has ended, oldest first.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/BranchFilter"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErasableVerificationPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /verifications/{id}/retention:
    get:
      operationId: GetRetention
      summary: Get the date until which a record must be kept.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The retention period as of now.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Retention"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /verifications/{id}/erasure:
    post:
      operationId: EraseVerification
      summary: Destroy a record's data key, files and search rows after its retention period.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The record is erased. Every later request for it is a 410.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /rules:
    get:
      operationId: ListRules
      summary: List all rules, at most 1,000, newest first.
      x-access: manager
      responses:
        "200":
          description: The rules.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RuleList"
        default:
          $ref: "#/components/responses/ProblemResponse"
    post:
      operationId: CreateRule
      summary: Add a rule.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewRule"
      responses:
        "201":
          description: The rule.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Rule"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /rules/{id}:
    put:
      operationId: UpdateRule
      summary: Replace the fields of a rule.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RuleUpdate"
      responses:
        "200":
          description: The updated rule.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Rule"
        default:
          $ref: "#/components/responses/ProblemResponse"
    delete:
      operationId: DeleteRule
      summary: Delete a rule.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/ExpectedVersion"
      responses:
        "204":
          description: The rule is deleted.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /sanctions/search:
    post:
      operationId: SearchSanctions
      summary: Search the imported sanctions lists. The query is logged with its result.
      description: With no list loaded, or on any failure, the response is a 503.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SanctionsSearch"
      responses:
        "200":
          description: The logged query.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SanctionsQuery"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /sanctions/queries:
    get:
      operationId: ListSanctionsQueries
      summary: List logged queries, newest first. Staff see their own, managers the organisation's.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SanctionsQueryPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /sanctions/queries/{id}:
    get:
      operationId: GetSanctionsQuery
      summary: Get a logged query with the result that it had at the time.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The logged query.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SanctionsQuery"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /verifications/{id}/screening:
    get:
      operationId: GetScreening
      summary: Get a record's sanctions screening against the current lists.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The screening.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Screening"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /verifications/{id}/screening/decisions:
    post:
      operationId: DecideScreeningMatch
      summary: Confirm or dismiss a match. A later decision supersedes an earlier one.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewScreeningDecision"
      responses:
        "200":
          description: The screening with the decision.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Screening"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /screenings/pending:
    get:
      operationId: ListPendingScreenings
      summary: List the records that have an undecided match, newest first.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/BranchFilter"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/VerificationPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /series:
    get:
      operationId: ListSeries
      summary: List all series, at most 500.
      x-access: staff
      responses:
        "200":
          description: The series.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SeriesList"
        default:
          $ref: "#/components/responses/ProblemResponse"
    post:
      operationId: CreateSeries
      summary: Add a series.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewSeries"
      responses:
        "201":
          description: The series.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Series"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /series/{id}:
    put:
      operationId: UpdateSeries
      summary: Archive a series, or set which of the user's branches use it by default.
      description: Archiving a series that stays the default of any branch is a 409 `series_is_default`.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SeriesUpdate"
      responses:
        "200":
          description: The updated series.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Series"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /integrations/sms:
    get:
      operationId: GetSmsIntegration
      summary: Get the organisation's SMS account. Credentials are never returned.
      x-access: manager
      responses:
        "200":
          description: The integration.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SmsIntegration"
        default:
          $ref: "#/components/responses/ProblemResponse"
    put:
      operationId: ConnectSmsAccount
      summary: Check an account with its provider and store it encrypted.
      description: A failed check leaves the previous account connected.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SmsCredentials"
      responses:
        "200":
          description: The integration.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SmsIntegration"
        default:
          $ref: "#/components/responses/ProblemResponse"
    delete:
      operationId: DisconnectSmsAccount
      summary: Delete the stored credentials.
      x-access: manager
      responses:
        "204":
          description: The default account sends the organisation's messages.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /integrations/sms/test:
    post:
      operationId: TestSmsAccount
      summary: Send a message to the manager's own phone through the connected account.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SmsTest"
      responses:
        "204":
          description: The provider accepted the message.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /integrations/sms/balance:
    get:
      operationId: GetSmsBalance
      summary: Ask the provider for the connected account's balance.
      x-access: manager
      responses:
        "200":
          description: The balance.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SmsBalance"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /products:
    get:
      operationId: ListProducts
      summary: List the whole catalogue, at most 1,000 products, with their stock.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/BranchFilter"
      responses:
        "200":
          description: The catalogue.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProductList"
        default:
          $ref: "#/components/responses/ProblemResponse"
    post:
      operationId: CreateProduct
      summary: Add a product.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewProduct"
      responses:
        "201":
          description: The product.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /products/starter-catalogue:
    post:
      operationId: AddStarterCatalogue
      summary: Add the common karats, bars and coins, skipping names that exist.
      x-access: staff
      responses:
        "204":
          description: The products are added.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /products/{id}:
    put:
      operationId: UpdateProduct
      summary: Replace the fields of a product.
      description: "`unit` is `locked` once the product has a stock move."
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProductUpdate"
      responses:
        "200":
          description: The updated product.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /products/{id}/moves:
    get:
      operationId: ListStockMoves
      summary: List a product's stock moves, newest first.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/BranchFilter"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StockMovePage"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /stock-batches:
    post:
      operationId: CreateStockBatch
      summary: Move the stock of several products in one transaction.
      description: A product that ends below zero is a 409 `stock_negative` unless `allow_negative` is true.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewStockBatch"
      responses:
        "201":
          description: The moves.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StockBatch"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /organisation:
    put:
      operationId: UpdateOrganisation
      summary: Change the business details.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OrganisationUpdate"
      responses:
        "200":
          description: The organisation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organisation"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /organisation/finish-setup:
    post:
      operationId: FinishSetup
      summary: Clear `is_setup_pending`.
      x-access: manager
      responses:
        "204":
          description: The set-up is finished.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /branches:
    post:
      operationId: CreateBranch
      summary: Add a branch.
      description: Its creator and each manager who works in every other branch get access to it.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewBranch"
      responses:
        "201":
          description: The branch.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Branch"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /branches/{id}:
    put:
      operationId: RenameBranch
      summary: Rename a branch.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BranchUpdate"
      responses:
        "200":
          description: The branch.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Branch"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /users:
    get:
      operationId: ListUsers
      summary: List the users whom the manager may edit.
      description: A manager may edit a user if they work in every branch of that user.
      x-access: manager
      responses:
        "200":
          description: The active users, then the deactivated ones.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UserList"
        default:
          $ref: "#/components/responses/ProblemResponse"
    post:
      operationId: CreateUser
      summary: Add a user, who can then sign in by SMS.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewUser"
      responses:
        "201":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /users/{id}:
    put:
      operationId: UpdateUser
      summary: Edit, deactivate or reactivate a user.
      description: A deactivation or a new phone number removes the user's password and revokes their
        sessions. One active manager must remain who works in every branch.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UserUpdate"
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /devices:
    get:
      operationId: ListDevices
      summary: List the sessions of the users whom the manager may edit.
      x-access: manager
      responses:
        "200":
          description: The sessions, most recently used first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeviceList"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /devices/{id}:
    delete:
      operationId: RevokeDevice
      summary: Revoke a session.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The session is revoked.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /verifications:
    get:
      operationId: ListVerifications
      summary: List verifications, newest first.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/BranchFilter"
        - $ref: "#/components/parameters/Search"
        - name: status
          in: query
          schema:
            $ref: "#/components/schemas/VerificationStatus"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/VerificationPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
    post:
      operationId: CreateVerification
      summary: Save a verification whose files are already uploaded.
      description: A repeated request returns the stored record. The same `id` with other content is a
        409, and the `id` of a deleted record is a 410. With `chip`, the identity and the portrait
        come from its files and cannot be changed afterwards.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewVerification"
      responses:
        "201":
          description: The record and each of its files are stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Verification"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /verifications/summary:
    get:
      operationId: GetVerificationSummary
      summary: Count the records that need attention.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/BranchFilter"
      responses:
        "200":
          description: The counts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/VerificationSummary"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /verifications/returning-customer:
    post:
      operationId: FindReturningCustomer
      summary: Get the details of a person's latest record in the user's branches. The view is logged.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Identity"
      responses:
        "200":
          description: "`known_details` is absent for a new customer."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReturningCustomer"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /verifications/{id}:
    get:
      operationId: GetVerification
      summary: Get a verification. The view is logged.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Verification"
        default:
          $ref: "#/components/responses/ProblemResponse"
    put:
      operationId: UpdateVerification
      summary: Replace the fields of an unsealed verification.
      description: Changing a value that the signed form showed needs a new signature or none; keeping the
        old one is a 409 `signature_outdated`.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VerificationUpdate"
      responses:
        "200":
          description: The updated record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Verification"
        default:
          $ref: "#/components/responses/ProblemResponse"
    delete:
      operationId: DeleteVerification
      summary: Delete an unsealed verification. The deletion is logged.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/ExpectedVersion"
      responses:
        "204":
          description: The record and its data key are deleted.
        default:
          $ref: "#/components/responses/ProblemResponse"
  /verifications/{id}/seal:
    get:
      operationId: CheckSeal
      summary: Verify a sealed record against its signed manifest and its stored files.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The result of this check.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SealCheck"
        default:
          $ref: "#/components/responses/ProblemResponse"
    post:
      operationId: SealVerification
      summary: Seal a record whose status is `pending_seal`.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VersionedRequest"
      responses:
        "200":
          description: The sealed record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Verification"
        default:
          $ref: "#/components/responses/ProblemResponse"
  /verifications/{id}/files/{kind}/{sha256}:
    put:
      operationId: UploadVerificationFile
      summary: Upload an image before the request that refers to it.
      description: A JPEG or PNG of at most 8 MiB and 25 megapixels; a signature is a PNG. An upload that
        no record refers to is deleted after a day.
      x-access: staff
      x-max-body-bytes: 8388608
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/FileKindParameter"
        - $ref: "#/components/parameters/FileHashParameter"
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      responses:
        "204":
          description: The file is stored.
        default:
          $ref: "#/components/responses/ProblemResponse"
    get:
      operationId: DownloadVerificationFile
      summary: Download an image that the record refers to.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/FileKindParameter"
        - $ref: "#/components/parameters/FileHashParameter"
      responses:
        "200":
          description: The image.
          content:
            image/*:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/ProblemResponse"
components:
  securitySchemes:
    session:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
      x-oapi-codegen-extra-tags:
        validate: required
    BranchFilter:
      name: branch_id
      in: query
      description: Restricts the result to one branch. The default is all of the user's branches.
      schema:
        type: string
        format: uuid
    Search:
      name: search
      in: query
      description: Word prefixes, in any order. Letter case and Turkish letters are folded.
      schema:
        type: string
        maxLength: 200
      x-oapi-codegen-extra-tags:
        validate: omitempty,max=200,text
    Cursor:
      name: cursor
      in: query
      description: The `next_cursor` of the previous page.
      schema:
        type: string
        maxLength: 1000
      x-oapi-codegen-extra-tags:
        validate: omitempty,max=1000,text
    Limit:
      name: limit
      in: query
      description: The page size. The default is 30.
      schema:
        type: integer
        minimum: 1
        maximum: 100
      x-oapi-codegen-extra-tags:
        validate: omitempty,min=1,max=100
    ExpectedVersion:
      name: expected_version
      in: query
      required: true
      schema:
        type: integer
        minimum: 1
      x-oapi-codegen-extra-tags:
        validate: min=1
    StartDate:
      name: start_date
      in: query
      description: The first business date of the period.
      schema:
        type: string
        format: date
    EndDate:
      name: end_date
      in: query
      description: The last business date of the period.
      schema:
        type: string
        format: date
    PersonFilter:
      name: verification_id
      in: query
      description: Selects every record of the person that this record identifies.
      schema:
        type: string
        format: uuid
    LegalSettingNameParameter:
      name: name
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/LegalSettingName"
      x-oapi-codegen-extra-tags:
        validate: required,enum
    EffectiveFrom:
      name: effective_from
      in: path
      required: true
      schema:
        type: string
        format: date
      x-oapi-codegen-extra-tags:
        validate: required
    ReportMonth:
      name: month
      in: path
      required: true
      schema:
        type: string
        example: 2027-01
      x-oapi-codegen-extra-tags:
        validate: required
    FileKindParameter:
      name: kind
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/FileKind"
      x-oapi-codegen-extra-tags:
        validate: required,enum
    FileHashParameter:
      name: sha256
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/FileHash"
      x-oapi-codegen-extra-tags:
        validate: required,sha256
  responses:
    ProblemResponse:
      description: An error, as RFC 9457 problem details.
      content:
        application/problem+json:
          schema:
            $ref: "#/components/schemas/Problem"
  schemas:
    Problem:
      type: object
      required:
        - title
        - status
        - code
      properties:
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        status:
          type: integer
        code:
          $ref: "#/components/schemas/ErrorCode"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        detail:
          type: string
          description: For developers. Clients translate `code`.
        request_id:
          type: string
        errors:
          type: array
          items:
            $ref: "#/components/schemas/FieldError"
          x-oapi-codegen-extra-tags:
            validate: omitempty,dive
        params:
          type: object
          additionalProperties: true
          description: Values for the message, such as `attempts_left` or `retry_after_seconds`.
    FieldError:
      type: object
      required:
        - field
        - code
      properties:
        field:
          type: string
          description: A dotted path, such as `lines.0.grams`.
          x-oapi-codegen-extra-tags:
            validate: required
        code:
          $ref: "#/components/schemas/FieldErrorCode"
          x-oapi-codegen-extra-tags:
            validate: required,enum
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_small
        - too_large
        - too_short
        - too_long
        - too_precise
        - checksum
        - duplicate
        - locked
        - branch_name_in_use
        - phone_in_use
    ErrorCode:
      type: string
      enum:
        - malformed_request
        - validation_failed
        - body_too_large
        - unauthenticated
        - manager_required
        - not_found
        - method_not_allowed
        - id_conflict
        - version_conflict
        - rate_limited
        - service_unavailable
        - internal_error
        - account_not_found
        - code_wrong
        - code_expired
        - code_locked
        - resend_too_early
        - phone_country_not_allowed
        - phone_proof_invalid
        - sms_failed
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
        - chip_data_invalid
        - chip_fields_read_only
        - identification_required
        - customer_blocked
        - cash_limit_exceeded
        - verification_link_mismatch
        - contact_not_company
        - sector_locked
        - contact_in_use
        - document_not_editable
        - mixed_tax_treatments
        - bank_movement_already_documented
        - export_too_large
        - integrator_not_connected
        - integrator_credentials_rejected
        - integrator_company_mismatch
        - integrator_rejected
        - integrator_unreachable
        - business_details_required
        - buyer_not_registered
        - buyer_registered
        - seller_confirmation_required
        - series_busy
        - retry_deadline_exceeded
        - document_not_issued
        - document_not_cancellable
        - kmts_consent_required
        - kmts_label_not_found
        - kmts_unavailable
        - password_wrong
        - password_locked
        - reference_rate_required
        - reference_rate_already_set
        - retention_not_ended
        - verification_backs_document
        - rule_warning_unacknowledged
        - sanctions_unavailable
        - screening_decision_required
        - series_kind_mismatch
        - series_archived
        - series_is_default
        - sms_not_connected
        - sms_credentials_rejected
        - sms_ip_not_allowed
        - sms_credit_insufficient
        - sms_sender_rejected
        - sms_phone_rejected
        - sms_message_rejected
        - sms_provider_busy
        - sms_provider_unreachable
        - sms_provider_failed
        - stock_negative
        - item_limit_reached
        - last_manager
        - card_expired
        - signature_outdated
        - verification_deleted
        - verification_sealed
        - verification_not_sealed
        - verification_incomplete
        - verification_corrupt
        - file_not_uploaded
        - file_hash_mismatch
        - file_corrupt
        - image_invalid
        - image_too_large
        - id_images_not_allowed
    AuditAction:
      type: string
      enum:
        - signed_in
        - signed_out
        - bank_account_created
        - bank_account_updated
        - bank_account_deleted
        - bank_statement_imported
        - bank_movement_exempted
        - bank_movement_unexempted
        - cash_limit_confirmed
        - contact_created
        - contact_updated
        - contact_deleted
        - customer_transaction_created
        - customer_transaction_reversed
        - document_created
        - document_updated
        - document_deleted
        - evidence_exported
        - inspection_exported
        - personal_data_exported
        - integrator_connected
        - integrator_disconnected
        - document_issued
        - document_cancelled
        - document_downloaded
        - document_emailed
        - kmts_disclosure_accepted
        - legal_setting_changed
        - password_set
        - reference_rate_set
        - monthly_report_exported
        - monthly_report_emailed
        - verification_erased
        - rule_created
        - rule_updated
        - rule_deleted
        - screening_match_found
        - screening_match_confirmed
        - screening_match_dismissed
        - series_created
        - series_updated
        - sms_account_connected
        - sms_account_disconnected
        - product_created
        - product_updated
        - stock_batch_created
        - organisation_updated
        - branch_created
        - branch_renamed
        - user_created
        - user_updated
        - user_deactivated
        - device_revoked
        - verification_created
        - verification_viewed
        - verification_updated
        - verification_sealed
        - verification_deleted
    LiveEventType:
      type: string
      enum:
        - bank_account
        - contact
        - document
        - heartbeat
        - rates
        - rule
        - series
        - sms_account
        - product
        - stock_batch
        - team
        - verification
    VersionedRequest:
      type: object
      required:
        - expected_version
      properties:
        expected_version:
          type: integer
          minimum: 1
          x-oapi-codegen-extra-tags:
            validate: min=1
    Decimal:
      type: string
      format: decimal
      example: "1234.56"
      x-go-type: decimal.Decimal
      x-go-type-import:
        path: github.com/shopspring/decimal
    Language:
      type: string
      enum:
        - tr
        - en
    Role:
      type: string
      enum:
        - staff
        - manager
    Sector:
      type: string
      enum:
        - jewellery
        - real_estate
        - car_rental
        - lodging
        - finance
        - legal
        - membership
        - other
    Profile:
      type: object
      required:
        - id
        - name
        - phone
        - role
        - organisation
        - branches
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        phone:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        role:
          $ref: "#/components/schemas/Role"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        organisation:
          $ref: "#/components/schemas/Organisation"
        branches:
          type: array
          items:
            $ref: "#/components/schemas/Branch"
          x-oapi-codegen-extra-tags:
            validate: required,dive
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
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        version:
          type: integer
        name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        tax_id:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        tax_office:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        address:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        district:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        city:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        sector:
          $ref: "#/components/schemas/Sector"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        is_setup_pending:
          type: boolean
          description: True for a new organisation, until a manager closes the set-up list.
        stores_id_images:
          type: boolean
          description: False for lodging, which may not keep card images or portraits.
    Branch:
      type: object
      required:
        - id
        - name
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
    AuditCategory:
      type: string
      enum:
        - session
        - view
        - change
        - seal
        - deletion
        - export
        - setting
    AuditEvent:
      type: object
      required:
        - id
        - action
        - category
        - subject_id
        - occurred_at
      properties:
        id:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        action:
          $ref: "#/components/schemas/AuditAction"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        category:
          $ref: "#/components/schemas/AuditCategory"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        subject_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        occurred_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        branch_name:
          type: string
        user_name:
          type: string
          description: Absent for an action of the server itself.
    AuditEventPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AuditEvent"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        next_cursor:
          type: string
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: required
    AuditCheck:
      type: object
      required:
        - is_intact
        - event_count
      properties:
        is_intact:
          type: boolean
          description: True once the last page is verified. False without `progress` means that the log was
            altered.
        event_count:
          type: integer
          format: int64
          description: The number of signed events.
        progress:
          $ref: "#/components/schemas/AuditCheckProgress"
    AuditCheckProgress:
      type: object
      description: Present while every page so far is intact and more remain.
      required:
        - verified_event_count
        - next_cursor
      properties:
        verified_event_count:
          type: integer
          format: int64
        next_cursor:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
    CodePurpose:
      type: string
      description: The default is `login`.
      enum:
        - login
        - verification
        - e_expense
    CodeRequest:
      type: object
      required:
        - phone
      properties:
        phone:
          type: string
          maxLength: 32
          example: 0532 123 45 67
          x-oapi-codegen-extra-tags:
            validate: required,max=32,text
        purpose:
          $ref: "#/components/schemas/CodePurpose"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        language:
          $ref: "#/components/schemas/Language"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
    CodeChallenge:
      type: object
      required:
        - phone
        - expires_in_seconds
        - resend_in_seconds
      properties:
        phone:
          type: string
          description: The number in E.164 format.
          x-oapi-codegen-extra-tags:
            validate: required
        expires_in_seconds:
          type: integer
        resend_in_seconds:
          type: integer
    CodeAttempt:
      type: object
      required:
        - phone
        - code
      properties:
        phone:
          type: string
          maxLength: 32
          x-oapi-codegen-extra-tags:
            validate: required,max=32,text
        code:
          type: string
          minLength: 6
          maxLength: 6
          x-validate: number
          x-oapi-codegen-extra-tags:
            validate: required,min=6,max=6,notblank,text,number
        purpose:
          $ref: "#/components/schemas/CodePurpose"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        device_name:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
    CodeResult:
      type: object
      properties:
        token:
          type: string
          description: The session token. Present for `login`.
        phone_proof:
          type: string
          description: Present for `verification`. Marks this phone as verified on one record of this
            organisation, within 30 days.
    Bank:
      type: object
      required:
        - code
        - name
      properties:
        code:
          type: string
          description: Characters 5 to 9 of an IBAN.
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
    BankList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Bank"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    NewBankAccount:
      type: object
      required:
        - id
        - branch_id
        - name
        - iban
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=60,notblank,text
        iban:
          type: string
          maxLength: 60
          description: Spaces and lower case are accepted.
          x-oapi-codegen-extra-tags:
            validate: required,max=60,text
        bank:
          type: string
          maxLength: 100
          description: Read only for an unknown bank code.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
        holder_name:
          type: string
          maxLength: 200
          description: The default is the organisation's name.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200,text
    BankAccountUpdate:
      type: object
      required:
        - expected_version
        - branch_id
        - name
        - iban
      properties:
        expected_version:
          type: integer
          minimum: 1
          x-oapi-codegen-extra-tags:
            validate: min=1
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=60,notblank,text
        iban:
          type: string
          maxLength: 60
          x-oapi-codegen-extra-tags:
            validate: required,max=60,text
        bank:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
        holder_name:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200,text
    BankAccount:
      type: object
      required:
        - id
        - version
        - branch_id
        - name
        - iban
        - bank
        - holder_name
        - qr_codes
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        version:
          type: integer
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        iban:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        bank:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        holder_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        qr_codes:
          type: array
          items:
            $ref: "#/components/schemas/BankQrCode"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        balance:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: omitempty,decimal
        last_movement_date:
          type: string
          format: date
        refreshed_at:
          type: string
          format: date-time
        refresh_error:
          $ref: "#/components/schemas/BankRefreshError"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
    BankAccountList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/BankAccount"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    BankRefreshError:
      type: string
      description: Why the last refresh failed.
      enum:
        - not_connected
        - unavailable
    NewBankQrCode:
      type: object
      required:
        - payload
      properties:
        payload:
          type: string
          minLength: 1
          maxLength: 1000
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=1000,notblank,text
    BankQrCode:
      type: object
      required:
        - id
        - payload
        - warnings
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        payload:
          type: string
          description: The text of the code as it was scanned.
          x-oapi-codegen-extra-tags:
            validate: required
        amount:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: omitempty,decimal
        warnings:
          type: array
          items:
            $ref: "#/components/schemas/BankQrWarning"
          x-oapi-codegen-extra-tags:
            validate: required,dive,enum
    BankQrWarning:
      type: string
      enum:
        - expired
        - single_use
        - fixed_amount
        - no_iban
    StatementImport:
      type: object
      required:
        - added_count
        - skipped_count
        - balance_gap_count
      properties:
        added_count:
          type: integer
        skipped_count:
          type: integer
          description: Movements that the account already had.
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
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        account_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        date:
          type: string
          format: date
          x-oapi-codegen-extra-tags:
            validate: required
        amount:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        balance_after:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: omitempty,decimal
        description:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        reference:
          type: string
        channel:
          $ref: "#/components/schemas/TransferChannel"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        note:
          type: string
          description: The part of the description that the payer wrote.
        counterparty_name:
          type: string
        counterparty_iban:
          type: string
        counterparty_tax_id:
          type: string
        is_transfer:
          type: boolean
          description: Between the organisation's own accounts.
        is_exempt:
          type: boolean
          description: The movement needs no document.
        document_id:
          type: string
          format: uuid
        document_status:
          $ref: "#/components/schemas/DocumentStatus"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        document_due_date:
          type: string
          format: date
          description: The last day for its invoice or voucher. Present only while it needs one.
        contact:
          $ref: "#/components/schemas/Contact"
        warnings:
          type: array
          items:
            $ref: "#/components/schemas/RuleWarning"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    TransferChannel:
      type: string
      enum:
        - fast
        - eft
        - intrabank
    BankMovementPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/BankMovement"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        next_cursor:
          type: string
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: required
    BankMovementSummary:
      type: object
      required:
        - uninvoiced_count
        - uninvoiced_total
      description: Both values cover at most the newest 100 payments.
      properties:
        uninvoiced_count:
          type: integer
        uninvoiced_total:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
    BankMovementExemption:
      type: object
      required:
        - movement_ids
        - is_exempt
      properties:
        movement_ids:
          type: array
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=500,unique,dive
        is_exempt:
          type: boolean
    BulkInvoiceRow:
      type: object
      required:
        - contact_id
        - branch_id
        - amount
      properties:
        contact_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        amount:
          $ref: "#/components/schemas/Decimal"
          x-validate: decimal_above=0,decimal_max=10000000000,decimal_scale=2
          x-oapi-codegen-extra-tags:
            validate: required,decimal,decimal_above=0,decimal_max=10000000000,decimal_scale=2
        bank_movement_id:
          type: string
          format: uuid
    NewBulkInvoice:
      type: object
      description: The product is sold by the gram. Each row's grams follow from its amount.
      required:
        - id
        - product_id
        - pure_rate
        - payment_method
        - rows
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        product_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        pure_rate:
          $ref: "#/components/schemas/Decimal"
          x-validate: decimal_above=0,decimal_max=10000000000,decimal_scale=4
          x-oapi-codegen-extra-tags:
            validate: required,decimal,decimal_above=0,decimal_max=10000000000,decimal_scale=4
        payment_method:
          $ref: "#/components/schemas/PaymentMethod"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        rows:
          type: array
          minItems: 1
          maxItems: 500
          items:
            $ref: "#/components/schemas/BulkInvoiceRow"
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=500,dive
        acknowledged_rule_ids:
          type: array
          maxItems: 1000
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=1000,dive
    BulkInvoice:
      type: object
      required:
        - id
        - rows
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        rows:
          type: array
          items:
            $ref: "#/components/schemas/DocumentListItem"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    ChipChallengeRequest:
      type: object
      required:
        - count
      properties:
        count:
          type: integer
          minimum: 1
          maximum: 100
          x-oapi-codegen-extra-tags:
            validate: min=1,max=100
    ChipChallenges:
      type: object
      required:
        - challenges
      properties:
        challenges:
          type: array
          description: Eight random bytes each.
          items:
            type: string
            format: byte
          x-oapi-codegen-extra-tags:
            validate: required,dive
    ChipBytes:
      type: string
      format: byte
      description: At most 128 KiB, exactly as the chip returned them.
      x-validate: max=131072
      x-go-type-skip-optional-pointer: true
    ChipEvidence:
      type: object
      description: The raw files of one chip read, and its active authentication exchange.
      required:
        - sod
        - dg1
      properties:
        sod:
          $ref: "#/components/schemas/ChipBytes"
          x-oapi-codegen-extra-tags:
            validate: required,max=131072
        dg1:
          $ref: "#/components/schemas/ChipBytes"
          x-oapi-codegen-extra-tags:
            validate: required,max=131072
        dg2:
          $ref: "#/components/schemas/ChipBytes"
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=131072
        dg11:
          $ref: "#/components/schemas/ChipBytes"
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=131072
        dg12:
          $ref: "#/components/schemas/ChipBytes"
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=131072
        dg15:
          $ref: "#/components/schemas/ChipBytes"
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=131072
        challenge:
          $ref: "#/components/schemas/ChipBytes"
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=131072
        signature:
          $ref: "#/components/schemas/ChipBytes"
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=131072
    ChipOutcome:
      type: string
      description: "`presence_unproven` is authentic data that could have come from a copy."
      enum:
        - authentic
        - presence_unproven
        - unknown_issuer
        - failed
    ChipFinding:
      type: string
      description: "`verified`, or the first check that did not pass."
      enum:
        - security_object_malformed
        - data_altered
        - algorithm_unsupported
        - signature_invalid
        - issuer_not_trusted
        - certificate_invalid
        - active_authentication_unsupported
        - chip_signature_invalid
        - challenge_not_issued
        - verified
    ChipCheck:
      type: object
      required:
        - outcome
        - finding
      properties:
        outcome:
          $ref: "#/components/schemas/ChipOutcome"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        finding:
          $ref: "#/components/schemas/ChipFinding"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        challenge_issued_at:
          type: string
          format: date-time
          description: For `authentic` only. The chip was present after this time.
    NewVerification:
      properties:
        chip:
          $ref: "#/components/schemas/ChipEvidence"
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        captured_at:
          type: string
          format: date-time
          description: When the card was read, at most 180 days ago. A future time counts as now.
          x-oapi-codegen-extra-tags:
            validate: required
        fields:
          $ref: "#/components/schemas/VerificationFields"
        phone_proof:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
      type: object
      required:
        - id
        - branch_id
        - captured_at
        - fields
    Verification:
      properties:
        chip:
          $ref: "#/components/schemas/ChipCheck"
        contact_id:
          type: string
          format: uuid
          description: The customer's contact.
        screening_status:
          $ref: "#/components/schemas/ScreeningStatus"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        version:
          type: integer
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        created_at:
          type: string
          format: date-time
          description: The capture time.
          x-oapi-codegen-extra-tags:
            validate: required
        created_by_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        method:
          $ref: "#/components/schemas/VerificationMethod"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        status:
          $ref: "#/components/schemas/VerificationStatus"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        missing:
          type: array
          items:
            $ref: "#/components/schemas/MissingItem"
          x-oapi-codegen-extra-tags:
            validate: required,dive,enum
        is_card_expired:
          type: boolean
          description: The card had expired at `created_at`.
        fields:
          $ref: "#/components/schemas/VerificationFields"
        phone_verified_at:
          type: string
          format: date-time
        signed_form:
          $ref: "#/components/schemas/SignedForm"
        sealed_by_name:
          type: string
        sealed_at:
          type: string
          format: date-time
        seal_signature_valid:
          type: boolean
          description: Whether the stored signature matched `signature_hash` at sealing.
      type: object
      required:
        - id
        - version
        - branch_id
        - created_at
        - created_by_name
        - method
        - status
        - missing
        - is_card_expired
        - fields
    VerificationListItem:
      properties:
        chip_outcome:
          $ref: "#/components/schemas/ChipOutcome"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        created_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        first_name:
          type: string
          description: Empty when the stored record is corrupt.
          x-oapi-codegen-extra-tags:
            validate: required
        last_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        nationality:
          type: string
        method:
          $ref: "#/components/schemas/VerificationMethod"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        status:
          $ref: "#/components/schemas/VerificationStatus"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        missing:
          type: array
          items:
            $ref: "#/components/schemas/MissingItem"
          x-oapi-codegen-extra-tags:
            validate: required,dive,enum
      type: object
      required:
        - id
        - branch_id
        - created_at
        - first_name
        - last_name
        - method
        - status
        - missing
    IssueRequest:
      properties:
        confirms_cash_limit:
          type: boolean
          description: Issues a cash document although the day's cash total is above the limit.
        expected_version:
          type: integer
          minimum: 1
          x-oapi-codegen-extra-tags:
            validate: min=1
        acknowledged_rule_ids:
          type: array
          maxItems: 1000
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=1000,dive
      type: object
      required:
        - expected_version
    NewCustomerTransaction:
      properties:
        confirms_cash_limit:
          type: boolean
          description: Posts a cash transaction although the day's cash total is above the limit.
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        kind:
          $ref: "#/components/schemas/CustomerTransactionKind"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        amount:
          $ref: "#/components/schemas/Decimal"
          x-validate: decimal_above=0,decimal_max=10000000000,decimal_scale=2
          x-oapi-codegen-extra-tags:
            validate: required,decimal,decimal_above=0,decimal_max=10000000000,decimal_scale=2
        payment_method:
          $ref: "#/components/schemas/PaymentMethod"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        note:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200,text
      type: object
      required:
        - id
        - branch_id
        - kind
        - amount
        - payment_method
    IdentificationState:
      type: string
      enum:
        - verified
        - incomplete
        - unverified
    ContactKind:
      type: string
      description: A `person` is identified by national ID, and the other kinds by a linked record.
      enum:
        - person
        - company
        - foreigner
    ContactIdentification:
      type: object
      required:
        - kind
        - state
        - beneficial_owners
      properties:
        kind:
          $ref: "#/components/schemas/ContactKind"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        state:
          $ref: "#/components/schemas/IdentificationState"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        verification:
          $ref: "#/components/schemas/VerificationListItem"
        beneficial_owners:
          type: array
          items:
            $ref: "#/components/schemas/BeneficialOwner"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    VerificationLink:
      type: object
      required:
        - verification_id
      properties:
        verification_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
    BeneficialOwner:
      type: object
      required:
        - id
        - name
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=200,notblank,text
        national_id:
          type: string
          x-validate: national_id
          x-oapi-codegen-extra-tags:
            validate: omitempty,national_id
        share_percent:
          $ref: "#/components/schemas/Decimal"
          x-validate: decimal_above=0,decimal_max=100,decimal_scale=2
          x-oapi-codegen-extra-tags:
            validate: omitempty,decimal,decimal_above=0,decimal_max=100,decimal_scale=2
    PaymentMethod:
      type: string
      enum:
        - cash
        - card
        - transfer
    NewContact:
      type: object
      required:
        - id
        - name
        - tax_id
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=200,notblank,text
        tax_id:
          type: string
          minLength: 1
          maxLength: 32
          description: A TCKN or VKN.
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=32,notblank,text
        phone:
          type: string
          maxLength: 32
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=32,text
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=254,text
        tax_office:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
        address:
          type: string
          maxLength: 500
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=500,text
        district:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
        city:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
    ContactUpdate:
      type: object
      required:
        - expected_version
        - name
        - tax_id
      properties:
        expected_version:
          type: integer
          minimum: 1
          x-oapi-codegen-extra-tags:
            validate: min=1
        name:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=200,notblank,text
        tax_id:
          type: string
          minLength: 1
          maxLength: 32
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=32,notblank,text
        phone:
          type: string
          maxLength: 32
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=32,text
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=254,text
        tax_office:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
        address:
          type: string
          maxLength: 500
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=500,text
        district:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
        city:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
    Contact:
      type: object
      required:
        - id
        - version
        - name
        - tax_id
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        version:
          type: integer
        name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        tax_id:
          type: string
          description: 11111111111 for a customer with no national ID.
          x-oapi-codegen-extra-tags:
            validate: required
        phone:
          type: string
        email:
          type: string
        tax_office:
          type: string
        address:
          type: string
        district:
          type: string
        city:
          type: string
        einvoice_registered:
          type: boolean
          description: Absent until it is checked.
        checked_at:
          type: string
          format: date-time
        verification_id:
          type: string
          format: uuid
          description: The verification that the contact was created from.
        balance:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: omitempty,decimal
    ContactPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          description: Only here does a contact have `balance`, summed over the user's branches.
          items:
            $ref: "#/components/schemas/Contact"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        next_cursor:
          type: string
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: required
    CustomerTransactionKind:
      type: string
      enum:
        - collection
        - payment
    AccountEntryKind:
      type: string
      enum:
        - invoice
        - expense_voucher
        - e_expense
        - collection
        - payment
    AccountEntry:
      type: object
      required:
        - id
        - branch_id
        - kind
        - amount
        - is_reversal
        - is_reversed
        - created_at
        - created_by_name
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        kind:
          $ref: "#/components/schemas/AccountEntryKind"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        amount:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        payment_method:
          $ref: "#/components/schemas/PaymentMethod"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        note:
          type: string
        document_id:
          type: string
          format: uuid
        document_number:
          type: string
        is_reversal:
          type: boolean
          description: The entry reverses an earlier one.
        is_reversed:
          type: boolean
          description: A later entry reverses this one.
        created_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        created_by_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
    CurrentAccountPage:
      type: object
      description: A positive balance or amount is owed by the contact, a negative one to the contact.
      required:
        - balance
        - items
        - next_cursor
      properties:
        balance:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        items:
          type: array
          items:
            $ref: "#/components/schemas/AccountEntry"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        next_cursor:
          type: string
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: required
    DocumentType:
      type: string
      enum:
        - invoice
        - expense_voucher
        - e_expense
        - dispatch
    DocumentStatus:
      type: string
      enum:
        - draft
        - issued
        - failed
        - cancelled
    SendState:
      type: string
      description: A document has a number while it is `sending`, `accepted` or `unknown`.
      enum:
        - unsent
        - queued
        - sending
        - accepted
        - rejected
        - unknown
    RetryDeadline:
      type: string
      format: date-time
      description: The server retries a failed document until this time. Without it, the document waits
        for the user.
    DeliveryStatus:
      type: string
      description: What became of an electronic document after the integrator accepted it.
      enum:
        - pending
        - delivered
        - rejected
        - failed
        - cancelled
    InvoiceType:
      type: string
      enum:
        - auto
        - e_invoice
        - e_archive
    GramMode:
      type: string
      description: Whether a change of quantity alters the pure rate or the line's amount.
      enum:
        - rate
        - price
    WithholdingKind:
      type: string
      description: "`none` is a private seller. The others are what a tax-exempt tradesperson sells."
      enum:
        - none
        - scrap
        - goods
    DocumentLineFields:
      type: object
      description: A product sold by the gram needs `grams`, and one sold by the piece `piece_count`.
        `unit_price` is per that unit and includes VAT. A dispatch note has no prices.
      required:
        - product_id
        - purity
      properties:
        product_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        grams:
          $ref: "#/components/schemas/Decimal"
          x-validate: decimal_above=0,decimal_max=1000000,decimal_scale=3
          x-oapi-codegen-extra-tags:
            validate: omitempty,decimal,decimal_above=0,decimal_max=1000000,decimal_scale=3
        piece_count:
          type: integer
          minimum: 1
          maximum: 1000000
          x-oapi-codegen-extra-tags:
            validate: omitempty,min=1,max=1000000
        purity:
          $ref: "#/components/schemas/Decimal"
          x-validate: decimal_min=0,decimal_max=1,decimal_scale=4
          x-oapi-codegen-extra-tags:
            validate: required,decimal,decimal_min=0,decimal_max=1,decimal_scale=4
        pure_rate:
          $ref: "#/components/schemas/Decimal"
          x-validate: decimal_above=0,decimal_max=10000000000,decimal_scale=4
          x-oapi-codegen-extra-tags:
            validate: omitempty,decimal,decimal_above=0,decimal_max=10000000000,decimal_scale=4
        unit_price:
          $ref: "#/components/schemas/Decimal"
          x-validate: decimal_above=0,decimal_max=10000000000,decimal_scale=8
          x-oapi-codegen-extra-tags:
            validate: omitempty,decimal,decimal_above=0,decimal_max=10000000000,decimal_scale=8
        gram_mode:
          $ref: "#/components/schemas/GramMode"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
    ShipmentDriver:
      type: object
      required:
        - first_name
        - last_name
        - national_id
        - plate
      properties:
        first_name:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=100,notblank,text
        last_name:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=100,notblank,text
        national_id:
          type: string
          maxLength: 11
          x-validate: national_id
          x-oapi-codegen-extra-tags:
            validate: required,max=11,text,national_id
        plate:
          type: string
          maxLength: 20
          example: 34 ABC 123
          x-oapi-codegen-extra-tags:
            validate: required,max=20,text
    ShipmentCarrier:
      type: object
      required:
        - name
        - tax_id
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=200,notblank,text
        tax_id:
          type: string
          maxLength: 11
          x-validate: tax_id
          x-oapi-codegen-extra-tags:
            validate: required,max=11,text,tax_id
    Shipment:
      type: object
      description: The delivery address, and a driver or a carrier.
      required:
        - address
        - district
        - city
        - postal_code
      properties:
        address:
          type: string
          minLength: 1
          maxLength: 500
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=500,notblank,text
        district:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=100,notblank,text
        city:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=100,notblank,text
        postal_code:
          type: string
          minLength: 5
          maxLength: 5
          x-validate: number
          x-oapi-codegen-extra-tags:
            validate: required,min=5,max=5,notblank,text,number
        driver:
          $ref: "#/components/schemas/ShipmentDriver"
        carrier:
          $ref: "#/components/schemas/ShipmentCarrier"
    DocumentFields:
      type: object
      description: Without `series_id`, which only a manager sets, the branch's default series is used. A
        dispatch note needs `shipment`, and every other type `payment_method`. A field that does not
        apply to the type is dropped.
      required:
        - branch_id
        - contact_id
        - lines
      properties:
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        contact_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        invoice_type:
          $ref: "#/components/schemas/InvoiceType"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        series_id:
          type: string
          format: uuid
        payment_method:
          $ref: "#/components/schemas/PaymentMethod"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        withholding_kind:
          $ref: "#/components/schemas/WithholdingKind"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        note:
          type: string
          maxLength: 500
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=500,text
        shipment:
          $ref: "#/components/schemas/Shipment"
        lines:
          type: array
          minItems: 1
          maxItems: 100
          items:
            $ref: "#/components/schemas/DocumentLineFields"
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=100,dive
    NewDocument:
      type: object
      required:
        - id
        - doc_type
        - fields
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        doc_type:
          $ref: "#/components/schemas/DocumentType"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        bank_movement_id:
          type: string
          format: uuid
        fields:
          $ref: "#/components/schemas/DocumentFields"
        acknowledged_rule_ids:
          type: array
          maxItems: 1000
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=1000,dive
    DocumentUpdate:
      type: object
      required:
        - expected_version
        - fields
      properties:
        expected_version:
          type: integer
          minimum: 1
          x-oapi-codegen-extra-tags:
            validate: min=1
        fields:
          $ref: "#/components/schemas/DocumentFields"
        acknowledged_rule_ids:
          type: array
          maxItems: 1000
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=1000,dive
    DocumentParty:
      type: object
      required:
        - name
        - tax_id
      properties:
        name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        tax_id:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        tax_office:
          type: string
        address:
          type: string
        district:
          type: string
        city:
          type: string
        phone:
          type: string
        email:
          type: string
    DocumentLine:
      type: object
      description: A special-base line has no VAT until it has a `reference_rate`.
      required:
        - product_id
        - product_name
        - metal
        - tax_treatment
        - grams
        - purity
        - gram_mode
        - amount
        - vat_rate
        - withholding_rate
      properties:
        product_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        product_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        metal:
          $ref: "#/components/schemas/Metal"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        tax_treatment:
          $ref: "#/components/schemas/TaxTreatment"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        piece_count:
          type: integer
        grams:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        purity:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        pure_rate:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: omitempty,decimal
        unit_price:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: omitempty,decimal
        gram_mode:
          $ref: "#/components/schemas/GramMode"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        amount:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        reference_rate:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: omitempty,decimal
        vat_rate:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        withholding_rate:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
    DocumentTotals:
      type: object
      required:
        - pure_grams
        - amount
        - metal_value
        - tax_base
        - vat_amount
        - withholding_amount
        - payable_amount
      properties:
        pure_grams:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        amount:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        metal_value:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        tax_base:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        vat_amount:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        withholding_amount:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        payable_amount:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
    Document:
      type: object
      required:
        - id
        - version
        - doc_type
        - status
        - send_state
        - branch_id
        - contact_id
        - party
        - lines
        - totals
        - edited_at
        - is_editable
        - is_cancellable
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        version:
          type: integer
        doc_type:
          $ref: "#/components/schemas/DocumentType"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        status:
          $ref: "#/components/schemas/DocumentStatus"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        send_state:
          $ref: "#/components/schemas/SendState"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        contact_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        party:
          $ref: "#/components/schemas/DocumentParty"
        bank_movement_id:
          type: string
          format: uuid
        invoice_type:
          $ref: "#/components/schemas/InvoiceType"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        series_id:
          type: string
          format: uuid
          description: The series of the number, or before that the chosen one.
        series_kind:
          $ref: "#/components/schemas/SeriesKind"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        number:
          type: string
        payment_method:
          $ref: "#/components/schemas/PaymentMethod"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        withholding_kind:
          $ref: "#/components/schemas/WithholdingKind"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        note:
          type: string
        shipment:
          $ref: "#/components/schemas/Shipment"
        seller_phone:
          type: string
          description: The number that confirmed an e-expense voucher.
        lines:
          type: array
          items:
            $ref: "#/components/schemas/DocumentLine"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        totals:
          $ref: "#/components/schemas/DocumentTotals"
        integrator_ref:
          type: string
          description: The ETTN of an accepted electronic document.
        delivery_status:
          $ref: "#/components/schemas/DeliveryStatus"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        failure_code:
          $ref: "#/components/schemas/ErrorCode"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        retry_deadline:
          $ref: "#/components/schemas/RetryDeadline"
        integrator_message:
          type: string
          description: The integrator's reason, in Turkish.
        edited_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        issued_at:
          type: string
          format: date-time
        cancelled_at:
          type: string
          format: date-time
        cancellation_reason:
          type: string
        is_editable:
          type: boolean
        is_cancellable:
          type: boolean
    DocumentListItem:
      type: object
      required:
        - id
        - version
        - doc_type
        - status
        - send_state
        - branch_id
        - party_name
        - total_amount
        - edited_at
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        version:
          type: integer
        doc_type:
          $ref: "#/components/schemas/DocumentType"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        status:
          $ref: "#/components/schemas/DocumentStatus"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        send_state:
          $ref: "#/components/schemas/SendState"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        party_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        series_kind:
          $ref: "#/components/schemas/SeriesKind"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        number:
          type: string
        total_amount:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        delivery_status:
          $ref: "#/components/schemas/DeliveryStatus"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        failure_code:
          $ref: "#/components/schemas/ErrorCode"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        retry_deadline:
          $ref: "#/components/schemas/RetryDeadline"
        edited_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
    DocumentPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/DocumentListItem"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        next_cursor:
          type: string
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: required
    DocumentSummary:
      type: object
      required:
        - failed_count
      properties:
        failed_count:
          type: integer
          description: Counting stops at 100.
    InspectionSummary:
      type: object
      required:
        - record_count
        - sealed_count
      properties:
        record_count:
          type: integer
        sealed_count:
          type: integer
    IntegratorName:
      type: string
      enum:
        - none
        - mysoft
    IntegratorConnection:
      type: object
      required:
        - einvoice_integrator
      properties:
        einvoice_integrator:
          $ref: "#/components/schemas/IntegratorName"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        company_name:
          type: string
          description: The name that the integrator has on file.
        connected_at:
          type: string
          format: date-time
    IntegratorCredentials:
      type: object
      required:
        - client_id
        - client_secret
      properties:
        client_id:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=200,notblank,text
        client_secret:
          type: string
          minLength: 1
          maxLength: 500
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=500,notblank,text
    SellerCode:
      type: object
      required:
        - phone
        - code
      properties:
        phone:
          type: string
          maxLength: 32
          x-oapi-codegen-extra-tags:
            validate: required,max=32,text
        code:
          type: string
          minLength: 6
          maxLength: 6
          x-validate: number
          x-oapi-codegen-extra-tags:
            validate: required,min=6,max=6,notblank,text,number
    DocumentCancellation:
      type: object
      required:
        - reason
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=200,notblank,text
    DocumentEmail:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 254
          x-validate: email
          x-oapi-codegen-extra-tags:
            validate: required,max=254,text,email
    KmtsConsent:
      type: object
      properties:
        kmts_consent_at:
          type: string
          format: date-time
    KmtsLookup:
      type: object
      required:
        - code
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 512
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=512,notblank,text
    KmtsQuery:
      type: object
      required:
        - id
        - code
        - product
        - purity
        - weight_g
        - refinery
        - activated
        - queried_at
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        code:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        product:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        purity:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        weight_g:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        refinery:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        activated:
          type: boolean
        queried_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
    KmtsQueryPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/KmtsQuery"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        next_cursor:
          type: string
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: required
    KycForm:
      type: object
      required:
        - version
        - asks_risk_questions
        - tr
        - en
      properties:
        version:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        asks_risk_questions:
          type: boolean
          description: Only sectors obliged by MASAK ask about political exposure and source of funds.
        tr:
          $ref: "#/components/schemas/KycFormText"
        en:
          $ref: "#/components/schemas/KycFormText"
    KycFormText:
      type: object
      required:
        - title
        - organisation_name
        - account_question
        - own_account_answer
        - third_party_answer
        - pep_question
        - funds_question
        - funds_answers
        - declaration
        - privacy_acknowledgement
        - privacy_link_text
        - privacy_notice
      properties:
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        organisation_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        account_question:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        own_account_answer:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        third_party_answer:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        pep_question:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        funds_question:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        funds_answers:
          type: array
          items:
            $ref: "#/components/schemas/FundsAnswer"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        declaration:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        privacy_acknowledgement:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        privacy_link_text:
          type: string
          description: The part of `privacy_acknowledgement` that opens the notice.
          x-oapi-codegen-extra-tags:
            validate: required
        privacy_notice:
          type: array
          items:
            $ref: "#/components/schemas/NoticeSection"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    NoticeSection:
      type: object
      required:
        - heading
        - body
      properties:
        heading:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        body:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
    SourceOfFunds:
      type: string
      enum:
        - savings
        - salary
        - trade
        - rent
        - inheritance
        - asset_sale
        - other
    FundsAnswer:
      type: object
      required:
        - value
        - label
      properties:
        value:
          $ref: "#/components/schemas/SourceOfFunds"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        label:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
    LegalSettingName:
      type: string
      description: Amounts are in TRY, and rates are fractions.
      enum:
        - identification_threshold
        - linked_window_hours
        - cash_limit
        - vat_rate
        - scrap_withholding_rate
        - goods_withholding_rate
    LegalSettingList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          description: Ordered by name and date.
          items:
            $ref: "#/components/schemas/LegalSetting"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    LegalSetting:
      type: object
      required:
        - name
        - effective_from
        - value
        - is_statutory
      properties:
        name:
          $ref: "#/components/schemas/LegalSettingName"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        effective_from:
          type: string
          format: date
          x-oapi-codegen-extra-tags:
            validate: required
        value:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        is_statutory:
          type: boolean
          description: False for a value that a manager set.
    LegalSettingUpdate:
      type: object
      required:
        - value
      properties:
        value:
          $ref: "#/components/schemas/Decimal"
          x-validate: decimal_min=0,decimal_max=10000000000,decimal_scale=4
          x-oapi-codegen-extra-tags:
            validate: required,decimal,decimal_min=0,decimal_max=10000000000,decimal_scale=4
    LiveEvent:
      type: object
      required:
        - type
        - id
      properties:
        type:
          $ref: "#/components/schemas/LiveEventType"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
    PasswordAttempt:
      type: object
      required:
        - phone
        - password
      properties:
        phone:
          type: string
          maxLength: 32
          x-oapi-codegen-extra-tags:
            validate: required,max=32,text
        password:
          type: string
          maxLength: 128
          x-oapi-codegen-extra-tags:
            validate: required,max=128,text
        device_name:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
    SessionToken:
      type: object
      required:
        - token
      properties:
        token:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
    PasswordStatus:
      type: object
      required:
        - has_password
        - needs_current_password
      properties:
        has_password:
          type: boolean
        needs_current_password:
          type: boolean
          description: False for 15 minutes after a sign-in, so that a forgotten password can be replaced.
    PasswordChange:
      type: object
      required:
        - new_password
      properties:
        current_password:
          type: string
          maxLength: 128
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=128,text
        new_password:
          type: string
          minLength: 8
          maxLength: 128
          x-oapi-codegen-extra-tags:
            validate: required,min=8,max=128,notblank,text
    TradeSide:
      type: string
      enum:
        - sale
        - purchase
    ReferenceRate:
      type: object
      description: The Borsa İstanbul close of the last trading day, in TRY per fine gram.
      required:
        - metal
        - rate
      properties:
        metal:
          $ref: "#/components/schemas/Metal"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        rate:
          $ref: "#/components/schemas/Decimal"
          x-validate: decimal_above=0,decimal_max=10000000000,decimal_scale=4
          x-oapi-codegen-extra-tags:
            validate: required,decimal,decimal_above=0,decimal_max=10000000000,decimal_scale=4
    RecentTrade:
      type: object
      description: "`product_id` is the last product sold by the gram. `pure_rate` is absent unless it was
        used today."
      required:
        - side
        - metal
      properties:
        side:
          $ref: "#/components/schemas/TradeSide"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        metal:
          $ref: "#/components/schemas/Metal"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        product_id:
          type: string
          format: uuid
        pure_rate:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: omitempty,decimal
    DayRates:
      type: object
      description: Tax rates are fractions, such as 0.2.
      required:
        - vat_rate
        - scrap_withholding_rate
        - goods_withholding_rate
        - reference_rates
        - recent_trades
      properties:
        vat_rate:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        scrap_withholding_rate:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        goods_withholding_rate:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        reference_rates:
          type: array
          items:
            $ref: "#/components/schemas/ReferenceRate"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        recent_trades:
          type: array
          description: Newest first.
          items:
            $ref: "#/components/schemas/RecentTrade"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    MonthlyTotal:
      type: object
      required:
        - branch_id
        - branch_name
        - document_count
        - grams
        - amount
        - tax_base
        - vat_amount
        - withholding_amount
      properties:
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        branch_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        tax_treatment:
          $ref: "#/components/schemas/TaxTreatment"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        document_count:
          type: integer
        grams:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        amount:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        tax_base:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        vat_amount:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        withholding_amount:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
      description: The sales of one tax treatment or, without `tax_treatment`, the purchases by voucher.
    MonthlyReport:
      type: object
      required:
        - totals
      properties:
        totals:
          type: array
          items:
            $ref: "#/components/schemas/MonthlyTotal"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    Retention:
      type: object
      required:
        - retain_until
        - year_count
        - is_erasable
      properties:
        retain_until:
          type: string
          format: date
          description: The last day of the period.
          x-oapi-codegen-extra-tags:
            validate: required
        year_count:
          type: integer
        is_erasable:
          type: boolean
    ErasableVerification:
      type: object
      required:
        - id
        - first_name
        - last_name
        - retain_until
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        first_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        last_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        nationality:
          type: string
        retain_until:
          type: string
          format: date
          x-oapi-codegen-extra-tags:
            validate: required
    ErasableVerificationPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ErasableVerification"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        next_cursor:
          type: string
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: required
    NewRule:
      type: object
      description: Needs at least one of `party_name`, `party_tax_id` and `match_text`.
      required:
        - id
        - warning
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        party_name:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200,text
        party_tax_id:
          type: string
          x-validate: tax_id
          x-oapi-codegen-extra-tags:
            validate: omitempty,tax_id
        match_text:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
        warning:
          type: string
          minLength: 1
          maxLength: 500
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=500,notblank,text
    RuleUpdate:
      type: object
      required:
        - expected_version
        - warning
      properties:
        expected_version:
          type: integer
          minimum: 1
          x-oapi-codegen-extra-tags:
            validate: min=1
        party_name:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200,text
        party_tax_id:
          type: string
          x-validate: tax_id
          x-oapi-codegen-extra-tags:
            validate: omitempty,tax_id
        match_text:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
        warning:
          type: string
          minLength: 1
          maxLength: 500
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=500,notblank,text
    Rule:
      type: object
      required:
        - id
        - version
        - warning
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        version:
          type: integer
        party_name:
          type: string
        party_tax_id:
          type: string
        match_text:
          type: string
        warning:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
    RuleList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Rule"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    RuleWarning:
      type: object
      required:
        - rule_id
        - subject
        - warning
      properties:
        rule_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        subject:
          type: string
          description: The party or the text that matched.
          x-oapi-codegen-extra-tags:
            validate: required
        warning:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
    SanctionsList:
      type: string
      enum:
        - masak
        - un
        - ofac
        - eu
        - uk
    SanctionsSearchKind:
      type: string
      enum:
        - person
        - company
        - address
    SanctionsTerms:
      type: object
      description: A person needs `name` or `id_number`, a company `trade_name` or `registry_number`, and
        an address `address`. A text has at least two letters or digits, a number at least three.
      properties:
        name:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200,text
        id_number:
          type: string
          maxLength: 200
          description: A national ID or passport number.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200,text
        trade_name:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200,text
        registry_number:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200,text
        address:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200,text
        country:
          type: string
          maxLength: 200
          description: An ISO 3166-1 code, or a Turkish or English name. It excludes the registry numbers and
            addresses of other countries, never a name.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200,text
    SanctionsSearch:
      type: object
      required:
        - kind
        - terms
      properties:
        kind:
          $ref: "#/components/schemas/SanctionsSearchKind"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        terms:
          $ref: "#/components/schemas/SanctionsTerms"
    SanctionsEntityType:
      type: string
      enum:
        - person
        - company
        - vessel
        - aircraft
        - unknown
    SanctionsIdentifier:
      type: object
      required:
        - value
        - country
      properties:
        value:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        country:
          type: string
          description: An ISO 3166-1 alpha-2 code, or empty.
          x-oapi-codegen-extra-tags:
            validate: required
    SanctionsAddress:
      type: object
      required:
        - text
        - country
      properties:
        text:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        country:
          type: string
          description: An ISO 3166-1 alpha-2 code, or empty.
          x-oapi-codegen-extra-tags:
            validate: required
    SanctionsEntity:
      type: object
      description: One entry of a list.
      required:
        - id
        - type
        - name
        - aliases
        - weak_aliases
        - birth_dates
        - nationalities
        - identifiers
        - addresses
        - programs
        - remarks
      properties:
        id:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        type:
          $ref: "#/components/schemas/SanctionsEntityType"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        name:
          type: string
          description: A known surname comes first, followed by a comma.
          x-oapi-codegen-extra-tags:
            validate: required
        aliases:
          type: array
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: required,dive
        weak_aliases:
          type: array
          description: Aliases that the publisher marks as low quality.
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: required,dive
        birth_dates:
          type: array
          description: Each is a date (`1976-07-19`), a year (`1976`) or a range of years (`1972/1974`).
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: required,dive
        nationalities:
          type: array
          description: ISO 3166-1 alpha-2 codes.
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: required,dive
        identifiers:
          type: array
          items:
            $ref: "#/components/schemas/SanctionsIdentifier"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        addresses:
          type: array
          items:
            $ref: "#/components/schemas/SanctionsAddress"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        programs:
          type: array
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: required,dive
        remarks:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
    SanctionsMatchReason:
      type: string
      enum:
        - identifier
        - exact_name
        - spelling_variant
        - similar_name
        - partial_name
        - address
    SanctionsHit:
      type: object
      required:
        - list
        - entity_id
        - score
        - reason
        - matched_text
        - entity
      properties:
        list:
          $ref: "#/components/schemas/SanctionsList"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        entity_id:
          type: string
          description: The publisher's ID of the entry.
          x-oapi-codegen-extra-tags:
            validate: required
        score:
          type: number
          format: double
          description: From 0.8 to 1.
        reason:
          $ref: "#/components/schemas/SanctionsMatchReason"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        matched_text:
          type: string
          description: The listed name, alias, number or address that matched.
          x-oapi-codegen-extra-tags:
            validate: required
        entity:
          $ref: "#/components/schemas/SanctionsEntity"
    SanctionsListStatus:
      type: object
      required:
        - list
        - version
        - sha256
        - entity_count
        - refreshed_at
        - is_stale
      properties:
        list:
          $ref: "#/components/schemas/SanctionsList"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        version:
          type: integer
          description: Increases when the entries change.
        sha256:
          type: string
          description: The hash of the stored entries.
          x-oapi-codegen-extra-tags:
            validate: required
        entity_count:
          type: integer
        refreshed_at:
          type: string
          format: date-time
          description: The last successful import.
          x-oapi-codegen-extra-tags:
            validate: required
        is_stale:
          type: boolean
          description: That import was over three days before the query.
    SanctionsQuery:
      type: object
      required:
        - id
        - kind
        - terms
        - queried_at
        - queried_by_name
        - hit_count
        - hits
        - lists
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        kind:
          $ref: "#/components/schemas/SanctionsSearchKind"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        terms:
          $ref: "#/components/schemas/SanctionsTerms"
        queried_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        queried_by_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        hit_count:
          type: integer
        hits:
          type: array
          description: The best 25 of `hit_count` hits, best first.
          items:
            $ref: "#/components/schemas/SanctionsHit"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        lists:
          type: array
          description: The lists that were searched.
          items:
            $ref: "#/components/schemas/SanctionsListStatus"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    SanctionsQueryListItem:
      type: object
      required:
        - id
        - kind
        - terms
        - queried_at
        - queried_by_name
        - hit_count
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        kind:
          $ref: "#/components/schemas/SanctionsSearchKind"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        terms:
          $ref: "#/components/schemas/SanctionsTerms"
        queried_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        queried_by_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        hit_count:
          type: integer
    SanctionsQueryPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/SanctionsQueryListItem"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        next_cursor:
          type: string
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: required
    ScreeningStatus:
      type: string
      enum:
        - not_screened
        - clear
        - possible_match
        - confirmed_match
        - dismissed
    ScreeningOutcome:
      type: string
      enum:
        - confirmed
        - dismissed
    BirthDateComparison:
      type: string
      enum:
        - same
        - near
        - different
        - unknown
    ScreeningDecision:
      type: object
      required:
        - outcome
        - note
        - decided_by_name
        - decided_at
      properties:
        outcome:
          $ref: "#/components/schemas/ScreeningOutcome"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        note:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        decided_by_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        decided_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
    NewScreeningDecision:
      type: object
      required:
        - expected_version
        - match_id
        - outcome
        - note
      properties:
        expected_version:
          type: integer
          minimum: 1
          x-oapi-codegen-extra-tags:
            validate: min=1
        match_id:
          type: string
          maxLength: 64
          x-oapi-codegen-extra-tags:
            validate: required,max=64,text
        outcome:
          $ref: "#/components/schemas/ScreeningOutcome"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        note:
          type: string
          minLength: 1
          maxLength: 1000
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=1000,notblank,text
    ScreeningMatch:
      type: object
      required:
        - id
        - hit
        - birth_date
        - is_active
        - decisions
      properties:
        id:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        hit:
          $ref: "#/components/schemas/SanctionsHit"
        birth_date:
          $ref: "#/components/schemas/BirthDateComparison"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        is_active:
          type: boolean
          description: False for a decided match that the current lists and fields no longer produce.
        decisions:
          type: array
          description: Oldest first. The last one applies.
          items:
            $ref: "#/components/schemas/ScreeningDecision"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    ScreenedList:
      type: object
      required:
        - list
        - version
      properties:
        list:
          $ref: "#/components/schemas/SanctionsList"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        version:
          type: integer
    Screening:
      type: object
      required:
        - version
        - status
        - lists
        - matches
      properties:
        version:
          type: integer
          description: Increases when the matches or decisions change.
        status:
          $ref: "#/components/schemas/ScreeningStatus"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        screened_at:
          type: string
          format: date-time
        lists:
          type: array
          items:
            $ref: "#/components/schemas/ScreenedList"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        matches:
          type: array
          description: Empty for staff.
          items:
            $ref: "#/components/schemas/ScreeningMatch"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    SeriesKind:
      type: string
      enum:
        - e_invoice
        - e_archive
        - expense_voucher
        - e_expense
        - dispatch
    NewSeries:
      type: object
      required:
        - id
        - kind
        - prefix
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        kind:
          $ref: "#/components/schemas/SeriesKind"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        prefix:
          type: string
          description: ASCII letters or digits. It is upper-cased and right-padded with `0`.
          minLength: 1
          maxLength: 3
          x-validate: alphanum
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=3,notblank,text,alphanum
        next_no:
          type: integer
          description: Continues a series that other software used this year. The default is 1.
          minimum: 1
          maximum: 900000000
          x-oapi-codegen-extra-tags:
            validate: omitempty,min=1,max=900000000
        default_for_branch_ids:
          type: array
          maxItems: 500
          uniqueItems: true
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=500,unique,dive
    SeriesUpdate:
      type: object
      required:
        - expected_version
        - is_archived
        - default_for_branch_ids
      properties:
        expected_version:
          type: integer
          minimum: 1
          x-oapi-codegen-extra-tags:
            validate: min=1
        is_archived:
          type: boolean
        default_for_branch_ids:
          type: array
          maxItems: 500
          uniqueItems: true
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: required,max=500,unique,dive
    Series:
      type: object
      required:
        - id
        - version
        - kind
        - prefix
        - next_no
        - next_number
        - is_archived
        - default_for_branch_ids
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        version:
          type: integer
        kind:
          $ref: "#/components/schemas/SeriesKind"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        prefix:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        next_no:
          type: integer
          description: The next sequence number of the current year.
        next_number:
          type: string
          example: B002027000000001
          x-oapi-codegen-extra-tags:
            validate: required
        is_archived:
          type: boolean
        default_for_branch_ids:
          type: array
          description: Only the user's branches are listed.
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: required,dive
    SeriesList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Series"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    SmsProvider:
      type: string
      enum:
        - verimor
        - goldmesaj
    SmsCredentials:
      type: object
      required:
        - sms_provider
        - username
        - password
        - sender_name
      properties:
        sms_provider:
          $ref: "#/components/schemas/SmsProvider"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        username:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=200,notblank,text
        password:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=200,notblank,text
        sender_name:
          type: string
          minLength: 1
          maxLength: 11
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=11,notblank,text
    SmsAccount:
      type: object
      required:
        - sms_provider
        - sender_name
        - connected_at
      properties:
        sms_provider:
          $ref: "#/components/schemas/SmsProvider"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        sender_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        connected_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
    SmsIntegration:
      type: object
      description: "`account` is absent while the default account sends the messages."
      required:
        - server_ip_addresses
      properties:
        account:
          $ref: "#/components/schemas/SmsAccount"
        server_ip_addresses:
          type: array
          description: The addresses that a provider's allow-list must contain.
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: required,dive
    SmsTest:
      type: object
      required:
        - language
      properties:
        language:
          $ref: "#/components/schemas/Language"
          x-oapi-codegen-extra-tags:
            validate: required,enum
    SmsBalance:
      type: object
      required:
        - credit_count
      properties:
        credit_count:
          type: integer
    ProductUnit:
      type: string
      enum:
        - gram
        - piece
    Metal:
      type: string
      enum:
        - gold
        - silver
    TaxTreatment:
      type: string
      enum:
        - special_base
        - exempt
        - standard
    NewProduct:
      type: object
      description: "`unit_grams` is the weight of one piece. Only the unit `piece` has it."
      required:
        - id
        - name
        - unit
        - metal
        - purity
        - tax_treatment
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=100,notblank,text
        unit:
          $ref: "#/components/schemas/ProductUnit"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        unit_grams:
          $ref: "#/components/schemas/Decimal"
          x-validate: decimal_above=0,decimal_max=1000000,decimal_scale=3
          x-oapi-codegen-extra-tags:
            validate: omitempty,decimal,decimal_above=0,decimal_max=1000000,decimal_scale=3
        metal:
          $ref: "#/components/schemas/Metal"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        purity:
          $ref: "#/components/schemas/Decimal"
          x-validate: decimal_min=0,decimal_max=1,decimal_scale=4
          x-oapi-codegen-extra-tags:
            validate: required,decimal,decimal_min=0,decimal_max=1,decimal_scale=4
        tax_treatment:
          $ref: "#/components/schemas/TaxTreatment"
          x-oapi-codegen-extra-tags:
            validate: required,enum
    ProductUpdate:
      type: object
      required:
        - expected_version
        - name
        - unit
        - metal
        - purity
        - tax_treatment
        - is_archived
      properties:
        expected_version:
          type: integer
          minimum: 1
          x-oapi-codegen-extra-tags:
            validate: min=1
        name:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=100,notblank,text
        unit:
          $ref: "#/components/schemas/ProductUnit"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        unit_grams:
          $ref: "#/components/schemas/Decimal"
          x-validate: decimal_above=0,decimal_max=1000000,decimal_scale=3
          x-oapi-codegen-extra-tags:
            validate: omitempty,decimal,decimal_above=0,decimal_max=1000000,decimal_scale=3
        metal:
          $ref: "#/components/schemas/Metal"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        purity:
          $ref: "#/components/schemas/Decimal"
          x-validate: decimal_min=0,decimal_max=1,decimal_scale=4
          x-oapi-codegen-extra-tags:
            validate: required,decimal,decimal_min=0,decimal_max=1,decimal_scale=4
        tax_treatment:
          $ref: "#/components/schemas/TaxTreatment"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        is_archived:
          type: boolean
    Product:
      type: object
      description: "`stock` is in `unit`, summed over the selected branches."
      required:
        - id
        - version
        - name
        - unit
        - metal
        - purity
        - tax_treatment
        - is_archived
        - stock
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        version:
          type: integer
        name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        unit:
          $ref: "#/components/schemas/ProductUnit"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        unit_grams:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: omitempty,decimal
        metal:
          $ref: "#/components/schemas/Metal"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        purity:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        tax_treatment:
          $ref: "#/components/schemas/TaxTreatment"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        is_archived:
          type: boolean
        stock:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
    ProductList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Product"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    StockDirection:
      type: string
      enum:
        - in
        - out
    StockRow:
      type: object
      description: "`qty` is in the product's unit, and whole for `piece`."
      required:
        - product_id
        - direction
        - qty
      properties:
        product_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        direction:
          $ref: "#/components/schemas/StockDirection"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        qty:
          $ref: "#/components/schemas/Decimal"
          x-validate: decimal_above=0,decimal_max=1000000,decimal_scale=3
          x-oapi-codegen-extra-tags:
            validate: required,decimal,decimal_above=0,decimal_max=1000000,decimal_scale=3
    NewStockBatch:
      type: object
      required:
        - id
        - branch_id
        - rows
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        rows:
          type: array
          minItems: 1
          maxItems: 500
          items:
            $ref: "#/components/schemas/StockRow"
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=500,dive
        allow_negative:
          type: boolean
    StockBatch:
      type: object
      required:
        - id
        - moves
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        moves:
          type: array
          items:
            $ref: "#/components/schemas/StockMove"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    StockMoveSource:
      type: string
      enum:
        - manual
        - document
        - cancellation
    StockMove:
      type: object
      required:
        - id
        - batch_id
        - branch_id
        - product_id
        - direction
        - qty
        - resulting_stock
        - source
        - created_at
        - created_by_name
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        batch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        branch_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        product_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        direction:
          $ref: "#/components/schemas/StockDirection"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        qty:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        resulting_stock:
          $ref: "#/components/schemas/Decimal"
          x-oapi-codegen-extra-tags:
            validate: required,decimal
        source:
          $ref: "#/components/schemas/StockMoveSource"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        document_id:
          type: string
          format: uuid
        document_number:
          type: string
        created_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        created_by_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
    StockMovePage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/StockMove"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        next_cursor:
          type: string
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: required
    OrganisationUpdate:
      type: object
      required:
        - expected_version
        - name
        - tax_id
        - tax_office
        - address
        - district
        - city
        - sector
      properties:
        expected_version:
          type: integer
          minimum: 1
          x-oapi-codegen-extra-tags:
            validate: min=1
        name:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=200,notblank,text
        tax_id:
          type: string
          maxLength: 11
          x-validate: tax_id
          x-oapi-codegen-extra-tags:
            validate: required,max=11,text,tax_id
        tax_office:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=100,notblank,text
        address:
          type: string
          minLength: 1
          maxLength: 300
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=300,notblank,text
        district:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=100,notblank,text
        city:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=100,notblank,text
        sector:
          $ref: "#/components/schemas/Sector"
          x-oapi-codegen-extra-tags:
            validate: required,enum
    NewBranch:
      type: object
      required:
        - id
        - name
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=60,notblank,text
    BranchUpdate:
      type: object
      required:
        - name
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=60,notblank,text
    UserFields:
      type: object
      required:
        - name
        - phone
        - role
        - branch_ids
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=100,notblank,text
        phone:
          type: string
          maxLength: 32
          description: Responses hold it in E.164 format.
          x-oapi-codegen-extra-tags:
            validate: required,max=32,text
        role:
          $ref: "#/components/schemas/Role"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        branch_ids:
          type: array
          minItems: 1
          maxItems: 100
          uniqueItems: true
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=100,unique,dive
    NewUser:
      type: object
      required:
        - id
        - fields
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        fields:
          $ref: "#/components/schemas/UserFields"
    UserUpdate:
      type: object
      required:
        - expected_version
        - fields
      properties:
        expected_version:
          type: integer
          minimum: 1
          x-oapi-codegen-extra-tags:
            validate: min=1
        fields:
          $ref: "#/components/schemas/UserFields"
        is_active:
          type: boolean
          description: Unchanged when absent.
    User:
      type: object
      required:
        - id
        - version
        - fields
        - is_active
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        version:
          type: integer
        fields:
          $ref: "#/components/schemas/UserFields"
        is_active:
          type: boolean
    UserList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/User"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    Device:
      type: object
      required:
        - id
        - device_name
        - user_name
        - signed_in_at
        - last_seen_at
        - is_current
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        device_name:
          type: string
          description: Empty if the app sent none.
          x-oapi-codegen-extra-tags:
            validate: required
        user_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        signed_in_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        last_seen_at:
          type: string
          format: date-time
          description: Accurate to 5 minutes.
          x-oapi-codegen-extra-tags:
            validate: required
        is_current:
          type: boolean
          description: True for the session of this request.
    DeviceList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Device"
          x-oapi-codegen-extra-tags:
            validate: required,dive
    VerificationStatus:
      type: string
      enum:
        - draft
        - pending_seal
        - sealed
    VerificationMethod:
      type: string
      enum:
        - nfc
        - ocr
    MissingItem:
      type: string
      enum:
        - id
        - phone
        - signature
        - address
        - occupation
    IdentityDocumentType:
      type: string
      enum:
        - id_card
        - legacy_id_card
        - passport
        - residence_permit
    IdentityField:
      type: string
      enum:
        - national_id
        - first_name
        - last_name
        - birth_date
        - doc_no
        - doc_expiry
        - nationality
        - birthplace
    SkippableField:
      type: string
      enum:
        - address
        - occupation
        - phone
    FileKind:
      type: string
      enum:
        - card_front
        - card_back
        - portrait
        - signature
    FileHash:
      type: string
      description: The SHA-256 of the file, in lower-case hexadecimal.
      x-validate: sha256
    Identity:
      type: object
      required:
        - document_type
        - first_name
        - last_name
        - birth_date
        - doc_no
      properties:
        document_type:
          $ref: "#/components/schemas/IdentityDocumentType"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        national_id:
          type: string
          description: Required for both ID cards, optional for a residence permit, absent for a passport.
          x-validate: national_id
          x-oapi-codegen-extra-tags:
            validate: omitempty,national_id
        first_name:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=100,notblank,text
        last_name:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=100,notblank,text
        birth_date:
          type: string
          format: date
          x-oapi-codegen-extra-tags:
            validate: required
        doc_no:
          type: string
          minLength: 1
          maxLength: 20
          x-oapi-codegen-extra-tags:
            validate: required,min=1,max=20,notblank,text
        doc_expiry:
          type: string
          format: date
          description: Absent for `legacy_id_card` only.
        nationality:
          type: string
          description: A three-letter ICAO code. Required for a passport or a residence permit.
          x-validate: len=3,alpha,uppercase
          x-oapi-codegen-extra-tags:
            validate: omitempty,len=3,alpha,uppercase
        birthplace:
          type: string
          description: Required for a passport or a residence permit.
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
        typed_fields:
          type: array
          description: The fields that the user typed or corrected.
          uniqueItems: true
          items:
            $ref: "#/components/schemas/IdentityField"
          x-oapi-codegen-extra-tags:
            validate: omitempty,unique,dive,enum
    IdentityImages:
      type: object
      properties:
        card_front:
          $ref: "#/components/schemas/FileHash"
          x-oapi-codegen-extra-tags:
            validate: omitempty,sha256
        card_back:
          $ref: "#/components/schemas/FileHash"
          x-oapi-codegen-extra-tags:
            validate: omitempty,sha256
        portrait:
          $ref: "#/components/schemas/FileHash"
          x-oapi-codegen-extra-tags:
            validate: omitempty,sha256
    FormAnswers:
      type: object
      description: The customer's answers and signature. Signing acknowledges the privacy notice.
      required:
        - form_version
        - language
        - acts_for_third_party
        - signature_hash
      properties:
        form_version:
          type: string
          maxLength: 20
          x-oapi-codegen-extra-tags:
            validate: required,max=20,text
        language:
          $ref: "#/components/schemas/Language"
          x-oapi-codegen-extra-tags:
            validate: required,enum
        acts_for_third_party:
          type: boolean
        third_party_name:
          type: string
          maxLength: 200
          description: Required when `acts_for_third_party` is true.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=200,text
        is_pep:
          type: boolean
          description: Whether the customer is a politically exposed person. Absent if not asked.
        source_of_funds:
          $ref: "#/components/schemas/SourceOfFunds"
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        omitted_fields:
          type: array
          description: The fields that had no value yet when the customer signed.
          uniqueItems: true
          items:
            $ref: "#/components/schemas/SkippableField"
          x-oapi-codegen-extra-tags:
            validate: omitempty,unique,dive,enum
        signature_hash:
          $ref: "#/components/schemas/FileHash"
          x-oapi-codegen-extra-tags:
            validate: required,sha256
    VerificationFields:
      type: object
      required:
        - identity
      properties:
        identity:
          $ref: "#/components/schemas/Identity"
        images:
          $ref: "#/components/schemas/IdentityImages"
        address:
          type: string
          maxLength: 500
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=500,text
        occupation:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
        phone:
          type: string
          maxLength: 32
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=32,text
        form:
          $ref: "#/components/schemas/FormAnswers"
    VerificationUpdate:
      type: object
      required:
        - expected_version
        - fields
      properties:
        expected_version:
          type: integer
          minimum: 1
          x-oapi-codegen-extra-tags:
            validate: min=1
        fields:
          $ref: "#/components/schemas/VerificationFields"
        phone_proof:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=100,text
    SignedForm:
      type: object
      description: The form as the customer saw it. A value that it did not show is absent.
      required:
        - text
        - signed_at
      properties:
        text:
          $ref: "#/components/schemas/KycFormText"
        signed_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        address:
          type: string
        occupation:
          type: string
        phone:
          type: string
    VerificationPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/VerificationListItem"
          x-oapi-codegen-extra-tags:
            validate: required,dive
        next_cursor:
          type: string
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: required
    ReturningCustomer:
      type: object
      properties:
        known_details:
          $ref: "#/components/schemas/KnownDetails"
    KnownDetails:
      type: object
      required:
        - verification_id
        - created_at
      properties:
        verification_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        created_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        address:
          type: string
        occupation:
          type: string
        phone:
          type: string
    VerificationSummary:
      type: object
      description: Counting stops at 100.
      required:
        - pending_seal_count
        - draft_count
      properties:
        pending_seal_count:
          type: integer
        oldest_pending_seal_at:
          type: string
          format: date-time
        draft_count:
          type: integer
    SealCheck:
      type: object
      required:
        - sealed_by_name
        - sealed_at
        - signature_valid
        - record_intact
      properties:
        sealed_by_name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required
        sealed_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        signature_valid:
          type: boolean
          description: The stored signature matched `signature_hash` at sealing and matches it now.
        record_intact:
          type: boolean
          description: The manifest's signature is valid, and the fields and files match it.
