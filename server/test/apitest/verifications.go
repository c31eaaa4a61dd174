package apitest

import (
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/fixture"
)

// PrepareVerification returns a complete request for the shop's first branch.
func (s *Server) PrepareVerification() api.NewVerification {
	s.t.Helper()
	request, err := fixture.PrepareVerification(s.t.Context(), s.Services, s.Shop.Manager.Actor, s.Shop.Branches[0].ID)
	require.NoError(s.t, err)
	return request
}

// CreateVerification saves a complete record as the manager, after applying each edit.
func (s *Server) CreateVerification(edits ...func(*api.NewVerification)) api.Verification {
	s.t.Helper()
	request := s.PrepareVerification()
	for _, edit := range edits {
		edit(&request)
	}
	return DecodeBody[api.Verification](s.Manager.Post("/verifications", request))
}

// SealVerification seals a record as the manager.
func (s *Server) SealVerification(verification api.Verification) api.Verification {
	s.t.Helper()
	path := "/verifications/" + verification.ID.String() + "/seal"
	return DecodeBody[api.Verification](s.Manager.Post(path, api.VersionedRequest{ExpectedVersion: verification.Version}))
}

// UsePassport is an edit that makes the customer a tourist with no national ID.
func UsePassport(request *api.NewVerification) {
	request.Fields.Identity = fixture.NewPassportIdentity()
}

// EnsureContact returns the contact of a record's customer, after creating it if there is none.
func (s *Server) EnsureContact(verification api.Verification) api.Contact {
	s.t.Helper()
	return DecodeBody[api.Contact](s.Manager.Post("/verifications/"+verification.ID.String()+"/contact", nil))
}
