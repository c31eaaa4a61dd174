package chip

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/chip.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) CreateChipChallenges(ctx context.Context, request api.CreateChipChallengesRequestObject) (api.CreateChipChallengesResponseObject, error) {
	challenges, err := h.Service.CreateChallenges(ctx, access.GetActor(ctx), request.Body.Count)
	return api.CreateChipChallenges201JSONResponse{Challenges: challenges}, err
}

func (h Handler) CheckChip(ctx context.Context, request api.CheckChipRequestObject) (api.CheckChipResponseObject, error) {
	check, err := h.Service.CheckEvidence(ctx, access.GetActor(ctx).OrgID, *request.Body)
	return api.CheckChip200JSONResponse(check), err
}
