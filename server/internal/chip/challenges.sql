-- name: InsertChallenges :exec
INSERT INTO chip_challenges (org_id, value, issued_at)
SELECT @org_id, unnest(@challenges::bytea[]), @issued_at;

-- name: GetChallengeIssueTime :one
SELECT issued_at FROM chip_challenges
WHERE org_id = @org_id AND value = @value AND issued_at > @issued_after;

-- name: ConsumeChallenge :one
DELETE FROM chip_challenges
WHERE org_id = @org_id AND value = @value AND issued_at > @issued_after
RETURNING issued_at;

-- name: DeleteExpiredChallenges :exec
DELETE FROM chip_challenges WHERE issued_at <= @issued_at;
