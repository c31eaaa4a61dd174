package verifications_test

import (
	"bytes"
	"errors"
	"image"
	"image/png"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/verifications"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

var (
	cardPhoto     = fixture.DrawCardFront(fixture.NewIdentity())
	cardPhotoHash = verifications.ComputeFileHash(cardPhoto)
)

func TestAttachedPhotoIsDownloadedUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification(func(r *api.NewVerification) {
		uploadFile(server.Staff, r.ID, api.FileKindCardFront, cardPhoto).RequireSuccess()
		r.Fields.Images = &api.IdentityImages{CardFront: &cardPhotoHash}
	})

	response := server.Staff.Get(formatFilePath(verification.ID, api.FileKindCardFront, cardPhotoHash))

	assert.Equal(t, cardPhoto, response.Body)
}

func TestStoredObjectIsEncrypted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	uploadFile(server.Staff, uuid.New(), api.FileKindCardFront, cardPhoto).RequireSuccess()

	stored := lo.Must(server.Fakes.Objects.GetObject(t.Context(), listObjectKeys(server)[0]))
	assert.False(t, bytes.Contains(stored, cardPhoto[:32]))
}

func TestInvalidUploadIsRejectedWithoutAWrite(t *testing.T) {
	t.Parallel()
	var oversizedImage bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	require.NoError(t, encoder.Encode(&oversizedImage, image.NewGray(image.Rect(0, 0, 5001, 5000))))
	cases := map[string]struct {
		kind           api.FileKind
		content        []byte
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		"text":           {api.FileKindCardFront, []byte("not an image"), http.StatusBadRequest, api.ErrorCodeImageInvalid},
		"truncated JPEG": {api.FileKindCardFront, cardPhoto[:2000], http.StatusBadRequest, api.ErrorCodeImageInvalid},
		"JPEG signature": {api.FileKindSignature, cardPhoto, http.StatusBadRequest, api.ErrorCodeImageInvalid},
		"pixel limit":    {api.FileKindCardFront, oversizedImage.Bytes(), http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge},
		"byte limit":     {api.FileKindCardFront, make([]byte, 8<<20+1), http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t)

			response := uploadFile(server.Staff, uuid.New(), testCase.kind, testCase.content)

			response.RequireProblem(testCase.expectedStatus, testCase.expectedCode)
			assert.Empty(t, listObjectKeys(server))
		})
	}
}

func TestUploadMustMatchItsHash(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Staff.Put(formatFilePath(uuid.New(), api.FileKindSignature, cardPhotoHash), fixture.DrawSignature(1))

	response.RequireProblem(http.StatusBadRequest, api.ErrorCodeFileHashMismatch)
}

func TestFailedUploadCannotBeAttached(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareVerification()
	server.Fakes.Objects.SetError(errors.New("bucket is down"))
	uploadFile(server.Staff, request.ID, api.FileKindCardFront, cardPhoto).
		RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)

	request.Fields.Images = &api.IdentityImages{CardFront: &cardPhotoHash}

	server.Staff.Post("/verifications", request).RequireProblem(http.StatusConflict, api.ErrorCodeFileNotUploaded)
}

func TestLodgingCannotUploadACardImage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	hotel := server.CreateShop(fixture.ShopOptions{Sector: api.SectorLodging})

	response := uploadFile(server.NewClient(hotel.Staff.Token), uuid.New(), api.FileKindCardFront, cardPhoto)

	response.RequireProblem(http.StatusBadRequest, api.ErrorCodeIDImagesNotAllowed)
}

func TestBackOfAnOldCardIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareVerification()
	request.Fields.Identity.DocumentType, request.Fields.Identity.DocExpiry = api.IdentityDocumentTypeLegacyIDCard, nil
	request.Fields.Images = &api.IdentityImages{CardBack: &cardPhotoHash}

	server.Staff.Post("/verifications", request).RequireFieldError("fields.images.card_back", api.FieldErrorCodeInvalid)
}

func TestSyncCanBeReplayedAfterSealing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareVerification()
	request.Fields.Images = &api.IdentityImages{CardFront: &cardPhotoHash}
	syncRecord := func() api.Verification {
		uploadFile(server.Staff, request.ID, api.FileKindCardFront, cardPhoto).RequireSuccess()
		return apitest.DecodeBody[api.Verification](server.Staff.Post("/verifications", request))
	}
	server.SealVerification(syncRecord())

	assert.Equal(t, api.VerificationStatusSealed, syncRecord().Status)
}

func TestCleanupRemovesOnlyUploadsAbandonedForADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.PrepareVerification()
	saved := server.CreateVerification()
	server.Clock.AdvanceTime(24 * time.Hour)
	recent := server.PrepareVerification()

	require.NoError(t, server.Verifications.DeleteUnusedFiles(t.Context()))

	remainingIDs := apitest.QueryColumn[uuid.UUID](server, "SELECT verification_id FROM verification_files WHERE is_stored")
	assert.ElementsMatch(t, []uuid.UUID{saved.ID, recent.ID}, remainingIDs)
}
