package matcher

import (
	"cmp"
	"hash/maphash"
	"slices"
)

// vocabulary holds each distinct term of a field once, and finds the terms similar to a given one.
type vocabulary struct {
	terms []term
	// entries is sorted by hash. It takes a fraction of the memory of a map.
	entries []lookupEntry
}

type lookupEntry struct {
	hash   uint64
	termID int
}

var hashSeed = maphash.MakeSeed()

// listLookupHashes returns hashes of which two similar terms share at least one: of the group, the
// spelling keys, their consonants and, for a single word, each form with one letter deleted.
func listLookupHashes(value term, isWord bool) []uint64 {
	var hashes []uint64
	addHash := func(text string) { hashes = append(hashes, maphash.String(hashSeed, text)) }
	if value.group != "" {
		addHash("group:" + value.group)
	}
	for _, key := range value.keys {
		addHash("consonants:" + removeVowels(key))
	}
	for _, form := range slices.Compact(append([]string{value.text}, value.keys...)) {
		addHash(form)
		if isWord && len(value.keys) > 0 && len(form) >= minFuzzyLength && len(form) <= maxFuzzyLength {
			for index := range len(form) {
				addHash(form[:index] + form[index+1:])
			}
		}
	}
	slices.Sort(hashes)
	return slices.Compact(hashes)
}

// newVocabulary indexes terms. isWord says, by term ID, whether the term occurs as a single word.
func newVocabulary(terms []term, isWord map[int]bool) vocabulary {
	var entries []lookupEntry
	for termID, value := range terms {
		for _, hash := range listLookupHashes(value, isWord[termID]) {
			entries = append(entries, lookupEntry{hash: hash, termID: termID})
		}
	}
	slices.SortFunc(entries, func(first, second lookupEntry) int { return cmp.Compare(first.hash, second.hash) })
	return vocabulary{terms: terms, entries: entries}
}

// findCandidateTerms returns the IDs of the terms that share a lookup hash with query.
func (v vocabulary) findCandidateTerms(query term, isWord bool) []int {
	var termIDs []int
	for _, hash := range listLookupHashes(query, isWord) {
		index, _ := slices.BinarySearchFunc(v.entries, hash, func(entry lookupEntry, hash uint64) int { return cmp.Compare(entry.hash, hash) })
		for ; index < len(v.entries) && v.entries[index].hash == hash; index++ {
			termIDs = append(termIDs, v.entries[index].termID)
		}
	}
	slices.Sort(termIDs)
	return slices.Compact(termIDs)
}
