-- name: ListEffectiveValues :many
SELECT DISTINCT ON (name) name, value FROM legal_settings
WHERE (org_id IS NULL OR org_id = @org_id::uuid) AND effective_from <= @business_date
ORDER BY name, effective_from DESC, org_id NULLS LAST;
