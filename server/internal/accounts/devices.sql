-- name: ListSessions :many
SELECT s.id, s.device_name, s.created_at, s.last_seen_at, u.name AS user_name
FROM sessions s
JOIN users u ON u.id = s.user_id
WHERE s.user_id = ANY(@user_ids::uuid[]) AND s.revoked_at IS NULL AND s.expires_at > @now
ORDER BY s.last_seen_at DESC, s.id;

-- name: RevokeSession :execrows
UPDATE sessions SET revoked_at = coalesce(revoked_at, @now::timestamptz)
WHERE id = @id AND user_id = ANY(@user_ids::uuid[]);

-- name: RevokeUserSessions :exec
UPDATE sessions SET revoked_at = @now::timestamptz
WHERE user_id = @user_id AND id <> @kept_session_id AND revoked_at IS NULL;
