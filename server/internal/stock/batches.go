package stock

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/idempotency"
	"miyar.app/server/internal/live"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/stock/store"
)

// Levels holds the stock of products in one branch, by product ID.
type Levels map[uuid.UUID]decimal.Decimal

// ApplyRows changes the levels row by row and returns the resulting stock of each row.
func (levels Levels) ApplyRows(rows []api.StockRow) []decimal.Decimal {
	resultingStocks := make([]decimal.Decimal, len(rows))
	for index, row := range rows {
		change := lo.Ternary(row.Direction == api.StockDirectionIn, row.Qty, row.Qty.Neg())
		levels[row.ProductID] = levels[row.ProductID].Add(change)
		resultingStocks[index] = levels[row.ProductID]
	}
	return resultingStocks
}

// CountNegative returns the number of products whose stock is below zero.
func (levels Levels) CountNegative() int {
	return lo.CountBy(lo.Values(levels), decimal.Decimal.IsNegative)
}

// CreateStockBatch writes all rows or none. Repeating the request returns the first result.
func (s *Service) CreateStockBatch(ctx context.Context, actor access.Actor, request api.NewStockBatch) (api.StockBatch, error) {
	if err := actor.CheckBranch(request.BranchID); err != nil {
		return api.StockBatch{}, err
	}
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.StockBatch, error) {
		// allow_negative is not content: a retry sets it when the lost first attempt lowered the stock.
		isReplay, err := idempotency.ClaimID(ctx, tx, actor.OrgID, request.ID, []any{request.BranchID, request.Rows})
		if err != nil {
			return api.StockBatch{}, err
		}
		if !isReplay {
			if err := s.insertManualBatch(ctx, tx, actor, request); err != nil {
				return api.StockBatch{}, err
			}
		}
		moves, err := listBatchMoves(ctx, tx, request.ID)
		return api.StockBatch{ID: request.ID, Moves: moves}, err
	})
}

func (s *Service) insertManualBatch(ctx context.Context, tx pgx.Tx, actor access.Actor, request api.NewStockBatch) error {
	if err := checkRows(ctx, tx, actor.OrgID, request.Rows); err != nil {
		return err
	}
	now := s.Clock.Now()
	levels, err := insertBatch(ctx, tx, actor.OrgID, request.Rows, store.InsertBatchParams{
		ID: request.ID, BranchID: request.BranchID, Source: string(api.StockMoveSourceManual), CreatedBy: actor.UserID, CreatedAt: now,
	})
	if errors.Is(err, errBatchExists) {
		return problem.NewIDConflict("stock batch", request.ID)
	}
	if err != nil {
		return err
	}
	if negativeCount := levels.CountNegative(); negativeCount > 0 && !lo.FromPtr(request.AllowNegative) {
		return problem.New(problem.Conflict, api.ErrorCodeStockNegative, "%d product(s) end below zero and allow_negative is not true", negativeCount)
	}
	return audit.RecordEvent(ctx, tx, actor, audit.Event{
		Action: api.AuditActionStockBatchCreated, SubjectID: request.ID, BranchID: request.BranchID, OccurredAt: now,
	})
}

// checkRows requires products of the organisation, and whole quantities of those counted by the piece.
func checkRows(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, rows []api.StockRow) error {
	products, err := GetProducts(ctx, tx, orgID, listProductIDs(rows))
	if err != nil {
		return err
	}
	for index, row := range rows {
		if products[row.ProductID].Unit == api.ProductUnitPiece && !row.Qty.IsInteger() {
			return problem.NewInvalidField(fmt.Sprintf("rows.%d.qty", index), api.FieldErrorCodeTooPrecise)
		}
	}
	return nil
}

var errBatchExists = errors.New("a stock batch with this ID, or this document and source, exists")

// insertBatch writes a batch with its moves and returns the resulting levels of its products.
func insertBatch(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, rows []api.StockRow, batch store.InsertBatchParams) (Levels, error) {
	queries, productIDs := store.New(tx), listProductIDs(rows)
	insertedCount, err := queries.InsertBatch(ctx, batch)
	if err != nil {
		return nil, fmt.Errorf("insert stock batch %s: %w", batch.ID, err)
	}
	if insertedCount == 0 {
		return nil, errBatchExists
	}
	levelRows, err := queries.LockLevels(ctx, batch.BranchID, productIDs)
	if err != nil {
		return nil, fmt.Errorf("lock the levels of stock batch %s: %w", batch.ID, err)
	}
	levels := Levels{}
	for _, row := range levelRows {
		levels[row.ProductID] = row.Stock
	}
	resultingStocks := levels.ApplyRows(rows)
	err = queries.InsertMoves(ctx, store.InsertMovesParams{
		BatchID:         batch.ID,
		BranchID:        batch.BranchID,
		ProductIds:      productIDs,
		Directions:      lo.Map(rows, func(row api.StockRow, _ int) string { return string(row.Direction) }),
		Quantities:      lo.Map(rows, func(row api.StockRow, _ int) decimal.Decimal { return row.Qty }),
		ResultingStocks: resultingStocks,
	})
	if err != nil {
		return nil, fmt.Errorf("insert the moves of stock batch %s: %w", batch.ID, err)
	}
	return levels, live.PublishEvent(ctx, tx, live.Event{Type: api.LiveEventTypeStockBatch, ID: batch.ID, OrgID: orgID, BranchID: batch.BranchID})
}

func listProductIDs(rows []api.StockRow) []uuid.UUID {
	return lo.Map(rows, func(row api.StockRow, _ int) uuid.UUID { return row.ProductID })
}
