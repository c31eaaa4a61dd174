package audit_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/test/apitest"
)

// extendChainBeyondOnePage chains 25,000 more events.
func extendChainBeyondOnePage(t *testing.T, server *apitest.Server) {
	t.Helper()
	server.ExecuteSQL(`WITH events AS (
			INSERT INTO audit_events (org_id, action, category, subject_id, occurred_at)
			SELECT $1, 'verification_viewed', 'view', $1, now() FROM generate_series(1, 25000) RETURNING org_id, id)
		INSERT INTO unchained_audit_events SELECT * FROM events`, server.Shop.OrgID)
	extendChain(t, server)
}

// newTwoPageServer has 25,005 events. The first page of a check ends with event 24,005.
func newTwoPageServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := newChainedServer(t)
	extendChainBeyondOnePage(t, server)
	disableTriggers(server)
	return server
}

func TestLogIsNotReportedIntactBeforeItsLastPage(t *testing.T) {
	t.Parallel()
	server := newTwoPageServer(t)

	firstPage := checkPage(server, "")

	assert.False(t, firstPage.IsIntact)
	assert.EqualValues(t, 24_005, firstPage.Progress.VerifiedEventCount)
	assert.Equal(t, api.AuditCheck{IsIntact: true, EventCount: 25_005}, checkPage(server, firstPage.Progress.NextCursor))
}

func TestChangeOnALaterPageIsDetected(t *testing.T) {
	t.Parallel()
	server := newTwoPageServer(t)

	server.ExecuteSQL("DELETE FROM audit_events WHERE id = 24006")

	assert.Equal(t, api.AuditCheck{EventCount: 25_005}, checkLog(server))
	assert.ErrorIs(t, audit.VerifyAllChains(t.Context(), server.Pool, server.Audit.Signer.PublicKeys), audit.ErrAltered)
}

func TestChangeAfterAnEarlierCheckIsDetected(t *testing.T) {
	t.Parallel()
	server := newChainedServer(t)
	require.True(t, checkLog(server).IsIntact)
	disableTriggers(server)

	server.ExecuteSQL("DELETE FROM audit_events WHERE id = 1")

	assert.False(t, checkLog(server).IsIntact)
}

func TestChainThatIsShortenedDuringACheckIsAltered(t *testing.T) {
	t.Parallel()
	server := newTwoPageServer(t)
	firstPage := checkPage(server, "")

	server.ExecuteSQL("DELETE FROM audit_events WHERE id > 5; DELETE FROM audit_batches WHERE batch_number > 3")

	assert.Equal(t, api.AuditCheck{EventCount: 5}, checkPage(server, firstPage.Progress.NextCursor))
}

func TestEventThatIsChainedAPageAfterItsIDIsIntact(t *testing.T) {
	t.Parallel()
	server := newChainedServer(t)

	require.NoError(t, server.RunTransaction(func(tx pgx.Tx) error {
		recordView(t, server, tx)
		extendChainBeyondOnePage(t, server)
		return nil
	}))

	assert.Equal(t, api.AuditCheck{IsIntact: true, EventCount: 25_006}, checkLog(server))
}
