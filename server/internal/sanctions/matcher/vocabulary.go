package matcher

import (
	"hash/maphash"
	"slices"
)

const (
	// minConsonantCount avoids lookups, such as "l" for Leyla, that return hundreds of terms.
	minConsonantCount = 3
	entriesPerBucket  = 4
	termIDBits        = 24
	termIDMask        = 1<<termIDBits - 1
)

// lookupEntry packs the high bits of a hash with a term ID.
type lookupEntry uint64

// vocabulary holds each distinct term of a field once, and finds the terms similar to a given one.
// Its hash table is two flat slices, which take a fraction of the memory of a map of slices.
type vocabulary struct {
	terms   []term
	entries []lookupEntry
	// Bucket n is entries[bucketStarts[n]:bucketStarts[n+1]].
	bucketStarts []uint32
}

var hashSeed = maphash.MakeSeed()

// listLookupHashes returns hashes of which two similar terms share at least one: of the group and of
// each spelling key with its vowels masked. A fuzzy term adds the consonants of each key, and each
// of its forms with one letter deleted.
func listLookupHashes(value term, isFuzzy bool) []lookupEntry {
	hashes := make([]lookupEntry, 0, 32)
	addHash := func(text string) { hashes = append(hashes, lookupEntry(maphash.String(hashSeed, text))&^termIDMask) }
	if len(value.keys) == 0 {
		addHash(value.text)
		return hashes
	}
	if value.group != "" {
		addHash("group:" + value.group)
	}
	for _, key := range value.keys {
		addHash("masked:" + maskVowels(key))
	}
	if !isFuzzy {
		return hashes
	}
	for _, key := range value.keys {
		if consonants := removeVowels(key); len(consonants) >= minConsonantCount {
			addHash("consonants:" + consonants)
		}
	}
	for _, form := range slices.Compact(append([]string{value.text}, value.keys...)) {
		addHash(form)
		if len(form) >= minFuzzyLength && len(form) <= maxFuzzyLength {
			for index := range len(form) {
				addHash(form[:index] + form[index+1:])
			}
		}
	}
	slices.Sort(hashes)
	return slices.Compact(hashes)
}

// newVocabulary indexes terms. isWord says, by term ID, whether the term occurs as a single word.
func newVocabulary(terms []term, isWord map[uint32]bool) vocabulary {
	var entries []lookupEntry
	for termID, value := range terms {
		for _, hash := range listLookupHashes(value, isWord[uint32(termID)]) {
			entries = append(entries, hash|lookupEntry(termID))
		}
	}
	bucketCount := len(entries)/entriesPerBucket + 1
	result := vocabulary{terms: slices.Clone(terms), entries: make([]lookupEntry, len(entries)), bucketStarts: make([]uint32, bucketCount+1)}

	// Counting sort: each start is first the end of its bucket, and moves down as the bucket fills.
	for _, entry := range entries {
		result.bucketStarts[result.getBucket(entry)]++
	}
	for bucket := range bucketCount {
		result.bucketStarts[bucket+1] += result.bucketStarts[bucket]
	}
	for _, entry := range entries {
		bucket := result.getBucket(entry)
		result.bucketStarts[bucket]--
		result.entries[result.bucketStarts[bucket]] = entry
	}
	return result
}

func (v vocabulary) getBucket(entry lookupEntry) uint64 {
	bucketCount := uint64(len(v.bucketStarts)) - 1
	return uint64(entry>>termIDBits) % bucketCount
}

// findCandidateTerms returns the IDs of the terms that share a lookup hash with query.
func (v vocabulary) findCandidateTerms(query term, isFuzzy bool) []uint32 {
	var termIDs []uint32
	for _, hash := range listLookupHashes(query, isFuzzy) {
		bucket := v.getBucket(hash)
		for _, entry := range v.entries[v.bucketStarts[bucket]:v.bucketStarts[bucket+1]] {
			if entry&^termIDMask == hash {
				termIDs = append(termIDs, uint32(entry&termIDMask))
			}
		}
	}
	slices.Sort(termIDs)
	return slices.Compact(termIDs)
}
