package access_test

import (
	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

var sanctionsSearch = api.SanctionsSearch{Kind: api.SanctionsSearchKindPerson, Terms: api.SanctionsTerms{Name: new("Derya Bulut")}}

func logSanctionsQuery(server *apitest.Server) api.SanctionsQuery {
	server.ImportSanctionsList(api.SanctionsListOfac, fixture.NewListedCustomer())
	return apitest.DecodeBody[api.SanctionsQuery](server.Manager.Post("/sanctions/search", sanctionsSearch))
}

func createListedVerification(server *apitest.Server) api.Verification {
	server.ImportSanctionsList(api.SanctionsListOfac, fixture.NewListedCustomer())
	return server.CreateVerification()
}

func init() {
	accessCases["SearchSanctions"] = func(server *apitest.Server) accessCase {
		server.ImportSanctionsList(api.SanctionsListOfac, fixture.NewListedCustomer())
		return accessCase{scope: sessionScope, path: "/sanctions/search", body: sanctionsSearch}
	}
	accessCases["ListSanctionsQueries"] = func(server *apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/sanctions/queries", marker: logSanctionsQuery(server).ID.String()}
	}
	accessCases["GetSanctionsQuery"] = func(server *apitest.Server) accessCase {
		return accessCase{scope: organisationScope, path: "/sanctions/queries/" + logSanctionsQuery(server).ID.String()}
	}
	accessCases["GetScreening"] = func(server *apitest.Server) accessCase {
		return accessCase{path: formatVerificationPath(createListedVerification(server)) + "/screening"}
	}
	accessCases["DecideScreeningMatch"] = func(server *apitest.Server) accessCase {
		verification := createListedVerification(server)
		decision := server.PrepareDecision(verification, api.ScreeningOutcomeDismissed)
		return accessCase{path: formatVerificationPath(verification) + "/screening/decisions", body: decision}
	}
	accessCases["ListPendingScreenings"] = func(server *apitest.Server) accessCase {
		return accessCase{path: "/screenings/pending" + formatBranchQuery(server), marker: createListedVerification(server).ID.String()}
	}
}
