//go:build production

package production_test

import (
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"sync/atomic"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/test/deployment"
	"miyar.app/server/test/fixture"
)

// startBucketOutage makes S3_URL name a proxy that answers 503 until endOutage is called.
func startBucketOutage(t *testing.T, installation *deployment.Deployment) (endOutage func()) {
	t.Helper()
	var isAvailable atomic.Bool
	bucket := httputil.NewSingleHostReverseProxy(lo.Must(url.Parse(installation.Environment["S3_URL"])))
	proxy := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if isAvailable.Load() {
			bucket.ServeHTTP(w, r)
		} else {
			w.WriteHeader(http.StatusServiceUnavailable)
		}
	}))
	t.Cleanup(proxy.Close)
	installation.Environment["S3_URL"] = proxy.URL
	return func() { isAvailable.Store(true) }
}

func assertStartupFails(t *testing.T, installation *deployment.Deployment, expectedMessage string) {
	t.Helper()
	output, err := installation.RunCommand("serve")
	require.Error(t, err)
	assert.Contains(t, output, expectedMessage)
	assert.NotContains(t, output, "listening")
}

func testMissingMasterKeyStopsStartup(t *testing.T, installation *deployment.Deployment) {
	server, token := openShop(installation)
	installation.SaveVerification(server.NewClient(token), fixture.CustomerPhone, signature)
	installation.Environment["MASTER_KEYS"] = installation.GenerateKeys()["MASTER_KEYS"]

	assertStartupFails(t, installation, "MASTER_KEYS lacks")
}

func testRejectedBucketKeyStopsStartup(t *testing.T, installation *deployment.Deployment) {
	installation.Environment["S3_SECRET_KEY"] = "wrong"

	assertStartupFails(t, installation, "S3_BUCKET")
}

func testRejectedRedisDatabaseStopsStartup(t *testing.T, installation *deployment.Deployment) {
	installation.Environment["REDIS_URL"] += "/9999"

	assertStartupFails(t, installation, "REDIS_URL")
}

func testBucketKeyRejectedAfterAnOutageStopsServer(t *testing.T, installation *deployment.Deployment) {
	installation.Environment["S3_SECRET_KEY"] = "wrong"
	endOutage := startBucketOutage(t, installation)
	server := installation.StartServer()

	endOutage()

	assert.Equal(t, 1, server.WaitForExit())
	assert.Contains(t, server.ReadLog(), "Error: write to S3_BUCKET")
}

func testCheckCommandSucceeds(t *testing.T, installation *deployment.Deployment) {
	assert.Contains(t, installation.RequireCommand("check"), "OK")
}

func testCheckCommandFailsDuringAnOutage(t *testing.T, installation *deployment.Deployment) {
	startBucketOutage(t, installation)

	output, err := installation.RunCommand("check")

	require.Error(t, err)
	assert.Contains(t, output, "S3_BUCKET")
}
