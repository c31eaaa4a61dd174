package matcher_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/sanctions/matcher"
)

// textPair is a search term and the text of a list's only entry.
type textPair struct{ query, listed string }

func findHits(kind api.SanctionsSearchKind, terms api.SanctionsTerms, entities ...api.SanctionsEntity) []api.SanctionsHit {
	return matcher.NewIndex(api.SanctionsListOfac, entities).FindHits(api.SanctionsSearch{Kind: kind, Terms: terms})
}

func newPerson(name string) api.SanctionsEntity {
	return api.SanctionsEntity{ID: name, Type: api.SanctionsEntityTypePerson, Name: name}
}

func findPerson(name string, entities ...api.SanctionsEntity) []api.SanctionsHit {
	return findHits(api.SanctionsSearchKindPerson, api.SanctionsTerms{Name: &name}, entities...)
}

func listEntityIDs(hits []api.SanctionsHit) []string {
	return lo.Map(hits, func(hit api.SanctionsHit, _ int) string { return hit.EntityID })
}

func assertPersonsMatch(t *testing.T, expected api.SanctionsMatchReason, pairs map[string]textPair) {
	t.Helper()
	for name, pair := range pairs {
		t.Run(name, func(t *testing.T) {
			hits := findPerson(pair.query, newPerson(pair.listed))

			require.Len(t, hits, 1)
			assert.Equal(t, expected, hits[0].Reason)
		})
	}
}

func TestNotationDoesNotChangeAName(t *testing.T) {
	assertPersonsMatch(t, api.SanctionsMatchReasonExactName, map[string]textPair{
		"Turkish letters":    {"Şükrü Çağlıöz", "CAGLIOZ, Sukru"},
		"dotted capital I":   {"İVAN PRİMEROV", "PRIMEROV, Ivan"},
		"dotless i":          {"ıvan prımerov", "PRIMEROV, Ivan"},
		"decomposed letters": {"O\u0308mer Numune", "NUMUNE, Ömer"},
		"word order":         {"Primerov Petrovich Ivan", "PRIMEROV, Ivan Petrovich"},
		"apostrophe":         {"Said Misali", "MISALI, Sa’id"},
		"Cyrillic":           {"Иван Примеров", "PRIMEROV, Ivan"},
		"missing space":      {"Hamid Misalzadeh", "MISAL ZADEH, Hamid"},
		"missing article":    {"Hamid Misali", "AL-MISALI, Hamid"},
	})
}

func TestTransliterationsAreSpellingVariants(t *testing.T) {
	assertPersonsMatch(t, api.SanctionsMatchReasonSpellingVariant, map[string]textPair{
		"c for j, final t for d":     {"Cihat Misali", "MISALI, Jihad"},
		"h for kh, ç for ch":         {"Mihail Primerçuk", "PRIMERCHUK, Mikhail"},
		"j for zh, ks for x":         {"Maksim Obrajov", "OBRAZHOV, Maxim"},
		"ş for French ch":            {"Şükri Misali", "MISALI, Choukri"},
		"k for q, v for w":           {"Vakkas Misali", "MISALI, Waqqas"},
		"listed variant":             {"Hüseyin Misali", "MISALI, Hossein"},
		"Abd compound":               {"Abdurrahman Misali", "MISALI, 'Abd al-Rahman"},
		"al-Din compound":            {"Burhanettin Misali", "MISALI, Burhan al-Din"},
		"article joined to name":     {"Hamid Almisali", "MISALI, Hamid"},
		"Russian ending":             {"Vasili Primerski", "PRIMERSKIY, Vasiliy"},
		"compound before an article": {"Abdülaziz el-Misali", "AL-MISALI, Abd al-Aziz"},
		"Belarusian patronymic":      {"Ivan Nikolayeviç Primerov", "PRIMEROV, Ivan Mikalaevich"},
		"Ukrainian form of a name":   {"Sergey Primerenko", "PRIMERENKO, Serhiy"},
	})
}

