package issuing_test

import (
	"net/http"
	"testing"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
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
