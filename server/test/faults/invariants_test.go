//go:build faults

package faults_test

import (
	"encoding/json"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

// invariants run in order. The first one issues the rejected invoices, which the others then expect.
var invariants = []struct {
	name  string
	check func(*testing.T, *shop)
}{
	{"each rejected invoice waits for one Retry request", checkRejections},
	{"every acknowledged row is stored", checkRows},
	{"seals are valid", checkSeals},
	{"numbers have no gap and no duplicate", checkNumberSequence},
	{"client, server and integrator have the same numbers", checkNumberAgreement},
	{"stock moved once per batch and invoice", checkStock},
	{"each invoice has one account entry", checkAccountEntries},
	{"each bank transaction is stored once", checkBankMovements},
	{"each seal and invoice has one audit event", checkAuditEvents},
	{"audit chain is extended and intact", checkAuditChain},
	{"every log line is JSON", checkLogFormat},
}

func getResource[Result any](t *testing.T, s *shop, path string) Result {
	t.Helper()
	result, err := sendRequest[Result](s.client, http.MethodGet, path, nil)
	require.NoError(t, err)
	return result
}

func assertQueryReturnsIDs(t *testing.T, s *shop, expected []uuid.UUID, query string) {
	t.Helper()
	actual := queryColumn[uuid.UUID](t, s.system, query)
	missing, unexpected := lo.Difference(expected, actual)
	assert.Empty(t, missing, "missing from %s", query)
	assert.Empty(t, unexpected, "unexpected in %s", query)
	assert.Empty(t, lo.FindDuplicates(actual), "duplicated in %s", query)
}

func checkRejections(t *testing.T, s *shop) {
	rejectedIDs := queryColumn[uuid.UUID](t, s.system, "SELECT id FROM documents WHERE send_state = 'rejected'")
	t.Logf("rejected invoices: %d", len(rejectedIDs))
	assert.GreaterOrEqual(t, len(rejectedIDs), minFailureCount)
	for _, id := range rejectedIDs {
		assert.NoError(t, s.requestIssue(id))
	}
}

func checkRows(t *testing.T, s *shop) {
	for table, ids := range s.acknowledged.idsByTable {
		t.Logf("%s: %d", table, len(ids))
		assert.Empty(t, lo.Without(ids, queryColumn[uuid.UUID](t, s.system, "SELECT id FROM "+table)...), "missing from %s", table)
	}
}

func checkSeals(t *testing.T, s *shop) {
	for _, id := range s.acknowledged.listIDs("verifications") {
		check := getResource[api.SealCheck](t, s, "/verifications/"+id.String()+"/seal")
		assert.True(t, check.SignatureValid, "verification %s", id)
		assert.True(t, check.RecordIntact, "verification %s", id)
	}
}

func checkNumberSequence(t *testing.T, s *shop) {
	expected := lo.RangeFrom(1, len(s.acknowledged.listIDs("documents")))

	assert.Equal(t, expected, queryColumn[int](t, s.system, "SELECT right(number, 9)::integer FROM documents WHERE number IS NOT NULL ORDER BY issued_at, number"))
}

func checkNumberAgreement(t *testing.T, s *shop) {
	for _, id := range s.acknowledged.listIDs("documents") {
		sent, isSent := s.providers.mysoft.FindDocument(id)
		require.True(t, isSent, "document %s", id)
		assert.Equal(t, &sent.Number, getResource[api.Document](t, s, apitest.FormatDocumentPath(id)).Number)
		if acknowledgedNumber, ok := s.acknowledged.numbers[id]; ok {
			assert.Equal(t, sent.Number, acknowledgedNumber)
		}
	}
}

func checkStock(t *testing.T, s *shop) {
	batchIDs, documentIDs := s.acknowledged.listIDs("stock_batches"), s.acknowledged.listIDs("documents")

	products := getResource[api.ProductList](t, s, "/products?branch_id="+s.branchID.String())

	assert.Equal(t, strconv.Itoa(len(batchIDs)-len(documentIDs)), products.Items[0].Stock.String())
	assertQueryReturnsIDs(t, s, append(batchIDs, documentIDs...),
		"SELECT coalesce(b.document_id, b.id) FROM stock_moves m JOIN stock_batches b ON b.id = m.batch_id")
}

func checkAccountEntries(t *testing.T, s *shop) {
	assertQueryReturnsIDs(t, s, s.acknowledged.listIDs("documents"), "SELECT document_id FROM account_entries WHERE kind = 'invoice'")
}

func checkBankMovements(t *testing.T, s *shop) {
	require.NoError(t, s.refreshBankAccount())

	assert.Equal(t, s.providers.bankTransactionCount.Load(), countRows(t, s.system, "bank_movements"))
}

func checkAuditEvents(t *testing.T, s *shop) {
	expected := append(s.acknowledged.listIDs("verifications"), s.acknowledged.listIDs("documents")...)

	assertQueryReturnsIDs(t, s, expected, "SELECT subject_id FROM audit_events WHERE action IN ('verification_sealed', 'document_issued')")
}

// checkAuditChain waits for the periodic task first, because the check itself chains the remaining events.
func checkAuditChain(t *testing.T, s *shop) {
	waitForNoRows(t, s.system, "unchained_audit_events JOIN audit_events ON id = event_id WHERE action = 'verification_sealed'")

	actual := getResource[api.AuditCheck](t, s, "/audit-events/check")

	assert.Equal(t, api.AuditCheck{IsIntact: true, EventCount: countRows(t, s.system, "audit_events")}, actual)
}

func checkLogFormat(t *testing.T, s *shop) {
	var libraries []string
	for _, server := range s.startedServers {
		for line := range strings.Lines(server.ReadLog()) {
			var entry struct{ Library string }
			require.NoError(t, json.Unmarshal([]byte(line), &entry), "log line: %s", line)
			libraries = append(libraries, entry.Library)
		}
	}
	assert.Subset(t, lo.Uniq(libraries), []string{"asynq", "go-redis"})
}
