package fake

import (
	"context"
	"fmt"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
)

// StartRedis starts an in-process Redis, whose keys expire until ctx is cancelled.
func StartRedis(ctx context.Context) (asynq.RedisClientOpt, error) {
	redis, err := miniredis.Run()
	if err != nil {
		return asynq.RedisClientOpt{}, fmt.Errorf("start in-process Redis: %w", err)
	}
	// miniredis expires keys only when its time is advanced.
	go func() {
		for ctx.Err() == nil {
			time.Sleep(time.Second)
			redis.FastForward(time.Second)
		}
	}()
	return asynq.RedisClientOpt{Addr: redis.Addr()}, nil
}
