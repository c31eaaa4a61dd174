package httpserver

import (
	"cmp"
	"net/http"
	"strings"
	"sync"

	"github.com/go-chi/chi/v5"
	"github.com/samber/lo"
	"go.yaml.in/yaml/v3"

	"miyar.app/server"
	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
)

const defaultMaxBodyBytes = 1 << 20

// policy is what an operation declares in the OpenAPI document.
type policy struct {
	// Access is public, staff or manager. Any other value is treated as manager.
	Access       string `yaml:"x-access"`
	MaxBodyBytes int64  `yaml:"x-max-body-bytes"`
}

// loadPolicies returns the policies by path pattern and lower-case method.
var loadPolicies = sync.OnceValue(func() map[string]map[string]policy {
	var document struct {
		Paths map[string]map[string]policy `yaml:"paths"`
	}
	lo.Must0(yaml.Unmarshal(server.OpenAPI, &document))
	return document.Paths
})

// enforcePolicy checks the role and the body size before the body is read.
func enforcePolicy(authenticator Authenticator, problems problemWriter) api.MiddlewareFunc {
	policies := loadPolicies()
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			operationPolicy := policies[chi.RouteContext(r.Context()).RoutePattern()][strings.ToLower(r.Method)]
			actor, err := authorizeRequest(r, authenticator, operationPolicy.Access)
			if err != nil {
				problems.writeError(w, r, err)
				return
			}
			maxBodyBytes := cmp.Or(operationPolicy.MaxBodyBytes, defaultMaxBodyBytes)
			if r.ContentLength > maxBodyBytes {
				problems.writeError(w, r, &http.MaxBytesError{Limit: maxBodyBytes})
				return
			}
			r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
			next.ServeHTTP(w, r.WithContext(access.WithActor(r.Context(), actor)))
		})
	}
}

func authorizeRequest(r *http.Request, authenticator Authenticator, requiredAccess string) (access.Actor, error) {
	token, _ := strings.CutPrefix(r.Header.Get("Authorization"), "Bearer ")
	actor, err := authenticator.AuthenticateToken(r.Context(), token)
	switch {
	case requiredAccess == "public" && problem.HasCode(err, api.ErrorCodeUnauthenticated):
		return access.Actor{}, nil
	case err != nil:
		return access.Actor{}, err
	case requiredAccess == "public", requiredAccess == "staff", actor.IsManager():
		return actor, nil
	default:
		return access.Actor{}, problem.New(problem.Forbidden, api.ErrorCodeManagerRequired,
			"operation needs role manager, user has role %s", actor.Role)
	}
}
