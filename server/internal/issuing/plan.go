package issuing

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/issuing/store"
	"miyar.app/server/internal/mysoft"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/series"
)

// issuePlan is what an issue determines before it waits for its series.
type issuePlan struct {
	issueCommand
	account mysoft.Account
	// contact has the tax ID for which hasMailbox holds.
	contact    api.Contact
	hasMailbox bool
	series     series.Series
}

// loadPlan returns the part of a plan that needs no call to the integrator.
func (s *Service) loadPlan(ctx context.Context, command issueCommand, draft documents.Record) (plan issuePlan, err error) {
	plan.issueCommand = command
	if plan.contact, err = contacts.GetContact(ctx, s.Pool, draft.OrgID, draft.ContactID); err != nil || !draft.IsElectronic() {
		return plan, err
	}
	plan.account, err = s.Integrator.GetAccount(ctx, draft.OrgID)
	return plan, err
}

// selectSeries completes a plan with the party's registration and the series that follows from it.
func (s *Service) selectSeries(ctx context.Context, plan *issuePlan, draft documents.Record) error {
	if !draft.IsPurchase() {
		registration, err := s.lookUpContact(ctx, draft.OrgID, plan.account, plan.contact)
		if err != nil {
			return err
		}
		plan.hasMailbox = registration.HasInvoiceMailbox
		if draft.DocType == api.DocumentTypeDispatch {
			plan.hasMailbox = registration.HasDespatchMailbox
		}
	}
	kind, err := resolveSeriesKind(draft, plan.hasMailbox)
	if err != nil {
		return err
	}
	plan.series, err = database.Transact(ctx, s.Pool, func(tx pgx.Tx) (series.Series, error) {
		return series.ResolveSeries(ctx, tx, draft.OrgID, draft.BranchID, kind, draft.ChosenSeriesID)
	})
	if err != nil || !draft.IsElectronic() {
		return err
	}
	_, err, _ = s.registrations.Do(plan.series.ID.String(), func() (any, error) {
		return nil, s.registerSeries(context.WithoutCancel(ctx), *plan)
	})
	return err
}

// resolveSeriesKind applies the law: a registered buyer gets an e-Invoice, and any other an e-Archive invoice.
func resolveSeriesKind(draft documents.Record, hasMailbox bool) (api.SeriesKind, error) {
	switch {
	case draft.DocType != api.DocumentTypeInvoice:
		return api.SeriesKind(draft.DocType), nil
	case hasMailbox && *draft.InvoiceType == api.InvoiceTypeEArchive:
		return "", problem.New(problem.Conflict, api.ErrorCodeBuyerRegistered, "invoice_type is e_archive, but the buyer is registered")
	case !hasMailbox && *draft.InvoiceType == api.InvoiceTypeEInvoice:
		return "", problem.New(problem.Conflict, api.ErrorCodeBuyerNotRegistered, "invoice_type is e_invoice, but the buyer is not registered")
	case hasMailbox:
		return api.SeriesKindEInvoice, nil
	default:
		return api.SeriesKindEArchive, nil
	}
}

// registerSeries adds the prefix at the integrator before the series' first send.
func (s *Service) registerSeries(ctx context.Context, plan issuePlan) error {
	queries := store.New(s.Pool)
	isRegistered, err := queries.IsSeriesRegistered(ctx, plan.series.ID)
	if err != nil {
		return fmt.Errorf("check registration of series %s: %w", plan.series.ID, err)
	}
	if isRegistered {
		return nil
	}
	err = s.Integrator.Client.RegisterSeries(ctx, plan.account, plan.series.Kind, plan.series.Prefix)
	if mysoft.IsRejection(err) {
		// The access key may lack this permission while the prefix exists. The send then decides.
		return nil
	}
	if err != nil {
		return integrator.ConvertError(err)
	}
	return queries.InsertRegisteredSeries(ctx, plan.series.ID)
}
