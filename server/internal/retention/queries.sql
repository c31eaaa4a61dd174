-- name: ListPersons :many
-- All foreigners share the tax ID 11111111111. A company that the person represents is not their contact.
SELECT given.id::uuid AS verification_id, person_records.ids::uuid[] AS record_ids,
    person_contacts.ids::uuid[] AS contact_ids, person_documents.ids::uuid[] AS document_ids,
    greatest(
        (SELECT max(v.created_at) FROM verifications v WHERE v.id = ANY(person_records.ids)),
        (SELECT max(d.issued_at) FROM documents d WHERE d.id = ANY(person_documents.ids)),
        (SELECT max(e.created_at) FROM account_entries e WHERE e.contact_id = ANY(person_contacts.ids))
    )::timestamptz AS last_activity_at
FROM (SELECT unnest(@verification_ids::uuid[]) AS id, unnest(@national_ids::text[]) AS national_id) given,
LATERAL (
    SELECT array_agg(p.verification_id) AS ids FROM verification_persons own
    JOIN verification_persons p ON p.org_id = own.org_id AND p.person_digest = own.person_digest
    WHERE own.verification_id = given.id
) person_records,
LATERAL (
    SELECT array_agg(contact.id) AS ids FROM (
        SELECT c.id FROM contacts c WHERE c.org_id = @org_id AND c.tax_id = given.national_id AND c.tax_id <> '11111111111'
        UNION
        SELECT c.id FROM contacts c WHERE c.verification_id = ANY(person_records.ids)
        UNION
        SELECT c.id FROM contact_verifications l
        JOIN contacts c ON c.id = l.contact_id
        WHERE l.verification_id = ANY(person_records.ids) AND c.tax_id = '11111111111'
    ) contact
) person_contacts,
LATERAL (
    SELECT array_agg(document.id) AS ids FROM (
        SELECT d.id FROM documents d WHERE d.contact_id = ANY(person_contacts.ids)
        UNION
        SELECT i.document_id FROM identified_documents i WHERE i.verification_id = ANY(person_records.ids)
    ) document
) person_documents;

-- name: LockContacts :exec
SELECT c.id FROM contacts c
WHERE c.id = ANY(@contact_ids::uuid[]
    || ARRAY(SELECT l.contact_id FROM contact_verifications l WHERE l.verification_id = ANY(@record_ids::uuid[])))
ORDER BY c.id
FOR SHARE;

-- name: CopyContactLink :exec
INSERT INTO identified_documents (document_id, verification_id)
SELECT @document_id::uuid, l.verification_id FROM contact_verifications l WHERE l.contact_id = @contact_id
ON CONFLICT (document_id) DO UPDATE SET verification_id = excluded.verification_id;

-- name: IsRecordBackingDocument :one
-- An incomplete record backs no document for which the person already had a complete one.
SELECT EXISTS (
    SELECT FROM verifications v
    JOIN documents d ON d.id = ANY(@document_ids::uuid[]) AND d.issued_at >= v.created_at AND d.status <> 'cancelled'
    WHERE v.id = @verification_id AND (v.status <> 'draft' OR NOT EXISTS (
        SELECT FROM verifications complete
        WHERE complete.id = ANY(@record_ids::uuid[]) AND complete.status <> 'draft' AND complete.created_at <= d.issued_at
    ))
);

-- name: InsertRetainedRecord :exec
INSERT INTO retained_verifications (verification_id, branch_id, last_activity_at)
VALUES (@verification_id, @branch_id, @last_activity_at)
ON CONFLICT DO NOTHING;

-- name: UpdateLastActivityTime :execrows
UPDATE retained_verifications SET last_activity_at = @last_activity_at
WHERE verification_id = @verification_id AND last_activity_at < @last_activity_at;

-- name: ListCandidates :many
SELECT page.last_activity_at, page.verification_id
FROM branches b, LATERAL (
    SELECT r.last_activity_at, r.verification_id FROM retained_verifications r
    WHERE r.branch_id = b.id AND r.last_activity_at < @cutoff_time
        AND (r.last_activity_at, r.verification_id) > (@after_time::timestamptz, @after_id::uuid)
    ORDER BY r.last_activity_at, r.verification_id
    LIMIT @row_limit::integer
) page
WHERE b.id = ANY(@branch_ids::uuid[])
ORDER BY page.last_activity_at, page.verification_id
LIMIT @row_limit::integer;

-- name: DeleteRecordReferences :exec
-- A sealed row outlives its erasure, so its foreign keys do not cascade.
WITH screening AS (DELETE FROM screenings s WHERE s.verification_id = @id::uuid),
    contact_link AS (DELETE FROM contact_verifications l WHERE l.verification_id = @id::uuid),
    document_link AS (DELETE FROM identified_documents i WHERE i.verification_id = @id::uuid),
    contact AS (UPDATE contacts c SET verification_id = NULL WHERE c.verification_id = @id::uuid)
DELETE FROM retained_verifications r WHERE r.verification_id = @id::uuid;
