package matcher

import "strings"

const letterCount = 26

// editCosts prices the edits between two words of lower-case ASCII letters.
type editCosts struct {
	substitution  [letterCount][letterCount]int
	insertion     [letterCount]int
	transposition int
}

const (
	fullCost = 100
	// Arabic script writes no short vowels, so transliterations disagree on these.
	closeVowels    = "ae ei ou"
	closeVowelCost = 25
	closeSounds    = "ai ao au eo eu iu kg gh kh gc dt dz sz sc bp vf vu ci"
	closeSoundCost = 60
	// weakLetters are often added or dropped in transliteration.
	weakLetters = "aeiouh"
	// prohibitiveCost makes any two words different.
	prohibitiveCost = maxFuzzyLength * fullCost
)

var (
	typoCosts  = newEditCosts(fullCost)
	vowelCosts = newEditCosts(prohibitiveCost).setSubstitutions(closeVowels, closeVowelCost)
	soundCosts = newEditCosts(fullCost).
			setSubstitutions(closeVowels, closeVowelCost).
			setSubstitutions(closeSounds, closeSoundCost).
			setInsertions(weakLetters, closeSoundCost)
)

func newEditCosts(cost int) *editCosts {
	costs := &editCosts{transposition: cost}
	for first := range letterCount {
		costs.insertion[first] = cost
		for second := range letterCount {
			if first != second {
				costs.substitution[first][second] = cost
			}
		}
	}
	return costs
}

func (c *editCosts) setSubstitutions(letterPairs string, cost int) *editCosts {
	for pair := range strings.FieldsSeq(letterPairs) {
		first, second := pair[0]-'a', pair[1]-'a'
		c.substitution[first][second], c.substitution[second][first] = cost, cost
	}
	return c
}

func (c *editCosts) setInsertions(letters string, cost int) *editCosts {
	for _, letter := range letters {
		c.insertion[letter-'a'] = cost
	}
	return c
}

// computeEditRatio returns the weighted Damerau-Levenshtein distance divided by the greater length,
// or 1 if that length is outside the range in which words are compared approximately.
func computeEditRatio(first, second string, costs *editCosts) float64 {
	length := max(len(first), len(second))
	if length < minFuzzyLength || length > maxFuzzyLength {
		return 1
	}
	var rows [3][maxFuzzyLength + 1]int
	beforePrevious, previous, current := &rows[0], &rows[1], &rows[2]
	for column := range len(second) {
		previous[column+1] = previous[column] + costs.insertion[second[column]-'a']
	}
	for row := range len(first) {
		firstLetter := first[row] - 'a'
		current[0] = previous[0] + costs.insertion[firstLetter]
		for column := range len(second) {
			secondLetter := second[column] - 'a'
			distance := min(
				previous[column]+costs.substitution[firstLetter][secondLetter],
				previous[column+1]+costs.insertion[firstLetter],
				current[column]+costs.insertion[secondLetter],
			)
			if row > 0 && column > 0 && first[row] == second[column-1] && first[row-1] == second[column] {
				distance = min(distance, beforePrevious[column-1]+costs.transposition)
			}
			current[column+1] = distance
		}
		beforePrevious, previous, current = previous, current, beforePrevious
	}
	return float64(previous[len(second)]) / float64(length*fullCost)
}
