//go:build conformance

package icao

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// A self-signature is the only available signature of a real root.
func TestConformanceChainCheckAcceptsSignaturesOfTheRealRoots(t *testing.T) {
	directory := filepath.Join(os.Getenv("REFERENCE_DATA_DIRECTORY"), "icao", "csca", "id-card")
	store, err := LoadTrustStore(os.DirFS(directory), IDCardRoots)
	require.NoError(t, err)

	for index, root := range store.roots {
		assert.Equal(t, Verified, store.checkSigner(root, time.Time{}), IDCardRoots[index].Name)
	}
}
