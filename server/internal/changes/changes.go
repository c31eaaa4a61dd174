// Package changes reports a write to both the audit log and the connected apps.
package changes

import (
	"context"

	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/live"
)

// ReportChange logs event and announces its subject. Both take effect when tx commits.
func ReportChange(ctx context.Context, tx pgx.Tx, actor access.Actor, eventType api.LiveEventType, event audit.Event) error {
	if err := audit.RecordEvent(ctx, tx, actor, event); err != nil {
		return err
	}
	return live.PublishEvent(ctx, tx, live.Event{Type: eventType, ID: event.SubjectID, OrgID: actor.OrgID, BranchID: event.BranchID})
}
