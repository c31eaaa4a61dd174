package auth

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/httpserver"
)

// Handler serves the operations of api/auth.yaml and api/passwords.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) SendCode(ctx context.Context, request api.SendCodeRequestObject) (api.SendCodeResponseObject, error) {
	challenge, err := h.Service.RequestCode(ctx, access.GetActor(ctx), *request.Body, httpserver.GetClientNetwork(ctx))
	return api.SendCode200JSONResponse(challenge), err
}

func (h Handler) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	result, err := h.Service.VerifyCode(ctx, access.GetActor(ctx), *request.Body)
	return api.VerifyCode200JSONResponse(result), err
}

func (h Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Service.SignOut(ctx, access.GetActor(ctx))
}

func (h Handler) SignInWithPassword(ctx context.Context, request api.SignInWithPasswordRequestObject) (api.SignInWithPasswordResponseObject, error) {
	token, err := h.Service.SignInWithPassword(ctx, *request.Body, httpserver.GetClientNetwork(ctx))
	return api.SignInWithPassword200JSONResponse{Token: token}, err
}

func (h Handler) GetPasswordStatus(ctx context.Context, _ api.GetPasswordStatusRequestObject) (api.GetPasswordStatusResponseObject, error) {
	status, err := h.Service.GetPasswordStatus(ctx, access.GetActor(ctx))
	return api.GetPasswordStatus200JSONResponse(status), err
}

func (h Handler) SetPassword(ctx context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	return api.SetPassword204Response{}, h.Service.SetPassword(ctx, access.GetActor(ctx), *request.Body)
}
