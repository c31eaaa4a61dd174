-- name: ListContacts :many
SELECT * FROM contacts
WHERE org_id = @org_id AND (sort_key, id) > (@after_sort_key::text, @after_id::uuid)
ORDER BY sort_key, id
LIMIT @row_limit::integer;

-- name: SearchContacts :many
-- Reads each group's only prefix, or its first with at most 200 rows, or else its first, which is a compound if it has any.
SELECT c.* FROM contacts c
WHERE c.id IN (
    SELECT page.contact_id FROM unnest(@prefix_groups::text[]) AS prefix_group, LATERAL (
        SELECT p.contact_id, p.sort_key FROM contact_search_prefixes p
        WHERE p.org_id = @org_id AND p.prefix = coalesce((
            SELECT listed_prefix FROM unnest(string_to_array(prefix_group, ',')) AS listed_prefix
            WHERE listed_prefix = prefix_group OR NOT EXISTS (
                SELECT FROM contact_search_prefixes s WHERE s.org_id = @org_id AND s.prefix = listed_prefix ORDER BY s.sort_key OFFSET 200
            )
            LIMIT 1
        ), split_part(prefix_group, ',', 1))
            AND ' ' || p.search_text LIKE ALL(@patterns::text[])
            AND (p.sort_key, p.contact_id) > (@after_sort_key::text, @after_id::uuid)
        ORDER BY p.sort_key, p.contact_id
        LIMIT @row_limit::integer
    ) page
    ORDER BY page.sort_key, page.contact_id
    LIMIT @row_limit::integer
)
ORDER BY c.sort_key, c.id;

-- name: DeleteSearchPrefixes :exec
DELETE FROM contact_search_prefixes WHERE contact_id = $1;

-- name: InsertSearchPrefixes :exec
INSERT INTO contact_search_prefixes (org_id, prefix, sort_key, contact_id, search_text)
SELECT @org_id, unnest(@prefixes::text[]), @sort_key, @contact_id, @search_text;

-- name: ListPartyCandidates :many
-- Two contacts are enough to show that a name is ambiguous.
SELECT c.* FROM contacts c
WHERE c.id IN (
    SELECT named.id FROM unnest(@folded_names::text[]) AS party_name, LATERAL (
        SELECT n.id FROM contacts n WHERE n.org_id = @org_id AND n.folded_name = party_name LIMIT 2
    ) named
    UNION ALL
    SELECT t.id FROM contacts t WHERE t.org_id = @org_id AND t.tax_id = ANY(@tax_ids::text[]) AND t.tax_id <> '11111111111'
);
