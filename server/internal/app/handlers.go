package app

import (
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/auth"
	"miyar.app/server/internal/chip"
	"miyar.app/server/internal/health"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/kycform"
	"miyar.app/server/internal/verifications"
)

// An embedded field is named after its type, so each Handler needs a distinct alias.
type (
	accountsHandler      = accounts.Handler
	authHandler          = auth.Handler
	chipHandler          = chip.Handler
	healthHandler        = health.Handler
	integratorHandler    = integrator.Handler
	kycFormHandler       = kycform.Handler
	verificationsHandler = verifications.Handler
)

// handlers implements the whole API from the features' handlers.
type handlers struct {
	accountsHandler
	authHandler
	chipHandler
	healthHandler
	integratorHandler
	kycFormHandler
	verificationsHandler
}

func newHandlers(d Dependencies, s Services) api.StrictServerInterface {
	return handlers{
		accountsHandler{Service: s.Accounts},
		authHandler{Service: s.Auth},
		chipHandler{Service: s.Chip},
		healthHandler{},
		integratorHandler{Service: s.Integrator},
		kycFormHandler{Pool: d.Pool},
		verificationsHandler{Service: s.Verifications},
	}
}
