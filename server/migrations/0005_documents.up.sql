-- An organisation without a row has no e-document integrator.
CREATE TABLE integrator_accounts (
    org_id                  uuid PRIMARY KEY REFERENCES organisations,
    tax_id                  text NOT NULL,
    company_name            text NOT NULL,
    encrypted_client_id     bytea NOT NULL,
    encrypted_client_secret bytea NOT NULL,
    connected_at            timestamptz NOT NULL
);

-- A row without org_id is the statutory value. The latest effective_from wins, then the organisation's row.
CREATE TABLE legal_settings (
    org_id         uuid REFERENCES organisations,
    name           text NOT NULL,
    effective_from date NOT NULL,
    value          numeric(20, 4) NOT NULL,
    UNIQUE (org_id, name, effective_from)
);
INSERT INTO legal_settings (name, effective_from, value) VALUES
    ('vat_rate', '2023-07-10', 0.20),
    ('scrap_withholding_rate', '2009-02-03', 0.02),
    ('goods_withholding_rate', '2009-02-03', 0.05);

-- The exchange's closing price per fine gram that applies to the invoices of one business date.
CREATE TABLE reference_rates (
    org_id        uuid NOT NULL REFERENCES organisations,
    business_date date NOT NULL,
    metal         text NOT NULL,
    rate          numeric(16, 4) NOT NULL,
    PRIMARY KEY (org_id, business_date, metal)
);

-- What the latest issued line of each metal used, as the start of the next document.
CREATE TABLE recent_trades (
    org_id     uuid NOT NULL REFERENCES organisations,
    side       text NOT NULL CHECK (side IN ('sale', 'purchase')),
    metal      text NOT NULL,
    product_id uuid REFERENCES products,
    pure_rate  numeric(16, 4) NOT NULL,
    traded_at  timestamptz NOT NULL,
    PRIMARY KEY (org_id, side, metal)
);

CREATE TABLE documents (
    -- Also the ETTN of an electronic document.
    id                    uuid PRIMARY KEY,
    org_id                uuid NOT NULL REFERENCES organisations,
    branch_id             uuid NOT NULL REFERENCES branches,
    doc_type              text NOT NULL CHECK (doc_type IN ('invoice', 'expense_voucher', 'e_expense', 'dispatch')),
    bank_movement_id      uuid,
    created_by            uuid NOT NULL REFERENCES users,
    -- Counts edits of the content, not changes of state.
    version               integer NOT NULL,
    edited_at             timestamptz NOT NULL,

    contact_id            uuid NOT NULL REFERENCES contacts,
    -- Copies of the contact and the organisation, final once the document has a number.
    party                 jsonb NOT NULL,
    issuer                jsonb,
    invoice_type          text CHECK (invoice_type IN ('auto', 'e_invoice', 'e_archive')),
    -- NULL selects the branch's default series.
    chosen_series_id      uuid REFERENCES series,
    payment_method        text CHECK (payment_method IN ('cash', 'card', 'transfer')),
    withholding_kind      text CHECK (withholding_kind IN ('none', 'scrap', 'goods')),
    note                  text,
    shipment              jsonb,
    -- The verified SMS code of an e-expense voucher, which the voucher itself must contain.
    seller_phone          text,
    seller_code           text,
    seller_code_sent_via  text,
    acknowledged_rule_ids uuid[] NOT NULL,
    total_amount          numeric(20, 2) NOT NULL,

    status                text NOT NULL CHECK (status IN ('draft', 'issued', 'failed', 'cancelled')),
    send_state            text NOT NULL
        CHECK (send_state IN ('unsent', 'queued', 'sending', 'accepted', 'rejected', 'unknown')),
    failure_code          text,
    integrator_message    text,
    -- Whether the party had a mailbox for this document type at the time of issue.
    has_mailbox           boolean NOT NULL,
    series_kind           text,
    series_id             uuid REFERENCES series,
    number                text,
    issued_by             uuid REFERENCES users,
    issued_at             timestamptz,
    delivery_status       text CHECK (delivery_status IN ('pending', 'delivered', 'rejected', 'failed', 'cancelled')),
    next_check_at         timestamptz,
    cancelled_at          timestamptz,
    cancellation_reason   text,

    -- The request that a job repeats for a bulk row or after a transient failure, until there is a number.
    issue_request         jsonb,
    requested_by          uuid REFERENCES users,
    requested_at          timestamptz,
    next_retry_at         timestamptz CHECK (next_retry_at IS NULL OR status = 'failed'),

    UNIQUE (series_id, number),
    CHECK (num_nonnulls(series_kind, series_id, number, issued_by, issued_at)
        = CASE WHEN send_state IN ('sending', 'accepted', 'unknown') THEN 5 ELSE 0 END),
    CHECK (num_nonnulls(issue_request, requested_by, requested_at) IN (0, 3)),
    CHECK ((status IN ('issued', 'cancelled')) = (send_state = 'accepted'))
);
CREATE INDEX ON documents (branch_id, doc_type, edited_at, id);
CREATE INDEX ON documents (branch_id, doc_type, status, edited_at, id);
CREATE INDEX ON documents (org_id, issued_at, id) WHERE issued_at IS NOT NULL;
CREATE INDEX ON documents (contact_id, issued_at);
CREATE INDEX ON documents (next_check_at) WHERE next_check_at IS NOT NULL;
CREATE INDEX ON documents (next_retry_at) WHERE next_retry_at IS NOT NULL;
CREATE INDEX ON documents (id) WHERE send_state = 'queued';
CREATE UNIQUE INDEX documents_bank_movement ON documents (bank_movement_id)
    WHERE bank_movement_id IS NOT NULL AND status <> 'cancelled';

