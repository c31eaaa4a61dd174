// Package apitest runs the whole server in process, on a database of its own, for one test.
package apitest

import (
	"context"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/app"
	"miyar.app/server/internal/database"
	"miyar.app/server/test/fake"
	"miyar.app/server/test/fixture"
)

// StartTime is the time on a new server's clock: 8 January 2027, 12:00 in Istanbul.
var StartTime = time.Date(2027, time.January, 8, 9, 0, 0, 0, time.UTC)

// Server is a server instance with one shop.
type Server struct {
	*app.App
	Dependencies app.Dependencies
	Fakes        fixture.Fakes
	Clock        *fake.Clock
	Pool         *pgxpool.Pool
	Shop         fixture.Shop

	Anonymous, Staff, Manager, OtherBranchManager Client

	t testing.TB
}

// NewServer creates an instance. Each override changes the dependencies before they are wired.
func NewServer(t testing.TB, overrides ...func(*app.Dependencies)) *Server {
	t.Helper()
	return OpenServer(t, CreateDatabase(t), overrides...)
}

// OpenServer is NewServer on an existing database, to which it adds a shop.
func OpenServer(t testing.TB, databaseURL string, overrides ...func(*app.Dependencies)) *Server {
	t.Helper()
	pool, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)

	server := &Server{Fakes: fixture.NewFakes(t.TempDir()), Clock: fake.NewClock(StartTime), Pool: pool, t: t}
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	redis := asynq.RedisClientOpt{Addr: miniredis.RunT(t).Addr()}
	server.Dependencies = server.Fakes.BuildDependencies(pool, redis, server.Clock, logger)
	for _, override := range overrides {
		override(&server.Dependencies)
	}
	server.App = server.AddInstance()
	server.Anonymous = server.NewClient("")
	server.SelectShop(server.CreateShop(fixture.ShopOptions{}))
	return server
}

// SelectShop makes the server's clients and helpers act in another shop.
func (s *Server) SelectShop(shop fixture.Shop) {
	s.Shop = shop
	s.Staff = s.NewClient(shop.Staff.Token)
	s.Manager = s.NewClient(shop.Manager.Token)
	s.OtherBranchManager = s.NewClient(shop.OtherBranchManager.Token)
}

// AddInstance wires another instance from the server's current Dependencies.
func (s *Server) AddInstance() *app.App {
	instance := app.New(s.Dependencies)
	s.t.Cleanup(func() { assert.NoError(s.t, instance.Close()) })
	return instance
}

// CreateShop adds an organisation.
func (s *Server) CreateShop(options fixture.ShopOptions) fixture.Shop {
	s.t.Helper()
	shop, err := fixture.CreateShop(s.t.Context(), s.Services, options)
	require.NoError(s.t, err)
	return shop
}

// NewClient returns a client that sends the session token.
func (s *Server) NewClient(token string) Client { return NewClient(s.t, s.Handler, token) }

// StartJobs processes background tasks until the test ends.
func (s *Server) StartJobs() {
	var workers sync.WaitGroup
	workers.Go(func() { assert.NoError(s.t, s.Jobs.Run(s.t.Context())) })
	s.t.Cleanup(workers.Wait)
}

// ExecuteSQL runs a statement that the API offers no way to run.
func (s *Server) ExecuteSQL(statement string, args ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(context.Background(), statement, args...)
	require.NoError(s.t, err)
}

// QueryColumn returns the single column of each row of a query.
func QueryColumn[T any](server *Server, query string, args ...any) []T {
	server.t.Helper()
	rows, err := server.Pool.Query(server.t.Context(), query, args...)
	require.NoError(server.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[T])
	require.NoError(server.t, err)
	return values
}
