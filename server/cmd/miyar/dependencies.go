package main

import (
	"context"
	"errors"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/hibiken/asynq"

	"miyar.app/server/internal/app"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/jobs"
	"miyar.app/server/internal/mail"
	"miyar.app/server/internal/objectstore"
)

// configurationSteps each read their own variables and set their own fields. None opens a connection.
var configurationSteps = []func(*app.Dependencies) error{
	configureBankFeed,
	configureKeys,
	configureKMTS,
	configureMail,
	configureMysoft,
	configureObjectStore,
	configureRedis,
	configureSettings,
	configureSMS,
	configureTrustStore,
}

// loadDependencies names every missing or invalid variable in one error. The caller closes the pool.
func loadDependencies(ctx context.Context) (app.Dependencies, error) {
	dependencies := app.Dependencies{Logger: slog.New(slog.NewJSONHandler(os.Stderr, nil)), Clock: clock.System{}}
	jobs.SetRedisLogger(dependencies.Logger)
	_, err := env.ParseAs[databaseSettings]()
	for _, configure := range configurationSteps {
		err = errors.Join(err, configure(&dependencies))
	}
	if err != nil {
		return app.Dependencies{}, err
	}
	dependencies.Pool, err = openDatabase(ctx)
	return dependencies, err
}

func configureSettings(dependencies *app.Dependencies) error {
	if err := env.Parse(&dependencies.Settings); err != nil {
		return err
	}
	return dependencies.Settings.HTTP.CheckTransport()
}

func configureMail(dependencies *app.Dependencies) error {
	settings, err := env.ParseAs[mail.SMTPSettings]()
	if err != nil {
		return err
	}
	dependencies.Mail, err = mail.NewSMTPSender(settings)
	return err
}

func configureObjectStore(dependencies *app.Dependencies) error {
	settings, err := env.ParseAs[objectstore.S3Settings]()
	if err != nil {
		return err
	}
	dependencies.Objects, err = objectstore.NewS3Store(settings)
	return err
}

type redisSettings struct {
	URL string `env:"REDIS_URL,notEmpty"`
}

func configureRedis(dependencies *app.Dependencies) error {
	settings, err := env.ParseAs[redisSettings]()
	if err != nil {
		return err
	}
	if dependencies.Redis, err = asynq.ParseRedisURI(settings.URL); err != nil {
		// The parser's error quotes the URL with its password.
		return errors.New("REDIS_URL is not a valid redis:// or rediss:// URL")
	}
	return nil
}
