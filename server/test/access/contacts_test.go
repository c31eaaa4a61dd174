package access_test

import (
	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func createContactPath(server *apitest.Server) string {
	return "/contacts/" + server.CreateContact().ID.String()
}

func init() {
	accessCases["ListContacts"] = func(server *apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/contacts", marker: server.CreateContact().TaxID}
	}
	accessCases["CreateContact"] = func(server *apitest.Server) accessCase {
		request := apitest.PrepareContact()
		server.Manager.Post("/contacts", request).RequireSuccess()
		return accessCase{scope: sessionScope, path: "/contacts", body: request, marker: request.TaxID}
	}
	accessCases["GetContact"] = func(server *apitest.Server) accessCase {
		return accessCase{scope: organisationScope, path: createContactPath(server)}
	}
	accessCases["UpdateContact"] = func(server *apitest.Server) accessCase {
		body := api.ContactUpdate{ExpectedVersion: 1, Name: "Ayşe Yıldırım", TaxID: "10000000146"}
		return accessCase{scope: organisationScope, path: createContactPath(server), body: body}
	}
	accessCases["DeleteContact"] = func(server *apitest.Server) accessCase {
		return accessCase{scope: organisationScope, path: createContactPath(server) + "?expected_version=1"}
	}
	accessCases["EnsureVerificationContact"] = func(server *apitest.Server) accessCase {
		return accessCase{path: formatVerificationPath(server.CreateVerification()) + "/contact"}
	}
	accessCases["GetCurrentAccount"] = func(server *apitest.Server) accessCase {
		return accessCase{scope: organisationScope, path: createContactPath(server) + "/account"}
	}
	accessCases["CreateCustomerTransaction"] = func(server *apitest.Server) accessCase {
		return accessCase{path: createContactPath(server) + "/transactions", body: server.PrepareCollection("100")}
	}
	accessCases["ReverseCustomerTransaction"] = func(server *apitest.Server) accessCase {
		collection := server.PrepareCollection("100")
		server.Manager.Post(createContactPath(server)+"/transactions", collection).RequireSuccess()
		return accessCase{path: "/account-entries/" + collection.ID.String() + "/reversal"}
	}
}
