-- name: InsertBranch :exec
INSERT INTO branches (id, org_id, name) VALUES (@id, @org_id, @name);

-- name: RenameBranch :exec
UPDATE branches SET name = @name WHERE id = @id;

-- name: ListBranches :many
SELECT * FROM branches WHERE org_id = @org_id ORDER BY sort_order;

-- name: ListUserBranches :many
SELECT b.id, b.name FROM branches b
JOIN user_branches ub ON ub.branch_id = b.id
WHERE ub.user_id = @user_id
ORDER BY b.sort_order;
