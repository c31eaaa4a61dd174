-- name: InsertRequest :execrows
INSERT INTO creation_requests (id, org_id, digest) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING;

-- name: GetRequest :one
SELECT * FROM creation_requests WHERE id = $1;
