// Package iban validates Turkish IBANs and names their banks.
package iban

import (
	"regexp"
	"strings"
	"unicode"

	"github.com/samber/lo"
)

var (
	compactPattern  = regexp.MustCompile(`^TR\d{8}[0-9A-Z]{16}$`)
	embeddedPattern = regexp.MustCompile(`TR(?: ?\d){8}(?: ?[0-9A-Z]){16}`)
)

// Normalize returns an IBAN as typed or pasted in upper case, without separators or an "IBAN" label.
func Normalize(text string) string {
	compact := strings.Map(func(character rune) rune {
		if !unicode.IsLetter(character) && !unicode.IsDigit(character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, text)
	return strings.TrimPrefix(compact, "IBAN")
}

// HasValidFormat reports whether a normalized value has the length and characters of a Turkish IBAN.
func HasValidFormat(value string) bool { return compactPattern.MatchString(value) }

// IsValid reports whether a normalized value is a Turkish IBAN with correct check digits.
func IsValid(value string) bool {
	if !HasValidFormat(value) {
		return false
	}
	remainder := 0
	for _, character := range value[4:] + value[:4] {
		if character >= 'A' {
			remainder = (remainder*100 + int(character-'A') + 10) % 97
		} else {
			remainder = (remainder*10 + int(character-'0')) % 97
		}
	}
	return remainder == 1
}

// FindAll returns the valid IBANs in free text, normalized.
func FindAll(text string) []string {
	return lo.FilterMap(embeddedPattern.FindAllString(text, -1), func(match string, _ int) (string, bool) {
		value := Normalize(match)
		return value, IsValid(value)
	})
}

// GetBankCode returns the five-digit bank code of a valid IBAN.
func GetBankCode(value string) string { return value[4:9] }
