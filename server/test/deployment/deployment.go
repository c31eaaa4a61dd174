// Package deployment runs the production binary on loopback, against real PostgreSQL, Redis and S3
// servers. `.ci/production-services` starts the last two and exports their addresses.
package deployment

import (
	"crypto/rand"
	"crypto/tls"
	"maps"
	"net/http"
	"net/http/httptest"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/minio/minio-go/v7"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/objectstore"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
)

// MainPackage is the import path of the production entry.
const MainPackage = "miyar.app/server/cmd/miyar"

type settings struct {
	RedisURL    string `env:"TEST_REDIS_URL,notEmpty"`
	S3URL       string `env:"TEST_S3_URL,notEmpty"`
	S3AccessKey string `env:"TEST_S3_ACCESS_KEY,notEmpty"`
	S3SecretKey string `env:"TEST_S3_SECRET_KEY,notEmpty"`
	// ReferenceDataDirectory holds the ID card root certificates, which are not in the repository.
	ReferenceDataDirectory string `env:"REFERENCE_DATA_DIRECTORY,notEmpty"`
}

// Deployment has its own database, bucket and keys. Redis is shared, so its tests are not parallel.
type Deployment struct {
	// Environment holds every variable of the commands and servers that are started next.
	Environment map[string]string
	// Verimor holds the accounts and messages of the local server that VERIMOR_URL names.
	Verimor *fake.SMSProvider
	Objects objectstore.S3Store

	t          testing.TB
	binaryPath string
	clientTLS  *tls.Config
}

// BuildBinary compiles the production entry and returns the file's path.
func BuildBinary(t testing.TB) string {
	t.Helper()
	binaryPath := filepath.Join(t.TempDir(), "miyar")
	RunTool(t, "go", "build", "-o", binaryPath, MainPackage)
	return binaryPath
}

// RunTool runs a program from PATH, which must succeed, and returns what it printed.
func RunTool(t testing.TB, name string, arguments ...string) string {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), name, arguments...).CombinedOutput()
	require.NoError(t, err, "output: %s", output)
	return string(output)
}

// New generates keys and migrates an empty database with the binary, as an operator does.
func New(t testing.TB, binaryPath string) *Deployment {
	t.Helper()
	return NewOnDatabase(t, binaryPath, apitest.CreateEmptyDatabase(t))
}

// NewOnDatabase is New for an empty database of the caller's.
func NewOnDatabase(t testing.TB, binaryPath, databaseURL string) *Deployment {
	t.Helper()
	config, err := env.ParseAs[settings]()
	require.NoError(t, err, "see docs/deployment.md#the-production-test")
	d := &Deployment{t: t, binaryPath: binaryPath, Environment: map[string]string{
		"DATABASE_URL":   databaseURL,
		"REDIS_URL":      config.RedisURL,
		"CSCA_DIRECTORY": filepath.Join(config.ReferenceDataDirectory, "icao/csca/id-card"),
		"HTTP_ADDRESS":   "127.0.0.1:0",
	}}
	d.createBucket(config)
	d.startProviders()
	d.createCertificate()
	maps.Copy(d.Environment, d.GenerateKeys())
	d.RequireCommand("migrate")
	return d
}

// RunCommand runs the binary to its end and returns what it printed.
func (d *Deployment) RunCommand(arguments ...string) (string, error) {
	output, err := d.buildCommand(d.binaryPath, arguments...).CombinedOutput()
	return string(output), err
}

// RequireCommand is RunCommand for a command that must succeed.
func (d *Deployment) RequireCommand(arguments ...string) string {
	d.t.Helper()
	output, err := d.RunCommand(arguments...)
	require.NoError(d.t, err, "output: %s", output)
	return output
}

// GenerateKeys returns a new set of keys by variable name.
func (d *Deployment) GenerateKeys() map[string]string {
	d.t.Helper()
	return env.ToMap(strings.Fields(d.RequireCommand("keys", "generate")))
}

// CreateOrganisation adds a jeweller with one branch and one manager.
func (d *Deployment) CreateOrganisation(managerPhone string) {
	d.t.Helper()
	d.RequireCommand("create-organisation",
		"--name", "Işık Sarrafiye", "--sector", "jewellery", "--manager-name", "Ayşe Işık", "--manager-phone", managerPhone)
}

func (d *Deployment) buildCommand(path string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(d.t.Context(), path, arguments...)
	command.Env = lo.MapToSlice(d.Environment, func(name, value string) string { return name + "=" + value })
	return command
}

func (d *Deployment) createBucket(config settings) {
	d.t.Helper()
	bucket := "miyar-" + strings.ToLower(rand.Text())
	store, err := objectstore.NewS3Store(objectstore.S3Settings{
		URL: config.S3URL, Bucket: bucket, AccessKey: config.S3AccessKey, SecretKey: config.S3SecretKey,
	})
	require.NoError(d.t, err)
	require.NoError(d.t, store.Client.MakeBucket(d.t.Context(), bucket, minio.MakeBucketOptions{}))
	d.Objects = store
	maps.Copy(d.Environment, map[string]string{
		"S3_URL": config.S3URL, "S3_BUCKET": bucket, "S3_ACCESS_KEY": config.S3AccessKey, "S3_SECRET_KEY": config.S3SecretKey,
	})
}

// startProviders serves Verimor locally. Every other provider resolves to a server that refuses
// each request, which is also the HTTP proxy, so no request leaves the machine.
func (d *Deployment) startProviders() {
	d.Verimor = &fake.SMSProvider{Outbox: &fake.SMSSender{}}
	verimor := httptest.NewServer(fake.NewVerimorHandler(d.Verimor))
	d.t.Cleanup(verimor.Close)
	refusingServer := httptest.NewServer(http.NotFoundHandler())
	d.t.Cleanup(refusingServer.Close)
	host, port, _ := strings.Cut(refusingServer.Listener.Addr().String(), ":")

	maps.Copy(d.Environment, map[string]string{
		"VERIMOR_URL":         verimor.URL,
		"SMS_PROVIDER":        "verimor",
		"SMS_USERNAME":        "908500000000",
		"SMS_PASSWORD":        fake.SMSPassword,
		"SMS_SENDER_NAME":     fake.SMSSenderName,
		"SERVER_IP_ADDRESSES": "127.0.0.1",
		"GOLDMESAJ_URL":       refusingServer.URL,
		"MYSOFT_URL":          refusingServer.URL,
		"HTTP_PROXY":          refusingServer.URL,
		"HTTPS_PROXY":         refusingServer.URL,
		"SMTP_HOST":           host,
		"SMTP_PORT":           port,
		"SMTP_FROM":           "miyar@example.com",
	})
}
