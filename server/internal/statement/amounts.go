package statement

import (
	"regexp"
	"strings"
	"unicode"

	"github.com/shopspring/decimal"
	"golang.org/x/text/unicode/norm"
)

var (
	amountCleaner = strings.NewReplacer("TRY", "", "TL", "", "₺", "", " ", "", "'", "", "’", "", "−", "-", "–", "-")
	// A debit has a minus sign on either side, brackets, or the letter B (borç).
	debitPattern    = regexp.MustCompile(`^(?:-(.+)|(.+)-|\((.+)\)|(.+?)\(?B\)?)$`)
	creditPattern   = regexp.MustCompile(`^\+|(\+|\(?A\)?)$`)
	exponentPattern = regexp.MustCompile(`^\d(\.\d+)?E[+-]?\d{1,2}$`)
	integerPattern  = regexp.MustCompile(`^(\d*|[1-9]\d{0,2}((\.\d{3})+|(,\d{3})+))$`)

	maxAmount = decimal.New(1, 14)
	// A numeric cell is a binary fraction, so 89706.79 may be stored as 89706.78999999999.
	roundingTolerance = decimal.New(1, -4)
)

const maxAmountLength = 40

// parseAmount reads a lira amount in Turkish or English notation.
//
// A lone separator before three digits, as in "1.250", groups thousands, because a lira has two
// fraction digits. It starts a fraction only if the file has no other in decimalSeparators.
func parseAmount(text, decimalSeparators string) (decimal.Decimal, bool) {
	if len(text) > maxAmountLength {
		return decimal.Zero, false
	}
	text = amountCleaner.Replace(strings.ToUpper(norm.NFKC.String(text)))
	if groups := debitPattern.FindStringSubmatch(text); groups != nil {
		amount, ok := parseUnsignedAmount(strings.Join(groups[1:], ""), decimalSeparators)
		return amount.Neg(), ok
	}
	return parseUnsignedAmount(creditPattern.ReplaceAllString(text, ""), decimalSeparators)
}

func parseUnsignedAmount(text, decimalSeparators string) (decimal.Decimal, bool) {
	if !exponentPattern.MatchString(text) {
		integer, fraction := text, ""
		index := strings.LastIndexAny(text, ".,")
		if index >= 0 && (findDecimalSeparator(text) != "" || decimalSeparators == text[index:index+1]) {
			integer, fraction, _ = strings.Cut(text, text[index:index+1])
		}
		if !hasDigit(text) || !integerPattern.MatchString(integer) || strings.Trim(fraction, "0123456789") != "" {
			return decimal.Zero, false
		}
		text = "0" + strings.ReplaceAll(strings.ReplaceAll(integer, ".", ""), ",", "") + "." + fraction + "0"
	}
	exact, err := decimal.NewFromString(text)
	if err != nil {
		return decimal.Zero, false
	}
	rounded := exact.Round(2)
	return rounded, rounded.LessThan(maxAmount) && exact.Sub(rounded).Abs().LessThan(roundingTolerance)
}

// findDecimalSeparator returns the separator that certainly starts the fraction of an amount, or "".
func findDecimalSeparator(text string) string {
	index := strings.LastIndexAny(text, ".,")
	if index < 0 {
		return ""
	}
	suffix := text[index+1:]
	digitCount := len(suffix) - len(strings.TrimLeft(suffix, "0123456789"))
	if digitCount == 3 && integerPattern.MatchString(strings.TrimFunc(text, isNotDigit)) {
		return ""
	}
	return text[index : index+1]
}

func isNotDigit(character rune) bool { return !unicode.IsDigit(character) }
