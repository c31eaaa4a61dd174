package matcher

import (
	"maps"
	"regexp"
	"slices"
	"strings"

	anyascii "github.com/anyascii/go"

	"miyar.app/server/internal/turkish"
)

var apostropheRemover = strings.NewReplacer("'", "", "`", "")

// splitWords returns the words of text in lower-case ASCII. Other scripts are transliterated.
func splitWords(text string) []string {
	return strings.Fields(turkish.FoldText(apostropheRemover.Replace(anyascii.Transliterate(text))))
}

// Folding has already turned ş into s and ç into c. Some letters have two sounds (the ch of Chernov
// and of Cherif, the c of Cemal and of Victor), so a word has up to two readings.
var (
	sharedSpellings = []string{
		"shch", "sc", "dzh", "c", "tch", "c", "sch", "s", "dj", "c", "zh", "c", "sh", "s", "kh", "h", "gh", "g",
		"ph", "f", "ck", "k", "tz", "ts", "x", "ks", "w", "v", "ou", "u", "oo", "u", "y", "i",
	}
	readings = []*strings.Replacer{
		newReading("ch", "c", "j", "c", "q", "k", "th", "t", "dh", "d", "ee", "i"),
		newReading("ch", "s", "j", "c", "q", "g", "th", "s", "dh", "z", "ce", "se", "ci", "si", "c", "k"),
	}
	turkishReading = readings[:1]

	// "Abd al-", "Abdul", "Abdur" and so on; "al-Din", "-uddin", "-ettin" and so on.
	abdPrefix = regexp.MustCompile(`^abd[aeiou]*l?`)
	dinSuffix = regexp.MustCompile(`(...)[aeiou]l?[dt]ine?$`)

	// Turkish devoices a final consonant (Ahmet, Yakup) and writes no final h after a (Hamza).
	finalSpellings = [][2]string{{"d", "t"}, {"b", "p"}, {"ah", "a"}, {"eh", "e"}, {"of", "ov"}}
)

func newReading(spellings ...string) *strings.Replacer {
	return strings.NewReplacer(slices.Concat(sharedSpellings, spellings)...)
}

// hasJoinedArticle is true for Almasri, and false for Alireza and for short names such as Elvira.
func hasJoinedArticle(word string) bool {
	const minLength = 7
	return len(word) >= minLength && (word[:2] == "al" || word[:2] == "el") && word[:3] != "ali"
}

// listSpellingKeys returns the forms of a word that its Turkish, English and French spellings share:
// "Cihat", "Jihad" and "Djihad" all have the key "cihat".
func listSpellingKeys(word string) []string {
	if commonNames.hasWord(word) {
		return applyReadings(word, turkishReading)
	}
	keys := applyReadings(word, readings)
	if hasJoinedArticle(word) {
		keys = append(keys, applyReadings(word[len("al"):], readings)...)
	}
	return keys
}

func applyReadings(word string, replacers []*strings.Replacer) []string {
	keys := make([]string, len(replacers))
	for index, replacer := range replacers {
		keys[index] = replacer.Replace(word)
	}
	keys = slices.Compact(keys)
	for index, key := range keys {
		keys[index] = normalizeAffixes(removeDoubleLetters(strings.ReplaceAll(removeDoubleLetters(key), "ie", "e")))
	}
	return keys
}

func removeDoubleLetters(key string) string {
	if letters := slices.Compact([]byte(key)); len(letters) < len(key) {
		return string(letters)
	}
	return key
}

func normalizeAffixes(key string) string {
	if strings.HasPrefix(key, "abd") {
		key = abdPrefix.ReplaceAllString(key, "abd")
	}
	if strings.Contains(key, "din") || strings.Contains(key, "tin") {
		key = dinSuffix.ReplaceAllString(key, "${1}din")
	}
	for _, spelling := range finalSpellings {
		if stem, ok := strings.CutSuffix(key, spelling[0]); ok {
			return stem + spelling[1]
		}
	}
	return key
}

func isVowel(letter byte) bool {
	return letter == 'a' || letter == 'e' || letter == 'i' || letter == 'o' || letter == 'u'
}

func removeVowels(key string) string { return string(slices.DeleteFunc([]byte(key), isVowel)) }

// maskVowels replaces each run of vowels with one placeholder.
func maskVowels(key string) string {
	letters := []byte(key)
	for index, letter := range letters {
		if isVowel(letter) {
			letters[index] = '*'
		}
	}
	return string(slices.Compact(letters))
}

var nameVariantsByKey = func() lexicon {
	groups := lexicon{}
	for _, word := range slices.Sorted(maps.Keys(nameVariants)) {
		groups[listSpellingKeys(word)[0]] = nameVariants[word]
	}
	return groups
}()
