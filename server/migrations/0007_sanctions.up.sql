-- A list is one row, so that it is replaced and read atomically. Servers search it in memory.
CREATE TABLE sanctions_lists (
    list           text PRIMARY KEY,
    version        integer NOT NULL,
    sha256         text NOT NULL,
    entity_count   integer NOT NULL,
    refreshed_at   timestamptz NOT NULL,
    format_version integer NOT NULL DEFAULT 1,
    entities       json NOT NULL
);

CREATE TABLE sanctions_queries (
    id              uuid PRIMARY KEY,
    org_id          uuid NOT NULL REFERENCES organisations,
    user_id         uuid NOT NULL REFERENCES users,
    queried_at      timestamptz NOT NULL,
    kind            text NOT NULL CHECK (kind IN ('person', 'company', 'address')),
    hit_count       integer NOT NULL,
    format_version  integer NOT NULL DEFAULT 1,
    lists           jsonb NOT NULL,
    encrypted_terms bytea NOT NULL,
    encrypted_hits  bytea NOT NULL
);
CREATE INDEX ON sanctions_queries (org_id, queried_at, id);
CREATE INDEX ON sanctions_queries (user_id, queried_at, id);
CREATE INDEX ON sanctions_queries (queried_at);

CREATE TABLE screenings (
    verification_id   uuid PRIMARY KEY REFERENCES verifications ON DELETE CASCADE,
    -- Copied from the verification, for the index of pending records.
    branch_id         uuid NOT NULL,
    created_at        timestamptz NOT NULL,
    version           integer NOT NULL DEFAULT 1,
    -- The sum of the list versions when the row was last processed. A lower sum is pending work.
    list_generation   integer NOT NULL DEFAULT 0,
    status            text NOT NULL DEFAULT 'not_screened'
        CHECK (status IN ('not_screened', 'clear', 'possible_match', 'confirmed_match', 'dismissed')),
    screened_at       timestamptz,
    format_version    integer NOT NULL DEFAULT 1,
    lists             jsonb NOT NULL DEFAULT '[]',
    -- Matches and decisions, under the verification's data key. Empty when there are none.
    encrypted_matches bytea NOT NULL DEFAULT ''
);
CREATE INDEX ON screenings (list_generation);
CREATE INDEX ON screenings (branch_id, created_at, verification_id) WHERE status = 'possible_match';
