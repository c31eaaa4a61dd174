package verifications

import (
	"bytes"
	"context"
	"net/http"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/httpserver"
)

// Handler serves the operations of api/verifications.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) ListVerifications(ctx context.Context, request api.ListVerificationsRequestObject) (api.ListVerificationsResponseObject, error) {
	page, err := h.Service.ListVerifications(ctx, access.GetActor(ctx), request.Params)
	return api.ListVerifications200JSONResponse(page), err
}

func (h Handler) GetVerificationSummary(ctx context.Context, request api.GetVerificationSummaryRequestObject) (api.GetVerificationSummaryResponseObject, error) {
	summary, err := h.Service.GetSummary(ctx, access.GetActor(ctx), request.Params.BranchID)
	return api.GetVerificationSummary200JSONResponse(summary), err
}

func (h Handler) CreateVerification(ctx context.Context, request api.CreateVerificationRequestObject) (api.CreateVerificationResponseObject, error) {
	verification, err := h.Service.CreateVerification(ctx, access.GetActor(ctx), *request.Body)
	return api.CreateVerification201JSONResponse(verification), err
}

func (h Handler) GetVerification(ctx context.Context, request api.GetVerificationRequestObject) (api.GetVerificationResponseObject, error) {
	verification, err := h.Service.GetVerification(ctx, access.GetActor(ctx), request.ID)
	return api.GetVerification200JSONResponse(verification), err
}

func (h Handler) UpdateVerification(ctx context.Context, request api.UpdateVerificationRequestObject) (api.UpdateVerificationResponseObject, error) {
	verification, err := h.Service.UpdateVerification(ctx, access.GetActor(ctx), request.ID, *request.Body)
	return api.UpdateVerification200JSONResponse(verification), err
}

func (h Handler) DeleteVerification(ctx context.Context, request api.DeleteVerificationRequestObject) (api.DeleteVerificationResponseObject, error) {
	err := h.Service.DeleteVerification(ctx, access.GetActor(ctx), request.ID, request.Params.ExpectedVersion)
	return api.DeleteVerification204Response{}, err
}

func (h Handler) SealVerification(ctx context.Context, request api.SealVerificationRequestObject) (api.SealVerificationResponseObject, error) {
	verification, err := h.Service.SealVerification(ctx, access.GetActor(ctx), request.ID, request.Body.ExpectedVersion)
	return api.SealVerification200JSONResponse(verification), err
}

func (h Handler) CheckSeal(ctx context.Context, request api.CheckSealRequestObject) (api.CheckSealResponseObject, error) {
	check, err := h.Service.CheckSeal(ctx, access.GetActor(ctx), request.ID)
	return api.CheckSeal200JSONResponse(check), err
}

func (h Handler) UploadVerificationFile(ctx context.Context, request api.UploadVerificationFileRequestObject) (api.UploadVerificationFileResponseObject, error) {
	content, err := httpserver.ReadBody(request.Body)
	if err != nil {
		return nil, err
	}
	file := FileID{VerificationID: request.ID, Kind: request.Kind, Hash: request.Sha256}
	return api.UploadVerificationFile204Response{}, h.Service.UploadFile(ctx, access.GetActor(ctx), file, content)
}

func (h Handler) DownloadVerificationFile(ctx context.Context, request api.DownloadVerificationFileRequestObject) (api.DownloadVerificationFileResponseObject, error) {
	file := FileID{VerificationID: request.ID, Kind: request.Kind, Hash: request.Sha256}
	content, err := h.Service.DownloadFile(ctx, access.GetActor(ctx), file)
	return api.DownloadVerificationFile200ImageResponse{
		Body:          bytes.NewReader(content),
		ContentType:   http.DetectContentType(content),
		ContentLength: int64(len(content)),
	}, err
}

func (h Handler) FindReturningCustomer(ctx context.Context, request api.FindReturningCustomerRequestObject) (api.FindReturningCustomerResponseObject, error) {
	details, err := h.Service.FindKnownDetails(ctx, access.GetActor(ctx), *request.Body)
	return api.FindReturningCustomer200JSONResponse{KnownDetails: details}, err
}
