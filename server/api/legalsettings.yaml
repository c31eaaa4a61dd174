paths:
  /legal-settings:
    get:
      operationId: ListLegalSettings
      summary: List each setting's value in effect today and its scheduled changes.
      x-access: manager
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LegalSettingList' }
  /legal-settings/{name}/{effective_from}:
    put:
      operationId: SetLegalSetting
      summary: Set the organisation's value from today or a later date.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/LegalSettingNameParameter'
        - $ref: '#/components/parameters/EffectiveFrom'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LegalSettingUpdate' }
      responses:
        '204': { description: The value is stored. }
    delete:
      operationId: DeleteLegalSetting
      summary: Remove the organisation's value for a date. Statutory values stay.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/LegalSettingNameParameter'
        - $ref: '#/components/parameters/EffectiveFrom'
      responses:
        '204': { description: The value is removed. }
components:
  parameters:
    LegalSettingNameParameter:
      name: name
      in: path
      required: true
      schema: { $ref: '#/components/schemas/LegalSettingName' }
    EffectiveFrom:
      { name: effective_from, in: path, required: true, schema: { type: string, format: date } }
  schemas:
    AuditAction:
      enum: [legal_setting_changed]
    LegalSettingName:
      type: string
      description: Amounts are in TRY, and rates are fractions.
      enum:
        [
          identification_threshold,
          linked_window_hours,
          cash_limit,
          vat_rate,
          scrap_withholding_rate,
          goods_withholding_rate,
        ]
    LegalSettingList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          description: Ordered by name and date.
          items: { $ref: '#/components/schemas/LegalSetting' }
    LegalSetting:
      type: object
      required: [name, effective_from, value, is_statutory]
      properties:
        name: { $ref: '#/components/schemas/LegalSettingName' }
        effective_from: { type: string, format: date }
        value: { $ref: '#/components/schemas/Decimal' }
        is_statutory: { type: boolean, description: False for a value that a manager set. }
    LegalSettingUpdate:
      type: object
      required: [value]
      properties:
        value:
          $ref: '#/components/schemas/Decimal'
          x-validate: decimal_min=0,decimal_max=10000000000,decimal_scale=4
