package apitest

import (
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/fixture"
)

// ImportSanctionsList replaces a list with the given entries.
func (s *Server) ImportSanctionsList(list api.SanctionsList, entities ...api.SanctionsEntity) {
	s.t.Helper()
	require.NoError(s.t, fixture.ImportSanctionsList(s.t.Context(), s.Services, list, entities...))
}

// GetScreening returns a record's screening as the manager sees it.
func (s *Server) GetScreening(verification api.Verification) api.Screening {
	s.t.Helper()
	return DecodeBody[api.Screening](s.Manager.Get("/verifications/" + verification.ID.String() + "/screening"))
}

// PrepareDecision returns a decision on the record's first match.
func (s *Server) PrepareDecision(verification api.Verification, outcome api.ScreeningOutcome) api.NewScreeningDecision {
	s.t.Helper()
	result := s.GetScreening(verification)
	require.NotEmpty(s.t, result.Matches)
	return api.NewScreeningDecision{ExpectedVersion: result.Version, MatchID: result.Matches[0].ID, Outcome: outcome, Note: "Anne adı soruldu."}
}

// DecideMatch confirms or dismisses the record's first match as the manager.
func (s *Server) DecideMatch(verification api.Verification, outcome api.ScreeningOutcome) api.Screening {
	s.t.Helper()
	path := "/verifications/" + verification.ID.String() + "/screening/decisions"
	return DecodeBody[api.Screening](s.Manager.Post(path, s.PrepareDecision(verification, outcome)))
}
