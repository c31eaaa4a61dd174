package operations

import (
	"github.com/google/uuid"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func init() {
	Cases["ListSeries"] = func(server *apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/series", Marker: server.CreateSeries(api.SeriesKindEArchive, "KPC").NextNumber}
	}
	Cases["CreateSeries"] = func(server *apitest.Server) Case {
		body := api.NewSeries{ID: uuid.New(), Kind: api.SeriesKindEArchive, Prefix: "B", DefaultForBranchIds: &server.Shop.Staff.BranchIDs}
		return Case{Path: "/series", Body: body}
	}
	Cases["UpdateSeries"] = func(server *apitest.Server) Case {
		series := server.CreateSeries(api.SeriesKindEArchive, "KPC")
		body := api.SeriesUpdate{ExpectedVersion: 1, DefaultForBranchIds: []uuid.UUID{}}
		return Case{Scope: OrganisationScope, Path: "/series/" + series.ID.String(), Body: body}
	}
}
