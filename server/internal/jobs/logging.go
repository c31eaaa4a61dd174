package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"os"

	"github.com/redis/go-redis/v9"
)

// SetRedisLogger replaces the process-wide logger of go-redis. Call it before the first Runner starts.
func SetRedisLogger(logger *slog.Logger) {
	redis.SetLogger(redisLogger{logger.With("library", "go-redis")})
}

type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, args...))
}

type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }

// Fatal exits the process, as asynq.Logger requires.
func (l asynqLogger) Fatal(args ...any) {
	l.Error(args...)
	os.Exit(1)
}
