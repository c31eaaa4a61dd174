package matcher_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
)

const listedAddress = "Taslak Mahallesi, Deneme Caddesi No: 14/3, Fatih, Istanbul 34126"

func findAddress(query, country, listed string) []api.SanctionsHit {
	company := newCompany("NUMUNE")
	company.Addresses = []api.SanctionsAddress{{Text: listed, Country: "TR"}}
	return findHits(api.SanctionsSearchKindAddress, api.SanctionsTerms{Address: &query, Country: &country}, company)
}

func TestAbbreviatedAddressMatches(t *testing.T) {
	assert.Len(t, findAddress("Taslak Mh. Deneme Cd. No:14 D:3 Fatih/İstanbul", "TR", listedAddress), 1)
}

func TestStreetAndNumberAloneMatch(t *testing.T) {
	assert.Len(t, findAddress("Deneme Cad. 14", "", listedAddress), 1)
}

func TestOtherNumberOnTheStreetDoesNotMatch(t *testing.T) {
	assert.Empty(t, findAddress("Taslak Mah. Deneme Cad. No: 88 Fatih İstanbul", "TR", listedAddress))
}

func TestSharedCityDoesNotMatch(t *testing.T) {
	assert.Empty(t, findAddress("Okul Sok. No: 4 İstanbul", "TR", "Istanbul"))
}

func TestAddressInAnotherCountryDoesNotMatch(t *testing.T) {
	assert.Empty(t, findAddress(listedAddress, "AZ", listedAddress))
}
