package main

import (
	"context"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"miyar.app/server/internal/app"
	"miyar.app/server/internal/httpserver"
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
	if err := dependencies.Keyring.CheckMasterKeys(ctx, dependencies.Pool); err != nil {
		return err
	}
	listener, err := httpserver.OpenListener(dependencies.Settings.HTTP)
	if err != nil {
		return err
	}
	instance := app.New(dependencies)
	defer instance.Close()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Jobs.Run(ctx) })
	group.Go(func() error { return httpserver.ServeRequests(ctx, listener, instance.Handler, dependencies.Logger) })
	return group.Wait()
}
