-- name: ListOrganisationsWithUnchainedEvents :many
SELECT DISTINCT org_id FROM unchained_audit_events;

-- name: DequeueEventIDs :many
DELETE FROM unchained_audit_events u
WHERE u.org_id = @org_id AND u.event_id = ANY(ARRAY(
    SELECT oldest.event_id FROM unchained_audit_events oldest
    WHERE oldest.org_id = @org_id
    ORDER BY oldest.event_id
    LIMIT @row_limit::integer
))
RETURNING u.event_id;

-- name: ListEventsByID :many
SELECT * FROM audit_events WHERE id = ANY(@ids::bigint[]) ORDER BY id;

-- name: GetLastBatch :one
SELECT * FROM audit_batches WHERE org_id = @org_id ORDER BY batch_number DESC LIMIT 1;

-- name: InsertBatch :exec
INSERT INTO audit_batches (org_id, batch_number, format_version, event_ids, event_count, digest, signed_at, key_id, signature)
VALUES (@org_id, @batch_number, @format_version, @event_ids, @event_count, @digest, @signed_at, @key_id, @signature);
