package verifications_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func findKnownDetails(client apitest.Client, identity api.Identity) *api.KnownDetails {
	return apitest.DecodeBody[api.ReturningCustomer](client.Post("/verifications/returning-customer", identity)).KnownDetails
}

func TestReturningCustomerGetsTheDetailsOfTheLatestRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateVerification()
	server.Clock.AdvanceTime(time.Hour)
	server.CreateVerification(func(r *api.NewVerification) { r.Fields.Occupation = new("Avukat") })

	assert.Equal(t, "Avukat", *findKnownDetails(server.Staff, fixture.NewIdentity()).Occupation)
}

func TestCustomerOfAnotherBranchIsNotKnown(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateVerification()

	assert.Nil(t, findKnownDetails(server.OtherBranchManager, fixture.NewIdentity()))
}

func TestPassportHolderIsKnownByNationalityAndNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateVerification(func(r *api.NewVerification) { r.Fields.Identity = fixture.NewPassportIdentity() })
	sameNumberElsewhere := fixture.NewPassportIdentity()
	sameNumberElsewhere.Nationality = new("AUT")

	assert.NotNil(t, findKnownDetails(server.Staff, fixture.NewPassportIdentity()))
	assert.Nil(t, findKnownDetails(server.Staff, sameNumberElsewhere))
}

func TestInvalidPassportFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	submitPassport := func(edit func(*api.Identity)) apitest.Response {
		request := server.PrepareVerification()
		request.Fields.Identity = fixture.NewPassportIdentity()
		edit(&request.Fields.Identity)
		return server.Staff.Post("/verifications", request)
	}

	submitPassport(func(i *api.Identity) { i.Nationality = nil }).RequireFieldError("fields.identity.nationality", api.FieldErrorCodeRequired)
	submitPassport(func(i *api.Identity) { i.Birthplace = new(" ") }).RequireFieldError("fields.identity.birthplace", api.FieldErrorCodeRequired)
	submitPassport(func(i *api.Identity) { i.NationalID = new("10000000146") }).RequireFieldError("fields.identity.national_id", api.FieldErrorCodeInvalid)
}

func TestOnlyObligedSectorsAskTheRiskQuestions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	hotelStaff := server.NewClient(server.CreateShop(fixture.ShopOptions{Sector: api.SectorLodging}).Staff.Token)

	assert.True(t, apitest.DecodeBody[api.KycForm](server.Staff.Get("/kyc-form")).AsksRiskQuestions)
	assert.False(t, apitest.DecodeBody[api.KycForm](hotelStaff.Get("/kyc-form")).AsksRiskQuestions)
}

func TestSignedFormKeepsItsTextAfterTheBusinessIsRenamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()
	server.ExecuteSQL("UPDATE organisations SET name = 'Yeni Unvan'")

	updated := apitest.DecodeBody[api.Verification](saveFields(server.Staff, verification))

	assert.Equal(t, verification.SignedForm.Text, updated.SignedForm.Text)
}
