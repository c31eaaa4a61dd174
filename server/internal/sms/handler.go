package sms

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/sms.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) GetSmsIntegration(ctx context.Context, _ api.GetSmsIntegrationRequestObject) (api.GetSmsIntegrationResponseObject, error) {
	integration, err := h.Service.GetIntegration(ctx, access.GetActor(ctx).OrgID)
	return api.GetSmsIntegration200JSONResponse(integration), err
}

func (h Handler) ConnectSmsAccount(ctx context.Context, request api.ConnectSmsAccountRequestObject) (api.ConnectSmsAccountResponseObject, error) {
	integration, err := h.Service.ConnectAccount(ctx, access.GetActor(ctx), *request.Body)
	return api.ConnectSmsAccount200JSONResponse(integration), err
}

func (h Handler) DisconnectSmsAccount(ctx context.Context, _ api.DisconnectSmsAccountRequestObject) (api.DisconnectSmsAccountResponseObject, error) {
	return api.DisconnectSmsAccount204Response{}, h.Service.DisconnectAccount(ctx, access.GetActor(ctx))
}

func (h Handler) TestSmsAccount(ctx context.Context, request api.TestSmsAccountRequestObject) (api.TestSmsAccountResponseObject, error) {
	return api.TestSmsAccount204Response{}, h.Service.SendTestMessage(ctx, access.GetActor(ctx), request.Body.Language)
}

func (h Handler) GetSmsBalance(ctx context.Context, _ api.GetSmsBalanceRequestObject) (api.GetSmsBalanceResponseObject, error) {
	creditCount, err := h.Service.GetBalance(ctx, access.GetActor(ctx).OrgID)
	return api.GetSmsBalance200JSONResponse{CreditCount: creditCount}, err
}
