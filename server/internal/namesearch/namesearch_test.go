package namesearch_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/namesearch"
)

const longName = "marmara altin kuyumculukmucevherat sanayi ve ticaret limited sirketi"

func TestQueryHasTheLongestTermOfEachWordCombination(t *testing.T) {
	for text, expected := range map[string][]string{
		"%,*":               nil,
		"Mehmut":            {"mehmut", "*mehmut"},
		"Meh Mehmet":        {"mehmet", "*mehmet"},
		"Mehmet Y":          {"meh y,mehmet", "*mehmet,*y"},
		"Yılmaz Abdullah":   {"abdu yilm,abdullah,yilmaz", "*abdullah,*yilmaz"},
		"Mehmet Yıldırım C": {"c meh yil,mehm yild,yildirim,mehmet", "*yildirim,*mehmet,*c"},
		"Ali 05321234567":   {"05321234,ali", "*05321234,*ali"},
	} {
		assert.Equal(t, expected, namesearch.ParseQuery(text).PrefixGroups, text)
	}
}

func TestLongQueryTakesTermsFromItsFourLongestWords(t *testing.T) {
	query := namesearch.ParseQuery("1 22 333 4444 55555")

	assert.Contains(t, query.PrefixGroups, "55555,4444,333,22")
	assert.Contains(t, query.Patterns, "% 1%")
}

func TestRecordHasEveryTermOfOneGroupOfAMatchingQuery(t *testing.T) {
	for _, foldedName := range []string{"mehmet me yildiz yilmaz 10000000146 abc2027000000001", "ali can a012027000000001 1", longName} {
		indexedTerms := namesearch.ListPrefixes(foldedName)
		isIndexed := func(group string) bool { return lo.Every(indexedTerms, strings.Split(group, ",")) }

		for _, text := range listSearches(foldedName) {
			assert.Equal(t, 1, lo.CountBy(namesearch.ParseQuery(text).PrefixGroups, isIndexed), text)
		}
	}
}

func TestLongNameHasFewerTermsThanCharacters(t *testing.T) {
	assert.Less(t, len(namesearch.ListPrefixes(longName)), len(longName))
}

// listSearches returns texts of three word prefixes. A repeated prefix makes it a search of one or two words.
func listSearches(foldedName string) []string {
	typedWords := lo.Uniq(lo.CrossJoinBy2(strings.Fields(foldedName), []uint{1, 2, 3, 4, 30}, func(word string, length uint) string {
		return lo.Substring(word, 0, length)
	}))
	return lo.CrossJoinBy3(typedWords, typedWords, typedWords, func(first, second, third string) string {
		return first + " " + second + " " + third
	})
}
