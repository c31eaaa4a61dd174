package matcher

// containedTextCoverage is the least coverage when one text contains the whole of the other.
const containedTextCoverage = 0.85

// coverageWeights are relative to a matched distinctive word, which weighs 1.
type coverageWeights struct {
	supportingWord float64
	// extraWords and missingWords multiply the weight of unmatched query words and listed words.
	extraWords, missingWords float64
}

func (w coverageWeights) weighWords(text *phrase, words wordSet) float64 {
	return (words & text.distinctive).sumWeights(1) + (words & text.supporting).sumWeights(w.supportingWord)
}

// scoreCoverage multiplies the mean similarity of the matched words by their share of all weight.
func scoreCoverage(a alignment, weights coverageWeights, isContained bool) float64 {
	matchedWeight, similaritySum := 0.0, 0.0
	for _, pair := range a.pairs {
		// The lower weight applies, so that a mistyped legal form does not become distinctive.
		weight := min(weights.weighWords(a.query, pair.queryWords), weights.weighWords(a.listed, pair.listedWords))
		matchedWeight += weight
		similaritySum += weight * pair.similarity
	}
	if matchedWeight == 0 {
		return 0
	}
	extraWeight := weights.extraWords * weights.weighWords(a.query, a.selectExtraWords())
	missingWeight := weights.missingWords * weights.weighWords(a.listed, a.selectMissingWords())
	coverage := matchedWeight / (matchedWeight + extraWeight + missingWeight)
	if isContained {
		coverage = max(coverage, containedTextCoverage)
	}
	return similaritySum/matchedWeight*coverage - a.computeMinorWordPenalty()
}
