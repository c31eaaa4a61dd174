ALTER TABLE organisations
    ADD COLUMN version integer NOT NULL DEFAULT 1,
    ADD COLUMN is_setup_pending boolean NOT NULL DEFAULT false;

ALTER TABLE users
    ADD COLUMN version integer NOT NULL DEFAULT 1,
    -- Empty until the user sets a password.
    ADD COLUMN password_hash text NOT NULL DEFAULT '';

-- An organisation with no row sends through the default account.
CREATE TABLE sms_accounts (
    org_id             uuid PRIMARY KEY REFERENCES organisations,
    provider           text NOT NULL CHECK (provider IN ('verimor', 'goldmesaj')),
    sender_name        text NOT NULL,
    encrypted_username bytea NOT NULL,
    encrypted_password bytea NOT NULL,
    connected_at       timestamptz NOT NULL
);

-- Key rotation selects the rows of the previous master keys.
CREATE INDEX ON data_keys (master_key_id);
