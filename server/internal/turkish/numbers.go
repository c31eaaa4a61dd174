package turkish

import (
	"strings"

	"github.com/shopspring/decimal"
)

// FormatDecimal writes a non-negative value with scale fraction digits, such as "48.239,10".
func FormatDecimal(value decimal.Decimal, scale int32) string {
	integer, fraction, hasFraction := strings.Cut(value.StringFixed(scale), ".")
	for index := len(integer) - 3; index > 0; index -= 3 {
		integer = integer[:index] + "." + integer[index:]
	}
	if !hasFraction {
		return integer
	}
	return integer + "," + fraction
}

// FormatMoney writes an amount without its sign, such as "48.239,10 TL".
func FormatMoney(amount decimal.Decimal) string { return FormatDecimal(amount.Abs(), 2) + " TL" }
