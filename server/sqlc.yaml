version: '2'
sql:
  - &feature
    engine: postgresql
    schema: migrations
    queries: internal/accounts
    gen:
      go: &go
        out: internal/accounts/store
        package: store
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        query_parameter_limit: 2
  - { <<: *feature, queries: internal/audit, gen: { go: { <<: *go, out: internal/audit/store } } }
  - { <<: *feature, queries: internal/auth, gen: { go: { <<: *go, out: internal/auth/store } } }
  - { <<: *feature, queries: internal/bank, gen: { go: { <<: *go, out: internal/bank/store } } }
  - { <<: *feature, queries: internal/contacts, gen: { go: { <<: *go, out: internal/contacts/store } } }
  - { <<: *feature, queries: internal/idempotency, gen: { go: { <<: *go, out: internal/idempotency/store } } }
  - { <<: *feature, queries: internal/bulkinvoices, gen: { go: { <<: *go, out: internal/bulkinvoices/store } } }
  - <<: *feature
    queries: internal/documents
    gen:
      go:
        <<: *go
        out: internal/documents/store
        overrides:
          - { column: documents.doc_type, go_type: &api { import: miyar.app/server/internal/api, type: DocumentType } }
          - { column: documents.status, go_type: { <<: *api, type: DocumentStatus } }
          - { column: documents.send_state, go_type: { <<: *api, type: SendState } }
          - { column: documents.party, go_type: { <<: *api, type: DocumentParty } }
          - { column: documents.issuer, go_type: { <<: *api, type: DocumentParty, pointer: true } }
          - { column: documents.invoice_type, go_type: { <<: *api, type: InvoiceType, pointer: true } }
          - { column: documents.payment_method, go_type: { <<: *api, type: PaymentMethod, pointer: true } }
          - { column: documents.withholding_kind, go_type: { <<: *api, type: WithholdingKind, pointer: true } }
          - { column: documents.shipment, go_type: { <<: *api, type: Shipment, pointer: true } }
          - { column: documents.failure_code, go_type: { <<: *api, type: ErrorCode, pointer: true } }
          - { column: documents.series_kind, go_type: { <<: *api, type: SeriesKind, pointer: true } }
          - { column: documents.delivery_status, go_type: { <<: *api, type: DeliveryStatus, pointer: true } }
          - { column: documents.issue_request, go_type: { <<: *api, type: IssueRequest, pointer: true } }
          - { column: document_lines.metal, go_type: { <<: *api, type: Metal } }
          - { column: document_lines.tax_treatment, go_type: { <<: *api, type: TaxTreatment } }
          - { column: document_lines.gram_mode, go_type: { <<: *api, type: GramMode } }
  - { <<: *feature, queries: internal/evidence, gen: { go: { <<: *go, out: internal/evidence/store } } }
  - { <<: *feature, queries: internal/integrator, gen: { go: { <<: *go, out: internal/integrator/store } } }
  - { <<: *feature, queries: internal/chip, gen: { go: { <<: *go, out: internal/chip/store } } }
  - { <<: *feature, queries: internal/issuing, gen: { go: { <<: *go, out: internal/issuing/store } } }
  - { <<: *feature, queries: internal/compliance, gen: { go: { <<: *go, out: internal/compliance/store } } }
  - { <<: *feature, queries: internal/keys, gen: { go: { <<: *go, out: internal/keys/store } } }
  - { <<: *feature, queries: internal/kmts, gen: { go: { <<: *go, out: internal/kmts/store } } }
  - { <<: *feature, queries: internal/legalsettings, gen: { go: { <<: *go, out: internal/legalsettings/store } } }
  - { <<: *feature, queries: internal/ratelimit, gen: { go: { <<: *go, out: internal/ratelimit/store } } }
  - { <<: *feature, queries: internal/rates, gen: { go: { <<: *go, out: internal/rates/store } } }
  - { <<: *feature, queries: internal/reports, gen: { go: { <<: *go, out: internal/reports/store } } }
  - { <<: *feature, queries: internal/retention, gen: { go: { <<: *go, out: internal/retention/store } } }
  - { <<: *feature, queries: internal/rules, gen: { go: { <<: *go, out: internal/rules/store } } }
  - { <<: *feature, queries: internal/series, gen: { go: { <<: *go, out: internal/series/store } } }
  - { <<: *feature, queries: internal/stock, gen: { go: { <<: *go, out: internal/stock/store } } }
  - { <<: *feature, queries: internal/sms, gen: { go: { <<: *go, out: internal/sms/store } } }
  - { <<: *feature, queries: internal/sanctions, gen: { go: { <<: *go, out: internal/sanctions/store } } }
  - { <<: *feature, queries: internal/screening, gen: { go: { <<: *go, out: internal/screening/store } } }
  - { <<: *feature, queries: internal/verifications, gen: { go: { <<: *go, out: internal/verifications/store } } }
overrides:
  go:
    overrides:
      - { db_type: uuid, go_type: github.com/google/uuid.UUID }
      - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
      - { db_type: timestamptz, go_type: time.Time }
      - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
      - { db_type: date, go_type: time.Time }
      - { db_type: date, nullable: true, go_type: { import: time, type: Time, pointer: true } }
      - { db_type: pg_catalog.int4, go_type: int }
      - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
      - { db_type: pg_catalog.numeric, go_type: github.com/shopspring/decimal.Decimal }
      - { db_type: pg_catalog.numeric, nullable: true, go_type: { import: github.com/shopspring/decimal, type: Decimal, pointer: true } }
