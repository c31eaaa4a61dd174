package operations

import (
	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

var sanctionsSearch = api.SanctionsSearch{Kind: api.SanctionsSearchKindPerson, Terms: api.SanctionsTerms{Name: new("Derya Bulut")}}

// ImportSanctionsList imports the only list that the cases use. Lists are shared by all shops, so it
// names a person whom no other feature's case verifies.
func ImportSanctionsList(server *apitest.Server) {
	entity := fixture.NewListedCustomer()
	entity.Name = "ZUMRUTTEPE, Gulsah"
	server.ImportSanctionsList(api.SanctionsListUk, entity)
}

func logSanctionsQuery(server *apitest.Server) api.SanctionsQuery {
	ImportSanctionsList(server)
	return apitest.DecodeBody[api.SanctionsQuery](server.Manager.Post("/sanctions/search", sanctionsSearch))
}

func createListedVerification(server *apitest.Server) api.Verification {
	ImportSanctionsList(server)
	return server.CreateVerification(func(request *api.NewVerification) { request.Fields.Identity.LastName = "ZÜMRÜTTEPE" })
}

func init() {
	Cases["SearchSanctions"] = func(server *apitest.Server) Case {
		ImportSanctionsList(server)
		return Case{Scope: SessionScope, Path: "/sanctions/search", Body: sanctionsSearch}
	}
	Cases["ListSanctionsQueries"] = func(server *apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/sanctions/queries", Marker: logSanctionsQuery(server).ID.String()}
	}
	Cases["GetSanctionsQuery"] = func(server *apitest.Server) Case {
		return Case{Scope: OrganisationScope, Path: "/sanctions/queries/" + logSanctionsQuery(server).ID.String()}
	}
	Cases["GetScreening"] = func(server *apitest.Server) Case {
		return Case{Path: formatVerificationPath(createListedVerification(server)) + "/screening"}
	}
	Cases["DecideScreeningMatch"] = func(server *apitest.Server) Case {
		verification := createListedVerification(server)
		decision := server.PrepareDecision(verification, api.ScreeningOutcomeDismissed)
		return Case{Path: formatVerificationPath(verification) + "/screening/decisions", Body: decision}
	}
	Cases["ListPendingScreenings"] = func(server *apitest.Server) Case {
		return Case{Path: "/screenings/pending" + formatBranchQuery(server), Marker: createListedVerification(server).ID.String()}
	}
}
