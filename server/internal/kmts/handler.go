package kmts

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/kmts.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) GetKmtsConsent(ctx context.Context, _ api.GetKmtsConsentRequestObject) (api.GetKmtsConsentResponseObject, error) {
	consent, err := h.Service.GetConsent(ctx, access.GetActor(ctx))
	return api.GetKmtsConsent200JSONResponse(consent), err
}

func (h Handler) AcceptKmtsDisclosure(ctx context.Context, _ api.AcceptKmtsDisclosureRequestObject) (api.AcceptKmtsDisclosureResponseObject, error) {
	consent, err := h.Service.AcceptDisclosure(ctx, access.GetActor(ctx))
	return api.AcceptKmtsDisclosure200JSONResponse(consent), err
}

func (h Handler) LookUpKmtsLabel(ctx context.Context, request api.LookUpKmtsLabelRequestObject) (api.LookUpKmtsLabelResponseObject, error) {
	query, err := h.Service.LookUpLabel(ctx, access.GetActor(ctx), request.Body.Code)
	return api.LookUpKmtsLabel200JSONResponse(query), err
}

func (h Handler) ListKmtsQueries(ctx context.Context, request api.ListKmtsQueriesRequestObject) (api.ListKmtsQueriesResponseObject, error) {
	page, err := h.Service.ListQueries(ctx, access.GetActor(ctx), request.Params)
	return api.ListKmtsQueries200JSONResponse(page), err
}
