package turkish

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// FoldText returns the lower-case words of text without diacritics, so "IŞIK" becomes "isik".
func FoldText(text string) string {
	folded := strings.Map(func(character rune) rune {
		switch {
		case unicode.Is(unicode.Mn, character):
			return -1
		case character == 'ı':
			return 'i'
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			return unicode.ToLower(character)
		default:
			return ' '
		}
	}, norm.NFD.String(text))
	return strings.Join(strings.Fields(folded), " ")
}

// NormalizeCode returns the letters and digits of a document number or plate, so "34 ab-12" becomes "34AB12".
func NormalizeCode(text string) string {
	return strings.ToUpper(strings.ReplaceAll(FoldText(text), " ", ""))
}

// NormalizeText composes letters with their diacritics and collapses white space.
func NormalizeText(text string) string {
	return strings.Join(strings.Fields(norm.NFC.String(text)), " ")
}

// NormalizeOptionalText is NormalizeText for an optional field. Blank text becomes nil.
func NormalizeOptionalText(text *string) *string {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil
	}
	return new(NormalizeText(*text))
}
