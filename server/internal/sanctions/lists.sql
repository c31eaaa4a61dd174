-- name: ListStatuses :many
SELECT list, version, sha256, entity_count, refreshed_at FROM sanctions_lists
ORDER BY array_position('{masak,un,ofac,eu,uk}'::text[], list);

-- name: GetEntities :one
SELECT version, sha256, entities FROM sanctions_lists WHERE list = @list;

-- name: LockList :one
SELECT sha256, entity_count FROM sanctions_lists WHERE list = @list FOR UPDATE;

-- name: ReplaceList :exec
INSERT INTO sanctions_lists (list, version, sha256, entity_count, refreshed_at, entities)
VALUES (@list, 1, @sha256, @entity_count, @refreshed_at, @entities)
ON CONFLICT (list) DO UPDATE
SET version = sanctions_lists.version + 1, sha256 = excluded.sha256, entity_count = excluded.entity_count,
    refreshed_at = excluded.refreshed_at, entities = excluded.entities;

-- name: MarkListRefreshed :exec
UPDATE sanctions_lists SET refreshed_at = @refreshed_at WHERE list = @list;
