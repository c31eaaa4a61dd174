package audit

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/jobs"
	"miyar.app/server/internal/keys"
)

// Service chains, verifies and lists the events.
type Service struct {
	Pool   *pgxpool.Pool
	Clock  clock.Clock
	Signer *keys.Signer
}

// RegisterJobs schedules the chaining of new events.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.ScheduleTask("audit:extend_chains", time.Minute, s.ExtendAllChains)
}

// RecordExport logs an export and returns the head to include in it, which covers that event.
func (s *Service) RecordExport(ctx context.Context, actor access.Actor, event Event) (Head, error) {
	if err := RecordEvent(ctx, s.Pool, actor, event); err != nil {
		return Head{}, err
	}
	return s.ExtendChain(ctx, actor.OrgID)
}
