// Package namesearch builds the index terms and query values of a search by word prefix.
//
// A table holds one row per index term of each record, in list order. A term is a prefix of one word,
// such as "mehm", or a pair of prefixes of two words, such as "meh yil". A search reads the rows of
// its rarest term and filters them with LIKE patterns until the page is full.
//
// A long name, such as a company's, would have hundreds of pairs. It has only word prefixes, marked
// as in "*kuyum", so a search reads one term for short names and one for long names.
package namesearch

import (
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"

	"miyar.app/server/internal/turkish"
)

const (
	// maxPrefixLength is the length of a document number.
	maxPrefixLength = 16
	// maxNumberPrefixLength digits are enough to select a few phone numbers or tax IDs.
	maxNumberPrefixLength = 8
	// maxShortNameWordCount does not count numbers.
	maxShortNameWordCount = 5
	// maxQueryWordCount bounds the terms that a search compares. Its other words only filter.
	maxQueryWordCount = 4
)

// pairedPrefixLengths is in ascending order of selectivity.
var pairedPrefixLengths = []struct{ first, second int }{{1, 1}, {3, 1}, {2, 2}, {3, 3}, {4, 4}}

// Query is a parsed search text. It is the zero value when the text has no word.
type Query struct {
	// PrefixGroups has one element for short names and one for long names. Each lists, separated by
	// commas, index terms that every match of its kind has. Pairs come first, as they are usually the rarest.
	PrefixGroups []string
	// Patterns select the matches. In SQL: ' ' || folded_name LIKE ALL(@patterns).
	Patterns []string
}

// ParseQuery folds a search text. Folding removes commas and the LIKE metacharacters.
func ParseQuery(text string) Query {
	words := removeImpliedWords(strings.Fields(turkish.FoldText(text)))
	if len(words) == 0 {
		return Query{}
	}
	var prefixes, pairs []string
	for index, word := range lo.Slice(words, 0, maxQueryWordCount) {
		prefixes = append(prefixes, lo.LastOrEmpty(listWordPrefixes(word)))
		for _, longerWord := range words[:index] {
			if pair, exists := lo.Last(listPrefixPairs(longerWord, word)); exists {
				pairs = append(pairs, pair)
			}
		}
	}
	return Query{
		PrefixGroups: []string{strings.Join(slices.Concat(pairs, prefixes), ","), strings.Join(markAsLongName(prefixes), ",")},
		Patterns:     lo.Map(words, func(word string, _ int) string { return "% " + word + "%" }),
	}
}

// ListPrefixes returns the distinct index terms of a folded name.
func ListPrefixes(foldedName string) []string {
	words := strings.Fields(foldedName)
	prefixes := lo.FlatMap(words, func(word string, _ int) []string { return listWordPrefixes(word) })
	if lo.CountBy(words, hasLetter) > maxShortNameWordCount {
		return lo.Uniq(markAsLongName(prefixes))
	}
	for index, word := range words {
		for _, earlierWord := range words[:index] {
			prefixes = append(prefixes, listPrefixPairs(earlierWord, word)...)
			prefixes = append(prefixes, listPrefixPairs(word, earlierWord)...)
		}
	}
	return lo.Uniq(prefixes)
}

func hasLetter(word string) bool { return strings.ContainsFunc(word, unicode.IsLetter) }

func markAsLongName(prefixes []string) []string {
	return lo.Map(prefixes, func(prefix string, _ int) string { return "*" + prefix })
}

// removeImpliedWords returns, longest first, the words that are not a prefix of another. No two of
// them can match the same word of a record, so a match always has their pair of prefixes.
func removeImpliedWords(words []string) []string {
	slices.SortStableFunc(words, func(first, second string) int { return len(second) - len(first) })
	return lo.Reject(words, func(word string, index int) bool {
		return slices.ContainsFunc(words[:index], func(longerWord string) bool { return strings.HasPrefix(longerWord, word) })
	})
}

// listWordPrefixes returns the indexed prefixes of a word, shortest first.
func listWordPrefixes(word string) []string {
	characters := []rune(word)
	maxLength := lo.Ternary(hasLetter(word), maxPrefixLength, maxNumberPrefixLength)
	return lo.Times(min(len(characters), maxLength), func(index int) string { return string(characters[:index+1]) })
}

// listPrefixPairs returns terms such as "meh y" and "meh yil", which select few rows even when both
// words are common. A number is selective by itself, so no pair has a digit.
func listPrefixPairs(firstWord, secondWord string) []string {
	firstCharacters, secondCharacters := []rune(firstWord), []rune(secondWord)
	var pairs []string
	for _, lengths := range pairedPrefixLengths {
		if lengths.first <= len(firstCharacters) && lengths.second <= len(secondCharacters) {
			first, second := string(firstCharacters[:lengths.first]), string(secondCharacters[:lengths.second])
			pairs = append(pairs, min(first, second)+" "+max(first, second))
		}
	}
	return lo.Reject(pairs, func(pair string, _ int) bool { return strings.ContainsFunc(pair, unicode.IsDigit) })
}
