package main

import (
	"net/http"

	"github.com/caarlos0/env/v11"

	"miyar.app/server/internal/app"
	"miyar.app/server/internal/mysoft"
)

func configureMysoft(dependencies *app.Dependencies) error {
	settings, err := env.ParseAs[mysoft.Settings]()
	dependencies.Mysoft = mysoft.NewClient(settings, http.DefaultTransport)
	return err
}
