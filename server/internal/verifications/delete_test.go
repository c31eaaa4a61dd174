package verifications_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/objectstore"
	"miyar.app/server/test/apitest"
)

func TestDeletionIsLoggedWithItsUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()

	deleteVerification(server, verification).RequireSuccess()

	userIDs := apitest.QueryColumn[uuid.UUID](server,
		"SELECT user_id FROM audit_events WHERE action = 'verification_deleted' AND subject_id = $1", verification.ID)
	assert.Equal(t, []uuid.UUID{server.Shop.Manager.UserID}, userIDs)
}

func TestDeletionDestroysTheDataKey(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()

	deleteVerification(server, verification).RequireSuccess()

	assert.Empty(t, apitest.QueryColumn[string](server, "SELECT purpose FROM data_keys WHERE owner_id = $1", verification.ID))
}

func TestCleanupRemovesTheFilesOfADeletedRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	deleteVerification(server, server.CreateVerification()).RequireSuccess()
	objectKey := listObjectKeys(server)[0]

	require.NoError(t, server.Verifications.DeleteUnusedFiles(t.Context()))

	_, err := server.Fakes.Objects.GetObject(t.Context(), objectKey)
	assert.ErrorIs(t, err, objectstore.ErrNotFound)
}

func TestReplayDoesNotRecreateADeletedRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareVerification()
	deleteVerification(server, apitest.DecodeBody[api.Verification](server.Staff.Post("/verifications", request))).RequireSuccess()

	server.Staff.Post("/verifications", request).RequireProblem(http.StatusGone, api.ErrorCodeVerificationDeleted)
}
