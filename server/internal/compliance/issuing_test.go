package compliance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

type documentEdit = func(*api.NewDocument)

func createSale(server *apitest.Server, contact api.Contact, amount string, edits ...documentEdit) api.Document {
	setAmount := func(document *api.NewDocument) {
		document.Fields.ContactID = contact.ID
		document.Fields.Lines[0].Grams, document.Fields.Lines[0].UnitPrice = apitest.NewDecimal("1"), apitest.NewDecimal(amount)
	}
	return server.CreateDraft(api.DocumentTypeInvoice, append(edits, setAmount)...)
}

func issueSale(server *apitest.Server, contact api.Contact, amount string, edits ...documentEdit) apitest.Response {
	return server.Manager.RequestIssue(createSale(server, contact, amount, edits...))
}

func useSecondBranch(server *apitest.Server) documentEdit {
	return func(document *api.NewDocument) { document.Fields.BranchID = server.Shop.Branches[1].ID }
}

func newServerWithCustomer(t *testing.T) (*apitest.Server, api.Contact) {
	t.Helper()
	server := apitest.NewInvoicingServer(t)
	return server, createContact(server, customerTaxID)
}

func confirmSanctionsMatch(server *apitest.Server) api.Verification {
	server.ImportSanctionsList(api.SanctionsListOfac, fixture.NewListedCustomer())
	verification := server.CreateVerification()
	server.DecideMatch(verification, api.ScreeningOutcomeConfirmed)
	return verification
}

func TestIdentificationIsRequiredFromTheThreshold(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)

	issueSale(server, customer, "370000").RequireProblem(http.StatusConflict, api.ErrorCodeIdentificationRequired)
	issueSale(server, customer, "369999.99").RequireSuccess()
}

func TestParallelSalesInTwoBranchesAddUp(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)
	drafts := []api.Document{createSale(server, customer, "345000"), createSale(server, customer, "45000", useSecondBranch(server))}

	statuses := parallel.Map(drafts, func(draft api.Document, _ int) int { return server.Manager.RequestIssue(draft).Status })

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestPurchasesAddUpWithSales(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)
	issueSale(server, customer, "345000", func(d *api.NewDocument) { d.DocType = api.DocumentTypeExpenseVoucher }).RequireSuccess()

	issueSale(server, customer, "45000").RequireProblem(http.StatusConflict, api.ErrorCodeIdentificationRequired)
}

func TestSalesFromTwoRecordsOfOnePassportAddUp(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	first, second := server.CreateVerification(apitest.UsePassport, omitAddress), server.CreateVerification(apitest.UsePassport, omitAddress)
	issueSale(server, server.EnsureContact(first), "345000").RequireSuccess()

	issueSale(server, server.EnsureContact(second), "45000").RequireProblem(http.StatusConflict, api.ErrorCodeIdentificationRequired)
}

func TestSaleOutsideTheWindowIsNotLinked(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)
	issueSale(server, customer, "345000").RequireSuccess()

	server.Clock.AdvanceTime(24*time.Hour + time.Second)
	server.SetReferenceRate("6800")

	issueSale(server, customer, "45000").RequireSuccess()
}

func TestOnlyACompleteVerificationAllowsTheSale(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)
	draft := createSale(server, customer, "400000")

	server.CreateVerification(omitAddress)
	server.Manager.RequestIssue(draft).RequireProblem(http.StatusConflict, api.ErrorCodeIdentificationRequired)

	server.CreateVerification()
	server.Manager.RequestIssue(draft).RequireSuccess()
}

func TestSectorThatIsNotObligedHasNoThreshold(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)

	server.ExecuteSQL("UPDATE organisations SET sector = 'lodging'")

	issueSale(server, customer, "400000").RequireSuccess()
}

func TestManagersThresholdReplacesTheStatutoryOne(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)

	server.Manager.Put("/legal-settings/identification_threshold/2027-01-08", api.LegalSettingUpdate{Value: *apitest.NewDecimal("1000")}).RequireSuccess()

	issueSale(server, customer, "1000").RequireProblem(http.StatusConflict, api.ErrorCodeIdentificationRequired)
}

func TestConfirmedSanctionsMatchStopsASaleOfAnyAmount(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)

	confirmSanctionsMatch(server)

	issueSale(server, customer, "100").RequireProblem(http.StatusConflict, api.ErrorCodeCustomerBlocked)
}

func TestSanctionedOwnerStopsTheCompanysSale(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	company := createContact(server, companyTaxID)
	addOwner(server, company, "60").RequireSuccess()

	confirmSanctionsMatch(server)

	issueSale(server, company, "100").RequireProblem(http.StatusConflict, api.ErrorCodeCustomerBlocked)
}

func TestStaffCannotReplaceASanctionedRepresentative(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	company := createContact(server, companyTaxID)
	linkVerification(server, company, confirmSanctionsMatch(server)).RequireSuccess()
	otherPerson := server.CreateVerification(apitest.UsePassport)

	linkVerification(server, company, otherPerson).RequireProblem(http.StatusConflict, api.ErrorCodeCustomerBlocked)
}
