// Package namesearch builds the index terms and query values of a search by word prefix.
//
// A table holds one row per prefix of each word, in list order. A search reads the rows of its most
// selective prefix and filters them with LIKE patterns, so its cost does not grow with the table.
package namesearch

import (
	"strings"

	"github.com/samber/lo"

	"miyar.app/server/internal/turkish"
)

var indexedPrefixLengths = []int{1, 2, 4}

// Query is a parsed search term. In SQL: prefix = @prefix AND ' ' || folded_name LIKE ALL(@patterns).
type Query struct {
	// Prefix is the longest indexed prefix of any word. It is empty when the term has no word.
	Prefix   string
	Patterns []string
}

// ParseQuery folds a search term. Folding removes the LIKE metacharacters.
func ParseQuery(term string) Query {
	query := Query{Patterns: []string{}}
	foldedTerm := turkish.FoldText(term)
	for word := range strings.FieldsSeq(foldedTerm) {
		query.Patterns = append(query.Patterns, "% "+word+"%")
	}
	for _, prefix := range ListPrefixes(foldedTerm) {
		if len(prefix) >= len(query.Prefix) {
			query.Prefix = prefix
		}
	}
	return query
}

// ListPrefixes returns the distinct index terms of a folded name.
func ListPrefixes(foldedName string) []string {
	var prefixes []string
	for word := range strings.FieldsSeq(foldedName) {
		letters := []rune(word)
		for _, length := range indexedPrefixLengths {
			if length <= len(letters) {
				prefixes = append(prefixes, string(letters[:length]))
			}
		}
	}
	return lo.Uniq(prefixes)
}
