package accounts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func getProfile(client apitest.Client) api.Profile {
	return apitest.DecodeBody[api.Profile](client.Get("/me"))
}

func TestStaffSeeNewBusinessDetailsOnTheNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	update := fixture.NewOrganisationUpdate()

	server.Manager.Put("/organisation", update).RequireSuccess()

	actual := getProfile(server.Staff).Organisation
	assert.Equal(t,
		[]string{update.Name, update.TaxID, update.TaxOffice, update.Address, update.District, update.City},
		[]string{actual.Name, actual.TaxID, actual.TaxOffice, actual.Address, actual.District, actual.City})
}

func TestTaxIDNeedsAValidChecksum(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	update := fixture.NewOrganisationUpdate()
	update.TaxID = "4540536921"

	server.Manager.Put("/organisation", update).RequireFieldError("tax_id", api.FieldErrorCodeChecksum)
}

func TestStaleBusinessDetailsAreRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Manager.Put("/organisation", fixture.NewOrganisationUpdate()).RequireSuccess()

	response := server.Manager.Put("/organisation", fixture.NewOrganisationUpdate())

	response.RequireProblem(http.StatusConflict, api.ErrorCodeVersionConflict)
}

func TestChangingTheSectorToLodgingStopsStoringImages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	update := fixture.NewOrganisationUpdate()
	update.Sector = api.SectorLodging

	organisation := apitest.DecodeBody[api.Organisation](server.Manager.Put("/organisation", update))

	assert.False(t, organisation.StoresIDImages)
}

func TestSetupIsPendingUntilAManagerFinishesIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.NewClient(server.CreateShop(fixture.ShopOptions{IsNew: true}).Manager.Token)
	require.True(t, getProfile(manager).Organisation.IsSetupPending)

	manager.Post("/organisation/finish-setup", nil).RequireSuccess()

	assert.False(t, getProfile(manager).Organisation.IsSetupPending)
}
