ALTER TABLE audit_events ADD COLUMN category text NOT NULL;

-- An event without a branch is indexed under its organisation's ID.
CREATE INDEX ON audit_events (coalesce(branch_id, org_id), category, occurred_at, id);
CREATE INDEX ON audit_events (user_id, coalesce(branch_id, org_id), category, occurred_at, id);
CREATE INDEX ON audit_events (coalesce(branch_id, org_id), id);
CREATE INDEX ON audit_events (subject_id);

-- A row commits together with its event, so an event that commits after a higher ID is still chained.
CREATE TABLE unchained_audit_events (
    org_id   uuid NOT NULL,
    event_id bigint NOT NULL,
    PRIMARY KEY (org_id, event_id)
);

-- One hash chain per organisation. Each row is the signed head after its events.
CREATE TABLE audit_batches (
    org_id         uuid NOT NULL,
    batch_number   bigint NOT NULL,
    format_version integer NOT NULL,
    event_ids      bigint[] NOT NULL,
    -- Counts the events of this batch and of all earlier ones.
    event_count    bigint NOT NULL,
    digest         text NOT NULL,
    signed_at      timestamptz NOT NULL,
    key_id         text NOT NULL,
    signature      bytea NOT NULL,
    PRIMARY KEY (org_id, batch_number)
);

CREATE TRIGGER protect_events BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
    FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
CREATE TRIGGER protect_batches BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_batches
    FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

-- One row per record that is not erased, to find the candidates for erasure.
CREATE TABLE retained_verifications (
    verification_id  uuid PRIMARY KEY REFERENCES verifications ON DELETE CASCADE,
    branch_id        uuid NOT NULL,
    -- A lower bound, which is recomputed when it makes the record look due.
    last_activity_at timestamptz NOT NULL
);
CREATE INDEX ON retained_verifications (branch_id, last_activity_at, verification_id);

-- Law 5549 article 8 for obliged sectors, and Law 213 article 253 for the others.
INSERT INTO legal_settings (name, effective_from, value) VALUES
    ('obliged_retention_years', '2006-10-18', 8),
    ('general_retention_years', '1961-01-01', 5);

-- The record that a contact was linked to when its document was issued. A company's link changes
-- with its representative, whose record must still be kept for the earlier documents.
CREATE TABLE identified_documents (
    document_id     uuid PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
    verification_id uuid NOT NULL REFERENCES verifications ON DELETE CASCADE
);
CREATE INDEX ON identified_documents (verification_id);
