package series_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func postSeries(server *apitest.Server, kind api.SeriesKind, prefix string) apitest.Response {
	return server.Manager.Post("/series", api.NewSeries{ID: uuid.New(), Kind: kind, Prefix: prefix})
}

func archiveSeries(client apitest.Client, id uuid.UUID) apitest.Response {
	return client.Put("/series/"+id.String(), api.SeriesUpdate{ExpectedVersion: 1, IsArchived: true, DefaultForBranchIds: []uuid.UUID{}})
}

func listSeries(client apitest.Client) []api.Series {
	return apitest.DecodeBody[api.SeriesList](client.Get("/series")).Items
}

func TestAShortPrefixIsUpperCasedAndPadded(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, "B002027000000001", server.CreateSeries(api.SeriesKindEArchive, "b").NextNumber)
}

func TestAPrefixIsOneToThreeASCIILettersOrDigits(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for prefix, expectedCode := range map[string]api.FieldErrorCode{
		"":     api.FieldErrorCodeRequired,
		"ABCD": api.FieldErrorCodeTooLong,
		"ŞB":   api.FieldErrorCodeInvalid,
		"A-1":  api.FieldErrorCodeInvalid,
	} {
		postSeries(server, api.SeriesKindEArchive, prefix).RequireFieldError("prefix", expectedCode)
	}
}

func TestTheTwoInvoiceKindsCannotShareAPrefix(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateSeries(api.SeriesKindEArchive, "B")

	postSeries(server, api.SeriesKindEInvoice, "B00").RequireFieldError("prefix", api.FieldErrorCodeDuplicate)
}

func TestDifferentDocumentTypesCanShareAPrefix(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateSeries(api.SeriesKindEArchive, "B")

	postSeries(server, api.SeriesKindDispatch, "B").RequireSuccess()
}

func TestANewDefaultReplacesThePreviousOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	branchID := server.Shop.Branches[0].ID
	server.CreateSeries(api.SeriesKindEArchive, "AAA", branchID)

	server.CreateSeries(api.SeriesKindEArchive, "BBB", branchID)

	items := listSeries(server.Staff)
	assert.Empty(t, items[0].DefaultForBranchIds)
	assert.Equal(t, []uuid.UUID{branchID}, items[1].DefaultForBranchIds)
}

func TestAnUpdateKeepsTheDefaultsOfOtherManagersBranches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	created := server.CreateSeries(api.SeriesKindEArchive, "KPC", server.Shop.Branches[0].ID, server.Shop.Branches[2].ID)
	request := api.SeriesUpdate{ExpectedVersion: 1, DefaultForBranchIds: []uuid.UUID{}}

	server.OtherBranchManager.Put("/series/"+created.ID.String(), request).RequireSuccess()

	assert.Equal(t, []uuid.UUID{server.Shop.Branches[0].ID}, listSeries(server.Manager)[0].DefaultForBranchIds)
}

func TestABranchDefaultCannotBeArchived(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	created := server.CreateSeries(api.SeriesKindEArchive, "KPC", server.Shop.Branches[0].ID)

	archiveSeries(server.OtherBranchManager, created.ID).RequireProblem(http.StatusConflict, api.ErrorCodeSeriesIsDefault)
}
