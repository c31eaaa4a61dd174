package apitest

import (
	"github.com/stretchr/testify/require"

	"miyar.app/server/test/fixture"
)

// ConnectIntegrator connects the server's shop to Fakes.Mysoft.
func (s *Server) ConnectIntegrator() {
	s.t.Helper()
	require.NoError(s.t, fixture.ConnectIntegrator(s.t.Context(), s.Services, s.Shop))
}
