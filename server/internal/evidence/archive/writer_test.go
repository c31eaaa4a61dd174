package archive_test

import (
	"bytes"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/evidence/archive"
	"miyar.app/server/internal/keys"
)

func TestOnlyTheCompleteExportHasAnEndRecord(t *testing.T) {
	incompressiblePhoto := make([]byte, 30_000)
	lo.Must(rand.NewChaCha8([32]byte{}).Read(incompressiblePhoto))
	var content bytes.Buffer
	writer := archive.NewWriter(&content, time.Unix(0, 0))

	require.NoError(t, writer.AddOriginal("1", archive.Original{Files: map[api.FileKind][]byte{api.FileKindCardFront: incompressiblePhoto}}))
	require.NoError(t, writer.Finish(archive.Statement{}, keys.NewSigner(keys.GenerateKey(), nil)))

	assert.Equal(t, 1, bytes.Count(content.Bytes(), []byte("PK\x05\x06")))
}
