package health_test

import (
	"net/http"
	"testing"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func TestInstanceWithADatabaseIsReady(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).Anonymous.Get("/readyz").RequireSuccess()
}

func TestInstanceWithoutADatabaseIsLiveButNotReady(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Pool.Close()

	server.Anonymous.Get("/healthz").RequireSuccess()
	server.Anonymous.Get("/readyz").RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}
