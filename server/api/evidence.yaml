paths:
  /verifications/{id}/evidence:
    get:
      operationId: DownloadEvidence
      summary: Download a record as a PDF. Only a manager's copy has the screening matches.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The file.
          content:
            application/pdf:
              schema: { type: string, format: binary }
  /verifications/{id}/personal-data:
    get:
      operationId: DownloadPersonalData
      summary: Download what the user's branches hold about the person of a record, for a KVKK request.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The file. It has no screening result.
          content:
            application/pdf:
              schema: { type: string, format: binary }
  /inspection-export:
    get:
      operationId: GetInspectionSummary
      summary: Count the records of an inspection export.
      description: Needs `verification_id`, or `start_date` and `end_date`.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/BranchFilter'
        - $ref: '#/components/parameters/PersonFilter'
        - $ref: '#/components/parameters/StartDate'
        - $ref: '#/components/parameters/EndDate'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InspectionSummary' }
  /inspection-export/file:
    get:
      operationId: DownloadInspectionExport
      summary: Stream the signed ZIP of a person's or a period's records.
      description: A failure after the first byte aborts the connection before the ZIP's directory.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/BranchFilter'
        - $ref: '#/components/parameters/PersonFilter'
        - $ref: '#/components/parameters/StartDate'
        - $ref: '#/components/parameters/EndDate'
      responses:
        '200':
          description: The file.
          content:
            application/zip:
              schema: { type: string, format: binary }
components:
  parameters:
    PersonFilter:
      name: verification_id
      in: query
      description: Selects every record of the person that this record identifies.
      schema: { type: string, format: uuid }
  schemas:
    ErrorCode:
      enum: [export_too_large]
    AuditAction:
      enum: [evidence_exported, inspection_exported, personal_data_exported]
    InspectionSummary:
      type: object
      required: [record_count, sealed_count]
      properties:
        record_count: { type: integer }
        sealed_count: { type: integer }
