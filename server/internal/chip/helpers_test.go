package chip_test

import (
	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/specimen"
)

func fetchChallenge(client apitest.Client) []byte {
	response := client.Post("/chip/challenges", api.ChipChallengeRequest{Count: 1})
	return apitest.DecodeBody[api.ChipChallenges](response).Challenges[0]
}

func readGenuineCard(server *apitest.Server) api.ChipEvidence {
	return specimen.NewEvidence(specimen.NewHolder(), fetchChallenge(server.Staff))
}

func checkEvidence(server *apitest.Server, evidence api.ChipEvidence) api.ChipCheck {
	return apitest.DecodeBody[api.ChipCheck](server.Staff.Post("/chip/check", evidence))
}

func saveEvidence(server *apitest.Server, evidence api.ChipEvidence) api.Verification {
	return server.CreateVerification(func(request *api.NewVerification) { request.Chip = &evidence })
}

func formatRecordPath(verification api.Verification) string {
	return "/verifications/" + verification.ID.String()
}
