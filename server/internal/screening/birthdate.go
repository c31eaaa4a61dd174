package screening

import (
	"cmp"
	"slices"
	"strconv"
	"strings"
	"time"

	"miyar.app/server/internal/api"
)

// birthYearTolerance allows for estimated years and for conversions from the Islamic calendars.
const birthYearTolerance = 1

// compareBirthDates compares a customer's birth date with the closest one of an entry.
func compareBirthDates(birthDate time.Time, listedDates []string) api.BirthDateComparison {
	switch {
	case len(listedDates) == 0:
		return api.BirthDateComparisonUnknown
	case slices.Contains(listedDates, birthDate.Format(time.DateOnly)):
		return api.BirthDateComparisonSame
	case slices.ContainsFunc(listedDates, func(listedDate string) bool { return isNearYear(birthDate.Year(), listedDate) }):
		return api.BirthDateComparisonNear
	default:
		return api.BirthDateComparisonDifferent
	}
}

// isNearYear compares four-digit years as text. listedDate is a date, a year or a range of years.
func isNearYear(year int, listedDate string) bool {
	years, _, _ := strings.Cut(listedDate, "-")
	firstYear, lastYear, _ := strings.Cut(years, "/")
	return strconv.Itoa(year+birthYearTolerance) >= firstYear && strconv.Itoa(year-birthYearTolerance) <= cmp.Or(lastYear, firstYear)
}
