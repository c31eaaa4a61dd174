-- The SHA-256 of the request that first used a client-generated ID. It outlives the created row.
CREATE TABLE creation_requests (
    id     uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    digest bytea NOT NULL
);

CREATE TABLE contacts (
    id                  uuid PRIMARY KEY,
    org_id              uuid NOT NULL REFERENCES organisations,
    version             integer NOT NULL DEFAULT 1,
    name                text NOT NULL,
    folded_name         text COLLATE "C" NOT NULL,
    -- The start of folded_name, short enough for a cursor.
    sort_key            text COLLATE "C" NOT NULL GENERATED ALWAYS AS (left(folded_name, 60)) STORED,
    tax_id              text NOT NULL,
    phone               text,
    email               text,
    tax_office          text,
    address             text,
    district            text,
    city                text,
    einvoice_registered boolean,
    checked_at          timestamptz,
    -- The verification that the contact was created from.
    verification_id     uuid UNIQUE REFERENCES verifications ON DELETE SET NULL,
    created_at          timestamptz NOT NULL
);
-- All foreign customers share the placeholder 11111111111.
CREATE UNIQUE INDEX contacts_tax_id ON contacts (org_id, tax_id) WHERE tax_id <> '11111111111';
CREATE INDEX ON contacts (org_id, sort_key, id);
CREATE INDEX ON contacts (org_id, folded_name);

-- One row per search term of search_text, in list order, so that a search reads only matching rows.
CREATE TABLE contact_search_prefixes (
    org_id      uuid NOT NULL,
    prefix      text COLLATE "C" NOT NULL,
    sort_key    text COLLATE "C" NOT NULL,
    contact_id  uuid NOT NULL REFERENCES contacts ON DELETE CASCADE,
    search_text text COLLATE "C" NOT NULL,
    PRIMARY KEY (org_id, prefix, sort_key, contact_id) INCLUDE (search_text)
);
CREATE INDEX ON contact_search_prefixes (contact_id);

-- The current account. Rows are only added: a reversal is a second row with the opposite amount.
CREATE TABLE account_entries (
    id                uuid PRIMARY KEY,
    sequence_no       bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    contact_id        uuid NOT NULL REFERENCES contacts,
    branch_id         uuid NOT NULL REFERENCES branches,
    kind              text NOT NULL CHECK (kind IN ('invoice', 'expense_voucher', 'e_expense', 'collection', 'payment')),
    -- A positive amount increases what the contact owes.
    amount            numeric(20, 2) NOT NULL,
    payment_method    text CHECK (payment_method IN ('cash', 'card', 'transfer')),
    note              text,
    document_id       uuid,
    document_number   text,
    reversed_entry_id uuid UNIQUE REFERENCES account_entries,
    created_by        uuid NOT NULL REFERENCES users,
    created_at        timestamptz NOT NULL
);
CREATE INDEX ON account_entries (contact_id, branch_id, sequence_no);
CREATE INDEX ON account_entries (contact_id, created_at);
CREATE UNIQUE INDEX ON account_entries (document_id, kind) WHERE document_id IS NOT NULL AND reversed_entry_id IS NULL;
CREATE TRIGGER protect_entries BEFORE UPDATE OR DELETE ON account_entries
    FOR EACH ROW EXECUTE FUNCTION reject_change();

-- The sum of account_entries.amount.
CREATE TABLE account_balances (
    contact_id uuid NOT NULL REFERENCES contacts,
    branch_id  uuid NOT NULL REFERENCES branches,
    balance    numeric(24, 2) NOT NULL,
    PRIMARY KEY (contact_id, branch_id) INCLUDE (balance)
);

CREATE TABLE products (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL REFERENCES organisations,
    version       integer NOT NULL DEFAULT 1,
    name          text NOT NULL,
    folded_name   text COLLATE "C" NOT NULL,
    unit          text NOT NULL CHECK (unit IN ('gram', 'piece')),
    unit_grams    numeric(10, 3),
    metal         text NOT NULL CHECK (metal IN ('gold', 'silver')),
    purity        numeric(5, 4) NOT NULL,
    tax_treatment text NOT NULL CHECK (tax_treatment IN ('special_base', 'exempt', 'standard')),
    is_archived   boolean NOT NULL DEFAULT false,
    sort_order    bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    CONSTRAINT products_name UNIQUE (org_id, folded_name),
    CHECK ((unit = 'piece') = (unit_grams IS NOT NULL))
);

CREATE TABLE stock_levels (
    product_id uuid NOT NULL REFERENCES products,
    branch_id  uuid NOT NULL REFERENCES branches,
    stock      numeric(24, 3) NOT NULL,
    PRIMARY KEY (product_id, branch_id)
);

CREATE TABLE stock_batches (
    id              uuid PRIMARY KEY,
    branch_id       uuid NOT NULL REFERENCES branches,
    source          text NOT NULL CHECK (source IN ('manual', 'document', 'cancellation')),
    document_id     uuid,
    document_number text,
    created_by      uuid NOT NULL REFERENCES users,
    created_at      timestamptz NOT NULL,
    UNIQUE (document_id, source)
);

CREATE TABLE stock_moves (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence_no     bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    batch_id        uuid NOT NULL REFERENCES stock_batches,
    product_id      uuid NOT NULL REFERENCES products,
    branch_id       uuid NOT NULL REFERENCES branches,
    direction       text NOT NULL CHECK (direction IN ('in', 'out')),
    qty             numeric(20, 3) NOT NULL CHECK (qty > 0),
    resulting_stock numeric(24, 3) NOT NULL
);
CREATE INDEX ON stock_moves (product_id, branch_id, sequence_no);
CREATE INDEX ON stock_moves (batch_id);
CREATE TRIGGER protect_moves BEFORE UPDATE OR DELETE ON stock_moves
    FOR EACH ROW EXECUTE FUNCTION reject_change();

CREATE TABLE series (
    id          uuid PRIMARY KEY,
    org_id      uuid NOT NULL REFERENCES organisations,
    version     integer NOT NULL DEFAULT 1,
    kind        text NOT NULL CHECK (kind IN ('e_invoice', 'e_archive', 'expense_voucher', 'e_expense', 'dispatch')),
    prefix      text NOT NULL CHECK (prefix ~ '^[A-Z0-9]{3}$'),
    is_archived boolean NOT NULL DEFAULT false
);
-- An e-Invoice and an e-Archive invoice are both invoices, so they must never share a number.
CREATE UNIQUE INDEX series_prefix ON series (org_id, prefix, (replace(kind, 'e_archive', 'e_invoice')));

CREATE TABLE series_defaults (
    branch_id uuid NOT NULL REFERENCES branches,
    kind      text NOT NULL,
    series_id uuid NOT NULL REFERENCES series,
    PRIMARY KEY (branch_id, kind)
);
CREATE INDEX ON series_defaults (series_id);

CREATE TABLE series_counters (
    series_id uuid NOT NULL REFERENCES series,
    year      integer NOT NULL,
    last_no   integer NOT NULL CHECK (last_no BETWEEN 0 AND 999999999),
    PRIMARY KEY (series_id, year)
);

CREATE TABLE rules (
    id           uuid PRIMARY KEY,
    org_id       uuid NOT NULL REFERENCES organisations,
    version      integer NOT NULL DEFAULT 1,
    party_name   text,
    party_tax_id text,
    match_text   text,
    warning      text NOT NULL,
    sort_order   bigint NOT NULL GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON rules (org_id, sort_order);
