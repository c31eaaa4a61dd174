-- name: ReserveFile :one
-- A repeated upload postpones the deletion of a file that no record refers to yet.
INSERT INTO verification_files AS f (verification_id, kind, sha256, object_key, delete_after)
VALUES (@verification_id, @kind, @sha256, @object_key, @delete_after::timestamptz)
ON CONFLICT (verification_id, kind, sha256) DO UPDATE
SET delete_after = CASE WHEN f.delete_after IS NOT NULL THEN excluded.delete_after END
RETURNING object_key, is_stored;

-- name: MarkFileStored :exec
UPDATE verification_files SET is_stored = true
WHERE verification_id = @verification_id AND object_key = @object_key;

-- name: GetFileObjectKey :one
SELECT object_key FROM verification_files
WHERE verification_id = @verification_id AND kind = @kind AND sha256 = @sha256;

-- name: DetachFiles :exec
UPDATE verification_files SET delete_after = @delete_after::timestamptz
WHERE verification_id = @verification_id AND delete_after IS NULL;

-- name: AttachFile :execrows
UPDATE verification_files SET delete_after = NULL
WHERE verification_id = @verification_id AND kind = @kind AND sha256 = @sha256 AND is_stored;

-- name: ListIDsWithUnusedFiles :many
SELECT DISTINCT verification_id FROM verification_files WHERE delete_after <= @now::timestamptz;

-- name: MarkUnusedFilesNotStored :exec
UPDATE verification_files SET is_stored = false WHERE delete_after <= @now::timestamptz;

-- name: DeleteUnusedFiles :many
DELETE FROM verification_files
WHERE verification_id = @verification_id AND delete_after <= @now::timestamptz
RETURNING object_key;

-- name: IsDataKeyUsed :one
SELECT (EXISTS (SELECT 1 FROM verifications v WHERE v.id = @id)
    OR EXISTS (SELECT 1 FROM verification_files f WHERE f.verification_id = @id))::boolean;
