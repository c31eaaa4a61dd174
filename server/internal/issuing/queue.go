package issuing

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
)

// An instance with a long queue would retake the lease before any other instance polls it, so it
// pauses for yieldDuration once per yieldInterval.
const (
	yieldInterval = 4 * time.Second
	yieldDuration = 3 * leasePollInterval
)

// seriesQueues admits one issue per series at a time on this instance, in arrival order. It only
// limits polling: the lease in PostgreSQL is what keeps numbers correct.
type seriesQueues struct {
	// queues maps a series ID to its *seriesQueue.
	queues sync.Map
}

type seriesQueue struct {
	semaphore chan struct{}
	yieldedAt time.Time
}

// acquireSemaphore waits for the series' semaphore until ctx ends, and then returns the cause. Only the
// first call of release has an effect.
func (q *seriesQueues) acquireSemaphore(ctx context.Context, seriesID uuid.UUID) (release func(), err error) {
	stored, _ := q.queues.LoadOrStore(seriesID, &seriesQueue{semaphore: make(chan struct{}, 1), yieldedAt: time.Now()})
	queue := stored.(*seriesQueue)
	select {
	case queue.semaphore <- struct{}{}:
		return sync.OnceFunc(queue.releaseSemaphore), nil
	case <-ctx.Done():
		return nil, context.Cause(ctx)
	}
}

func (q *seriesQueue) releaseSemaphore() {
	if time.Since(q.yieldedAt) < yieldInterval {
		<-q.semaphore
		return
	}
	q.yieldedAt = time.Now()
	time.AfterFunc(yieldDuration, func() { <-q.semaphore })
}
