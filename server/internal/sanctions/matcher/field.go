package matcher

import (
	"math"
	"slices"

	"miyar.app/server/internal/api"
)

const (
	weakAliasPenalty = 0.08
	// minRunSimilarity keeps a run of words from absorbing a short word as if it were a typo.
	minRunSimilarity = 0.86
)

// fieldRules holds what differs between persons' names, trade names and addresses.
type fieldRules struct {
	parsePhrase  func(text string) phrase
	findGroup    func(term) string
	scoreMatch   func(alignment) float64
	explainMatch func(alignment) api.SanctionsMatchReason
}

// listedText is a name, alias or address of an entry.
type listedText struct {
	entityIndex int
	text        string
	country     string
	isWeakAlias bool
}

type indexedText struct {
	listedText
	phrase phrase
	spans  []indexedSpan
}

type indexedSpan struct {
	termID uint32
	words  wordSet
}

// fieldIndex is an inverted index over the texts of one field.
type fieldIndex struct {
	rules      fieldRules
	texts      []indexedText
	vocabulary vocabulary
	// postings holds, by term ID, the indexes of the texts that contain the term.
	postings [][]uint32
}

func newFieldIndex(rules fieldRules, texts []listedText) *fieldIndex {
	field := &fieldIndex{rules: rules, texts: make([]indexedText, len(texts))}
	var terms []term
	var termCount uint32
	termIDs, isWord := map[string]uint32{}, map[uint32]bool{}
	for textIndex, text := range texts {
		indexed := indexedText{listedText: text, phrase: rules.parsePhrase(text.text)}
		spans := indexed.phrase.listSpans()
		indexed.spans = make([]indexedSpan, 0, len(spans))
		for _, span := range spans {
			termID, exists := termIDs[span.text]
			if !exists {
				termID = termCount
				termCount++
				termIDs[span.text] = termID
				terms = append(terms, newTerm(span.text, rules.findGroup))
				field.postings = append(field.postings, nil)
			}
			isWord[termID] = isWord[termID] || span.words.countWords() == 1
			field.postings[termID] = append(field.postings[termID], uint32(textIndex))
			indexed.spans = append(indexed.spans, indexedSpan{termID: termID, words: span.words})
		}
		indexed.phrase.words = nil
		field.texts[textIndex] = indexed
	}
	field.vocabulary = newVocabulary(terms, isWord)
	return field
}

// findMatches returns the texts that score at least minScore. An empty country excludes nothing.
func (f *fieldIndex) findMatches(text, country string) []match {
	query := f.rules.parsePhrase(text)
	pairsByTerm := f.findSimilarTerms(query)
	var matches []match
	var pairs []wordPair
	for _, textIndex := range f.findCandidateTexts(query, pairsByTerm) {
		listed := &f.texts[textIndex]
		pairs = appendPairs(pairs[:0], listed, pairsByTerm)
		if len(pairs) == 0 || areCountriesDifferent(country, listed.country) {
			continue
		}
		aligned := alignWords(&query, &listed.phrase, pairs)
		score := f.rules.scoreMatch(aligned)
		if listed.isWeakAlias {
			score -= weakAliasPenalty
		}
		if score = math.Round(score*1000) / 1000; score >= minScore {
			matches = append(matches, match{entityIndex: listed.entityIndex, score: score, text: listed.text, reason: f.rules.explainMatch(aligned)})
		}
	}
	return matches
}

// findSimilarTerms returns, by term ID, the query's side of each pair that the term can form.
func (f *fieldIndex) findSimilarTerms(query phrase) map[uint32][]wordPair {
	pairsByTerm := map[uint32][]wordPair{}
	for _, span := range query.listSpans() {
		queryTerm := newTerm(span.text, f.rules.findGroup)
		isCommon := queryTerm.isCommonName || queryTerm.group != ""
		// A legal form, trade word or common Turkish name is known to be spelled correctly.
		isFuzzy := span.words.countWords() == 1 && span.words&query.distinctive != 0 && !queryTerm.isCommonName
		for _, termID := range f.vocabulary.findCandidateTerms(queryTerm, isFuzzy) {
			if similarity := compareTerms(queryTerm, f.vocabulary.terms[termID]); similarity > 0 {
				pairsByTerm[termID] = append(pairsByTerm[termID], wordPair{queryWords: span.words, similarity: similarity, isCommon: isCommon})
			}
		}
	}
	return pairsByTerm
}

// findCandidateTexts returns the texts that share a distinctive word with the query. A match needs two
// of several such words and at least half of them, so the most frequent ones need no lookup.
func (f *fieldIndex) findCandidateTexts(query phrase, pairsByTerm map[uint32][]wordPair) []uint32 {
	searchedWords := f.selectRarerWords(query, pairsByTerm)
	var textIndexes []uint32
	for termID, pairs := range pairsByTerm {
		if slices.ContainsFunc(pairs, func(pair wordPair) bool { return pair.queryWords&searchedWords != 0 }) {
			textIndexes = append(textIndexes, f.postings[termID]...)
		}
	}
	slices.Sort(textIndexes)
	return slices.Compact(textIndexes)
}

func (f *fieldIndex) selectRarerWords(query phrase, pairsByTerm map[uint32][]wordPair) wordSet {
	postingCounts := map[wordSet]int{}
	for termID, pairs := range pairsByTerm {
		for _, pair := range pairs {
			postingCounts[pair.queryWords] += len(f.postings[termID])
		}
	}
	words := query.distinctive
	minMatchedCount := min(words.countWords(), max(2, (words.countWords()+1)/2))
	for range minMatchedCount - 1 {
		var mostFrequent wordSet
		for index := range query.words {
			if word := words & (1 << index); postingCounts[word] > postingCounts[mostFrequent] {
				mostFrequent = word
			}
		}
		words &^= mostFrequent
	}
	return words
}

func appendPairs(pairs []wordPair, listed *indexedText, pairsByTerm map[uint32][]wordPair) []wordPair {
	for _, span := range listed.spans {
		for _, pair := range pairsByTerm[span.termID] {
			pair.listedWords = span.words
			if pair.similarity >= getMinSimilarity(pair) {
				pairs = append(pairs, pair)
			}
		}
	}
	return pairs
}

func getMinSimilarity(pair wordPair) float64 {
	isQueryRun, isListedRun := pair.queryWords.countWords() > 1, pair.listedWords.countWords() > 1
	switch {
	case isQueryRun && isListedRun:
		return variantSimilarity
	case isQueryRun || isListedRun:
		return minRunSimilarity
	default:
		return minSimilarity
	}
}

func areCountriesDifferent(first, second string) bool {
	return first != "" && second != "" && first != second
}
