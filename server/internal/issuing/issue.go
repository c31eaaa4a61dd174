package issuing

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/issuing/store"
	"miyar.app/server/internal/problem"
)

// issueCommand is a user's request to issue one version of a draft.
type issueCommand struct {
	actor      access.Actor
	documentID uuid.UUID
	request    api.IssueRequest
	// isAutomatic is true when a job repeats the request that is stored on the draft.
	isAutomatic bool
}

// IssueDocument issues a draft or retries a failed document, and returns its resulting state. A
// failure of the integrator is part of that state. Any other problem leaves the document unchanged.
func (s *Service) IssueDocument(ctx context.Context, actor access.Actor, id uuid.UUID, request api.IssueRequest) (api.Document, error) {
	record, err := documents.GetRecord(ctx, s.Pool, actor, id)
	if err != nil {
		return api.Document{}, err
	}
	if err := problem.CheckVersion(request.ExpectedVersion, record.Version); err != nil {
		return api.Document{}, err
	}
	command := issueCommand{actor: actor, documentID: id, request: request}
	if record.Number == nil {
		err = s.issueDraft(ctx, command, record)
	} else {
		isOwnLease := func(lease store.SendLease) bool { return lease.DocumentID == id }
		err = s.waitForLease(ctx, *record.SeriesID, time.Now().Add(seriesWaitTimeout), isOwnLease)
	}
	if failure, ok := matchProblem(err, rejectionCodes); ok {
		err = s.markDraftFailed(ctx, command, failure)
	}
	if err := ignoreTransientFailure(err); err != nil {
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
	return ignoreTransientFailure(s.repeatIssueRequest(ctx, record))
}

// repeatIssueRequest runs the request that is stored on a draft. It returns a transient failure.
// Any other problem marks the draft as failed, for the user to resolve.
func (s *Service) repeatIssueRequest(ctx context.Context, draft documents.Record) error {
	command := issueCommand{actor: draft.NewJobActor(*draft.RequestedBy), documentID: draft.ID, request: *draft.IssueRequest, isAutomatic: true}
	if s.Clock.Now().After(draft.GetRetryDeadline()) {
		return s.markDraftFailed(ctx, command, newRetryDeadlineError(draft))
	}
	err := s.issueDraft(ctx, command, draft)
	if failure, ok := errors.AsType[*problem.Error](ignoreTransientFailure(err)); ok {
		return s.markDraftFailed(ctx, command, failure)
	}
	return err
}

// issueDraft returns a transient failure only after it has scheduled the retry.
func (s *Service) issueDraft(ctx context.Context, command issueCommand, draft documents.Record) error {
	plan, err := s.loadPlan(ctx, command, draft)
	if err != nil {
		return err
	}
	if err = s.selectSeries(ctx, &plan, draft); err == nil {
		err = s.waitAndSend(ctx, plan)
	}
	if failure, ok := matchProblem(err, transientCodes); ok {
		if err := s.scheduleRetry(ctx, plan, failure); err != nil {
			return err
		}
	}
	return err
}

// waitAndSend numbers and sends a draft as soon as its series has no unresolved send.
func (s *Service) waitAndSend(ctx context.Context, plan issuePlan) error {
	deadline := time.Now().Add(seriesWaitTimeout)
	queueContext, cancel := context.WithDeadlineCause(ctx, deadline, newSeriesBusyError(plan.series.ID))
	defer cancel()
	release, err := s.queues.acquireSemaphore(queueContext, plan.series.ID)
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
