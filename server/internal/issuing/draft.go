package issuing

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/problem"
)

// errSuperseded reports that a concurrent request has numbered the draft, or has ended the retries that a job runs.
var errSuperseded = errors.New("issue request is superseded")

func ignoreSuperseded(err error) error {
	if errors.Is(err, errSuperseded) {
		return nil
	}
	return err
}

// lockDraft returns the draft only if the command still applies to it.
func lockDraft(ctx context.Context, tx pgx.Tx, command issueCommand) (documents.Record, error) {
	draft, err := documents.LockRecord(ctx, tx, command.actor, command.documentID)
	switch {
	case command.isAutomatic && problem.HasCode(err, api.ErrorCodeNotFound):
		return draft, errSuperseded
	case err != nil:
		return draft, err
	case draft.Number != nil:
		return draft, errSuperseded
	case command.isAutomatic && (draft.IssueRequest == nil || draft.Version != command.request.ExpectedVersion):
		return draft, errSuperseded
	default:
		return draft, problem.CheckVersion(command.request.ExpectedVersion, draft.Version)
	}
}

// updateDraft runs update in a transaction on the locked draft, unless the command is superseded.
func (s *Service) updateDraft(ctx context.Context, command issueCommand, update func(pgx.Tx, documents.Record) error) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		draft, err := lockDraft(ctx, tx, command)
		if err != nil {
			return ignoreSuperseded(err)
		}
		return update(tx, draft)
	})
}

// finalizeDraft refreshes the party, issuer and taxes of a locked draft, and runs every check.
func (s *Service) finalizeDraft(ctx context.Context, tx pgx.Tx, plan issuePlan, draft *documents.Record) error {
	contact, err := contacts.LockContact(ctx, tx, draft.OrgID, draft.ContactID)
	if err != nil {
		return err
	}
	if contact.TaxID != plan.contact.TaxID {
		return problem.New(problem.Conflict, api.ErrorCodeVersionConflict, "tax_id of contact %s changed during the issue", contact.ID)
	}
	organisation, err := accounts.GetOrganisation(ctx, tx, draft.OrgID)
	if err != nil {
		return err
	}
	if err := checkIssuer(organisation, plan, *draft); err != nil {
		return err
	}
	draft.Party, draft.Issuer, draft.HasMailbox = documents.NewParty(contact), newIssuer(organisation), plan.hasMailbox
	// A document that waits past midnight keeps the rates of the day of its sale.
	if err := documents.ApplyTaxes(ctx, tx, draft, lo.FromPtrOr(draft.RequestedAt, s.Clock.Now())); err != nil {
		return err
	}
	if err := s.Documents.CheckWarnings(ctx, tx, plan.actor, draft, plan.request.AcknowledgedRuleIds); err != nil {
		return err
	}
	return s.checkAttempt(ctx, tx, Attempt{Actor: plan.actor, Request: plan.request, Record: *draft, Contact: contact})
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
