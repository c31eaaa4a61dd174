package verifications_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
	"miyar.app/server/test/vectors"
)

func TestMissingItemsAndStatusMatchTheSharedVectors(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	omitItem := map[api.MissingItem]func(*api.NewVerification){
		api.MissingItemPhone:      omitPhone,
		api.MissingItemSignature:  func(r *api.NewVerification) { r.Fields.Form = nil },
		api.MissingItemAddress:    func(r *api.NewVerification) { r.Fields.Address = new("  ") },
		api.MissingItemOccupation: func(r *api.NewVerification) { r.Fields.Occupation = nil },
	}
	type completenessCase struct {
		Present, Missing []api.MissingItem
		Status           api.VerificationStatus
	}
	for _, expected := range vectors.LoadCases[completenessCase](t, "rules.json", "completeness") {
		verification := server.CreateVerification(lo.Values(lo.OmitByKeys(omitItem, expected.Present))...)

		assert.Equal(t, expected.Missing, verification.Missing)
		assert.Equal(t, expected.Status, verification.Status)
	}
}

func TestInvalidFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	cases := []struct {
		field        string
		expectedCode api.FieldErrorCode
		edit         func(*api.VerificationFields)
	}{
		{"identity.national_id", api.FieldErrorCodeChecksum, func(f *api.VerificationFields) { f.Identity.NationalID = new("12345678901") }},
		{"identity.national_id", api.FieldErrorCodeRequired, func(f *api.VerificationFields) { f.Identity.NationalID = nil }},
		{"identity.first_name", api.FieldErrorCodeRequired, func(f *api.VerificationFields) { f.Identity.FirstName = " " }},
		{"identity.last_name", api.FieldErrorCodeInvalid, func(f *api.VerificationFields) { f.Identity.LastName = "A\x00" }},
		{"identity.birth_date", api.FieldErrorCodeInvalid, func(f *api.VerificationFields) { f.Identity.BirthDate = fixture.NewDate(2090, 4, 12) }},
		{"identity.doc_expiry", api.FieldErrorCodeRequired, func(f *api.VerificationFields) { f.Identity.DocExpiry = nil }},
		{"phone", api.FieldErrorCodeInvalid, func(f *api.VerificationFields) { f.Phone = new("123") }},
		{"form.form_version", api.FieldErrorCodeInvalid, func(f *api.VerificationFields) { f.Form.FormVersion = "0" }},
		{"form.third_party_name", api.FieldErrorCodeRequired, func(f *api.VerificationFields) { f.Form.ActsForThirdParty = true }},
	}
	for _, testCase := range cases {
		request := server.PrepareVerification()
		testCase.edit(&request.Fields)

		server.Staff.Post("/verifications", request).RequireFieldError("fields."+testCase.field, testCase.expectedCode)
	}
}

func TestTypedValuesAreNormalized(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	verification := server.CreateVerification(func(r *api.NewVerification) {
		r.Fields.Identity.FirstName = " GU\u0308LS\u0327AH "
		r.Fields.Identity.DocNo = "a12b 34567"
		r.Fields.Phone = new("0532 111 22 33")
	})

	assert.Equal(t, fixture.NewIdentity(), verification.Fields.Identity)
	assert.Equal(t, fixture.CustomerPhone, *verification.Fields.Phone)
}

func TestPersonalDataIsEncryptedAtRest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SealVerification(server.CreateVerification())

	stored := apitest.QueryColumn[[]byte](server, "SELECT encrypted_content || encrypted_list_fields || encrypted_manifest FROM verifications")[0]

	assert.NotContains(t, string(stored), *fixture.NewIdentity().NationalID)
	assert.NotContains(t, string(stored), fixture.NewIdentity().LastName)
}

func TestParallelReplaysStoreOneRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareVerification()

	statuses := parallel.Times(10, func(int) int { return server.Staff.Post("/verifications", request).Status })

	assert.Equal(t, slices.Repeat([]int{http.StatusCreated}, 10), statuses)
	assert.Len(t, listVerifications(server.Staff, "").Items, 1)
}

func TestSameIDWithOtherContentIsAConflict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareVerification()
	server.Staff.Post("/verifications", request).RequireSuccess()

	request.Fields.Occupation = new("Avukat")

	server.Staff.Post("/verifications", request).RequireProblem(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestPhoneWithoutAProofIsNotVerified(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	verification := server.CreateVerification(func(r *api.NewVerification) { r.PhoneProof = nil })

	assert.Equal(t, []api.MissingItem{api.MissingItemPhone}, verification.Missing)
}

func TestPhoneProofIsRejected(t *testing.T) {
	t.Parallel()
	for name, invalidateProof := range map[string]func(*apitest.Server, *api.NewVerification){
		"for another number": func(_ *apitest.Server, r *api.NewVerification) { r.Fields.Phone = new("+905329998877") },
		"after its first use": func(server *apitest.Server, r *api.NewVerification) {
			server.CreateVerification(func(first *api.NewVerification) { first.PhoneProof = r.PhoneProof })
		},
		"from another organisation": func(server *apitest.Server, r *api.NewVerification) {
			r.PhoneProof = new(lo.Must(server.Auth.CreatePhoneProof(t.Context(), uuid.New(), fixture.CustomerPhone)))
		},
	} {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t)
			request := server.PrepareVerification()
			invalidateProof(server, &request)

			server.Staff.Post("/verifications", request).RequireProblem(http.StatusBadRequest, api.ErrorCodePhoneProofInvalid)
		})
	}
}

func TestRejectedRequestKeepsItsPhoneProof(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareVerification()
	request.Fields.Images = &api.IdentityImages{CardFront: &request.Fields.Form.SignatureHash}
	server.Staff.Post("/verifications", request).RequireProblem(http.StatusConflict, api.ErrorCodeFileNotUploaded)

	request.Fields.Images = nil

	assert.NotNil(t, apitest.DecodeBody[api.Verification](server.Staff.Post("/verifications", request)).PhoneVerifiedAt)
}

func expireCardYesterday(request *api.NewVerification) {
	request.Fields.Identity.DocExpiry = new(fixture.NewDate(2027, time.January, 7))
}

func TestStaffCannotSaveAnExpiredCard(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareVerification()
	expireCardYesterday(&request)

	server.Staff.Post("/verifications", request).RequireProblem(http.StatusForbidden, api.ErrorCodeCardExpired)
}

func TestManagerSavesAnExpiredCardWithAFlag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.True(t, server.CreateVerification(expireCardYesterday).IsCardExpired)
}

func TestExpiryIsJudgedByTheCaptureDateInIstanbul(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	istanbulMidnight := time.Date(2027, time.January, 7, 21, 0, 0, 0, time.UTC)
	isExpiredAt := func(capturedAt time.Time) bool {
		return server.CreateVerification(expireCardYesterday, func(r *api.NewVerification) { r.CapturedAt = capturedAt }).IsCardExpired
	}

	assert.False(t, isExpiredAt(istanbulMidnight.Add(-time.Second)))
	assert.True(t, isExpiredAt(istanbulMidnight))
}

func TestFutureCaptureTimeCountsAsNow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	verification := server.CreateVerification(func(r *api.NewVerification) { r.CapturedAt = r.CapturedAt.Add(time.Hour) })

	assert.WithinDuration(t, apitest.StartTime, verification.CreatedAt, 0)
}
