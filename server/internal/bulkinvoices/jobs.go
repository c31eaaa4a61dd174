package bulkinvoices

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"miyar.app/server/internal/bulkinvoices/store"
)

const (
	issueTaskType = "bulk_invoices:issue"
	stallTimeout  = time.Minute
	// branchConcurrency lets the next rows look up their buyers while one row holds the series.
	branchConcurrency = 3
)

// RegisterJobs registers the task that issues a batch, and the one that restarts a stalled batch.
func (s *Service) RegisterJobs() {
	s.Jobs.HandleTask(issueTaskType, func(ctx context.Context, argument string) error {
		id, err := uuid.Parse(argument)
		if err != nil {
			return fmt.Errorf("parse bulk invoice ID %q: %w", argument, err)
		}
		return s.IssueBatch(ctx, id)
	})
	s.Jobs.ScheduleTask("bulk_invoices:resume", stallTimeout/2, s.ResumeStalledBatches)
}

// IssueBatch issues the queued rows of a batch. Branches proceed in parallel, since each has its own series.
func (s *Service) IssueBatch(ctx context.Context, id uuid.UUID) error {
	rows, err := store.New(s.Pool).ListQueuedRows(ctx, id)
	if err != nil {
		return fmt.Errorf("list queued rows of bulk invoice %s: %w", id, err)
	}
	var group errgroup.Group
	for _, branchRows := range lo.GroupBy(rows, func(row store.ListQueuedRowsRow) uuid.UUID { return row.BranchID }) {
		group.Go(func() error { return s.issueRows(ctx, branchRows) })
	}
	return group.Wait()
}

func (s *Service) issueRows(ctx context.Context, rows []store.ListQueuedRowsRow) error {
	var group errgroup.Group
	group.SetLimit(branchConcurrency)
	for _, row := range rows {
		group.Go(func() error { return s.Issuing.IssueQueuedDocument(ctx, row.ID) })
	}
	return group.Wait()
}

// ResumeStalledBatches enqueues the batches whose task was lost.
func (s *Service) ResumeStalledBatches(ctx context.Context) error {
	ids, err := store.New(s.Pool).ListStalledBatches(ctx, s.Clock.Now().Add(-stallTimeout))
	if err != nil {
		return fmt.Errorf("list stalled bulk invoices: %w", err)
	}
	for _, id := range ids {
		s.Jobs.EnqueueTask(ctx, issueTaskType, id.String())
	}
	return nil
}
