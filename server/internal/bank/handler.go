package bank

import (
	"context"
	"maps"
	"slices"

	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/httpserver"
	"miyar.app/server/internal/iban"
)

// Handler serves the operations of api/bank.yaml.
type Handler struct {
	Service *Service
}

func (Handler) ListBanks(context.Context, api.ListBanksRequestObject) (api.ListBanksResponseObject, error) {
	banks := lo.Map(slices.Sorted(maps.Keys(iban.BankNames)), func(code string, _ int) api.Bank {
		return api.Bank{Code: code, Name: iban.BankNames[code]}
	})
	return api.ListBanks200JSONResponse{Items: banks}, nil
}

func (h Handler) ListBankAccounts(ctx context.Context, request api.ListBankAccountsRequestObject) (api.ListBankAccountsResponseObject, error) {
	accounts, err := h.Service.ListAccounts(ctx, access.GetActor(ctx), request.Params.BranchID)
	return api.ListBankAccounts200JSONResponse(accounts), err
}

func (h Handler) CreateBankAccount(ctx context.Context, request api.CreateBankAccountRequestObject) (api.CreateBankAccountResponseObject, error) {
	account, err := h.Service.CreateAccount(ctx, access.GetActor(ctx), *request.Body)
	return api.CreateBankAccount201JSONResponse(account), err
}

func (h Handler) UpdateBankAccount(ctx context.Context, request api.UpdateBankAccountRequestObject) (api.UpdateBankAccountResponseObject, error) {
	account, err := h.Service.UpdateAccount(ctx, access.GetActor(ctx), request.ID, *request.Body)
	return api.UpdateBankAccount200JSONResponse(account), err
}

func (h Handler) DeleteBankAccount(ctx context.Context, request api.DeleteBankAccountRequestObject) (api.DeleteBankAccountResponseObject, error) {
	err := h.Service.DeleteAccount(ctx, access.GetActor(ctx), request.ID, request.Params.ExpectedVersion)
	return api.DeleteBankAccount204Response{}, err
}

func (h Handler) RefreshBankAccounts(ctx context.Context, request api.RefreshBankAccountsRequestObject) (api.RefreshBankAccountsResponseObject, error) {
	accounts, err := h.Service.RefreshAccounts(ctx, access.GetActor(ctx), request.Params.BranchID)
	return api.RefreshBankAccounts200JSONResponse(accounts), err
}

func (h Handler) AddBankQrCode(ctx context.Context, request api.AddBankQrCodeRequestObject) (api.AddBankQrCodeResponseObject, error) {
	account, err := h.Service.AddQRCode(ctx, access.GetActor(ctx), request.ID, request.Body.Payload)
	return api.AddBankQrCode200JSONResponse(account), err
}

func (h Handler) DeleteBankQrCode(ctx context.Context, request api.DeleteBankQrCodeRequestObject) (api.DeleteBankQrCodeResponseObject, error) {
	err := h.Service.DeleteQRCode(ctx, access.GetActor(ctx), request.ID, request.CodeID)
	return api.DeleteBankQrCode204Response{}, err
}

func (h Handler) ImportStatement(ctx context.Context, request api.ImportStatementRequestObject) (api.ImportStatementResponseObject, error) {
	content, err := httpserver.ReadBody(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.Service.ImportStatement(ctx, access.GetActor(ctx), request.ID, content)
	return api.ImportStatement200JSONResponse(result), err
}

func (h Handler) ListBankMovements(ctx context.Context, request api.ListBankMovementsRequestObject) (api.ListBankMovementsResponseObject, error) {
	page, err := h.Service.ListMovements(ctx, access.GetActor(ctx), request.Params)
	return api.ListBankMovements200JSONResponse(page), err
}

func (h Handler) GetBankMovementSummary(ctx context.Context, request api.GetBankMovementSummaryRequestObject) (api.GetBankMovementSummaryResponseObject, error) {
	summary, err := h.Service.GetSummary(ctx, access.GetActor(ctx), request.Params.BranchID)
	return api.GetBankMovementSummary200JSONResponse(summary), err
}

func (h Handler) SetBankMovementExemption(ctx context.Context, request api.SetBankMovementExemptionRequestObject) (api.SetBankMovementExemptionResponseObject, error) {
	err := h.Service.SetExemption(ctx, access.GetActor(ctx), *request.Body)
	return api.SetBankMovementExemption204Response{}, err
}
