package matcher

import (
	"regexp"
	"strings"

	"miyar.app/server/internal/api"
)

const (
	conflictingNumberPenalty = 0.15
	minPostalCodeLength      = 5
)

var (
	addressWeights     = coverageWeights{supportingWord: 0.5, extraWords: 0.6, missingWords: 0.25}
	addressWordPattern = regexp.MustCompile(`[a-z]+|[0-9]+`)
)

var addressRules = fieldRules{
	parsePhrase:  parseAddress,
	findGroup:    func(value term) string { return addressKeywords[value.text] },
	scoreMatch:   scoreAddressMatch,
	explainMatch: func(alignment) api.SanctionsMatchReason { return api.SanctionsMatchReasonAddress },
}

// parseAddress separates digits from letters, so that "No:12A" equals "No 12/A".
func parseAddress(text string) phrase {
	address := newPhrase(addressWordPattern.FindAllString(strings.Join(splitWords(text), " "), -1))
	minor := address.selectWords(func(word string) bool {
		return addressKeywords.hasWord(word) || isSingleLetter(word) || (hasDigit(word) && len(word) >= minPostalCodeLength)
	})
	numbers := address.selectWords(hasDigit)
	address.standalone = numbers | minor
	return address.classifyWords(numbers, minor)
}

// scoreAddressMatch treats another number on the same street as another address.
func scoreAddressMatch(a alignment) float64 {
	score := scoreCoverage(a, addressWeights, a.selectExtraWords() == 0)
	if a.query.supporting&^a.queryMatched != 0 && a.listed.supporting&^a.listedMatched != 0 {
		score -= conflictingNumberPenalty
	}
	return score
}
