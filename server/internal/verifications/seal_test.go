package verifications_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/keys"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func checkSeal(server *apitest.Server, verification api.Verification) api.SealCheck {
	return apitest.DecodeBody[api.SealCheck](server.Manager.Get(formatPath(verification.ID) + "/seal"))
}

func alterStoredSignature(t *testing.T, server *apitest.Server) {
	t.Helper()
	objectKey := listObjectKeys(server)[0]
	content, err := server.Fakes.Objects.GetObject(t.Context(), objectKey)
	require.NoError(t, err)
	content[len(content)/2] ^= 1
	require.NoError(t, server.Fakes.Objects.PutObject(t.Context(), objectKey, content))
}

func TestSealReportsSealerTimeAndValidSignature(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification(func(r *api.NewVerification) { r.Fields.Address = new("A&B <Blok>") })
	server.Clock.AdvanceTime(time.Hour)

	check := checkSeal(server, server.SealVerification(verification))

	assert.Equal(t, api.SealCheck{SealedByName: "Kemal Aydın", SealedAt: server.Clock.Now(), SignatureValid: true, RecordIntact: true}, check)
}

func TestDraftCannotBeSealed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateVerification(omitPhone)

	response := server.Manager.Post(formatPath(draft.ID)+"/seal", api.VersionedRequest{ExpectedVersion: draft.Version})

	response.RequireProblem(http.StatusConflict, api.ErrorCodeVerificationIncomplete)
}

func TestSignatureAlteredBeforeSealingIsRecordedAsInvalid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()

	alterStoredSignature(t, server)

	assert.False(t, *server.SealVerification(verification).SealSignatureValid)
}

func TestSignatureAlteredAfterSealingIsReportedAsInvalid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sealed := server.SealVerification(server.CreateVerification())

	alterStoredSignature(t, server)

	assert.False(t, checkSeal(server, sealed).SignatureValid)
}

func TestUnavailableObjectStoreDoesNotSealAnInvalidSignature(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()
	server.Fakes.Objects.SetError(errors.New("bucket is down"))

	response := server.Manager.Post(formatPath(verification.ID)+"/seal", api.VersionedRequest{ExpectedVersion: verification.Version})

	response.RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestSealedRecordIsReadOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	sealed := server.SealVerification(server.CreateVerification())

	saveFields(server.Manager, sealed).RequireProblem(http.StatusConflict, api.ErrorCodeVerificationSealed)
	deleteVerification(server, sealed).RequireProblem(http.StatusConflict, api.ErrorCodeVerificationSealed)
	uploadFile(server.Manager, sealed.ID, api.FileKindSignature, fixture.DrawSignature(1)).
		RequireProblem(http.StatusConflict, api.ErrorCodeVerificationSealed)
}

func TestDatabaseRejectsChangesToASealedRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SealVerification(server.CreateVerification())

	for _, statement := range []string{"UPDATE verifications SET method = 'nfc'", "DELETE FROM verifications"} {
		_, err := server.Pool.Exec(t.Context(), statement)

		assert.ErrorContains(t, err, "immutable row")
	}
}

func TestChangeThatBypassesTheTriggerIsDetected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecuteSQL("ALTER TABLE verifications DISABLE TRIGGER protect_sealed")
	for _, assignment := range []string{
		"method = 'nfc'",
		"created_at = created_at - interval '1 day'",
		"sealed_at = sealed_at - interval '1 day'",
		"sealed_by = (SELECT id FROM users WHERE role = 'staff')",
		"encrypted_content = set_byte(encrypted_content, 40, get_byte(encrypted_content, 40) # 1)",
		"encrypted_manifest = set_byte(encrypted_manifest, 40, get_byte(encrypted_manifest, 40) # 1)",
		"manifest_signature = set_byte(manifest_signature, 0, get_byte(manifest_signature, 0) # 1)",
	} {
		sealed := server.SealVerification(server.CreateVerification())

		server.ExecuteSQL("UPDATE verifications SET "+assignment+" WHERE id = $1", sealed.ID)

		assert.False(t, checkSeal(server, sealed).RecordIntact, assignment)
	}
}

func TestSealStaysValidWhileItsPublicKeyIsConfigured(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sealed := server.SealVerification(server.CreateVerification())

	server.Verifications.Signer = keys.NewSigner(keys.GenerateKey(), server.Verifications.Signer.PublicKeys)

	assert.True(t, checkSeal(server, sealed).RecordIntact)
}

func TestSealOfAnUnknownKeyIsInvalid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sealed := server.SealVerification(server.CreateVerification())

	server.Verifications.Signer = keys.NewSigner(keys.GenerateKey(), nil)

	assert.False(t, checkSeal(server, sealed).RecordIntact)
}
