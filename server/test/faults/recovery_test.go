//go:build faults

package faults_test

import (
	"net/http"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

// pendingDocuments are those that the server must issue without a request. A rejected or edited one waits for the user.
const pendingDocuments = "documents WHERE send_state NOT IN ('accepted', 'rejected') AND version = 1"

// testLoadCompletes covers the invoices that failed under load, for which no workload sends Retry.
func testLoadCompletes(t *testing.T, s *shop) {
	require.Positive(t, s.scheduledInvoiceCount.Load())

	t.Logf("failed responses with retry_deadline: %d, time to issue the last invoice: %s",
		s.scheduledInvoiceCount.Load(), waitForNoRows(t, s.system, pendingDocuments))
}

// testBatchResumes loses every process and task while the integrator withholds the response to the
// first row of a batch.
func testBatchResumes(t *testing.T, s *shop) {
	const rowCount = 10
	s.providers.invoiceSends.isHanging.Store(true)
	previousSendCount := s.providers.mysoft.CountCalls(sendOperation)
	require.NoError(t, s.queueInvoices(rowCount))
	apitest.WaitUntil(t, func() bool { return s.providers.mysoft.CountCalls(sendOperation) > previousSendCount })

	restartWithEmptyRedis(t, s, func() { s.providers.invoiceSends.isHanging.Store(false) })

	assertLatestInvoicesGetIssued(t, s, rowCount)
}

// testOutageEnds loses every process and task while invoices and bulk rows wait for the integrator.
func testOutageEnds(t *testing.T, s *shop) {
	const invoiceCount, rowCount = 10, 10
	s.providers.integrator.failureStatus.Store(http.StatusServiceUnavailable)
	editedID, deletedID := editScheduledInvoice(t, s), deleteScheduledInvoice(t, s)
	for range invoiceCount {
		require.ErrorIs(t, s.issueInvoice(), errInterrupted)
	}
	require.NoError(t, s.queueInvoices(rowCount))
	waitForNoRows(t, s.system, "documents WHERE send_state = 'queued'")

	restartWithEmptyRedis(t, s, func() { s.providers.integrator.failureStatus.Store(0) })

	assertLatestInvoicesGetIssued(t, s, invoiceCount+rowCount)
	for _, id := range []uuid.UUID{editedID, deletedID} {
		_, isSent := s.providers.mysoft.FindDocument(id)
		assert.False(t, isSent, "document %s was edited or deleted", id)
	}
}

// scheduleInvoice issues an invoice during an outage. The invariants do not expect it to get a number.
func scheduleInvoice(t *testing.T, s *shop) api.NewDocument {
	t.Helper()
	contactID, err := s.createContact()
	require.NoError(t, err)
	request, manager := s.prepareInvoice(contactID), s.newManagerClient()
	draft := apitest.DecodeBody[api.Document](manager.Post("/documents", request))
	require.NotNil(t, apitest.DecodeBody[api.Document](manager.RequestIssue(draft)).RetryDeadline)
	return request
}

func editScheduledInvoice(t *testing.T, s *shop) uuid.UUID {
	t.Helper()
	invoice := scheduleInvoice(t, s)
	s.newManagerClient().Put(apitest.FormatDocumentPath(invoice.ID), api.DocumentUpdate{ExpectedVersion: 1, Fields: invoice.Fields}).RequireSuccess()
	return invoice.ID
}

func deleteScheduledInvoice(t *testing.T, s *shop) uuid.UUID {
	t.Helper()
	invoice := scheduleInvoice(t, s)
	s.newManagerClient().Delete(apitest.FormatDocumentPath(invoice.ID) + "?expected_version=1").RequireSuccess()
	return invoice.ID
}

// restartWithEmptyRedis calls endFault while no server is running.
func restartWithEmptyRedis(t *testing.T, s *shop, endFault func()) {
	t.Helper()
	for _, server := range s.servers {
		server.SendSignal(syscall.SIGKILL)
	}
	flushRedis(t, s.system, nil)
	endFault()
	for index := range s.servers {
		s.startServer(index)
	}
	s.client.setTargets(s.servers[:]...)
}

func assertLatestInvoicesGetIssued(t *testing.T, s *shop, invoiceCount int) {
	t.Helper()
	t.Logf("time to issue %d invoices: %s", invoiceCount, waitForNoRows(t, s.system, pendingDocuments))
	ids := s.acknowledged.listIDs("documents")
	assert.Subset(t, queryColumn[uuid.UUID](t, s.system, "SELECT id FROM documents WHERE status = 'issued'"), ids[len(ids)-invoiceCount:])
}

func waitForNoRows(t *testing.T, s *system, fromClause string) time.Duration {
	t.Helper()
	// This covers a batch's stall timeout, the retry delays and the intervals of the periodic tasks.
	const timeout = 3 * time.Minute
	startedAt, connection := time.Now(), s.connectDatabase()
	defer connection.Close(t.Context())
	apitest.WaitWithTimeout(t, timeout, "no rows in "+fromClause, func() (isEmpty bool) {
		require.NoError(t, connection.QueryRow(t.Context(), "SELECT NOT EXISTS (SELECT FROM "+fromClause+")").Scan(&isEmpty))
		return isEmpty
	})
	return time.Since(startedAt).Round(time.Second)
}
