-- name: GetDataKey :one
SELECT master_key_id, wrapped_key FROM data_keys
WHERE owner_id = @owner_id AND purpose = @purpose AND org_id = @org_id;

-- name: InsertDataKey :exec
INSERT INTO data_keys (owner_id, purpose, org_id, master_key_id, wrapped_key)
VALUES (@owner_id, @purpose, @org_id, @master_key_id, @wrapped_key)
ON CONFLICT DO NOTHING;

-- name: DeleteDataKey :exec
DELETE FROM data_keys WHERE owner_id = @owner_id AND purpose = @purpose;

-- name: ListMasterKeyIDs :many
SELECT DISTINCT master_key_id FROM data_keys;

-- name: LockDataKeys :many
SELECT * FROM data_keys WHERE master_key_id = ANY(@master_key_ids::text[])
ORDER BY master_key_id LIMIT @row_count FOR UPDATE;

-- name: UpdateDataKey :exec
UPDATE data_keys SET master_key_id = @master_key_id, wrapped_key = @wrapped_key
WHERE owner_id = @owner_id AND purpose = @purpose;
