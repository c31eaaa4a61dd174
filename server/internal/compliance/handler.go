package compliance

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/compliance.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) GetContactIdentification(ctx context.Context, request api.GetContactIdentificationRequestObject) (api.GetContactIdentificationResponseObject, error) {
	identification, err := h.Service.GetIdentification(ctx, access.GetActor(ctx), request.ID)
	return api.GetContactIdentification200JSONResponse(identification), err
}

func (h Handler) LinkContactVerification(ctx context.Context, request api.LinkContactVerificationRequestObject) (api.LinkContactVerificationResponseObject, error) {
	err := h.Service.LinkVerification(ctx, access.GetActor(ctx), request.ID, request.Body.VerificationID)
	return api.LinkContactVerification204Response{}, err
}

func (h Handler) CreateBeneficialOwner(ctx context.Context, request api.CreateBeneficialOwnerRequestObject) (api.CreateBeneficialOwnerResponseObject, error) {
	return api.CreateBeneficialOwner204Response{}, h.Service.CreateOwner(ctx, access.GetActor(ctx), request.ID, *request.Body)
}

func (h Handler) DeleteBeneficialOwner(ctx context.Context, request api.DeleteBeneficialOwnerRequestObject) (api.DeleteBeneficialOwnerResponseObject, error) {
	return api.DeleteBeneficialOwner204Response{}, h.Service.DeleteOwner(ctx, access.GetActor(ctx), request.ID)
}
