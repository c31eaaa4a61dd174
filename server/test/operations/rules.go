package operations

import (
	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func createRule(server *apitest.Server) api.Rule {
	return server.CreateRule(api.NewRule{MatchText: new("kapora"), Warning: "Teslimden önce fatura kesmeyin."})
}

func init() {
	Cases["ListRules"] = func(server *apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/rules", Marker: createRule(server).Warning}
	}
	Cases["CreateRule"] = func(server *apitest.Server) Case {
		rule := createRule(server)
		body := api.NewRule{ID: rule.ID, MatchText: rule.MatchText, Warning: rule.Warning}
		return Case{Scope: SessionScope, Path: "/rules", Body: body, Marker: rule.Warning}
	}
	Cases["UpdateRule"] = func(server *apitest.Server) Case {
		rule := createRule(server)
		body := api.RuleUpdate{ExpectedVersion: 1, MatchText: rule.MatchText, Warning: rule.Warning}
		return Case{Scope: OrganisationScope, Path: "/rules/" + rule.ID.String(), Body: body}
	}
	Cases["DeleteRule"] = func(server *apitest.Server) Case {
		return Case{Scope: OrganisationScope, Path: "/rules/" + createRule(server).ID.String() + "?expected_version=1"}
	}
}
