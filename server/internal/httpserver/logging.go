package httpserver

import (
	"crypto/rand"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
)

const requestIDHeader = "X-Request-Id"

// assignRequestID ignores any ID from the client, so that no client text reaches the log.
func assignRequestID(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set(requestIDHeader, rand.Text())
		next.ServeHTTP(w, r)
	})
}

// logRequests logs the route pattern and not the URL, whose query can hold a customer's name.
func logRequests(logger *slog.Logger) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startedAt := time.Now()
			response := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			next.ServeHTTP(response, r)
			logger.InfoContext(r.Context(), "request",
				"request_id", w.Header().Get(requestIDHeader),
				"method", r.Method,
				"route", chi.RouteContext(r.Context()).RoutePattern(),
				"status", response.Status(),
				"duration_ms", time.Since(startedAt).Milliseconds())
		})
	}
}
