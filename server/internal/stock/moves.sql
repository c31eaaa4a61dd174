-- name: InsertBatch :execrows
INSERT INTO stock_batches (id, branch_id, source, document_id, document_number, created_by, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT DO NOTHING;

-- name: GetDocumentBatch :one
SELECT s.* FROM stock_batches s
JOIN branches b ON b.id = s.branch_id
WHERE b.org_id = @org_id AND s.document_id = @document_id::uuid AND s.source = 'document';

-- name: LockLevels :many
-- Creates missing levels. Locking in ID order keeps concurrent batches from deadlocking.
INSERT INTO stock_levels (product_id, branch_id, stock)
SELECT p.id, @branch_id, 0 FROM products p WHERE p.id = ANY(@product_ids::uuid[]) ORDER BY p.id
ON CONFLICT (product_id, branch_id) DO UPDATE SET stock = stock_levels.stock
RETURNING product_id, stock;

-- name: InsertMoves :exec
-- Each product's level becomes the resulting stock of its last move.
WITH moves AS (
    INSERT INTO stock_moves (batch_id, branch_id, product_id, direction, qty, resulting_stock)
    SELECT @batch_id, @branch_id, unnest(@product_ids::uuid[]), unnest(@directions::text[]),
        unnest(@quantities::numeric[]), unnest(@resulting_stocks::numeric[])
    RETURNING sequence_no, branch_id, product_id, resulting_stock
)
UPDATE stock_levels l SET stock = last_moves.resulting_stock
FROM (SELECT DISTINCT ON (moves.product_id) * FROM moves ORDER BY moves.product_id, moves.sequence_no DESC) last_moves
WHERE l.product_id = last_moves.product_id AND l.branch_id = last_moves.branch_id;

-- name: ListMoveIDs :many
-- Reads at most one page from each branch's index and merges them.
SELECT page.id
FROM branches b, LATERAL (
    SELECT m.id, m.sequence_no FROM stock_moves m
    WHERE m.product_id = @product_id AND m.branch_id = b.id AND m.sequence_no < @after_sequence_no
    ORDER BY m.sequence_no DESC
    LIMIT @row_limit::integer
) page
WHERE b.id = ANY(@branch_ids::uuid[])
ORDER BY page.sequence_no DESC
LIMIT @row_limit::integer;

-- name: ListMoves :many
SELECT m.*, s.source, s.document_id, s.document_number, s.created_at, u.name AS created_by_name
FROM stock_moves m
JOIN stock_batches s ON s.id = m.batch_id
JOIN users u ON u.id = s.created_by
WHERE m.id = ANY(@ids::uuid[]) OR m.batch_id = sqlc.narg(batch_id)
ORDER BY m.sequence_no;
