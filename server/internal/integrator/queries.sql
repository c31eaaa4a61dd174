-- name: GetAccount :one
SELECT * FROM integrator_accounts WHERE org_id = @org_id;

-- name: UpsertAccount :exec
INSERT INTO integrator_accounts (org_id, tax_id, company_name, encrypted_client_id, encrypted_client_secret, connected_at)
VALUES (@org_id, @tax_id, @company_name, @encrypted_client_id, @encrypted_client_secret, @connected_at)
ON CONFLICT (org_id) DO UPDATE SET
    tax_id = excluded.tax_id, company_name = excluded.company_name, connected_at = excluded.connected_at,
    encrypted_client_id = excluded.encrypted_client_id, encrypted_client_secret = excluded.encrypted_client_secret;

-- name: DeleteAccount :execrows
DELETE FROM integrator_accounts WHERE org_id = @org_id;

-- name: DeleteSeriesRegistrations :exec
DELETE FROM registered_series r USING series s WHERE s.id = r.series_id AND s.org_id = @org_id;
