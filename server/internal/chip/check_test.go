package chip_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/icao"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/specimen"
)

func TestGenuineCardIsAuthenticSinceItsChallengeWasIssued(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	check := checkEvidence(server, readGenuineCard(server))

	expected := api.ChipCheck{Outcome: api.ChipOutcomeAuthentic, Finding: api.ChipFindingVerified, ChallengeIssuedAt: &apitest.StartTime}
	assert.Equal(t, expected, check)
}

func TestClonedChipFails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	evidence := readGenuineCard(server)
	evidence.Signature = specimen.SignChallenge(specimen.GetUnrelatedKey(), evidence.Challenge)

	expected := api.ChipCheck{Outcome: api.ChipOutcomeFailed, Finding: api.ChipFindingChipSignatureInvalid}
	assert.Equal(t, expected, checkEvidence(server, evidence))
}

func TestAlteredNameFails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	evidence := readGenuineCard(server)
	evidence.Dg11 = bytes.Replace(evidence.Dg11, []byte("AY"), []byte("NE"), 1)

	expected := api.ChipCheck{Outcome: api.ChipOutcomeFailed, Finding: api.ChipFindingDataAltered}
	assert.Equal(t, expected, checkEvidence(server, evidence))
}

func TestCardOfAnotherRootHasAnUnknownIssuer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signer := specimen.NewSigner(specimen.Root{Name: "Other Root", Key: specimen.GetUnrelatedKey()})
	document := specimen.ReadCard(signer, specimen.EncodeDataGroups(specimen.NewHolder()), fetchChallenge(server.Staff))

	expected := api.ChipCheck{Outcome: api.ChipOutcomeUnknownIssuer, Finding: api.ChipFindingIssuerNotTrusted}
	assert.Equal(t, expected, checkEvidence(server, specimen.ConvertToEvidence(document)))
}

func TestCardWithoutChipKeyDoesNotProvePresence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	groups := specimen.EncodeDataGroups(specimen.NewHolder())
	delete(groups, icao.PublicKeyGroup)
	document := specimen.ReadCard(specimen.NewSigner(specimen.NewRoot()), groups, fetchChallenge(server.Staff))

	expected := api.ChipCheck{Outcome: api.ChipOutcomePresenceUnproven, Finding: api.ChipFindingActiveAuthenticationUnsupported}
	assert.Equal(t, expected, checkEvidence(server, specimen.ConvertToEvidence(document)))
}

func TestTruncatedMRZFileIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	evidence := readGenuineCard(server)
	evidence.Dg1 = evidence.Dg1[:40]

	server.Staff.Post("/chip/check", evidence).RequireProblem(http.StatusBadRequest, api.ErrorCodeChipDataInvalid)
}

func TestNationalIDWithWrongChecksumIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	holder := specimen.NewHolder()
	holder.NationalID = "12345678901"

	response := server.Staff.Post("/chip/check", specimen.NewEvidence(holder, fetchChallenge(server.Staff)))

	response.RequireProblem(http.StatusBadRequest, api.ErrorCodeChipDataInvalid)
}

func TestFileAboveTheSizeLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	evidence := readGenuineCard(server)
	evidence.Dg2 = make([]byte, 128*1024+1)

	server.Staff.Post("/chip/check", evidence).RequireFieldError("dg2", api.FieldErrorCodeTooLong)
}
