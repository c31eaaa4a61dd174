package compliance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func TestSalesDuringAnOutageAddUpAgainstTheThreshold(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)
	server.StartIntegratorOutage()
	issueSale(server, customer, "345000").RequireSuccess()

	issueSale(server, customer, "45000").RequireProblem(http.StatusConflict, api.ErrorCodeIdentificationRequired)
}

func TestRetriedCashSalesNeedNoFurtherConfirmation(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)
	endOutage := server.StartIntegratorOutage()
	issueSale(server, customer, "20000", payInCash).RequireSuccess()
	server.Clock.AdvanceTime(time.Minute)
	issueConfirmedCashSale(server, customer, "20000")
	endOutage()

	require.NoError(t, server.RunRetries())

	assert.Equal(t, []string{"issued", "issued"}, apitest.QueryColumn[string](server, "SELECT status FROM documents"))
}

func TestConfirmationOfARetriedSaleIsAuditedOnce(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)
	endOutage := server.StartIntegratorOutage()
	sale := issueConfirmedCashSale(server, customer, "40000")
	endOutage()

	require.NoError(t, server.RunRetries())

	subjectIDs := apitest.QueryColumn[uuid.UUID](server, "SELECT subject_id FROM audit_events WHERE action = 'cash_limit_confirmed'")
	assert.Equal(t, []uuid.UUID{sale.ID}, subjectIDs)
}

func TestMatchConfirmedDuringAnOutageStopsTheRetry(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)
	endOutage := server.StartIntegratorOutage()
	sale := apitest.DecodeBody[api.Document](issueSale(server, customer, "100"))
	confirmSanctionsMatch(server)
	endOutage()

	require.NoError(t, server.RunRetries())

	assert.Equal(t, new(api.ErrorCodeCustomerBlocked), server.GetDocument(sale.ID).FailureCode)
}
