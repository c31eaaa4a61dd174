package audit

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/audit.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) ListAuditEvents(ctx context.Context, request api.ListAuditEventsRequestObject) (api.ListAuditEventsResponseObject, error) {
	page, err := h.Service.ListEvents(ctx, access.GetActor(ctx), request.Params)
	return api.ListAuditEvents200JSONResponse(page), err
}

func (h Handler) CheckAuditLog(ctx context.Context, request api.CheckAuditLogRequestObject) (api.CheckAuditLogResponseObject, error) {
	check, err := h.Service.CheckLog(ctx, access.GetActor(ctx), request.Params.Cursor)
	return api.CheckAuditLog200JSONResponse(check), err
}
