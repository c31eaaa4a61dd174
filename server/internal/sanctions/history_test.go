package sanctions_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

const historyPath = "/sanctions/queries"

func listSearchedNames(response apitest.Response) []string {
	items := apitest.DecodeBody[api.SanctionsQueryPage](response).Items
	return lo.Map(items, func(item api.SanctionsQueryListItem, _ int) string { return *item.Terms.Name })
}

func TestLoggedQueryKeepsItsResultAfterTheListChanges(t *testing.T) {
	t.Parallel()
	server := newServerWithList(t)
	expected := searchName(server.Staff, "Ivan Primerov")
	server.ImportSanctionsList(api.SanctionsListOfac, newPerson("MISALI, Hamid"))

	actual := apitest.DecodeBody[api.SanctionsQuery](server.Staff.Get(historyPath + "/" + expected.ID.String()))

	assert.Equal(t, expected, actual)
}

func TestHistoryContinuesAtTheCursor(t *testing.T) {
	t.Parallel()
	server := newServerWithList(t)
	for _, name := range []string{"First", "Second", "Third"} {
		searchName(server.Staff, name)
		server.Clock.AdvanceTime(time.Minute)
	}
	firstPage := apitest.DecodeBody[api.SanctionsQueryPage](server.Staff.Get(historyPath + "?limit=1"))

	actual := listSearchedNames(server.Staff.Get(historyPath + "?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []string{"Second", "First"}, actual)
}

func TestOnlyManagersListOtherUsersQueries(t *testing.T) {
	t.Parallel()
	server := newServerWithList(t)
	searchName(server.Manager, "By Manager")
	searchName(server.Staff, "By Staff")

	assert.Equal(t, []string{"By Staff"}, listSearchedNames(server.Staff.Get(historyPath)))
	assert.ElementsMatch(t, []string{"By Manager", "By Staff"}, listSearchedNames(server.Manager.Get(historyPath)))
}

func TestStaffCannotOpenAnotherUsersQuery(t *testing.T) {
	t.Parallel()
	server := newServerWithList(t)
	query := searchName(server.Manager, "Derya Bulut")

	server.Staff.Get(historyPath+"/"+query.ID.String()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestLoggedTermsAndHitsAreEncrypted(t *testing.T) {
	t.Parallel()
	server := newServerWithList(t)
	searchName(server.Staff, "Ivan Primerov")

	rows := apitest.QueryColumn[[]byte](server, "SELECT encrypted_terms || encrypted_hits FROM sanctions_queries")

	require.Len(t, rows, 1)
	assert.NotContains(t, string(rows[0]), "Ivan")
}

func TestQueriesAreDeletedAfterEightYears(t *testing.T) {
	t.Parallel()
	server := newServerWithList(t)
	searchName(server.Staff, "Expired")
	server.Clock.AdvanceTime(2 * time.Hour)
	retained := searchName(server.Staff, "Retained")
	server.Clock.SetTime(apitest.StartTime.AddDate(8, 0, 0).Add(time.Hour))

	require.NoError(t, server.Sanctions.DeleteExpiredQueries(t.Context()))

	assert.Equal(t, []uuid.UUID{retained.ID}, apitest.QueryColumn[uuid.UUID](server, "SELECT id FROM sanctions_queries"))
}
