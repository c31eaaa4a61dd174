package retention_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

var oneYearLater = apitest.StartTime.AddDate(1, 0, 0)

func formatPath(verification api.Verification) string {
	return "/verifications/" + verification.ID.String()
}

func getRetentionDate(server *apitest.Server, verification api.Verification) string {
	return apitest.DecodeBody[api.Retention](server.Staff.Get(formatPath(verification) + "/retention")).RetainUntil.String()
}

func deleteRecord(server *apitest.Server, verification api.Verification) apitest.Response {
	return server.Manager.Delete(formatPath(verification) + "?expected_version=1")
}

func TestObligedSectorKeepsARecordEightYears(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, "2035-01-08", getRetentionDate(server, server.CreateVerification()))
}

func TestOtherSectorKeepsARecordFiveYears(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecuteSQL("UPDATE organisations SET sector = 'lodging'")

	assert.Equal(t, "2032-01-08", getRetentionDate(server, server.CreateVerification()))
}

func TestInvoiceInAnotherBranchMovesTheDateOfASealedRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	sealed := server.SealVerification(server.CreateVerification())
	server.SetTimeAndSignIn(oneYearLater)

	server.InvoiceCustomer(sealed, func(request *api.NewDocument) { request.Fields.BranchID = server.Shop.Branches[2].ID })

	assert.Equal(t, "2036-01-08", getRetentionDate(server, sealed))
}

func TestInvoiceToAPassportHolderMovesTheirDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	tourist := server.CreateVerification(func(request *api.NewVerification) { request.Fields.Identity = fixture.NewPassportIdentity() })
	server.SetTimeAndSignIn(oneYearLater)

	server.InvoiceCustomer(tourist)

	assert.Equal(t, "2036-01-08", getRetentionDate(server, tourist))
}

func TestCollectionFromAContactWithTheSameNationalIDMovesTheDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := server.CreateContact(func(request *api.NewContact) { request.TaxID = *fixture.NewIdentity().NationalID })
	verification := server.CreateVerification()
	server.SetTimeAndSignIn(oneYearLater)

	server.Manager.Post("/contacts/"+contact.ID.String()+"/transactions", server.PrepareCollection("500")).RequireSuccess()

	assert.Equal(t, "2036-01-08", getRetentionDate(server, verification))
}

func TestCompanyInvoiceMovesTheDateOfItsRepresentativeAtThatTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	company := server.CreateContact(func(request *api.NewContact) { request.TaxID = "4540536920" })
	former := server.CreateVerification()
	current := server.CreateVerification(func(request *api.NewVerification) { request.Fields.Identity = fixture.NewPassportIdentity() })

	for index, representative := range []api.Verification{former, current} {
		server.SetTimeAndSignIn(oneYearLater.AddDate(index, 0, 0))
		server.SetReferenceRate("6800")
		server.Manager.Put("/contacts/"+company.ID.String()+"/identification", api.VerificationLink{VerificationID: representative.ID}).RequireSuccess()
		server.IssueDocument(server.CreateDraft(api.DocumentTypeInvoice, func(request *api.NewDocument) { request.Fields.ContactID = company.ID }))
	}

	assert.Equal(t, "2036-01-08", getRetentionDate(server, former))
	assert.Equal(t, "2037-01-08", getRetentionDate(server, current))
}

func TestLaterVerificationOfThePersonMovesTheDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.CreateVerification()
	server.SetTimeAndSignIn(oneYearLater)

	server.CreateVerification()

	assert.Equal(t, "2036-01-08", getRetentionDate(server, first))
}

func TestDocumentOfAnotherPersonLeavesTheDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()
	server.SetTimeAndSignIn(oneYearLater)

	server.IssueDocument(server.CreateDraft(api.DocumentTypeExpenseVoucher))

	assert.Equal(t, "2035-01-08", getRetentionDate(server, verification))
}

func TestRecordThatBacksAnInvoiceCannotBeDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	verification := server.CreateVerification()

	server.InvoiceCustomer(verification)

	deleteRecord(server, verification).RequireProblem(http.StatusConflict, api.ErrorCodeVerificationBacksDocument)
}

func replaceIdentity(server *apitest.Server, verification api.Verification, identity api.Identity) apitest.Response {
	update := api.VerificationUpdate{ExpectedVersion: verification.Version, Fields: api.VerificationFields{Identity: identity}}
	return server.Manager.Put(formatPath(verification), update)
}

func TestBackingRecordCannotPassToAnotherPerson(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	verification := server.CreateVerification()
	server.InvoiceCustomer(verification)

	response := replaceIdentity(server, verification, fixture.NewPassportIdentity())

	response.RequireProblem(http.StatusConflict, api.ErrorCodeVerificationBacksDocument)
}

func TestNameOnABackingRecordCanBeCorrected(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	verification := server.CreateVerification()
	server.InvoiceCustomer(verification)
	corrected := verification.Fields.Identity
	corrected.FirstName = "GÜLŞEN"

	replaceIdentity(server, verification, corrected).RequireSuccess()
}

func TestRecordCapturedAfterTheLastInvoiceCanBeDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	server.InvoiceCustomer(server.CreateVerification())
	server.Clock.AdvanceTime(time.Minute)

	deleteRecord(server, server.CreateVerification()).RequireSuccess()
}

func TestIncompleteDuplicateOfABackingRecordCanBeDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	duplicate := server.CreateVerification(func(request *api.NewVerification) { request.Fields.Form = nil })

	server.InvoiceCustomer(server.CreateVerification())

	deleteRecord(server, duplicate).RequireSuccess()
}
