//go:build production

package production_test

import (
	"path/filepath"
	"syscall"
	"testing"

	"github.com/minio/minio-go/v7"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/objectstore"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/deployment"
	"miyar.app/server/test/fake"
	"miyar.app/server/test/fixture"
)

const managerPhone = "+905321234567"

var signature = fixture.DrawSignature(1)

func TestBinaryLinksNoTestOrDevPackage(t *testing.T) {
	packages := deployment.RunTool(t, "go", "list", "-deps", deployment.MainPackage)

	require.Contains(t, packages, "miyar.app/server/internal/verimor")
	assert.NotRegexp(t, `miyar\.app/server/(dev|test)|miniredis`, packages)
}

func TestDeployment(t *testing.T) {
	binaryPath := deployment.BuildBinary(t)
	for _, scenario := range []struct {
		name string
		run  func(*testing.T, *deployment.Deployment)
	}{
		{"seal survives key rotation and restart", testSealSurvivesKeyRotation},
		{"seal survives a database restore", testSealSurvivesRestore},
		{"server refuses to start without a used master key", testMissingMasterKeyStopsStartup},
		{"server refuses to start without access to its bucket", testRejectedBucketKeyStopsStartup},
		{"server refuses to start with a Redis database that does not exist", testRejectedRedisDatabaseStopsStartup},
		{"server stops when its bucket rejects it after an outage", testBucketKeyRejectedAfterAnOutageStopsServer},
		{"check command accepts a working configuration", testCheckCommandSucceeds},
		{"check command fails during an outage", testCheckCommandFailsDuringAnOutage},
		{"event reaches another process", testEventReachesAnotherProcess},
		{"bucket holds only ciphertext", testBucketHoldsOnlyCiphertext},
		{"absent object is not found", testAbsentObjectIsNotFound},
		{"log holds no secret or personal data", testLogHoldsNoSecret},
	} {
		t.Run(scenario.name, func(t *testing.T) { scenario.run(t, deployment.New(t, binaryPath)) })
	}
}

func openShop(installation *deployment.Deployment) (server *deployment.Server, token string) {
	installation.CreateOrganisation(managerPhone)
	server = installation.StartServer()
	return server, server.SignIn(managerPhone)
}

// rotateKeys follows docs/deployment.md and ends without the previous secrets.
func rotateKeys(installation *deployment.Deployment) {
	environment, newKeys := installation.Environment, installation.GenerateKeys()
	environment["MASTER_KEYS"] = newKeys["MASTER_KEYS"] + "," + environment["MASTER_KEYS"]
	installation.RequireCommand("keys", "rotate")
	environment["MASTER_KEYS"] = newKeys["MASTER_KEYS"]
	environment["SEAL_KEY"] = newKeys["SEAL_KEY"]
	environment["SEAL_PUBLIC_KEYS"] += "," + newKeys["SEAL_PUBLIC_KEYS"]
	environment["SESSION_KEY"] = newKeys["SESSION_KEY"]
}

func sealRecord(installation *deployment.Deployment, manager apitest.Client) api.Verification {
	saved := installation.SaveVerification(manager, fixture.CustomerPhone, signature)
	manager.Post("/verifications/"+saved.ID.String()+"/seal", api.VersionedRequest{ExpectedVersion: saved.Version}).RequireSuccess()
	return saved
}

func assertSealIsValid(t *testing.T, manager apitest.Client, expected api.Verification) {
	t.Helper()
	path := "/verifications/" + expected.ID.String()
	assert.Equal(t, expected.Fields, apitest.DecodeBody[api.Verification](manager.Get(path)).Fields)
	assert.Equal(t, signature, manager.Get(path+"/files/signature/"+expected.Fields.Form.SignatureHash).RequireSuccess().Body)
	check := apitest.DecodeBody[api.SealCheck](manager.Get(path + "/seal"))
	assert.True(t, check.SignatureValid)
	assert.True(t, check.RecordIntact)
}

func testSealSurvivesKeyRotation(t *testing.T, installation *deployment.Deployment) {
	server, token := openShop(installation)
	record := sealRecord(installation, server.NewClient(token))
	require.Zero(t, server.SendSignal(syscall.SIGTERM))

	rotateKeys(installation)
	server = installation.StartServer()

	assertSealIsValid(t, server.NewClient(server.SignIn(managerPhone)), record)
}

func testSealSurvivesRestore(t *testing.T, installation *deployment.Deployment) {
	server, token := openShop(installation)
	record := sealRecord(installation, server.NewClient(token))
	dumpPath, newDatabaseURL := filepath.Join(t.TempDir(), "miyar.dump"), apitest.CreateEmptyDatabase(t)

	deployment.RunTool(t, "pg_dump", "--format=custom", "--file="+dumpPath, installation.Environment["DATABASE_URL"])
	deployment.RunTool(t, "pg_restore", "--no-owner", "--dbname="+newDatabaseURL, dumpPath)
	installation.Environment["DATABASE_URL"] = newDatabaseURL

	assertSealIsValid(t, installation.StartServer().NewClient(token), record)
}

func testEventReachesAnotherProcess(t *testing.T, installation *deployment.Deployment) {
	otherServer := installation.StartServer()
	server, token := openShop(installation)
	client := otherServer.ConnectLiveClient(token)

	saved := installation.SaveVerification(server.NewClient(token), fixture.CustomerPhone, signature)

	assert.Equal(t, saved.ID, client.RequireEvent(api.LiveEventTypeVerification).ID)
}

func testBucketHoldsOnlyCiphertext(t *testing.T, installation *deployment.Deployment) {
	server, token := openShop(installation)
	installation.SaveVerification(server.NewClient(token), fixture.CustomerPhone, signature)
	store := installation.Objects

	objects := lo.ChannelToSlice(store.Client.ListObjects(t.Context(), store.Bucket, minio.ListObjectsOptions{Recursive: true}))

	require.Len(t, objects, 1)
	assert.NotContains(t, string(lo.Must(store.GetObject(t.Context(), objects[0].Key))), string(signature[:8]))
}

func testAbsentObjectIsNotFound(t *testing.T, installation *deployment.Deployment) {
	_, err := installation.Objects.GetObject(t.Context(), "absent")

	assert.ErrorIs(t, err, objectstore.ErrNotFound)
}

func testLogHoldsNoSecret(t *testing.T, installation *deployment.Deployment) {
	server, token := openShop(installation)
	manager := server.NewClient(token)
	manager.Put("/integrations/sms", fixture.NewSMSCredentials()).RequireSuccess()
	saved := installation.SaveVerification(manager, fixture.CustomerPhone, signature)
	installation.Verimor.SetError(assert.AnError)
	manager.Get("/integrations/sms/balance")

	log := server.ReadLog()

	require.Contains(t, log, api.ErrorCodeSmsProviderUnreachable)
	for _, secret := range []string{
		token, fake.SMSPassword, fixture.NewSMSCredentials().Username,
		managerPhone[1:], fixture.CustomerPhone[1:], *saved.Fields.Identity.NationalID, saved.Fields.Identity.LastName,
	} {
		assert.NotContains(t, log, secret)
	}
}
