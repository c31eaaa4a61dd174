package country_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/country"
)

func TestCodesAndNamesResolveToTheAlpha2Code(t *testing.T) {
	for name, expected := range map[string]string{
		"tr": "TR", "TUR": "TR", "TÜRKİYE": "TR", "Turkey": "TR", " rusya ": "RU", "Korea, North": "KP",
		"Almanya": "DE", "Saint Kitts and Nevis": "KN", "United Kingdom": "GB", "Serbia": "RS", "Yemen": "YE",
	} {
		assert.Equal(t, expected, country.FindCode(name), name)
	}
}

func TestUnknownNameHasNoCode(t *testing.T) {
	for _, name := range []string{"", "Atlantis", "00"} {
		assert.Empty(t, country.FindCode(name), name)
	}
}
