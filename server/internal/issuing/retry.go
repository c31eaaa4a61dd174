package issuing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/issuing/store"
	"miyar.app/server/internal/problem"
)

const (
	minRetryDelay = 10 * time.Second
	maxRetryDelay = 5 * time.Minute
)

// computeNextRetry waits for half of the time that has elapsed, so the delays grow exponentially.
func computeNextRetry(firstAttemptAt, now time.Time) *time.Time {
	return new(now.Add(lo.Clamp(now.Sub(firstAttemptAt)/2, minRetryDelay, maxRetryDelay)))
}

func newRetryDeadlineError(record documents.Record) *problem.Error {
	return problem.New(problem.Conflict, api.ErrorCodeRetryDeadlineExceeded,
		"document %s was not accepted by its retry_deadline %s", record.ID, record.GetRetryDeadline())
}

// RetryDrafts issues the documents that had a transient failure before they got a number.
func (s *Service) RetryDrafts(ctx context.Context) error {
	branchIDs, err := store.New(s.Pool).ListBranchesToRetry(ctx, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("list branches with drafts to retry: %w", err)
	}
	return processConcurrently(branchIDs, func(branchID uuid.UUID) error { return s.retryBranchDrafts(ctx, branchID) })
}

// retryBranchDrafts stops at the first transient failure, so an outage costs one attempt per branch and run.
func (s *Service) retryBranchDrafts(ctx context.Context, branchID uuid.UUID) error {
	ids, err := store.New(s.Pool).ListDraftsToRetry(ctx, store.ListDraftsToRetryParams{BranchID: branchID, Now: s.Clock.Now(), RowLimit: jobRowLimit})
	if err != nil {
		return fmt.Errorf("list drafts to retry in branch %s: %w", branchID, err)
	}
	for _, id := range ids {
		if err := s.retryDraft(ctx, id); err != nil {
			return fmt.Errorf("retry document %s: %w", id, err)
		}
	}
	return nil
}

func (s *Service) retryDraft(ctx context.Context, id uuid.UUID) error {
	draft, err := s.claimRetry(ctx, id)
	if err != nil {
		return ignoreSuperseded(err)
	}
	return s.repeatIssueRequest(ctx, draft)
}

// claimRetry schedules the next attempt before this one starts, so that another instance skips the
// draft and a crash only delays it.
func (s *Service) claimRetry(ctx context.Context, id uuid.UUID) (documents.Record, error) {
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (documents.Record, error) {
		if err := database.LockID(ctx, tx, id); err != nil {
			return documents.Record{}, err
		}
		draft, err := documents.LoadRecord(ctx, tx, id)
		now := s.Clock.Now()
		switch {
		case database.IsNoRows(err):
			return draft, errSuperseded
		case err != nil:
			return draft, err
		case draft.Number != nil || draft.NextRetryAt == nil || draft.NextRetryAt.After(now):
			return draft, errSuperseded
		}
		draft.NextRetryAt = computeNextRetry(*draft.RequestedAt, now)
		return draft, s.Documents.SaveState(ctx, tx, draft)
	})
}
