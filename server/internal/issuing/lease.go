package issuing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/issuing/store"
	"miyar.app/server/internal/problem"
)

const (
	leasePollInterval = 20 * time.Millisecond
	seriesWaitTimeout = time.Minute
	// maxCallsPerLease is a status query, a send and a second status query.
	maxCallsPerLease = 3
	leaseMargin      = 10 * time.Second
)

// errLeaseTaken reports that the series has an unresolved send.
var errLeaseTaken = errors.New("send lease is taken")

func newSeriesBusyError(seriesID uuid.UUID) error {
	return problem.New(problem.Conflict, api.ErrorCodeSeriesBusy, "series %s has an unresolved send", seriesID)
}

func (s *Service) newLease(seriesID, documentID uuid.UUID) store.SendLease {
	duration := maxCallsPerLease*s.Integrator.Client.Settings.Timeout + leaseMargin
	return store.SendLease{SeriesID: seriesID, DocumentID: documentID, Token: uuid.New(), ExpiresAt: s.Clock.Now().Add(duration)}
}

// waitForLease returns when the series has no lease for which isBlocking is true. It makes one
// attempt to resolve an expired lease, and reports series_busy after that or at the deadline.
func (s *Service) waitForLease(ctx context.Context, seriesID uuid.UUID, deadline time.Time, isBlocking func(store.SendLease) bool) error {
	hasAttemptedResolution := false
	for time.Now().Before(deadline) {
		lease, err := store.New(s.Pool).GetLease(ctx, seriesID)
		switch {
		case database.IsNoRows(err):
			return nil
		case err != nil:
			return fmt.Errorf("get lease of series %s: %w", seriesID, err)
		case !isBlocking(lease):
			return nil
		case lease.ExpiresAt.After(s.Clock.Now()):
			time.Sleep(leasePollInterval)
		case hasAttemptedResolution:
			return newSeriesBusyError(seriesID)
		default:
			hasAttemptedResolution = true
			if err := s.resolveLease(ctx, lease); err != nil {
				return err
			}
		}
	}
	return newSeriesBusyError(seriesID)
}

// replaceLease is a compare-and-swap on the token. It reports false if previous is no longer current.
func replaceLease(ctx context.Context, db database.Querier, previous, next store.SendLease) (bool, error) {
	rowCount, err := store.New(db).ReplaceLease(ctx, store.ReplaceLeaseParams{
		SeriesID: previous.SeriesID, PreviousToken: previous.Token, Token: next.Token, ExpiresAt: next.ExpiresAt,
	})
	if err != nil {
		return false, fmt.Errorf("replace lease of series %s: %w", previous.SeriesID, err)
	}
	return rowCount > 0, nil
}

// endLease frees the series, or after an unknown outcome leaves the lease expired for the next
// attempt. It reports false if another instance has taken the lease over.
func (s *Service) endLease(ctx context.Context, db database.Querier, lease store.SendLease, state api.SendState) (bool, error) {
	if state == api.SendStateUnknown {
		expired := lease
		expired.ExpiresAt = s.Clock.Now()
		return replaceLease(ctx, db, lease, expired)
	}
	rowCount, err := store.New(db).DeleteLease(ctx, lease.SeriesID, lease.Token)
	if err != nil {
		return false, fmt.Errorf("delete lease of series %s: %w", lease.SeriesID, err)
	}
	return rowCount > 0, nil
}
