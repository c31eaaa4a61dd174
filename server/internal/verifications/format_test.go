package verifications_test

import (
	_ "embed"
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/app"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
	"miyar.app/server/test/fixture"
)

// testdata/format1 holds one sealed record as format version 1 stores it, under the keys of package
// fixture. Never regenerate it: a failure here means that the records in production no longer open.
var (
	//go:embed testdata/format1/rows.sql
	format1Rows string
	//go:embed testdata/format1/verification.json
	format1Verification []byte
)

// restoreFormat1Record returns the record's path and a client of the manager who sealed it.
func restoreFormat1Record(t *testing.T) (apitest.Client, string) {
	t.Helper()
	databaseURL := apitest.CreateDatabase(t)
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), format1Rows)
	require.NoError(t, err)

	server := apitest.OpenServer(t, databaseURL, func(dependencies *app.Dependencies) {
		dependencies.Objects = &fake.DirectoryStore{Directory: "testdata/format1/objects"}
	})
	var id uuid.UUID
	var sealer access.Actor
	err = server.Pool.QueryRow(t.Context(), "SELECT id, org_id, sealed_by FROM verifications").Scan(&id, &sealer.OrgID, &sealer.UserID)
	require.NoError(t, err)
	token, err := server.Auth.CreateSession(t.Context(), sealer, "")
	require.NoError(t, err)
	return server.NewClient(token), formatPath(id)
}

func TestFormat1RecordKeepsEveryField(t *testing.T) {
	t.Parallel()
	manager, path := restoreFormat1Record(t)
	var expected map[string]any
	require.NoError(t, json.Unmarshal(format1Verification, &expected))

	assert.Subset(t, apitest.DecodeBody[map[string]any](manager.Get(path)), expected)
}

func TestFormat1RecordIsListedWithItsName(t *testing.T) {
	t.Parallel()
	manager, _ := restoreFormat1Record(t)

	assert.Equal(t, []string{fixture.NewIdentity().LastName}, getLastNames(listVerifications(manager, "")))
}

func TestFormat1SealIsValid(t *testing.T) {
	t.Parallel()
	manager, path := restoreFormat1Record(t)

	actual := apitest.DecodeBody[api.SealCheck](manager.Get(path + "/seal"))

	assert.Equal(t, api.SealCheck{SealedByName: "Kemal Aydın", SealedAt: apitest.StartTime, SignatureValid: true, RecordIntact: true}, actual)
}

func TestFormat1RecordIsFoundByItsPerson(t *testing.T) {
	t.Parallel()
	manager, _ := restoreFormat1Record(t)

	customer := apitest.DecodeBody[api.FindReturningCustomer200JSONResponse](manager.Post("/verifications/returning-customer", fixture.NewIdentity()))

	assert.NotNil(t, customer.KnownDetails)
}

func TestFormat1ScreeningKeepsItsDecision(t *testing.T) {
	t.Parallel()
	manager, path := restoreFormat1Record(t)

	screening := apitest.DecodeBody[api.Screening](manager.Get(path + "/screening"))

	require.Len(t, screening.Matches, 1)
	require.Len(t, screening.Matches[0].Decisions, 1)
	assert.Equal(t, api.ScreeningOutcomeDismissed, screening.Matches[0].Decisions[0].Outcome)
}

func TestFormat1AuditChainIsIntact(t *testing.T) {
	t.Parallel()
	manager, _ := restoreFormat1Record(t)

	assert.True(t, apitest.DecodeBody[api.AuditCheck](manager.Get("/audit-events/check")).IsIntact)
}
