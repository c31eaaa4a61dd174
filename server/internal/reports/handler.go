package reports

import (
	"bytes"
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/reports.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) GetMonthlyReport(ctx context.Context, request api.GetMonthlyReportRequestObject) (api.GetMonthlyReportResponseObject, error) {
	report, err := h.Service.GetReport(ctx, access.GetActor(ctx), request.Month)
	return api.GetMonthlyReport200JSONResponse(report), err
}

func (h Handler) DownloadMonthlyReport(ctx context.Context, request api.DownloadMonthlyReportRequestObject) (api.DownloadMonthlyReportResponseObject, error) {
	content, err := h.Service.DownloadReport(ctx, access.GetActor(ctx), request.Month)
	return api.DownloadMonthlyReport200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		Body: bytes.NewReader(content), ContentLength: int64(len(content)),
	}, err
}

func (h Handler) EmailMonthlyReport(ctx context.Context, request api.EmailMonthlyReportRequestObject) (api.EmailMonthlyReportResponseObject, error) {
	return api.EmailMonthlyReport204Response{}, h.Service.EmailReport(ctx, access.GetActor(ctx), request.Month, request.Body.Email)
}
