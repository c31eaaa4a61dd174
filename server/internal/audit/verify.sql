-- name: ListOrganisationIDs :many
SELECT id FROM organisations ORDER BY created_at, id;

-- name: ListBranchIDs :many
SELECT id FROM branches WHERE org_id = @org_id;

-- name: ListBatches :many
SELECT * FROM audit_batches
WHERE org_id = @org_id AND batch_number > @after_number AND batch_number <= @last_number AND event_count <= @max_event_count
ORDER BY batch_number;

-- name: FindEventOutsideChain :one
-- Returns an event of the ID range that is in no batch after after_number and not queued. One that
-- committed after a higher ID can be in a batch after last_number, so those are searched for the
-- few that remain. It is one statement, so that the queue and the batches come from one snapshot.
SELECT remaining.id::bigint FROM (
    SELECT e.id FROM audit_events e
    WHERE coalesce(e.branch_id, e.org_id) = ANY(@scope_ids::uuid[]) AND e.id >= @first_event_id AND e.id <= @last_event_id
    EXCEPT
    SELECT unnest(a.event_ids) FROM audit_batches a
    WHERE a.org_id = @org_id AND a.batch_number > @after_number AND a.batch_number <= @last_number
    EXCEPT
    SELECT u.event_id FROM unchained_audit_events u WHERE u.org_id = @org_id
) remaining
WHERE NOT EXISTS (
    SELECT FROM audit_batches later
    WHERE later.org_id = @org_id AND later.batch_number > @last_number AND remaining.id = ANY(later.event_ids)
)
LIMIT 1;

-- name: HasBatchWithDigest :one
SELECT EXISTS (SELECT FROM audit_batches WHERE digest = @digest);
