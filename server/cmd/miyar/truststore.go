package main

import (
	"os"

	"miyar.app/server/internal/app"
	"miyar.app/server/internal/icao"
)

func configureTrustStore(dependencies *app.Dependencies) (err error) {
	dependencies.TrustStore, err = parseVariable("CSCA_DIRECTORY", func(directory string) (icao.TrustStore, error) {
		return icao.LoadTrustStore(os.DirFS(directory), icao.IDCardRoots)
	})
	return err
}
