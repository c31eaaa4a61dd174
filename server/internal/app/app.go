// Package app wires the features together. Every entry point calls New with its own dependencies.
package app

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"miyar.app/server/internal/auth"
	"miyar.app/server/internal/bank"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/httpserver"
	"miyar.app/server/internal/icao"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/issuing"
	"miyar.app/server/internal/jobs"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/kmts"
	"miyar.app/server/internal/live"
	"miyar.app/server/internal/mail"
	"miyar.app/server/internal/mysoft"
	"miyar.app/server/internal/objectstore"
	"miyar.app/server/internal/sanctions"
	"miyar.app/server/internal/sms"
)

// Settings holds the options that have defaults. Its tags name their environment variables.
type Settings struct {
	HTTP       httpserver.Settings
	CodeLimits auth.Limits
	Sanctions  sanctions.Settings
	Issuing    issuing.Settings
}

// Dependencies is everything that differs between production, development and tests.
type Dependencies struct {
	Settings   Settings
	Logger     *slog.Logger
	Clock      clock.Clock
	Pool       *pgxpool.Pool
	Redis      asynq.RedisConnOpt
	Objects    objectstore.Store
	Keyring    *keys.Keyring
	Signer     *keys.Signer
	SessionKey keys.Key
	TrustStore icao.TrustStore

	Mail   mail.Sender
	Mysoft *mysoft.Client
	SMS    sms.Gateway

	KMTS        kmts.Client
	NewBankFeed func(*integrator.Service) bank.Feed
}

// App is one server instance. The entry point serves Handler and calls Run.
type App struct {
	Services
	Handler http.Handler
	Jobs    *jobs.Runner
	Live    *live.Hub
}

// New wires an instance. It starts no goroutine and opens no connection.
func New(dependencies Dependencies) *App {
	runner := jobs.NewRunner(dependencies.Redis, dependencies.Logger)
	services := newServices(dependencies, runner)
	hub := &live.Hub{Pool: dependencies.Pool, Authenticator: services.Auth, Logger: dependencies.Logger}
	handler := httpserver.NewRouter(newHandlers(dependencies, services), hub, services.Auth, dependencies.Settings.HTTP, dependencies.Logger)
	return &App{Services: services, Handler: handler, Jobs: runner, Live: hub}
}

// Run processes background tasks and live events until ctx is cancelled.
func (a *App) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Jobs.Run(ctx) })
	a.Live.Run(ctx)
	return group.Wait()
}

// Close releases what the instance opened. The caller owns the dependencies.
func (a *App) Close() error { return a.Jobs.Close() }
