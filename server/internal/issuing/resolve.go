package issuing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/issuing/store"
	"miyar.app/server/internal/mysoft"
	"miyar.app/server/internal/problem"
)

// maxArrivalDelay is the assumed longest time between a send that timed out and its acceptance.
const maxArrivalDelay = 5 * time.Minute

// ResolveSends determines the outcome of each send that timed out or whose server instance died.
func (s *Service) ResolveSends(ctx context.Context) error {
	leases, err := store.New(s.Pool).ListExpiredLeases(ctx, s.Clock.Now(), jobRowLimit)
	if err != nil {
		return fmt.Errorf("list expired leases: %w", err)
	}
	return processConcurrently(leases, func(lease store.SendLease) error { return s.resolveLease(ctx, lease) })
}

// resolveLease takes an expired lease over and determines the outcome of its document.
func (s *Service) resolveLease(ctx context.Context, expired store.SendLease) error {
	ctx = context.WithoutCancel(ctx)
	lease := s.newLease(expired.SeriesID, expired.DocumentID)
	if isHeld, err := replaceLease(ctx, s.Pool, expired, lease); err != nil || !isHeld {
		return err
	}
	record, err := documents.LoadRecord(ctx, s.Pool, lease.DocumentID)
	if err != nil {
		return err
	}
	account, err := s.getIssuerAccount(ctx, record)
	if failure, ok := errors.AsType[*problem.Error](err); ok {
		return s.recordOutcome(ctx, lease, record, outcome{state: api.SendStateUnknown, failure: failure})
	}
	if err != nil {
		return err
	}
	return s.recordOutcome(ctx, lease, record, s.resolveSend(ctx, account, record))
}

// resolveSend repeats a send that the integrator does not have. After the retry deadline the
// document's date is too old for that, so its number is released once no earlier send can arrive.
func (s *Service) resolveSend(ctx context.Context, account mysoft.Account, record documents.Record) outcome {
	result, isMissing := s.queryOutcome(ctx, account, record)
	timeSinceDeadline := s.Clock.Now().Sub(record.GetRetryDeadline())
	switch {
	case isMissing && timeSinceDeadline <= 0:
		return s.resendDocument(ctx, account, record)
	case isMissing && timeSinceDeadline > maxArrivalDelay:
		return outcome{state: api.SendStateRejected, failure: newRetryDeadlineError(record)}
	default:
		return result
	}
}

// resendDocument repeats a send with the same number and ETTN.
func (s *Service) resendDocument(ctx context.Context, account mysoft.Account, record documents.Record) outcome {
	resent := s.sendDocument(ctx, account, record)
	if resent.state != api.SendStateRejected {
		return resent
	}
	// The earlier send may have arrived in the meantime, which makes this one a duplicate.
	if result, isMissing := s.queryOutcome(ctx, account, record); !isMissing {
		return result
	}
	return resent
}

func (s *Service) queryOutcome(ctx context.Context, account mysoft.Account, record documents.Record) (result outcome, isMissing bool) {
	if _, err := s.Integrator.Client.GetStatus(ctx, account, newReference(record)); err != nil {
		return outcome{state: api.SendStateUnknown, failure: integrator.ConvertError(err)}, errors.Is(err, mysoft.ErrDocumentNotFound)
	}
	return outcome{state: api.SendStateAccepted}, false
}
