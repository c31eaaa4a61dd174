package compliance

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/compliance/store"
	"miyar.app/server/internal/issuing"
	"miyar.app/server/internal/legalsettings"
	"miyar.app/server/internal/problem"
)

const (
	identificationThreshold = legalsettings.Name(api.LegalSettingNameIdentificationThreshold)
	linkedWindowHours       = legalsettings.Name(api.LegalSettingNameLinkedWindowHours)
)

// CheckIssue is an issuing.IssueHook. The contact is locked, so parallel documents see each other.
func (s *Service) CheckIssue(ctx context.Context, tx pgx.Tx, attempt issuing.Attempt) error {
	if err := s.checkSanctions(ctx, tx, attempt.Actor.OrgID, attempt.Contact); err != nil {
		return err
	}
	if attempt.Record.DocType == api.DocumentTypeDispatch {
		return nil
	}
	if err := s.checkThreshold(ctx, tx, attempt); err != nil {
		return err
	}
	return s.checkCashDocument(ctx, tx, attempt)
}

func (s *Service) checkThreshold(ctx context.Context, tx pgx.Tx, attempt issuing.Attempt) error {
	organisation, err := accounts.GetOrganisation(ctx, tx, attempt.Actor.OrgID)
	if err != nil || !accounts.IsObligedSector(organisation.Sector) {
		return err
	}
	settings, err := legalsettings.GetValues(ctx, tx, organisation.ID, s.Clock.Now())
	if err != nil {
		return err
	}
	threshold := settings[identificationThreshold]
	window := time.Duration(settings[linkedWindowHours].Ceil().IntPart()) * time.Hour
	linkedTotal, err := s.sumDocuments(ctx, tx, attempt, store.SumOtherDocumentsParams{IssuedFrom: s.Clock.Now().Add(-window)})
	if err != nil || linkedTotal.LessThan(threshold) {
		return err
	}
	records, err := s.listRecords(ctx, tx, attempt.Actor.OrgID, attempt.Contact)
	if err != nil || lo.SomeBy(records, isComplete) {
		return err
	}
	return problem.New(problem.Conflict, api.ErrorCodeIdentificationRequired,
		"linked total %s reaches threshold %s without a complete verification", linkedTotal, threshold).
		WithParam("total", linkedTotal).WithParam("limit", threshold).
		WithParam("contact_id", attempt.Contact.ID).WithParam("branch_id", attempt.Record.BranchID)
}

// sumDocuments returns the amount of the attempt plus that of its contact's documents that match filter.
func (s *Service) sumDocuments(ctx context.Context, tx pgx.Tx, attempt issuing.Attempt, filter store.SumOtherDocumentsParams) (decimal.Decimal, error) {
	filter.ContactID, filter.DocumentID = attempt.Contact.ID, attempt.Record.ID
	filter.RequestedUntil = lo.FromPtrOr(attempt.Record.RequestedAt, s.Clock.Now())
	otherTotal, err := store.New(tx).SumOtherDocuments(ctx, filter)
	if err != nil {
		return decimal.Zero, fmt.Errorf("sum documents of contact %s: %w", attempt.Contact.ID, err)
	}
	return otherTotal.Add(attempt.Record.SumLines().Amount), nil
}
