package rules

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

// Subject is the buyer of a document or the counterparty of a bank movement. Any field may be empty.
type Subject struct {
	Name  string
	TaxID string
	// Description is the text of the bank movement.
	Description string
}

// Matcher holds one organisation's rules, prepared for matching many subjects.
type Matcher struct {
	rules []foldedRule
}

type foldedRule struct {
	api.Rule
	nameWords       []string
	foldedMatchText string
}

// LoadMatcher reads the rules of an organisation.
func LoadMatcher(ctx context.Context, db database.Querier, orgID uuid.UUID) (Matcher, error) {
	rules, err := listRules(ctx, db, orgID)
	return NewMatcher(rules), err
}

func NewMatcher(rules []api.Rule) Matcher {
	return Matcher{rules: lo.Map(rules, func(rule api.Rule, _ int) foldedRule {
		return foldedRule{
			Rule:            rule,
			nameWords:       strings.Fields(turkish.FoldText(lo.FromPtr(rule.PartyName))),
			foldedMatchText: turkish.FoldText(lo.FromPtr(rule.MatchText)),
		}
	})}
}

// MatchSubject returns a warning for each rule whose party is the subject, or whose match text is
// in the subject's description.
func (m Matcher) MatchSubject(subject Subject) []api.RuleWarning {
	nameWords := strings.Fields(turkish.FoldText(subject.Name))
	description := turkish.FoldText(subject.Description)
	taxID := lo.Ternary(turkish.IsValidTaxID(subject.TaxID), subject.TaxID, "")
	warnings := []api.RuleWarning{}
	for _, rule := range m.rules {
		switch {
		case rule.matchesParty(taxID, nameWords):
			warnings = append(warnings, api.RuleWarning{RuleID: rule.ID, Subject: cmp.Or(subject.Name, taxID), Warning: rule.Warning})
		case rule.MatchText != nil && strings.Contains(description, rule.foldedMatchText):
			warnings = append(warnings, api.RuleWarning{RuleID: rule.ID, Subject: *rule.MatchText, Warning: rule.Warning})
		}
	}
	return warnings
}

// matchesParty compares tax IDs when both sides have one. Otherwise every word of the rule's name
// must be in the party's, because banks reorder names and companies add "Ltd. Şti.".
func (r foldedRule) matchesParty(taxID string, nameWords []string) bool {
	if r.PartyTaxID != nil && taxID != "" {
		return *r.PartyTaxID == taxID
	}
	return len(r.nameWords) > 0 && lo.EveryBy(r.nameWords, func(word string) bool { return slices.Contains(nameWords, word) })
}

// CheckAcknowledged returns a conflict that lists all warnings, unless each one is acknowledged.
func CheckAcknowledged(warnings []api.RuleWarning, acknowledgedRuleIDs []uuid.UUID) error {
	for _, warning := range warnings {
		if !slices.Contains(acknowledgedRuleIDs, warning.RuleID) {
			return problem.New(problem.Conflict, api.ErrorCodeRuleWarningUnacknowledged, "the warning of rule %s is not acknowledged", warning.RuleID).
				WithParam("warnings", lo.Uniq(warnings))
		}
	}
	return nil
}
