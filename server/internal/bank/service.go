// Package bank keeps an organisation's bank accounts with their movements and QR codes.
//
// Movements come from the bank feed or from statement files. Both lock the account's ID first, so
// that two writers cannot add the same movement.
package bank

import (
	"context"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/oapi-codegen/runtime/types"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/bank/store"
	"miyar.app/server/internal/changes"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/live"
)

// Service implements the bank operations.
type Service struct {
	Pool   *pgxpool.Pool
	Clock  clock.Clock
	Logger *slog.Logger
	Feed   Feed
}

func (s *Service) reportChange(ctx context.Context, tx pgx.Tx, actor access.Actor, action api.AuditAction, account store.BankAccount) error {
	return changes.ReportChange(ctx, tx, actor, api.LiveEventTypeBankAccount, audit.Event{
		Action: action, SubjectID: account.ID, BranchID: account.BranchID, OccurredAt: s.Clock.Now(),
	})
}

// publishChange tells the branch's phones that an account or its movements changed.
func publishChange(ctx context.Context, tx pgx.Tx, account store.BankAccount) error {
	return live.PublishEvent(ctx, tx, live.Event{
		Type: api.LiveEventTypeBankAccount, ID: account.ID, OrgID: account.OrgID, BranchID: account.BranchID,
	})
}

func convertDate(date time.Time) types.Date { return types.Date{Time: date} }
