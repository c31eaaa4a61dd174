paths:
  /verifications:
    get:
      operationId: ListVerifications
      summary: List verifications, newest first.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/BranchFilter'
        - $ref: '#/components/parameters/Search'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/VerificationStatus' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerificationPage' }
    post:
      operationId: CreateVerification
      summary: Save a verification whose files are already uploaded.
      description: >-
        A repeated request returns the stored record. The same `id` with other content is a 409, and
        the `id` of a deleted record is a 410. With `chip`, the identity and the portrait come from
        its files and cannot be changed afterwards.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewVerification' }
      responses:
        '201':
          description: The record and each of its files are stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
  /verifications/summary:
    get:
      operationId: GetVerificationSummary
      summary: Count the records that need attention.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/BranchFilter'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerificationSummary' }
  /verifications/returning-customer:
    post:
      operationId: FindReturningCustomer
      summary: Get the details of a person's latest record in the user's branches. The view is logged.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Identity' }
      responses:
        '200':
          description: '`known_details` is absent for a new customer.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReturningCustomer' }
  /verifications/{id}:
    get:
      operationId: GetVerification
      summary: Get a verification. The view is logged.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
    put:
      operationId: UpdateVerification
      summary: Replace the fields of an unsealed verification.
      description: >-
        Changing a value that the signed form showed needs a new signature or none; keeping the old
        one is a 409 `signature_outdated`.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerificationUpdate' }
      responses:
        '200':
          description: The updated record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
    delete:
      operationId: DeleteVerification
      summary: Delete an unsealed verification. The deletion is logged.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/ExpectedVersion'
      responses:
        '204': { description: The record and its data key are deleted. }
  /verifications/{id}/seal:
    get:
      operationId: CheckSeal
      summary: Verify a sealed record against its signed manifest and its stored files.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The result of this check.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SealCheck' }
    post:
      operationId: SealVerification
      summary: Seal a record whose status is `pending_seal`.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VersionedRequest' }
      responses:
        '200':
          description: The sealed record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
  /verifications/{id}/files/{kind}/{sha256}:
    put:
      operationId: UploadVerificationFile
      summary: Upload an image before the request that refers to it.
      description: >-
        A JPEG or PNG of at most 8 MiB and 25 megapixels; a signature is a PNG. An upload that no
        record refers to is deleted after a day.
      x-access: staff
      x-max-body-bytes: 8388608
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/FileKindParameter'
        - $ref: '#/components/parameters/FileHashParameter'
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '204': { description: The file is stored. }
    get:
      operationId: DownloadVerificationFile
      summary: Download an image that the record refers to.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/FileKindParameter'
        - $ref: '#/components/parameters/FileHashParameter'
      responses:
        '200':
          description: The image.
          content:
            image/*:
              schema: { type: string, format: binary }
components:
  parameters:
    FileKindParameter:
      { name: kind, in: path, required: true, schema: { $ref: '#/components/schemas/FileKind' } }
    FileHashParameter:
      { name: sha256, in: path, required: true, schema: { $ref: '#/components/schemas/FileHash' } }
  schemas:
    ErrorCode:
      enum:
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
      enum:
        [
          verification_created,
          verification_viewed,
          verification_updated,
          verification_sealed,
          verification_deleted,
        ]
    LiveEventType:
      enum: [verification]
    VerificationStatus:
      type: string
      enum: [draft, pending_seal, sealed]
    VerificationMethod:
      type: string
      enum: [nfc, ocr]
    MissingItem:
      type: string
      enum: [id, phone, signature, address, occupation]
    IdentityDocumentType:
      type: string
      enum: [id_card, legacy_id_card, passport, residence_permit]
    IdentityField:
      type: string
      enum:
        [
          national_id,
          first_name,
          last_name,
          birth_date,
          doc_no,
          doc_expiry,
          nationality,
          birthplace,
        ]
    SkippableField:
      type: string
      enum: [address, occupation, phone]
    FileKind:
      type: string
      enum: [card_front, card_back, portrait, signature]
    FileHash:
      type: string
      description: The SHA-256 of the file, in lower-case hexadecimal.
      x-validate: sha256
    Identity:
      type: object
      required: [document_type, first_name, last_name, birth_date, doc_no]
      properties:
        document_type: { $ref: '#/components/schemas/IdentityDocumentType' }
        national_id:
          type: string
          description: Required for both ID cards, optional for a residence permit, absent for a passport.
          x-validate: national_id
        first_name: { type: string, minLength: 1, maxLength: 100 }
        last_name: { type: string, minLength: 1, maxLength: 100 }
        birth_date: { type: string, format: date }
        doc_no: { type: string, minLength: 1, maxLength: 20 }
        doc_expiry: { type: string, format: date, description: Absent for `legacy_id_card` only. }
        nationality:
          type: string
          description: A three-letter ICAO code. Required for a passport or a residence permit.
          x-validate: len=3,alpha,uppercase
        birthplace:
          type: string
          description: Required for a passport or a residence permit.
          maxLength: 100
        typed_fields:
          type: array
          description: The fields that the user typed or corrected.
          uniqueItems: true
          items: { $ref: '#/components/schemas/IdentityField' }
    IdentityImages:
      type: object
      properties:
        card_front: { $ref: '#/components/schemas/FileHash' }
        card_back: { $ref: '#/components/schemas/FileHash' }
        portrait: { $ref: '#/components/schemas/FileHash' }
    FormAnswers:
      type: object
      description: The customer's answers and signature. Signing acknowledges the privacy notice.
      required: [form_version, language, acts_for_third_party, signature_hash]
      properties:
        form_version: { type: string, maxLength: 20 }
        language: { $ref: '#/components/schemas/Language' }
        acts_for_third_party: { type: boolean }
        third_party_name:
          type: string
          maxLength: 200
          description: Required when `acts_for_third_party` is true.
        is_pep:
          type: boolean
          description: Whether the customer is a politically exposed person. Absent if not asked.
        source_of_funds: { $ref: '#/components/schemas/SourceOfFunds' }
        omitted_fields:
          type: array
          description: The fields that had no value yet when the customer signed.
          uniqueItems: true
          items: { $ref: '#/components/schemas/SkippableField' }
        signature_hash: { $ref: '#/components/schemas/FileHash' }
    VerificationFields:
      type: object
      required: [identity]
      properties:
        identity: { $ref: '#/components/schemas/Identity' }
        images: { $ref: '#/components/schemas/IdentityImages' }
        address: { type: string, maxLength: 500 }
        occupation: { type: string, maxLength: 100 }
        phone: { type: string, maxLength: 32 }
        form: { $ref: '#/components/schemas/FormAnswers' }
    NewVerification:
      type: object
      required: [id, branch_id, captured_at, fields]
      properties:
        id: { type: string, format: uuid }
        branch_id: { type: string, format: uuid }
        captured_at:
          type: string
          format: date-time
          description: When the card was read, at most 180 days ago. A future time counts as now.
        fields: { $ref: '#/components/schemas/VerificationFields' }
        phone_proof: { type: string, maxLength: 100 }
    VerificationUpdate:
      type: object
      required: [expected_version, fields]
      properties:
        expected_version: { type: integer, minimum: 1 }
        fields: { $ref: '#/components/schemas/VerificationFields' }
        phone_proof: { type: string, maxLength: 100 }
    SignedForm:
      type: object
      description: The form as the customer saw it. A value that it did not show is absent.
      required: [text, signed_at]
      properties:
        text: { $ref: '#/components/schemas/KycFormText' }
        signed_at: { type: string, format: date-time }
        address: { type: string }
        occupation: { type: string }
        phone: { type: string }
    Verification:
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
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        branch_id: { type: string, format: uuid }
        created_at: { type: string, format: date-time, description: The capture time. }
        created_by_name: { type: string }
        method: { $ref: '#/components/schemas/VerificationMethod' }
        status: { $ref: '#/components/schemas/VerificationStatus' }
        missing:
          type: array
          items: { $ref: '#/components/schemas/MissingItem' }
        is_card_expired: { type: boolean, description: The card had expired at `created_at`. }
        fields: { $ref: '#/components/schemas/VerificationFields' }
        phone_verified_at: { type: string, format: date-time }
        signed_form: { $ref: '#/components/schemas/SignedForm' }
        sealed_by_name: { type: string }
        sealed_at: { type: string, format: date-time }
        seal_signature_valid:
          type: boolean
          description: Whether the stored signature matched `signature_hash` at sealing.
    VerificationListItem:
      type: object
      required: [id, branch_id, created_at, first_name, last_name, method, status, missing]
      properties:
        id: { type: string, format: uuid }
        branch_id: { type: string, format: uuid }
        created_at: { type: string, format: date-time }
        first_name: { type: string, description: Empty when the stored record is corrupt. }
        last_name: { type: string }
        nationality: { type: string }
        method: { $ref: '#/components/schemas/VerificationMethod' }
        status: { $ref: '#/components/schemas/VerificationStatus' }
        missing:
          type: array
          items: { $ref: '#/components/schemas/MissingItem' }
    VerificationPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/VerificationListItem' }
        next_cursor: { type: string, nullable: true }
    ReturningCustomer:
      type: object
      properties:
        known_details: { $ref: '#/components/schemas/KnownDetails' }
    KnownDetails:
      type: object
      required: [verification_id, created_at]
      properties:
        verification_id: { type: string, format: uuid }
        created_at: { type: string, format: date-time }
        address: { type: string }
        occupation: { type: string }
        phone: { type: string }
    VerificationSummary:
      type: object
      description: Counting stops at 100.
      required: [pending_seal_count, draft_count]
      properties:
        pending_seal_count: { type: integer }
        oldest_pending_seal_at: { type: string, format: date-time }
        draft_count: { type: integer }
    SealCheck:
      type: object
      required: [sealed_by_name, sealed_at, signature_valid, record_intact]
      properties:
        sealed_by_name: { type: string }
        sealed_at: { type: string, format: date-time }
        signature_valid:
          type: boolean
          description: The stored signature matched `signature_hash` at sealing and matches it now.
        record_intact:
          type: boolean
          description: The manifest's signature is valid, and the fields and files match it.
