-- name: InsertOrganisation :exec
INSERT INTO organisations (id, name, tax_id, tax_office, address, district, city, sector, is_setup_pending, created_at)
VALUES (@id, @name, @tax_id, @tax_office, @address, @district, @city, @sector, @is_setup_pending, @created_at);

-- name: GetOrganisation :one
SELECT * FROM organisations WHERE id = @id;

-- name: LockOrganisation :exec
SELECT FROM organisations WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateOrganisation :exec
UPDATE organisations SET
    name = @name, tax_id = @tax_id, tax_office = @tax_office, address = @address,
    district = @district, city = @city, sector = @sector, version = version + 1
WHERE id = @id;

-- name: FinishSetup :exec
UPDATE organisations SET is_setup_pending = false WHERE id = @id;

-- name: HasSealedVerification :one
SELECT EXISTS (
    SELECT 1 FROM branches b JOIN verifications v ON v.branch_id = b.id
    WHERE b.org_id = @org_id AND v.status = 'sealed'
);
