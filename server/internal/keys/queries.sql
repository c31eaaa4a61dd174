-- name: GetDataKey :one
SELECT master_key_id, wrapped_key FROM data_keys
WHERE owner_id = @owner_id AND purpose = @purpose AND org_id = @org_id;

-- name: InsertDataKey :exec
INSERT INTO data_keys (owner_id, purpose, org_id, master_key_id, wrapped_key)
VALUES (@owner_id, @purpose, @org_id, @master_key_id, @wrapped_key)
ON CONFLICT DO NOTHING;

-- name: DeleteDataKey :exec
DELETE FROM data_keys WHERE owner_id = @owner_id AND purpose = @purpose;
