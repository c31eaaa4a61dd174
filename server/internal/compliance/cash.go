package compliance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/compliance/store"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/internal/issuing"
	"miyar.app/server/internal/legalsettings"
	"miyar.app/server/internal/problem"
)

const cashLimit = legalsettings.Name(api.LegalSettingNameCashLimit)

// cashUse is a document, collection or payment in cash, with its contact's total for the business date.
type cashUse struct {
	subjectID, branchID uuid.UUID
	dayTotal            decimal.Decimal
	isConfirmed         bool
}

// CheckTransaction is a contacts.TransactionHook. Collections and payments are totalled apart from
// documents, because the collection for a cash invoice is the same money.
func (s *Service) CheckTransaction(ctx context.Context, tx pgx.Tx, actor access.Actor, contactID uuid.UUID, request api.NewCustomerTransaction) error {
	contact, err := contacts.GetContact(ctx, tx, actor.OrgID, contactID)
	if err != nil {
		return err
	}
	if err := s.checkSanctions(ctx, tx, actor.OrgID, contact); err != nil {
		return err
	}
	if request.PaymentMethod != api.PaymentMethodCash {
		return nil
	}
	earlierTotal, err := store.New(tx).SumCashTransactions(ctx, contactID, s.getStartOfToday())
	if err != nil {
		return fmt.Errorf("sum cash transactions of contact %s: %w", contactID, err)
	}
	return s.checkCashLimit(ctx, tx, actor, cashUse{
		subjectID: contactID, branchID: request.BranchID,
		dayTotal: earlierTotal.Add(request.Amount), isConfirmed: lo.FromPtr(request.ConfirmsCashLimit),
	})
}

func (s *Service) checkCashDocument(ctx context.Context, tx pgx.Tx, attempt issuing.Attempt) error {
	if lo.FromPtr(attempt.Record.PaymentMethod) != api.PaymentMethodCash {
		return nil
	}
	dayTotal, err := s.sumDocuments(ctx, tx, attempt, store.SumOtherDocumentsParams{IssuedFrom: s.getStartOfToday(), IsCashOnly: true})
	if err != nil {
		return err
	}
	return s.checkCashLimit(ctx, tx, attempt.Actor, cashUse{
		subjectID: attempt.Record.ID, branchID: attempt.Record.BranchID,
		dayTotal: dayTotal, isConfirmed: lo.FromPtr(attempt.Request.ConfirmsCashLimit),
	})
}

// checkCashLimit requires a confirmation above the limit, and logs it.
func (s *Service) checkCashLimit(ctx context.Context, tx pgx.Tx, actor access.Actor, use cashUse) error {
	limit, err := s.getCashLimit(ctx, tx, actor.OrgID)
	if err != nil || use.dayTotal.LessThanOrEqual(limit) {
		return err
	}
	if !use.isConfirmed {
		return problem.New(problem.Conflict, api.ErrorCodeCashLimitExceeded, "cash total %s is above limit %s", use.dayTotal, limit).
			WithParam("total", use.dayTotal).WithParam("limit", limit)
	}
	return audit.RecordEvent(ctx, tx, actor, audit.Event{
		Action: api.AuditActionCashLimitConfirmed, SubjectID: use.subjectID, BranchID: use.branchID, OccurredAt: s.Clock.Now(),
	})
}

func (s *Service) getCashLimit(ctx context.Context, tx pgx.Tx, orgID uuid.UUID) (decimal.Decimal, error) {
	organisation, err := accounts.GetOrganisation(ctx, tx, orgID)
	// VUK communiqué 459 allows car rental firms no cash at all.
	if err != nil || organisation.Sector == api.SectorCarRental {
		return decimal.Zero, err
	}
	settings, err := legalsettings.GetValues(ctx, tx, orgID, s.Clock.Now())
	return settings[cashLimit], err
}

func (s *Service) getStartOfToday() time.Time {
	return clock.GetStartOfDay(clock.ToBusinessDate(s.Clock.Now()))
}
