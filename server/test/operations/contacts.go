package operations

import (
	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func createContactPath(server *apitest.Server) string {
	return "/contacts/" + server.CreateContact().ID.String()
}

func init() {
	Cases["ListContacts"] = func(server *apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/contacts", Marker: server.CreateContact().TaxID}
	}
	Cases["CreateContact"] = func(server *apitest.Server) Case {
		request := apitest.PrepareContact()
		server.Manager.Post("/contacts", request).RequireSuccess()
		return Case{Scope: SessionScope, Path: "/contacts", Body: request, Marker: request.TaxID}
	}
	Cases["GetContact"] = func(server *apitest.Server) Case {
		return Case{Scope: OrganisationScope, Path: createContactPath(server)}
	}
	Cases["UpdateContact"] = func(server *apitest.Server) Case {
		body := api.ContactUpdate{ExpectedVersion: 1, Name: "Ayşe Yıldırım", TaxID: "10000000146"}
		return Case{Scope: OrganisationScope, Path: createContactPath(server), Body: body}
	}
	Cases["DeleteContact"] = func(server *apitest.Server) Case {
		return Case{Scope: OrganisationScope, Path: createContactPath(server) + "?expected_version=1"}
	}
	Cases["EnsureVerificationContact"] = func(server *apitest.Server) Case {
		return Case{Path: formatVerificationPath(server.CreateVerification()) + "/contact"}
	}
	Cases["GetCurrentAccount"] = func(server *apitest.Server) Case {
		return Case{Scope: OrganisationScope, Path: createContactPath(server) + "/account"}
	}
	Cases["CreateCustomerTransaction"] = func(server *apitest.Server) Case {
		return Case{Path: createContactPath(server) + "/transactions", Body: server.PrepareCollection("100")}
	}
	Cases["ReverseCustomerTransaction"] = func(server *apitest.Server) Case {
		collection := server.PrepareCollection("100")
		server.Manager.Post(createContactPath(server)+"/transactions", collection).RequireSuccess()
		return Case{Path: "/account-entries/" + collection.ID.String() + "/reversal"}
	}
}
