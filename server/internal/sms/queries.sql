-- name: GetAccount :one
SELECT a.*, k.master_key_id, k.wrapped_key FROM sms_accounts a
JOIN data_keys k ON k.owner_id = a.org_id AND k.purpose = @key_purpose
WHERE a.org_id = @org_id;

-- name: UpsertAccount :exec
INSERT INTO sms_accounts (org_id, provider, sender_name, encrypted_username, encrypted_password, connected_at)
VALUES (@org_id, @provider, @sender_name, @encrypted_username, @encrypted_password, @connected_at)
ON CONFLICT (org_id) DO UPDATE SET
    provider = excluded.provider, sender_name = excluded.sender_name, connected_at = excluded.connected_at,
    encrypted_username = excluded.encrypted_username, encrypted_password = excluded.encrypted_password;

-- name: DeleteAccount :execrows
DELETE FROM sms_accounts WHERE org_id = @org_id;

-- name: GetUserPhone :one
SELECT phone FROM users WHERE id = @id;
