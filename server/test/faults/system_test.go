//go:build faults

package faults_test

import (
	"fmt"
	"maps"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/deployment"
	"miyar.app/server/test/fixture"
)

const managerPhone = "+905321234567"

// system is two server processes, their dependencies and one shop.
type system struct {
	t            testing.TB
	installation *deployment.Deployment
	postgreSQL   *service
	redis        *service
	providers    *providers
	servers      [2]*deployment.Server
	client       *client
	// startedServers includes the processes that have been killed.
	startedServers []*deployment.Server

	branchID uuid.UUID
	product  api.Product
}

func startSystem(t *testing.T) *system {
	t.Helper()
	s := &system{t: t, postgreSQL: startPostgreSQL(t), redis: startRedis(t)}
	s.installation = deployment.NewOnDatabase(t, deployment.BuildBinary(t), s.postgreSQL.url)
	s.installation.Environment["REDIS_URL"] = s.redis.url
	s.providers = startProviders(t, s.installation)
	maps.Copy(s.installation.Environment, map[string]string{
		"MYSOFT_TIMEOUT": "2s", "KMTS_TIMEOUT": "2s", "REQUESTS_PER_IP_PER_MINUTE": "0", "CODES_PER_ORGANISATION_PER_DAY": "100000",
	})
	s.installation.CreateOrganisation(managerPhone)
	s.importSanctionsList()
	s.startServer(0)
	s.startServer(1)

	transport := &http.Transport{TLSClientConfig: s.installation.NewClientTLSConfig(), ForceAttemptHTTP2: true}
	s.client = &client{t: t, httpClient: &http.Client{Transport: transport, Timeout: requestTimeout}, token: s.servers[0].SignIn(managerPhone)}
	s.client.setTargets(s.servers[:]...)
	s.configureShop()
	return s
}

// startServer names the instance's database sessions after its index.
func (s *system) startServer(index int) {
	s.installation.Environment["PGAPPNAME"] = fmt.Sprintf("server-%d", index)
	s.servers[index] = s.installation.StartServer()
	s.startedServers = append(s.startedServers, s.servers[index])
}

func (s *system) importSanctionsList() {
	const list = `<CONSOLIDATED_LIST><INDIVIDUALS><INDIVIDUAL><FIRST_NAME>HAMID MISALI</FIRST_NAME></INDIVIDUAL></INDIVIDUALS></CONSOLIDATED_LIST>`
	directory := s.t.TempDir()
	require.NoError(s.t, os.WriteFile(filepath.Join(directory, "consolidated.xml"), []byte(list), 0o600))
	s.installation.RequireCommand("sanctions", "import", "--list", "un", "--directory", directory)
}

// newManagerClient returns a client that does not repeat its requests.
func (s *system) newManagerClient() apitest.Client { return s.servers[0].NewClient(s.client.token) }

func (s *system) configureShop() {
	manager := s.newManagerClient()
	s.branchID = apitest.DecodeBody[api.Profile](manager.Get("/me")).Branches[0].ID
	s.product = apitest.DecodeBody[api.Product](manager.Post("/products", apitest.PrepareProduct()))
	organisation := fixture.NewOrganisationUpdate()
	organisation.TaxID = "1234567890" // The company of fake.Mysoft's access key.
	manager.Put("/organisation", organisation).RequireSuccess()
	manager.Put("/integrations/einvoice", fixture.IntegratorCredentials).RequireSuccess()
	manager.Put("/rates/reference", api.ReferenceRate{Metal: api.MetalGold, Rate: pureRate}).RequireSuccess()
	manager.Post("/kmts/consent", nil).RequireSuccess()
	manager.Post("/bank-accounts", api.NewBankAccount{ID: uuid.New(), BranchID: s.branchID, Name: "Ana hesap", Iban: accountIBAN}).RequireSuccess()
}

func (s *system) connectDatabase() *pgx.Conn {
	return lo.Must(pgx.Connect(s.t.Context(), s.installation.Environment["DATABASE_URL"]))
}

// queryColumn uses a new connection, because a restart of PostgreSQL ends every earlier one.
func queryColumn[Value any](t *testing.T, s *system, query string) []Value {
	t.Helper()
	connection := s.connectDatabase()
	defer connection.Close(t.Context())
	rows, err := connection.Query(t.Context(), query)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[Value])
	require.NoError(t, err)
	return values
}

func countRows(t *testing.T, s *system, fromClause string) int64 {
	t.Helper()
	return queryColumn[int64](t, s, "SELECT count(*) FROM "+fromClause)[0]
}
