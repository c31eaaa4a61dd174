package rates

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/rates.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) GetDayRates(ctx context.Context, _ api.GetDayRatesRequestObject) (api.GetDayRatesResponseObject, error) {
	dayRates, err := h.Service.GetDayRates(ctx, access.GetActor(ctx).OrgID)
	return api.GetDayRates200JSONResponse(dayRates), err
}

func (h Handler) SetReferenceRate(ctx context.Context, request api.SetReferenceRateRequestObject) (api.SetReferenceRateResponseObject, error) {
	dayRates, err := h.Service.SetReferenceRate(ctx, access.GetActor(ctx), *request.Body)
	return api.SetReferenceRate200JSONResponse(dayRates), err
}
