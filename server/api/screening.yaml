paths:
  /verifications/{id}/screening:
    get:
      operationId: GetScreening
      summary: Get a record's sanctions screening against the current lists.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The screening.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Screening' }
  /verifications/{id}/screening/decisions:
    post:
      operationId: DecideScreeningMatch
      summary: Confirm or dismiss a match. A later decision supersedes an earlier one.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewScreeningDecision' }
      responses:
        '200':
          description: The screening with the decision.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Screening' }
  /screenings/pending:
    get:
      operationId: ListPendingScreenings
      summary: List the records that have an undecided match, newest first.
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
              schema: { $ref: '#/components/schemas/VerificationPage' }
components:
  schemas:
    ErrorCode:
      enum: [screening_decision_required]
    AuditAction:
      enum: [screening_match_found, screening_match_confirmed, screening_match_dismissed]
    Verification:
      properties:
        screening_status: { $ref: '#/components/schemas/ScreeningStatus' }
    ScreeningStatus:
      type: string
      enum: [not_screened, clear, possible_match, confirmed_match, dismissed]
    ScreeningOutcome:
      type: string
      enum: [confirmed, dismissed]
    BirthDateComparison:
      type: string
      enum: [same, near, different, unknown]
    ScreeningDecision:
      type: object
      required: [outcome, note, decided_by_name, decided_at]
      properties:
        outcome: { $ref: '#/components/schemas/ScreeningOutcome' }
        note: { type: string }
        decided_by_name: { type: string }
        decided_at: { type: string, format: date-time }
    NewScreeningDecision:
      type: object
      required: [expected_version, match_id, outcome, note]
      properties:
        expected_version: { type: integer, minimum: 1 }
        match_id: { type: string, maxLength: 64 }
        outcome: { $ref: '#/components/schemas/ScreeningOutcome' }
        note: { type: string, minLength: 1, maxLength: 1000 }
    ScreeningMatch:
      type: object
      required: [id, hit, birth_date, is_active, decisions]
      properties:
        id: { type: string }
        hit: { $ref: '#/components/schemas/SanctionsHit' }
        birth_date: { $ref: '#/components/schemas/BirthDateComparison' }
        is_active:
          type: boolean
          description: False for a decided match that the current lists and fields no longer produce.
        decisions:
          type: array
          description: Oldest first. The last one applies.
          items: { $ref: '#/components/schemas/ScreeningDecision' }
    ScreenedList:
      type: object
      required: [list, version]
      properties:
        list: { $ref: '#/components/schemas/SanctionsList' }
        version: { type: integer }
    Screening:
      type: object
      required: [version, status, lists, matches]
      properties:
        version: { type: integer, description: Increases when the matches or decisions change. }
        status: { $ref: '#/components/schemas/ScreeningStatus' }
        screened_at: { type: string, format: date-time }
        lists:
          type: array
          items: { $ref: '#/components/schemas/ScreenedList' }
        matches:
          type: array
          description: Empty for staff.
          items: { $ref: '#/components/schemas/ScreeningMatch' }
