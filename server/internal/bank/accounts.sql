-- name: ListAccounts :many
SELECT * FROM bank_accounts WHERE branch_id = ANY(@branch_ids::uuid[]) ORDER BY sort_order;

-- name: ListOrganisationAccounts :many
SELECT * FROM bank_accounts WHERE org_id = $1;

-- name: GetAccount :one
SELECT * FROM bank_accounts WHERE id = $1;

-- name: InsertAccount :one
INSERT INTO bank_accounts (id, org_id, branch_id, name, iban, bank, holder_name)
VALUES ($1, $2, $3, $4, $5, $6, $7)
RETURNING *;

-- name: UpdateAccount :one
UPDATE bank_accounts
SET version = version + 1, branch_id = $2, name = $3, iban = $4, bank = $5, holder_name = $6,
    refreshed_at = CASE WHEN iban = $4 THEN refreshed_at END
WHERE id = $1
RETURNING *;

-- name: DeleteAccount :exec
DELETE FROM bank_accounts WHERE id = $1;

-- name: RecordRefreshSuccess :exec
UPDATE bank_accounts SET refreshed_at = $2, refresh_error = NULL WHERE id = $1;

-- name: RecordRefreshFailure :exec
UPDATE bank_accounts SET refresh_error = $2 WHERE id = $1;

-- name: ListLatestMovements :many
SELECT a.id AS account_id, latest.date, latest.balance_after
FROM bank_accounts a, LATERAL (
    SELECT m.date, m.balance_after FROM bank_movements m
    WHERE m.account_id = a.id
    ORDER BY m.date DESC, m.sort_order DESC
    LIMIT 1
) latest
WHERE a.id = ANY(@account_ids::uuid[]);

-- name: ListQRCodes :many
SELECT * FROM bank_qr_codes WHERE account_id = ANY(@account_ids::uuid[]) ORDER BY sort_order;

-- name: InsertQRCode :exec
INSERT INTO bank_qr_codes (account_id, payload) VALUES ($1, $2);

-- name: DeleteQRCode :exec
DELETE FROM bank_qr_codes WHERE account_id = $1 AND id = $2;
