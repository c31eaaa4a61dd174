package bulkinvoices

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/bulkinvoices/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/gold"
	"miyar.app/server/internal/idempotency"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/rules"
	"miyar.app/server/internal/stock"
)

// CreateBatch stores all rows as queued invoices, or none. Repeating the request returns that batch.
func (s *Service) CreateBatch(ctx context.Context, actor access.Actor, request api.NewBulkInvoice) (api.BulkInvoice, error) {
	content := request
	content.AcknowledgedRuleIds = nil
	isReplay, err := database.Transact(ctx, s.Pool, func(tx pgx.Tx) (bool, error) {
		isReplay, err := idempotency.ClaimID(ctx, tx, actor.OrgID, request.ID, content)
		if err != nil || isReplay {
			return isReplay, err
		}
		// One batch per organisation at a time, because each locks its bank movements in row order.
		if err := database.LockName(ctx, tx, actor.OrgID, "bulk_invoices"); err != nil {
			return false, err
		}
		return false, s.insertBatch(ctx, tx, actor, request)
	})
	if err != nil {
		return api.BulkInvoice{}, err
	}
	if !isReplay {
		s.Jobs.EnqueueTask(ctx, issueTaskType, request.ID.String())
	}
	return s.GetBatch(ctx, actor, request.ID)
}

func (s *Service) insertBatch(ctx context.Context, tx pgx.Tx, actor access.Actor, request api.NewBulkInvoice) error {
	drafts, err := s.buildDrafts(ctx, tx, actor, request)
	if err != nil {
		return err
	}
	warnings, err := s.Documents.MatchWarnings(ctx, tx, actor, drafts...)
	if err != nil {
		return err
	}
	if err := rules.CheckAcknowledged(warnings, lo.FromPtr(request.AcknowledgedRuleIds)); err != nil {
		return err
	}
	for _, draft := range drafts {
		if err := draft.CheckReferenceRates(); err != nil {
			return err
		}
		draft.SendState = api.SendStateQueued
		documents.StoreIssueRequest(&draft, actor.UserID, api.IssueRequest{ExpectedVersion: draft.Version}, s.Clock.Now())
		if err := s.Documents.InsertDraft(ctx, tx, actor, &draft); err != nil {
			return err
		}
	}
	return store.New(tx).InsertRows(ctx, request.ID, lo.Map(drafts, func(draft documents.Record, _ int) uuid.UUID { return draft.ID }))
}

func (s *Service) buildDrafts(ctx context.Context, tx pgx.Tx, actor access.Actor, request api.NewBulkInvoice) ([]documents.Record, error) {
	products, err := stock.GetProducts(ctx, tx, actor.OrgID, []uuid.UUID{request.ProductID})
	if err != nil {
		return nil, err
	}
	product := products[request.ProductID]
	if product.Unit != api.ProductUnitGram || !product.Purity.IsPositive() {
		return nil, problem.NewInvalidField("product_id", api.FieldErrorCodeInvalid)
	}
	drafts := make([]documents.Record, len(request.Rows))
	for index, row := range request.Rows {
		grams := gold.DeriveGrams(row.Amount, product.Purity, request.PureRate)
		if !grams.IsPositive() || grams.GreaterThan(gold.MaxGrams) {
			code := lo.Ternary(grams.IsPositive(), api.FieldErrorCodeTooLarge, api.FieldErrorCodeTooSmall)
			return nil, problem.NewInvalidField(fmt.Sprintf("rows.%d.amount", index), code)
		}
		line := api.DocumentLineFields{
			ProductID: product.ID, Grams: &grams, Purity: product.Purity, PureRate: &request.PureRate,
			UnitPrice: new(gold.DeriveUnitPrice(row.Amount, grams)), GramMode: new(api.GramModeRate),
		}
		drafts[index], err = s.Documents.BuildDraft(ctx, tx, actor, api.NewDocument{
			ID: uuid.New(), DocType: api.DocumentTypeInvoice, BankMovementID: row.BankMovementID,
			AcknowledgedRuleIds: request.AcknowledgedRuleIds,
			Fields: api.DocumentFields{
				BranchID: row.BranchID, ContactID: row.ContactID, PaymentMethod: &request.PaymentMethod, Lines: []api.DocumentLineFields{line},
			},
		})
		if err != nil {
			return nil, err
		}
	}
	return drafts, nil
}
