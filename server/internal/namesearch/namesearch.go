// Package namesearch builds the index terms and query values of a search by word prefix.
//
// A table holds one row per index term, in list order. A search reads the rows of its most selective
// term and filters them with LIKE patterns until the page is full, so it never scans the table.
package namesearch

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"

	"miyar.app/server/internal/turkish"
)

const pairedPrefixLength = 3

// The two longest lengths select one phone number, tax ID or document number.
var indexedPrefixLengths = []int{1, 2, 4, 8, 16}

// Query is a parsed search term. In SQL: prefix = @prefix AND ' ' || folded_name LIKE ALL(@patterns).
type Query struct {
	// Prefix is a pair of prefixes, or else the longest prefix. It is empty when the term has no word.
	Prefix   string
	Patterns []string
}

// ParseQuery folds a search term. Folding removes the LIKE metacharacters.
func ParseQuery(term string) Query {
	words := strings.Fields(turkish.FoldText(term))
	return Query{
		Prefix:   cmp.Or(lo.LastOrEmpty(listPrefixPairs(words)), lo.LastOrEmpty(listWordPrefixes(words, indexedPrefixLengths...))),
		Patterns: lo.Map(words, func(word string, _ int) string { return "% " + word + "%" }),
	}
}

// ListPrefixes returns the distinct index terms of a folded name.
func ListPrefixes(foldedName string) []string {
	words := strings.Fields(foldedName)
	return slices.Concat(listWordPrefixes(words, indexedPrefixLengths...), listPrefixPairs(words))
}

// listWordPrefixes returns the distinct prefixes of each length, in the order of lengths.
func listWordPrefixes(words []string, lengths ...int) []string {
	var prefixes []string
	for _, length := range lengths {
		for _, word := range words {
			if letters := []rune(word); length <= len(letters) {
				prefixes = append(prefixes, string(letters[:length]))
			}
		}
	}
	return lo.Uniq(prefixes)
}

// listPrefixPairs returns terms such as "meh yil", which are selective even when both words are common.
func listPrefixPairs(words []string) []string {
	nameWords := lo.Reject(words, func(word string, _ int) bool { return strings.ContainsFunc(word, unicode.IsDigit) })
	prefixes := listWordPrefixes(nameWords, pairedPrefixLength)
	var pairs []string
	for index, prefix := range prefixes {
		for _, earlierPrefix := range prefixes[:index] {
			pairs = append(pairs, min(prefix, earlierPrefix)+" "+max(prefix, earlierPrefix))
		}
	}
	return pairs
}
