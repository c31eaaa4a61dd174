package screening

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/screening.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) GetScreening(ctx context.Context, request api.GetScreeningRequestObject) (api.GetScreeningResponseObject, error) {
	result, err := h.Service.GetScreening(ctx, access.GetActor(ctx), request.ID)
	return api.GetScreening200JSONResponse(result), err
}

func (h Handler) DecideScreeningMatch(ctx context.Context, request api.DecideScreeningMatchRequestObject) (api.DecideScreeningMatchResponseObject, error) {
	result, err := h.Service.DecideMatch(ctx, access.GetActor(ctx), request.ID, *request.Body)
	return api.DecideScreeningMatch200JSONResponse(result), err
}

func (h Handler) ListPendingScreenings(ctx context.Context, request api.ListPendingScreeningsRequestObject) (api.ListPendingScreeningsResponseObject, error) {
	page, err := h.Service.ListPendingRecords(ctx, access.GetActor(ctx), request.Params)
	return api.ListPendingScreenings200JSONResponse(page), err
}
