// Package ratelimit counts requests in PostgreSQL, so that a limit holds across server instances.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/ratelimit/store"
)

// Limit allows each subject MaxCount requests in a window that starts at its first request.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// Usage is the state of one subject's counter. RemainingCount is negative beyond the limit.
type Usage struct {
	RemainingCount int
	ResetDelay     time.Duration
}

// CountRequest counts one request of the subject and returns an error when it exceeds the limit.
func (l Limit) CountRequest(ctx context.Context, db database.Querier, subject string, now time.Time) error {
	usage, err := l.RecordRequest(ctx, db, subject, now)
	if usage.RemainingCount < 0 {
		return problem.New(problem.RateLimited, api.ErrorCodeRateLimited,
			"limit %s allows %d requests per %s", l.Name, l.MaxCount, l.Window).WithRetryAfter(usage.ResetDelay)
	}
	return err
}

// RecordRequest counts one request of the subject and leaves the decision to the caller.
func (l Limit) RecordRequest(ctx context.Context, db database.Querier, subject string, now time.Time) (Usage, error) {
	row, err := store.New(db).CountRequest(ctx, store.CountRequestParams{
		Name: l.Name, Subject: subject, Now: now, ResetsAt: now.Add(l.Window),
	})
	if err != nil {
		return Usage{}, fmt.Errorf("count request for limit %s: %w", l.Name, err)
	}
	return Usage{RemainingCount: l.MaxCount - row.RequestCount, ResetDelay: row.ResetsAt.Sub(now)}, nil
}

// ResetCounter discards the requests that were counted for the subject.
func (l Limit) ResetCounter(ctx context.Context, db database.Querier, subject string) error {
	return store.New(db).DeleteCounter(ctx, l.Name, subject)
}

// DeleteExpiredCounters removes the counters whose window has ended.
func DeleteExpiredCounters(ctx context.Context, db database.Querier, now time.Time) error {
	return store.New(db).DeleteExpiredCounters(ctx, now)
}
