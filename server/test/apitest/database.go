package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/database"
	"miyar.app/server/migrations"
	"miyar.app/server/test/fixture"
)

// CreateDatabase returns the URL of a migrated database that is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return createDatabase(t, migrator{})
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return createDatabase(t, pgtestdb.NoopMigrator{})
}

// GetDatabaseServerURL returns DATABASE_URL or its default.
func GetDatabaseServerURL(t testing.TB) *url.URL {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), fixture.FormatLocalDatabaseURL("postgres")))
	require.NoError(t, err)
	return serverURL
}

func createDatabase(t testing.TB, templateMigrator pgtestdb.Migrator) string {
	t.Helper()
	serverURL := GetDatabaseServerURL(t)
	password, _ := serverURL.User.Password()
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      serverURL.User.Username(),
		Password:                  password,
		Database:                  "postgres",
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}, templateMigrator).URL()
}

// migrator lets pgtestdb build one template database per set of migrations.
type migrator struct{}

func (migrator) Hash() (string, error) { return common.HashDirs(migrations.Files, "*.sql", ".") }

func (migrator) Migrate(_ context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return database.Migrate(config.URL())
}
