-- Active authentication challenges. Saving the record that uses one deletes its row.
CREATE TABLE chip_challenges (
    org_id    uuid NOT NULL REFERENCES organisations,
    value     bytea NOT NULL,
    issued_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, value)
);
CREATE INDEX ON chip_challenges (issued_at);
