package matcher

import (
	"regexp"
	"strings"

	"miyar.app/server/internal/api"
)

// partialNumberScore applies when only one side has a series prefix or a registry suffix.
const partialNumberScore = 0.9

// affixedNumberPattern matches "HRB 12345", and the "123456-5" of the Istanbul trade registry.
var affixedNumberPattern = regexp.MustCompile(`^(?:[A-Za-z]{1,3} (\d{4,})|(\d{4,7}) ?[-/] ?\d)$`)

type listedNumber struct {
	api.SanctionsIdentifier
	entityIndex int
}

// identifierIndex finds document and registry numbers, whatever their punctuation and leading zeros.
type identifierIndex struct {
	byNumber, byBareNumber map[string][]listedNumber
}

func newIdentifierIndex(entities []api.SanctionsEntity) identifierIndex {
	index := identifierIndex{byNumber: map[string][]listedNumber{}, byBareNumber: map[string][]listedNumber{}}
	for entityIndex, entity := range entities {
		for _, identifier := range entity.Identifiers {
			listed := listedNumber{SanctionsIdentifier: identifier, entityIndex: entityIndex}
			if number := normalizeNumber(identifier.Value); number != "" {
				index.byNumber[number] = append(index.byNumber[number], listed)
			}
			if number := extractBareNumber(identifier.Value); number != "" {
				index.byBareNumber[number] = append(index.byBareNumber[number], listed)
			}
		}
	}
	return index
}

func normalizeNumber(value string) string {
	return strings.TrimLeft(strings.Join(splitWords(value), ""), "0")
}

// extractBareNumber returns a number without its prefix or suffix, or "" if it has neither.
func extractBareNumber(value string) string {
	groups := affixedNumberPattern.FindStringSubmatch(value)
	if groups == nil {
		return ""
	}
	return normalizeNumber(groups[1] + groups[2])
}

func (i identifierIndex) findMatches(value, country string) []match {
	var matches []match
	addMatches := func(numbers []listedNumber, score float64) {
		for _, listed := range numbers {
			if !areCountriesDifferent(country, listed.Country) {
				matches = append(matches, match{entityIndex: listed.entityIndex, score: score, text: listed.Value, reason: api.SanctionsMatchReasonIdentifier})
			}
		}
	}
	number := normalizeNumber(value)
	addMatches(i.byNumber[number], 1)
	addMatches(i.byBareNumber[number], partialNumberScore)
	addMatches(i.byNumber[extractBareNumber(value)], partialNumberScore)
	return matches
}
