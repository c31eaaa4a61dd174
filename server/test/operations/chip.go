package operations

import (
	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/specimen"
)

func init() {
	Cases["CreateChipChallenges"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/chip/challenges", Body: api.ChipChallengeRequest{Count: 1}}
	}
	Cases["CheckChip"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/chip/check", Body: specimen.NewEvidence(specimen.NewHolder(), make([]byte, 8))}
	}
}
