package matcher

import "cmp"

const minBrandLength = 9

var companyWeights = coverageWeights{supportingWord: 0.3, extraWords: 1, missingWords: 0.5}

var companyRules = fieldRules{
	parsePhrase:   parseTradeName,
	findGroup:     findTradeNameGroup,
	maxSpanLength: 2,
	scoreMatch:    scoreCompanyMatch,
	explainMatch:  explainNameMatch,
}

func parseTradeName(text string) phrase {
	name := newPhrase(joinAcronyms(splitWords(text)))
	return name.classifyWords(name.selectWords(tradeWords.hasWord)|name.selectWords(isSingleLetter), name.selectWords(legalForms.hasWord))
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

// scoreCompanyMatch accepts a shortened name only if it keeps the brand: the first distinctive word
// or a long one.
func scoreCompanyMatch(a alignment) float64 {
	longWords := a.listed.selectWords(func(word string) bool { return len(word) >= minBrandLength })
	brandWords := a.listed.distinctive.selectFirst() | a.listed.distinctive&longWords
	return scoreCoverage(a, companyWeights, brandWords&a.listedMatched != 0)
}
