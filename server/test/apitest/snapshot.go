package apitest

import (
	"bytes"
	"context"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

// SnapshotDatabase returns a function that resets every table to its current rows. That is much
// faster than a new server, and needs a superuser in DATABASE_URL.
func (s *Server) SnapshotDatabase() (restoreDatabase func()) {
	ctx := s.t.Context()
	config := lo.Must(pgx.ParseConfig(GetDatabaseServerURL(s.t).String()))
	config.Database = s.Pool.Config().ConnConfig.Database
	// The replica role disables foreign keys and the triggers that protect append-only tables.
	config.RuntimeParams["session_replication_role"] = "replica"
	config.RuntimeParams["synchronous_commit"] = "off"
	connection := lo.Must(pgx.ConnectConfig(ctx, config)).PgConn()
	s.t.Cleanup(func() { assert.NoError(s.t, connection.Close(context.Background())) })

	var deletions strings.Builder
	rowsByTable := map[string][]byte{}
	for _, table := range QueryColumn[string](s, "SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'") {
		deletions.WriteString("DELETE FROM " + table + ";")
		var rows bytes.Buffer
		if lo.Must(connection.CopyTo(ctx, &rows, "COPY "+table+" TO STDOUT")).RowsAffected() > 0 {
			rowsByTable[table] = rows.Bytes()
		}
	}
	return func() {
		lo.Must0(connection.Exec(ctx, deletions.String()).Close())
		for table, rows := range rowsByTable {
			lo.Must(connection.CopyFrom(ctx, bytes.NewReader(rows), "COPY "+table+" FROM STDIN"))
		}
	}
}
