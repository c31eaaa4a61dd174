package chip_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/icao"
	"miyar.app/server/internal/verifications"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
	"miyar.app/server/test/specimen"
)

func readStoredEvidence(t *testing.T, server *apitest.Server, actor access.Actor, verification api.Verification) api.ChipEvidence {
	t.Helper()
	record, err := server.Verifications.GetRecord(t.Context(), server.Pool, actor, verification.ID)
	require.NoError(t, err)
	content, err := server.Verifications.ReadFile(t.Context(), record, verifications.FileKindChipEvidence)
	require.NoError(t, err)
	var evidence api.ChipEvidence
	require.NoError(t, json.Unmarshal(content, &evidence))
	return evidence
}

func updateFields(server *apitest.Server, verification api.Verification) apitest.Response {
	return server.Staff.Put(formatRecordPath(verification), api.VerificationUpdate{ExpectedVersion: 1, Fields: verification.Fields})
}

func TestMethodIsNFCOnlyWithChipEvidence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, api.VerificationMethodNfc, saveEvidence(server, readGenuineCard(server)).Method)
	assert.Equal(t, api.VerificationMethodOcr, server.CreateVerification().Method)
}

func TestIdentityComesFromTheChipInsteadOfTheRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	verification := saveEvidence(server, readGenuineCard(server))

	assert.Equal(t, specimen.NewHolder(), specimen.ConvertToHolder(verification.Fields.Identity))
}

func TestPortraitComesFromTheChip(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := saveEvidence(server, readGenuineCard(server))

	response := server.Staff.Get(formatRecordPath(verification) + "/files/portrait/" + *verification.Fields.Images.Portrait)

	assert.Equal(t, specimen.DrawPortrait(), response.RequireSuccess().Body)
}

func TestClientCannotSupplyThePortraitOfACardWithoutOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	evidence := readGenuineCard(server)
	evidence.Dg2 = nil

	verification := server.CreateVerification(func(request *api.NewVerification) {
		hash, err := fixture.UploadFile(t.Context(), server.Services, server.Shop.Staff.Actor, request.ID, api.FileKindPortrait, specimen.DrawPortrait())
		require.NoError(t, err)
		request.Chip, request.Fields.Images = &evidence, &api.IdentityImages{Portrait: &hash}
	})

	assert.Nil(t, verification.Fields.Images)
}

func TestCardWithJPEG2000PortraitIsSavedWithoutAnImage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	groups := specimen.EncodeDataGroups(specimen.NewHolder())
	groups[icao.PortraitGroup] = specimen.EncodePortraitGroup([]byte("\x00\x00\x00\x0CjP  "))
	document := specimen.ReadCard(specimen.NewSigner(specimen.NewRoot()), groups, fetchChallenge(server.Staff))

	verification := saveEvidence(server, specimen.ConvertToEvidence(document))

	assert.Equal(t, api.ChipOutcomeAuthentic, verification.Chip.Outcome)
	assert.Nil(t, verification.Fields.Images)
}

func TestRawFilesAreKeptWithTheRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	evidence := readGenuineCard(server)
	verification := saveEvidence(server, evidence)
	server.Clock.AdvanceTime(2 * day)
	require.NoError(t, server.Verifications.DeleteUnusedFiles(t.Context()))

	assert.Equal(t, evidence, readStoredEvidence(t, server, server.Shop.Staff.Actor, verification))
}

func TestLodgingKeepsNeitherPortraitNorDG2(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	hotel := server.CreateShop(fixture.ShopOptions{Sector: api.SectorLodging})
	client := server.NewClient(hotel.Staff.Token)
	request, err := fixture.PrepareVerification(t.Context(), server.Services, hotel.Staff.Actor, hotel.Branches[0].ID)
	require.NoError(t, err)
	request.Chip = new(specimen.NewEvidence(specimen.NewHolder(), fetchChallenge(client)))

	verification := apitest.DecodeBody[api.Verification](client.Post("/verifications", request))

	assert.Empty(t, readStoredEvidence(t, server, hotel.Staff.Actor, verification).Dg2)
	assert.ElementsMatch(t, []string{"signature", "chip_evidence"}, apitest.QueryColumn[string](server, "SELECT kind FROM verification_files"))
}

