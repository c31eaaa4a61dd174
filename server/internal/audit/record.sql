-- name: InsertEvent :exec
WITH event AS (
    INSERT INTO audit_events (org_id, branch_id, user_id, action, category, subject_id, occurred_at)
    VALUES (@org_id, @branch_id, @user_id, @action, @category, @subject_id, @occurred_at)
    RETURNING org_id, id
)
INSERT INTO unchained_audit_events (org_id, event_id) SELECT event.org_id, event.id FROM event;
