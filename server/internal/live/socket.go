package live

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
)

// CloseSessionEnded is the close code after which a client must not reconnect with its token.
const CloseSessionEnded = 4401

const (
	socketTimeout     = 10 * time.Second
	heartbeatInterval = 25 * time.Second
	maxMessageBytes   = 2048
)

var errEventsLost = errors.New("hub is not listening, or the client's queue is full")

// Any origin may connect, because the token is in a message and not in a cookie.
var upgrader = websocket.Upgrader{HandshakeTimeout: socketTimeout, CheckOrigin: func(*http.Request) bool { return true }}

// ServeHTTP serves the operation of api/live.yaml.
func (h *Hub) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	socket, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return // Upgrade has written the response.
	}
	defer socket.Close()

	err = h.serveClient(r.Context(), socket)
	closeCode := lo.Ternary(problem.HasCode(err, api.ErrorCodeUnauthenticated), CloseSessionEnded, websocket.CloseTryAgainLater)
	closeErr := socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketTimeout))
	h.Logger.DebugContext(r.Context(), "live connection ended", "error", errors.Join(err, closeErr))
}

// serveClient returns the reason why the connection ended.
func (h *Hub) serveClient(ctx context.Context, socket *websocket.Conn) error {
	token, err := readToken(socket)
	if err != nil {
		return err
	}
	actor, err := h.Authenticator.AuthenticateToken(ctx, token)
	if err != nil {
		return err
	}
	events, ok := h.subscriptions.addQueue(actor.OrgID)
	if !ok {
		return errEventsLost
	}
	defer h.subscriptions.removeQueue(actor.OrgID, events)

	// The client sends nothing after its token, so the next read returns when it disconnects.
	ctx, cancel := context.WithCancelCause(ctx)
	go func() {
		_, _, err := socket.NextReader()
		cancel(err)
	}()

	heartbeat := []*Event{{Type: api.LiveEventTypeHeartbeat, ID: actor.SessionID}}
	heartbeatTicks := time.Tick(heartbeatInterval)
	batch := heartbeat
	for {
		if err := h.sendEvents(ctx, socket, token, batch); err != nil {
			return err
		}
		select {
		case <-ctx.Done():
			return context.Cause(ctx)
		case <-heartbeatTicks:
			batch = heartbeat
		case event, isOpen := <-events:
			if !isOpen {
				return errEventsLost
			}
			batch = []*Event{event}
			for range len(events) {
				batch = append(batch, <-events)
			}
		}
	}
}

// sendEvents reads the session again for each batch, so a client gets no event that was committed
// after its revocation or after it lost the branch.
func (h *Hub) sendEvents(ctx context.Context, socket *websocket.Conn, token string, batch []*Event) error {
	actor, err := h.Authenticator.AuthenticateToken(ctx, token)
	if err != nil {
		return err
	}
	if err := socket.SetWriteDeadline(time.Now().Add(socketTimeout)); err != nil {
		return err
	}
	for _, event := range batch {
		if event.BranchID != uuid.Nil && actor.CheckBranch(event.BranchID) != nil {
			continue
		}
		if err := socket.WriteJSON(api.LiveEvent{Type: event.Type, ID: event.ID}); err != nil {
			return fmt.Errorf("write event: %w", err)
		}
	}
	return nil
}

func readToken(socket *websocket.Conn) (string, error) {
	socket.SetReadLimit(maxMessageBytes)
	if err := socket.SetReadDeadline(time.Now().Add(socketTimeout)); err != nil {
		return "", err
	}
	var message api.SessionToken
	if err := socket.ReadJSON(&message); err != nil {
		return "", fmt.Errorf("read token: %w", err)
	}
	return message.Token, socket.SetReadDeadline(time.Time{})
}
