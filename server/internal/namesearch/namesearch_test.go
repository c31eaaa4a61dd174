package namesearch_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/namesearch"
)

func TestQuerySelectsItsMostSelectiveTerm(t *testing.T) {
	for term, expected := range map[string]string{
		"":                 "",
		"Ali":              "al",
		"Mehmet Y":         "mehm",
		"Yılmaz Abdullah":  "abd yil",
		"05321234567":      "05321234",
		"A012027000000001": "a012027000000001",
	} {
		assert.Equal(t, expected, namesearch.ParseQuery(term).Prefix, term)
	}
}

func TestEveryMatchingQuerySelectsAnIndexedTerm(t *testing.T) {
	indexedTerms := namesearch.ListPrefixes("mehmet ali yilmaz 10000000146")

	for _, term := range []string{"m", "yilmaz mehmet", "ali yil meh", "meh mehmet", "ali 1000000", "yilmaz 10000000146"} {
		assert.Contains(t, indexedTerms, namesearch.ParseQuery(term).Prefix, term)
	}
}
