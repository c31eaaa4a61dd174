package sanctions

import (
	"strings"
	"unicode/utf8"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/country"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

// The least number of letters and digits in a term.
const (
	minTextLength   = 2
	minNumberLength = 3
)

type termField struct {
	name      string
	value     *string
	minLength int
}

// normalizeTerms returns the terms that apply to the kind of search, with the country as its code.
func normalizeTerms(search api.SanctionsSearch) (api.SanctionsTerms, error) {
	normalizeText := turkish.NormalizeOptionalText
	if search.Kind == api.SanctionsSearchKindPerson {
		terms := api.SanctionsTerms{Name: normalizeText(search.Terms.Name), IDNumber: normalizeText(search.Terms.IDNumber)}
		return terms, checkTerms(termField{"name", terms.Name, minTextLength}, termField{"id_number", terms.IDNumber, minNumberLength})
	}

	var terms api.SanctionsTerms
	if countryName := normalizeText(search.Terms.Country); countryName != nil {
		if terms.Country = new(country.FindCode(*countryName)); *terms.Country == "" {
			return terms, problem.NewInvalidField("terms.country", api.FieldErrorCodeInvalid)
		}
	}
	if search.Kind == api.SanctionsSearchKindAddress {
		terms.Address = normalizeText(search.Terms.Address)
		return terms, checkTerms(termField{"address", terms.Address, minTextLength})
	}
	terms.TradeName, terms.RegistryNumber = normalizeText(search.Terms.TradeName), normalizeText(search.Terms.RegistryNumber)
	return terms, checkTerms(termField{"trade_name", terms.TradeName, minTextLength}, termField{"registry_number", terms.RegistryNumber, minNumberLength})
}

// checkTerms requires at least one of the fields, and reports the first one if all are absent.
func checkTerms(fields ...termField) error {
	hasValue := false
	for _, field := range fields {
		if field.value == nil {
			continue
		}
		hasValue = true
		if utf8.RuneCountInString(strings.ReplaceAll(turkish.FoldText(*field.value), " ", "")) < field.minLength {
			return problem.NewInvalidField("terms."+field.name, api.FieldErrorCodeTooShort)
		}
	}
	if !hasValue {
		return problem.NewInvalidField("terms."+fields[0].name, api.FieldErrorCodeRequired)
	}
	return nil
}
