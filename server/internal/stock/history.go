package stock

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/paging"
	"miyar.app/server/internal/stock/store"
)

// ListStockMoves returns one page of a product's moves in the selected branches, newest first.
func (s *Service) ListStockMoves(ctx context.Context, actor access.Actor, productID uuid.UUID, params api.ListStockMovesParams) (api.StockMovePage, error) {
	if _, err := getProduct(ctx, s.Pool, actor, productID); err != nil {
		return api.StockMovePage{}, err
	}
	branchIDs, err := actor.SelectBranches(params.BranchID)
	if err != nil {
		return api.StockMovePage{}, err
	}
	page, err := paging.ParseRequest(params.Cursor, params.Limit, int64(math.MaxInt64))
	if err != nil {
		return api.StockMovePage{}, err
	}
	queries := store.New(s.Pool)
	moveIDs, err := queries.ListMoveIDs(ctx, store.ListMoveIDsParams{
		ProductID: productID, BranchIds: branchIDs, AfterSequenceNo: page.After, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.StockMovePage{}, fmt.Errorf("list move IDs of product %s: %w", productID, err)
	}
	rows, err := queries.ListMoves(ctx, moveIDs, nil)
	if err != nil {
		return api.StockMovePage{}, fmt.Errorf("list moves of product %s: %w", productID, err)
	}
	slices.Reverse(rows)
	rows, nextCursor := paging.SplitPage(page, rows, func(row store.ListMovesRow) int64 { return row.SequenceNo })
	return api.StockMovePage{Items: convertMoves(rows), NextCursor: nextCursor}, nil
}

func listBatchMoves(ctx context.Context, tx pgx.Tx, batchID uuid.UUID) ([]api.StockMove, error) {
	rows, err := store.New(tx).ListMoves(ctx, nil, &batchID)
	if err != nil {
		return nil, fmt.Errorf("list moves of stock batch %s: %w", batchID, err)
	}
	return convertMoves(rows), nil
}

func convertMoves(rows []store.ListMovesRow) []api.StockMove {
	return lo.Map(rows, func(row store.ListMovesRow, _ int) api.StockMove {
		return api.StockMove{
			ID:             row.ID,
			BatchID:        row.BatchID,
			BranchID:       row.BranchID,
			ProductID:      row.ProductID,
			Direction:      api.StockDirection(row.Direction),
			Qty:            row.Qty,
			ResultingStock: row.ResultingStock,
			Source:         api.StockMoveSource(row.Source),
			DocumentID:     row.DocumentID,
			DocumentNumber: row.DocumentNumber,
			CreatedAt:      row.CreatedAt,
			CreatedByName:  row.CreatedByName,
		}
	})
}
