package issuing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/issuing/store"
	"miyar.app/server/internal/mysoft"
	"miyar.app/server/internal/problem"
)

// maxArrivalDelay is how long a send that timed out is assumed to take at most to reach the integrator's outbox.
const maxArrivalDelay = 5 * time.Minute

// outcome is the result of a send: accepted, rejected or unknown. The last two have a failure.
type outcome struct {
	state   api.SendState
	failure *problem.Error
	// onLeaseEnd, if set, runs before the outcome is committed. The series' next issue can then run
	// its checks concurrently, and its own lease insert waits for that commit.
	onLeaseEnd func()
}

func (s *Service) sendDocument(ctx context.Context, account mysoft.Account, record documents.Record) outcome {
	err := s.Integrator.Client.SendDocument(ctx, account, s.buildPayload(record))
	switch {
	case err == nil:
		return outcome{state: api.SendStateAccepted}
	case mysoft.IsRejection(err) || errors.Is(err, mysoft.ErrCredentialsRejected):
		return outcome{state: api.SendStateRejected, failure: integrator.ConvertError(err)}
	default:
		return outcome{state: api.SendStateUnknown, failure: integrator.ConvertError(err)}
	}
}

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
	account, err := s.Integrator.GetAccount(ctx, record.OrgID)
	if failure, ok := errors.AsType[*problem.Error](err); ok {
		return s.recordOutcome(ctx, lease, record, outcome{state: api.SendStateUnknown, failure: failure})
	}
	if err != nil {
		return err
	}
	return s.recordOutcome(ctx, lease, record, s.resendDocument(ctx, account, record))
}

// resendDocument repeats a send, with the same number and ETTN, unless the integrator has the document.
// After the retry deadline its date is too old, so its number is released instead.
func (s *Service) resendDocument(ctx context.Context, account mysoft.Account, record documents.Record) outcome {
	if result, isMissing := s.queryOutcome(ctx, account, record); !isMissing {
		return result
	}
	if timeSinceDeadline := s.Clock.Now().Sub(record.GetRetryDeadline()); timeSinceDeadline > 0 {
		state := lo.Ternary(timeSinceDeadline > maxArrivalDelay, api.SendStateRejected, api.SendStateUnknown)
		return outcome{state: state, failure: newRetryDeadlineError(record)}
	}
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
