paths:
  /rates:
    get:
      operationId: GetDayRates
      summary: Get the rates and recent products that today's documents start from.
      x-access: staff
      responses:
        '200':
          description: The rates.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DayRates' }
  /rates/reference:
    put:
      operationId: SetReferenceRate
      summary: Set today's exchange closing price of a metal.
      description: >-
        Anyone sets the day's first value. Only a manager changes it, and issued invoices keep theirs.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReferenceRate' }
      responses:
        '200':
          description: The rates.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DayRates' }
components:
  schemas:
    ErrorCode:
      enum: [reference_rate_required, reference_rate_already_set]
    AuditAction:
      enum: [reference_rate_set]
    LiveEventType:
      enum: [rates]
    TradeSide:
      type: string
      enum: [sale, purchase]
    ReferenceRate:
      type: object
      description: The Borsa İstanbul close of the last trading day, in TRY per fine gram.
      required: [metal, rate]
      properties:
        metal: { $ref: '#/components/schemas/Metal' }
        rate:
          $ref: '#/components/schemas/Decimal'
          x-validate: decimal_above=0,decimal_max=10000000000,decimal_scale=4
    RecentTrade:
      type: object
      description: >-
        `product_id` is the last product sold by the gram. `pure_rate` is absent unless it was used today.
      required: [side, metal]
      properties:
        side: { $ref: '#/components/schemas/TradeSide' }
        metal: { $ref: '#/components/schemas/Metal' }
        product_id: { type: string, format: uuid }
        pure_rate: { $ref: '#/components/schemas/Decimal' }
    DayRates:
      type: object
      description: Tax rates are fractions, such as 0.2.
      required:
        [vat_rate, scrap_withholding_rate, goods_withholding_rate, reference_rates, recent_trades]
      properties:
        vat_rate: { $ref: '#/components/schemas/Decimal' }
        scrap_withholding_rate: { $ref: '#/components/schemas/Decimal' }
        goods_withholding_rate: { $ref: '#/components/schemas/Decimal' }
        reference_rates:
          type: array
          items: { $ref: '#/components/schemas/ReferenceRate' }
        recent_trades:
          type: array
          description: Newest first.
          items: { $ref: '#/components/schemas/RecentTrade' }
