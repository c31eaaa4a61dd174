package issuing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
	"miyar.app/server/test/fixture"
)

func TestVoucherIsNotIssuedBeforeTheBusinessHasATaxID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecuteSQL("UPDATE organisations SET tax_id = ''")

	response := server.Manager.RequestIssue(server.CreateDraft(api.DocumentTypeExpenseVoucher))

	response.RequireProblem(http.StatusConflict, api.ErrorCodeBusinessDetailsRequired)
}

func TestInvoiceIsNotIssuedUnderThePreviousTaxID(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	update := fixture.NewOrganisationUpdate()
	update.TaxID = "4540536920"
	server.Manager.Put("/organisation", update).RequireSuccess()

	response := server.Manager.RequestIssue(server.CreateDraft(api.DocumentTypeInvoice))

	response.RequireProblem(http.StatusConflict, api.ErrorCodeIntegratorCompanyMismatch)
}

func TestLostSendIsRepeatedUnderTheCompanyThatNumberedIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := issueWithFault(server, fake.DropRequest)
	server.ExecuteSQL("UPDATE integrator_accounts SET tax_id = '4540536920'")

	require.NoError(t, server.RunRetries())

	sent, _ := server.Fakes.Mysoft.FindDocument(invoice.ID)
	assert.Equal(t, "1234567890", sent.Model["tenantIdentifierNumber"])
}

func TestSeriesIsRegisteredAgainWithANewAccessKey(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	issueInvoice(server)
	server.ConnectIntegrator()

	issueInvoice(server)

	assert.Equal(t, 2, server.Fakes.Mysoft.CountCalls("getDocumentNumberList"))
}
