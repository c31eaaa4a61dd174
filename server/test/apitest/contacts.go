package apitest

import (
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/fixture"
)

// contactCount gives each prepared contact its own national ID.
var contactCount atomic.Int64

// PrepareContact returns a valid request with a national ID that no other contact has.
func PrepareContact() api.NewContact {
	const firstIndex = 5000
	return api.NewContact{ID: uuid.New(), Name: "Gülşah Çetinkaya", TaxID: fixture.GenerateNationalID(firstIndex + int(contactCount.Add(1)))}
}

// CreateContact saves a contact as the manager, after applying each edit.
func (s *Server) CreateContact(edits ...func(*api.NewContact)) api.Contact {
	s.t.Helper()
	request := PrepareContact()
	for _, edit := range edits {
		edit(&request)
	}
	return DecodeBody[api.Contact](s.Manager.Post("/contacts", request))
}

// PrepareCollection returns a request for a cash collection in the shop's first branch.
func (s *Server) PrepareCollection(amount string) api.NewCustomerTransaction {
	return api.NewCustomerTransaction{
		ID: uuid.New(), BranchID: s.Shop.Branches[0].ID, Kind: api.CustomerTransactionKindCollection,
		Amount: decimal.RequireFromString(amount), PaymentMethod: api.PaymentMethodCash,
	}
}

// GetBalance returns a contact's balance over all branches, without trailing zeros.
func (s *Server) GetBalance(contactID uuid.UUID) string {
	s.t.Helper()
	return DecodeBody[api.CurrentAccountPage](s.Manager.Get("/contacts/" + contactID.String() + "/account")).Balance.String()
}

// CreateRule saves a rule as the manager, under a new ID.
func (s *Server) CreateRule(request api.NewRule) api.Rule {
	s.t.Helper()
	request.ID = uuid.New()
	return DecodeBody[api.Rule](s.Manager.Post("/rules", request))
}

// CreateSeries saves a series as the manager.
func (s *Server) CreateSeries(kind api.SeriesKind, prefix string, defaultBranchIDs ...uuid.UUID) api.Series {
	s.t.Helper()
	request := api.NewSeries{ID: uuid.New(), Kind: kind, Prefix: prefix, DefaultForBranchIds: &defaultBranchIDs}
	return DecodeBody[api.Series](s.Manager.Post("/series", request))
}
