package matcher_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
)

func newCompany(name string) api.SanctionsEntity {
	return api.SanctionsEntity{ID: name, Type: api.SanctionsEntityTypeCompany, Name: name}
}

func findCompany(name string, entities ...api.SanctionsEntity) []api.SanctionsHit {
	return findHits(api.SanctionsSearchKindCompany, api.SanctionsTerms{TradeName: &name}, entities...)
}

func TestFormsOfATradeNameMatch(t *testing.T) {
	for name, pair := range map[string]textPair{
		"abbreviations":         {"Numune İnş. Paz. San. ve Tic. A.Ş.", "NUMUNE INSAAT PAZARLAMA SANAYI VE TICARET ANONIM SIRKETI"},
		"no legal form":         {"Numune Kuyumculuk", "NUMUNE KUYUMCULUK DIS TICARET LIMITED SIRKETI"},
		"mistyped legal form":   {"Numune Shipping Comany", "NUMUNE SHIPPING COMPANY"},
		"translated trade word": {"Numune Jewellery", "NUMUNE KUYUMCULUK"},
		"reordered words":       {"Bank Numune", "NUMUNE BANK"},
		"extra space":           {"Numune Bank", "NUMUNEBANK JSC"},
		"added city":            {"Numune Takım Bursa", "NUMUNE TAKIM LTD"},
		"brand alone":           {"Numune", "NUMUNE TAKIM TEZGAHLARI LIMITED SIRKETI"},
		"long word alone":       {"Primerpribor", "CENTRAL INSTITUTE PRIMERPRIBOR"},
	} {
		assert.Len(t, findCompany(pair.query, newCompany(pair.listed)), 1, name)
	}
}

func TestDifferentCompaniesDoNotMatch(t *testing.T) {
	for name, pair := range map[string]textPair{
		"only trade words and legal form shared": {"Nergis Kuyumculuk Ticaret Ltd. Şti.", "NUMUNE KUYUMCULUK TICARET LIMITED SIRKETI"},
		"other trade":                            {"Numune Kuyumculuk", "NUMUNE SHIPPING LLC"},
		"other number":                           {"Numune 12 Ltd", "NUMUNE 13 LTD"},
		"shared word is not the brand":           {"Demir", "NUMUNE DEMIR CELIK"},
	} {
		assert.Empty(t, findCompany(pair.query, newCompany(pair.listed)), name)
	}
}

func TestCompanySearchOmitsPersons(t *testing.T) {
	assert.Empty(t, findCompany("Ivan Primerov", newPerson("PRIMEROV, Ivan")))
}

func TestEntryOfUnknownTypeIsFoundAsBothKinds(t *testing.T) {
	entity := api.SanctionsEntity{Type: api.SanctionsEntityTypeUnknown, Name: "CEMAL NUMUNE"}

	assert.Len(t, findPerson("Cemal Numune", entity), 1)
	assert.Len(t, findCompany("Cemal Numune", entity), 1)
}
