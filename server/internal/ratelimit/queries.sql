-- name: CountRequest :one
INSERT INTO rate_limits AS r (name, subject, request_count, resets_at)
VALUES (@name, @subject, 1, @resets_at)
ON CONFLICT (name, subject) DO UPDATE SET
    request_count = CASE WHEN r.resets_at <= @now::timestamptz THEN 1 ELSE r.request_count + 1 END,
    resets_at = CASE WHEN r.resets_at <= @now::timestamptz THEN excluded.resets_at ELSE r.resets_at END
RETURNING request_count, resets_at;

-- name: DeleteExpiredCounters :exec
DELETE FROM rate_limits WHERE resets_at <= @now;

-- name: DeleteCounter :exec
DELETE FROM rate_limits WHERE name = @name AND subject = @subject;
