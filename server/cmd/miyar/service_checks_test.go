package main

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/objectstore"
)

func startRejectingS3Server(t *testing.T) *httptest.Server {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		http.Error(w, "<Error><Code>NoSuchBucket</Code></Error>", http.StatusNotFound)
	}))
	t.Cleanup(server.Close)
	return server
}

func requireBucketError(t *testing.T, url string) error {
	t.Helper()
	store := lo.Must(objectstore.NewS3Store(objectstore.S3Settings{URL: url, Bucket: "miyar", AccessKey: "key", SecretKey: "secret"}))
	bucket := objectstore.CheckedStore{Store: store}
	err := bucket.CheckAccess(t.Context())
	require.ErrorContains(t, err, "S3_BUCKET")
	return err
}

func requireRedisError(t *testing.T, options asynq.RedisClientOpt) error {
	t.Helper()
	err := newRedisCheck(options)(t.Context())
	require.ErrorContains(t, err, "REDIS_URL")
	return err
}

// newScriptedCheck returns a check that gives the results in order.
func newScriptedCheck(results ...error) serviceCheck {
	return func(context.Context) (err error) {
		err, results = results[0], results[1:]
		return err
	}
}

func TestMissingBucketIsAMisconfiguration(t *testing.T) {
	assert.True(t, isMisconfiguration(requireBucketError(t, startRejectingS3Server(t).URL)))
}

func TestStoppedBucketServerIsAnOutage(t *testing.T) {
	server := startRejectingS3Server(t)
	server.Close()

	assert.False(t, isMisconfiguration(requireBucketError(t, server.URL)))
}

func TestUntrustedCertificateIsAMisconfiguration(t *testing.T) {
	server := httptest.NewTLSServer(http.NotFoundHandler())
	defer server.Close()

	assert.True(t, isMisconfiguration(requireBucketError(t, server.URL)))
}

func TestHTTPSURLOfAnHTTPServerIsAMisconfiguration(t *testing.T) {
	url := strings.Replace(startRejectingS3Server(t).URL, "http:", "https:", 1)

	assert.True(t, isMisconfiguration(requireBucketError(t, url)))
}

func TestWrongRedisPasswordIsAMisconfiguration(t *testing.T) {
	server := miniredis.RunT(t)
	server.RequireAuth("secret")

	assert.True(t, isMisconfiguration(requireRedisError(t, asynq.RedisClientOpt{Addr: server.Addr(), Password: "wrong"})))
}

func TestLoadingRedisIsAnOutage(t *testing.T) {
	server := miniredis.RunT(t)
	server.SetError("LOADING Redis is loading the dataset in memory")

	assert.False(t, isMisconfiguration(requireRedisError(t, asynq.RedisClientOpt{Addr: server.Addr()})))
}

func TestStoppedRedisIsAnOutage(t *testing.T) {
	server := miniredis.RunT(t)
	options := asynq.RedisClientOpt{Addr: server.Addr()}
	server.Close()

	assert.False(t, isMisconfiguration(requireRedisError(t, options)))
}

func TestOutageIsLoggedUntilTheCheckPasses(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var log strings.Builder

		err := waitForServices(t.Context(), slog.New(slog.NewTextHandler(&log, nil)), newScriptedCheck(assert.AnError, assert.AnError, nil))

		require.NoError(t, err)
		assert.Equal(t, 2, strings.Count(log.String(), "level=ERROR"))
	})
}

func TestOutageOfOneServiceDoesNotHideTheMisconfigurationOfAnother(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		failAlways := func(context.Context) error { return assert.AnError }

		err := waitForServices(t.Context(), slog.New(slog.DiscardHandler), failAlways, newScriptedCheck(assert.AnError, http.ErrSchemeMismatch))

		assert.ErrorIs(t, err, http.ErrSchemeMismatch)
	})
}

func TestShutdownDuringAnOutageIsNoError(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
		defer cancel()

		assert.NoError(t, waitForServices(ctx, slog.New(slog.DiscardHandler), func(context.Context) error { return assert.AnError }))
	})
}
