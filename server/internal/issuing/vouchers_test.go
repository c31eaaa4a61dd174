package issuing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/app"
	"miyar.app/server/test/apitest"
)

func TestPaperVoucherAddsStockWithoutAnIntegrator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	voucher := server.IssueDocument(server.CreateDraft(api.DocumentTypeExpenseVoucher))

	assert.Equal(t, "20", server.GetStock(voucher.Lines[0].ProductID))
}

func TestServerRendersThePaperVoucher(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	voucher := server.IssueDocument(server.CreateDraft(api.DocumentTypeExpenseVoucher))

	response := server.Staff.Get(apitest.FormatDocumentPath(voucher.ID) + "/pdf").RequireSuccess()

	assert.Equal(t, "application/pdf", http.DetectContentType(response.Body))
}

func TestSellerIsOwedTheAmountLessWithholding(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(api.DocumentTypeExpenseVoucher, func(request *api.NewDocument) {
		request.Fields.WithholdingKind = new(api.WithholdingKindScrap)
		request.Fields.Lines[0].Grams, request.Fields.Lines[0].UnitPrice = apitest.NewDecimal("12.4"), apitest.NewDecimal("3890.25")
	})

	assert.Equal(t, "-47274.32", server.GetBalance(server.IssueDocument(draft).ContactID))
}

func TestEExpenseVoucherNeedsTheSellersCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	response := server.Staff.RequestIssue(server.CreateDraft(api.DocumentTypeEExpense))

	response.RequireProblem(http.StatusConflict, api.ErrorCodeSellerConfirmationRequired)
}

func TestEExpenseVoucherCarriesTheCodeAndTheSMSOperator(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t, func(dependencies *app.Dependencies) {
		dependencies.Settings.Issuing.SMSOperatorNames = map[string]string{"default": "Örnek Telekom A.Ş."}
	})
	draft, attempt := server.CreateDraft(api.DocumentTypeEExpense), server.RequestSellerCode()
	server.Staff.Post(apitest.FormatDocumentPath(draft.ID)+"/seller-confirmation", attempt).RequireSuccess()

	sent, _ := server.Fakes.Mysoft.FindDocument(server.IssueDocument(draft).ID)

	assert.Subset(t, sent.Model, map[string]any{
		"confirmationCode": attempt.Code, "confirmationPhone": attempt.Phone, "platformAccountName": "Örnek Telekom A.Ş.",
	})
}

func TestSellersCodeConfirmsOnlyOneVoucher(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := server.CreateDraft(api.DocumentTypeEExpense), server.CreateDraft(api.DocumentTypeEExpense)
	attempt := server.RequestSellerCode()
	server.Staff.Post(apitest.FormatDocumentPath(first.ID)+"/seller-confirmation", attempt).RequireSuccess()

	response := server.Staff.Post(apitest.FormatDocumentPath(second.ID)+"/seller-confirmation", attempt)

	response.RequireProblem(http.StatusGone, api.ErrorCodeCodeExpired)
}

func TestChangedAmountDiscardsTheSellersConfirmation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareDocument(api.DocumentTypeEExpense)
	server.ConfirmSeller(apitest.DecodeBody[api.Document](server.Staff.Post("/documents", request)))
	request.Fields.Lines[0].Grams = apitest.NewDecimal("21")

	response := server.Staff.Put(apitest.FormatDocumentPath(request.ID), api.DocumentUpdate{ExpectedVersion: 1, Fields: request.Fields})

	assert.Nil(t, apitest.DecodeBody[api.Document](response).SellerPhone)
}
