package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"miyar.app/server/internal/app"
	"miyar.app/server/internal/httpserver"
	"miyar.app/server/internal/jobs"
	"miyar.app/server/internal/objectstore"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run the background jobs",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runServer(command.Context()) },
	}
}

func runServer(ctx context.Context) error {
	dependencies, err := loadDependencies(ctx)
	if err != nil {
		return err
	}
	defer dependencies.Pool.Close()
	instance := app.New(dependencies)
	defer instance.Close()
	err = errors.Join(
		dependencies.Keyring.CheckMasterKeys(ctx, dependencies.Pool),
		checkBucket(ctx, dependencies.Objects),
		checkRedis(instance.Jobs),
	)
	if err != nil {
		return err
	}
	listener, err := httpserver.OpenListener(dependencies.Settings.HTTP)
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Run(ctx) })
	group.Go(func() error { return httpserver.ServeRequests(ctx, listener, instance.Handler, dependencies.Logger) })
	return group.Wait()
}

// checkBucket proves each permission that the server needs. S3 reports an absent object as such
// only to an account that may list the bucket.
func checkBucket(ctx context.Context, objects objectstore.Store) error {
	key := "startup-check-" + rand.Text()
	if err := objects.PutObject(ctx, key, []byte(key)); err != nil {
		return fmt.Errorf("write to S3_BUCKET: %w", err)
	}
	if err := objects.DeleteObject(ctx, key); err != nil {
		return fmt.Errorf("delete from S3_BUCKET: %w", err)
	}
	if _, err := objects.GetObject(ctx, key); err != nil && !errors.Is(err, objectstore.ErrNotFound) {
		return fmt.Errorf("read from S3_BUCKET: %w", err)
	}
	return nil
}

func checkRedis(runner *jobs.Runner) error {
	if err := runner.PingRedis(); err != nil {
		return fmt.Errorf("connect to REDIS_URL: %w", err)
	}
	return nil
}
