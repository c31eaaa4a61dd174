package issuing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
)

const cancelOperation = "cancelEArchiveInvoice"

func requestCancellation(server *apitest.Server, document api.Document) apitest.Response {
	return server.Manager.Post(apitest.FormatDocumentPath(document.ID)+"/cancel", api.DocumentCancellation{Reason: "Yanlış tutar"})
}

// checkDelivery runs the job after a delay and returns the document.
func checkDelivery(t *testing.T, server *apitest.Server, document api.Document, delay time.Duration) api.Document {
	t.Helper()
	server.Clock.AdvanceTime(delay)
	require.NoError(t, server.Issuing.CheckDeliveries(t.Context()))
	return server.GetDocument(document.ID)
}

func cancelWithLostResponse(server *apitest.Server, invoice api.Document) {
	server.Fakes.Mysoft.InterceptOperation(cancelOperation, fake.DropResponse)
	requestCancellation(server, invoice).RequireProblem(http.StatusBadGateway, api.ErrorCodeIntegratorUnreachable)
	server.Fakes.Mysoft.InterceptOperation(cancelOperation, nil)
}

func TestCancellingTwiceReversesStockAndBalanceOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueInvoice(server)

	requestCancellation(server, invoice).RequireSuccess()
	requestCancellation(server, invoice).RequireSuccess()

	assert.Equal(t, "0", server.GetStock(invoice.Lines[0].ProductID))
	assert.Equal(t, "0", server.GetBalance(invoice.ContactID))
}

func TestCancelledNumberIsNotReused(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	requestCancellation(server, issueInvoice(server)).RequireSuccess()

	assert.Equal(t, new(secondNumber), issueInvoice(server).Number)
}

func TestEInvoiceCannotBeCancelled(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueInvoice(server, setContact(createCompany(server)))

	requestCancellation(server, invoice).RequireProblem(http.StatusConflict, api.ErrorCodeDocumentNotCancellable)
}

func TestRejectedCancellationLeavesTheInvoiceIssued(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueInvoice(server)
	server.Fakes.Mysoft.InterceptOperation(cancelOperation, fake.RejectRequest("İptal süresi doldu"))

	requestCancellation(server, invoice).RequireProblem(http.StatusConflict, api.ErrorCodeIntegratorRejected)

	assert.Equal(t, api.DocumentStatusIssued, server.GetDocument(invoice.ID).Status)
}

func TestJobCompletesACancellationWhoseResponseWasLost(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := checkDelivery(t, server, issueInvoice(server), 0)
	cancelWithLostResponse(server, invoice)

	assert.Equal(t, api.DocumentStatusCancelled, checkDelivery(t, server, invoice, time.Minute).Status)
}

func TestRepeatedCancellationSucceedsAfterALostResponse(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueInvoice(server)
	cancelWithLostResponse(server, invoice)

	assert.Equal(t, api.DocumentStatusCancelled, apitest.DecodeBody[api.Document](requestCancellation(server, invoice)).Status)
}

func TestJobFollowsADocumentUntilItIsDelivered(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueInvoice(server)
	server.Fakes.Mysoft.SetDocumentStatus(invoice.ID, "GIBE_GONDERILDI")
	require.Equal(t, new(api.DeliveryStatusPending), checkDelivery(t, server, invoice, 0).DeliveryStatus)

	server.Fakes.Mysoft.SetDocumentStatus(invoice.ID, "ONAYLANDI")

	assert.Equal(t, new(api.DeliveryStatusDelivered), checkDelivery(t, server, invoice, time.Minute).DeliveryStatus)
}

func TestDeliveredDocumentIsCheckedOnceMoreAfterTheObjectionPeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueInvoice(server)

	for range 6 {
		checkDelivery(t, server, invoice, 72*time.Hour)
	}

	assert.Equal(t, 2, server.Fakes.Mysoft.CountCalls(statusOperation))
}

func TestBuyersRejectionReversesStock(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueInvoice(server, setContact(createCompany(server)))
	server.Fakes.Mysoft.SetDocumentStatus(invoice.ID, "RED")

	checkDelivery(t, server, invoice, 0)

	assert.Equal(t, "0", server.GetStock(invoice.Lines[0].ProductID))
}

func TestEmailCarriesTheIntegratorsPDF(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	server.Staff.Post(apitest.FormatDocumentPath(issueInvoice(server).ID)+"/email", api.DocumentEmail{Email: "gulsah@example.com"}).RequireSuccess()

	attachment := server.Fakes.Mail.ListMessages()[0].Attachments[0]
	assert.Equal(t, firstNumber+".pdf", attachment.FileName)
	assert.Equal(t, "application/pdf", http.DetectContentType(attachment.Content))
}

func TestDraftHasNoPDF(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Staff.Get(apitest.FormatDocumentPath(server.CreateDraft(api.DocumentTypeExpenseVoucher).ID) + "/pdf")

	response.RequireProblem(http.StatusConflict, api.ErrorCodeDocumentNotIssued)
}
