package access_test

import "miyar.app/server/test/apitest"

func init() {
	accessCases["GetProfile"] = func(server *apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/me", marker: server.Shop.OrgID.String()}
	}
	accessCases["SignOut"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/auth/sign-out"}
	}
}
