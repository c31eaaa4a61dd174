-- name: InsertRows :exec
INSERT INTO bulk_invoice_rows (bulk_invoice_id, row_index, document_id)
SELECT @bulk_invoice_id, generate_subscripts(@document_ids::uuid[], 1) - 1, unnest(@document_ids::uuid[]);

-- name: ListDocumentIDs :many
SELECT d.id FROM bulk_invoice_rows r JOIN documents d ON d.id = r.document_id
WHERE r.bulk_invoice_id = @bulk_invoice_id AND d.branch_id = ANY(@branch_ids::uuid[])
ORDER BY r.row_index;

-- name: ListQueuedRows :many
SELECT d.id, d.branch_id FROM bulk_invoice_rows r JOIN documents d ON d.id = r.document_id
WHERE r.bulk_invoice_id = @bulk_invoice_id AND d.send_state = 'queued'
ORDER BY r.row_index;

-- name: ListStalledBatches :many
-- A batch is stalled if it has a queued row and none of its rows has changed recently.
SELECT r.bulk_invoice_id FROM bulk_invoice_rows r JOIN documents d ON d.id = r.document_id
WHERE r.bulk_invoice_id IN (
    SELECT queued_row.bulk_invoice_id FROM documents queued
    JOIN bulk_invoice_rows queued_row ON queued_row.document_id = queued.id
    WHERE queued.send_state = 'queued'
)
GROUP BY r.bulk_invoice_id
HAVING max(d.edited_at) <= @changed_before::timestamptz;
