package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts/store"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/changes"
)

// The lists of branches and users have no pages, so their sizes are bounded.
const (
	maxBranchCount = 100
	maxUserCount   = 1000
)

// changeTeam runs change in a transaction that holds the organisation's row lock, so that rules
// over several rows also hold for parallel requests.
func (s *Service) changeTeam(ctx context.Context, orgID uuid.UUID, change func(tx pgx.Tx) error) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := store.New(tx).LockOrganisation(ctx, orgID); err != nil {
			return fmt.Errorf("lock organisation %s: %w", orgID, err)
		}
		return change(tx)
	})
}

func (s *Service) recordChange(ctx context.Context, tx pgx.Tx, actor access.Actor, action api.AuditAction, subjectID uuid.UUID) error {
	return RecordTeamEvent(ctx, tx, actor, audit.Event{Action: action, SubjectID: subjectID, OccurredAt: s.Clock.Now()})
}

// RecordTeamEvent logs a change to the organisation, a branch, a user or a session, and notifies
// the connected apps.
func RecordTeamEvent(ctx context.Context, tx pgx.Tx, actor access.Actor, event audit.Event) error {
	return changes.ReportChange(ctx, tx, actor, api.LiveEventTypeTeam, event)
}
