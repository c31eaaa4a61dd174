package reports_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/problem"
	"miyar.app/server/test/apitest"
)

const januaryPath = "/monthly-reports/2027-01"

func readSheet(t *testing.T, client apitest.Client, sheetName string, columnTitles ...string) [][]string {
	t.Helper()
	rows := apitest.ReadSheet(t, client.Get(januaryPath+"/file").RequireSuccess().Body, sheetName)
	return lo.Map(rows, func(row map[string]string, _ int) []string {
		return lo.Map(columnTitles, func(title string, _ int) string { return row[title] })
	})
}

func emailReport(server *apitest.Server) apitest.Response {
	return server.Manager.Post(januaryPath+"/email", api.DocumentEmail{Email: "musavir@example.com"})
}

func TestIssuedDocumentsAreTotalledByBranchAndTaxTreatment(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	for _, docType := range []api.DocumentType{api.DocumentTypeInvoice, api.DocumentTypeInvoice, api.DocumentTypeExpenseVoucher} {
		server.IssueDocument(server.CreateDraft(docType))
	}
	server.IssueDocument(server.CreateDraft(api.DocumentTypeInvoice, func(request *api.NewDocument) { request.Fields.BranchID = server.Shop.Branches[1].ID }))
	server.CreateDraft(api.DocumentTypeInvoice)

	actual := readSheet(t, server.Manager, "Özet", "Şube", "Vergi uygulaması", "Tutar (KDV dahil)", "KDV’ye tabi olmayan", "KDV")

	assert.Equal(t, [][]string{
		{"Kapalıçarşı", "Satış: özel matrah", "268000", "249152", "3141.34"},
		{"Kapalıçarşı", "Alış: gider pusulası", "134000", "134000", "0"},
		{"Kadıköy", "Satış: özel matrah", "134000", "124576", "1570.67"},
	}, actual)
}

func TestCancelledInvoiceIsListedApartFromTheTotals(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := server.IssueDocument(server.CreateDraft(api.DocumentTypeInvoice))

	server.Manager.Post(apitest.FormatDocumentPath(invoice.ID)+"/cancel", api.DocumentCancellation{Reason: "Yanlış tutar"}).RequireSuccess()

	assert.Empty(t, readSheet(t, server.Manager, "Özet"))
	assert.Equal(t, [][]string{{*invoice.Number}}, readSheet(t, server.Manager, "İptaller", "Belge no"))
}

func TestMonthEndsAtMidnightInIstanbul(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SetTimeAndSignIn(time.Date(2027, time.January, 31, 23, 59, 0, 0, clock.Istanbul))
	lastOfJanuary := server.IssueDocument(server.CreateDraft(api.DocumentTypeExpenseVoucher))

	server.Clock.AdvanceTime(time.Minute)
	server.IssueDocument(server.CreateDraft(api.DocumentTypeExpenseVoucher))

	assert.Equal(t, [][]string{{*lastOfJanuary.Number}}, readSheet(t, server.Manager, "Belgeler", "Belge no"))
}

func TestReportLeavesOutOtherBranches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.IssueDocument(server.CreateDraft(api.DocumentTypeExpenseVoucher))

	assert.Empty(t, readSheet(t, server.OtherBranchManager, "Özet"))
	assert.Empty(t, readSheet(t, server.OtherBranchManager, "Belgeler"))
}

func TestMalformedMonthIsRefused(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).Manager.Get("/monthly-reports/2027-13").RequireFieldError("month", api.FieldErrorCodeInvalid)
}

func TestEmailCarriesTheWorkbook(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.IssueDocument(server.CreateDraft(api.DocumentTypeExpenseVoucher))

	emailReport(server).RequireSuccess()

	messages := server.Fakes.Mail.ListMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, "musavir@example.com", messages[0].To)
	assert.Len(t, apitest.ReadSheet(t, messages[0].Attachments[0].Content, "Belgeler"), 1)
}

func TestFailedEmailIsNotLoggedAsSent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Fakes.Mail.SetError(problem.NewUnavailable("mail server", errors.New("connection refused")))

	emailReport(server).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)

	assert.Empty(t, apitest.QueryColumn[string](server, "SELECT action FROM audit_events WHERE category = 'export'"))
}
