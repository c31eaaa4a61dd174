package matcher

import (
	"slices"
	"strings"
)

// The similarity of two terms.
const (
	equalSimilarity   = 1.0
	variantSimilarity = 0.95
	maxTypoSimilarity = 0.9
	minSimilarity     = 0.7
)

const (
	// minFuzzyLength is the length from which one different letter leaves a word recognisable.
	minFuzzyLength = 4
	// maxFuzzyLength bounds the cost of an edit distance. Longer terms match by spelling key only.
	maxFuzzyLength = 31
)

// term is the unit of comparison: a word, or adjacent words written as one.
type term struct {
	text string
	// keys is empty for a term with a digit, which matches only itself.
	keys []string
	// group names the lexicon line that lists the term, if there is one.
	group string
	// isCommonName marks a common Turkish name, which is never read as a typo of another word.
	isCommonName bool
}

func newTerm(text string, findGroup func(term) string) term {
	result := term{text: text, isCommonName: commonNames.hasWord(text)}
	if !hasDigit(text) {
		result.keys = listSpellingKeys(text)
		result.group = findGroup(result)
	}
	return result
}

func hasDigit(text string) bool { return strings.ContainsAny(text, "0123456789") }

// compareTerms returns a similarity from minSimilarity to 1, or 0 for different terms.
func compareTerms(query, listed term) float64 {
	switch {
	case query.text == listed.text:
		return equalSimilarity
	case query.group != "" && query.group == listed.group:
		return variantSimilarity
	case len(query.keys) == 0 || len(listed.keys) == 0, query.isCommonName && listed.isCommonName:
		return 0
	case slices.ContainsFunc(query.keys, func(key string) bool { return slices.Contains(listed.keys, key) }):
		return variantSimilarity
	}
	similarity := compareSounds(query, listed)
	if !query.isCommonName && similarity < maxTypoSimilarity {
		similarity = max(similarity, min(maxTypoSimilarity, 1-computeEditRatio(query.text, listed.text, typoCosts)))
	}
	if similarity < minSimilarity {
		return 0
	}
	return similarity
}

func compareSounds(query, listed term) float64 {
	costs := soundCosts
	if query.isCommonName {
		costs = vowelCosts
	}
	similarity := 0.0
	for _, queryKey := range query.keys {
		for _, listedKey := range listed.keys {
			similarity = max(similarity, variantSimilarity-computeEditRatio(queryKey, listedKey, costs))
		}
	}
	return similarity
}
