// Package health answers the probes of a load balancer.
package health

import (
	"context"

	"miyar.app/server/internal/api"
)

// Handler serves the probe operations.
type Handler struct{}

func (Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200Response{}, nil
}
