//go:build faults

// Package faults_test runs two server processes under load while each dependency fails in turn.
package faults_test

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/test/apitest"
	"miyar.app/server/test/deployment"
	"miyar.app/server/test/fake"
)

// minFailureCount exceeds the attempts that any client library makes for one call.
const minFailureCount = 8

// fault is a function that starts a fault and returns after ending it.
type fault struct {
	name   string
	inject func(*testing.T, *system, *load)
}

// TestFaults shares one system between its subtests, so the invariants cover every fault before them.
func TestFaults(t *testing.T) {
	shop := newShop(startSystem(t))
	require.NoError(t, shop.issueInvoice(), "the e-mail workload needs an issued invoice")
	load := startLoad(t, shop.listWorkloads())
	load.waitForProgress(t)

	for _, fault := range listFaults(shop.providers) {
		t.Run("load recovers after "+fault.name, func(t *testing.T) {
			fault.inject(t, shop.system, load)
			t.Logf("recovery time: %s", load.waitForProgress(t))
		})
	}
	load.stopWorkloads()
	t.Run("invoices that failed under load are issued without a request", func(t *testing.T) { testLoadCompletes(t, shop) })
	t.Run("an interrupted batch resumes without a request", func(t *testing.T) { testBatchResumes(t, shop) })
	t.Run("invoices of an outage are issued without a request", func(t *testing.T) { testOutageEnds(t, shop) })
	for _, invariant := range invariants {
		t.Run(invariant.name, func(t *testing.T) { invariant.check(t, shop) })
	}
	t.Logf("attempts: %d, retries: %d", shop.client.attemptCount.Load(), shop.client.retryCount.Load())
}

func listFaults(p *providers) []fault {
	faults := []fault{
		{"responses are lost", loseResponses},
		{"each server is killed", killEachServer},
		{"a server is suspended while it holds a lock", suspendLockHolder},
		{"PostgreSQL shuts down", newPostgreSQLRestart(syscall.SIGINT)},
		{"PostgreSQL crashes", newPostgreSQLRestart(syscall.SIGQUIT)},
		{"Redis is emptied", flushRedis},
		{"Redis is killed", killRedis},
		{"Redis hangs", suspendRedis},
		{"both servers start while Redis is down", restartWithoutRedis},
		{"both servers start while the bucket is down", restartWithoutBucket},
		{"the integrator rejects invoices", rejectInvoices},
		{"the integrator limits its request rate", p.integrator.newFailure(http.StatusTooManyRequests)},
		{"the invoice send limits its request rate", p.invoiceSends.newFailure(http.StatusTooManyRequests)},
	}
	for _, provider := range []struct {
		name     string
		injector *faultInjector
	}{
		{"the bucket", &p.bucket},
		{"the SMS provider", &p.sms},
		{"the KMTS gateway", &p.kmts},
		{"the SMTP server", &p.smtp},
		{"the integrator", &p.integrator},
		{"the invoice send", &p.invoiceSends},
	} {
		faults = append(faults,
			fault{provider.name + " fails", provider.injector.newFailure(http.StatusInternalServerError)},
			fault{provider.name + " hangs", provider.injector.withholdResponses})
	}
	return faults
}

func loseResponses(t *testing.T, s *system, load *load) {
	s.client.isLosingResponses.Store(true)
	defer s.client.isLosingResponses.Store(false)
	load.waitForProgress(t)
}

func killEachServer(t *testing.T, s *system, load *load) {
	for index, server := range s.servers {
		server.SendSignal(syscall.SIGKILL)
		t.Logf("failover time: %s", load.waitForProgress(t))
		s.startServer(index)
		s.client.setTargets(s.servers[:]...)
	}
}

