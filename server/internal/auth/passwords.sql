-- name: GetSessionPassword :one
SELECT u.phone, u.password_hash, s.created_at AS signed_in_at
FROM sessions s
JOIN users u ON u.id = s.user_id
WHERE s.id = @session_id;

-- name: SetPassword :exec
UPDATE users SET password_hash = @password_hash WHERE id = @id;
