-- name: ListEffectiveValues :many
SELECT DISTINCT ON (name) name, value FROM legal_settings
WHERE (org_id IS NULL OR org_id = @org_id::uuid) AND effective_from <= @business_date
ORDER BY name, effective_from DESC, org_id NULLS LAST;

-- name: ListCurrentAndScheduledValues :many
-- All past dates form one group, of which only the latest row remains.
SELECT DISTINCT ON (name, greatest(effective_from, @business_date::date))
    name, effective_from, value, (org_id IS NULL)::boolean AS is_statutory
FROM legal_settings
WHERE org_id IS NULL OR org_id = @org_id::uuid
ORDER BY name, greatest(effective_from, @business_date::date), effective_from DESC, org_id NULLS LAST;

-- name: UpsertValue :exec
INSERT INTO legal_settings (org_id, name, effective_from, value)
VALUES (@org_id::uuid, @name, @effective_from, @value)
ON CONFLICT (org_id, name, effective_from) DO UPDATE SET value = excluded.value;

-- name: DeleteValue :exec
DELETE FROM legal_settings WHERE org_id = @org_id::uuid AND name = @name AND effective_from = @effective_from;
