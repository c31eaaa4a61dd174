package contacts_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func useRenewedPassport(request *api.NewVerification) {
	apitest.UsePassport(request)
	request.Fields.Identity.DocNo = "C02X11T58"
}

func TestAContactCopiesItsRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	record := server.CreateVerification()

	actual := server.EnsureContact(record)

	assert.Equal(t, api.Contact{
		ID: actual.ID, Version: 1, Name: "Gülşah Çetinkaya", TaxID: *record.Fields.Identity.NationalID,
		Phone: record.Fields.Phone, Address: record.Fields.Address, VerificationID: &record.ID,
	}, actual)
}

func TestARecordFindsTheContactWithItsNationalID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.CreateContact(func(request *api.NewContact) { request.TaxID = *fixture.NewIdentity().NationalID })

	assert.Equal(t, expected, server.EnsureContact(server.CreateVerification()))
}

func TestAPassportHolderGetsTheForeignTaxID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, contacts.ForeignTaxID, server.EnsureContact(server.CreateVerification(apitest.UsePassport)).TaxID)
}

func TestAResidentsNameKeepsItsDottedI(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	record := server.CreateVerification(apitest.UsePassport, func(request *api.NewVerification) {
		request.Fields.Identity.DocumentType = api.IdentityDocumentTypeResidencePermit
		request.Fields.Identity.NationalID = new("99999999990")
	})

	assert.Equal(t, "Erika Mustermann", server.EnsureContact(record).Name)
}

func TestParallelRequestsForRecordsOfOnePassportGiveOneContact(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	records := lo.Times(4, func(int) api.Verification { return server.CreateVerification(apitest.UsePassport) })

	contactIDs := parallel.Map(records, func(record api.Verification, _ int) uuid.UUID { return server.EnsureContact(record).ID })

	assert.Len(t, lo.Uniq(contactIDs), 1)
}

func TestAnotherPassportDoesNotFindTheContact(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.EnsureContact(server.CreateVerification(apitest.UsePassport))

	assert.Nil(t, server.CreateVerification(useRenewedPassport).ContactID)
}

func TestAnotherOrganisationDoesNotFindTheContactOfAPassport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.EnsureContact(server.CreateVerification(apitest.UsePassport))

	server.SelectShop(server.CreateShop(fixture.ShopOptions{}))

	assert.Nil(t, server.CreateVerification(apitest.UsePassport).ContactID)
}

func TestALinkedPassportFindsTheContact(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.EnsureContact(server.CreateVerification(apitest.UsePassport))
	renewed := server.CreateVerification(useRenewedPassport)

	server.Staff.Put(formatPath(expected)+"/identification", api.VerificationLink{VerificationID: renewed.ID}).RequireSuccess()

	assert.Equal(t, expected, server.EnsureContact(renewed))
}

func TestAForeignerKeepsTheirContactWhenItsRecordIsDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := server.CreateVerification(apitest.UsePassport), server.CreateVerification(apitest.UsePassport)
	expected := server.EnsureContact(first)

	server.Manager.Delete("/verifications/" + first.ID.String() + "?expected_version=1").RequireSuccess()

	assert.Equal(t, expected.ID, server.EnsureContact(second).ID)
}
