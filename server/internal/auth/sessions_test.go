package auth_test

import (
	"net/http"
	"testing"
	"time"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/keys"
	"miyar.app/server/test/apitest"
)

func TestSignOutRevokesTheSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Staff.Post("/auth/sign-out", nil).RequireSuccess()

	server.Staff.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestSessionExpiresAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Clock.AdvanceTime(30 * 24 * time.Hour)

	server.Staff.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestTokenSignedWithAnotherKeyIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Auth.SessionKey = keys.GenerateKey()

	server.Staff.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestRevokedTokenDoesNotBlockSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Staff.Post("/auth/sign-out", nil).RequireSuccess()

	server.Staff.Post("/auth/otp", api.CodeRequest{Phone: server.Shop.Staff.Phone}).RequireSuccess()
}
