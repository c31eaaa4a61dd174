package rules

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/rules.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) ListRules(ctx context.Context, _ api.ListRulesRequestObject) (api.ListRulesResponseObject, error) {
	list, err := h.Service.ListRules(ctx, access.GetActor(ctx))
	return api.ListRules200JSONResponse(list), err
}

func (h Handler) CreateRule(ctx context.Context, request api.CreateRuleRequestObject) (api.CreateRuleResponseObject, error) {
	rule, err := h.Service.CreateRule(ctx, access.GetActor(ctx), *request.Body)
	return api.CreateRule201JSONResponse(rule), err
}

func (h Handler) UpdateRule(ctx context.Context, request api.UpdateRuleRequestObject) (api.UpdateRuleResponseObject, error) {
	rule, err := h.Service.UpdateRule(ctx, access.GetActor(ctx), request.ID, *request.Body)
	return api.UpdateRule200JSONResponse(rule), err
}

func (h Handler) DeleteRule(ctx context.Context, request api.DeleteRuleRequestObject) (api.DeleteRuleResponseObject, error) {
	err := h.Service.DeleteRule(ctx, access.GetActor(ctx), request.ID, request.Params.ExpectedVersion)
	return api.DeleteRule204Response{}, err
}
