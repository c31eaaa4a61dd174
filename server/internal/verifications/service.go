// Package verifications stores customer identifications and seals them.
//
// Everything personal in a record is encrypted under that record's own data key. A write first
// takes the advisory lock of the record's ID, because files arrive before the row exists.
package verifications

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/auth"
	"miyar.app/server/internal/changes"
	"miyar.app/server/internal/chip"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/objectstore"
)

// Service implements the verification operations.
type Service struct {
	Pool    *pgxpool.Pool
	Clock   clock.Clock
	Keyring *keys.Keyring
	Signer  *keys.Signer
	Objects objectstore.Store
	Auth    *auth.Service
	Chip    *chip.Service
	Hooks   Hooks
}

// GetVerification returns a record and logs the view.
func (s *Service) GetVerification(ctx context.Context, actor access.Actor, id uuid.UUID) (api.Verification, error) {
	record, err := s.GetRecord(ctx, s.Pool, actor, id)
	if err != nil {
		return api.Verification{}, err
	}
	if err := audit.RecordEvent(ctx, s.Pool, actor, s.newEvent(api.AuditActionVerificationViewed, record)); err != nil {
		return api.Verification{}, err
	}
	return s.DescribeRecord(ctx, s.Pool, record)
}

func (s *Service) newEvent(action api.AuditAction, record Record) audit.Event {
	return audit.Event{Action: action, SubjectID: record.ID, BranchID: record.BranchID, OccurredAt: s.Clock.Now()}
}

func (s *Service) reportChange(ctx context.Context, tx pgx.Tx, actor access.Actor, action api.AuditAction, record Record) error {
	return changes.ReportChange(ctx, tx, actor, api.LiveEventTypeVerification, s.newEvent(action, record))
}
