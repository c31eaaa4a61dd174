-- name: FindLinkedPersonDigest :one
SELECT person_digest FROM verification_persons
WHERE verification_id = coalesce(
    (SELECT l.verification_id FROM contact_verifications l WHERE l.contact_id = @contact_id),
    sqlc.narg(source_verification_id)::uuid
);

-- name: ListPersonRecordIDs :many
SELECT v.id FROM verification_persons p
JOIN verifications v ON v.id = p.verification_id
WHERE p.org_id = @org_id AND p.person_digest = @person_digest
ORDER BY cardinality(v.missing), v.created_at DESC
LIMIT 10;

-- name: UpsertLink :exec
INSERT INTO contact_verifications (contact_id, verification_id) VALUES (@contact_id, @verification_id)
ON CONFLICT (contact_id) DO UPDATE SET verification_id = excluded.verification_id;

-- name: ListBeneficialOwners :many
SELECT id, name, national_id, share_percent FROM beneficial_owners
WHERE contact_id = @contact_id
ORDER BY share_percent DESC NULLS LAST, name;

-- name: InsertBeneficialOwner :exec
INSERT INTO beneficial_owners (id, contact_id, name, national_id, share_percent)
VALUES (@id, @contact_id, @name, @national_id, @share_percent);

-- name: DeleteBeneficialOwner :one
DELETE FROM beneficial_owners o USING contacts c
WHERE o.id = @id AND c.id = o.contact_id AND c.org_id = @org_id
RETURNING o.contact_id;

-- name: SumOtherDocuments :one
-- A send that is still in flight has issued_at, so it counts. So does an earlier draft that a job will retry.
SELECT coalesce(sum(total_amount), 0)::numeric FROM documents
WHERE contact_id = @contact_id AND id <> @document_id
    AND (issued_at >= @issued_from::timestamptz
        OR (issued_at IS NULL AND next_retry_at IS NOT NULL AND requested_at BETWEEN @issued_from AND @requested_until::timestamptz))
    AND status <> 'cancelled' AND doc_type <> 'dispatch'
    AND (NOT @is_cash_only::boolean OR payment_method = 'cash');

-- name: SumCashTransactions :one
SELECT coalesce(sum(abs(e.amount)), 0)::numeric FROM account_entries e
WHERE e.contact_id = @contact_id AND e.payment_method = 'cash' AND e.created_at >= @created_from
    AND e.reversed_entry_id IS NULL AND NOT EXISTS (SELECT FROM account_entries r WHERE r.reversed_entry_id = e.id);
