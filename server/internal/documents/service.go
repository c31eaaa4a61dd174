// Package documents stores invoices, vouchers and dispatch notes. Package issuing numbers and sends them.
//
// A write first takes the advisory lock of the document's ID.
package documents

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/database"
)

// BankMovement is what a document takes from the movement that it is made from.
type BankMovement struct {
	BranchID    uuid.UUID
	Description string
	// Amount is positive for incoming money.
	Amount decimal.Decimal
}

// BankMovementSource locks a movement until the transaction ends. It checks only the organisation,
// because a document must still be resolved and cancelled after its account moves to another branch.
type BankMovementSource interface {
	LockMovement(ctx context.Context, tx pgx.Tx, orgID, id uuid.UUID) (BankMovement, error)
}

// WriteHook runs in the transaction of a write. An error rolls the write back.
type WriteHook func(ctx context.Context, tx pgx.Tx, record Record) error

// Hooks lets the features that depend on this package take part in its operations.
type Hooks struct {
	// AfterSave runs after every insert, edit and change of state.
	AfterSave    []WriteHook
	BeforeDelete []WriteHook
}

// Service implements the operations on drafts and the lists.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	BankMovements BankMovementSource
	Hooks         Hooks
}

// GetDocument returns one document.
func (s *Service) GetDocument(ctx context.Context, actor access.Actor, id uuid.UUID) (api.Document, error) {
	record, err := GetRecord(ctx, s.Pool, actor, id)
	return DescribeRecord(record), err
}

// RecordEvent adds an action on a document to the audit log.
func (s *Service) RecordEvent(ctx context.Context, db database.Querier, actor access.Actor, action api.AuditAction, record Record) error {
	return audit.RecordEvent(ctx, db, actor, audit.Event{
		Action: action, SubjectID: record.ID, BranchID: record.BranchID, OccurredAt: s.Clock.Now(),
	})
}

// LockMovement returns the document's bank movement, or the zero value if it has none.
func (s *Service) LockMovement(ctx context.Context, tx pgx.Tx, record Record) (BankMovement, error) {
	if record.BankMovementID == nil {
		return BankMovement{}, nil
	}
	return s.BankMovements.LockMovement(ctx, tx, record.OrgID, *record.BankMovementID)
}

func runWriteHooks(ctx context.Context, tx pgx.Tx, hooks []WriteHook, record Record) error {
	for _, hook := range hooks {
		if err := hook(ctx, tx, record); err != nil {
			return err
		}
	}
	return nil
}
