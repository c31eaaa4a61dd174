package verifications_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func TestVerifyingAPhoneLaterKeepsTheSignature(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateVerification(omitPhone)
	draft.Fields.Phone = new(fixture.CustomerPhone)
	proof := lo.Must(server.Auth.CreatePhoneProof(t.Context(), server.Shop.OrgID, fixture.CustomerPhone))

	response := server.Staff.Put(formatPath(draft.ID), api.VerificationUpdate{ExpectedVersion: 1, Fields: draft.Fields, PhoneProof: &proof})

	assert.Equal(t, api.VerificationStatusPendingSeal, apitest.DecodeBody[api.Verification](response).Status)
}

func TestSignedFormDoesNotShowAValueAddedLater(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification(func(r *api.NewVerification) { r.Fields.Occupation = nil })
	verification.Fields.Occupation = new("Mimar")

	updated := apitest.DecodeBody[api.Verification](saveFields(server.Staff, verification))

	assert.Nil(t, updated.SignedForm.Occupation)
}

func TestChangingASignedValueCannotKeepTheSignature(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, edit := range []func(*api.VerificationFields){
		func(f *api.VerificationFields) { f.Identity.LastName = "KAYA" },
		func(f *api.VerificationFields) { f.Address = nil },
		func(f *api.VerificationFields) { f.Occupation = new("Avukat") },
		func(f *api.VerificationFields) { f.Phone = new("+905329998877") },
		func(f *api.VerificationFields) {
			f.Form.ActsForThirdParty, f.Form.ThirdPartyName = true, new("Ali Kaya")
		},
	} {
		verification := server.CreateVerification()
		edit(&verification.Fields)

		saveFields(server.Staff, verification).RequireProblem(http.StatusConflict, api.ErrorCodeSignatureOutdated)
	}
}

func TestChangedPhoneIsNoLongerVerified(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()
	verification.Fields.Phone, verification.Fields.Form = new("+905329998877"), nil

	updated := apitest.DecodeBody[api.Verification](saveFields(server.Staff, verification))

	assert.Nil(t, updated.PhoneVerifiedAt)
}

func TestUpdateOfAnOldVersionIsAConflict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()
	saveFields(server.Manager, verification).RequireSuccess()

	saveFields(server.Staff, verification).RequireProblem(http.StatusConflict, api.ErrorCodeVersionConflict)
}

func TestStaffCompleteARecordWhoseExpiredCardAManagerAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	saveFields(server.Staff, server.CreateVerification(expireCardYesterday)).RequireSuccess()
}

func TestSignedFormDoesNotShowAValueAddedBeforeTheFirstSave(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	verification := server.CreateVerification(func(r *api.NewVerification) {
		r.Fields.Form.OmittedFields = &[]api.SkippableField{api.SkippableFieldPhone}
	})

	assert.Nil(t, verification.SignedForm.Phone)
}
