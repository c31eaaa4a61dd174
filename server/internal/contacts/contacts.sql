-- name: ListContactsByID :many
SELECT * FROM contacts WHERE org_id = @org_id AND id = ANY(@ids::uuid[]);

-- name: LockContact :one
SELECT * FROM contacts WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE;

-- name: InsertContact :one
INSERT INTO contacts (
    id, org_id, name, folded_name, tax_id, phone, email, tax_office, address, district, city, verification_id, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
RETURNING *;

-- name: UpdateContact :one
-- The registration result and the verification belong to the previous tax ID.
UPDATE contacts SET
    version = version + 1, name = $2, folded_name = $3, tax_id = $4, phone = $5, email = $6,
    tax_office = $7, address = $8, district = $9, city = $10,
    einvoice_registered = CASE WHEN tax_id = $4 THEN einvoice_registered END,
    checked_at = CASE WHEN tax_id = $4 THEN checked_at END,
    verification_id = CASE WHEN tax_id = $4 THEN verification_id END
WHERE id = $1
RETURNING *;

-- name: UpdateRegistration :one
UPDATE contacts SET einvoice_registered = $3, checked_at = $4 WHERE org_id = $1 AND id = $2 RETURNING *;

-- name: DeleteContact :exec
DELETE FROM contacts WHERE id = $1;

-- name: FindContactByNationalID :one
SELECT * FROM contacts WHERE org_id = @org_id AND tax_id = @national_id;

-- name: FindForeignerContact :one
-- Finds the contact that was created from, or linked to, any record of the same person.
WITH person_records AS (
    SELECT p.verification_id FROM verification_persons own
    JOIN verification_persons p ON p.org_id = own.org_id AND p.person_digest = own.person_digest
    WHERE own.verification_id = @verification_id
)
SELECT c.* FROM contacts c
WHERE c.tax_id = '11111111111' AND c.id IN (
    SELECT created.id FROM contacts created JOIN person_records r ON r.verification_id = created.verification_id
    UNION ALL
    SELECT l.contact_id FROM contact_verifications l JOIN person_records r ON r.verification_id = l.verification_id
)
ORDER BY c.created_at, c.id
LIMIT 1;

-- name: RelinkContact :exec
-- Changes nothing if the person has no other record without a contact.
UPDATE contacts c SET verification_id = other.verification_id
FROM verification_persons own
JOIN verification_persons other ON other.org_id = own.org_id AND other.person_digest = own.person_digest
WHERE own.verification_id = @verification_id::uuid AND c.verification_id = own.verification_id
    AND NOT EXISTS (SELECT FROM contacts linked WHERE linked.verification_id = other.verification_id);

-- name: UnlinkVerification :exec
UPDATE contacts SET verification_id = NULL WHERE verification_id = $1;

-- name: HasTransactions :one
-- A numbered document counts before its entry is posted, which waits for the integrator's answer.
SELECT (EXISTS (SELECT FROM account_balances b WHERE b.contact_id = @id)
    OR EXISTS (SELECT FROM documents d WHERE d.contact_id = @id AND d.issued_at IS NOT NULL))::boolean;
