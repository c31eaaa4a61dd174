package objectstore_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/objectstore"
)

// proxyErrorPage is what a reverse proxy answers, with status 404, while no bucket server is registered with it.
const proxyErrorPage = "404 page not found"

func formatErrorDocument(code string) string { return "<Error><Code>" + code + "</Code></Error>" }

func newFailingStore(t *testing.T, status int, body string) objectstore.S3Store {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) { http.Error(w, body, status) }))
	t.Cleanup(server.Close)
	return lo.Must(objectstore.NewS3Store(objectstore.S3Settings{URL: server.URL, Region: "test", Bucket: "miyar", AccessKey: "key", SecretKey: "secret"}))
}

func TestInvalidBucketNameIsRefusedWithoutAConnection(t *testing.T) {
	_, err := objectstore.NewS3Store(objectstore.S3Settings{URL: "https://s3.example.com", Bucket: "s3://miyar"})

	assert.ErrorContains(t, err, "S3_BUCKET")
}

func TestNoSuchKeyIsNotFound(t *testing.T) {
	_, err := newFailingStore(t, http.StatusNotFound, formatErrorDocument("NoSuchKey")).GetObject(t.Context(), "key")

	assert.ErrorIs(t, err, objectstore.ErrNotFound)
}

func TestErrorPageOfAProxyIsNoProofThatAnObjectIsAbsent(t *testing.T) {
	_, err := newFailingStore(t, http.StatusNotFound, proxyErrorPage).GetObject(t.Context(), "key")

	require.Error(t, err)
	assert.NotErrorIs(t, err, objectstore.ErrNotFound)
}

func TestErrorPageOfAProxyIsNoProofOfADeletion(t *testing.T) {
	assert.Error(t, newFailingStore(t, http.StatusNotFound, proxyErrorPage).DeleteObject(t.Context(), "key"))
}

func TestOnlyAPermanentS3ErrorIsARejection(t *testing.T) {
	for _, response := range []struct {
		status   int
		body     string
		expected bool
	}{
		{http.StatusForbidden, formatErrorDocument("SignatureDoesNotMatch"), true},
		{http.StatusNotFound, formatErrorDocument("NoSuchBucket"), true},
		{http.StatusNotFound, proxyErrorPage, false},
		{http.StatusTooManyRequests, formatErrorDocument("SlowDown"), false},
		{http.StatusInternalServerError, formatErrorDocument("InternalError"), false},
	} {
		err := newFailingStore(t, response.status, response.body).PutObject(t.Context(), "key", []byte("content"))

		assert.Equal(t, response.expected, objectstore.IsRejection(err), response.body)
	}
}
