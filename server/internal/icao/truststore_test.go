package icao_test

import (
	"crypto/sha256"
	"encoding/pem"
	"fmt"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/icao"
	"miyar.app/server/test/specimen"
)

func pinRoot(encoded []byte) []icao.PinnedRoot {
	return []icao.PinnedRoot{{Name: "test", Fingerprint: fmt.Sprintf("%x", sha256.Sum256(encoded))}}
}

func TestPinnedRootIsLoadedFromDEROrPEM(t *testing.T) {
	root := specimen.NewRoot().EncodeCertificate()
	for name, content := range map[string][]byte{
		"root.der": root,
		"root.crt": pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: root}),
	} {
		store, err := icao.LoadTrustStore(fstest.MapFS{name: {Data: content}, "..data/README": {}}, pinRoot(root))

		require.NoError(t, err)
		assert.Equal(t, icao.Verified, store.AuthenticateDocument(readGenuineCard()), name)
	}
}

func TestUnpinnedRootInTheDirectoryIsNotTrusted(t *testing.T) {
	otherRoot := specimen.Root{Name: "Other Root", Key: specimen.GetUnrelatedKey()}.EncodeCertificate()
	directory := fstest.MapFS{"pinned.der": {Data: otherRoot}, "unpinned.der": {Data: specimen.NewRoot().EncodeCertificate()}}

	store, err := icao.LoadTrustStore(directory, pinRoot(otherRoot))

	require.NoError(t, err)
	assert.Equal(t, icao.IssuerNotTrusted, store.AuthenticateDocument(readGenuineCard()))
}

func TestEachMissingIDCardRootIsNamedByItsFingerprint(t *testing.T) {
	_, err := icao.LoadTrustStore(fstest.MapFS{}, icao.IDCardRoots)

	for _, fingerprint := range []string{
		"de8f888dc72510723a70f87d6724d6419b822eaa0d141577f3a36f7838a1034b",
		"987eef6cda36a651424d5267bd32f7d2365dc29cb861e548814ed83dc685c508",
		"2408b0a9546051f1c4c80126f203da0173603e35a4bb0d1b4a4ba9316c8f8cd5",
	} {
		assert.ErrorContains(t, err, fingerprint)
	}
}