func TestRepeatedRequestStaysAuthentic(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareVerification()
	request.Chip = new(readGenuineCard(server))
	server.SealVerification(apitest.DecodeBody[api.Verification](server.Staff.Post("/verifications", request)))

	repeated := apitest.DecodeBody[api.Verification](server.Staff.Post("/verifications", request))

	assert.Equal(t, api.ChipOutcomeAuthentic, repeated.Chip.Outcome)
}

func TestRefusedRequestKeepsItsChallenge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareVerification()
	request.Chip, request.PhoneProof = new(readGenuineCard(server)), new("unknown")

	server.Staff.Post("/verifications", request).RequireProblem(http.StatusBadRequest, api.ErrorCodePhoneProofInvalid)

	assert.Equal(t, api.ChipOutcomeAuthentic, checkEvidence(server, *request.Chip).Outcome)
}

func TestExpiryDateOnTheChipDecidesWhetherStaffMaySave(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	holder := specimen.NewHolder()
	holder.ExpiryDate = specimen.NewDate(2026, time.September, 16)
	request := server.PrepareVerification()
	request.Chip = new(specimen.NewEvidence(holder, fetchChallenge(server.Staff)))

	server.Staff.Post("/verifications", request).RequireProblem(http.StatusForbidden, api.ErrorCodeCardExpired)
}

func TestChipFieldsCannotBeEdited(t *testing.T) {
	t.Parallel()
	for name, edit := range map[string]func(*api.VerificationFields){
		"name":        func(fields *api.VerificationFields) { fields.Identity.FirstName = "NEŞE" },
		"national ID": func(fields *api.VerificationFields) { fields.Identity.NationalID = new("10000000146") },
		"portrait":    func(fields *api.VerificationFields) { fields.Images = nil },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			verification := saveEvidence(server, readGenuineCard(server))
			edit(&verification.Fields)

			updateFields(server, verification).RequireProblem(http.StatusConflict, api.ErrorCodeChipFieldsReadOnly)
		})
	}
}

func TestEditOfOtherFieldsKeepsTheChipResult(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := saveEvidence(server, readGenuineCard(server))
	verification.Fields.Occupation, verification.Fields.Form = new("Avukat"), nil

	updated := apitest.DecodeBody[api.Verification](updateFields(server, verification))

	assert.Equal(t, verification.Chip, updated.Chip)
}

func TestListShowsAFailedOutcome(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	evidence := readGenuineCard(server)
	evidence.Signature = nil
	saveEvidence(server, evidence)

	page := apitest.DecodeBody[api.VerificationPage](server.Staff.Get("/verifications"))

	assert.Equal(t, new(api.ChipOutcomeFailed), page.Items[0].ChipOutcome)
}

func TestSealSignsTheOutcomeAndTheRawFiles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.SealVerification(saveEvidence(server, readGenuineCard(server)))
	record, err := server.Verifications.GetRecord(t.Context(), server.Pool, server.Shop.Staff.Actor, verification.ID)
	require.NoError(t, err)
	manifestJSON, err := record.DecryptManifest()
	require.NoError(t, err)

	manifest, isSigned := verifications.ParseManifest(server.Dependencies.Signer.PublicKeys, manifestJSON, record.ManifestSignature)

	require.True(t, isSigned)
	assert.Contains(t, string(manifest.Content), `"outcome":"authentic"`)
	assert.Contains(t, manifest.FileHashes, verifications.FileKindChipEvidence)
}

func TestClientCannotUploadTheEvidenceFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	content := fixture.DrawSignature(1)
	path := formatRecordPath(server.CreateVerification()) + "/files/chip_evidence/" + verifications.ComputeFileHash(content)

	server.Staff.Put(path, content).RequireFieldError("kind", api.FieldErrorCodeInvalid)
}
