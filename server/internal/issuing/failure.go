package issuing

import (
	"context"
	"errors"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/problem"
)

var (
	// transientCodes are the failures that a job retries.
	transientCodes = []api.ErrorCode{api.ErrorCodeIntegratorUnreachable, api.ErrorCodeSeriesBusy}
	// rejectionCodes are the integrator's failures that wait for the user.
	rejectionCodes = []api.ErrorCode{api.ErrorCodeIntegratorRejected, api.ErrorCodeIntegratorCredentialsRejected}
)

func matchProblem(err error, codes []api.ErrorCode) (*problem.Error, bool) {
	failure, ok := errors.AsType[*problem.Error](err)
	return failure, ok && slices.Contains(codes, failure.Code)
}

func ignoreTransientFailure(err error) error {
	if _, isTransient := matchProblem(err, transientCodes); isTransient {
		return nil
	}
	return err
}

// markDraftFailed records a failure that occurred before the document got a number, and ends its retries.
func (s *Service) markDraftFailed(ctx context.Context, command issueCommand, failure *problem.Error) error {
	return s.updateDraft(ctx, command, func(tx pgx.Tx, draft documents.Record) error {
		applyFailure(&draft, api.SendStateUnsent, failure)
		documents.ClearIssueRequest(&draft)
		return s.Documents.SaveEdit(ctx, tx, &draft)
	})
}

// scheduleRetry records a transient failure that occurred before the document got a number. It runs
// the checks first, so that the user answers their questions while the customer is still present.
func (s *Service) scheduleRetry(ctx context.Context, plan issuePlan, failure *problem.Error) error {
	return s.updateDraft(ctx, plan.issueCommand, func(tx pgx.Tx, draft documents.Record) error {
		// claimRetry has scheduled the next attempt.
		if plan.isAutomatic && draft.NextRetryAt != nil {
			return nil
		}
		// The hooks run again at the numbering, so their writes are rolled back here.
		savepoint, err := tx.Begin(ctx)
		if err != nil {
			return err
		}
		if err := s.finalizeDraft(ctx, savepoint, plan, &draft); err != nil {
			return err
		}
		if err := savepoint.Rollback(ctx); err != nil {
			return err
		}
		now := s.Clock.Now()
		applyFailure(&draft, api.SendStateUnsent, failure)
		documents.StoreIssueRequest(&draft, plan.actor.UserID, plan.request, now)
		draft.NextRetryAt = computeNextRetry(*draft.RequestedAt, now)
		return s.Documents.SaveContent(ctx, tx, &draft)
	})
}

func applyFailure(record *documents.Record, state api.SendState, failure *problem.Error) {
	message, _ := failure.Params[integrator.MessageParam].(string)
	record.Status, record.SendState = api.DocumentStatusFailed, state
	record.FailureCode, record.IntegratorMessage = &failure.Code, lo.EmptyableToPtr(message)
}
