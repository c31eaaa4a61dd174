-- name: ListBranches :many
SELECT id, name FROM branches WHERE id = ANY(@ids::uuid[]);

-- name: ListSelectedRecords :many
-- Erased records have no data key and are left out.
SELECT page.id, page.created_at, page.status
FROM branches b, LATERAL (
    SELECT v.id, v.created_at, v.status FROM verifications v
    WHERE v.branch_id = b.id
        AND (sqlc.narg(record_ids)::uuid[] IS NULL OR v.id = ANY(sqlc.narg(record_ids)::uuid[]))
        AND (v.created_at, v.id) > (@after_time::timestamptz, @after_id::uuid) AND v.created_at < @end_time
        AND EXISTS (SELECT FROM data_keys k WHERE k.owner_id = v.id AND k.purpose = 'verification')
    ORDER BY v.created_at, v.id
    LIMIT @row_limit::integer
) page
WHERE b.id = ANY(@branch_ids::uuid[])
ORDER BY page.created_at, page.id
LIMIT @row_limit::integer;

-- name: ListIssuedDocuments :many
SELECT issued_at, series_kind, number, status, branch_id, total_amount FROM documents
WHERE id = ANY(@ids::uuid[]) AND branch_id = ANY(@branch_ids::uuid[]) AND send_state = 'accepted'
ORDER BY issued_at, number;

-- name: ListPayments :many
SELECT created_at, kind, amount, note, (reversed_entry_id IS NOT NULL)::boolean AS is_reversal FROM account_entries
WHERE contact_id = ANY(@contact_ids::uuid[]) AND branch_id = ANY(@branch_ids::uuid[]) AND kind IN ('collection', 'payment')
ORDER BY sequence_no;

-- name: ListBankMovements :many
SELECT m.date, m.amount, m.description, m.counterparty_name, m.counterparty_tax_id, m.counterparty_iban
FROM bank_accounts a
JOIN bank_movements m ON m.account_id = a.id
WHERE a.branch_id = ANY(@branch_ids::uuid[])
    AND (m.counterparty_tax_id = sqlc.narg(national_id) OR m.document_id = ANY(@document_ids::uuid[]))
ORDER BY m.date, m.sort_order;

-- name: ListOwnedCompanies :many
SELECT c.name, o.share_percent FROM beneficial_owners o
JOIN contacts c ON c.id = o.contact_id
WHERE c.org_id = @org_id AND o.national_id = sqlc.narg(national_id)
ORDER BY c.name;
