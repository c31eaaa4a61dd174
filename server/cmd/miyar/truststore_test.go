package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/icao"
	"miyar.app/server/test/specimen"
)

func TestServerDoesNotStartWithoutCSCADirectory(t *testing.T) {
	t.Setenv("CSCA_DIRECTORY", "")

	_, err := loadDependencies(t.Context())

	assert.ErrorContains(t, err, "CSCA_DIRECTORY")
}

func TestServerDoesNotStartWithTheTestRootInsteadOfThePinnedRoots(t *testing.T) {
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "root.der"), specimen.NewRoot().EncodeCertificate(), 0o600))
	t.Setenv("CSCA_DIRECTORY", directory)

	_, err := loadDependencies(t.Context())

	assert.ErrorContains(t, err, icao.IDCardRoots[0].Fingerprint)
}
