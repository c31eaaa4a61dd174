package sanctions_test

import (
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/sanctions"
	"miyar.app/server/internal/sanctions/listfile"
	"miyar.app/server/test/apitest"
)

func replaceList(t *testing.T, server *apitest.Server, entityCount int) error {
	t.Helper()
	entities := slices.Repeat([]api.SanctionsEntity{newPerson("PRIMEROV, Ivan")}, entityCount)
	return server.Sanctions.ReplaceList(t.Context(), api.SanctionsListOfac, entities, sanctions.DefaultMaxLossPercent)
}

func TestListMayLoseAFifthOfItsEntries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, replaceList(t, server, 100))

	assert.NoError(t, replaceList(t, server, 80))
}

func TestLargerLossKeepsThePreviousVersion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, replaceList(t, server, 100))

	require.ErrorContains(t, replaceList(t, server, 79), "from 100 to 79")

	assert.Equal(t, 100, searchName(server.Staff, "Primerov").HitCount)
}

func TestUnchangedListGetsANewDateButNoNewVersion(t *testing.T) {
	t.Parallel()
	server := newServerWithList(t)
	server.Clock.AdvanceTime(time.Hour)

	server.ImportSanctionsList(api.SanctionsListOfac, newPerson("PRIMEROV, Ivan"))

	status := searchName(server.Staff, "Primerov").Lists[0]
	assert.Equal(t, 1, status.Version)
	assert.WithinDuration(t, server.Clock.Now(), status.RefreshedAt, 0)
}

func TestImportByAnotherInstanceAppliesToTheNextSearch(t *testing.T) {
	t.Parallel()
	server := newServerWithList(t)
	client := apitest.NewClient(t, server.AddInstance().Handler, server.Shop.Staff.Token)
	require.Empty(t, searchName(client, "Hamid Misali").Hits)

	server.ImportSanctionsList(api.SanctionsListOfac, newPerson("MISALI, Hamid"))

	assert.Len(t, searchName(client, "Hamid Misali").Hits, 1)
}

func TestFileNamesAreCaseInsensitive(t *testing.T) {
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "SDN.CSV"), []byte("content"), 0o600))

	files, err := sanctions.ReadDirectory(directory)

	require.NoError(t, err)
	assert.Equal(t, listfile.Files{"sdn.csv": []byte("content")}, files)
}
