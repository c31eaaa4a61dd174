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

-- name: FindVerificationContact :one
SELECT * FROM contacts
WHERE org_id = @org_id AND tax_id = @tax_id AND (tax_id <> '11111111111' OR verification_id = @verification_id);

-- name: UnlinkVerification :exec
UPDATE contacts SET verification_id = NULL WHERE verification_id = $1;