// suspendLockHolder simulates a host that loses power or its network, so its connections stay open.
func suspendLockHolder(t *testing.T, s *system, load *load) {
	s.client.setTargets(s.servers[0])
	defer s.client.setTargets(s.servers[:]...)
	load.waitForProgress(t)
	connection := s.connectDatabase()
	defer connection.Close(t.Context())
	_, err := connection.Exec(t.Context(), "BEGIN; SELECT FROM stock_levels FOR UPDATE")
	require.NoError(t, err)
	const waitingSessions = `SELECT pid FROM pg_stat_activity
		WHERE application_name = 'server-0' AND wait_event_type = 'Lock' AND query LIKE '%stock_levels%'`
	apitest.WaitUntil(t, func() bool { return len(queryColumn[int](t, s, waitingSessions)) > 0 })

	resumeProcess := s.servers[0].SuspendProcess()
	defer resumeProcess()
	s.client.setTargets(s.servers[1])
	_, err = connection.Exec(t.Context(), "ROLLBACK")
	require.NoError(t, err)

	t.Logf("failover time: %s", load.waitForProgress(t))
}

// newPostgreSQLRestart restarts several times, so that the restarts interrupt different statements.
func newPostgreSQLRestart(signal syscall.Signal) func(*testing.T, *system, *load) {
	const restartCount = 3
	return func(t *testing.T, s *system, load *load) {
		for range restartCount {
			load.waitForProgress(t)
			s.postgreSQL.stopProcess(signal)
			assert.Equal(t, http.StatusServiceUnavailable, s.servers[0].NewClient("").Get("/readyz").Status)
			s.postgreSQL.startProcess()
		}
	}
}

func flushRedis(t *testing.T, s *system, _ *load) {
	require.Equal(t, "OK\n", deployment.RunTool(t, "redis-cli", "-u", s.redis.url, "FLUSHALL"))
}

func killRedis(t *testing.T, s *system, load *load) {
	s.redis.stopProcess(syscall.SIGKILL)
	defer s.redis.startProcess()
	load.waitForProgress(t)
}

func suspendRedis(t *testing.T, s *system, load *load) {
	s.redis.sendSignal(syscall.SIGSTOP)
	defer s.redis.sendSignal(syscall.SIGCONT)
	load.waitForProgress(t)
}

func restartWithoutRedis(t *testing.T, s *system, load *load) {
	s.redis.stopProcess(syscall.SIGKILL)
	restartEachServer(t, s)
	load.waitForProgress(t)
	// Only a background task issues a bulk row.
	const issuedBulkRows = "bulk_invoice_rows JOIN documents ON id = document_id WHERE status = 'issued'"
	previousRowCount := countRows(t, s, issuedBulkRows)

	s.redis.startProcess()

	apitest.WaitWithTimeout(t, recoveryTimeout, "a background task", func() bool { return countRows(t, s, issuedBulkRows) > previousRowCount })
}

func restartWithoutBucket(t *testing.T, s *system, load *load) {
	s.providers.bucket.failureStatus.Store(http.StatusServiceUnavailable)
	defer s.providers.bucket.failureStatus.Store(0)
	restartEachServer(t, s)
	load.waitForProgress(t, verificationWorkload)
}

func restartEachServer(t *testing.T, s *system) {
	t.Helper()
	for index, server := range s.servers {
		assert.Zero(t, server.SendSignal(syscall.SIGTERM), "exit code")
		s.startServer(index)
		s.client.setTargets(s.servers[:]...)
	}
}

func rejectInvoices(t *testing.T, s *system, _ *load) {
	s.providers.mysoft.InterceptOperation(sendOperation, fake.RejectRequest("Şema hatası"))
	defer s.providers.mysoft.InterceptOperation(sendOperation, nil)
	apitest.WaitUntil(t, func() bool { return countRows(t, s, "documents WHERE send_state = 'rejected'") >= minFailureCount })
}

func (i *faultInjector) newFailure(status int64) func(*testing.T, *system, *load) {
	return func(t *testing.T, _ *system, _ *load) {
		i.failureCount.Store(0)
		i.failureStatus.Store(status)
		defer i.failureStatus.Store(0)
		apitest.WaitUntil(t, func() bool { return i.failureCount.Load() >= minFailureCount })
	}
}

func (i *faultInjector) withholdResponses(t *testing.T, _ *system, _ *load) {
	i.isHanging.Store(true)
	defer i.isHanging.Store(false)
	apitest.WaitWithTimeout(t, requestTimeout, "the server to time out before the app", func() bool { return i.timeoutCount.Load() > 0 })
}
