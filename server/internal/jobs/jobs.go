// Package jobs runs background tasks on asynq.
//
// Redis only triggers work. The state of all pending work is in PostgreSQL, where a periodic task
// finds it, so a lost task is a delay and never a loss. A handler can run twice, or on two server
// instances at once.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
)

const (
	workerCount       = 10
	taskCheckInterval = 200 * time.Millisecond
	enqueueTimeout    = time.Second
	maxRetryCount     = 3
)

// Runner holds the task handlers and schedules. Register them before calling Run.
type Runner struct {
	redis     asynq.RedisConnOpt
	logger    *slog.Logger
	client    *asynq.Client
	handlers  *asynq.ServeMux
	intervals map[string]time.Duration
}

func NewRunner(redis asynq.RedisConnOpt, logger *slog.Logger) *Runner {
	return &Runner{
		redis:     redis,
		logger:    logger,
		client:    asynq.NewClient(redis),
		handlers:  asynq.NewServeMux(),
		intervals: map[string]time.Duration{},
	}
}

// HandleTask registers the handler of a task type. The argument is an ID, never personal data.
func (r *Runner) HandleTask(taskType string, handler func(ctx context.Context, argument string) error) {
	r.handlers.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		return handler(ctx, string(task.Payload()))
	})
}

// ScheduleTask registers a handler that runs once per interval. A run is skipped while the previous
// one continues on this instance, so that a provider that hangs cannot occupy every worker.
func (r *Runner) ScheduleTask(taskType string, interval time.Duration, handler func(ctx context.Context) error) {
	r.intervals[taskType] = interval
	var mutex sync.Mutex
	r.handlers.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		if !mutex.TryLock() {
			return nil
		}
		defer mutex.Unlock()
		// asynq keeps the uniqueness lock of a task that returns an error, which can drop the next run.
		if err := handler(ctx); err != nil {
			r.logTaskError(ctx, task, err)
		}
		return nil
	})
}

func (r *Runner) logTaskError(ctx context.Context, task *asynq.Task, err error) {
	r.logger.ErrorContext(ctx, "task failed", "task_type", task.Type(), "error", err)
}

// EnqueueTask triggers a task. A failure is only logged, because a periodic task finds the work.
func (r *Runner) EnqueueTask(ctx context.Context, taskType, argument string) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	task := asynq.NewTask(taskType, []byte(argument), asynq.MaxRetry(maxRetryCount))
	if _, err := r.client.EnqueueContext(ctx, task); err != nil {
		r.logger.WarnContext(ctx, "enqueue task failed", "task_type", taskType, "error", err)
	}
}

// Run processes tasks until ctx is cancelled, then waits for the running handlers.
func (r *Runner) Run(ctx context.Context) error {
	libraryLogger := asynqLogger{r.logger.With("library", "asynq")}
	scheduler := asynq.NewScheduler(r.redis, &asynq.SchedulerOpts{
		Logger:   libraryLogger,
		LogLevel: asynq.FatalLevel,
		PostEnqueueFunc: func(_ *asynq.TaskInfo, err error) {
			if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
				r.logger.Warn("enqueue periodic task failed", "error", err)
			}
		},
	})
	for taskType, interval := range r.intervals {
		task := asynq.NewTask(taskType, nil, asynq.MaxRetry(0), asynq.Unique(interval))
		if _, err := scheduler.Register("@every "+interval.String(), task); err != nil {
			return fmt.Errorf("schedule task %s: %w", taskType, err)
		}
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start task scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	server := asynq.NewServer(r.redis, asynq.Config{
		Concurrency:       workerCount,
		TaskCheckInterval: taskCheckInterval,
		Logger:            libraryLogger,
		LogLevel:          asynq.ErrorLevel,
		ErrorHandler:      asynq.ErrorHandlerFunc(r.logTaskError),
	})
	if err := server.Start(r.handlers); err != nil {
		return fmt.Errorf("start task workers: %w", err)
	}
	defer server.Shutdown()
	<-ctx.Done()
	return nil
}

// Close releases the Redis connections.
func (r *Runner) Close() error { return r.client.Close() }
