CREATE TABLE organisations (
    id         uuid PRIMARY KEY,
    name       text NOT NULL,
    tax_id     text NOT NULL DEFAULT '',
    tax_office text NOT NULL DEFAULT '',
    address    text NOT NULL DEFAULT '',
    district   text NOT NULL DEFAULT '',
    city       text NOT NULL DEFAULT '',
    sector     text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE branches (
    id         uuid PRIMARY KEY,
    org_id     uuid NOT NULL REFERENCES organisations,
    name       text NOT NULL,
    sort_order bigint NOT NULL GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON branches (org_id);

CREATE TABLE users (
    id             uuid PRIMARY KEY,
    org_id         uuid NOT NULL REFERENCES organisations,
    name           text NOT NULL,
    phone          text NOT NULL,
    role           text NOT NULL CHECK (role IN ('staff', 'manager')),
    created_at     timestamptz NOT NULL,
    deactivated_at timestamptz
);
CREATE INDEX ON users (org_id);
CREATE UNIQUE INDEX users_active_phone ON users (phone) WHERE deactivated_at IS NULL;

CREATE TABLE user_branches (
    user_id   uuid NOT NULL REFERENCES users,
    branch_id uuid NOT NULL REFERENCES branches,
    PRIMARY KEY (user_id, branch_id)
);

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users,
    device_name  text NOT NULL,
    created_at   timestamptz NOT NULL,
    last_seen_at timestamptz NOT NULL,
    expires_at   timestamptz NOT NULL,
    revoked_at   timestamptz
);
CREATE INDEX ON sessions (user_id);

-- A new code replaces the previous one for the same organisation, phone and purpose.
CREATE TABLE otp_challenges (
    id         uuid PRIMARY KEY,
    org_id     uuid NOT NULL REFERENCES organisations,
    phone      text NOT NULL,
    purpose    text NOT NULL,
    code_hash  text NOT NULL DEFAULT '',
    attempts   integer NOT NULL DEFAULT 0,
    sent_via   text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    UNIQUE (org_id, phone, purpose)
);

CREATE TABLE phone_proofs (
    -- SHA-256 of the organisation ID, the phone number and the random proof.
    digest      bytea PRIMARY KEY,
    verified_at timestamptz NOT NULL,
    expires_at  timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    name          text NOT NULL,
    subject       text NOT NULL,
    request_count integer NOT NULL,
    resets_at     timestamptz NOT NULL,
    PRIMARY KEY (name, subject)
);

-- AES-256 keys, each wrapped by a master key. Deleting a row erases what that key encrypted.
CREATE TABLE data_keys (
    owner_id      uuid NOT NULL,
    purpose       text NOT NULL,
    org_id        uuid NOT NULL REFERENCES organisations,
    master_key_id text NOT NULL,
    wrapped_key   bytea NOT NULL,
    PRIMARY KEY (owner_id, purpose)
);

CREATE TABLE audit_events (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id      uuid NOT NULL,
    branch_id   uuid,
    user_id     uuid,
    action      text NOT NULL,
    subject_id  uuid NOT NULL,
    occurred_at timestamptz NOT NULL
);

CREATE TABLE verifications (
    id                    uuid PRIMARY KEY,
    org_id                uuid NOT NULL REFERENCES organisations,
    branch_id             uuid NOT NULL REFERENCES branches,
    created_by            uuid NOT NULL REFERENCES users,
    -- The capture time on the phone; received_at is the server's time.
    created_at            timestamptz NOT NULL,
    received_at           timestamptz NOT NULL,
    version               integer NOT NULL DEFAULT 1,
    request_digest        bytea NOT NULL,
    method                text NOT NULL CHECK (method IN ('nfc', 'ocr')),
    status                text NOT NULL CHECK (status IN ('draft', 'pending_seal', 'sealed')),
    missing               text[] NOT NULL,
    encrypted_content     bytea NOT NULL,
    encrypted_list_fields bytea NOT NULL,
    sealed_by             uuid REFERENCES users,
    sealed_at             timestamptz,
    seal_signature_valid  boolean,
    encrypted_manifest    bytea,
    manifest_signature    bytea,
    CHECK (num_nonnulls(sealed_by, sealed_at, seal_signature_valid, encrypted_manifest, manifest_signature)
        = CASE status WHEN 'sealed' THEN 5 ELSE 0 END)
);
CREATE INDEX ON verifications (branch_id, created_at, id);
CREATE INDEX ON verifications (branch_id, status, created_at, id);

CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on immutable row of %', TG_OP, TG_TABLE_NAME
        USING ERRCODE = 'integrity_constraint_violation';
END
$$;

CREATE TRIGGER protect_sealed BEFORE UPDATE OR DELETE ON verifications
    FOR EACH ROW WHEN (OLD.status = 'sealed') EXECUTE FUNCTION reject_change();

-- One row per search term of the name, in list order, so that a search reads only matching rows.
CREATE TABLE verification_name_prefixes (
    branch_id       uuid NOT NULL,
    prefix          text COLLATE "C" NOT NULL,
    status          text COLLATE "C" NOT NULL,
    created_at      timestamptz NOT NULL,
    verification_id uuid NOT NULL REFERENCES verifications ON DELETE CASCADE,
    folded_name     text COLLATE "C" NOT NULL,
    PRIMARY KEY (branch_id, prefix, status, created_at, verification_id) INCLUDE (folded_name)
);
CREATE INDEX ON verification_name_prefixes (verification_id);

-- Groups the records of one person by the HMAC of their identifier.
CREATE TABLE verification_persons (
    verification_id uuid PRIMARY KEY REFERENCES verifications ON DELETE CASCADE,
    org_id          uuid NOT NULL,
    person_digest   bytea NOT NULL
);
CREATE INDEX ON verification_persons (org_id, person_digest);

-- Files are uploaded before their record exists, so verification_id has no foreign key.
CREATE TABLE verification_files (
    verification_id uuid NOT NULL,
    kind            text NOT NULL,
    sha256          text NOT NULL,
    object_key      text NOT NULL,
    is_stored       boolean NOT NULL DEFAULT false,
    -- NULL while the record refers to the file.
    delete_after    timestamptz,
    PRIMARY KEY (verification_id, kind, sha256)
);
CREATE INDEX ON verification_files (delete_after) WHERE delete_after IS NOT NULL;

-- Keeps a replayed request from recreating a deleted record.
CREATE TABLE deleted_verifications (
    id     uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations
);
