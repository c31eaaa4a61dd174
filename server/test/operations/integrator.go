package operations

import (
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func init() {
	Cases["GetIntegrator"] = func(server *apitest.Server) Case {
		server.ConnectIntegrator()
		return Case{Scope: SessionScope, Path: "/integrations/einvoice", Marker: "mysoft"}
	}
	Cases["ConnectIntegrator"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/integrations/einvoice", Body: fixture.IntegratorCredentials}
	}
	Cases["DisconnectIntegrator"] = func(server *apitest.Server) Case {
		server.ConnectIntegrator()
		return Case{Scope: SessionScope, Path: "/integrations/einvoice"}
	}
}
