package matcher

import (
	"cmp"
	"slices"
	"strings"
)

// The penalties for unmatched words, as they apply when two words match.
const (
	missingMiddleNamePenalty = 0.025
	missingOuterNamePenalty  = 0.09
	missingSurnamePenalty    = 0.17
	extraMiddleNamePenalty   = 0.08
	extraOuterNamePenalty    = 0.16
	conflictingNamePenalty   = 0.16
	unmatchedInitialPenalty  = 0.06
	// commonNameFactor multiplies the penalties when only common names match.
	commonNameFactor = 2
)

// singleWordScore is the score of a one-word query that equals one word of a longer name.
const singleWordScore = 0.85

var personRules = fieldRules{
	parsePhrase:  parsePersonName,
	findGroup:    findNameGroup,
	scoreMatch:   scorePersonMatch,
	explainMatch: explainNameMatch,
}

func findNameGroup(value term) string {
	return cmp.Or(nameParticles[value.text], nameVariantsByKey[value.keys[0]], findPatronymicGroup(value.keys[0]))
}

// These are spelling keys: -ovich, -evna and so on, and the endings of the names that they replace.
var (
	patronymicSuffixes = []string{"ovic", "evic", "avic", "ovna", "evna", "ivna", "avna", "auna", "euna"}
	givenNameEndings   = []string{"", "i", "ei", "o"}
)

// findPatronymicGroup links Nikolayevich to Mikalaevich through the variants of Nikolay.
func findPatronymicGroup(key string) string {
	for _, suffix := range patronymicSuffixes {
		stem, ok := strings.CutSuffix(key, suffix)
		if !ok {
			continue
		}
		for _, ending := range givenNameEndings {
			if group := nameVariantsByKey[stem+ending]; group != "" {
				return "child of " + group
			}
		}
	}
	return ""
}

// parsePersonName puts the words of "SURNAME, Given Names" in spoken order.
func parsePersonName(text string) phrase {
	beforeComma, afterComma, _ := strings.Cut(text, ",")
	givenNames := splitWords(afterComma)
	name := newPhrase(slices.Concat(givenNames, splitWords(beforeComma)))

	// A particle's spelling is a name of its own in "Bin Wang" and "Thi Thu Le".
	particles := name.selectWords(nameParticles.hasWord) &^ name.distinctive.selectLast()
	if len(name.words) == 2 {
		particles &= name.selectWords(func(word string) bool { return nameParticles[word] == "al" })
	}
	name = name.classifyWords(0, particles|name.selectWords(isSingleLetter))
	for _, word := range name.words {
		name.firstLetters += word[:1]
	}
	if len(givenNames) > 0 {
		name.surname = name.distinctive &^ newWordRange(0, len(givenNames))
	}
	return name
}

func isSingleLetter(word string) bool { return len(word) == 1 && !hasDigit(word) }

// scorePersonMatch returns the mean similarity of the matched names less the penalties for the
// unmatched ones. The more names match, the less an unmatched one counts.
func scorePersonMatch(a alignment) float64 {
	similaritySum, matchedCount, areAllCommon := 0.0, 0.0, true
	for _, pair := range a.pairs {
		wordCount := float64(max((pair.queryWords & a.query.distinctive).countWords(), min(1, (pair.listedWords&a.listed.distinctive).countWords())))
		similaritySum += pair.similarity * wordCount
		matchedCount += wordCount
		areAllCommon = areAllCommon && (pair.isCommon || wordCount == 0)
	}
	if matchedCount == 0 {
		return 0
	}
	similarity := similaritySum / matchedCount
	if countNamePairs(a) == 1 {
		return scoreSingleName(a, similarity)
	}
	penalty := computeUnmatchedNamePenalty(a) * 2 / matchedCount
	if areAllCommon {
		penalty *= commonNameFactor
	}
	return similarity - penalty - computeInitialPenalty(a) - a.computeMinorWordPenalty()
}

func countNamePairs(a alignment) int {
	pairCount := 0
	for _, pair := range a.pairs {
		if pair.queryWords&a.query.distinctive != 0 || pair.listedWords&a.listed.distinctive != 0 {
			pairCount++
		}
	}
	return pairCount
}

// scoreSingleName accepts one matching name only if the query has no other.
func scoreSingleName(a alignment, similarity float64) float64 {
	if a.selectExtraWords() != 0 {
		return 0
	}
	if a.selectMissingWords() != 0 {
		return similarity*singleWordScore - computeInitialPenalty(a)
	}
	return similarity - computeInitialPenalty(a) - a.computeMinorWordPenalty()
}

func computeUnmatchedNamePenalty(a alignment) float64 {
	extra, missing := a.selectExtraWords(), a.selectMissingWords()
	queryEnds := a.query.distinctive.selectFirst() | a.query.distinctive.selectLast()
	penalty := (extra & queryEnds).sumWeights(extraOuterNamePenalty) + (extra &^ queryEnds).sumWeights(extraMiddleNamePenalty)
	if extra != 0 && missing != 0 {
		penalty += conflictingNamePenalty
	}

	listedEnds := a.listed.distinctive.selectFirst()
	switch surname := a.listed.surname; {
	case surname == 0:
		listedEnds |= a.listed.distinctive.selectLast()
	case surname&a.listedMatched == 0:
		penalty += missingSurnamePenalty
		missing &^= surname.selectFirst()
	}
	return penalty + (missing & listedEnds).sumWeights(missingOuterNamePenalty) + (missing &^ listedEnds).sumWeights(missingMiddleNamePenalty)
}

// computeInitialPenalty charges for each initial of the query that no listed word starts with.
func computeInitialPenalty(a alignment) float64 {
	unmatchedInitials := a.query.selectWords(func(initial string) bool {
		return isSingleLetter(initial) && !strings.Contains(a.listed.firstLetters, initial)
	})
	return (unmatchedInitials &^ a.queryMatched).sumWeights(unmatchedInitialPenalty)
}
