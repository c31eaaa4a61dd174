-- name: ListMovements :many
-- Reads at most one page from each account's index and merges them.
SELECT movement.* FROM bank_movements movement
WHERE movement.id IN (
    SELECT page.id
    FROM bank_accounts a, LATERAL (
        SELECT m.id, m.date, m.sort_order FROM bank_movements m
        WHERE m.account_id = a.id
            AND (sqlc.narg(is_transfer)::boolean IS NULL OR m.is_transfer = sqlc.narg(is_transfer))
            AND (NOT @is_uninvoiced::boolean OR m.needs_document AND m.amount > 0)
            AND (m.date, m.sort_order) < (@after_date::date, @after_sort_order::bigint)
        ORDER BY m.date DESC, m.sort_order DESC
        LIMIT @row_limit::integer
    ) page
    WHERE a.id = ANY(@account_ids::uuid[])
    ORDER BY page.date DESC, page.sort_order DESC
    LIMIT @row_limit::integer
)
ORDER BY movement.date DESC, movement.sort_order DESC;

-- name: ListMovementsInPeriod :many
SELECT date, amount, balance_after, description, reference, feed_id, counterparty_name
FROM bank_movements
WHERE account_id = @account_id AND date >= @first_date AND date <= @last_date
ORDER BY date, sort_order;

-- name: MarkTransfersToIBAN :exec
UPDATE bank_movements m SET is_transfer = true
FROM bank_accounts a
WHERE a.id = m.account_id AND a.org_id = @org_id AND m.counterparty_iban = @iban AND NOT m.is_transfer;

-- name: SetExemption :many
UPDATE bank_movements SET is_exempt = @is_exempt
WHERE id = ANY(@ids::uuid[]) AND account_id = ANY(@account_ids::uuid[])
RETURNING id, account_id;

-- name: LockMovement :one
SELECT a.branch_id, m.amount, m.description
FROM bank_movements m JOIN bank_accounts a ON a.id = m.account_id
WHERE m.id = @id AND a.org_id = @org_id
FOR NO KEY UPDATE OF m;

-- name: DeleteMovements :exec
DELETE FROM bank_movements WHERE account_id = $1;

-- name: LinkDocument :one
UPDATE bank_movements m SET document_id = @document_id::uuid, document_status = @document_status::text
FROM bank_accounts a
WHERE m.id = @id AND a.id = m.account_id AND m.document_status IS DISTINCT FROM @document_status::text
RETURNING a.*;

-- name: UnlinkDocument :one
UPDATE bank_movements m SET document_id = NULL, document_status = NULL
FROM bank_accounts a
WHERE m.id = @id AND a.id = m.account_id AND m.document_id = @document_id::uuid
RETURNING a.*;
