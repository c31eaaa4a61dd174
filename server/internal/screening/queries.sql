-- name: LockScreening :one
-- Creates the row if it is absent. The update changes nothing but takes the row lock.
INSERT INTO screenings (verification_id, branch_id, created_at)
VALUES (@verification_id, @branch_id, @created_at)
ON CONFLICT (verification_id) DO UPDATE SET version = screenings.version
RETURNING *;

-- name: LockOutdatedScreenings :many
SELECT * FROM screenings WHERE list_generation < @list_generation
ORDER BY list_generation
LIMIT @row_limit::integer
FOR UPDATE SKIP LOCKED;

-- name: GetScreening :one
SELECT * FROM screenings WHERE verification_id = @verification_id;

-- name: UpdateMatches :exec
UPDATE screenings SET version = version + 1, status = @status, encrypted_matches = @encrypted_matches
WHERE verification_id = @verification_id;

-- name: MarkScreened :exec
UPDATE screenings
SET list_generation = @list_generation, lists = @lists, screened_at = @screened_at,
    status = CASE status WHEN 'not_screened' THEN 'clear' ELSE status END
WHERE verification_id = ANY(@verification_ids::uuid[]);

-- name: MarkSkipped :exec
UPDATE screenings SET list_generation = @list_generation WHERE verification_id = ANY(@verification_ids::uuid[]);

-- name: ListPendingKeys :many
SELECT page.id, page.created_at
FROM branches b, LATERAL (
    SELECT s.verification_id AS id, s.created_at FROM screenings s
    WHERE s.branch_id = b.id AND s.status = 'possible_match'
        AND (s.created_at, s.verification_id) < (@after_time::timestamptz, @after_id::uuid)
        AND EXISTS (SELECT FROM data_keys k WHERE k.owner_id = s.verification_id AND k.purpose = 'verification')
    ORDER BY s.created_at DESC, s.verification_id DESC
    LIMIT @row_limit::integer
) page
WHERE b.id = ANY(@branch_ids::uuid[])
ORDER BY page.created_at DESC, page.id DESC
LIMIT @row_limit::integer;

-- name: HasConfirmedPerson :one
SELECT EXISTS (
    SELECT FROM verification_persons p
    JOIN screenings s ON s.verification_id = p.verification_id
    WHERE p.org_id = @org_id AND p.person_digest = @person_digest AND s.status = 'confirmed_match'
);
