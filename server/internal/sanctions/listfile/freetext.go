package listfile

import (
	"regexp"
	"strings"
	"time"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/country"
)

var (
	yearPattern      = regexp.MustCompile(`\b(?:19|20)\d\d\b`)
	yearRangePattern = regexp.MustCompile(`\b((?:19|20)\d\d)(?: ?- ?| (?:to|ile) .*?)((?:19|20)\d\d)\b`)
	fullDatePattern  = regexp.MustCompile(`\b(?:\d{4}-\d\d-\d\d|\d\d?\.\d\d?\.\d{4}|\d\d? \pL+ \d{4})`)
	dateLayouts      = []string{time.DateOnly, "2.1.2006", "2 Jan 2006"}
	monthTranslator  = strings.NewReplacer(
		"Ocak", "Jan", "Şubat", "Feb", "Mart", "Mar", "Nisan", "Apr", "Mayıs", "May", "Haziran", "Jun",
		"Temmuz", "Jul", "Ağustos", "Aug", "Eylül", "Sep", "Ekim", "Oct", "Kasım", "Nov", "Aralık", "Dec",
	)

	// A number starts with a word that has a digit, or with a series of up to three capitals.
	numberPattern      = regexp.MustCompile(`\b(?:[A-Z]{1,3} )?(?:[A-Z./-]*|[A-Za-z]{1,3})\d[\w./-]*(?: [A-Z./-]*\d[\w./-]*)*`)
	numberPartPattern  = regexp.MustCompile(`\b[A-Z]*\d{7,}\b`)
	parenthesesPattern = regexp.MustCompile(`\(([^()]*)\)`)
)

// minNumberLength excludes the ordinals of an enumeration.
const minNumberLength = 3

// extractBirthDates returns the year ranges, dates and years in free text. A date that is invalid or
// ambiguous, such as 3/4/1970, yields its year. Years of the Islamic calendar yield nothing.
func extractBirthDates(text string) []string {
	var dates []string
	text = yearRangePattern.ReplaceAllStringFunc(text, func(yearRange string) string {
		dates = append(dates, strings.Join(lo.Uniq(yearRangePattern.FindStringSubmatch(yearRange)[1:]), "/"))
		return " "
	})
	text = fullDatePattern.ReplaceAllStringFunc(text, func(fullDate string) string {
		for _, layout := range dateLayouts {
			if date, err := time.Parse(layout, monthTranslator.Replace(fullDate)); err == nil && yearPattern.MatchString(fullDate) {
				dates = append(dates, date.Format(time.DateOnly))
				return " "
			}
		}
		return fullDate
	})
	return append(dates, yearPattern.FindAllString(text, -1)...)
}

// extractIdentifiers returns the document and registry numbers in free text. A separator can be part
// of one number or join two, so each long part is also returned on its own.
func extractIdentifiers(text, countryName string) []api.SanctionsIdentifier {
	var identifiers []api.SanctionsIdentifier
	for _, number := range numberPattern.FindAllString(text, -1) {
		number = strings.Trim(number, "./-")
		if len(number) < minNumberLength {
			continue
		}
		for _, value := range append([]string{number}, numberPartPattern.FindAllString(number, -1)...) {
			identifiers = append(identifiers, api.SanctionsIdentifier{Value: value, Country: country.FindCode(countryName)})
		}
	}
	return identifiers
}
