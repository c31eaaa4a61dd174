-- name: ListProducts :many
SELECT sqlc.embed(p), coalesce((
    SELECT sum(l.stock) FROM stock_levels l WHERE l.product_id = p.id AND l.branch_id = ANY(@branch_ids::uuid[])
), 0)::numeric AS stock
FROM products p
WHERE p.org_id = @org_id AND (sqlc.narg(id)::uuid IS NULL OR p.id = sqlc.narg(id))
ORDER BY p.sort_order;

-- name: ListProductsByID :many
SELECT * FROM products WHERE org_id = @org_id AND id = ANY(@ids::uuid[]);

-- name: CountProducts :one
SELECT count(*) FROM products WHERE org_id = $1;

-- name: LockProduct :one
SELECT * FROM products WHERE org_id = $1 AND id = $2 FOR UPDATE;

-- name: HasQuantities :one
-- The line of a draft holds its quantity in the product's present unit, and moves stock later.
SELECT (EXISTS (SELECT FROM stock_levels s WHERE s.product_id = @id)
    OR EXISTS (SELECT FROM document_lines l WHERE l.product_id = @id))::boolean;

-- name: InsertProduct :execrows
INSERT INTO products (id, org_id, name, folded_name, unit, unit_grams, metal, purity, tax_treatment)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT DO NOTHING;

-- name: UpdateProduct :exec
UPDATE products SET
    version = version + 1, name = $2, folded_name = $3, unit = $4, unit_grams = $5,
    metal = $6, purity = $7, tax_treatment = $8, is_archived = $9
WHERE id = $1;
