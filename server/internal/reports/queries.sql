-- name: ListTotals :many
-- Here and in ListLines, the ordered subquery keeps the planner from scanning the lines of all years.
-- A purchase by voucher carries no VAT, so its sale_treatment is empty whatever the product's is.
SELECT b.id AS branch_id, b.name AS branch_name,
    (CASE WHEN d.doc_type = 'invoice' THEN l.tax_treatment ELSE '' END)::text AS sale_treatment,
    count(DISTINCT d.id)::integer AS document_count, sum(l.grams)::numeric AS grams, sum(l.amount)::numeric AS amount,
    sum(l.tax_base)::numeric AS tax_base, sum(l.vat_amount)::numeric AS vat_amount,
    sum(l.withholding_amount)::numeric AS withholding_amount
FROM documents d
CROSS JOIN LATERAL (SELECT * FROM document_lines line WHERE line.document_id = d.id ORDER BY line.line_index) l
JOIN branches b ON b.id = d.branch_id
WHERE d.org_id = @org_id AND d.issued_at >= @start_time::timestamptz AND d.issued_at < @end_time::timestamptz
    AND d.branch_id = ANY(@branch_ids::uuid[]) AND d.status = 'issued' AND d.doc_type <> 'dispatch'
GROUP BY b.id, sale_treatment
ORDER BY b.sort_order, sale_treatment DESC;

-- name: ListLines :many
SELECT d.id, d.issued_at, d.series_kind, d.number, b.name AS branch_name,
    (d.party ->> 'name')::text AS party_name, (d.party ->> 'tax_id')::text AS party_tax_id, d.payment_method,
    (CASE WHEN d.doc_type = 'invoice' THEN l.tax_treatment ELSE '' END)::text AS sale_treatment,
    l.product_name, l.grams, l.amount, l.tax_base, l.vat_rate, l.vat_amount, l.withholding_amount
FROM documents d
CROSS JOIN LATERAL (SELECT * FROM document_lines line WHERE line.document_id = d.id ORDER BY line.line_index) l
JOIN branches b ON b.id = d.branch_id
WHERE d.org_id = @org_id AND d.issued_at >= @start_time::timestamptz AND d.issued_at < @end_time::timestamptz
    AND d.branch_id = ANY(@branch_ids::uuid[]) AND d.status = @status AND d.doc_type <> 'dispatch'
ORDER BY d.issued_at, d.number, d.id, l.line_index;
