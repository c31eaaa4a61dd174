package access_test

import (
	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func createRule(server *apitest.Server) api.Rule {
	return server.CreateRule(api.NewRule{MatchText: new("kapora"), Warning: "Teslimden önce fatura kesmeyin."})
}

func init() {
	accessCases["ListRules"] = func(server *apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/rules", marker: createRule(server).Warning}
	}
	accessCases["CreateRule"] = func(server *apitest.Server) accessCase {
		rule := createRule(server)
		body := api.NewRule{ID: rule.ID, MatchText: rule.MatchText, Warning: rule.Warning}
		return accessCase{scope: sessionScope, path: "/rules", body: body, marker: rule.Warning}
	}
	accessCases["MatchRules"] = func(server *apitest.Server) accessCase {
		body := api.RuleMatchRequest{Subjects: []api.RuleSubject{{ContactID: server.CreateContact().ID}}}
		return accessCase{scope: organisationScope, path: "/rules/match", body: body}
	}
	accessCases["UpdateRule"] = func(server *apitest.Server) accessCase {
		rule := createRule(server)
		body := api.RuleUpdate{ExpectedVersion: 1, MatchText: rule.MatchText, Warning: rule.Warning}
		return accessCase{scope: organisationScope, path: "/rules/" + rule.ID.String(), body: body}
	}
	accessCases["DeleteRule"] = func(server *apitest.Server) accessCase {
		return accessCase{scope: organisationScope, path: "/rules/" + createRule(server).ID.String() + "?expected_version=1"}
	}
}
