package httpserver_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/app"
	"miyar.app/server/test/apitest"
)

func TestMalformedBodyIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, body := range []string{"", "{", "[]", `{"id": 1}`} {
		server.Staff.Post("/verifications", []byte(body)).RequireProblem(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
	}
}

func TestJSONBodyOverOneMebibyteIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Staff.Post("/verifications", make([]byte, 1<<20+1))

	response.RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestInvalidQueryParameterIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Staff.Get("/verifications?limit=0").RequireFieldError("limit", api.FieldErrorCodeTooSmall)
	server.Staff.Get("/verifications?cursor=abc").RequireFieldError("cursor", api.FieldErrorCodeInvalid)
	server.Staff.Get("/verifications?search=%00").RequireFieldError("search", api.FieldErrorCodeInvalid)
}

func TestUnknownPathIsAProblem(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Anonymous.Get("/dev/logins").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestResponsesAreNotCacheable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, "no-store", server.Staff.Get("/me").Header.Get("Cache-Control"))
}

func TestRequestLogOmitsTheQuery(t *testing.T) {
	t.Parallel()
	var log bytes.Buffer
	server := apitest.NewServer(t, func(d *app.Dependencies) { d.Logger = slog.New(slog.NewTextHandler(&log, nil)) })

	server.Staff.Get("/verifications?search=cetinkaya")

	assert.Contains(t, log.String(), "route=/verifications")
	assert.NotContains(t, log.String(), "cetinkaya")
}
