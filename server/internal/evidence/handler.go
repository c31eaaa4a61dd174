package evidence

import (
	"bytes"
	"context"
	"io"
	"log/slog"
	"net/http"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/httpserver"
)

// Handler serves the operations of api/evidence.yaml.
type Handler struct {
	Service *Service
	Logger  *slog.Logger
}

func (h Handler) DownloadEvidence(ctx context.Context, request api.DownloadEvidenceRequestObject) (api.DownloadEvidenceResponseObject, error) {
	content, err := h.Service.ExportEvidence(ctx, access.GetActor(ctx), request.ID)
	return api.DownloadEvidence200ApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}

func (h Handler) DownloadPersonalData(ctx context.Context, request api.DownloadPersonalDataRequestObject) (api.DownloadPersonalDataResponseObject, error) {
	content, err := h.Service.ExportPersonalData(ctx, access.GetActor(ctx), request.ID)
	return api.DownloadPersonalData200ApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}

func (h Handler) GetInspectionSummary(ctx context.Context, request api.GetInspectionSummaryRequestObject) (api.GetInspectionSummaryResponseObject, error) {
	summary, err := h.Service.GetInspectionSummary(ctx, access.GetActor(ctx), request.Params)
	return api.GetInspectionSummary200JSONResponse(summary), err
}

func (h Handler) DownloadInspectionExport(ctx context.Context, request api.DownloadInspectionExportRequestObject) (api.DownloadInspectionExportResponseObject, error) {
	inspection, err := h.Service.PrepareInspection(ctx, access.GetActor(ctx), api.GetInspectionSummaryParams(request.Params))
	return zipResponse{logger: h.Logger, writeBody: func(output io.Writer) error { return inspection.WriteZIP(ctx, output) }}, err
}

// zipResponse replaces the generated response, which would append a problem to a failed stream and
// then end it normally.
type zipResponse struct {
	logger    *slog.Logger
	writeBody func(io.Writer) error
}

func (z zipResponse) VisitDownloadInspectionExportResponse(w http.ResponseWriter) error {
	httpserver.StreamResponse(w, z.logger, "application/zip", z.writeBody)
	return nil
}
