package stock

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/stock/store"
)

// DocumentMove is the stock change of an issued document.
type DocumentMove struct {
	OrgID      uuid.UUID
	BranchID   uuid.UUID
	DocumentID uuid.UUID
	UserID     uuid.UUID
	Number     string
	Rows       []api.StockRow
	MovedAt    time.Time
}

// MoveForDocument moves a document's stock, once. The result may be negative, because the integrator
// has already accepted the document.
func MoveForDocument(ctx context.Context, tx pgx.Tx, move DocumentMove) error {
	return insertDocumentBatch(ctx, tx, move, api.StockMoveSourceDocument)
}

// ReverseDocumentMove writes the opposite of whatever MoveForDocument wrote for a document, once.
func ReverseDocumentMove(ctx context.Context, tx pgx.Tx, orgID, documentID, userID uuid.UUID, reversedAt time.Time) error {
	batch, err := store.New(tx).GetDocumentBatch(ctx, orgID, documentID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get the stock batch of document %s: %w", documentID, err)
	}
	moves, err := listBatchMoves(ctx, tx, batch.ID)
	if err != nil {
		return err
	}
	oppositeRows := lo.Map(moves, func(move api.StockMove, _ int) api.StockRow {
		direction := lo.Ternary(move.Direction == api.StockDirectionIn, api.StockDirectionOut, api.StockDirectionIn)
		return api.StockRow{ProductID: move.ProductID, Direction: direction, Qty: move.Qty}
	})
	return insertDocumentBatch(ctx, tx, DocumentMove{
		OrgID: orgID, BranchID: batch.BranchID, DocumentID: documentID, UserID: userID,
		Number: lo.FromPtr(batch.DocumentNumber), Rows: oppositeRows, MovedAt: reversedAt,
	}, api.StockMoveSourceCancellation)
}

func insertDocumentBatch(ctx context.Context, tx pgx.Tx, move DocumentMove, source api.StockMoveSource) error {
	_, err := insertBatch(ctx, tx, move.OrgID, move.Rows, store.InsertBatchParams{
		ID: uuid.New(), BranchID: move.BranchID, Source: string(source),
		DocumentID: &move.DocumentID, DocumentNumber: &move.Number, CreatedBy: move.UserID, CreatedAt: move.MovedAt,
	})
	if errors.Is(err, errBatchExists) {
		return nil
	}
	return err
}
