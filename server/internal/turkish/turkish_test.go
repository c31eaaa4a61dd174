package turkish_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/turkish"
	"miyar.app/server/test/vectors"
)

type checksumCase struct {
	Name, Value string
	IsValid     bool `json:"is_valid"`
}

func TestIsValidNationalID(t *testing.T) {
	for _, testCase := range vectors.LoadCases[checksumCase](t, "rules.json", "national_ids") {
		assert.Equal(t, testCase.IsValid, turkish.IsValidNationalID(testCase.Value), testCase.Name)
	}
}

func TestIsValidTaxNumber(t *testing.T) {
	for _, testCase := range vectors.LoadCases[checksumCase](t, "rules.json", "tax_numbers") {
		assert.Equal(t, testCase.IsValid, turkish.IsValidTaxNumber(testCase.Value), testCase.Name)
	}
}

func TestFoldText(t *testing.T) {
	for _, testCase := range vectors.LoadCases[struct{ Value, Expected string }](t, "rules.json", "folded_texts") {
		assert.Equal(t, testCase.Expected, turkish.FoldText(testCase.Value))
	}
}
