package audit_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/keys"
	"miyar.app/server/test/apitest"
)

func recordView(t *testing.T, server *apitest.Server, db database.Querier) {
	t.Helper()
	event := audit.Event{
		Action: api.AuditActionVerificationViewed, SubjectID: uuid.New(), BranchID: server.Shop.Branches[0].ID, OccurredAt: server.Clock.Now(),
	}
	require.NoError(t, audit.RecordEvent(t.Context(), db, server.Shop.Staff.Actor, event))
}

func extendChain(t *testing.T, server *apitest.Server) audit.Head {
	t.Helper()
	return lo.Must(server.Audit.ExtendChain(t.Context(), server.Shop.OrgID))
}

// newChainedServer has three batches. The second holds only event 4, and the third only event 5.
func newChainedServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	require.EqualValues(t, 3, extendChain(t, server).EventCount)
	for range 2 {
		recordView(t, server, server.Pool)
		extendChain(t, server)
	}
	return server
}

func disableTriggers(server *apitest.Server) {
	server.ExecuteSQL("ALTER TABLE audit_events DISABLE TRIGGER USER; ALTER TABLE audit_batches DISABLE TRIGGER USER")
}

func checkPage(server *apitest.Server, cursor string) api.AuditCheck {
	return apitest.DecodeBody[api.AuditCheck](server.Manager.Get("/audit-events/check?cursor=" + cursor))
}

// checkLog returns the result of the last page.
func checkLog(server *apitest.Server) api.AuditCheck {
	check := checkPage(server, "")
	for check.Progress != nil {
		check = checkPage(server, check.Progress.NextCursor)
	}
	return check
}

func TestUnchangedLogIsIntact(t *testing.T) {
	t.Parallel()

	assert.Equal(t, api.AuditCheck{IsIntact: true, EventCount: 5}, checkLog(newChainedServer(t)))
}

func TestDatabaseRejectsChangesToTheLog(t *testing.T) {
	t.Parallel()
	server := newChainedServer(t)

	for _, statement := range []string{
		"UPDATE audit_events SET action = ''", "DELETE FROM audit_events", "TRUNCATE audit_events", "DELETE FROM audit_batches",
	} {
		_, err := server.Pool.Exec(t.Context(), statement)

		assert.ErrorContains(t, err, "immutable row", statement)
	}
}

func TestChangeThatBypassesTheTriggersIsDetected(t *testing.T) {
	t.Parallel()
	for name, statement := range map[string]string{
		"action":        "UPDATE audit_events SET action = 'verification_viewee' WHERE id = 4",
		"category":      "UPDATE audit_events SET category = 'seal' WHERE id = 4",
		"time":          "UPDATE audit_events SET occurred_at = occurred_at + interval '1 microsecond' WHERE id = 4",
		"user":          "UPDATE audit_events SET user_id = NULL WHERE id = 4",
		"branch":        "UPDATE audit_events SET branch_id = NULL WHERE id = 4",
		"organisation":  "UPDATE audit_events SET org_id = gen_random_uuid() WHERE id = 4",
		"subject":       "UPDATE audit_events SET subject_id = gen_random_uuid() WHERE id = 4",
		"removed event": "DELETE FROM audit_events WHERE id = 4",
		"added event": `INSERT INTO audit_events (org_id, action, category, subject_id, occurred_at)
			SELECT org_id, action, category, subject_id, occurred_at FROM audit_events WHERE id = 4`,
		"added event with a negative ID": `INSERT INTO audit_events (id, org_id, action, category, subject_id, occurred_at)
			OVERRIDING SYSTEM VALUE SELECT -1, org_id, action, category, subject_id, occurred_at FROM audit_events WHERE id = 4`,
		"added event of another organisation in this branch": `INSERT INTO audit_events (org_id, branch_id, action, category, subject_id, occurred_at)
			SELECT gen_random_uuid(), branch_id, action, category, subject_id, occurred_at FROM audit_events WHERE id = 4`,
		"last batch's event count": "UPDATE audit_batches SET event_count = 1e9 WHERE batch_number = 3",
		"last batch's number":      "UPDATE audit_batches SET batch_number = 1e9 WHERE batch_number = 3",
		"batch time":               "UPDATE audit_batches SET signed_at = signed_at - interval '1 day' WHERE batch_number = 2",
		"removed batch":            "DELETE FROM audit_events WHERE id = 4; DELETE FROM audit_batches WHERE batch_number = 2",
		"removed last batch":       "DELETE FROM audit_batches WHERE batch_number = 3",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := newChainedServer(t)
			disableTriggers(server)

			server.ExecuteSQL(statement)

			assert.False(t, checkLog(server).IsIntact)
		})
	}
}

func TestExportedHeadRevealsATruncatedChain(t *testing.T) {
	t.Parallel()
	server := newChainedServer(t)
	exportedHead := extendChain(t, server)
	disableTriggers(server)

	server.ExecuteSQL("DELETE FROM audit_events WHERE id = 5; DELETE FROM audit_batches WHERE batch_number = 3")

	assert.ErrorIs(t, audit.VerifyExportedDigest(t.Context(), server.Pool, exportedHead.Digest), audit.ErrAltered)
}

func TestEventThatCommitsAfterAHigherIDIsChained(t *testing.T) {
	t.Parallel()
	server := newChainedServer(t)

	require.NoError(t, server.RunTransaction(func(tx pgx.Tx) error {
		recordView(t, server, tx)
		recordView(t, server, server.Pool)
		return server.Audit.ExtendAllChains(t.Context())
	}))

	assert.Equal(t, api.AuditCheck{IsIntact: true, EventCount: 7}, checkLog(server))
}

func TestParallelJobsChainEachEventOnce(t *testing.T) {
	t.Parallel()
	server := newChainedServer(t)
	require.NoError(t, server.RunTransaction(func(tx pgx.Tx) error {
		for range 2100 {
			recordView(t, server, tx)
		}
		return nil
	}))

	var jobs errgroup.Group
	for range 3 {
		jobs.Go(func() error { return server.Audit.ExtendAllChains(t.Context()) })
	}

	require.NoError(t, jobs.Wait())
	assert.Equal(t, api.AuditCheck{IsIntact: true, EventCount: 2105}, checkLog(server))
}

func TestChainContinuesUnderANewSealKey(t *testing.T) {
	t.Parallel()
	server := newChainedServer(t)

	server.Audit.Signer = keys.NewSigner(keys.GenerateKey(), server.Audit.Signer.PublicKeys)
	recordView(t, server, server.Pool)

	assert.Equal(t, api.AuditCheck{IsIntact: true, EventCount: 6}, checkLog(server))
}
