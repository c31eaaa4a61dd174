package live_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/live"
	"miyar.app/server/test/apitest"
)

func connectClient(t *testing.T, serverURL, token string) apitest.LiveClient {
	t.Helper()
	return apitest.ConnectLiveClient(t, &websocket.Dialer{}, serverURL, token)
}

// subscribeStaff connects to another instance than the one that handles the test's requests.
func subscribeStaff(t *testing.T, server *apitest.Server) apitest.LiveClient {
	t.Helper()
	client := connectClient(t, server.StartLiveInstance(), server.Shop.Staff.Token)
	client.RequireEvent(api.LiveEventTypeHeartbeat)
	return client
}

// requireNoPendingEvent publishes a marker, which must be the client's next event.
func requireNoPendingEvent(t *testing.T, server *apitest.Server, client apitest.LiveClient) {
	t.Helper()
	marker := live.Event{Type: api.LiveEventTypeSmsAccount, ID: uuid.New(), OrgID: server.Shop.OrgID}
	require.NoError(t, live.PublishEvent(t.Context(), server.Pool, marker))
	require.Equal(t, marker.ID, client.RequireEvent(marker.Type).ID)
}

func terminateListener(server *apitest.Server) {
	server.ExecuteSQL("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'")
}

func TestSavedRecordReachesAClientOfAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := subscribeStaff(t, server)

	verification := server.CreateVerification()

	assert.Equal(t, verification.ID, client.RequireEvent(api.LiveEventTypeVerification).ID)
}

func TestBranchIsNotifiedOfADraftThatLeavesIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.PrepareDocument(api.DocumentTypeInvoice)
	server.Manager.Post("/documents", draft).RequireSuccess()
	client := subscribeStaff(t, server)
	draft.Fields.BranchID = server.Shop.Branches[1].ID

	server.Manager.Put(apitest.FormatDocumentPath(draft.ID), api.DocumentUpdate{ExpectedVersion: 1, Fields: draft.Fields}).RequireSuccess()

	assert.Equal(t, draft.ID, client.RequireEvent(api.LiveEventTypeDocument).ID)
}

func TestBranchIsNotifiedOfABankAccountThatLeavesIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateBankAccount()
	client := subscribeStaff(t, server)
	update := api.BankAccountUpdate{ExpectedVersion: account.Version, BranchID: server.Shop.Branches[1].ID, Name: account.Name, Iban: account.Iban}

	server.Manager.Put("/bank-accounts/"+account.ID.String(), update).RequireSuccess()

	assert.Equal(t, account.ID, client.RequireEvent(api.LiveEventTypeBankAccount).ID)
}

func TestEventOfAnotherBranchIsWithheld(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := subscribeStaff(t, server)

	server.CreateVerification(func(request *api.NewVerification) { request.BranchID = server.Shop.Branches[1].ID })

	requireNoPendingEvent(t, server, client)
}

func TestEventOfAnotherOrganisationIsWithheld(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := subscribeStaff(t, server)

	require.NoError(t, live.PublishEvent(t.Context(), server.Pool, live.Event{Type: api.LiveEventTypeTeam, OrgID: uuid.New()}))

	requireNoPendingEvent(t, server, client)
}

func TestRolledBackEventIsNotSent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := subscribeStaff(t, server)
	tx := lo.Must(server.Pool.Begin(t.Context()))
	require.NoError(t, live.PublishEvent(t.Context(), tx, live.Event{Type: api.LiveEventTypeTeam, OrgID: server.Shop.OrgID}))

	require.NoError(t, tx.Rollback(t.Context()))

	requireNoPendingEvent(t, server, client)
}

func TestLosingABranchStopsItsEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := subscribeStaff(t, server)
	update := api.UserUpdate{ExpectedVersion: 1, Fields: server.Shop.Staff.GetFields()}
	update.Fields.BranchIds = []uuid.UUID{server.Shop.Branches[1].ID}
	server.Manager.Put("/users/"+server.Shop.Staff.UserID.String(), update).RequireSuccess()
	client.RequireEvent(api.LiveEventTypeTeam)

	server.CreateVerification()

	requireNoPendingEvent(t, server, client)
}

func TestRevocationClosesTheConnection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := subscribeStaff(t, server)

	server.Manager.Delete("/devices/" + server.Shop.Staff.SessionID.String()).RequireSuccess()

	client.RequireClose(live.CloseSessionEnded)
}

func TestInvalidTokenClosesTheConnection(t *testing.T) {
	t.Parallel()

	connectClient(t, apitest.NewServer(t).StartLiveInstance(), "invalid").RequireClose(live.CloseSessionEnded)
}

func TestLostDatabaseConnectionMakesClientsReconnect(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := subscribeStaff(t, server)

	terminateListener(server)

	client.RequireClose(websocket.CloseTryAgainLater)
}

func TestHubListensAgainAfterALostDatabaseConnection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	serverURL := server.StartLiveInstance()
	client := connectClient(t, serverURL, server.Shop.Staff.Token)
	client.RequireEvent(api.LiveEventTypeHeartbeat)
	terminateListener(server)
	client.RequireClose(websocket.CloseTryAgainLater)

	apitest.WaitUntil(t, func() bool {
		client = connectClient(t, serverURL, server.Shop.Staff.Token)
		_, err := client.ReadEvent()
		return err == nil
	})
	server.CreateVerification()

	client.RequireEvent(api.LiveEventTypeVerification)
}
