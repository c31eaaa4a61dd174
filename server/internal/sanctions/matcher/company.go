package matcher

import "cmp"

const (
	minBrandLength = 9
	// joinableWordCount keeps the runs of long official names out of the index.
	joinableWordCount = 5
)

var companyWeights = coverageWeights{supportingWord: 0.3, extraWords: 1, missingWords: 0.5}

var companyRules = fieldRules{
	parsePhrase:  parseTradeName,
	findGroup:    findTradeNameGroup,
	scoreMatch:   scoreCompanyMatch,
	explainMatch: explainNameMatch,
}

func parseTradeName(text string) phrase {
	name := newPhrase(joinAcronyms(splitWords(text)))
	name.standalone = name.selectWords(func(word string) bool { return legalForms.hasWord(word) && !nameParticles.hasWord(word) })
	name.standalone |= newWordRange(joinableWordCount, maxWordCount)
	name = name.classifyWords(name.selectWords(tradeWords.hasWord)|name.selectWords(isSingleLetter), name.selectWords(legalForms.hasWord))
	longWords := name.selectWords(func(word string) bool { return len(word) >= minBrandLength })
	name.brand = name.distinctive.selectFirst() | name.distinctive&longWords
	return name
}

// joinAcronyms joins consecutive single letters, so that "A.Ş." equals "AŞ".
func joinAcronyms(words []string) []string {
	var joined []string
	for index, word := range words {
		if index > 0 && isSingleLetter(word) && isSingleLetter(words[index-1]) {
			joined[len(joined)-1] += word
		} else {
			joined = append(joined, word)
		}
	}
	return joined
}

func findTradeNameGroup(value term) string {
	return cmp.Or(legalForms[value.text], tradeWords[value.text], nameVariantsByKey[value.keys[0]])
}

func scoreCompanyMatch(a alignment) float64 {
	return scoreCoverage(a, companyWeights, isShortenedName(a) || isExtendedName(a))
}

// isShortenedName requires that the query keeps the brand: the first distinctive word or a long one.
func isShortenedName(a alignment) bool {
	return a.selectExtraWords() == 0 && a.listed.brand&a.listedMatched != 0
}

// isExtendedName reports a query that adds a few words, such as a city, to the whole listed name.
func isExtendedName(a alignment) bool {
	matchedCount := (a.listed.distinctive & a.listedMatched).countWords()
	return a.selectMissingWords() == 0 && matchedCount >= 2 && a.selectExtraWords().countWords() < matchedCount
}
