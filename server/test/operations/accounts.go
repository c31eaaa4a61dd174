package operations

import "miyar.app/server/test/apitest"

func init() {
	Cases["GetProfile"] = func(server *apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/me", Marker: server.Shop.OrgID.String()}
	}
	Cases["SignOut"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/auth/sign-out"}
	}
}
