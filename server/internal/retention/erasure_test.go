package retention_test

import (
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

// retentionEnd is the first instant at which a record captured at apitest.StartTime is erasable.
var retentionEnd = time.Date(2035, time.January, 9, 0, 0, 0, 0, clock.Istanbul)

func eraseRecord(server *apitest.Server, verification api.Verification) apitest.Response {
	return server.Manager.Post(formatPath(verification)+"/erasure", nil)
}

func listErasableIDs(server *apitest.Server, query string) []uuid.UUID {
	page := apitest.DecodeBody[api.ErasableVerificationPage](server.Manager.Get("/verifications/erasable?" + query))
	return lo.Map(page.Items, func(item api.ErasableVerification, _ int) uuid.UUID { return item.ID })
}

func newServerWithErasedRecord(t *testing.T) (*apitest.Server, api.Verification) {
	t.Helper()
	server := apitest.NewServer(t)
	sealed := server.SealVerification(server.CreateVerification())
	server.Manager.Post(formatPath(sealed)+"/contact", nil).RequireSuccess()
	server.SetTimeAndSignIn(retentionEnd)
	eraseRecord(server, sealed).RequireSuccess()
	return server, sealed
}

func TestErasureIsRefusedThroughTheLastDayOfRetention(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()

	server.SetTimeAndSignIn(retentionEnd.Add(-time.Second))

	eraseRecord(server, verification).RequireProblem(http.StatusConflict, api.ErrorCodeRetentionNotEnded)
}

func TestErasureIsRefusedAfterALaterInvoice(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	verification := server.CreateVerification()
	server.SetTimeAndSignIn(retentionEnd)

	server.InvoiceCustomer(verification)

	eraseRecord(server, verification).RequireProblem(http.StatusConflict, api.ErrorCodeRetentionNotEnded)
}

func TestErasedRecordIsGone(t *testing.T) {
	t.Parallel()
	server, erased := newServerWithErasedRecord(t)

	for _, suffix := range []string{"", "/evidence", "/seal", "/files/signature/" + erased.Fields.Form.SignatureHash} {
		server.Manager.Get(formatPath(erased)+suffix).RequireProblem(http.StatusGone, api.ErrorCodeVerificationDeleted)
	}
}

func TestErasureDeletesTheKeyAndEveryRowThatFindsThePerson(t *testing.T) {
	t.Parallel()
	server, erased := newServerWithErasedRecord(t)

	for table, column := range map[string]string{
		"data_keys": "owner_id", "verification_name_prefixes": "verification_id", "verification_persons": "verification_id",
		"screenings": "verification_id", "contacts": "verification_id", "retained_verifications": "verification_id",
	} {
		assert.Empty(t, apitest.QueryColumn[int](server, "SELECT 1 FROM "+table+" WHERE "+column+" = $1", erased.ID), table)
	}
}

func TestErasureRemovesTheStoredFiles(t *testing.T) {
	t.Parallel()
	server, erased := newServerWithErasedRecord(t)
	pattern := filepath.Join(server.Fakes.Objects.Directory, "verifications", erased.ID.String(), "*")
	require.NotEmpty(t, lo.Must(filepath.Glob(pattern)))

	server.StartJobs()

	apitest.WaitUntil(t, func() bool { return len(lo.Must(filepath.Glob(pattern))) == 0 })
}

func TestErasureIsLogged(t *testing.T) {
	t.Parallel()
	server, erased := newServerWithErasedRecord(t)

	userIDs := apitest.QueryColumn[uuid.UUID](server, "SELECT user_id FROM audit_events WHERE action = 'verification_erased' AND subject_id = $1", erased.ID)

	assert.Equal(t, []uuid.UUID{server.Shop.Manager.UserID}, userIDs)
}

func TestErasedRecordDoesNotAddAPageToTheList(t *testing.T) {
	t.Parallel()
	server, _ := newServerWithErasedRecord(t)
	server.CreateVerification()

	page := apitest.DecodeBody[api.VerificationPage](server.Manager.Get("/verifications?limit=1"))

	assert.Nil(t, page.NextCursor)
}

func TestUnsealedRecordThatBacksAnOldInvoiceCanBeErased(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	verification := server.CreateVerification()
	server.InvoiceCustomer(verification)
	server.SetTimeAndSignIn(retentionEnd)

	eraseRecord(server, verification).RequireSuccess()

	server.Manager.Get(formatPath(verification)).RequireProblem(http.StatusGone, api.ErrorCodeVerificationDeleted)
}

func TestErasableListSkipsPeopleWithLaterActivity(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	activeRecords := lo.Times(3, func(int) api.Verification { return server.CreateVerification() })
	server.Clock.AdvanceTime(time.Minute)
	inactive := server.CreateVerification(func(request *api.NewVerification) { request.Fields.Identity = fixture.NewPassportIdentity() })
	server.SetTimeAndSignIn(retentionEnd)

	server.InvoiceCustomer(activeRecords[0])

	assert.Equal(t, []uuid.UUID{inactive.ID}, listErasableIDs(server, "limit=1"))
}
