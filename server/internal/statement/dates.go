package statement

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/spreadsheet"
	"miyar.app/server/internal/turkish"
)

const (
	minYear = 1990
	maxYear = 2099
	// maxPeriodRatio is well below 30, the ratio when consecutive days are misread as months.
	maxPeriodRatio = 8
	timeSuffix     = `(?:[ T,/-]+\d{1,2}[:.]\d{2}[\d:.+ APMZ-]*)?$`
)

var (
	yearLastPattern  = regexp.MustCompile(`^(\d{1,2})([./ -])(\d{1,2})[./ -](\d{4}|\d{2})` + timeSuffix)
	yearFirstPattern = regexp.MustCompile(`^(\d{4})[./-](\d{1,2})[./-](\d{1,2})` + timeSuffix)
	compactPattern   = regexp.MustCompile(`^(\d{4})(\d{2})(\d{2})(?:\d{4}|\d{6})?` + timeSuffix)
	serialPattern    = regexp.MustCompile(`^(\d{5})(?:[.,](\d+))?$`)
	timeOfDayPattern = regexp.MustCompile(`(\d{1,2}):(\d{2}(?::\d{2})?)`)
	// These two match folded text, such as "8 ocak 2027" and "jan 8 2027".
	dayBeforeMonthNamePattern = regexp.MustCompile(`^(\d{1,2}) ([a-z]{3})[a-z]* (\d{4}|\d{2})(?: [a-z]+)?[ \d]*$`)
	dayAfterMonthNamePattern  = regexp.MustCompile(`^([a-z]{3})[a-z]* (\d{1,2}) (\d{4})[ \dapm]*$`)

	monthPrefixes = strings.Fields("oca sub mar nis may haz tem agu eyl eki kas ara jan feb mar apr may jun jul aug sep oct nov dec")
)

// dateReadings holds a date under both orders of day and month. An impossible reading is the zero
// time, and a text that fixes the order has the same date in both.
type dateReadings struct {
	dayFirst, monthFirst time.Time
	// isUnpadded marks a form such as 1/8/2027, which American spreadsheets write and banks do not.
	isUnpadded bool
}

func (r dateReadings) isValid() bool { return !r.dayFirst.IsZero() || !r.monthFirst.IsZero() }

func parseDate(text string, epoch time.Time) dateReadings {
	groups := yearLastPattern.FindStringSubmatch(text)
	if groups == nil {
		date := parseUnambiguousDate(text, epoch)
		return dateReadings{dayFirst: date, monthFirst: date}
	}
	first, separator, second, year := groups[1], groups[2], groups[3], groups[4]
	date := buildDate(year, second, first)
	if separator == "." {
		return dateReadings{dayFirst: date, monthFirst: date}
	}
	return dateReadings{dayFirst: date, monthFirst: buildDate(year, first, second), isUnpadded: len(first+second) < 4}
}

func parseUnambiguousDate(text string, epoch time.Time) time.Time {
	for _, pattern := range []*regexp.Regexp{yearFirstPattern, compactPattern} {
		if groups := pattern.FindStringSubmatch(text); groups != nil {
			return buildDate(groups[1], groups[2], groups[3])
		}
	}
	if groups := serialPattern.FindStringSubmatch(text); groups != nil {
		return rejectImplausibleYear(epoch.AddDate(0, 0, lo.Must(strconv.Atoi(groups[1]))))
	}
	folded := turkish.FoldText(text)
	if groups := dayBeforeMonthNamePattern.FindStringSubmatch(folded); groups != nil {
		return buildDate(groups[3], getMonthNumber(groups[2]), groups[1])
	}
	if groups := dayAfterMonthNamePattern.FindStringSubmatch(folded); groups != nil {
		return buildDate(groups[3], getMonthNumber(groups[1]), groups[2])
	}
	return time.Time{}
}

// getMonthNumber returns "1" to "12", or "0" for an unknown prefix.
func getMonthNumber(prefix string) string {
	return strconv.Itoa(slices.Index(monthPrefixes, prefix)%12 + 1)
}

func buildDate(year, month, day string) time.Time {
	if len(year) == 2 {
		year = "20" + year
	}
	date, err := time.Parse("2006-1-2", year+"-"+month+"-"+day)
	if err != nil {
		return time.Time{}
	}
	return rejectImplausibleYear(date)
}

func rejectImplausibleYear(date time.Time) time.Time {
	if date.Year() < minYear || date.Year() > maxYear {
		return time.Time{}
	}
	return date
}

// parseDates reads the date of each row, in the one order of day and month that fits them all.
//
// When both orders fit, the Turkish one is used, unless a far longer period or missing leading zeros
// suggest that an American spreadsheet saved the file. Such a file is rejected.
func (t table) parseDates(rows []spreadsheet.Row) ([]time.Time, error) {
	newDateError := func(index int, code api.ErrorCode, reason string) error {
		return newCellError(code, rows[index], t.getCell(rows[index], fieldDate), reason)
	}
	dayFirst, monthFirst := make([]time.Time, len(rows)), make([]time.Time, len(rows))
	ambiguousIndex, hasUnpaddedDate := -1, false
	for index, row := range rows {
		readings := parseDate(t.getCell(row, fieldDate), t.epoch)
		if !readings.isValid() {
			return nil, newDateError(index, api.ErrorCodeStatementDateInvalid, "date is missing or invalid")
		}
		dayFirst[index], monthFirst[index] = readings.dayFirst, readings.monthFirst
		hasUnpaddedDate = hasUnpaddedDate || readings.isUnpadded
		if ambiguousIndex < 0 && !readings.dayFirst.Equal(readings.monthFirst) {
			ambiguousIndex = index
		}
	}

	fitsDayFirst, fitsMonthFirst := !slices.ContainsFunc(dayFirst, time.Time.IsZero), !slices.ContainsFunc(monthFirst, time.Time.IsZero)
	dayFirstPeriod, monthFirstPeriod := measurePeriod(dayFirst), measurePeriod(monthFirst)
	isDayFirstLikely := dayFirstPeriod < monthFirstPeriod || !hasUnpaddedDate && dayFirstPeriod/maxPeriodRatio <= monthFirstPeriod
	switch {
	case ambiguousIndex < 0, fitsDayFirst && (!fitsMonthFirst || isDayFirstLikely):
		return dayFirst, nil
	case fitsMonthFirst && !fitsDayFirst:
		return monthFirst, nil
	default:
		return nil, newDateError(ambiguousIndex, api.ErrorCodeStatementDateAmbiguous, "order of day and month is ambiguous; write dates as DD.MM.YYYY")
	}
}

func measurePeriod(dates []time.Time) time.Duration {
	return lo.Latest(dates...).Sub(lo.Earliest(dates...))
}

// getTimeOfDay returns text that sorts the rows of one day by time, or "" if the row has no time.
func (c columns) getTimeOfDay(row spreadsheet.Row) string {
	dateText := c.getCell(row, fieldDate)
	if groups := timeOfDayPattern.FindStringSubmatch(c.getCell(row, fieldTime) + " " + dateText); groups != nil {
		return fmt.Sprintf("%02s:%s", groups[1], groups[2])
	}
	if groups := serialPattern.FindStringSubmatch(dateText); groups != nil {
		return groups[2]
	}
	return ""
}
