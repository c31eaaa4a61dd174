package bulkinvoices_test

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
)

func createBatch(server *apitest.Server, request api.NewBulkInvoice) api.BulkInvoice {
	return apitest.DecodeBody[api.BulkInvoice](server.Manager.Post("/bulk-invoices", request))
}

func countRowsByStatus(server *apitest.Server, batch api.BulkInvoice) map[api.DocumentStatus]int {
	rows := apitest.DecodeBody[api.BulkInvoice](server.Manager.Get("/bulk-invoices/" + batch.ID.String())).Rows
	return lo.CountValuesBy(rows, func(row api.DocumentListItem) api.DocumentStatus { return row.Status })
}

func waitUntilIssued(t *testing.T, server *apitest.Server, batch api.BulkInvoice) {
	t.Helper()
	apitest.WaitUntil(t, func() bool {
		return countRowsByStatus(server, batch)[api.DocumentStatusIssued] == len(batch.Rows)
	})
}

func TestBackgroundJobIssuesEveryRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	server.StartJobs()

	waitUntilIssued(t, server, createBatch(server, server.PrepareBulkInvoice(5)))
}

func TestBatchResumesAfterItsTaskWasLost(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	batch := createBatch(server, server.PrepareBulkInvoice(2))
	inspector := asynq.NewInspector(server.Dependencies.Redis)
	defer inspector.Close()
	require.NoError(t, inspector.DeleteQueue("default", true))
	server.Clock.AdvanceTime(time.Minute)

	require.NoError(t, server.BulkInvoices.ResumeStalledBatches(t.Context()))

	server.StartJobs()
	waitUntilIssued(t, server, batch)
}

func TestRowKeepsItsAmountAndDerivesItsGrams(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	line := server.GetDocument(createBatch(server, server.PrepareBulkInvoice(1)).Rows[0].ID).Lines[0]

	assert.Equal(t, []string{"10000", "1.594"}, []string{line.Amount.String(), line.Grams.String()})
}

func TestFailedRowDoesNotStopTheOthers(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	var sendCount atomic.Int32
	server.Fakes.Mysoft.InterceptOperation("invoiceOutbox", func(request *http.Request, next func() *http.Response) (*http.Response, error) {
		if sendCount.Add(1) == 1 {
			return fake.RejectRequest("Adres eksik")(request, next)
		}
		return next(), nil
	})
	batch := createBatch(server, server.PrepareBulkInvoice(4))

	require.NoError(t, server.BulkInvoices.IssueBatch(t.Context(), batch.ID))

	assert.Equal(t, map[api.DocumentStatus]int{api.DocumentStatusIssued: 3, api.DocumentStatusFailed: 1}, countRowsByStatus(server, batch))
}

func TestRowsThatFailDuringAnOutageAreIssuedAfterIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	batch := createBatch(server, server.PrepareBulkInvoice(3))
	endOutage := server.StartIntegratorOutage()
	require.NoError(t, server.BulkInvoices.IssueBatch(t.Context(), batch.ID))
	endOutage()

	require.NoError(t, server.RunRetries())

	assert.Equal(t, map[api.DocumentStatus]int{api.DocumentStatusIssued: 3}, countRowsByStatus(server, batch))
}

func TestBatchThatContinuesAfterMidnightNeedsNoNewReferenceRate(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	batch := createBatch(server, server.PrepareBulkInvoice(1))
	server.Clock.AdvanceTime(24 * time.Hour)

	require.NoError(t, server.BulkInvoices.IssueBatch(t.Context(), batch.ID))

	assert.Equal(t, map[api.DocumentStatus]int{api.DocumentStatusIssued: 1}, countRowsByStatus(server, batch))
}

func TestTwoWorkersSendEachRowOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	batch, otherInstance := createBatch(server, server.PrepareBulkInvoice(6)), server.AddInstance()

	var workers errgroup.Group
	workers.Go(func() error { return server.BulkInvoices.IssueBatch(t.Context(), batch.ID) })
	workers.Go(func() error { return otherInstance.BulkInvoices.IssueBatch(t.Context(), batch.ID) })

	require.NoError(t, workers.Wait())
	assert.Equal(t, 6, server.Fakes.Mysoft.CountCalls("invoiceOutbox"))
}

func TestRepeatedRequestReturnsTheSameRows(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	request := server.PrepareBulkInvoice(2)
	first := createBatch(server, request)

	assert.Equal(t, first, createBatch(server, request))
}

func TestUnacknowledgedWarningOnOneRowStoresNoRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	request := server.PrepareBulkInvoice(2)
	request.Rows[1].ContactID = server.CreateContact(func(contact *api.NewContact) { contact.Name = "Mert Şahinoğlu" }).ID
	server.CreateRule(api.NewRule{PartyName: new("Mert Şahinoğlu"), Warning: "Önce arayın"})

	server.Staff.Post("/bulk-invoices", request).RequireProblem(http.StatusConflict, api.ErrorCodeRuleWarningUnacknowledged)

	assert.Empty(t, apitest.QueryColumn[uuid.UUID](server, "SELECT id FROM documents"))
}

func TestAcknowledgedWarningLetsTheJobIssueTheRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	request := server.PrepareBulkInvoice(1)
	request.AcknowledgedRuleIds = &[]uuid.UUID{server.CreateRule(api.NewRule{PartyName: new("Gülşah Çetinkaya"), Warning: "Önce arayın"}).ID}
	batch := createBatch(server, request)

	require.NoError(t, server.BulkInvoices.IssueBatch(t.Context(), batch.ID))

	assert.Equal(t, map[api.DocumentStatus]int{api.DocumentStatusIssued: 1}, countRowsByStatus(server, batch))
}

func TestInvalidAmountNamesItsRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	request := server.PrepareBulkInvoice(2)
	for amount, expectedCode := range map[string]api.FieldErrorCode{
		"0": api.FieldErrorCodeTooSmall, "-5": api.FieldErrorCodeTooSmall, "0.01": api.FieldErrorCodeTooSmall,
		"9000000000": api.FieldErrorCodeTooLarge, "10000000000.01": api.FieldErrorCodeTooLarge,
	} {
		request.Rows[1].Amount = *apitest.NewDecimal(amount)

		server.Staff.Post("/bulk-invoices", request).RequireFieldError("rows.1.amount", expectedCode)
	}
}
