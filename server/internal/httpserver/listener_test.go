package httpserver_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/app"
	"miyar.app/server/internal/httpserver"
	"miyar.app/server/test/apitest"
)

// observedListener reports its closing, which is the first step of a shutdown.
type observedListener struct {
	net.Listener
	closed chan struct{}
}

func (l observedListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func TestShutdownFinishesTheRequestInProgress(t *testing.T) {
	t.Parallel()
	listener := observedListener{lo.Must(httpserver.OpenListener(httpserver.Settings{Address: "127.0.0.1:0"})), make(chan struct{})}
	ctx, startShutdown := context.WithCancel(t.Context())
	handler := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		startShutdown()
		<-listener.closed
		w.WriteHeader(http.StatusCreated)
	})
	result := lo.Async(func() error { return httpserver.ServeRequests(ctx, listener, handler, slog.New(slog.DiscardHandler)) })

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusCreated, response.StatusCode)
	assert.NoError(t, <-result)
}

// sendForTwoClients returns the status of a peer's second request, at one request a minute per client.
func sendForTwoClients(t *testing.T, peerAddress string) (status int) {
	t.Helper()
	server := apitest.NewServer(t, func(d *app.Dependencies) {
		d.Settings.HTTP.TrustedProxies, d.Settings.HTTP.RequestsPerMinute = []string{"192.0.2.0/24"}, 1
	})
	for _, clientAddress := range []string{"203.0.113.1", "203.0.113.2"} {
		request, recorder := httptest.NewRequest(http.MethodGet, "/healthz", nil), httptest.NewRecorder()
		request.RemoteAddr = peerAddress
		request.Header.Set("X-Forwarded-For", clientAddress)
		server.Handler.ServeHTTP(recorder, request)
		status = recorder.Code
	}
	return status
}

func TestForwardedAddressIsReadFromATrustedProxy(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusOK, sendForTwoClients(t, "192.0.2.7:40000"))
}

func TestForwardedAddressIsIgnoredFromAnyOtherPeer(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusTooManyRequests, sendForTwoClients(t, "198.51.100.7:40000"))
}
