package bulkinvoices

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/bulkinvoices.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) CreateBulkInvoice(ctx context.Context, request api.CreateBulkInvoiceRequestObject) (api.CreateBulkInvoiceResponseObject, error) {
	batch, err := h.Service.CreateBatch(ctx, access.GetActor(ctx), *request.Body)
	return api.CreateBulkInvoice201JSONResponse(batch), err
}

func (h Handler) GetBulkInvoice(ctx context.Context, request api.GetBulkInvoiceRequestObject) (api.GetBulkInvoiceResponseObject, error) {
	batch, err := h.Service.GetBatch(ctx, access.GetActor(ctx), request.ID)
	return api.GetBulkInvoice200JSONResponse(batch), err
}
