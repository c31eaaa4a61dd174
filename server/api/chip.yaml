paths:
  /chip/challenges:
    post:
      operationId: CreateChipChallenges
      summary: Issue single-use challenges for active authentication.
      description: >-
        A phone keeps several for offline use. A challenge proves a chip's presence for one record of
        the organisation, if that record arrives within 30 days.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChipChallengeRequest' }
      responses:
        '201':
          description: The new challenges.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChipChallenges' }
  /chip/check:
    post:
      operationId: CheckChip
      summary: Authenticate a chip read without storing it or consuming its challenge.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChipEvidence' }
      responses:
        '200':
          description: The result that a record with this evidence would get now.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChipCheck' }
components:
  schemas:
    ErrorCode:
      enum: [chip_data_invalid, chip_fields_read_only]
    ChipChallengeRequest:
      type: object
      required: [count]
      properties:
        count: { type: integer, minimum: 1, maximum: 100 }
    ChipChallenges:
      type: object
      required: [challenges]
      properties:
        challenges:
          type: array
          description: Eight random bytes each.
          items: { type: string, format: byte }
    ChipBytes:
      type: string
      format: byte
      description: At most 128 KiB, exactly as the chip returned them.
      x-validate: max=131072
      x-go-type-skip-optional-pointer: true
    ChipEvidence:
      type: object
      description: The raw files of one chip read, and its active authentication exchange.
      required: [sod, dg1]
      properties:
        sod: { $ref: '#/components/schemas/ChipBytes' }
        dg1: { $ref: '#/components/schemas/ChipBytes' }
        dg2: { $ref: '#/components/schemas/ChipBytes' }
        dg11: { $ref: '#/components/schemas/ChipBytes' }
        dg12: { $ref: '#/components/schemas/ChipBytes' }
        dg15: { $ref: '#/components/schemas/ChipBytes' }
        challenge: { $ref: '#/components/schemas/ChipBytes' }
        signature: { $ref: '#/components/schemas/ChipBytes' }
    ChipOutcome:
      type: string
      description: '`presence_unproven` is authentic data that could have come from a copy.'
      enum: [authentic, presence_unproven, unknown_issuer, failed]
    ChipFinding:
      type: string
      description: '`verified`, or the first check that did not pass.'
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
      required: [outcome, finding]
      properties:
        outcome: { $ref: '#/components/schemas/ChipOutcome' }
        finding: { $ref: '#/components/schemas/ChipFinding' }
        challenge_issued_at:
          type: string
          format: date-time
          description: For `authentic` only. The chip was present after this time.
    NewVerification:
      properties:
        chip: { $ref: '#/components/schemas/ChipEvidence' }
    Verification:
      properties:
        chip: { $ref: '#/components/schemas/ChipCheck' }
    VerificationListItem:
      properties:
        chip_outcome: { $ref: '#/components/schemas/ChipOutcome' }
