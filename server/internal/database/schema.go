package database

import (
	"context"
	"fmt"

	"github.com/golang-migrate/migrate/v4/source"
	"github.com/samber/lo"

	"miyar.app/server/migrations"
)

// CheckSchema returns an error while a migration is pending. It accepts a newer schema, so that
// the previous release can restart during a rolling update.
func CheckSchema(ctx context.Context, db Querier) error {
	latestFile := lo.LastOrEmpty(lo.Must(migrations.Files.ReadDir(".")))
	expectedVersion := lo.Must(source.Parse(latestFile.Name())).Version

	var version uint
	if err := db.QueryRow(ctx, "SELECT version FROM schema_migrations WHERE NOT dirty").Scan(&version); err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if version < expectedVersion {
		return fmt.Errorf("schema version is %d, expected %d", version, expectedVersion)
	}
	return nil
}
