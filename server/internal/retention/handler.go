package retention

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/retention.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) ListErasableVerifications(ctx context.Context, request api.ListErasableVerificationsRequestObject) (api.ListErasableVerificationsResponseObject, error) {
	page, err := h.Service.ListErasable(ctx, access.GetActor(ctx), request.Params)
	return api.ListErasableVerifications200JSONResponse(page), err
}

func (h Handler) GetRetention(ctx context.Context, request api.GetRetentionRequestObject) (api.GetRetentionResponseObject, error) {
	retention, err := h.Service.GetRetention(ctx, access.GetActor(ctx), request.ID)
	return api.GetRetention200JSONResponse(retention), err
}

func (h Handler) EraseVerification(ctx context.Context, request api.EraseVerificationRequestObject) (api.EraseVerificationResponseObject, error) {
	return api.EraseVerification204Response{}, h.Service.EraseVerification(ctx, access.GetActor(ctx), request.ID)
}
