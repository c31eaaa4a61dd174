package issuing_test

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
)

const retryPeriod = 72 * time.Hour

// failOperation makes every later call of an operation time out, and counts those calls.
func failOperation(server *apitest.Server, operation string) *atomic.Int32 {
	var callCount atomic.Int32
	server.Fakes.Mysoft.InterceptOperation(operation, func(request *http.Request, next func() *http.Response) (*http.Response, error) {
		callCount.Add(1)
		return fake.DropRequest(request, next)
	})
	return &callCount
}

func TestTransientFailureStatesTheRetryDeadline(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	invoice := issueDuringOutage(server, api.DocumentTypeInvoice)

	assert.Equal(t, api.DocumentStatusFailed, invoice.Status)
	assert.WithinDuration(t, server.Clock.Now().Add(retryPeriod), *invoice.RetryDeadline, 0)
}

func TestRetryDelayGrowsToFiveMinutes(t *testing.T) {
	t.Parallel()
	for _, operation := range []string{lookUpOperation, sendOperation} {
		t.Run(operation, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewInvoicingServer(t)
			callCount := failOperation(server, operation)
			issueInvoice(server)

			attemptMinutes := lo.Filter(lo.RangeFrom(1, 25), func(int, int) bool {
				callCount.Store(0)
				server.Clock.AdvanceTime(time.Minute)
				require.NoError(t, server.Issuing.ResolveSends(t.Context()))
				_ = server.Issuing.RetryDrafts(t.Context()) // It returns the injected failure.
				return callCount.Load() > 0
			})

			assert.Equal(t, []int{1, 2, 3, 5, 8, 12, 17, 22}, attemptMinutes)
		})
	}
}

func TestRunStopsAtTheFirstTransientFailureOfABranch(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	issueDuringOutage(server, api.DocumentTypeInvoice)
	issueDuringOutage(server, api.DocumentTypeInvoice)
	callCount := failOperation(server, lookUpOperation)

	require.Error(t, server.RunRetries())

	assert.Equal(t, int32(1), callCount.Load())
}

func TestDraftIsNotSentAfterItsRetryDeadline(t *testing.T) {
	t.Parallel()
	for docType, period := range map[api.DocumentType]time.Duration{api.DocumentTypeInvoice: retryPeriod, api.DocumentTypeDispatch: time.Hour} {
		t.Run(string(docType), func(t *testing.T) {
			t.Parallel()
			server := apitest.NewInvoicingServer(t)
			draft := issueDuringOutage(server, docType)
			server.Clock.AdvanceTime(period)

			require.NoError(t, server.RunRetries())

			actual := server.GetDocument(draft.ID)
			assert.Equal(t, new(api.ErrorCodeRetryDeadlineExceeded), actual.FailureCode)
			assert.Nil(t, actual.RetryDeadline)
		})
	}
}

func TestLostSendReleasesItsNumberAfterTheRetryDeadline(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueWithFault(server, fake.DropRequest)
	server.Clock.AdvanceTime(retryPeriod + time.Hour)

	require.NoError(t, server.RunRetries())

	actual := server.GetDocument(invoice.ID)
	assert.Equal(t, new(api.ErrorCodeRetryDeadlineExceeded), actual.FailureCode)
	assert.Nil(t, actual.Number)
}

func TestLostSendKeepsItsNumberWhileItsLastAttemptCanArrive(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueWithFault(server, fake.DropRequest)
	server.Clock.AdvanceTime(retryPeriod + time.Second)

	assert.Equal(t, api.SendStateUnknown, server.IssueDocument(invoice).SendState)
}

func TestAcceptedSendIsRecordedAfterTheRetryDeadline(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueWithFault(server, fake.DropResponse)
	server.Clock.AdvanceTime(retryPeriod + time.Hour)

	require.NoError(t, server.RunRetries())

	assertIssuedOnce(t, server, invoice, 1)
}
