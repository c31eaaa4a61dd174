// Package phone parses phone numbers as people type them.
package phone

import (
	"github.com/nyaruka/phonenumbers"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
)

// Number is a valid phone number.
type Number struct {
	E164 string
	// Country is the ISO 3166-1 alpha-2 code.
	Country    string
	IsLandline bool
}

// Parse reads a number in Turkish national or in international format. An error names field.
func Parse(field, text string) (Number, error) {
	parsed, err := phonenumbers.Parse(text, "TR")
	if err != nil || !phonenumbers.IsValidNumber(parsed) {
		return Number{}, problem.NewInvalidField(field, api.FieldErrorCodeInvalid)
	}
	return Number{
		E164:       phonenumbers.Format(parsed, phonenumbers.E164),
		Country:    phonenumbers.GetRegionCodeForNumber(parsed),
		IsLandline: phonenumbers.GetNumberType(parsed) == phonenumbers.FIXED_LINE,
	}, nil
}

// ParseMobile is Parse for a number that must be able to receive an SMS.
func ParseMobile(field, text string) (Number, error) {
	number, err := Parse(field, text)
	if err == nil && number.IsLandline {
		return Number{}, problem.NewInvalidField(field, api.FieldErrorCodeInvalid)
	}
	return number, err
}
