package accounts

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/accounts.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := h.Service.GetProfile(ctx, access.GetActor(ctx))
	return api.GetProfile200JSONResponse(profile), err
}
