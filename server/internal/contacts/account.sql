-- name: PostEntry :execrows
-- Adds the entry and its amount to the balance, unless the document or reversal is already posted.
WITH entry AS (
    INSERT INTO account_entries (
        id, contact_id, branch_id, kind, amount, payment_method, note,
        document_id, document_number, reversed_entry_id, created_by, created_at
    ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
    ON CONFLICT DO NOTHING
    RETURNING contact_id, branch_id, amount
)
INSERT INTO account_balances (contact_id, branch_id, balance)
SELECT entry.contact_id, entry.branch_id, entry.amount FROM entry
ON CONFLICT (contact_id, branch_id) DO UPDATE SET balance = account_balances.balance + excluded.balance;

-- name: GetCustomerTransaction :one
SELECT * FROM account_entries
WHERE id = @id AND branch_id = ANY(@branch_ids::uuid[]) AND document_id IS NULL AND reversed_entry_id IS NULL;

-- name: ListDocumentEntries :many
SELECT e.* FROM account_entries e
JOIN contacts c ON c.id = e.contact_id
WHERE c.org_id = @org_id AND e.document_id = @document_id::uuid AND e.reversed_entry_id IS NULL
ORDER BY e.sequence_no;

-- name: ListBalances :many
SELECT contact_id, sum(balance)::numeric AS balance FROM account_balances
WHERE contact_id = ANY(@contact_ids::uuid[]) AND branch_id = ANY(@branch_ids::uuid[])
GROUP BY contact_id;

-- name: ListEntryIDs :many
-- Reads at most one page from each branch's index and merges them.
SELECT page.id
FROM branches b, LATERAL (
    SELECT e.id, e.sequence_no FROM account_entries e
    WHERE e.contact_id = @contact_id AND e.branch_id = b.id AND e.sequence_no < @after_sequence_no
    ORDER BY e.sequence_no DESC
    LIMIT @row_limit::integer
) page
WHERE b.id = ANY(@branch_ids::uuid[])
ORDER BY page.sequence_no DESC
LIMIT @row_limit::integer;

-- name: ListEntriesByID :many
SELECT e.*, u.name AS created_by_name,
    EXISTS (SELECT 1 FROM account_entries r WHERE r.reversed_entry_id = e.id) AS is_reversed
FROM account_entries e
JOIN users u ON u.id = e.created_by
WHERE e.id = ANY(@ids::uuid[])
ORDER BY e.sequence_no DESC;
