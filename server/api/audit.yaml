paths:
  /audit-events:
    get:
      operationId: ListAuditEvents
      summary: List the audit log, newest first.
      description: Without `branch_id`, the events that belong to no branch are included.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/BranchFilter'
        - { name: category, in: query, schema: { $ref: '#/components/schemas/AuditCategory' } }
        - { name: user_id, in: query, schema: { type: string, format: uuid } }
        - { name: subject_id, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/StartDate'
        - $ref: '#/components/parameters/EndDate'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEventPage' }
  /audit-events/check:
    get:
      operationId: CheckAuditLog
      summary: Recompute one page of the organisation's hash chain and verify its signatures.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditCheck' }
components:
  parameters:
    StartDate:
      name: start_date
      in: query
      description: The first business date of the period.
      schema: { type: string, format: date }
    EndDate:
      name: end_date
      in: query
      description: The last business date of the period.
      schema: { type: string, format: date }
  schemas:
    AuditCategory:
      type: string
      enum: [session, view, change, seal, deletion, export, setting]
    AuditEvent:
      type: object
      required: [id, action, category, subject_id, occurred_at]
      properties:
        id: { type: string }
        action: { $ref: '#/components/schemas/AuditAction' }
        category: { $ref: '#/components/schemas/AuditCategory' }
        subject_id: { type: string, format: uuid }
        occurred_at: { type: string, format: date-time }
        branch_name: { type: string }
        user_name: { type: string, description: Absent for an action of the server itself. }
    AuditEventPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AuditEvent' }
        next_cursor: { type: string, nullable: true }
    AuditCheck:
      type: object
      required: [is_intact, event_count]
      properties:
        is_intact:
          type: boolean
          description: True once the last page is verified. False without `progress` means that the log was altered.
        event_count: { type: integer, format: int64, description: The number of signed events. }
        progress: { $ref: '#/components/schemas/AuditCheckProgress' }
    AuditCheckProgress:
      type: object
      description: Present while every page so far is intact and more remain.
      required: [verified_event_count, next_cursor]
      properties:
        verified_event_count: { type: integer, format: int64 }
        next_cursor: { type: string }
