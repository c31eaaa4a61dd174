openapi: 3.0.3
info:
  title: Miyar API
  version: 1.0.0
  description: >-
    Every operation names its minimum role in `x-access`: public, staff or manager. A row of another
    organisation or branch is a 404. A request body holds at most 1 MiB unless the operation sets
    `x-max-body-bytes`. The client generates the UUID of whatever it creates.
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
        '200': { description: The process is live. }
  /readyz:
    get:
      operationId: GetReadiness
      summary: Report that the database answers.
      description: Redis and the bucket are not checked, because most operations work without them.
      x-access: public
      security: []
      responses:
        '200': { description: The instance can take requests. }
components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    BranchFilter:
      name: branch_id
      in: query
      description: Restricts the result to one branch. The default is all of the user's branches.
      schema: { type: string, format: uuid }
    Search:
      name: search
      in: query
      description: Word prefixes, in any order. Letter case and Turkish letters are folded.
      schema: { type: string, maxLength: 200 }
    Cursor:
      name: cursor
      in: query
      description: The `next_cursor` of the previous page.
      schema: { type: string, maxLength: 1000 }
    Limit:
      name: limit
      in: query
      description: The page size. The default is 30.
      schema: { type: integer, minimum: 1, maximum: 100 }
    ExpectedVersion:
      name: expected_version
      in: query
      required: true
      schema: { type: integer, minimum: 1 }
  responses:
    ProblemResponse:
      description: An error, as RFC 9457 problem details.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      required: [title, status, code]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string, description: For developers. Clients translate `code`. }
        request_id: { type: string }
        errors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
        params:
          type: object
          additionalProperties: true
          description: Values for the message, such as `attempts_left` or `retry_after_seconds`.
    FieldError:
      type: object
      required: [field, code]
      properties:
        field: { type: string, description: 'A dotted path, such as `lines.0.grams`.' }
        code: { $ref: '#/components/schemas/FieldErrorCode' }
    FieldErrorCode:
      type: string
      enum: [required, invalid, too_small, too_large, too_short, too_long, too_precise, checksum]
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
    # Like ErrorCode, these two enums are extended by each feature's file.
    AuditAction: { type: string, enum: [] }
    LiveEventType: { type: string, enum: [] }
    VersionedRequest:
      type: object
      required: [expected_version]
      properties:
        expected_version: { type: integer, minimum: 1 }
    Decimal:
      type: string
      format: decimal
      example: '1234.56'
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    Language:
      type: string
      enum: [tr, en]
