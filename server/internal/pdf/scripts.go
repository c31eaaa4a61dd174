package pdf

import (
	"strings"
	"unicode"

	anyascii "github.com/anyascii/go"
	"golang.org/x/text/unicode/norm"
)

// fontScripts are the scripts that the font covers and that need no shaping.
var fontScripts = []*unicode.RangeTable{unicode.Latin, unicode.Greek, unicode.Cyrillic, unicode.Common, unicode.Inherited}

// prepareText composes diacritics and transliterates other scripts. A remaining character that the
// font lacks, such as an emoji, prints as "?".
func prepareText(text string) string {
	var prepared strings.Builder
	for _, character := range norm.NFC.String(text) {
		switch {
		case character == '\t' || character == '\r':
			prepared.WriteRune(' ')
		case character == '₺':
			prepared.WriteString("TL")
		case unicode.In(character, fontScripts...):
			prepared.WriteRune(character)
		default:
			prepared.WriteString(anyascii.TransliterateRune(character))
		}
	}
	return prepared.String()
}
