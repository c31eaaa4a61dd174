package apitest

import (
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
)

// StartLiveInstance serves live events from a further instance, and returns its URL.
func (s *Server) StartLiveInstance() string {
	s.t.Helper()
	instance := s.AddInstance()
	var listener sync.WaitGroup
	listener.Go(func() { instance.Live.Run(s.t.Context()) })
	s.t.Cleanup(listener.Wait)
	server := httptest.NewServer(instance.Handler)
	s.t.Cleanup(server.Close)
	// The hub closes every connection until it is listening.
	WaitUntil(s.t, func() bool {
		client := ConnectLiveClient(s.t, websocket.DefaultDialer, server.URL, s.Shop.Manager.Token)
		defer client.socket.Close()
		_, err := client.ReadEvent()
		return err == nil
	})
	return server.URL
}

// LiveClient is a WebSocket connection that has sent its token.
type LiveClient struct {
	t      testing.TB
	socket *websocket.Conn
}

// ConnectLiveClient opens the connection and sends the token.
func ConnectLiveClient(t testing.TB, dialer *websocket.Dialer, serverURL, token string) LiveClient {
	t.Helper()
	socket, response, err := dialer.DialContext(t.Context(), strings.Replace(serverURL, "http", "ws", 1)+"/live", nil)
	require.NoError(t, err)
	defer response.Body.Close()
	t.Cleanup(func() { _ = socket.Close() }) // It fails if the server has already stopped.
	require.NoError(t, socket.WriteJSON(api.SessionToken{Token: token}))
	return LiveClient{t: t, socket: socket}
}

// ReadEvent returns the next event, or the error that ended the connection.
func (c LiveClient) ReadEvent() (event api.LiveEvent, err error) {
	c.t.Helper()
	require.NoError(c.t, c.socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	err = c.socket.ReadJSON(&event)
	return event, err
}

// RequireEvent fails the test unless the next event has this type.
func (c LiveClient) RequireEvent(expectedType api.LiveEventType) api.LiveEvent {
	c.t.Helper()
	event, err := c.ReadEvent()
	require.NoError(c.t, err)
	require.Equal(c.t, expectedType, event.Type)
	return event
}

// RequireClose fails the test unless the server closes with this code before any further event.
func (c LiveClient) RequireClose(expectedCode int) {
	c.t.Helper()
	_, err := c.ReadEvent()
	require.Equal(c.t, &websocket.CloseError{Code: expectedCode}, err)
}
