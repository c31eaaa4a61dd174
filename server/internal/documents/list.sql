-- name: ListDocumentIDs :many
-- Reads at most one page from the index of each branch and type, and merges them.
SELECT page.id
FROM branches b, unnest(@doc_types::text[]) AS listed_type, LATERAL (
    SELECT d.id, d.edited_at FROM documents d
    WHERE d.branch_id = b.id AND d.doc_type = listed_type
        AND (sqlc.narg(status)::text IS NULL OR d.status = sqlc.narg(status))
        AND (d.edited_at, d.id) < (@after_time::timestamptz, @after_id::uuid)
    ORDER BY d.edited_at DESC, d.id DESC
    LIMIT @row_limit::integer
) page
WHERE b.id = ANY(@branch_ids::uuid[])
ORDER BY page.edited_at DESC, page.id DESC
LIMIT @row_limit::integer;

-- name: SearchDocumentIDs :many
-- Reads each group's only prefix, or its first with at most 32 rows, or else its rarest, which is the one
-- whose newest 32 rows span the longest time.
SELECT page.id
FROM branches b, unnest(@doc_types::text[]) AS listed_type, unnest(@statuses::text[]) AS listed_status,
    unnest(@prefix_groups::text[]) AS prefix_group, LATERAL (
    SELECT p.document_id AS id, p.edited_at FROM document_search_prefixes p
    WHERE p.branch_id = b.id AND p.doc_type = listed_type AND p.status = listed_status AND p.prefix = coalesce((
        SELECT listed_prefix FROM unnest(string_to_array(prefix_group, ',')) AS listed_prefix
        WHERE listed_prefix = prefix_group OR NOT EXISTS (
            SELECT FROM document_search_prefixes s
            WHERE s.branch_id = b.id AND s.doc_type = listed_type AND s.status = listed_status AND s.prefix = listed_prefix
            ORDER BY s.edited_at DESC
            OFFSET 32
        )
        LIMIT 1
    ), (
        SELECT listed_prefix FROM unnest(string_to_array(prefix_group, ',')) AS listed_prefix
        ORDER BY (
            SELECT max(newest.edited_at) - min(newest.edited_at) FROM (
                SELECT s.edited_at FROM document_search_prefixes s
                WHERE s.branch_id = b.id AND s.doc_type = listed_type AND s.status = listed_status AND s.prefix = listed_prefix
                ORDER BY s.edited_at DESC
                LIMIT 32
            ) newest
        ) DESC
        LIMIT 1
    ))
        AND ' ' || p.search_text LIKE ALL(@patterns::text[])
        AND (p.edited_at, p.document_id) < (@after_time::timestamptz, @after_id::uuid)
    ORDER BY p.edited_at DESC, p.document_id DESC
    LIMIT @row_limit::integer
) page
WHERE b.id = ANY(@branch_ids::uuid[])
ORDER BY page.edited_at DESC, page.id DESC
LIMIT @row_limit::integer;

-- name: ListDocumentsByID :many
SELECT id, version, doc_type, status, send_state, branch_id, (party ->> 'name')::text AS party_name, series_kind, number,
    total_amount, delivery_status, failure_code, issued_at, requested_at, next_retry_at, edited_at
FROM documents
WHERE id = ANY(@ids::uuid[])
ORDER BY array_position(@ids::uuid[], id);

-- name: DeleteSearchPrefixes :exec
DELETE FROM document_search_prefixes WHERE document_id = @document_id;

-- name: InsertSearchPrefixes :exec
INSERT INTO document_search_prefixes (branch_id, doc_type, prefix, status, edited_at, document_id, search_text)
SELECT @branch_id, @doc_type, unnest(@prefixes::text[]), @status, @edited_at, @document_id, @search_text;

-- name: UpdateSearchStatus :exec
UPDATE document_search_prefixes SET status = @status WHERE document_id = @document_id AND status <> @status;
