-- name: InsertVerification :exec
INSERT INTO verifications (
    id, org_id, branch_id, created_by, created_at, received_at, request_digest, method, status,
    missing, encrypted_content, encrypted_list_fields
) VALUES (
    @id, @org_id, @branch_id, @created_by, @created_at, @received_at, @request_digest, @method, @status,
    @missing, @encrypted_content, @encrypted_list_fields
);

-- name: GetVerification :one
-- The key columns are NULL after erasure.
SELECT sqlc.embed(v), k.master_key_id, k.wrapped_key,
    creator.name AS created_by_name, sealer.name AS sealed_by_name
FROM verifications v
JOIN users creator ON creator.id = v.created_by
LEFT JOIN users sealer ON sealer.id = v.sealed_by
LEFT JOIN data_keys k ON k.owner_id = v.id AND k.purpose = 'verification'
WHERE v.id = @id;

-- name: UpdateVerification :exec
UPDATE verifications
SET version = version + 1, status = @status, missing = @missing,
    encrypted_content = @encrypted_content, encrypted_list_fields = @encrypted_list_fields
WHERE id = @id;

-- name: SealVerification :exec
WITH prefixes AS (UPDATE verification_name_prefixes SET status = 'sealed' WHERE verification_id = @id)
UPDATE verifications
SET version = version + 1, status = 'sealed', sealed_by = @sealed_by, sealed_at = @sealed_at,
    seal_signature_valid = @seal_signature_valid, encrypted_manifest = @encrypted_manifest,
    manifest_signature = @manifest_signature
WHERE id = @id;

-- name: DeleteVerification :exec
WITH deleted AS (DELETE FROM verifications v WHERE v.id = @id RETURNING v.id, v.org_id)
INSERT INTO deleted_verifications (id, org_id) SELECT deleted.id, deleted.org_id FROM deleted;

-- name: GetDeletedVerificationOrgID :one
SELECT org_id FROM deleted_verifications WHERE id = @id;

-- name: DeleteNamePrefixes :exec
DELETE FROM verification_name_prefixes WHERE verification_id = @verification_id;

-- name: InsertNamePrefixes :exec
INSERT INTO verification_name_prefixes (branch_id, prefix, status, created_at, verification_id, folded_name)
SELECT @branch_id, unnest(@prefixes::text[]), @status, @created_at, @verification_id, @folded_name;

-- name: UpsertPerson :exec
INSERT INTO verification_persons (verification_id, org_id, person_digest)
VALUES (@verification_id, @org_id, @person_digest)
ON CONFLICT (verification_id) DO UPDATE SET person_digest = excluded.person_digest;

-- name: DeletePerson :exec
DELETE FROM verification_persons WHERE verification_id = @verification_id;
