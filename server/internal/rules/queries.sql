-- name: ListRules :many
SELECT * FROM rules WHERE org_id = $1 ORDER BY sort_order DESC;

-- name: CountRules :one
SELECT count(*) FROM rules WHERE org_id = $1;

-- name: LockRule :one
SELECT * FROM rules WHERE org_id = $1 AND id = $2 FOR UPDATE;

-- name: InsertRule :exec
INSERT INTO rules (id, org_id, party_name, party_tax_id, match_text, warning) VALUES ($1, $2, $3, $4, $5, $6);

-- name: UpdateRule :one
UPDATE rules SET version = version + 1, party_name = $2, party_tax_id = $3, match_text = $4, warning = $5
WHERE id = $1
RETURNING *;

-- name: DeleteRule :exec
DELETE FROM rules WHERE id = $1;
