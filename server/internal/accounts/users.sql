-- name: InsertUser :exec
INSERT INTO users (id, org_id, name, phone, role, created_at)
VALUES (@id, @org_id, @name, @phone, @role, @created_at);

-- name: UpdateUser :exec
UPDATE users SET name = @name, phone = @phone, role = @role, deactivated_at = @deactivated_at, version = version + 1
WHERE id = @id;

-- name: InsertUserBranches :exec
INSERT INTO user_branches (user_id, branch_id) SELECT @user_id, unnest(@branch_ids::uuid[]);

-- name: DeleteUserBranches :exec
DELETE FROM user_branches WHERE user_id = @user_id;

-- name: DeletePassword :exec
UPDATE users SET password_hash = '' WHERE id = @id;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id AND org_id = @org_id;

-- name: CountUsers :one
SELECT count(*) FROM users WHERE org_id = @org_id;

-- name: ListUsersWithinBranches :many
SELECT u.id, u.version, u.name, u.phone, u.role, u.deactivated_at,
    array_agg(b.id ORDER BY b.sort_order)::uuid[] AS branch_ids
FROM users u
JOIN user_branches ub ON ub.user_id = u.id
JOIN branches b ON b.id = ub.branch_id
WHERE u.org_id = @org_id
GROUP BY u.id
HAVING array_agg(b.id) <@ sqlc.arg(branch_ids)::uuid[]
ORDER BY u.deactivated_at IS NOT NULL, u.created_at, u.phone;

-- name: ListManagersOfEveryBranch :many
SELECT u.id FROM users u
WHERE u.org_id = @org_id AND u.role = 'manager' AND u.deactivated_at IS NULL
    AND (SELECT count(*) FROM user_branches WHERE user_id = u.id)
        = (SELECT count(*) FROM branches b WHERE b.org_id = u.org_id);
