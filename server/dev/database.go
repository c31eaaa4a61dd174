package main

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"miyar.app/server/internal/database"
)

// prepareDatabase creates the database if it is absent, migrates it and opens it.
func prepareDatabase(ctx context.Context, url string) (*pgxpool.Pool, error) {
	if err := ensureDatabase(ctx, url); err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return nil, fmt.Errorf("PostgreSQL is not usable; start it or set DATABASE_URL: %s", cause)
	}
	if err := database.Migrate(url); err != nil {
		return nil, err
	}
	return database.Open(ctx, url)
}

func ensureDatabase(ctx context.Context, url string) error {
	poolConfig, err := pgxpool.ParseConfig(url)
	if err != nil {
		return err
	}
	config := poolConfig.ConnConfig
	databaseName := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", databaseName).Scan(&exists)
	if err != nil || exists {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize()+" ENCODING 'UTF8' TEMPLATE template0")
	return err
}
