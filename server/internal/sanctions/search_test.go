package sanctions_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

const searchPath = "/sanctions/search"

func newPerson(name string) api.SanctionsEntity {
	return api.SanctionsEntity{ID: "7", Type: api.SanctionsEntityTypePerson, Name: name}
}

func newNameSearch(name string) api.SanctionsSearch {
	return api.SanctionsSearch{Kind: api.SanctionsSearchKindPerson, Terms: api.SanctionsTerms{Name: &name}}
}

func searchName(client apitest.Client, name string) api.SanctionsQuery {
	return apitest.DecodeBody[api.SanctionsQuery](client.Post(searchPath, newNameSearch(name)))
}

func newServerWithList(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	server.ImportSanctionsList(api.SanctionsListOfac, newPerson("PRIMEROV, Ivan"))
	return server
}

func TestHitsOfAllListsAreSortedByScore(t *testing.T) {
	t.Parallel()
	server := newServerWithList(t)
	server.ImportSanctionsList(api.SanctionsListUn, newPerson("Iwan Primerow"))

	hits := searchName(server.Staff, "İvan Primerov").Hits

	require.Len(t, hits, 2)
	assert.Equal(t, []api.SanctionsList{api.SanctionsListOfac, api.SanctionsListUn}, []api.SanctionsList{hits[0].List, hits[1].List})
}

func TestNoMatchIsAnEmptyArray(t *testing.T) {
	t.Parallel()

	response := newServerWithList(t).Staff.Post(searchPath, newNameSearch("Derya Bulut")).RequireSuccess()

	assert.Contains(t, string(response.Body), `"hits":[]`)
}

func TestHitCountIncludesTheHitsThatAreLeftOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ImportSanctionsList(api.SanctionsListOfac, slices.Repeat([]api.SanctionsEntity{newPerson("PRIMEROV, Ivan")}, 30)...)

	query := searchName(server.Staff, "Primerov")

	assert.Len(t, query.Hits, 25)
	assert.Equal(t, 30, query.HitCount)
}

func TestSearchWithoutAListIsUnavailable(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).Staff.Post(searchPath, newNameSearch("Derya Bulut"))

	response.RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeSanctionsUnavailable)
}

func TestSearchIsUnavailableWhenOneListIsUnreadable(t *testing.T) {
	t.Parallel()
	server := newServerWithList(t)
	server.ImportSanctionsList(api.SanctionsListUn, newPerson("Derya Bulut"))
	server.ExecuteSQL(`UPDATE sanctions_lists SET entities = '{}' WHERE list = 'un'`)

	response := server.Staff.Post(searchPath, newNameSearch("Derya Bulut"))

	response.RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestListIsStaleAfterThreeDays(t *testing.T) {
	t.Parallel()
	server := newServerWithList(t)

	server.Clock.AdvanceTime(72 * time.Hour)
	assert.False(t, searchName(server.Staff, "Derya Bulut").Lists[0].IsStale)
	server.Clock.AdvanceTime(time.Second)
	assert.True(t, searchName(server.Staff, "Derya Bulut").Lists[0].IsStale)
}

func TestCountryNameIsAccepted(t *testing.T) {
	t.Parallel()
	search := api.SanctionsSearch{Kind: api.SanctionsSearchKindCompany, Terms: api.SanctionsTerms{RegistryNumber: new("999001"), Country: new("türkiye")}}

	query := apitest.DecodeBody[api.SanctionsQuery](newServerWithList(t).Staff.Post(searchPath, search))

	assert.Equal(t, new("TR"), query.Terms.Country)
}

func TestInvalidTermsGetAFieldError(t *testing.T) {
	t.Parallel()
	server := newServerWithList(t)
	for _, testCase := range []struct {
		kind     api.SanctionsSearchKind
		terms    api.SanctionsTerms
		field    string
		expected api.FieldErrorCode
	}{
		{"person", api.SanctionsTerms{}, "terms.name", api.FieldErrorCodeRequired},
		{"person", api.SanctionsTerms{Name: new("  ")}, "terms.name", api.FieldErrorCodeRequired},
		{"person", api.SanctionsTerms{Name: new("Ş.")}, "terms.name", api.FieldErrorCodeTooShort},
		{"person", api.SanctionsTerms{Name: new(strings.Repeat("a", 201))}, "terms.name", api.FieldErrorCodeTooLong},
		{"company", api.SanctionsTerms{Name: new("Numune")}, "terms.trade_name", api.FieldErrorCodeRequired},
		{"company", api.SanctionsTerms{RegistryNumber: new("1-2")}, "terms.registry_number", api.FieldErrorCodeTooShort},
		{"address", api.SanctionsTerms{Country: new("TR")}, "terms.address", api.FieldErrorCodeRequired},
		{"address", api.SanctionsTerms{Address: new("Okul Sok."), Country: new("Atlantis")}, "terms.country", api.FieldErrorCodeInvalid},
	} {
		response := server.Staff.Post(searchPath, api.SanctionsSearch{Kind: testCase.kind, Terms: testCase.terms})

		response.RequireFieldError(testCase.field, testCase.expected)
	}
}