CREATE FUNCTION get_document_content(document documents) RETURNS jsonb LANGUAGE sql STABLE AS $$
    SELECT to_jsonb(document) - ARRAY[
        'status', 'edited_at', 'delivery_status', 'integrator_message', 'next_check_at', 'cancelled_at', 'cancellation_reason']
$$;

CREATE TRIGGER protect_issued BEFORE UPDATE ON documents FOR EACH ROW
    WHEN (OLD.send_state = 'accepted' AND get_document_content(OLD) <> get_document_content(NEW))
    EXECUTE FUNCTION reject_change();
CREATE TRIGGER protect_numbered BEFORE DELETE ON documents FOR EACH ROW
    WHEN (OLD.number IS NOT NULL) EXECUTE FUNCTION reject_change();

-- A line copies its product and the rates applied, so that later changes to them leave it intact.
CREATE TABLE document_lines (
    document_id        uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    line_index         integer NOT NULL,
    product_id         uuid NOT NULL REFERENCES products,
    product_name       text NOT NULL,
    metal              text NOT NULL,
    tax_treatment      text NOT NULL,
    -- NULL for a product that is sold by the gram. Otherwise unit_price is per piece.
    piece_count        integer,
    grams              numeric(10, 3) NOT NULL,
    purity             numeric(5, 4) NOT NULL,
    pure_rate          numeric(16, 4),
    unit_price         numeric(20, 8),
    gram_mode          text NOT NULL CHECK (gram_mode IN ('rate', 'price')),
    -- Includes VAT.
    amount             numeric(20, 2) NOT NULL,
    reference_rate     numeric(16, 4),
    metal_value        numeric(20, 2) NOT NULL,
    vat_rate           numeric(5, 4) NOT NULL,
    tax_base           numeric(20, 2) NOT NULL,
    vat_amount         numeric(20, 2) NOT NULL,
    withholding_rate   numeric(5, 4) NOT NULL,
    withholding_amount numeric(20, 2) NOT NULL,
    PRIMARY KEY (document_id, line_index)
);
CREATE INDEX ON document_lines (product_id);

CREATE FUNCTION is_document_accepted(document_id uuid) RETURNS boolean LANGUAGE sql AS $$
    SELECT send_state = 'accepted' FROM documents WHERE id = document_id
$$;

CREATE TRIGGER protect_issued BEFORE UPDATE OR DELETE ON document_lines FOR EACH ROW
    WHEN (is_document_accepted(OLD.document_id)) EXECUTE FUNCTION reject_change();
CREATE TRIGGER protect_issued_from_insert BEFORE INSERT ON document_lines FOR EACH ROW
    WHEN (is_document_accepted(NEW.document_id)) EXECUTE FUNCTION reject_change();

-- One row per search term of a document, in list order, so that a search reads only matching rows.
CREATE TABLE document_search_prefixes (
    branch_id   uuid NOT NULL,
    doc_type    text COLLATE "C" NOT NULL,
    prefix      text COLLATE "C" NOT NULL,
    status      text COLLATE "C" NOT NULL,
    edited_at   timestamptz NOT NULL,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    search_text text COLLATE "C" NOT NULL,
    PRIMARY KEY (prefix, branch_id, doc_type, status, edited_at, document_id) INCLUDE (search_text)
);
CREATE INDEX ON document_search_prefixes (document_id);

-- The one unresolved send of a series. Only the holder of token may record its outcome. After
-- expires_at, any server instance may take the lease over to resolve the same document.
CREATE TABLE send_leases (
    series_id   uuid PRIMARY KEY REFERENCES series,
    document_id uuid NOT NULL UNIQUE REFERENCES documents,
    token       uuid NOT NULL,
    expires_at  timestamptz NOT NULL
);

-- The series whose prefix the integrator is known to have.
CREATE TABLE registered_series (
    series_id uuid PRIMARY KEY REFERENCES series ON DELETE CASCADE
);

CREATE TABLE bulk_invoice_rows (
    bulk_invoice_id uuid NOT NULL,
    row_index       integer NOT NULL,
    document_id     uuid NOT NULL UNIQUE REFERENCES documents ON DELETE CASCADE,
    PRIMARY KEY (bulk_invoice_id, row_index)
);
