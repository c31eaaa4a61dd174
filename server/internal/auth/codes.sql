-- name: ReserveChallenge :execrows
-- Affects no row while the previous challenge is younger than the resend delay.
INSERT INTO otp_challenges AS c (id, org_id, phone, purpose, created_at, expires_at)
VALUES (@id, @org_id, @phone, @purpose, @created_at, @expires_at)
ON CONFLICT (org_id, phone, purpose) DO UPDATE SET
    id = excluded.id, code_hash = '', attempts = 0, sent_via = '',
    created_at = excluded.created_at, expires_at = excluded.expires_at
WHERE c.created_at <= @replaceable_until::timestamptz;

-- name: GetChallenge :one
SELECT * FROM otp_challenges WHERE org_id = @org_id AND phone = @phone AND purpose = @purpose;

-- name: SetChallengeCode :exec
UPDATE otp_challenges SET code_hash = @code_hash WHERE id = @id;

-- name: SetChallengeSender :exec
UPDATE otp_challenges SET sent_via = @sent_via WHERE id = @id;

-- name: CountAttempt :one
UPDATE otp_challenges SET attempts = attempts + 1
WHERE org_id = @org_id AND phone = @phone AND purpose = @purpose AND code_hash <> ''
RETURNING *;

-- name: DeleteChallenge :execrows
DELETE FROM otp_challenges WHERE id = @id;

-- name: DeleteExpiredChallenges :exec
DELETE FROM otp_challenges WHERE expires_at <= @expired_before;

-- name: InsertPhoneProof :exec
INSERT INTO phone_proofs (digest, verified_at, expires_at) VALUES (@digest, @verified_at, @expires_at);

-- name: ConsumePhoneProof :one
DELETE FROM phone_proofs WHERE digest = @digest AND expires_at > @now RETURNING verified_at;

-- name: DeleteExpiredPhoneProofs :exec
DELETE FROM phone_proofs WHERE expires_at <= @now;
