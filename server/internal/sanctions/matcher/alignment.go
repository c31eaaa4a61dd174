package matcher

import (
	"cmp"
	"slices"

	"miyar.app/server/internal/api"
)

// wordPair links words of the query to similar words of a listed text.
type wordPair struct {
	queryWords, listedWords wordSet
	similarity              float64
	// isCommon marks a word from the lexicons, which many unrelated parties share.
	isCommon bool
}

func (p wordPair) countWords() int { return p.queryWords.countWords() + p.listedWords.countWords() }

// alignment pairs each word of a query with at most one word of a listed text, in any order.
type alignment struct {
	query, listed *phrase
	pairs         []wordPair
	// queryMatched and listedMatched hold the words that are in a pair.
	queryMatched, listedMatched wordSet
}

// alignWords selects pairs greedily, the most similar first. It reuses the memory of candidates.
func alignWords(query, listed *phrase, candidates []wordPair) alignment {
	result := alignment{query: query, listed: listed, pairs: candidates[:0]}
	slices.SortStableFunc(candidates, func(first, second wordPair) int {
		return cmp.Or(cmp.Compare(result.rankPair(second), result.rankPair(first)), cmp.Compare(first.countWords(), second.countWords()))
	})
	for _, pair := range candidates {
		if pair.queryWords&result.queryMatched == 0 && pair.listedWords&result.listedMatched == 0 {
			result.pairs = append(result.pairs, pair)
			result.queryMatched |= pair.queryWords
			result.listedMatched |= pair.listedWords
		}
	}
	return result
}

// rankPair puts last the pairs that could block a better one: two runs whose words also pair up, and
// a minor word, such as the "al" inside "Abd al-Majid".
func (a alignment) rankPair(pair wordPair) float64 {
	switch {
	case pair.queryWords&^a.query.minor == 0 && pair.listedWords&^a.listed.minor == 0:
		return -1
	case pair.queryWords.countWords() > 1 && pair.listedWords.countWords() > 1:
		return 0
	default:
		return pair.similarity
	}
}

// selectExtraWords returns the unmatched words of the query that are not minor.
func (a alignment) selectExtraWords() wordSet {
	return (a.query.distinctive | a.query.supporting) &^ a.queryMatched
}

// selectMissingWords returns the unmatched words of the listed text that are not minor.
func (a alignment) selectMissingWords() wordSet {
	return (a.listed.distinctive | a.listed.supporting) &^ a.listedMatched
}

// minorWordPenalty only ranks a complete match above one that differs in minor words.
const (
	minorWordPenalty    = 0.005
	maxMinorWordPenalty = 0.02
)

func (a alignment) computeMinorWordPenalty() float64 {
	unmatchedCount := (a.query.minor &^ a.queryMatched).countWords() + (a.listed.minor &^ a.listedMatched).countWords()
	return min(maxMinorWordPenalty, minorWordPenalty*float64(unmatchedCount))
}

// explainNameMatch names the largest difference between two aligned names.
func explainNameMatch(a alignment) api.SanctionsMatchReason {
	lowest := slices.MinFunc(a.pairs, func(first, second wordPair) int { return cmp.Compare(first.similarity, second.similarity) })
	switch {
	case lowest.similarity < variantSimilarity:
		return api.SanctionsMatchReasonSimilarName
	case a.selectExtraWords() != 0 || a.selectMissingWords() != 0:
		return api.SanctionsMatchReasonPartialName
	case lowest.similarity < equalSimilarity:
		return api.SanctionsMatchReasonSpellingVariant
	default:
		return api.SanctionsMatchReasonExactName
	}
}
