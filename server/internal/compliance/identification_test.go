package compliance_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

const companyTaxID = "4540536920"

var customerTaxID = *fixture.NewIdentity().NationalID

func createContact(server *apitest.Server, taxID string) api.Contact {
	return server.CreateContact(func(contact *api.NewContact) { contact.Name, contact.TaxID = "Erika Mustermann", taxID })
}

func getIdentification(client apitest.Client, contact api.Contact) api.ContactIdentification {
	return apitest.DecodeBody[api.ContactIdentification](client.Get("/contacts/" + contact.ID.String() + "/identification"))
}

func linkVerification(server *apitest.Server, contact api.Contact, verification api.Verification) apitest.Response {
	return server.Staff.Put("/contacts/"+contact.ID.String()+"/identification", api.VerificationLink{VerificationID: verification.ID})
}

func addOwner(server *apitest.Server, contact api.Contact, sharePercent string) apitest.Response {
	return server.Staff.Post("/contacts/"+contact.ID.String()+"/beneficial-owners", api.BeneficialOwner{
		ID: uuid.New(), Name: "Gülşah Çetinkaya", NationalID: &customerTaxID, SharePercent: apitest.NewDecimal(sharePercent),
	})
}

func omitAddress(request *api.NewVerification) { request.Fields.Address = nil }

func TestPersonStateFollowsTheirMostCompleteRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := createContact(server, customerTaxID)
	assert.Equal(t, api.IdentificationStateUnverified, getIdentification(server.Staff, contact).State)

	server.CreateVerification(omitAddress)
	assert.Equal(t, api.IdentificationStateIncomplete, getIdentification(server.Staff, contact).State)

	server.CreateVerification()
	assert.Equal(t, api.IdentificationStateVerified, getIdentification(server.Staff, contact).State)
}

func TestAnotherBranchSeesTheStateWithoutTheRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateVerification()

	identification := getIdentification(server.OtherBranchManager, createContact(server, customerTaxID))

	assert.Equal(t, api.IdentificationStateVerified, identification.State)
	assert.Nil(t, identification.Verification)
}

func TestCompanyIsVerifiedThroughItsRepresentative(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	company := createContact(server, companyTaxID)

	linkVerification(server, company, server.CreateVerification()).RequireSuccess()

	assert.Equal(t, api.IdentificationStateVerified, getIdentification(server.Staff, company).State)
}

func TestForeignerIsLinkedOnlyToARecordWithTheirLastName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tourist := createContact(server, customerTaxID)
	server.ExecuteSQL("UPDATE contacts SET tax_id = $1", contacts.ForeignTaxID)
	ownRecord := server.CreateVerification(apitest.UsePassport)

	linkVerification(server, tourist, server.CreateVerification()).RequireProblem(http.StatusConflict, api.ErrorCodeVerificationLinkMismatch)
	linkVerification(server, tourist, ownRecord).RequireSuccess()
}

func TestOwnersSharesCannotExceedTheWholeCompany(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	company := createContact(server, companyTaxID)
	addOwner(server, company, "60").RequireSuccess()

	addOwner(server, company, "40.01").RequireFieldError("share_percent", api.FieldErrorCodeTooLarge)
}

func TestPersonHasNoBeneficialOwners(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	addOwner(server, createContact(server, customerTaxID), "60").RequireProblem(http.StatusConflict, api.ErrorCodeContactNotCompany)
}
