package statement_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
)

func TestAmountNotations(t *testing.T) {
	for expected, notations := range map[string][]string{
		"1234.5":  {"1234.5", "1234,50", "1.234,50", "1,234.50", "1 234,5", "₺1.234,50", "+1.234,50 TL", "1.2345E+3", "1234.4999999999998"},
		"-1234.5": {"-1.234,50", "−1.234,50", "1.234,50-", "(1,234.50)", "-₺1.234,50", "1.234,50 (B)"},
		"1250":    {"1.250", "1,250", "1250"},
		"1250000": {"1.250.000", "1,250,000"},
		"0.5":     {",50", "0.5", "0,500"},
	} {
		for _, notation := range notations {
			actual := parseStatement(t, "Tarih;Tutar\n01.12.2026;"+notation).Movements[0]

			assert.Equal(t, expected, actual.Amount.String(), notation)
		}
	}
}

func TestMalformedAmountsAreRejected(t *testing.T) {
	for _, notation := range []string{"NaN", "yaklaşık 5", "1.23.4", "12,34,56", "5 USD", "1E+99", "0,1234", "--5"} {
		actual := requireProblem(t, "Tarih;Tutar\n01.12.2026;"+notation, api.ErrorCodeStatementAmountInvalid)

		assert.Equal(t, notation, actual.Params["value"])
	}
}

func TestDateNotations(t *testing.T) {
	for _, notation := range []string{
		"08.01.2027", "8.1.2027", "08.01.27", "08/01/2027", "08-01-2027", "08/01/2027-14:58:47", "08.01.2027 14:58", "2027-01-08",
		"2027-01-08T14:58:47+03:00", "2027-01-08-14.58.47.000101", "2027/01/08", "20270108", "46395", "46395.62", "8 Ocak 2027",
		"08 Oca 2027 Cuma", "8-Jan-27", "Jan 8, 2027",
	} {
		actual := parseStatement(t, "Tarih;Tutar\n"+notation+";5").Movements[0]

		assert.Equal(t, "2027-01-08", actual.Date.Format(time.DateOnly), notation)
	}
}

func TestOneDateDecidesTheOrderOfDayAndMonthForAll(t *testing.T) {
	actual := parseStatement(t, "Tarih;Tutar\n12/1/2026;5\n12/31/2026;5").Movements[0]

	assert.Equal(t, "2026-12-01", actual.Date.Format(time.DateOnly))
}

func TestPaddedDatesOverTwoMonthsAreDayFirst(t *testing.T) {
	actual := parseStatement(t, "Tarih;Tutar\n02/11/2026;5\n03/11/2026;5\n03/12/2026;5").Movements[0]

	assert.Equal(t, "2026-11-02", actual.Date.Format(time.DateOnly))
}
