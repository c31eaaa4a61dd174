package main

import (
	"github.com/caarlos0/env/v11"

	"miyar.app/server/internal/app"
	"miyar.app/server/internal/bank"
	"miyar.app/server/internal/kmts"
)

func configureBankFeed(dependencies *app.Dependencies) error {
	dependencies.NewBankFeed = bank.NewMysoftFeed
	return nil
}

func configureKMTS(dependencies *app.Dependencies) (err error) {
	dependencies.KMTS, err = env.ParseAs[kmts.HTTPClient]()
	return err
}
