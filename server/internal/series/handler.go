package series

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/series.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) ListSeries(ctx context.Context, _ api.ListSeriesRequestObject) (api.ListSeriesResponseObject, error) {
	list, err := h.Service.ListSeries(ctx, access.GetActor(ctx))
	return api.ListSeries200JSONResponse(list), err
}

func (h Handler) CreateSeries(ctx context.Context, request api.CreateSeriesRequestObject) (api.CreateSeriesResponseObject, error) {
	series, err := h.Service.CreateSeries(ctx, access.GetActor(ctx), *request.Body)
	return api.CreateSeries201JSONResponse(series), err
}

func (h Handler) UpdateSeries(ctx context.Context, request api.UpdateSeriesRequestObject) (api.UpdateSeriesResponseObject, error) {
	series, err := h.Service.UpdateSeries(ctx, access.GetActor(ctx), request.ID, *request.Body)
	return api.UpdateSeries200JSONResponse(series), err
}
