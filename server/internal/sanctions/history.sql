-- name: InsertQuery :exec
INSERT INTO sanctions_queries (id, org_id, user_id, queried_at, kind, hit_count, lists, encrypted_terms, encrypted_hits)
VALUES (@id, @org_id, @user_id, @queried_at, @kind, @hit_count, @lists, @encrypted_terms, @encrypted_hits);

-- name: ListQueries :many
SELECT q.id, q.queried_at, q.kind, q.hit_count, q.encrypted_terms, u.name AS user_name
FROM sanctions_queries q
JOIN users u ON u.id = q.user_id
WHERE q.org_id = @org_id AND (sqlc.narg(user_id)::uuid IS NULL OR q.user_id = sqlc.narg(user_id))
    AND (q.queried_at, q.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY q.queried_at DESC, q.id DESC
LIMIT @row_limit::integer;

-- name: GetQuery :one
SELECT q.queried_at, q.kind, q.hit_count, q.lists, q.encrypted_terms, q.encrypted_hits, u.name AS user_name
FROM sanctions_queries q
JOIN users u ON u.id = q.user_id
WHERE q.id = @id AND q.org_id = @org_id AND (sqlc.narg(user_id)::uuid IS NULL OR q.user_id = sqlc.narg(user_id));

-- name: DeleteQueriesBefore :exec
DELETE FROM sanctions_queries WHERE queried_at < @cutoff_time;
