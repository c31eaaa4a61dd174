package main

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"miyar.app/server/internal/objectstore"
)

const checkRetryDelay = 2 * time.Second

// transientRedisErrors start the replies of a Redis that is starting, overloaded, failing over or out of disk space.
var transientRedisErrors = []string{"LOADING", "BUSY", "max number of clients", "MASTERDOWN", "MISCONF"}

// serviceCheck returns an error unless a service is usable.
type serviceCheck func(context.Context) error

func newRedisCheck(options asynq.RedisConnOpt) serviceCheck {
	return func(ctx context.Context) error {
		client := options.MakeRedisClient().(redis.UniversalClient)
		defer client.Close()
		if err := client.Ping(ctx).Err(); err != nil {
			return fmt.Errorf("connect to REDIS_URL: %w", err)
		}
		return nil
	}
}

// waitForServices repeats each check until it passes or ctx is cancelled. Its error is the first misconfiguration.
func waitForServices(ctx context.Context, logger *slog.Logger, checks ...serviceCheck) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, check := range checks {
		group.Go(func() error { return repeatCheck(ctx, logger, check) })
	}
	return group.Wait()
}

func repeatCheck(ctx context.Context, logger *slog.Logger, check serviceCheck) error {
	for {
		err := check(ctx)
		if err == nil || ctx.Err() != nil {
			return nil
		}
		if isMisconfiguration(err) {
			return err
		}
		logger.ErrorContext(ctx, "service has been unavailable since startup", "error", err)
		select {
		case <-time.After(checkRetryDelay):
		case <-ctx.Done():
			return nil
		}
	}
}

// isMisconfiguration reports whether a service answered and either side refused the other. An
// address at which nothing answers cannot be distinguished from an outage.
func isMisconfiguration(err error) bool {
	if reply, ok := errors.AsType[redis.Error](err); ok {
		return !slices.ContainsFunc(transientRedisErrors, func(prefix string) bool { return redis.HasErrorPrefix(reply, prefix) })
	}
	_, isCertificateInvalid := errors.AsType[*tls.CertificateVerificationError](err)
	return isCertificateInvalid || errors.Is(err, http.ErrSchemeMismatch) || objectstore.IsRejection(err)
}
