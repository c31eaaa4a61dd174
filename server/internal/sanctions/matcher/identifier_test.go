package matcher_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
)

func findRegistryNumber(query, country, listed string) []api.SanctionsHit {
	company := newCompany("NUMUNE")
	company.Identifiers = []api.SanctionsIdentifier{{Value: listed, Country: "TR"}}
	return findHits(api.SanctionsSearchKindCompany, api.SanctionsTerms{RegistryNumber: &query, Country: &country}, company)
}

func TestFormsOfANumberMatch(t *testing.T) {
	for name, pair := range map[string]textPair{
		"punctuation":         {"0123456789000016", "0123-4567-8900-0016"},
		"leading zero":        {"0123456789", "123456789"},
		"letter case":         {"hrb12345", "HRB 12345"},
		"series prefix":       {"12345", "HRB 12345"},
		"suffix on the list":  {"999001", "999001-5"},
		"suffix in the query": {"999001-5", "999001"},
	} {
		assert.Len(t, findRegistryNumber(pair.query, "TR", pair.listed), 1, name)
	}
}

func TestDifferentNumbersDoNotMatch(t *testing.T) {
	for name, pair := range map[string]textPair{
		"one digit":    {"999002", "999001"},
		"other suffix": {"999001-0", "999001-5"},
	} {
		assert.Empty(t, findRegistryNumber(pair.query, "TR", pair.listed), name)
	}
}

func TestNumberOfAnotherCountryDoesNotMatch(t *testing.T) {
	assert.Empty(t, findRegistryNumber("999001", "RU", "999001"))
}

func TestIdentifierRanksAboveAnExactName(t *testing.T) {
	holder := newPerson("MISALI, Hamid")
	holder.Identifiers = []api.SanctionsIdentifier{{Value: "N0012345"}}
	terms := api.SanctionsTerms{Name: new("Ivan Primerov"), IDNumber: new("n 0012345")}

	hits := findHits(api.SanctionsSearchKindPerson, terms, newPerson("PRIMEROV, Ivan"), holder)

	assert.Equal(t, []string{"MISALI, Hamid", "PRIMEROV, Ivan"}, listEntityIDs(hits))
}
