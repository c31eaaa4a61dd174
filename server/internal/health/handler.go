// Package health answers the probes of a load balancer.
package health

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
)

const readinessTimeout = 2 * time.Second

// Handler serves the probe operations.
type Handler struct {
	Pool *pgxpool.Pool
}

func (Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200Response{}, nil
}

func (h Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.Pool.Ping(ctx); err != nil {
		return nil, problem.NewUnavailable("database", err)
	}
	return api.GetReadiness200Response{}, nil
}
