package access_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/test/apitest"
	"miyar.app/server/test/operations"
)

// unauditedOperations gives the reason for each operation other than a GET that records no event.
var unauditedOperations = map[string]string{
	"CheckChip":                 "stores nothing",
	"CheckEinvoiceRegistration": "caches the integrator's answer",
	"CreateChipChallenges":      "stores only random challenges",
	"LookUpKmtsLabel":           "is a lookup",
	"RefreshBankAccounts":       "copies the bank's own data",
	"SearchSanctions":           "has its own query log",
	"TestSmsAccount":            "changes no setting",
	"UploadVerificationFile":    "takes effect with the audited save of its record",
}

// replayedOperations have a case that repeats a creation, whose first request has the event.
var replayedOperations = []string{"CreateBranch", "CreateContact", "CreateProduct", "CreateRule"}

func TestEveryWriteOperationRecordsAnAuditEvent(t *testing.T) {
	t.Parallel()
	for _, operation := range operations.ListProtected(t) {
		if operation.Method == http.MethodGet || unauditedOperations[operation.OperationID] != "" {
			continue
		}
		t.Run(operation.OperationID, func(t *testing.T) {
			t.Parallel()
			require.Contains(t, operations.Cases, operation.OperationID, "the operation has no case in test/operations")
			server := apitest.NewServer(t)
			countEvents := func() int { return apitest.QueryColumn[int](server, "SELECT count(*) FROM audit_events")[0] }
			previousCount := countEvents()
			request := operations.Cases[operation.OperationID](server)
			if !slices.Contains(replayedOperations, operation.OperationID) {
				previousCount = countEvents()
			}

			server.Manager.SendRequest(operation.Method, request.Path, request.Body).RequireSuccess()

			assert.Greater(t, countEvents(), previousCount)
		})
	}
}
