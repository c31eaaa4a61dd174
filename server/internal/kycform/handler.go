package kycform

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/kycform.yaml.
type Handler struct {
	Pool *pgxpool.Pool
}

func (h Handler) GetKycForm(ctx context.Context, _ api.GetKycFormRequestObject) (api.GetKycFormResponseObject, error) {
	organisation, err := accounts.GetOrganisation(ctx, h.Pool, access.GetActor(ctx).OrgID)
	if err != nil {
		return nil, err
	}
	form := lo.Must(FindForm(CurrentVersion, organisation.Name))
	form.AsksRiskQuestions = accounts.IsObligedSector(organisation.Sector)
	return api.GetKycForm200JSONResponse(form), nil
}
