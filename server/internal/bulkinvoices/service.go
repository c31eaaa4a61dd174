// Package bulkinvoices turns rows of buyer, amount and branch into invoices, and issues them in the background.
package bulkinvoices

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/bulkinvoices/store"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/issuing"
	"miyar.app/server/internal/jobs"
	"miyar.app/server/internal/problem"
)

// Service implements the bulk invoice operations.
type Service struct {
	Pool      *pgxpool.Pool
	Clock     clock.Clock
	Jobs      *jobs.Runner
	Documents *documents.Service
	Issuing   *issuing.Service
}

// GetBatch returns the rows of a batch that are in the actor's branches.
func (s *Service) GetBatch(ctx context.Context, actor access.Actor, id uuid.UUID) (api.BulkInvoice, error) {
	documentIDs, err := store.New(s.Pool).ListDocumentIDs(ctx, id, actor.BranchIDs)
	if err != nil {
		return api.BulkInvoice{}, fmt.Errorf("list rows of bulk invoice %s: %w", id, err)
	}
	if len(documentIDs) == 0 {
		return api.BulkInvoice{}, problem.NewNotFound("bulk invoice", id)
	}
	rows, err := s.Documents.ListItemsByID(ctx, documentIDs)
	return api.BulkInvoice{ID: id, Rows: rows}, err
}
