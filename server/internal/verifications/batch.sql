-- name: ListRecordsByID :many
-- Returns the columns of GetVerification.
SELECT sqlc.embed(v), k.master_key_id, k.wrapped_key,
    creator.name AS created_by_name, sealer.name AS sealed_by_name
FROM verifications v
JOIN users creator ON creator.id = v.created_by
LEFT JOIN users sealer ON sealer.id = v.sealed_by
LEFT JOIN data_keys k ON k.owner_id = v.id AND k.purpose = 'verification'
WHERE v.id = ANY(@ids::uuid[]);
