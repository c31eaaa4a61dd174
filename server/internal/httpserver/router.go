// Package httpserver turns the API's handlers into an HTTP handler with authentication, request
// validation, limits, logging and problem responses.
package httpserver

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
)

// Authenticator resolves a session token.
type Authenticator interface {
	AuthenticateToken(ctx context.Context, token string) (access.Actor, error)
}

// NewRouter serves every operation of the OpenAPI document.
func NewRouter(handlers api.StrictServerInterface, liveHandler http.Handler, authenticator Authenticator, settings Settings, logger *slog.Logger) http.Handler {
	problems := problemWriter{logger: logger}
	router := chi.NewRouter()
	router.Use(
		assignRequestID,
		logRequests(logger),
		problems.recoverPanics,
		resolveClientIP(settings.TrustedProxies),
		dropEmptyQueryValues,
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("Strict-Transport-Security", "max-age=31536000"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
	)
	if settings.RequestsPerMinute > 0 {
		router.Use(limitRequestRate(settings.RequestsPerMinute, problems))
	}
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		problems.writeError(w, r, problem.New(problem.NotFound, api.ErrorCodeNotFound, "no operation has this path"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		problems.writeError(w, r, problem.New(problem.MethodNotAllowed, api.ErrorCodeMethodNotAllowed,
			"this path has no %s operation", r.Method))
	})
	router.Method(http.MethodGet, "/live", liveHandler)

	strictHandlers := api.NewStrictHandlerWithOptions(handlers,
		[]api.StrictMiddlewareFunc{validateRequests},
		api.StrictHTTPServerOptions{
			RequestErrorHandlerFunc:  problems.writeDecodingError,
			ResponseErrorHandlerFunc: problems.writeError,
		})
	return api.HandlerWithOptions(strictHandlers, api.ChiServerOptions{
		BaseRouter:       router,
		Middlewares:      []api.MiddlewareFunc{enforcePolicy(authenticator, problems)},
		ErrorHandlerFunc: problems.writeDecodingError,
	})
}

func resolveClientIP(trustedProxies []string) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(trustedProxies...)
}

// GetClientNetwork returns the client's IPv4 address or IPv6 /64 prefix, as a rate limit subject.
func GetClientNetwork(ctx context.Context) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
}

func limitRequestRate(requestsPerMinute int, problems problemWriter) func(http.Handler) http.Handler {
	getSubject := func(r *http.Request) (string, error) { return GetClientNetwork(r.Context()), nil }
	return httprate.LimitBy(requestsPerMinute, time.Minute, getSubject,
		httprate.WithLimitHandler(func(w http.ResponseWriter, r *http.Request) {
			problems.writeError(w, r, problem.New(problem.RateLimited, api.ErrorCodeRateLimited,
				"client exceeded %d requests per minute", requestsPerMinute).WithRetryAfter(time.Minute))
		}))
}
