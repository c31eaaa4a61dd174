package accounts

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/accounts.yaml and api/team.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := h.Service.GetProfile(ctx, access.GetActor(ctx))
	return api.GetProfile200JSONResponse(profile), err
}

func (h Handler) UpdateOrganisation(ctx context.Context, request api.UpdateOrganisationRequestObject) (api.UpdateOrganisationResponseObject, error) {
	organisation, err := h.Service.UpdateOrganisation(ctx, access.GetActor(ctx), *request.Body)
	return api.UpdateOrganisation200JSONResponse(organisation), err
}

func (h Handler) FinishSetup(ctx context.Context, _ api.FinishSetupRequestObject) (api.FinishSetupResponseObject, error) {
	return api.FinishSetup204Response{}, h.Service.FinishSetup(ctx, access.GetActor(ctx))
}

func (h Handler) CreateBranch(ctx context.Context, request api.CreateBranchRequestObject) (api.CreateBranchResponseObject, error) {
	branch, err := h.Service.CreateBranch(ctx, access.GetActor(ctx), *request.Body)
	return api.CreateBranch201JSONResponse(branch), err
}

func (h Handler) RenameBranch(ctx context.Context, request api.RenameBranchRequestObject) (api.RenameBranchResponseObject, error) {
	branch, err := h.Service.RenameBranch(ctx, access.GetActor(ctx), request.ID, request.Body.Name)
	return api.RenameBranch200JSONResponse(branch), err
}

func (h Handler) ListUsers(ctx context.Context, _ api.ListUsersRequestObject) (api.ListUsersResponseObject, error) {
	users, err := h.Service.ListUsers(ctx, access.GetActor(ctx))
	return api.ListUsers200JSONResponse{Items: users}, err
}

func (h Handler) CreateUser(ctx context.Context, request api.CreateUserRequestObject) (api.CreateUserResponseObject, error) {
	user, err := h.Service.CreateUser(ctx, access.GetActor(ctx), *request.Body)
	return api.CreateUser201JSONResponse(user), err
}

func (h Handler) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	user, err := h.Service.UpdateUser(ctx, access.GetActor(ctx), request.ID, *request.Body)
	return api.UpdateUser200JSONResponse(user), err
}

func (h Handler) ListDevices(ctx context.Context, _ api.ListDevicesRequestObject) (api.ListDevicesResponseObject, error) {
	devices, err := h.Service.ListDevices(ctx, access.GetActor(ctx))
	return api.ListDevices200JSONResponse{Items: devices}, err
}

func (h Handler) RevokeDevice(ctx context.Context, request api.RevokeDeviceRequestObject) (api.RevokeDeviceResponseObject, error) {
	return api.RevokeDevice204Response{}, h.Service.RevokeDevice(ctx, access.GetActor(ctx), request.ID)
}
