package legalsettings

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/legalsettings.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) ListLegalSettings(ctx context.Context, _ api.ListLegalSettingsRequestObject) (api.ListLegalSettingsResponseObject, error) {
	settings, err := h.Service.ListSettings(ctx, access.GetActor(ctx))
	return api.ListLegalSettings200JSONResponse{Items: settings}, err
}

func (h Handler) SetLegalSetting(ctx context.Context, request api.SetLegalSettingRequestObject) (api.SetLegalSettingResponseObject, error) {
	err := h.Service.SetValue(ctx, access.GetActor(ctx), request.Name, request.EffectiveFrom.Time, request.Body.Value)
	return api.SetLegalSetting204Response{}, err
}

func (h Handler) DeleteLegalSetting(ctx context.Context, request api.DeleteLegalSettingRequestObject) (api.DeleteLegalSettingResponseObject, error) {
	return api.DeleteLegalSetting204Response{}, h.Service.DeleteValue(ctx, access.GetActor(ctx), request.Name, request.EffectiveFrom.Time)
}
