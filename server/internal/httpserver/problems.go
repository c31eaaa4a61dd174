package httpserver

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/problem"
)

// problemWriter writes errors as RFC 9457 problem details.
type problemWriter struct {
	logger *slog.Logger
}

func (p problemWriter) writeError(w http.ResponseWriter, r *http.Request, err error) {
	classified := classifyError(err)
	status := getStatus(classified.Kind)
	requestID := w.Header().Get(requestIDHeader)
	if status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		p.logger.ErrorContext(r.Context(), "request failed", "request_id", requestID, "error", err)
	}

	body := api.Problem{
		Title:     http.StatusText(status),
		Status:    status,
		Code:      classified.Code,
		Detail:    &classified.Detail,
		RequestID: &requestID,
	}
	if len(classified.Fields) > 0 {
		body.Errors = &classified.Fields
	}
	if len(classified.Params) > 0 {
		body.Params = &classified.Params
	}
	if seconds, ok := classified.Params[problem.RetryAfterParam]; ok {
		w.Header().Set("Retry-After", fmt.Sprint(seconds))
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(body); err != nil {
		p.logger.DebugContext(r.Context(), "write problem failed", "request_id", requestID, "error", err)
	}
}

// writeDecodingError reports a parameter or body that the generated code could not decode.
func (p problemWriter) writeDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	p.writeError(w, r, problem.New(problem.Invalid, api.ErrorCodeMalformedRequest, "%.200s", err.Error()).WithCause(err))
}

func (p problemWriter) recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			value := recover()
			if err, ok := value.(error); ok && errors.Is(err, http.ErrAbortHandler) {
				panic(value)
			}
			if value != nil {
				p.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

func classifyError(err error) *problem.Error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return problem.New(problem.TooLarge, api.ErrorCodeBodyTooLarge, "body exceeds %d bytes", sizeError.Limit).
			WithParam("max_megabytes", sizeError.Limit>>20)
	}
	if expected, ok := errors.AsType[*problem.Error](err); ok {
		return expected
	}
	if database.IsTransientFailure(err) || errors.Is(err, context.Canceled) {
		return problem.NewUnavailable("a dependency", err)
	}
	return problem.New(problem.Internal, api.ErrorCodeInternalError, "unexpected error; the log has it under request_id")
}

func getStatus(kind problem.Kind) int {
	switch kind {
	case problem.Invalid:
		return http.StatusBadRequest
	case problem.Unauthenticated:
		return http.StatusUnauthorized
	case problem.Forbidden:
		return http.StatusForbidden
	case problem.NotFound:
		return http.StatusNotFound
	case problem.MethodNotAllowed:
		return http.StatusMethodNotAllowed
	case problem.Conflict:
		return http.StatusConflict
	case problem.Gone:
		return http.StatusGone
	case problem.TooLarge:
		return http.StatusRequestEntityTooLarge
	case problem.RateLimited:
		return http.StatusTooManyRequests
	case problem.ProviderFailed:
		return http.StatusBadGateway
	case problem.Unavailable:
		return http.StatusServiceUnavailable
	case problem.Internal:
	}
	return http.StatusInternalServerError
}
