package keys_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/keys"
	"miyar.app/server/test/apitest"
)

var masterKeys = map[string]keys.Key{"old": keys.GenerateKey(), "new": keys.GenerateKey()}

func buildKeyring(masterKeyIDs ...string) *keys.Keyring {
	return lo.Must(keys.NewKeyring(masterKeyIDs[0], lo.PickByKeys(masterKeys, masterKeyIDs)))
}

func storeOldKeys(t *testing.T, server *apitest.Server, keyCount int) map[keys.Owner]keys.Key {
	t.Helper()
	stored := map[keys.Owner]keys.Key{}
	require.NoError(t, pgx.BeginFunc(t.Context(), server.Pool, func(tx pgx.Tx) error {
		for range keyCount {
			owner := keys.Owner{OrgID: server.Shop.OrgID, ID: uuid.New(), Purpose: "test"}
			stored[owner] = lo.Must(buildKeyring("old").EnsureKey(t.Context(), tx, owner))
		}
		return nil
	}))
	return stored
}

func TestRewrappedKeysNeedOnlyTheNewMasterKey(t *testing.T) {
	t.Parallel()
	const moreThanOneBatch = 501
	server := apitest.NewServer(t)
	stored := storeOldKeys(t, server, moreThanOneBatch)

	lo.Must(buildKeyring("new", "old").RewrapKeys(t.Context(), server.Pool))

	for owner, expected := range stored {
		require.Equal(t, expected, lo.Must(buildKeyring("new").GetKey(t.Context(), server.Pool, owner)))
	}
}

func TestSecondRewrapChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	storeOldKeys(t, server, 2)
	keyring := buildKeyring("new", "old")
	require.Equal(t, 2, lo.Must(keyring.RewrapKeys(t.Context(), server.Pool)))

	assert.Zero(t, lo.Must(keyring.RewrapKeys(t.Context(), server.Pool)))
}

func TestMissingMasterKeyIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	storeOldKeys(t, server, 1)

	assert.ErrorContains(t, buildKeyring("new").CheckMasterKeys(t.Context(), server.Pool), "[old]")
}
