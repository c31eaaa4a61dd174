package sanctions

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/sanctions.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) SearchSanctions(ctx context.Context, request api.SearchSanctionsRequestObject) (api.SearchSanctionsResponseObject, error) {
	query, err := h.Service.SearchLists(ctx, access.GetActor(ctx), *request.Body)
	return api.SearchSanctions200JSONResponse(query), err
}

func (h Handler) ListSanctionsQueries(ctx context.Context, request api.ListSanctionsQueriesRequestObject) (api.ListSanctionsQueriesResponseObject, error) {
	page, err := h.Service.ListQueries(ctx, access.GetActor(ctx), request.Params)
	return api.ListSanctionsQueries200JSONResponse(page), err
}

func (h Handler) GetSanctionsQuery(ctx context.Context, request api.GetSanctionsQueryRequestObject) (api.GetSanctionsQueryResponseObject, error) {
	query, err := h.Service.GetQuery(ctx, access.GetActor(ctx), request.ID)
	return api.GetSanctionsQuery200JSONResponse(query), err
}
