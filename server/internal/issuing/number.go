package issuing

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/issuing/store"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/series"
)

// errAlreadyNumbered reports that a concurrent request for the same document came first.
var errAlreadyNumbered = errors.New("document already has a number")

// numberAndSend commits the number and then sends the document. A paper voucher is complete at the commit.
func (s *Service) numberAndSend(ctx context.Context, plan issuePlan, releaseQueue func()) error {
	// From here on, a client that disconnects must not leave a numbered document unsent.
	ctx = context.WithoutCancel(ctx)
	lease := s.newLease(plan.series.ID, plan.documentID)
	record, err := database.Transact(ctx, s.Pool, func(tx pgx.Tx) (documents.Record, error) {
		record, err := s.finalizeDraft(ctx, tx, plan)
		if err != nil {
			return record, err
		}
		if err := s.assignNumber(ctx, tx, plan, lease, &record); err != nil || record.IsElectronic() {
			return record, err
		}
		return record, s.applyOutcome(ctx, tx, lease, record, outcome{state: api.SendStateAccepted})
	})
	if errors.Is(err, errAlreadyNumbered) {
		return nil
	}
	if err != nil || !record.IsElectronic() {
		return err
	}
	result := s.sendDocument(ctx, plan.account, record)
	result.onLeaseEnd = releaseQueue
	return s.recordOutcome(ctx, lease, record, result)
}

// finalizeDraft locks a draft, refreshes its party, issuer and taxes, and runs every check.
func (s *Service) finalizeDraft(ctx context.Context, tx pgx.Tx, plan issuePlan) (documents.Record, error) {
	record, err := documents.LockRecord(ctx, tx, plan.actor, plan.documentID)
	if err != nil {
		return record, err
	}
	if record.Number != nil {
		return record, errAlreadyNumbered
	}
	if err := problem.CheckVersion(plan.request.ExpectedVersion, record.Version); err != nil {
		return record, err
	}
	contact, err := contacts.LockContact(ctx, tx, record.OrgID, record.ContactID)
	if err != nil {
		return record, err
	}
	if contact.TaxID != plan.partyTaxID {
		return record, problem.New(problem.Conflict, api.ErrorCodeVersionConflict, "tax_id of contact %s changed during the issue", contact.ID)
	}
	organisation, err := accounts.GetOrganisation(ctx, tx, record.OrgID)
	if err != nil {
		return record, err
	}
	if err := checkIssuer(organisation, plan, record); err != nil {
		return record, err
	}
	record.Party, record.Issuer, record.HasMailbox = documents.NewParty(contact), newIssuer(organisation), plan.hasMailbox
	if err := documents.ApplyTaxes(ctx, tx, &record, s.Clock.Now()); err != nil {
		return record, err
	}
	if err := s.Documents.CheckWarnings(ctx, tx, plan.actor, &record, plan.request.AcknowledgedRuleIds); err != nil {
		return record, err
	}
	return record, s.checkAttempt(ctx, tx, Attempt{Actor: plan.actor, Request: plan.request, Record: record, Contact: contact})
}

func (s *Service) checkAttempt(ctx context.Context, tx pgx.Tx, attempt Attempt) error {
	for _, hook := range s.Hooks.BeforeNumbering {
		if err := hook(ctx, tx, attempt); err != nil {
			return err
		}
	}
	record := attempt.Record
	if record.DocType == api.DocumentTypeEExpense && record.SellerCode == nil {
		return problem.New(problem.Conflict, api.ErrorCodeSellerConfirmationRequired, "voucher %s has no verified SMS code", record.ID)
	}
	return record.CheckReferenceRates()
}

func (s *Service) assignNumber(ctx context.Context, tx pgx.Tx, plan issuePlan, lease store.SendLease, record *documents.Record) error {
	rowCount, err := store.New(tx).InsertLease(ctx, store.InsertLeaseParams(lease))
	if err != nil {
		return fmt.Errorf("insert lease of series %s: %w", lease.SeriesID, err)
	}
	if rowCount == 0 {
		return errLeaseTaken
	}
	// The time is read under the lease, so that dates never decrease within a series.
	issuedAt := s.Clock.Now()
	number, err := series.AllocateNumber(ctx, tx, plan.series, issuedAt)
	if err != nil {
		return err
	}
	record.SeriesKind, record.SeriesID, record.Number = &plan.series.Kind, &plan.series.ID, &number.Text
	record.IssuedBy, record.IssuedAt = &plan.actor.UserID, &issuedAt
	record.Status, record.SendState = api.DocumentStatusDraft, api.SendStateSending
	record.FailureCode, record.IntegratorMessage = nil, nil
	return s.Documents.SaveContent(ctx, tx, record)
}

// checkIssuer requires a tax ID, and for an electronic document the one that the integrator issues under.
func checkIssuer(organisation api.Organisation, plan issuePlan, record documents.Record) error {
	switch {
	case organisation.TaxID == "":
		return problem.New(problem.Conflict, api.ErrorCodeBusinessDetailsRequired, "organisation %s has no tax_id", organisation.ID)
	case record.IsElectronic() && organisation.TaxID != plan.account.TaxID:
		return problem.New(problem.Conflict, api.ErrorCodeIntegratorCompanyMismatch,
			"tax_id of organisation %s changed after its integrator was connected", organisation.ID)
	default:
		return nil
	}
}

func newIssuer(organisation api.Organisation) *api.DocumentParty {
	return &api.DocumentParty{
		Name:      organisation.Name,
		TaxID:     organisation.TaxID,
		TaxOffice: lo.EmptyableToPtr(organisation.TaxOffice),
		Address:   lo.EmptyableToPtr(organisation.Address),
		District:  lo.EmptyableToPtr(organisation.District),
		City:      lo.EmptyableToPtr(organisation.City),
	}
}
