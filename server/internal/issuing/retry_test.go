package issuing_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
)

func refuseWithStatus(status int) fake.MysoftInterceptor {
	return fake.ReplaceResponse(status, map[string]any{"succeed": false})
}

func issueDuringOutage(server *apitest.Server, docType api.DocumentType) api.Document {
	endOutage := server.StartIntegratorOutage()
	defer endOutage()
	return server.IssueDocument(server.CreateDraft(docType))
}

// runDuringNextLookUp runs action after a job has claimed a draft and before it assigns the number.
func runDuringNextLookUp(server *apitest.Server, action func()) {
	server.Fakes.Mysoft.InterceptOperation(lookUpOperation, func(_ *http.Request, next func() *http.Response) (*http.Response, error) {
		server.Fakes.Mysoft.InterceptOperation(lookUpOperation, nil)
		action()
		return next(), nil
	})
}

func editDraft(server *apitest.Server, draft api.Document) {
	update := api.DocumentUpdate{ExpectedVersion: draft.Version, Fields: server.PrepareDocument(draft.DocType).Fields}
	server.Manager.Put(apitest.FormatDocumentPath(draft.ID), update).RequireSuccess()
}

func TestJobIssuesTheInvoiceAfterEachTransientFailure(t *testing.T) {
	t.Parallel()
	for _, operation := range []string{lookUpOperation, "getDocumentNumberList", sendOperation} {
		for name, interceptor := range map[string]fake.MysoftInterceptor{
			"timeout": fake.DropRequest,
			"429":     refuseWithStatus(http.StatusTooManyRequests),
			"503":     refuseWithStatus(http.StatusServiceUnavailable),
		} {
			t.Run(operation+" "+name, func(t *testing.T) {
				t.Parallel()
				server := apitest.NewInvoicingServer(t)
				server.Fakes.Mysoft.InterceptOperation(operation, interceptor)
				invoice := issueInvoice(server)
				require.NotNil(t, invoice.RetryDeadline)
				server.Fakes.Mysoft.InterceptOperation(operation, nil)

				require.NoError(t, server.RunRetries())

				assertIssuedOnce(t, server, invoice, 1)
			})
		}
	}
}

func TestJobIssuesAnInvoiceThatWaitedForItsSeries(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	issueWithFault(server, fake.DropRequest)
	second := issueWithFault(server, fake.DropRequest)
	require.Equal(t, new(api.ErrorCodeSeriesBusy), second.FailureCode)

	require.NoError(t, server.RunRetries())

	assert.Equal(t, new(secondNumber), server.GetDocument(second.ID).Number)
}

func TestRetriedInvoiceNamesTheUserWhoRequestedIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	endOutage := server.StartIntegratorOutage()
	server.Staff.RequestIssue(server.CreateDraft(api.DocumentTypeInvoice)).RequireSuccess()
	endOutage()

	require.NoError(t, server.RunRetries())

	assert.Equal(t, []uuid.UUID{server.Shop.Staff.UserID}, apitest.QueryColumn[uuid.UUID](server, "SELECT issued_by FROM documents"))
}

func TestRetriedInvoiceIsDatedAfterTheInvoicesIssuedMeanwhile(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	delayed := issueDuringOutage(server, api.DocumentTypeInvoice)
	server.Clock.AdvanceTime(time.Second)
	issued := issueInvoice(server)

	require.NoError(t, server.RunRetries())

	actual := server.GetDocument(delayed.ID)
	assert.Equal(t, new(secondNumber), actual.Number)
	assert.Greater(t, *actual.IssuedAt, *issued.IssuedAt)
}

func TestRetryOnTheNextDayKeepsTheVATOfTheSale(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueDuringOutage(server, api.DocumentTypeInvoice)
	server.Clock.AdvanceTime(24 * time.Hour)
	server.SetReferenceRate("7000")

	require.NoError(t, server.RunRetries())

	actual := server.GetDocument(invoice.ID)
	require.Equal(t, api.DocumentStatusIssued, actual.Status)
	assert.Equal(t, "1570.67", actual.Totals.VatAmount.String())
}

func TestMissingReferenceRateIsRequestedDuringAnOutage(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	server.Clock.AdvanceTime(24 * time.Hour)
	server.StartIntegratorOutage()

	response := server.Manager.RequestIssue(server.CreateDraft(api.DocumentTypeInvoice))

	response.RequireProblem(http.StatusConflict, api.ErrorCodeReferenceRateRequired)
}

