-- name: GetActiveUserByPhone :one
SELECT id, org_id, password_hash FROM users WHERE phone = @phone AND deactivated_at IS NULL;

-- name: InsertSession :exec
INSERT INTO sessions (id, user_id, device_name, created_at, last_seen_at, expires_at)
VALUES (@id, @user_id, @device_name, @created_at, @created_at, @expires_at);

-- name: GetSessionUser :one
SELECT u.id, u.org_id, u.name, u.role, s.last_seen_at,
    ARRAY(SELECT branch_id FROM user_branches WHERE user_id = u.id)::uuid[] AS branch_ids
FROM sessions s
JOIN users u ON u.id = s.user_id
WHERE s.id = @id AND s.revoked_at IS NULL AND u.deactivated_at IS NULL;

-- name: SetSessionLastSeen :exec
UPDATE sessions SET last_seen_at = @last_seen_at WHERE id = @id;

-- name: RevokeSession :exec
UPDATE sessions SET revoked_at = @revoked_at::timestamptz WHERE id = @id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;
