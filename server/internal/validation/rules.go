package validation

import (
	"reflect"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/turkish"
)

// These bounds reject values such as 1e9999 before any arithmetic is done on them.
const (
	maxDecimalExponent = 30
	maxCoefficientBits = 128
)

var customRules = map[string]validator.Func{
	"notblank":      validators.NotBlank,
	"text":          newStringRule(isPlainText),
	"national_id":   newStringRule(turkish.IsValidNationalID),
	"tax_id":        newStringRule(turkish.IsValidTaxID),
	"enum":          isEnumMember,
	"decimal":       isBoundedDecimal,
	"decimal_above": newDecimalRule(decimal.Decimal.GreaterThan),
	"decimal_min":   newDecimalRule(decimal.Decimal.GreaterThanOrEqual),
	"decimal_max":   newDecimalRule(decimal.Decimal.LessThanOrEqual),
	"decimal_scale": fitsDecimalScale,
}

func newValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	for tag, rule := range customRules {
		lo.Must0(validate.RegisterValidation(tag, rule))
	}
	return validate
}

func newStringRule(isValid func(string) bool) validator.Func {
	return func(field validator.FieldLevel) bool { return isValid(field.Field().String()) }
}

func newDecimalRule(compare func(value, limit decimal.Decimal) bool) validator.Func {
	return func(field validator.FieldLevel) bool {
		return compare(getDecimal(field), decimal.RequireFromString(field.Param()))
	}
}

func getDecimal(field validator.FieldLevel) decimal.Decimal {
	return field.Field().Interface().(decimal.Decimal)
}

// isPlainText rejects the control characters that PostgreSQL or XML cannot hold.
func isPlainText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsFunc(text, func(character rune) bool {
		return unicode.IsControl(character) && !strings.ContainsRune("\t\r\n", character)
	})
}

func isEnumMember(field validator.FieldLevel) bool {
	enum, ok := field.Field().Interface().(interface{ Valid() bool })
	return ok && enum.Valid()
}

func isBoundedDecimal(field validator.FieldLevel) bool {
	value := getDecimal(field)
	exponent := value.Exponent()
	return exponent >= -maxDecimalExponent && exponent <= maxDecimalExponent &&
		value.Coefficient().BitLen() <= maxCoefficientBits
}

func fitsDecimalScale(field validator.FieldLevel) bool {
	_, fraction, _ := strings.Cut(getDecimal(field).String(), ".")
	return len(fraction) <= lo.Must(strconv.Atoi(field.Param()))
}
