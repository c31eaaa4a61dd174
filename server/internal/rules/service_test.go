package rules_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/rules"
	"miyar.app/server/test/apitest"
)

const warningText = "Müdüre danışın."

func matchSubject(t *testing.T, server *apitest.Server, subject rules.Subject) []api.RuleWarning {
	t.Helper()
	matcher, err := rules.LoadMatcher(t.Context(), server.Pool, server.Shop.OrgID)
	require.NoError(t, err)
	return matcher.MatchSubject(subject)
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

func TestAnUpdatedRuleMatchesByItsNewText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	rule := server.CreateRule(api.NewRule{MatchText: new("avans"), Warning: warningText})

	server.Manager.Put("/rules/"+rule.ID.String(), api.RuleUpdate{ExpectedVersion: 1, MatchText: new("kapora"), Warning: warningText}).RequireSuccess()

	assert.Len(t, matchSubject(t, server, rules.Subject{Description: "KAPORA"}), 1)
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

	assert.Empty(t, matchSubject(t, server, rules.Subject{Name: contact.Name}))
}
