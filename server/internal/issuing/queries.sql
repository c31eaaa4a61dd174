-- name: GetLease :one
SELECT * FROM send_leases WHERE series_id = @series_id;

-- name: InsertLease :execrows
INSERT INTO send_leases (series_id, document_id, token, expires_at) VALUES (@series_id, @document_id, @token, @expires_at)
ON CONFLICT (series_id) DO NOTHING;

-- name: ReplaceLease :execrows
UPDATE send_leases SET token = @token, expires_at = @expires_at WHERE series_id = @series_id AND token = @previous_token;

-- name: DeleteLease :execrows
DELETE FROM send_leases WHERE series_id = @series_id AND token = @token;

-- name: ListExpiredLeases :many
SELECT l.* FROM send_leases l JOIN documents d ON d.id = l.document_id
WHERE l.expires_at <= @now AND (d.next_retry_at IS NULL OR d.next_retry_at <= @now)
ORDER BY l.expires_at LIMIT @row_limit::integer;

-- name: ListBranchesToRetry :many
SELECT DISTINCT branch_id FROM documents WHERE next_retry_at <= @now::timestamptz AND number IS NULL;

-- name: ListDraftsToRetry :many
SELECT id FROM documents WHERE next_retry_at <= @now::timestamptz AND number IS NULL AND branch_id = @branch_id
ORDER BY next_retry_at LIMIT @row_limit::integer;

-- name: IsSeriesRegistered :one
SELECT EXISTS (SELECT FROM registered_series WHERE series_id = @series_id);

-- name: InsertRegisteredSeries :exec
INSERT INTO registered_series (series_id) VALUES (@series_id) ON CONFLICT DO NOTHING;

-- name: ListDocumentsToCheck :many
SELECT id FROM documents WHERE next_check_at <= @now::timestamptz ORDER BY next_check_at LIMIT @row_limit::integer;

-- name: GetSellerCodeSender :one
SELECT sent_via FROM otp_challenges WHERE org_id = @org_id AND phone = @phone AND purpose = 'e_expense';
