package series_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/series"
	"miyar.app/server/test/apitest"
)

func resolveSeries(t *testing.T, server *apitest.Server, branchIndex int, chosenID *uuid.UUID) (series.Series, error) {
	t.Helper()
	return database.Transact(t.Context(), server.Pool, func(tx pgx.Tx) (series.Series, error) {
		return series.ResolveSeries(t.Context(), tx, server.Shop.OrgID, server.Shop.Branches[branchIndex].ID, api.SeriesKindEArchive, chosenID)
	})
}

func resolvePrefix(t *testing.T, server *apitest.Server, branchIndex int, chosenID *uuid.UUID) string {
	t.Helper()
	resolved, err := resolveSeries(t, server, branchIndex, chosenID)
	assert.NoError(t, err)
	return resolved.Prefix
}

func TestEachBranchResolvesToItsDefault(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateSeries(api.SeriesKindEArchive, "KPC", server.Shop.Branches[0].ID)
	server.CreateSeries(api.SeriesKindEArchive, "KDK", server.Shop.Branches[1].ID)

	assert.Equal(t, "KDK", resolvePrefix(t, server, 1, nil))
}

func TestAChosenSeriesOverridesTheDefault(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateSeries(api.SeriesKindEArchive, "KPC", server.Shop.Branches[0].ID)
	chosen := server.CreateSeries(api.SeriesKindEArchive, "B")

	assert.Equal(t, "B00", resolvePrefix(t, server, 0, &chosen.ID))
}

func TestABranchWithNoDefaultGetsAnUnusedPrefix(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateSeries(api.SeriesKindEInvoice, "A01")

	assert.Equal(t, "A02", resolvePrefix(t, server, 0, nil))
	assert.Equal(t, "A03", resolvePrefix(t, server, 1, nil))
}

func TestConcurrentFirstDocumentsCreateOneDefault(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	var transactions sync.WaitGroup
	for range 8 {
		transactions.Go(func() { assert.Equal(t, "A01", resolvePrefix(t, server, 0, nil)) })
	}
	transactions.Wait()

	assert.Len(t, listSeries(server.Manager), 1)
}

func TestAChosenSeriesOfAnotherKindIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	chosen := server.CreateSeries(api.SeriesKindEInvoice, "B")

	_, err := resolveSeries(t, server, 0, &chosen.ID)

	assert.ErrorContains(t, err, string(api.ErrorCodeSeriesKindMismatch))
}

func TestAnArchivedSeriesIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	chosen := server.CreateSeries(api.SeriesKindEArchive, "B")
	archiveSeries(server.Manager, chosen.ID).RequireSuccess()

	_, err := resolveSeries(t, server, 0, &chosen.ID)

	assert.ErrorContains(t, err, string(api.ErrorCodeSeriesArchived))
}
