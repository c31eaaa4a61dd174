package contacts

import (
	"context"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

// Handler serves the operations of api/contacts.yaml.
type Handler struct {
	Service *Service
}

func (h Handler) ListContacts(ctx context.Context, request api.ListContactsRequestObject) (api.ListContactsResponseObject, error) {
	page, err := h.Service.ListContacts(ctx, access.GetActor(ctx), request.Params)
	return api.ListContacts200JSONResponse(page), err
}

func (h Handler) CreateContact(ctx context.Context, request api.CreateContactRequestObject) (api.CreateContactResponseObject, error) {
	contact, err := h.Service.CreateContact(ctx, access.GetActor(ctx), *request.Body)
	return api.CreateContact201JSONResponse(contact), err
}

func (h Handler) GetContact(ctx context.Context, request api.GetContactRequestObject) (api.GetContactResponseObject, error) {
	contact, err := h.Service.GetContact(ctx, access.GetActor(ctx), request.ID)
	return api.GetContact200JSONResponse(contact), err
}

func (h Handler) UpdateContact(ctx context.Context, request api.UpdateContactRequestObject) (api.UpdateContactResponseObject, error) {
	contact, err := h.Service.UpdateContact(ctx, access.GetActor(ctx), request.ID, *request.Body)
	return api.UpdateContact200JSONResponse(contact), err
}

func (h Handler) DeleteContact(ctx context.Context, request api.DeleteContactRequestObject) (api.DeleteContactResponseObject, error) {
	err := h.Service.DeleteContact(ctx, access.GetActor(ctx), request.ID, request.Params.ExpectedVersion)
	return api.DeleteContact204Response{}, err
}

func (h Handler) EnsureVerificationContact(ctx context.Context, request api.EnsureVerificationContactRequestObject) (api.EnsureVerificationContactResponseObject, error) {
	contact, err := h.Service.EnsureVerificationContact(ctx, access.GetActor(ctx), request.ID)
	return api.EnsureVerificationContact200JSONResponse(contact), err
}

func (h Handler) GetCurrentAccount(ctx context.Context, request api.GetCurrentAccountRequestObject) (api.GetCurrentAccountResponseObject, error) {
	page, err := h.Service.GetCurrentAccount(ctx, access.GetActor(ctx), request.ID, request.Params)
	return api.GetCurrentAccount200JSONResponse(page), err
}

func (h Handler) CreateCustomerTransaction(ctx context.Context, request api.CreateCustomerTransactionRequestObject) (api.CreateCustomerTransactionResponseObject, error) {
	entry, err := h.Service.CreateCustomerTransaction(ctx, access.GetActor(ctx), request.ID, *request.Body)
	return api.CreateCustomerTransaction201JSONResponse(entry), err
}

func (h Handler) ReverseCustomerTransaction(ctx context.Context, request api.ReverseCustomerTransactionRequestObject) (api.ReverseCustomerTransactionResponseObject, error) {
	err := h.Service.ReverseCustomerTransaction(ctx, access.GetActor(ctx), request.ID)
	return api.ReverseCustomerTransaction204Response{}, err
}
