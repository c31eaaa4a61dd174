package contacts_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/test/apitest"
)

func formatPath(contact api.Contact) string { return "/contacts/" + contact.ID.String() }

func createNamedContact(server *apitest.Server, name string) api.Contact {
	return server.CreateContact(func(request *api.NewContact) { request.Name = name })
}

func prepareUpdate(contact api.Contact) api.ContactUpdate {
	return api.ContactUpdate{ExpectedVersion: contact.Version, Name: contact.Name, TaxID: contact.TaxID}
}

func TestTypedFieldsAreNormalized(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	contact := server.CreateContact(func(request *api.NewContact) {
		request.Name, request.TaxID, request.Phone = "  Ayşe   Yıldırım ", "100 000 001 46", new("0532 123 45 67")
		request.Email, request.City = new(" ayse@example.com "), new(" ")
	})

	expected := api.Contact{ID: contact.ID, Version: 1, Name: "Ayşe Yıldırım", TaxID: "10000000146", Phone: new("+905321234567"), Email: new("ayse@example.com")}
	assert.Equal(t, expected, contact)
}

func TestAnInvalidFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, testCase := range []struct {
		field        string
		value        string
		expectedCode api.FieldErrorCode
	}{
		{"name", " ", api.FieldErrorCodeRequired},
		{"name", "---", api.FieldErrorCodeInvalid},
		{"tax_id", "12345678901", api.FieldErrorCodeChecksum},
		{"tax_id", "4540536921", api.FieldErrorCodeChecksum},
		{"tax_id", contacts.ForeignTaxID, api.FieldErrorCodeChecksum},
		{"phone", "0532", api.FieldErrorCodeInvalid},
		{"email", "ayse@", api.FieldErrorCodeInvalid},
	} {
		request := map[string]any{"id": uuid.New(), "name": "Ayşe", "tax_id": "4540536920"}
		request[testCase.field] = testCase.value

		server.Staff.Post("/contacts", request).RequireFieldError(testCase.field, testCase.expectedCode)
	}
}

func TestATaxIDIsUniqueInAnOrganisation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := apitest.PrepareContact()
	request.TaxID = server.CreateContact().TaxID

	server.Staff.Post("/contacts", request).RequireFieldError("tax_id", api.FieldErrorCodeDuplicate)
}

func TestARepeatedCreationReturnsTheFirstContact(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := apitest.PrepareContact()
	expected := apitest.DecodeBody[api.Contact](server.Staff.Post("/contacts", request))

	assert.Equal(t, expected, apitest.DecodeBody[api.Contact](server.Staff.Post("/contacts", request)))
}

func TestAReusedIDWithOtherContentConflicts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := apitest.PrepareContact()
	request.ID = server.CreateContact().ID

	server.Staff.Post("/contacts", request).RequireProblem(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestADeletedContactIsNotRecreatedByAReplay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := apitest.PrepareContact()
	contact := apitest.DecodeBody[api.Contact](server.Staff.Post("/contacts", request))
	server.Manager.Delete(formatPath(contact) + "?expected_version=1").RequireSuccess()

	server.Staff.Post("/contacts", request).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAContactWithEntriesCannotBeDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := server.CreateContact()
	postCollection(server, contact, "100")

	server.Manager.Delete(formatPath(contact)+"?expected_version=1").RequireProblem(http.StatusConflict, api.ErrorCodeContactInUse)
}

func TestAStaleUpdateConflicts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := server.CreateContact()
	server.Manager.Put(formatPath(contact), prepareUpdate(contact)).RequireSuccess()

	server.Staff.Put(formatPath(contact), prepareUpdate(contact)).RequireProblem(http.StatusConflict, api.ErrorCodeVersionConflict)
}

func TestTheTaxIDIsLockedOnceTheAccountHasAnEntry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := server.CreateContact()
	postCollection(server, contact, "100")
	contact.TaxID = "4540536920"

	server.Staff.Put(formatPath(contact), prepareUpdate(contact)).RequireFieldError("tax_id", api.FieldErrorCodeLocked)
}

func TestTheTaxIDIsLockedWhileASendIsUnresolved(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	contact := server.CreateContact()
	server.IssueWithLostResponse(server.CreateDraft(api.DocumentTypeInvoice, func(request *api.NewDocument) { request.Fields.ContactID = contact.ID }))
	contact.TaxID = "4540536920"

	server.Staff.Put(formatPath(contact), prepareUpdate(contact)).RequireFieldError("tax_id", api.FieldErrorCodeLocked)
}

func createRegisteredContact(t *testing.T, server *apitest.Server) api.Contact {
	t.Helper()
	contact, err := contacts.SaveRegistration(t.Context(), server.Pool, server.Shop.OrgID, server.CreateContact().ID, true, apitest.StartTime)
	require.NoError(t, err)
	return contact
}

func TestANewTaxIDClearsTheRegistration(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := createRegisteredContact(t, server)
	contact.TaxID = "4540536920"

	updated := apitest.DecodeBody[api.Contact](server.Staff.Put(formatPath(contact), prepareUpdate(contact)))

	assert.Nil(t, updated.EinvoiceRegistered)
}

func TestANewNameKeepsTheRegistration(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := createRegisteredContact(t, server)
	contact.Name = "Gülşah Demir"

	updated := apitest.DecodeBody[api.Contact](server.Staff.Put(formatPath(contact), prepareUpdate(contact)))

	assert.Equal(t, new(true), updated.EinvoiceRegistered)
}

func ensureContact(server *apitest.Server, verification api.Verification) api.Contact {
	return apitest.DecodeBody[api.Contact](server.Staff.Post("/verifications/"+verification.ID.String()+"/contact", nil))
}

func TestAContactIsCreatedFromAVerification(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification(func(request *api.NewVerification) {
		request.Fields.Identity.FirstName, request.Fields.Identity.LastName = "İSMAİL", "IŞIK"
	})

	contact := ensureContact(server, verification)

	fields := verification.Fields
	assert.Equal(t, api.Contact{
		ID: contact.ID, Version: 1, Name: "İsmail Işık", TaxID: *fields.Identity.NationalID,
		Phone: fields.Phone, Address: fields.Address, VerificationID: &verification.ID,
	}, contact)
}

func TestAVerificationOfAKnownCustomerReturnsTheirContact(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()
	expected := server.CreateContact(func(request *api.NewContact) { request.TaxID = *verification.Fields.Identity.NationalID })

	assert.Equal(t, expected, ensureContact(server, verification))
}

func TestAVerificationNamesItsContact(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := ensureContact(server, server.CreateVerification())

	assert.Equal(t, &contact.ID, server.CreateVerification().ContactID)
}
