package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/keys"
	"miyar.app/server/test/apitest"
)

// verifyEditedExport runs verify-evidence on the export of one sealed record, after applying edit.
func verifyEditedExport(t *testing.T, edit func(content []byte)) (string, error) {
	t.Helper()
	server := apitest.NewServer(t)
	server.SealVerification(server.CreateVerification())
	content := server.Manager.Get("/inspection-export/file" + apitest.TodayQuery).RequireSuccess().Body
	edit(content)
	path := filepath.Join(t.TempDir(), "export.zip")
	require.NoError(t, os.WriteFile(path, content, 0o600))

	t.Setenv("DATABASE_URL", "")
	return executeCommand(t, "verify-evidence", path, "--public-keys", keys.FormatKey(server.Dependencies.Signer.PublicKeys[0]))
}

func TestVerifyEvidenceAcceptsAnExportWithOnlyThePublicKey(t *testing.T) {
	output, err := verifyEditedExport(t, func([]byte) {})

	require.NoError(t, err)
	assert.Contains(t, output, "OK: 1 records (1 sealed) of Örnek Kuyumculuk")
}

func TestVerifyEvidenceFailsAndNamesTheAlteredItem(t *testing.T) {
	output, err := verifyEditedExport(t, func(content []byte) { content[1000] ^= 1 })

	require.Error(t, err)
	assert.Equal(t, "\"kayitlar/00001-gulsah-cetinkaya.pdf\": altered\n", output)
}

// newChainedServer points the command's variables at a server and returns the digest of its head.
func newChainedServer(t *testing.T) (*apitest.Server, string) {
	t.Helper()
	server := apitest.NewServer(t)
	t.Setenv("DATABASE_URL", server.Pool.Config().ConnString())
	t.Setenv("SEAL_PUBLIC_KEYS", keys.FormatKey(server.Dependencies.Signer.PublicKeys[0]))
	return server, lo.Must(server.Audit.ExtendChain(t.Context(), server.Shop.OrgID)).Digest
}

func TestVerifyAuditLogAcceptsAnUnchangedLog(t *testing.T) {
	_, digest := newChainedServer(t)

	_, err := executeCommand(t, "verify-audit-log", digest)

	assert.NoError(t, err)
}

func TestVerifyAuditLogNamesTheAlteredBatch(t *testing.T) {
	server, _ := newChainedServer(t)
	server.ExecuteSQL("ALTER TABLE audit_events DISABLE TRIGGER USER; UPDATE audit_events SET action = 'signed_on' WHERE id = 1")

	_, err := executeCommand(t, "verify-audit-log")

	assert.ErrorContains(t, err, "batch 1 does not match")
}
