package jobs

import (
	"bytes"
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var periodicTask = asynq.NewTask("test:periodic", nil)

func newTestRunner(t *testing.T) (*Runner, *bytes.Buffer) {
	t.Helper()
	var log bytes.Buffer
	runner := NewRunner(asynq.RedisClientOpt{Addr: miniredis.RunT(t).Addr()}, slog.New(slog.NewTextHandler(&log, nil)))
	t.Cleanup(func() { assert.NoError(t, runner.Close()) })
	return runner, &log
}

func TestPeriodicTaskIsSkippedWhileItsPreviousRunContinues(t *testing.T) {
	runner, _ := newTestRunner(t)
	runCount := 0
	runner.ScheduleTask(periodicTask.Type(), time.Minute, func(ctx context.Context) error {
		if runCount++; runCount > 1 {
			return nil
		}
		return runner.handlers.ProcessTask(ctx, periodicTask)
	})

	require.NoError(t, runner.handlers.ProcessTask(t.Context(), periodicTask))

	assert.Equal(t, 1, runCount)
}

func TestErrorOfAPeriodicTaskIsOnlyLogged(t *testing.T) {
	runner, log := newTestRunner(t)
	runner.ScheduleTask(periodicTask.Type(), time.Minute, func(context.Context) error { return errors.New("download failed") })

	require.NoError(t, runner.handlers.ProcessTask(t.Context(), periodicTask))

	assert.Contains(t, log.String(), "download failed")
}
