-- An organisation without a row has no e-document integrator.
CREATE TABLE integrator_accounts (
    org_id                  uuid PRIMARY KEY REFERENCES organisations,
    tax_id                  text NOT NULL,
    company_name            text NOT NULL,
    encrypted_client_id     bytea NOT NULL,
    encrypted_client_secret bytea NOT NULL,
    connected_at            timestamptz NOT NULL
);
