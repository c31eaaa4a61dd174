package issuing

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/issuing/store"
	"miyar.app/server/internal/rates"
	"miyar.app/server/internal/series"
	"miyar.app/server/internal/stock"
)

func (s *Service) recordOutcome(ctx context.Context, lease store.SendLease, record documents.Record, result outcome) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := database.LockID(ctx, tx, record.ID); err != nil {
			return err
		}
		return s.applyOutcome(ctx, tx, lease, record, result)
	})
}

// applyOutcome ends the lease and stores the result. Only the lease's holder changes a numbered
// document that is not yet accepted, so record is current unless the lease was taken over.
func (s *Service) applyOutcome(ctx context.Context, tx pgx.Tx, lease store.SendLease, record documents.Record, result outcome) error {
	actor := record.NewJobActor(*record.IssuedBy)
	movement, err := s.lockContactAndMovement(ctx, tx, record)
	if err != nil {
		return err
	}
	if isHeld, err := s.endLease(ctx, tx, lease, result.state); err != nil || !isHeld {
		return err
	}
	if result.onLeaseEnd != nil {
		result.onLeaseEnd()
	}
	record.NextRetryAt = nil
	if result.state == api.SendStateAccepted {
		return s.acceptDocument(ctx, tx, actor, record, movement)
	}
	applyFailure(&record, result.state, result.failure)
	if result.state == api.SendStateUnknown {
		record.NextRetryAt = computeNextRetry(*record.IssuedAt, s.Clock.Now())
		return s.Documents.SaveState(ctx, tx, record)
	}
	if err := series.ReleaseNumber(ctx, tx, lease.SeriesID, *record.Number); err != nil {
		return err
	}
	record.SeriesKind, record.SeriesID, record.Number, record.IssuedBy, record.IssuedAt = nil, nil, nil, nil, nil
	return s.Documents.SaveEdit(ctx, tx, &record)
}

func (s *Service) lockContactAndMovement(ctx context.Context, tx pgx.Tx, record documents.Record) (documents.BankMovement, error) {
	if _, err := contacts.LockContact(ctx, tx, record.OrgID, record.ContactID); err != nil {
		return documents.BankMovement{}, err
	}
	return s.Documents.LockMovement(ctx, tx, record)
}

func (s *Service) acceptDocument(ctx context.Context, tx pgx.Tx, actor access.Actor, record documents.Record, movement documents.BankMovement) error {
	record.Status, record.SendState = api.DocumentStatusIssued, api.SendStateAccepted
	record.FailureCode, record.IntegratorMessage = nil, nil
	if record.IsElectronic() {
		record.DeliveryStatus, record.NextCheckAt = new(api.DeliveryStatusPending), new(s.Clock.Now())
	}
	if err := s.Documents.SaveState(ctx, tx, record); err != nil {
		return err
	}
	if err := s.Documents.RecordEvent(ctx, tx, actor, api.AuditActionDocumentIssued, record); err != nil {
		return err
	}
	// The goods of a dispatch note leave stock with their invoice.
	if record.DocType == api.DocumentTypeDispatch {
		return nil
	}
	err := contacts.PostDocumentEntry(ctx, tx, contacts.DocumentEntry{
		OrgID: record.OrgID, BranchID: record.BranchID, ContactID: record.ContactID, DocumentID: record.ID, UserID: actor.UserID,
		Kind: api.AccountEntryKind(record.DocType), Number: *record.Number,
		Amount: record.SumLines().PayableAmount, BankAmount: movement.Amount.Abs(), PostedAt: *record.IssuedAt,
	})
	if err != nil {
		return err
	}
	if err := moveStock(ctx, tx, record); err != nil {
		return err
	}
	return recordTrades(ctx, tx, record)
}

func moveStock(ctx context.Context, tx pgx.Tx, record documents.Record) error {
	direction := lo.Ternary(record.IsPurchase(), api.StockDirectionIn, api.StockDirectionOut)
	return stock.MoveForDocument(ctx, tx, stock.DocumentMove{
		OrgID: record.OrgID, BranchID: record.BranchID, DocumentID: record.ID, UserID: *record.IssuedBy,
		Number: *record.Number, MovedAt: *record.IssuedAt,
		Rows: lo.Map(record.Lines, func(line documents.Line, _ int) api.StockRow {
			return api.StockRow{ProductID: line.ProductID, Direction: direction, Qty: documents.GetQuantity(line)}
		}),
	})
}

// recordTrades stores the first rate of each metal. The fixed order of the metals avoids deadlocks.
func recordTrades(ctx context.Context, tx pgx.Tx, record documents.Record) error {
	for _, metal := range []api.Metal{api.MetalGold, api.MetalSilver} {
		line, ok := lo.Find(record.Lines, func(line documents.Line) bool {
			return line.Metal == metal && line.PureRate != nil && line.Purity.IsPositive()
		})
		if !ok {
			continue
		}
		side := lo.Ternary(record.IsPurchase(), api.TradeSidePurchase, api.TradeSideSale)
		trade := rates.Trade{Side: side, Metal: metal, PureRate: *line.PureRate, TradedAt: *record.IssuedAt}
		if line.PieceCount == nil {
			trade.ProductID = &line.ProductID
		}
		if err := rates.RecordTrade(ctx, tx, record.OrgID, trade); err != nil {
			return err
		}
	}
	return nil
}
