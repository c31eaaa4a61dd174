-- name: ListSeries :many
SELECT s.*, coalesce(c.last_no, 0)::integer AS last_no, array(
    SELECT d.branch_id FROM series_defaults d WHERE d.series_id = s.id AND d.branch_id = ANY(@branch_ids::uuid[])
)::uuid[] AS default_for_branch_ids
FROM series s
LEFT JOIN series_counters c ON c.series_id = s.id AND c.year = @year
WHERE s.org_id = @org_id AND (sqlc.narg(id)::uuid IS NULL OR s.id = sqlc.narg(id))
ORDER BY s.is_archived, s.prefix, s.kind;

-- name: GetSeries :one
SELECT * FROM series WHERE org_id = $1 AND id = $2;

-- name: GetDefaultSeries :one
SELECT s.* FROM series s
JOIN series_defaults d ON d.series_id = s.id
WHERE s.org_id = $1 AND d.branch_id = $2 AND d.kind = $3;

-- name: ListPrefixes :many
SELECT prefix FROM series WHERE org_id = $1;

-- name: CountSeries :one
SELECT count(*) FROM series WHERE org_id = $1;

-- name: InsertSeries :exec
INSERT INTO series (id, org_id, kind, prefix) VALUES ($1, $2, $3, $4);

-- name: UpdateSeries :exec
UPDATE series SET version = version + 1, is_archived = $2 WHERE id = $1;

-- name: DeleteDefaults :exec
DELETE FROM series_defaults WHERE series_id = @series_id AND branch_id = ANY(@branch_ids::uuid[]);

-- name: UpsertDefaults :exec
INSERT INTO series_defaults (branch_id, kind, series_id)
SELECT unnest(@branch_ids::uuid[]), @kind, @series_id
ON CONFLICT (branch_id, kind) DO UPDATE SET series_id = excluded.series_id;

-- name: IsDefault :one
SELECT EXISTS (SELECT 1 FROM series_defaults WHERE series_id = $1);

-- name: InsertCounter :exec
INSERT INTO series_counters (series_id, year, last_no) VALUES ($1, $2, $3);

-- name: IncrementCounter :one
INSERT INTO series_counters (series_id, year, last_no) VALUES ($1, $2, 1)
ON CONFLICT (series_id, year) DO UPDATE SET last_no = series_counters.last_no + 1
RETURNING last_no;

-- name: DecrementCounter :execrows
UPDATE series_counters SET last_no = last_no - 1 WHERE series_id = $1 AND year = $2 AND last_no = $3;
