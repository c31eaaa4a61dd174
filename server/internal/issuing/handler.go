package issuing

import (
	"bytes"
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/issuing.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) CheckEinvoiceRegistration(ctx context.Context, request api.CheckEinvoiceRegistrationRequestObject) (api.CheckEinvoiceRegistrationResponseObject, error) {
	contact, err := h.Service.CheckRegistration(ctx, access.GetActor(ctx), request.ID)
	return api.CheckEinvoiceRegistration200JSONResponse(contact), err
}

func (h Handler) ConfirmSeller(ctx context.Context, request api.ConfirmSellerRequestObject) (api.ConfirmSellerResponseObject, error) {
	document, err := h.Service.ConfirmSeller(ctx, access.GetActor(ctx), request.ID, *request.Body)
	return api.ConfirmSeller200JSONResponse(document), err
}

func (h Handler) IssueDocument(ctx context.Context, request api.IssueDocumentRequestObject) (api.IssueDocumentResponseObject, error) {
	document, err := h.Service.IssueDocument(ctx, access.GetActor(ctx), request.ID, *request.Body)
	return api.IssueDocument200JSONResponse(document), err
}

func (h Handler) CancelDocument(ctx context.Context, request api.CancelDocumentRequestObject) (api.CancelDocumentResponseObject, error) {
	document, err := h.Service.CancelDocument(ctx, access.GetActor(ctx), request.ID, request.Body.Reason)
	return api.CancelDocument200JSONResponse(document), err
}

func (h Handler) DownloadDocumentPdf(ctx context.Context, request api.DownloadDocumentPdfRequestObject) (api.DownloadDocumentPdfResponseObject, error) {
	content, err := h.Service.DownloadPDF(ctx, access.GetActor(ctx), request.ID)
	return api.DownloadDocumentPdf200ApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}

func (h Handler) EmailDocument(ctx context.Context, request api.EmailDocumentRequestObject) (api.EmailDocumentResponseObject, error) {
	err := h.Service.EmailPDF(ctx, access.GetActor(ctx), request.ID, request.Body.Email)
	return api.EmailDocument204Response{}, err
}
