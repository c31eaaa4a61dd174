package access_test

import (
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func init() {
	accessCases["GetIntegrator"] = func(server *apitest.Server) accessCase {
		server.ConnectIntegrator()
		return accessCase{scope: sessionScope, path: "/integrations/einvoice", marker: "mysoft"}
	}
	accessCases["ConnectIntegrator"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/integrations/einvoice", body: fixture.IntegratorCredentials}
	}
	accessCases["DisconnectIntegrator"] = func(server *apitest.Server) accessCase {
		server.ConnectIntegrator()
		return accessCase{scope: sessionScope, path: "/integrations/einvoice"}
	}
}
