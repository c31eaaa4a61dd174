package series_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/series"
	"miyar.app/server/test/apitest"
)

func allocateNumber(t *testing.T, server *apitest.Server, created api.Series, issuedAt time.Time) series.Number {
	t.Helper()
	number, err := database.Transact(t.Context(), server.Pool, func(tx pgx.Tx) (series.Number, error) {
		return series.AllocateNumber(t.Context(), tx, series.Series{ID: created.ID, Prefix: created.Prefix}, issuedAt)
	})
	assert.NoError(t, err)
	return number
}

func releaseNumber(t *testing.T, server *apitest.Server, created api.Series, number series.Number) error {
	t.Helper()
	return server.RunTransaction(func(tx pgx.Tx) error { return series.ReleaseNumber(t.Context(), tx, created.ID, number.Text) })
}

func TestConcurrentAllocationsAreConsecutive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	created := server.CreateSeries(api.SeriesKindEArchive, "KPC")

	sequences := make([]int, 50)
	var transactions sync.WaitGroup
	for index := range sequences {
		transactions.Go(func() { sequences[index] = allocateNumber(t, server, created, apitest.StartTime).Sequence })
	}
	transactions.Wait()

	assert.ElementsMatch(t, lo.RangeFrom(1, len(sequences)), sequences)
}

func TestNumberingRestartsAtNewYearInIstanbul(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	created := server.CreateSeries(api.SeriesKindEArchive, "KPC")
	newYear := time.Date(2027, time.December, 31, 21, 0, 0, 0, time.UTC)

	assert.Equal(t, "KPC2027000000001", allocateNumber(t, server, created, newYear.Add(-time.Second)).Text)
	assert.Equal(t, "KPC2028000000001", allocateNumber(t, server, created, newYear).Text)
}

func TestASeriesCanContinueFromOtherSoftware(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := api.NewSeries{ID: uuid.New(), Kind: api.SeriesKindEArchive, Prefix: "KPC", NextNo: new(418)}
	created := apitest.DecodeBody[api.Series](server.Manager.Post("/series", request))

	assert.Equal(t, "KPC2027000000418", allocateNumber(t, server, created, apitest.StartTime).Text)
}

func TestAReleasedNumberIsAllocatedAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	created := server.CreateSeries(api.SeriesKindEArchive, "100")
	expected := allocateNumber(t, server, created, apitest.StartTime)

	require.NoError(t, releaseNumber(t, server, created, expected))

	assert.Equal(t, expected, allocateNumber(t, server, created, apitest.StartTime))
}

func TestOnlyTheLastNumberCanBeReleased(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	created := server.CreateSeries(api.SeriesKindEArchive, "KPC")
	firstNumber := allocateNumber(t, server, created, apitest.StartTime)
	allocateNumber(t, server, created, apitest.StartTime)

	assert.ErrorContains(t, releaseNumber(t, server, created, firstNumber), "is not the last number")
}
