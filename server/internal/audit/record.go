// Package audit keeps the log of who did what. Events hold IDs only, never identity values.
package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit/store"
	"miyar.app/server/internal/database"
)

// Event is one logged action. BranchID is uuid.Nil for a subject that belongs to no branch.
type Event struct {
	Action     api.AuditAction
	SubjectID  uuid.UUID
	BranchID   uuid.UUID
	OccurredAt time.Time
}

// RecordEvent inserts an event. For a change, db is the transaction of that change.
func RecordEvent(ctx context.Context, db database.Querier, actor access.Actor, event Event) error {
	err := store.New(db).InsertEvent(ctx, store.InsertEventParams{
		OrgID:      actor.OrgID,
		BranchID:   lo.EmptyableToPtr(event.BranchID),
		UserID:     lo.EmptyableToPtr(actor.UserID),
		Action:     string(event.Action),
		Category:   string(classifyAction(event.Action)),
		SubjectID:  event.SubjectID,
		OccurredAt: event.OccurredAt,
	})
	if err != nil {
		return fmt.Errorf("record audit event %s: %w", event.Action, err)
	}
	return nil
}
