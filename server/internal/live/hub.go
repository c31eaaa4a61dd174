package live

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"miyar.app/server/internal/httpserver"
)

const (
	reconnectDelay  = time.Second
	databaseTimeout = 5 * time.Second
	// idleCheckInterval bounds how long a broken database connection can stay unnoticed.
	idleCheckInterval = 15 * time.Second
)

// Hub forwards the events of every server instance to the WebSocket clients of this one.
type Hub struct {
	Pool          *pgxpool.Pool
	Authenticator httpserver.Authenticator
	Logger        *slog.Logger

	subscriptions registry
}

// Run receives events until ctx is cancelled. Clients are connected only while it is listening, so
// none of them misses an event without reconnecting.
func (h *Hub) Run(ctx context.Context) {
	for {
		err := h.receiveEvents(ctx)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			h.Logger.WarnContext(ctx, "live event listener failed, reconnecting", "error", err)
		}
	}
}

func (h *Hub) receiveEvents(ctx context.Context) error {
	setupContext, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	// The connection is outside the pool, because it is never released.
	connection, err := pgx.ConnectConfig(setupContext, h.Pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect to database: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(setupContext, "LISTEN "+notificationChannel); err != nil {
		return fmt.Errorf("listen on channel %s: %w", notificationChannel, err)
	}

	h.subscriptions.open()
	defer h.subscriptions.close()
	for {
		if err := h.receiveEvent(ctx, connection); err != nil {
			return err
		}
	}
}

// receiveEvent distributes the next event, or checks the connection if none arrives in time.
func (h *Hub) receiveEvent(ctx context.Context, connection *pgx.Conn) error {
	waitContext, cancelWait := context.WithTimeout(ctx, idleCheckInterval)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitContext)
	if errors.Is(err, context.DeadlineExceeded) {
		pingContext, cancelPing := context.WithTimeout(ctx, databaseTimeout)
		defer cancelPing()
		return connection.Ping(pingContext)
	}
	if err != nil {
		return fmt.Errorf("wait for notification: %w", err)
	}
	var event Event
	if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
		return fmt.Errorf("decode notification: %w", err)
	}
	h.subscriptions.distributeEvent(&event)
	return nil
}
