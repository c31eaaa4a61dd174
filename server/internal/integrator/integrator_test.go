package integrator_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

const path = "/integrations/einvoice"

func getIntegrator(server *apitest.Server) api.IntegratorName {
	return apitest.DecodeBody[api.IntegratorConnection](server.Manager.Get(path)).EinvoiceIntegrator
}

func TestWrongSecretIsNotStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Manager.Put(path, api.IntegratorCredentials{ClientID: "shop", ClientSecret: "wrong"})

	response.RequireProblem(http.StatusBadRequest, api.ErrorCodeIntegratorCredentialsRejected)
	assert.Equal(t, api.IntegratorNameNone, getIntegrator(server))
}

func TestKeyOfAnotherCompanyIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecuteSQL("UPDATE organisations SET tax_id = '4540536920'")

	server.Manager.Put(path, fixture.IntegratorCredentials).RequireProblem(http.StatusBadRequest, api.ErrorCodeIntegratorCompanyMismatch)
}

func TestSecretIsStoredEncrypted(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	stored := apitest.QueryColumn[[]byte](server, "SELECT encrypted_client_secret FROM integrator_accounts")[0]

	assert.NotContains(t, string(stored), fixture.IntegratorCredentials.ClientSecret)
}

func TestDisconnectingRemovesTheIntegrator(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	server.Manager.Delete(path).RequireSuccess()

	assert.Equal(t, api.IntegratorNameNone, getIntegrator(server))
}