func TestTwoInstancesAndTheUserSendEachInvoiceOnce(t *testing.T) {
	t.Parallel()
	const invoiceCount = 10
	server := apitest.NewInvoicingServer(t)
	invoices := lo.Times(invoiceCount, func(int) api.Document { return issueDuringOutage(server, api.DocumentTypeInvoice) })
	otherInstance := server.AddInstance()
	server.Clock.AdvanceTime(time.Minute)

	var workers errgroup.Group
	workers.Go(func() error { return server.Issuing.RetryDrafts(t.Context()) })
	workers.Go(func() error { return otherInstance.Issuing.RetryDrafts(t.Context()) })
	issueConcurrently(t, server, invoices[:invoiceCount/2])
	require.NoError(t, workers.Wait())

	expected := lo.Times(invoiceCount, func(index int) string { return fmt.Sprintf("A012027%09d", index+1) })
	assert.Equal(t, expected, apitest.QueryColumn[string](server, "SELECT number FROM documents WHERE status = 'issued' ORDER BY number"))
	assert.Equal(t, invoiceCount, server.Fakes.Mysoft.CountCalls(sendOperation))
}

func TestRejectedInvoiceWaitsForTheUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueWithFault(server, fake.RejectRequest("Adres eksik"))

	require.NoError(t, server.RunRetries())

	assert.Nil(t, invoice.RetryDeadline)
	assert.Equal(t, invoice, server.GetDocument(invoice.ID))
}

func TestRuleAddedDuringTheOutageEndsTheRetries(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueDuringOutage(server, api.DocumentTypeInvoice)
	server.CreateRule(api.NewRule{PartyTaxID: &invoice.Party.TaxID, Warning: "Önce arayın"})

	require.NoError(t, server.RunRetries())

	actual := server.GetDocument(invoice.ID)
	assert.Equal(t, new(api.ErrorCodeRuleWarningUnacknowledged), actual.FailureCode)
	assert.Nil(t, actual.RetryDeadline)
}

func TestEditEndsTheRetries(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueDuringOutage(server, api.DocumentTypeInvoice)
	editDraft(server, invoice)

	require.NoError(t, server.RunRetries())

	assert.Equal(t, api.DocumentStatusDraft, server.GetDocument(invoice.ID).Status)
}

func TestInvoiceEditedDuringARetryStaysADraft(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueDuringOutage(server, api.DocumentTypeInvoice)
	runDuringNextLookUp(server, func() { editDraft(server, invoice) })

	require.NoError(t, server.RunRetries())

	assert.Equal(t, api.DocumentStatusDraft, server.GetDocument(invoice.ID).Status)
}

func TestInvoiceDeletedDuringARetryIsNotSent(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	path := apitest.FormatDocumentPath(issueDuringOutage(server, api.DocumentTypeInvoice).ID)
	runDuringNextLookUp(server, func() { server.Manager.Delete(path + "?expected_version=1").RequireSuccess() })

	require.NoError(t, server.RunRetries())

	server.Manager.Get(path).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Zero(t, server.Fakes.Mysoft.CountCalls(sendOperation))
}

func TestInvoiceRejectedDuringARetryIsNotSentAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueDuringOutage(server, api.DocumentTypeInvoice)
	runDuringNextLookUp(server, func() {
		server.Fakes.Mysoft.InterceptOperation(sendOperation, fake.RejectRequest("Adres eksik"))
		defer server.Fakes.Mysoft.InterceptOperation(sendOperation, nil)
		server.IssueDocument(invoice)
	})

	require.NoError(t, server.RunRetries())

	assert.Equal(t, api.SendStateRejected, server.GetDocument(invoice.ID).SendState)
}

func TestRateLimitDoesNotReleaseTheNumberOfAnAcceptedSend(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueWithFault(server, fake.DropResponse)
	server.Fakes.Mysoft.InterceptOperation(statusOperation, refuseWithStatus(http.StatusTooManyRequests))
	server.Fakes.Mysoft.InterceptOperation(sendOperation, refuseWithStatus(http.StatusTooManyRequests))

	assert.Equal(t, new(firstNumber), server.IssueDocument(invoice).Number)
}
