package rules_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

const warningText = "Müdüre danışın."

func matchRules(server *apitest.Server, subjects ...api.RuleSubject) []api.RuleWarning {
	return apitest.DecodeBody[api.RuleWarningList](server.Staff.Post("/rules/match", api.RuleMatchRequest{Subjects: subjects})).Items
}

func TestARuleNeedsAPartyOrAMatchText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	request := api.NewRule{ID: uuid.New(), PartyName: new(" "), Warning: warningText}

	server.Manager.Post("/rules", request).RequireFieldError("party_name", api.FieldErrorCodeRequired)
}

func TestAMatchTextOfPunctuationIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	request := api.NewRule{ID: uuid.New(), MatchText: new("***"), Warning: warningText}

	server.Manager.Post("/rules", request).RequireFieldError("match_text", api.FieldErrorCodeTooShort)
}

func TestABuyerInSeveralRowsGivesOneWarning(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := server.CreateContact()
	rule := server.CreateRule(api.NewRule{PartyTaxID: &contact.TaxID, Warning: warningText})

	warnings := matchRules(server, api.RuleSubject{ContactID: contact.ID}, api.RuleSubject{ContactID: contact.ID})

	assert.Equal(t, []api.RuleWarning{{RuleID: rule.ID, Subject: contact.Name, Warning: warningText}}, warnings)
}

func TestAnUpdatedRuleMatchesByItsNewText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	rule := server.CreateRule(api.NewRule{MatchText: new("avans"), Warning: warningText})

	server.Manager.Put("/rules/"+rule.ID.String(), api.RuleUpdate{ExpectedVersion: 1, MatchText: new("kapora"), Warning: warningText}).RequireSuccess()

	assert.Len(t, matchRules(server, api.RuleSubject{ContactID: server.CreateContact().ID, Description: new("KAPORA")}), 1)
}

func TestAStaleDeletionConflicts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	rule := server.CreateRule(api.NewRule{MatchText: new("avans"), Warning: warningText})

	server.Manager.Delete("/rules/"+rule.ID.String()+"?expected_version=2").RequireProblem(http.StatusConflict, api.ErrorCodeVersionConflict)
}

func TestADeletedRuleNoLongerMatches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := server.CreateContact()
	rule := server.CreateRule(api.NewRule{PartyName: &contact.Name, Warning: warningText})

	server.Manager.Delete("/rules/" + rule.ID.String() + "?expected_version=1").RequireSuccess()

	assert.Empty(t, matchRules(server, api.RuleSubject{ContactID: contact.ID}))
}
