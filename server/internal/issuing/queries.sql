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
SELECT * FROM send_leases WHERE expires_at <= @now ORDER BY expires_at LIMIT @row_limit::integer;

-- name: IsSeriesRegistered :one
SELECT EXISTS (SELECT FROM registered_series WHERE series_id = @series_id);

-- name: InsertRegisteredSeries :exec
INSERT INTO registered_series (series_id) VALUES (@series_id) ON CONFLICT DO NOTHING;

-- name: ListDocumentsToCheck :many
SELECT id FROM documents WHERE next_check_at <= @now::timestamptz ORDER BY next_check_at LIMIT @row_limit::integer;

-- name: GetSellerCodeSender :one
SELECT sent_via FROM otp_challenges WHERE org_id = @org_id AND phone = @phone AND purpose = 'e_expense';
