// Command dev runs the server on the developer's machine, with a sample shop, test logins and a
// stand-in for every outside system.
package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/hibiken/asynq"
	"golang.org/x/sync/errgroup"

	"miyar.app/server/internal/app"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/jobs"
	"miyar.app/server/test/fake"
	"miyar.app/server/test/fixture"
)

type config struct {
	DatabaseURL     string `env:"DATABASE_URL"`
	HTTPAddress     string `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	RedisURL        string `env:"REDIS_URL"`
	ObjectDirectory string `env:"OBJECT_DIRECTORY" envDefault:".objects"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if err := runServer(ctx); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	settings, err := env.ParseAs[config]()
	if err != nil {
		return err
	}
	pool, err := prepareDatabase(ctx, cmp.Or(settings.DatabaseURL, fixture.FormatLocalDatabaseURL("miyar_dev")))
	if err != nil {
		return err
	}
	defer pool.Close()
	redis, err := resolveRedis(ctx, settings.RedisURL)
	if err != nil {
		return err
	}

	fakes := fixture.NewFakes(settings.ObjectDirectory)
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	jobs.SetRedisLogger(logger)
	dependencies := fakes.BuildDependencies(pool, redis, clock.System{}, logger)
	// Every local client has the same IP address.
	dependencies.Settings.CodeLimits.LoginCodesPerIPPerHour = math.MaxInt32
	instance := app.New(dependencies)
	defer instance.Close()

	tools := devTools{dependencies: dependencies, services: instance.Services, fakes: fakes}
	if err := tools.importSampleLists(ctx); err != nil {
		return fmt.Errorf("import sample sanctions lists: %w", err)
	}
	if err := tools.prepareIntegrator(ctx); err != nil {
		return fmt.Errorf("prepare fake integrator: %w", err)
	}
	if err := tools.ensureSampleShop(ctx); err != nil {
		return fmt.Errorf("seed sample shop: %w", err)
	}

	server := &http.Server{Addr: settings.HTTPAddress, Handler: tools.newRouter(instance.Handler), ReadHeaderTimeout: 10 * time.Second}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Run(ctx) })
	group.Go(server.ListenAndServe)
	group.Go(func() error {
		<-ctx.Done()
		return server.Close()
	})
	fmt.Printf("Miyar dev server: http://%s\n", settings.HTTPAddress)
	if err := group.Wait(); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return nil
}

// resolveRedis starts an in-process Redis unless redisURL names one.
func resolveRedis(ctx context.Context, redisURL string) (asynq.RedisConnOpt, error) {
	if redisURL != "" {
		return asynq.ParseRedisURI(redisURL)
	}
	return fake.StartRedis(ctx)
}
