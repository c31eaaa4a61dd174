-- name: ListVerificationKeys :many
-- Reads at most one page from each branch's index and merges them. An erased record has no data key.
SELECT page.id, page.created_at
FROM branches b, LATERAL (
    SELECT v.id, v.created_at FROM verifications v
    WHERE v.branch_id = b.id
        AND (sqlc.narg(status)::text IS NULL OR v.status = sqlc.narg(status))
        AND (v.created_at, v.id) < (@after_time::timestamptz, @after_id::uuid)
        AND EXISTS (SELECT FROM data_keys k WHERE k.owner_id = v.id AND k.purpose = 'verification')
    ORDER BY v.created_at DESC, v.id DESC
    LIMIT @row_limit::integer
) page
WHERE b.id = ANY(@branch_ids::uuid[])
ORDER BY page.created_at DESC, page.id DESC
LIMIT @row_limit::integer;

-- name: SearchVerificationKeys :many
-- Reads each group's only prefix, or its first with at most 32 rows, or else its rarest, which is the one
-- whose newest 32 rows span the longest time.
SELECT page.id, page.created_at
FROM branches b, unnest(@statuses::text[]) AS listed_status, unnest(@prefix_groups::text[]) AS prefix_group, LATERAL (
    SELECT p.verification_id AS id, p.created_at FROM verification_name_prefixes p
    WHERE p.branch_id = b.id AND p.status = listed_status AND p.prefix = coalesce((
        SELECT listed_prefix FROM unnest(string_to_array(prefix_group, ',')) AS listed_prefix
        WHERE listed_prefix = prefix_group OR NOT EXISTS (
            SELECT FROM verification_name_prefixes s
            WHERE s.branch_id = b.id AND s.status = listed_status AND s.prefix = listed_prefix
            ORDER BY s.created_at DESC
            OFFSET 32
        )
        LIMIT 1
    ), (
        SELECT listed_prefix FROM unnest(string_to_array(prefix_group, ',')) AS listed_prefix
        ORDER BY (
            SELECT max(newest.created_at) - min(newest.created_at) FROM (
                SELECT s.created_at FROM verification_name_prefixes s
                WHERE s.branch_id = b.id AND s.status = listed_status AND s.prefix = listed_prefix
                ORDER BY s.created_at DESC
                LIMIT 32
            ) newest
        ) DESC
        LIMIT 1
    ))
        AND ' ' || p.folded_name LIKE ALL(@patterns::text[])
        AND (p.created_at, p.verification_id) < (@after_time::timestamptz, @after_id::uuid)
    ORDER BY p.created_at DESC, p.verification_id DESC
    LIMIT @row_limit::integer
) page
WHERE b.id = ANY(@branch_ids::uuid[])
ORDER BY page.created_at DESC, page.id DESC
LIMIT @row_limit::integer;

-- name: ListVerificationsByID :many
SELECT v.id, v.org_id, v.branch_id, v.created_at, v.method, v.status, v.missing, v.encrypted_list_fields,
    k.master_key_id, k.wrapped_key
FROM verifications v
JOIN data_keys k ON k.owner_id = v.id AND k.purpose = 'verification'
WHERE v.id = ANY(@ids::uuid[])
ORDER BY v.created_at DESC, v.id DESC;

-- name: ListOldestCaptureTimes :many
SELECT page.created_at
FROM branches b, LATERAL (
    SELECT v.created_at FROM verifications v
    WHERE v.branch_id = b.id AND v.status = @status
    ORDER BY v.created_at
    LIMIT @row_limit::integer
) page
WHERE b.id = ANY(@branch_ids::uuid[])
ORDER BY page.created_at
LIMIT @row_limit::integer;

-- name: FindLatestRecordWithDetails :one
-- A record that lacks all three details has nothing to offer.
SELECT v.id FROM verification_persons p
JOIN verifications v ON v.id = p.verification_id
WHERE p.org_id = @org_id AND p.person_digest = @person_digest AND v.branch_id = ANY(@branch_ids::uuid[])
    AND NOT v.missing @> '{address,occupation,phone}'
ORDER BY v.created_at DESC
LIMIT 1;
