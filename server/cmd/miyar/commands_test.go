package main

import (
	"io"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/database"
	"miyar.app/server/test/apitest"
)

func executeCommand(t *testing.T, arguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	command := newRootCommand()
	command.SetArgs(arguments)
	command.SetOut(&output)
	command.SetErr(io.Discard)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func generateKeyVariables(t *testing.T) map[string]string {
	t.Helper()
	return env.ToMap(strings.Fields(lo.Must(executeCommand(t, "keys", "generate"))))
}

func createShop(t *testing.T, sector, managerPhone string) error {
	t.Helper()
	_, err := executeCommand(t, "create-organisation",
		"--name", "Işık Sarrafiye", "--sector", sector, "--manager-name", "Ayşe Işık", "--manager-phone", managerPhone)
	return err
}

func TestServeNamesEveryMissingVariable(t *testing.T) {
	names := []string{
		"DATABASE_URL", "REDIS_URL", "S3_URL", "S3_BUCKET", "S3_ACCESS_KEY", "S3_SECRET_KEY", "SMTP_HOST", "SMTP_FROM",
		"SMS_PROVIDER", "SMS_USERNAME", "SMS_PASSWORD", "SMS_SENDER_NAME", "SERVER_IP_ADDRESSES",
		"MASTER_KEYS", "SEAL_KEY", "SEAL_PUBLIC_KEYS", "SESSION_KEY", "TLS_CERTIFICATE_FILE", "TRUSTED_PROXIES",
	}
	for _, name := range names {
		t.Setenv(name, "")
	}

	_, err := executeCommand(t, "serve")

	for _, name := range names {
		assert.ErrorContains(t, err, name)
	}
}

func TestMalformedKeyIsNamedButNotPrinted(t *testing.T) {
	t.Setenv("MASTER_KEYS", "c2hvcnQ=")

	_, err := executeCommand(t, "keys", "rotate")

	assert.EqualError(t, err, "parse MASTER_KEYS: key is not 32 bytes in base64")
}

func TestGeneratedSealKeyMatchesItsPublicKey(t *testing.T) {
	for name, value := range generateKeyVariables(t) {
		t.Setenv(name, value)
	}
	signer, message := lo.Must(loadSigner()), []byte("manifest")

	assert.True(t, lo.Must(loadSealPublicKeys()).VerifySignature(signer.KeyID(), message, signer.SignMessage(message)))
}

func TestSealKeyMustBeAmongThePublicKeys(t *testing.T) {
	t.Setenv("SEAL_KEY", generateKeyVariables(t)["SEAL_KEY"])
	t.Setenv("SEAL_PUBLIC_KEYS", generateKeyVariables(t)["SEAL_PUBLIC_KEYS"])

	_, err := loadSigner()

	assert.ErrorContains(t, err, "SEAL_PUBLIC_KEYS lacks")
}

func TestUnknownSectorNamesItsFlag(t *testing.T) {
	assert.EqualError(t, createShop(t, "bakery", "0532 123 45 67"), "flag --sector is rejected: invalid")
}

func TestManagerPhoneBelongsToOneOrganisation(t *testing.T) {
	t.Setenv("DATABASE_URL", apitest.CreateDatabase(t))
	require.NoError(t, createShop(t, "jewellery", "0532 123 45 67"))

	assert.EqualError(t, createShop(t, "jewellery", "+905321234567"), "flag --manager-phone is rejected: phone_in_use")
}

func TestPendingMigrationNamesTheCommandToRun(t *testing.T) {
	databaseURL := apitest.CreateDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)
	pool := lo.Must(database.Open(t.Context(), databaseURL))
	defer pool.Close()
	lo.Must(pool.Exec(t.Context(), "UPDATE schema_migrations SET version = 1"))

	assert.ErrorContains(t, createShop(t, "jewellery", "0532 123 45 67"), "run `miyar migrate`")
}
