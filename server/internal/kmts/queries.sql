-- name: GetConsentTime :one
SELECT accepted_at FROM kmts_consents WHERE org_id = $1;

-- name: InsertConsent :execrows
INSERT INTO kmts_consents (org_id, accepted_by, accepted_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING;

-- name: InsertQuery :one
INSERT INTO kmts_queries (org_id, user_id, code, product, purity, weight_g, refinery, activated, queried_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
RETURNING *;

-- name: ListQueries :many
SELECT * FROM kmts_queries
WHERE org_id = @org_id AND (queried_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY queried_at DESC, id DESC
LIMIT @row_limit::integer;
