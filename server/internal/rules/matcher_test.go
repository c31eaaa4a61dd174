package rules_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/rules"
)

func TestMatchSubject(t *testing.T) {
	nameRule := api.Rule{PartyName: new("Burak Işık")}
	taxIDRule := api.Rule{PartyTaxID: new("10000000146")}
	partyRule := api.Rule{PartyName: nameRule.PartyName, PartyTaxID: taxIDRule.PartyTaxID}
	textRule := api.Rule{MatchText: new("ön ödeme")}

	for name, testCase := range map[string]struct {
		rule          api.Rule
		subject       rules.Subject
		expectedCount int
	}{
		"a folded and reordered name matches":         {nameRule, rules.Subject{Name: "ISIK BURAK"}, 1},
		"a name with a company suffix matches":        {nameRule, rules.Subject{Name: "Burak Işık Ltd. Şti."}, 1},
		"part of a word does not match":               {nameRule, rules.Subject{Name: "Burak Işıklı"}, 0},
		"a tax ID matches under any name":             {partyRule, rules.Subject{Name: "B. I.", TaxID: "10000000146"}, 1},
		"the name with another tax ID does not match": {partyRule, rules.Subject{Name: "Burak Işık", TaxID: "4540536920"}, 0},
		"the name matches when the tax ID is unknown": {partyRule, rules.Subject{Name: "Burak Işık"}, 1},
		"a rule with no name does not match by name":  {taxIDRule, rules.Subject{Name: "Burak Işık"}, 0},
		"folded text inside a description matches":    {textRule, rules.Subject{Description: "FAST/ALYANS ON ODEMESI"}, 1},
		"match text does not apply to the name":       {textRule, rules.Subject{Name: "Ön Ödeme"}, 0},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Len(t, rules.NewMatcher([]api.Rule{testCase.rule}).MatchSubject(testCase.subject), testCase.expectedCount)
		})
	}
}

func TestEveryWarningMustBeAcknowledged(t *testing.T) {
	ruleIDs := []uuid.UUID{uuid.New(), uuid.New()}
	warnings := []api.RuleWarning{{RuleID: ruleIDs[0]}, {RuleID: ruleIDs[1]}}

	require.NoError(t, rules.CheckAcknowledged(warnings, ruleIDs))
	assert.ErrorContains(t, rules.CheckAcknowledged(warnings, ruleIDs[:1]), string(api.ErrorCodeRuleWarningUnacknowledged))
}