func TestOneTypoMakesASimilarName(t *testing.T) {
	assertPersonsMatch(t, api.SanctionsMatchReasonSimilarName, map[string]textPair{
		"substitution":  {"Ivan Prinerov", "PRIMEROV, Ivan"},
		"deletion":      {"Ivan Pimerov", "PRIMEROV, Ivan"},
		"insertion":     {"Ivan Primertov", "PRIMEROV, Ivan"},
		"transposition": {"Iavn Primerov", "PRIMEROV, Ivan"},
	})
}

func TestOmittedNamesMakeAPartialName(t *testing.T) {
	assertPersonsMatch(t, api.SanctionsMatchReasonPartialName, map[string]textPair{
		"middle name only on the list":  {"Ivan Primerov", "PRIMEROV, Ivan Petrovich"},
		"middle name only in the query": {"Ivan Petrovich Primerov", "PRIMEROV, Ivan"},
		"second surname":                {"Carlos Ejemplo", "EJEMPLO MUESTRA, Carlos"},
		"surname alone":                 {"Primerov", "PRIMEROV, Ivan"},
		"initial":                       {"I. Primerov", "PRIMEROV, Ivan"},
	})
}

func TestDifferentPersonsDoNotMatch(t *testing.T) {
	for name, pair := range map[string]textPair{
		"other given name":          {"Meryem Numune", "NUMUNE, Adem"},
		"other patronymic":          {"Ivan Sergeyevich Primerov", "PRIMEROV, Ivan Petrovich"},
		"other initial":             {"A. Primerov", "PRIMEROV, Ivan"},
		"one-word entry":            {"Hamza Yıldız", "HAMZA"},
		"two common surnames":       {"Hasan Kaya", "KARA, Hasan"},
		"common name is no typo":    {"Hasan Kaya", "KAZA, Hasan"},
		"common given names shared": {"Hasan Hüseyin Çelik", "HUSSEIN, Hassan"},
	} {
		assert.Empty(t, findPerson(pair.query, newPerson(pair.listed)), name)
	}
}

func TestHitNamesTheAliasThatMatched(t *testing.T) {
	person := newPerson("PRIMEROV, Ivan")
	person.Aliases = []string{"SAMPLE, Jon", "SAMPLE, John"}

	hits := findPerson("John Sample", person)

	require.Len(t, hits, 1)
	assert.Equal(t, "SAMPLE, John", hits[0].MatchedText)
}

func TestWeakAliasRanksBelowAName(t *testing.T) {
	person := newPerson("PRIMEROV, Ivan")
	person.WeakAliases = []string{"Abu Misal"}

	hits := findPerson("Abu Misal", person, newPerson("Abu Misal"))

	assert.Equal(t, []string{"Abu Misal", "PRIMEROV, Ivan"}, listEntityIDs(hits))
}

func TestCloserNameRanksFirst(t *testing.T) {
	hits := findPerson("Ivan Primerov", newPerson("PRIMENOV, Ivan"), newPerson("PRIMEROV, Ivan Ilyich"), newPerson("PRIMEROV, Ivan"))

	assert.Equal(t, []string{"PRIMEROV, Ivan", "PRIMEROV, Ivan Ilyich", "PRIMENOV, Ivan"}, listEntityIDs(hits))
}

func FuzzScoresStayInRange(f *testing.F) {
	for _, text := range []string{"", ",", "al", "ye", "A.Ş.", "١٢ محمد", "金正恩 😀", "\xff", strings.Repeat("ab ", 70), strings.Repeat("x", 200)} {
		f.Add(text, text)
	}
	f.Fuzz(func(t *testing.T, query, listed string) {
		entity := api.SanctionsEntity{Type: api.SanctionsEntityTypeUnknown, Name: listed, Addresses: []api.SanctionsAddress{{Text: listed}}}
		terms := api.SanctionsTerms{Name: &query, TradeName: &query, Address: &query}
		for _, kind := range []api.SanctionsSearchKind{api.SanctionsSearchKindPerson, api.SanctionsSearchKindCompany, api.SanctionsSearchKindAddress} {
			for _, hit := range findHits(kind, terms, entity) {
				assert.InDelta(t, 0.9, hit.Score, 0.1001)
			}
		}
	})
}
