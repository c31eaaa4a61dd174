package access_test

import (
	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/specimen"
)

func init() {
	accessCases["CreateChipChallenges"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/chip/challenges", body: api.ChipChallengeRequest{Count: 1}}
	}
	accessCases["CheckChip"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/chip/check", body: specimen.NewEvidence(specimen.NewHolder(), make([]byte, 8))}
	}
}
