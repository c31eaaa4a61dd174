-- Identifies a contact that has no national ID: a company by its representative's record, and a
-- foreigner by their own.
CREATE TABLE contact_verifications (
    contact_id      uuid PRIMARY KEY REFERENCES contacts ON DELETE CASCADE,
    verification_id uuid NOT NULL REFERENCES verifications ON DELETE CASCADE
);
CREATE INDEX ON contact_verifications (verification_id);

CREATE TABLE beneficial_owners (
    id            uuid PRIMARY KEY,
    contact_id    uuid NOT NULL REFERENCES contacts ON DELETE CASCADE,
    name          text NOT NULL,
    national_id   text,
    -- NULL for a person who controls the company without a share.
    share_percent numeric(5, 2)
);
CREATE INDEX ON beneficial_owners (contact_id);
CREATE INDEX ON beneficial_owners (national_id);

-- The threshold is from Decision 11845 and the cash limit from VUK communiqué 459. No legal text
-- defines the window within which transactions are linked.
INSERT INTO legal_settings (name, effective_from, value) VALUES
    ('identification_threshold', '2026-10-07', 370000),
    ('cash_limit', '2024-11-30', 30000),
    ('linked_window_hours', '2026-10-07', 24);
