package access_test

import (
	"github.com/google/uuid"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func init() {
	accessCases["ListSeries"] = func(server *apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/series", marker: server.CreateSeries(api.SeriesKindEArchive, "KPC").NextNumber}
	}
	accessCases["CreateSeries"] = func(server *apitest.Server) accessCase {
		body := api.NewSeries{ID: uuid.New(), Kind: api.SeriesKindEArchive, Prefix: "B", DefaultForBranchIds: &server.Shop.Staff.BranchIDs}
		return accessCase{path: "/series", body: body}
	}
	accessCases["UpdateSeries"] = func(server *apitest.Server) accessCase {
		series := server.CreateSeries(api.SeriesKindEArchive, "KPC")
		body := api.SeriesUpdate{ExpectedVersion: 1, DefaultForBranchIds: []uuid.UUID{}}
		return accessCase{scope: organisationScope, path: "/series/" + series.ID.String(), body: body}
	}
}
