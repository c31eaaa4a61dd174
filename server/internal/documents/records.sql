-- name: GetDocument :one
SELECT * FROM documents WHERE id = @id;

-- name: SaveDocument :exec
-- The parameters are in column order, so that a Document converts to SaveDocumentParams.
INSERT INTO documents (
    id, org_id, branch_id, doc_type, bank_movement_id, created_by, version, edited_at, contact_id,
    party, issuer, invoice_type, chosen_series_id, payment_method, withholding_kind, note, shipment, seller_phone,
    seller_code, seller_code_sent_via, acknowledged_rule_ids, total_amount, status, send_state, failure_code,
    integrator_message, has_mailbox, series_kind, series_id, number, issued_by, issued_at, delivery_status,
    next_check_at, cancelled_at, cancellation_reason, issue_request, requested_by, requested_at, next_retry_at
) VALUES (
    @id, @org_id, @branch_id, @doc_type, @bank_movement_id, @created_by, @version, @edited_at,
    @contact_id, @party, @issuer, @invoice_type, @chosen_series_id, @payment_method, @withholding_kind, @note,
    @shipment, @seller_phone, @seller_code, @seller_code_sent_via, @acknowledged_rule_ids, @total_amount, @status,
    @send_state, @failure_code, @integrator_message, @has_mailbox, @series_kind, @series_id, @number, @issued_by,
    @issued_at, @delivery_status, @next_check_at, @cancelled_at, @cancellation_reason, @issue_request, @requested_by,
    @requested_at, @next_retry_at
) ON CONFLICT (id) DO UPDATE SET
    branch_id = excluded.branch_id, version = excluded.version, edited_at = excluded.edited_at,
    contact_id = excluded.contact_id, party = excluded.party, issuer = excluded.issuer,
    invoice_type = excluded.invoice_type, chosen_series_id = excluded.chosen_series_id,
    payment_method = excluded.payment_method, withholding_kind = excluded.withholding_kind, note = excluded.note,
    shipment = excluded.shipment, seller_phone = excluded.seller_phone, seller_code = excluded.seller_code,
    seller_code_sent_via = excluded.seller_code_sent_via, acknowledged_rule_ids = excluded.acknowledged_rule_ids,
    total_amount = excluded.total_amount, status = excluded.status, send_state = excluded.send_state,
    failure_code = excluded.failure_code, integrator_message = excluded.integrator_message,
    has_mailbox = excluded.has_mailbox, series_kind = excluded.series_kind, series_id = excluded.series_id,
    number = excluded.number, issued_by = excluded.issued_by, issued_at = excluded.issued_at,
    delivery_status = excluded.delivery_status, next_check_at = excluded.next_check_at,
    cancelled_at = excluded.cancelled_at, cancellation_reason = excluded.cancellation_reason,
    issue_request = excluded.issue_request, requested_by = excluded.requested_by,
    requested_at = excluded.requested_at, next_retry_at = excluded.next_retry_at;

-- name: DeleteDocument :exec
DELETE FROM documents WHERE id = @id;

-- name: ListLines :many
SELECT * FROM document_lines WHERE document_id = @document_id ORDER BY line_index;

-- name: DeleteLines :exec
DELETE FROM document_lines WHERE document_id = @document_id;

-- name: InsertLine :exec
INSERT INTO document_lines (
    document_id, line_index, product_id, product_name, metal, tax_treatment, piece_count, grams, purity, pure_rate,
    unit_price, gram_mode, amount, reference_rate, metal_value, vat_rate, tax_base, vat_amount, withholding_rate,
    withholding_amount
) VALUES (
    @document_id, @line_index, @product_id, @product_name, @metal, @tax_treatment, @piece_count, @grams, @purity,
    @pure_rate, @unit_price, @gram_mode, @amount, @reference_rate, @metal_value, @vat_rate, @tax_base, @vat_amount,
    @withholding_rate, @withholding_amount
);
