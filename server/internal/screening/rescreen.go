package screening

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"miyar.app/server/internal/database"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/screening/store"
)

const (
	batchSize = 500
	// workerCount overlaps one batch's queries with another's matching, and leaves CPU for requests.
	workerCount = 2
)

// RescreenCustomers screens every record whose result predates a change of the lists. Each batch
// commits on its own, so an interrupted run resumes and several instances share the work.
func (s *Service) RescreenCustomers(ctx context.Context) error {
	var workers errgroup.Group
	for range workerCount {
		workers.Go(func() error { return s.rescreenRemainingBatches(ctx) })
	}
	return workers.Wait()
}

func (s *Service) rescreenRemainingBatches(ctx context.Context) error {
	for {
		rowCount, err := database.Transact(ctx, s.Pool, func(tx pgx.Tx) (int, error) { return s.rescreenBatch(ctx, tx) })
		if err != nil {
			return fmt.Errorf("rescreen customers: %w", err)
		}
		if rowCount < batchSize {
			return nil
		}
	}
}

func (s *Service) rescreenBatch(ctx context.Context, tx pgx.Tx) (int, error) {
	snapshot, err := s.Sanctions.LoadSnapshot(ctx, tx)
	if err != nil {
		return 0, err
	}
	queries, generation := store.New(tx), snapshot.ComputeGeneration()
	rows, err := queries.LockOutdatedScreenings(ctx, generation, batchSize)
	if err != nil || len(rows) == 0 {
		return 0, err
	}
	unreadRows := lo.KeyBy(rows, func(row store.Screening) uuid.UUID { return row.VerificationID })
	records, err := s.Verifications.ListReadableRecords(ctx, tx, lo.Keys(unreadRows))
	if err != nil {
		return 0, err
	}
	var customers []customer
	for _, record := range records {
		row := unreadRows[record.ID]
		if _, err := decryptMatches(record, row); !errors.Is(err, keys.ErrCorrupt) {
			customers = append(customers, customer{record: record, row: row})
			delete(unreadRows, record.ID)
		}
	}
	// An erased or corrupt record keeps its last result and that result's date.
	if err := queries.MarkSkipped(ctx, generation, lo.Keys(unreadRows)); err != nil {
		return 0, err
	}
	return len(rows), s.screenCustomers(ctx, tx, snapshot, customers)
}
