package issuing_test

import (
	"fmt"
	"net/http"
	"runtime"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
)

// leaseLifetime is longer than any lease.
const leaseLifetime = time.Minute

func assertIssuedOnce(t *testing.T, server *apitest.Server, draft api.Document, expectedSendCount int) {
	t.Helper()
	invoice := server.GetDocument(draft.ID)
	assert.Equal(t, api.DocumentStatusIssued, invoice.Status)
	assert.Equal(t, new(firstNumber), invoice.Number)
	assert.Equal(t, "-20", server.GetStock(draft.Lines[0].ProductID))
	assert.Equal(t, expectedSendCount, server.Fakes.Mysoft.CountCalls(sendOperation))
}

// issueWithFault issues a new invoice while interceptor wraps the send.
func issueWithFault(server *apitest.Server, interceptor fake.MysoftInterceptor) api.Document {
	server.Fakes.Mysoft.InterceptOperation(sendOperation, interceptor)
	defer server.Fakes.Mysoft.InterceptOperation(sendOperation, nil)
	return issueInvoice(server)
}

// issueConcurrently sends one request per draft, alternating between two server instances.
func issueConcurrently(t *testing.T, server *apitest.Server, drafts []api.Document) {
	t.Helper()
	clients := []apitest.Client{server.Manager, apitest.NewClient(t, server.AddInstance().Handler, server.Shop.Manager.Token)}
	var requests sync.WaitGroup
	for index, draft := range drafts {
		requests.Go(func() { assert.Equal(t, http.StatusOK, clients[index%2].RequestIssue(draft).Status) })
	}
	requests.Wait()
}

func TestConcurrentIssuesOnTwoInstancesGetConsecutiveNumbers(t *testing.T) {
	t.Parallel()
	const invoiceCount = 200
	server := apitest.NewInvoicingServer(t)

	issueConcurrently(t, server, lo.Times(invoiceCount, func(int) api.Document { return server.CreateDraft(api.DocumentTypeInvoice) }))

	expected := lo.Times(invoiceCount, func(index int) string { return fmt.Sprintf("A012027%09d", index+1) })
	assert.Equal(t, expected, apitest.QueryColumn[string](server, "SELECT number FROM documents WHERE status = 'issued' ORDER BY number"))
}

func TestDoubleTapIssuesOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	server.Fakes.Mysoft.InterceptOperation(sendOperation, fake.DelayRequest(100*time.Millisecond))
	draft := server.CreateDraft(api.DocumentTypeInvoice)

	issueConcurrently(t, server, []api.Document{draft, draft, draft, draft})

	assertIssuedOnce(t, server, draft, 1)
}

func TestTimeoutFailsTheDocumentAndKeepsItsNumber(t *testing.T) {
	t.Parallel()
	invoice := issueWithFault(apitest.NewInvoicingServer(t), fake.DropResponse)

	assert.Equal(t, api.DocumentStatusFailed, invoice.Status)
	assert.Equal(t, new(firstNumber), invoice.Number)
	assert.False(t, invoice.IsEditable)
}

func TestRetryAfterALostResponseDoesNotSendAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueWithFault(server, fake.DropResponse)

	server.IssueDocument(invoice)

	assertIssuedOnce(t, server, invoice, 1)
}

func TestRetryAfterALostRequestSendsTheSameNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueWithFault(server, fake.DropRequest)

	server.IssueDocument(invoice)

	assertIssuedOnce(t, server, invoice, 1)
}

func TestRetryThatIsRejectedAsADuplicateIsAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueWithFault(server, fake.DropResponse)
	server.Fakes.Mysoft.InterceptOperation(statusOperation, func(request *http.Request, next func() *http.Response) (*http.Response, error) {
		server.Fakes.Mysoft.InterceptOperation(statusOperation, nil)
		return fake.RejectRequest("Belge bulunamadı")(request, next)
	})

	server.IssueDocument(invoice)

	assertIssuedOnce(t, server, invoice, 2)
}

func TestAnotherInstanceCompletesASendAfterAKill(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	draft := server.CreateDraft(api.DocumentTypeInvoice)
	server.Fakes.Mysoft.InterceptOperation(sendOperation, func(_ *http.Request, next func() *http.Response) (*http.Response, error) {
		defer runtime.Goexit()
		return next(), nil
	})
	var request sync.WaitGroup
	request.Go(func() { server.Manager.RequestIssue(draft) })
	request.Wait()
	require.Equal(t, api.SendStateSending, server.GetDocument(draft.ID).SendState)
	server.Clock.AdvanceTime(leaseLifetime)

	require.NoError(t, server.AddInstance().Issuing.ResolveSends(t.Context()))

	assertIssuedOnce(t, server, draft, 1)
}

func TestInstanceThatLostItsLeaseRecordsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	invoice := issueWithFault(server, func(request *http.Request, next func() *http.Response) (*http.Response, error) {
		response, err := fake.DropResponse(request, next)
		server.Clock.AdvanceTime(leaseLifetime)
		require.NoError(t, server.AddInstance().Issuing.ResolveSends(t.Context()))
		return response, err
	})

	assertIssuedOnce(t, server, invoice, 1)
}

func TestUnresolvedSendBlocksItsSeries(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	issueWithFault(server, fake.DropResponse)
	server.Fakes.Mysoft.InterceptOperation(statusOperation, fake.DropRequest)

	next := issueInvoice(server)

	assert.Equal(t, new(api.ErrorCodeSeriesBusy), next.FailureCode)
	assert.Nil(t, next.Number)
}

func TestNextIssueResolvesTheUnknownSendFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	first := issueWithFault(server, fake.DropResponse)

	second := issueInvoice(server)

	assert.Equal(t, api.DocumentStatusIssued, server.GetDocument(first.ID).Status)
	assert.Equal(t, new(secondNumber), second.Number)
}

func TestRejectionKeepsTheReasonAndAllowsACorrection(t *testing.T) {
	t.Parallel()
	invoice := issueWithFault(apitest.NewInvoicingServer(t), fake.RejectRequest("Kontör yetersiz"))

	assert.Equal(t, new("Kontör yetersiz"), invoice.IntegratorMessage)
	assert.True(t, invoice.IsEditable)
}

func TestRejectionReleasesTheNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	issueWithFault(server, fake.RejectRequest("Kontör yetersiz"))

	assert.Equal(t, new(firstNumber), issueInvoice(server).Number)
}
