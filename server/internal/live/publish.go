// Package live tells connected apps which rows changed.
package live

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
)

const notificationChannel = "live_events"

// Event names a changed row. BranchID is uuid.Nil for a row that the whole organisation sees.
type Event struct {
	Type     api.LiveEventType `json:"type"`
	ID       uuid.UUID         `json:"id"`
	OrgID    uuid.UUID         `json:"org_id"`
	BranchID uuid.UUID         `json:"branch_id"`
}

// PublishEvent notifies every server instance. In a transaction it takes effect on commit.
func PublishEvent(ctx context.Context, db database.Querier, event Event) error {
	if _, err := db.Exec(ctx, "SELECT pg_notify($1, $2::json::text)", notificationChannel, event); err != nil {
		return fmt.Errorf("publish live event %s: %w", event.Type, err)
	}
	return nil
}
