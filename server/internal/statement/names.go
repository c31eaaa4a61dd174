package statement

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"miyar.app/server/internal/turkish"
)

const maxPersonNameWordCount = 4

var bankPrefixPattern = regexp.MustCompile(`(?i)^.{0,40}?(?:bank|elektronik para|odeme hizmetleri)[^.]{0,40}? (?:T\. ?)?A\. ?[SO]\.? `)

// These patterns match folded text.
var (
	legalFormPattern = regexp.MustCompile(` (a s|as|sti|ltd sti|ltd|(limited|anonim|ltd) sirketi)$`)
	// A truncated trade name has lost its legal form, but usually keeps one of these words.
	companyWordPattern = regexp.MustCompile(`\b(ltd|limited|anonim|sanayi|ticaret|tic)\b`)
	bankingWordPattern = regexp.MustCompile(
		`\b(ucret\w*|komisyon\w*|masraf\w*|bsmv|fast|eft|havale\w*|hvl|transfer\w*|virman|hesa[pb]\w*|gelen|giden|islem\w*|sube\w*|iade\w*|iban|sorgu|aciklama\w*|gonderen|alici)\b`)
	// Words that start a payer's note. "Altın" is absent because it is also a surname.
	noteWordPattern = regexp.MustCompile(
		`^(bedel\w*|odeme\w*|fatura\w*|siparis\w*|kapora\w*|bilezik|kolye|yuzuk|kupe|alyans|kulce|ceyrek|gram|hurda|kira|tc|t c|tckn|vkn|ref)$`)
)

// IsCompanyName reports whether a counterparty's name is a trade name.
func IsCompanyName(name string) bool {
	folded := turkish.FoldText(name)
	return legalFormPattern.MatchString(folded) || companyWordPattern.MatchString(folded)
}

// FoldName returns a name in the form used for comparison: folded and without its legal form.
func FoldName(name string) string {
	return legalFormPattern.ReplaceAllString(turkish.FoldText(name), "")
}

func removeBankName(text string) string {
	return string([]rune(text)[len(bankPrefixPattern.FindString(transliterateToASCII(text))):])
}

func isPlausibleName(name string) bool {
	if !strings.Contains(name, " ") {
		return false
	}
	return !hasDigit(name) && !bankingWordPattern.MatchString(turkish.FoldText(name)) || IsCompanyName(name)
}

// splitLeadingName divides text where the name ends: after a legal form, or at punctuation, a
// number, a change of letter case or a word of the trade. The name is empty if its end is unclear.
func splitLeadingName(text string) (name, note string) {
	candidate := text
	if index := strings.IndexAny(text, "-–,/*(;:|"); index >= 0 {
		candidate = text[:index]
	}
	words := strings.Fields(candidate)
	wordCount := countCompanyNameWords(words)
	if wordCount == 0 {
		wordCount = countPersonNameWords(words)
	}
	name = strings.Join(words[:wordCount], " ")
	return name, strings.TrimPrefix(text, name)
}

func countCompanyNameWords(words []string) int {
	for index, word := range words {
		switch turkish.FoldText(word) {
		case "a s", "sti", "ltd sti", "sirketi":
			return index + 1
		}
	}
	return 0
}

func countPersonNameWords(words []string) int {
	wordCount := 0
	for _, word := range words {
		initial, _ := utf8.DecodeRuneInString(word)
		folded := turkish.FoldText(word)
		if !unicode.IsUpper(initial) || isUpperCase(word) != isUpperCase(words[0]) || hasDigit(word) ||
			bankingWordPattern.MatchString(folded) || noteWordPattern.MatchString(folded) {
			break
		}
		wordCount++
	}
	if wordCount > maxPersonNameWordCount {
		return 0
	}
	return wordCount
}

func isUpperCase(word string) bool { return !strings.ContainsFunc(word, unicode.IsLower) }
