-- name: InsertEvent :exec
INSERT INTO audit_events (org_id, branch_id, user_id, action, subject_id, occurred_at)
VALUES (@org_id, @branch_id, @user_id, @action, @subject_id, @occurred_at);
