package accounts_test

import (
	"net/http"
	"testing"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func TestBusinessWithSealedRecordsStaysInAnObligedSector(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SealVerification(server.CreateVerification())
	changeSector := func(sector api.Sector) apitest.Response {
		return server.Manager.Put("/organisation", api.OrganisationUpdate{
			ExpectedVersion: 1, Name: "Örnek", TaxID: "1234567890", TaxOffice: "Beyazıt",
			Address: "Örnek Cad. 1", District: "Fatih", City: "İstanbul", Sector: sector,
		})
	}

	changeSector(api.SectorOther).RequireProblem(http.StatusConflict, api.ErrorCodeSectorLocked)
	changeSector(api.SectorFinance).RequireSuccess()
}
