paths:
  /series:
    get:
      operationId: ListSeries
      summary: List all series, at most 500.
      x-access: staff
      responses:
        '200':
          description: The series.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SeriesList' }
    post:
      operationId: CreateSeries
      summary: Add a series.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewSeries' }
      responses:
        '201':
          description: The series.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Series' }
  /series/{id}:
    put:
      operationId: UpdateSeries
      summary: Archive a series, or set which of the user's branches use it by default.
      description: >-
        Archiving a series that stays the default of any branch is a 409 `series_is_default`.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SeriesUpdate' }
      responses:
        '200':
          description: The updated series.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Series' }
components:
  schemas:
    ErrorCode:
      enum: [series_kind_mismatch, series_archived, series_is_default]
    AuditAction:
      enum: [series_created, series_updated]
    LiveEventType:
      enum: [series]
    SeriesKind:
      type: string
      enum: [e_invoice, e_archive, expense_voucher, e_expense, dispatch]
    NewSeries:
      type: object
      required: [id, kind, prefix]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/SeriesKind' }
        prefix:
          type: string
          description: ASCII letters or digits. It is upper-cased and right-padded with `0`.
          minLength: 1
          maxLength: 3
          x-validate: alphanum
        next_no:
          type: integer
          description: Continues a series that other software used this year. The default is 1.
          minimum: 1
          maximum: 900000000
        default_for_branch_ids:
          type: array
          maxItems: 500
          uniqueItems: true
          items: { type: string, format: uuid }
    SeriesUpdate:
      type: object
      required: [expected_version, is_archived, default_for_branch_ids]
      properties:
        expected_version: { type: integer, minimum: 1 }
        is_archived: { type: boolean }
        default_for_branch_ids:
          type: array
          maxItems: 500
          uniqueItems: true
          items: { type: string, format: uuid }
    Series:
      type: object
      required:
        [id, version, kind, prefix, next_no, next_number, is_archived, default_for_branch_ids]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        kind: { $ref: '#/components/schemas/SeriesKind' }
        prefix: { type: string }
        next_no: { type: integer, description: The next sequence number of the current year. }
        next_number: { type: string, example: B002027000000001 }
        is_archived: { type: boolean }
        default_for_branch_ids:
          type: array
          description: Only the user's branches are listed.
          items: { type: string, format: uuid }
    SeriesList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Series' }
