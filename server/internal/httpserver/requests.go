package httpserver

import (
	"context"
	"io"
	"net/http"
	"slices"
	"strings"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/validation"
)

// dropEmptyQueryValues treats a parameter with no value, as in `?account=`, as absent.
func dropEmptyQueryValues(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		parameters := slices.DeleteFunc(strings.Split(r.URL.RawQuery, "&"), func(parameter string) bool {
			_, value, _ := strings.Cut(parameter, "=")
			return value == ""
		})
		r.URL.RawQuery = strings.Join(parameters, "&")
		next.ServeHTTP(w, r)
	})
}

// validateRequests checks the parameters and the body of every request against their tags.
func validateRequests(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		if err := validation.CheckStruct(request); err != nil {
			return nil, err
		}
		return next(ctx, w, r, request)
	}
}

// ReadBody returns a raw request body, whose size the operation's policy already limits.
func ReadBody(body io.Reader) ([]byte, error) {
	content, err := io.ReadAll(body)
	if err != nil {
		return nil, problem.New(problem.Invalid, api.ErrorCodeMalformedRequest, "body is incomplete").WithCause(err)
	}
	return content, nil
}
