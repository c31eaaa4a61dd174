package issuing

import (
	"context"

	"github.com/google/uuid"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/mysoft"
)

// CheckRegistration asks the integrator whether a contact receives e-Invoices, and stores the answer.
func (s *Service) CheckRegistration(ctx context.Context, actor access.Actor, contactID uuid.UUID) (api.Contact, error) {
	contact, err := contacts.GetContact(ctx, s.Pool, actor.OrgID, contactID)
	if err != nil {
		return api.Contact{}, err
	}
	account, err := s.Integrator.GetAccount(ctx, actor.OrgID)
	if err != nil {
		return api.Contact{}, err
	}
	if _, err := s.lookUpContact(ctx, actor.OrgID, account, contact); err != nil {
		return api.Contact{}, err
	}
	return contacts.GetContact(ctx, s.Pool, actor.OrgID, contactID)
}

func (s *Service) lookUpContact(ctx context.Context, orgID uuid.UUID, account mysoft.Account, contact api.Contact) (registration mysoft.Registration, err error) {
	if contact.TaxID != contacts.ForeignTaxID {
		if registration, err = s.Integrator.Client.LookUpTaxpayer(ctx, account, contact.TaxID); err != nil {
			return registration, integrator.ConvertError(err)
		}
	}
	_, err = contacts.SaveRegistration(ctx, s.Pool, orgID, contact.ID, registration.HasInvoiceMailbox, s.Clock.Now())
	return registration, err
}
