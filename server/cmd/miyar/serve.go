package main

import (
	"context"
	"time"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"miyar.app/server/internal/app"
	"miyar.app/server/internal/httpserver"
	"miyar.app/server/internal/objectstore"
)

// startupCheckTimeout is how long the checks of Redis and the bucket can delay the listener.
const startupCheckTimeout = 5 * time.Second

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run the background jobs",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runServer(command.Context()) },
	}
}

// runServer also serves during an outage of Redis or the bucket. Their checks then continue, and a
// misconfiguration that they find later stops the server.
func runServer(ctx context.Context) error {
	dependencies, err := loadDependencies(ctx)
	if err != nil {
		return err
	}
	defer dependencies.Pool.Close()
	if err := dependencies.Keyring.CheckMasterKeys(ctx, dependencies.Pool); err != nil {
		return err
	}
	bucket := &objectstore.CheckedStore{Store: dependencies.Objects}
	dependencies.Objects = bucket

	group, ctx := errgroup.WithContext(ctx)
	checksPassed := make(chan struct{})
	group.Go(func() error {
		err := waitForServices(ctx, dependencies.Logger, bucket.CheckAccess, newRedisCheck(dependencies.Redis))
		if err == nil {
			close(checksPassed)
		}
		return err
	})
	select {
	case <-checksPassed:
	case <-time.After(startupCheckTimeout):
	case <-ctx.Done():
	}
	if ctx.Err() == nil {
		group.Go(func() error { return runInstance(ctx, dependencies) })
	}
	return group.Wait()
}

func runInstance(ctx context.Context, dependencies app.Dependencies) error {
	instance := app.New(dependencies)
	defer instance.Close()
	listener, err := httpserver.OpenListener(dependencies.Settings.HTTP)
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Run(ctx) })
	group.Go(func() error { return httpserver.ServeRequests(ctx, listener, instance.Handler, dependencies.Logger) })
	return group.Wait()
}
