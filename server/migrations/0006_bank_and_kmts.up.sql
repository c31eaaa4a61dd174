CREATE TABLE bank_accounts (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL REFERENCES organisations,
    branch_id     uuid NOT NULL REFERENCES branches,
    version       integer NOT NULL DEFAULT 1,
    sort_order    bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    name          text NOT NULL,
    iban          text NOT NULL,
    bank          text NOT NULL,
    holder_name   text NOT NULL,
    refreshed_at  timestamptz,
    refresh_error text,
    CONSTRAINT bank_accounts_iban UNIQUE (org_id, iban)
);
CREATE INDEX ON bank_accounts (branch_id);

CREATE TABLE bank_qr_codes (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES bank_accounts ON DELETE CASCADE,
    sort_order bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    payload    text NOT NULL
);
CREATE INDEX ON bank_qr_codes (account_id);

-- A movement belongs to its account's branch. An unknown text value is empty.
CREATE TABLE bank_movements (
    id                  uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id          uuid NOT NULL REFERENCES bank_accounts,
    date                date NOT NULL,
    -- The order within a day, since most statements have no time.
    sort_order          bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    amount              numeric(16, 2) NOT NULL CHECK (amount <> 0),
    balance_after       numeric(16, 2),
    description         text NOT NULL,
    reference           text NOT NULL DEFAULT '',
    feed_id             text NOT NULL DEFAULT '',
    channel             text NOT NULL DEFAULT '',
    note                text NOT NULL DEFAULT '',
    counterparty_name   text NOT NULL DEFAULT '',
    counterparty_iban   text NOT NULL DEFAULT '',
    counterparty_tax_id text NOT NULL DEFAULT '',
    is_transfer         boolean NOT NULL DEFAULT false,
    is_exempt           boolean NOT NULL DEFAULT false,
    -- Copied from the movement's document, so that an index can hold the uninvoiced payments.
    document_id         uuid,
    document_status     text,
    needs_document      boolean NOT NULL
        GENERATED ALWAYS AS (NOT is_transfer AND NOT is_exempt AND document_status IS DISTINCT FROM 'issued') STORED
);
CREATE INDEX ON bank_movements (account_id, date, sort_order);
CREATE INDEX ON bank_movements (account_id, date, sort_order) WHERE is_transfer;
CREATE INDEX ON bank_movements (account_id, date, sort_order) WHERE needs_document AND amount > 0;
CREATE INDEX ON bank_movements (counterparty_iban) WHERE counterparty_iban <> '';
CREATE INDEX ON bank_movements (counterparty_tax_id);
CREATE INDEX ON bank_movements (document_id);

ALTER TABLE documents ADD CONSTRAINT documents_bank_movement_exists
    FOREIGN KEY (bank_movement_id) REFERENCES bank_movements;
CREATE INDEX ON documents (bank_movement_id) WHERE bank_movement_id IS NOT NULL;

CREATE TABLE kmts_consents (
    org_id      uuid PRIMARY KEY REFERENCES organisations,
    accepted_by uuid NOT NULL REFERENCES users,
    accepted_at timestamptz NOT NULL
);

CREATE TABLE kmts_queries (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id     uuid NOT NULL REFERENCES organisations,
    user_id    uuid NOT NULL REFERENCES users,
    code       text NOT NULL,
    product    text NOT NULL,
    purity     text NOT NULL,
    weight_g   numeric NOT NULL,
    refinery   text NOT NULL,
    activated  boolean NOT NULL,
    queried_at timestamptz NOT NULL
);
CREATE INDEX ON kmts_queries (org_id, queried_at, id);
