package issuing

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/issuing/store"
	"miyar.app/server/internal/problem"
)

// retryableCodes mark the document as failed. Any other problem is the user's to correct, and leaves it unchanged.
var retryableCodes = []api.ErrorCode{
	api.ErrorCodeIntegratorUnreachable, api.ErrorCodeIntegratorRejected,
	api.ErrorCodeIntegratorCredentialsRejected, api.ErrorCodeSeriesBusy,
}

// IssueDocument issues a draft or retries a failed document, and returns its resulting state.
func (s *Service) IssueDocument(ctx context.Context, actor access.Actor, id uuid.UUID, request api.IssueRequest) (api.Document, error) {
	record, err := documents.GetRecord(ctx, s.Pool, actor, id)
	if err != nil {
		return api.Document{}, err
	}
	if err := problem.CheckVersion(request.ExpectedVersion, record.Version); err != nil {
		return api.Document{}, err
	}
	if record.Number == nil {
		err = s.issueDraft(ctx, actor, record, request)
	} else {
		isOwnLease := func(lease store.SendLease) bool { return lease.DocumentID == id }
		err = s.waitForLease(ctx, *record.SeriesID, time.Now().Add(seriesWaitTimeout), isOwnLease)
	}
	if failure, ok := errors.AsType[*problem.Error](err); ok && slices.Contains(retryableCodes, failure.Code) {
		err = s.markDraftFailed(ctx, actor, id, failure)
	}
	if err != nil {
		return api.Document{}, err
	}
	return s.Documents.GetDocument(ctx, actor, id)
}

// IssueQueuedDocument issues a document for the user who queued it. Every problem marks it as failed.
func (s *Service) IssueQueuedDocument(ctx context.Context, id uuid.UUID) error {
	record, err := documents.LoadRecord(ctx, s.Pool, id)
	if err != nil || record.SendState != api.SendStateQueued {
		return err
	}
	actor := record.NewJobActor(record.CreatedBy)
	err = s.issueDraft(ctx, actor, record, api.IssueRequest{ExpectedVersion: record.Version})
	if failure, ok := errors.AsType[*problem.Error](err); ok {
		return s.markDraftFailed(ctx, actor, id, failure)
	}
	return err
}

func (s *Service) issueDraft(ctx context.Context, actor access.Actor, draft documents.Record, request api.IssueRequest) error {
	plan, err := s.planIssue(ctx, actor, draft, request)
	if err != nil {
		return err
	}
	deadline := time.Now().Add(seriesWaitTimeout)
	queueContext, cancel := context.WithDeadlineCause(ctx, deadline, newSeriesBusyError(plan.series.ID))
	defer cancel()
	release, err := s.queues.acquire(queueContext, plan.series.ID)
	if err != nil {
		return err
	}
	defer release()

	for {
		if err := s.numberAndSend(ctx, plan, release); !errors.Is(err, errLeaseTaken) {
			return err
		}
		if err := s.waitForLease(ctx, plan.series.ID, deadline, func(store.SendLease) bool { return true }); err != nil {
			return err
		}
	}
}

// markDraftFailed records a failure that occurred before the document got a number.
func (s *Service) markDraftFailed(ctx context.Context, actor access.Actor, id uuid.UUID, failure *problem.Error) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		record, err := documents.LockRecord(ctx, tx, actor, id)
		if err != nil || record.Number != nil {
			return err
		}
		applyFailure(&record, api.SendStateUnsent, failure)
		return s.Documents.SaveEdit(ctx, tx, &record)
	})
}

func applyFailure(record *documents.Record, state api.SendState, failure *problem.Error) {
	message, _ := failure.Params[integrator.MessageParam].(string)
	record.Status, record.SendState = api.DocumentStatusFailed, state
	record.FailureCode, record.IntegratorMessage = &failure.Code, lo.EmptyableToPtr(message)
}
