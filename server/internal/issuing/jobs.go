package issuing

import (
	"time"

	"golang.org/x/sync/errgroup"

	"miyar.app/server/internal/jobs"
)

const (
	jobInterval    = 15 * time.Second
	jobRowLimit    = 400
	jobConcurrency = 8
)

// RegisterJobs schedules the recovery of failed documents and the delivery checks.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.ScheduleTask("issuing:retry_drafts", jobInterval, s.RetryDrafts)
	runner.ScheduleTask("issuing:resolve_sends", jobInterval, s.ResolveSends)
	runner.ScheduleTask("issuing:check_deliveries", jobInterval, s.CheckDeliveries)
}

// processConcurrently processes every item, also after an error, and returns the first error.
func processConcurrently[Item any](items []Item, process func(Item) error) error {
	var group errgroup.Group
	group.SetLimit(jobConcurrency)
	for _, item := range items {
		group.Go(func() error { return process(item) })
	}
	return group.Wait()
}
