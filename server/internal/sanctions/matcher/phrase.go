package matcher

import (
	"math/bits"
	"strings"
)

// maxWordCount is the capacity of a wordSet. Later words of a text are ignored.
const maxWordCount = 32

// wordSet is a bit set of word indexes in a phrase.
type wordSet uint32

func newWordRange(start, end int) wordSet { return 1<<end - 1<<start }

func (s wordSet) countWords() int { return bits.OnesCount32(uint32(s)) }

// sumWeights returns the total for words that have the same weight.
func (s wordSet) sumWeights(weight float64) float64 { return weight * float64(s.countWords()) }

func (s wordSet) selectFirst() wordSet { return s & -s }

func (s wordSet) selectLast() wordSet {
	return wordSet(bits.Reverse32(uint32(wordSet(bits.Reverse32(uint32(s))).selectFirst())))
}

// phrase is a name or address split into words. Each word is in exactly one of the first three sets.
type phrase struct {
	// words is nil in an index, to save memory.
	words []string
	// distinctive words identify the party.
	distinctive wordSet
	// supporting words only strengthen a match: trade words and house numbers.
	supporting wordSet
	// minor words hardly count: particles, initials, legal forms and address keywords.
	minor wordSet
	// surname is empty unless the text marks its surname with a comma.
	surname wordSet
	// brand holds the words by which a trade name is known on their own.
	brand wordSet
	// firstLetters holds the first letter of each word of a person's name.
	firstLetters string
	// standalone words are never joined to a neighbour: the house number 1/2 is not 12.
	standalone wordSet
}

// newPhrase returns a phrase in which every word is distinctive.
func newPhrase(words []string) phrase {
	words = words[:min(len(words), maxWordCount)]
	return phrase{words: words, distinctive: newWordRange(0, len(words))}
}

func (p phrase) selectWords(isSelected func(word string) bool) wordSet {
	var selected wordSet
	for index, word := range p.words {
		if isSelected(word) {
			selected |= 1 << index
		}
	}
	return selected
}

// classifyWords demotes words. If no distinctive word would remain, the next class takes that role.
func (p phrase) classifyWords(supporting, minor wordSet) phrase {
	supporting &^= minor
	switch {
	case p.distinctive != supporting|minor:
		p.distinctive, p.supporting, p.minor = p.distinctive&^(supporting|minor), supporting, minor
	case supporting != 0:
		p.distinctive, p.minor = supporting, minor
	}
	return p
}

// span is a word of a phrase, or adjacent words without their spaces.
type span struct {
	text  string
	words wordSet
}

const maxRunLength = 3

// listSpans returns each word and each run of words. Runs let "Abd al-Rahman" match "Abdurrahman".
func (p phrase) listSpans() []span {
	spans := make([]span, 0, 2*len(p.words))
	for start := range p.words {
		for end := start + 1; end <= min(start+maxRunLength, len(p.words)); end++ {
			if words := newWordRange(start, end); end == start+1 || p.canJoinWords(words) {
				spans = append(spans, span{text: strings.Join(p.words[start:end], ""), words: words})
			}
		}
	}
	return spans
}

// canJoinWords accepts a run in which one or two words are not minor.
func (p phrase) canJoinWords(words wordSet) bool {
	significantCount := (words &^ p.minor).countWords()
	return words&p.standalone == 0 && (significantCount == 1 || significantCount == 2)
}
