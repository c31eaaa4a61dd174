package main

import (
	"context"
	"fmt"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/cobra"

	"miyar.app/server/internal/database"
)

type databaseSettings struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := env.ParseAs[databaseSettings]()
			if err != nil {
				return err
			}
			if err := database.Migrate(settings.URL); err != nil {
				return fmt.Errorf("migrate DATABASE_URL: %w", err)
			}
			fmt.Fprintln(command.OutOrStdout(), "The database schema is up to date.")
			return nil
		},
	}
}

// openDatabase connects to DATABASE_URL, which must be migrated. The caller closes the pool.
func openDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	settings, err := env.ParseAs[databaseSettings]()
	if err != nil {
		return nil, err
	}
	pool, err := database.Open(ctx, settings.URL)
	if err != nil {
		return nil, fmt.Errorf("open DATABASE_URL: %w", err)
	}
	if err := database.CheckSchema(ctx, pool); err != nil {
		pool.Close()
		return nil, fmt.Errorf("%w; run `miyar migrate`", err)
	}
	return pool, nil
}
