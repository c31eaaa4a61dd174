paths:
  /monthly-reports/{month}:
    get:
      operationId: GetMonthlyReport
      summary: Total a month's issued invoices and vouchers by branch and tax treatment.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ReportMonth'
      responses:
        '200':
          description: The totals of the user's branches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonthlyReport' }
  /monthly-reports/{month}/file:
    get:
      operationId: DownloadMonthlyReport
      summary: Download the totals and every document line as an xlsx workbook.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ReportMonth'
      responses:
        '200':
          description: The file.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
  /monthly-reports/{month}/email:
    post:
      operationId: EmailMonthlyReport
      summary: Send the workbook by e-mail.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ReportMonth'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentEmail' }
      responses:
        '204': { description: The mail server accepted the message. }
components:
  parameters:
    ReportMonth:
      name: month
      in: path
      required: true
      schema: { type: string, example: 2027-01 }
  schemas:
    AuditAction:
      enum: [monthly_report_exported, monthly_report_emailed]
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
        branch_id: { type: string, format: uuid }
        branch_name: { type: string }
        tax_treatment: { $ref: '#/components/schemas/TaxTreatment' }
        document_count: { type: integer }
        grams: { $ref: '#/components/schemas/Decimal' }
        amount: { $ref: '#/components/schemas/Decimal' }
        tax_base: { $ref: '#/components/schemas/Decimal' }
        vat_amount: { $ref: '#/components/schemas/Decimal' }
        withholding_amount: { $ref: '#/components/schemas/Decimal' }
      description: The sales of one tax treatment or, without `tax_treatment`, the purchases by voucher.
    MonthlyReport:
      type: object
      required: [totals]
      properties:
        totals:
          type: array
          items: { $ref: '#/components/schemas/MonthlyTotal' }
