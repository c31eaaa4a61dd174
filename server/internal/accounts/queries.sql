-- name: InsertOrganisation :exec
INSERT INTO organisations (id, name, tax_id, tax_office, address, district, city, sector, created_at)
VALUES (@id, @name, @tax_id, @tax_office, @address, @district, @city, @sector, @created_at);

-- name: GetOrganisation :one
SELECT * FROM organisations WHERE id = @id;

-- name: InsertBranch :exec
INSERT INTO branches (id, org_id, name) VALUES (@id, @org_id, @name);

-- name: ListUserBranches :many
SELECT b.id, b.name FROM branches b
JOIN user_branches ub ON ub.branch_id = b.id
WHERE ub.user_id = @user_id
ORDER BY b.sort_order;

-- name: InsertUser :exec
INSERT INTO users (id, org_id, name, phone, role, created_at)
VALUES (@id, @org_id, @name, @phone, @role, @created_at);

-- name: InsertUserBranches :exec
INSERT INTO user_branches (user_id, branch_id) SELECT @user_id, unnest(@branch_ids::uuid[]);

-- name: GetUser :one
SELECT * FROM users WHERE id = @id AND org_id = @org_id;
