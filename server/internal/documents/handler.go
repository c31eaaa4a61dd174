package documents

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/documents.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) ListDocuments(ctx context.Context, request api.ListDocumentsRequestObject) (api.ListDocumentsResponseObject, error) {
	page, err := h.Service.ListDocuments(ctx, access.GetActor(ctx), request.Params)
	return api.ListDocuments200JSONResponse(page), err
}

func (h Handler) GetDocumentSummary(ctx context.Context, request api.GetDocumentSummaryRequestObject) (api.GetDocumentSummaryResponseObject, error) {
	summary, err := h.Service.GetSummary(ctx, access.GetActor(ctx), request.Params.BranchID)
	return api.GetDocumentSummary200JSONResponse(summary), err
}

func (h Handler) CreateDocument(ctx context.Context, request api.CreateDocumentRequestObject) (api.CreateDocumentResponseObject, error) {
	document, err := h.Service.CreateDocument(ctx, access.GetActor(ctx), *request.Body)
	return api.CreateDocument201JSONResponse(document), err
}

func (h Handler) GetDocument(ctx context.Context, request api.GetDocumentRequestObject) (api.GetDocumentResponseObject, error) {
	document, err := h.Service.GetDocument(ctx, access.GetActor(ctx), request.ID)
	return api.GetDocument200JSONResponse(document), err
}

func (h Handler) UpdateDocument(ctx context.Context, request api.UpdateDocumentRequestObject) (api.UpdateDocumentResponseObject, error) {
	document, err := h.Service.UpdateDocument(ctx, access.GetActor(ctx), request.ID, *request.Body)
	return api.UpdateDocument200JSONResponse(document), err
}

func (h Handler) DeleteDocument(ctx context.Context, request api.DeleteDocumentRequestObject) (api.DeleteDocumentResponseObject, error) {
	err := h.Service.DeleteDocument(ctx, access.GetActor(ctx), request.ID, request.Params.ExpectedVersion)
	return api.DeleteDocument204Response{}, err
}
