package httpserver

import (
	"context"
	"io"
	"net/http"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/validation"
)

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
