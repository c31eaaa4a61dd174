paths:
  /rules:
    get:
      operationId: ListRules
      summary: List all rules, at most 1,000, newest first.
      x-access: manager
      responses:
        '200':
          description: The rules.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RuleList' }
    post:
      operationId: CreateRule
      summary: Add a rule.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewRule' }
      responses:
        '201':
          description: The rule.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Rule' }
  /rules/{id}:
    put:
      operationId: UpdateRule
      summary: Replace the fields of a rule.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RuleUpdate' }
      responses:
        '200':
          description: The updated rule.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Rule' }
    delete:
      operationId: DeleteRule
      summary: Delete a rule.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/ExpectedVersion'
      responses:
        '204': { description: The rule is deleted. }
components:
  schemas:
    ErrorCode:
      enum: [rule_warning_unacknowledged]
    AuditAction:
      enum: [rule_created, rule_updated, rule_deleted]
    LiveEventType:
      enum: [rule]
    NewRule:
      type: object
      description: Needs at least one of `party_name`, `party_tax_id` and `match_text`.
      required: [id, warning]
      properties:
        id: { type: string, format: uuid }
        party_name: { type: string, maxLength: 200 }
        party_tax_id: { type: string, x-validate: tax_id }
        match_text: { type: string, maxLength: 100 }
        warning: { type: string, minLength: 1, maxLength: 500 }
    RuleUpdate:
      type: object
      required: [expected_version, warning]
      properties:
        expected_version: { type: integer, minimum: 1 }
        party_name: { type: string, maxLength: 200 }
        party_tax_id: { type: string, x-validate: tax_id }
        match_text: { type: string, maxLength: 100 }
        warning: { type: string, minLength: 1, maxLength: 500 }
    Rule:
      type: object
      required: [id, version, warning]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        party_name: { type: string }
        party_tax_id: { type: string }
        match_text: { type: string }
        warning: { type: string }
    RuleList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Rule' }
    RuleWarning:
      type: object
      required: [rule_id, subject, warning]
      properties:
        rule_id: { type: string, format: uuid }
        subject: { type: string, description: The party or the text that matched. }
        warning: { type: string }
