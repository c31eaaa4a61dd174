package validation_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/validation"
)

type line struct {
	Grams decimal.Decimal `json:"grams" validate:"required,decimal,decimal_above=0,decimal_max=1000,decimal_scale=3"`
}

type order struct {
	Lines []line `json:"lines" validate:"dive"`
}

func checkGrams(grams string) error {
	return validation.CheckStruct(order{Lines: []line{{Grams: decimal.RequireFromString(grams)}}})
}

func TestDecimalOutsideItsRulesNamesTheRow(t *testing.T) {
	for grams, expectedCode := range map[string]api.FieldErrorCode{
		"0":        api.FieldErrorCodeTooSmall,
		"-1":       api.FieldErrorCodeTooSmall,
		"1000.001": api.FieldErrorCodeTooLarge,
		"1.0005":   api.FieldErrorCodeTooPrecise,
		"1e9999":   api.FieldErrorCodeInvalid,
	} {
		assert.Equal(t, problem.NewInvalidField("lines.0.grams", expectedCode), checkGrams(grams), grams)
	}
}

func TestTrailingZerosDoNotCountAsPrecision(t *testing.T) {
	assert.NoError(t, checkGrams("12.500000"))
}
