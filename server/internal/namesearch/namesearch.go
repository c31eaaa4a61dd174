// Package namesearch builds the index terms and query values of a search by word prefix.
//
// A table holds one row per index term of each record, in list order. A term is a prefix of one word,
// such as "mehm", or a compound of prefixes of two or three words, such as "meh yil". A search reads
// the rows of its rarest term and filters them with LIKE patterns until the page is full.
//
// A long name, such as a company's, would have hundreds of compounds. It has only word prefixes, marked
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

// compoundPrefixLengths lists, by word count, the prefix lengths of each compound, in ascending order of selectivity.
var compoundPrefixLengths = map[int][][]int{
	2: {{1, 1}, {3, 1}, {2, 2}, {3, 3}, {4, 4}},
	3: {{1, 1, 1}, {3, 3, 1}, {3, 3, 3}},
}

// Query is a parsed search text. It is the zero value when the text has no word.
type Query struct {
	// PrefixGroups has one element for short names and one for long names. Each lists, separated by
	// commas, index terms that every match of its kind has. Terms of more words come first, as they are usually rarer.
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
	termWords := lo.Slice(words, 0, maxQueryWordCount)
	prefixes := lo.Map(termWords, func(word string, _ int) string { return lo.LastOrEmpty(listWordPrefixes(word)) })
	compounds := lo.FilterMap(listWordCombinations(termWords), func(combination []string, _ int) (string, bool) {
		return lo.Last(listCompounds(combination))
	})
	shortNameTerms := removeImpliedTerms(slices.Concat(compounds, prefixes))
	return Query{
		PrefixGroups: []string{strings.Join(shortNameTerms, ","), strings.Join(markAsLongName(prefixes), ",")},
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
	for _, combination := range listWordCombinations(words) {
		// Only the last prefix of a compound can be shorter than the others, so each word is last once.
		for index := range combination {
			prefixes = append(prefixes, listCompounds(slices.Concat(combination[index:], combination[:index]))...)
		}
	}
	return lo.Uniq(prefixes)
}

func hasLetter(word string) bool { return strings.ContainsFunc(word, unicode.IsLetter) }

func markAsLongName(prefixes []string) []string {
	return lo.Map(prefixes, func(prefix string, _ int) string { return "*" + prefix })
}

// removeImpliedWords returns, longest first, the words that are not a prefix of another. No two of
// them can match the same word of a record, so a match always has their compounds.
func removeImpliedWords(words []string) []string {
	slices.SortStableFunc(words, func(first, second string) int { return len(second) - len(first) })
	return lo.Reject(words, func(word string, index int) bool {
		return slices.ContainsFunc(words[:index], func(longerWord string) bool { return strings.HasPrefix(longerWord, word) })
	})
}

// removeImpliedTerms drops a term such as "y" after "meh y", since it cannot have fewer rows.
func removeImpliedTerms(terms []string) []string {
	return lo.Reject(terms, func(term string, index int) bool {
		return slices.ContainsFunc(terms[:index], func(earlierTerm string) bool {
			return lo.Every(strings.Fields(earlierTerm), strings.Fields(term))
		})
	})
}

// listWordPrefixes returns the indexed prefixes of a word, shortest first.
func listWordPrefixes(word string) []string {
	characters := []rune(word)
	maxLength := lo.Ternary(hasLetter(word), maxPrefixLength, maxNumberPrefixLength)
	return lo.Times(min(len(characters), maxLength), func(index int) string { return string(characters[:index+1]) })
}

// listWordCombinations returns the triples of words and then their pairs, each in the order of words.
// A number is selective by itself, so it is in none.
func listWordCombinations(words []string) [][]string {
	words = lo.Filter(words, func(word string, _ int) bool { return hasLetter(word) })
	var triples, pairs [][]string
	for index, word := range words {
		for _, earlierPair := range pairs {
			triples = append(triples, []string{earlierPair[0], earlierPair[1], word})
		}
		for _, earlierWord := range words[:index] {
			pairs = append(pairs, []string{earlierWord, word})
		}
	}
	return slices.Concat(triples, pairs)
}

// listCompounds returns terms such as "meh y" and "c meh yil", which select few rows even when every word is common.
func listCompounds(words []string) []string {
	return lo.FilterMap(compoundPrefixLengths[len(words)], func(lengths []int, _ int) (string, bool) {
		return buildCompound(words, lengths)
	})
}

// buildCompound returns false if a word is shorter than its prefix length, or if a prefix has a digit.
func buildCompound(words []string, prefixLengths []int) (string, bool) {
	prefixes := make([]string, len(words))
	for index, length := range prefixLengths {
		characters := []rune(words[index])
		if len(characters) < length || slices.ContainsFunc(characters[:length], unicode.IsDigit) {
			return "", false
		}
		prefixes[index] = string(characters[:length])
	}
	slices.Sort(prefixes)
	return strings.Join(prefixes, " "), true
}
