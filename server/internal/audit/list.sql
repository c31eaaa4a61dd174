-- name: ListEvents :many
-- Reads at most one page from the index range of each scope and category, and merges them.
SELECT page.id, page.action, page.category, page.subject_id, page.occurred_at,
    u.name AS user_name, b.name AS branch_name
FROM (
    SELECT candidate.*
    FROM (SELECT unnest(@scope_ids::uuid[]) AS id) scope, (SELECT unnest(@categories::text[]) AS name) selected, LATERAL (
        SELECT e.* FROM audit_events e
        WHERE coalesce(e.branch_id, e.org_id) = scope.id AND e.category = selected.name
            AND (sqlc.narg(user_id)::uuid IS NULL OR e.user_id = sqlc.narg(user_id))
            AND (sqlc.narg(subject_id)::uuid IS NULL OR e.subject_id = sqlc.narg(subject_id))
            AND e.occurred_at >= @start_time::timestamptz
            AND (e.occurred_at, e.id) < (@after_time::timestamptz, @after_id::bigint)
        ORDER BY e.occurred_at DESC, e.id DESC
        LIMIT @row_limit::integer
    ) candidate
    ORDER BY candidate.occurred_at DESC, candidate.id DESC
    LIMIT @row_limit::integer
) page
LEFT JOIN users u ON u.id = page.user_id
LEFT JOIN branches b ON b.id = page.branch_id
ORDER BY page.occurred_at DESC, page.id DESC;
