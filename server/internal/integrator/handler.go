package integrator

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/integrator.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) GetIntegrator(ctx context.Context, _ api.GetIntegratorRequestObject) (api.GetIntegratorResponseObject, error) {
	connection, err := h.Service.GetConnection(ctx, access.GetActor(ctx).OrgID)
	return api.GetIntegrator200JSONResponse(connection), err
}

func (h Handler) ConnectIntegrator(ctx context.Context, request api.ConnectIntegratorRequestObject) (api.ConnectIntegratorResponseObject, error) {
	connection, err := h.Service.ConnectAccount(ctx, access.GetActor(ctx), *request.Body)
	return api.ConnectIntegrator200JSONResponse(connection), err
}

func (h Handler) DisconnectIntegrator(ctx context.Context, _ api.DisconnectIntegratorRequestObject) (api.DisconnectIntegratorResponseObject, error) {
	return api.DisconnectIntegrator204Response{}, h.Service.DisconnectAccount(ctx, access.GetActor(ctx))
}
