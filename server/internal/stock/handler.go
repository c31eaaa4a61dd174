package stock

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/stock.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) ListProducts(ctx context.Context, request api.ListProductsRequestObject) (api.ListProductsResponseObject, error) {
	products, err := h.Service.ListProducts(ctx, access.GetActor(ctx), request.Params.BranchID)
	return api.ListProducts200JSONResponse(products), err
}

func (h Handler) CreateProduct(ctx context.Context, request api.CreateProductRequestObject) (api.CreateProductResponseObject, error) {
	product, err := h.Service.CreateProduct(ctx, access.GetActor(ctx), *request.Body)
	return api.CreateProduct201JSONResponse(product), err
}

func (h Handler) AddStarterCatalogue(ctx context.Context, _ api.AddStarterCatalogueRequestObject) (api.AddStarterCatalogueResponseObject, error) {
	err := h.Service.AddStarterCatalogue(ctx, access.GetActor(ctx))
	return api.AddStarterCatalogue204Response{}, err
}

func (h Handler) UpdateProduct(ctx context.Context, request api.UpdateProductRequestObject) (api.UpdateProductResponseObject, error) {
	product, err := h.Service.UpdateProduct(ctx, access.GetActor(ctx), request.ID, *request.Body)
	return api.UpdateProduct200JSONResponse(product), err
}

func (h Handler) ListStockMoves(ctx context.Context, request api.ListStockMovesRequestObject) (api.ListStockMovesResponseObject, error) {
	page, err := h.Service.ListStockMoves(ctx, access.GetActor(ctx), request.ID, request.Params)
	return api.ListStockMoves200JSONResponse(page), err
}

func (h Handler) CreateStockBatch(ctx context.Context, request api.CreateStockBatchRequestObject) (api.CreateStockBatchResponseObject, error) {
	batch, err := h.Service.CreateStockBatch(ctx, access.GetActor(ctx), *request.Body)
	return api.CreateStockBatch201JSONResponse(batch), err
}
