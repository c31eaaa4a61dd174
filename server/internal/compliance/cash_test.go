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

func payInCash(document *api.NewDocument) { document.Fields.PaymentMethod = new(api.PaymentMethodCash) }

func issueConfirmedCashSale(server *apitest.Server, contact api.Contact, amount string) api.Document {
	draft := createSale(server, contact, amount, payInCash)
	request := api.IssueRequest{ExpectedVersion: draft.Version, ConfirmsCashLimit: new(true)}
	return apitest.DecodeBody[api.Document](server.Staff.Post(apitest.FormatDocumentPath(draft.ID)+"/issue", request))
}

func postTransaction(server *apitest.Server, contact api.Contact, request api.NewCustomerTransaction) apitest.Response {
	return server.Staff.Post("/contacts/"+contact.ID.String()+"/transactions", request)
}

func prepareConfirmedCollection(server *apitest.Server) api.NewCustomerTransaction {
	collection := server.PrepareCollection("40000")
	collection.ConfirmsCashLimit = new(true)
	return collection
}

func TestCashOfOneDayAddsUpAgainstTheLimit(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)
	issueSale(server, customer, "30000", payInCash).RequireSuccess()

	issueSale(server, customer, "1", payInCash).RequireProblem(http.StatusConflict, api.ErrorCodeCashLimitExceeded)
}

func TestConfirmedCashSaleIsIssued(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)

	assert.Equal(t, api.DocumentStatusIssued, issueConfirmedCashSale(server, customer, "40000").Status)
}

func TestCashCollectionsAndPaymentsOfOneDayAddUp(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)
	postTransaction(server, customer, server.PrepareCollection("30000")).RequireSuccess()
	payment := server.PrepareCollection("0.01")
	payment.Kind = api.CustomerTransactionKindPayment

	postTransaction(server, customer, payment).RequireProblem(http.StatusConflict, api.ErrorCodeCashLimitExceeded)
}

func TestCashTotalRestartsAtMidnightInIstanbul(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)
	postTransaction(server, customer, server.PrepareCollection("30000")).RequireSuccess()

	server.Clock.AdvanceTime(12 * time.Hour)

	postTransaction(server, customer, server.PrepareCollection("30000")).RequireSuccess()
}

func TestReversedCollectionDoesNotCount(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)
	entry := apitest.DecodeBody[api.AccountEntry](postTransaction(server, customer, server.PrepareCollection("30000")))

	require.NoError(t, server.Contacts.ReverseCustomerTransaction(t.Context(), server.Shop.Manager.Actor, entry.ID))

	postTransaction(server, customer, server.PrepareCollection("30000")).RequireSuccess()
}

func TestCashInvoiceAndItsCollectionCountOnce(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)
	issueSale(server, customer, "20000", payInCash).RequireSuccess()

	postTransaction(server, customer, server.PrepareCollection("20000")).RequireSuccess()
}

func TestCardCollectionHasNoLimit(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)
	collection := server.PrepareCollection("40000")
	collection.PaymentMethod = api.PaymentMethodCard

	postTransaction(server, customer, collection).RequireSuccess()
}

func TestCarRentalConfirmsAnyCash(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)

	server.ExecuteSQL("UPDATE organisations SET sector = 'car_rental'")

	postTransaction(server, customer, server.PrepareCollection("1")).RequireProblem(http.StatusConflict, api.ErrorCodeCashLimitExceeded)
}

func TestConfirmationOfACollectionIsAudited(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)

	postTransaction(server, customer, prepareConfirmedCollection(server)).RequireSuccess()

	subjectIDs := apitest.QueryColumn[uuid.UUID](server, "SELECT subject_id FROM audit_events WHERE action = 'cash_limit_confirmed'")
	assert.Equal(t, []uuid.UUID{customer.ID}, subjectIDs)
}

func TestRepeatWithoutTheConfirmationReturnsThePostedCollection(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)
	collection := prepareConfirmedCollection(server)
	expected := apitest.DecodeBody[api.AccountEntry](postTransaction(server, customer, collection))
	collection.ConfirmsCashLimit = nil

	assert.Equal(t, expected, apitest.DecodeBody[api.AccountEntry](postTransaction(server, customer, collection)))
}

func TestConfirmedSanctionsMatchStopsACollection(t *testing.T) {
	t.Parallel()
	server, customer := newServerWithCustomer(t)

	confirmSanctionsMatch(server)

	postTransaction(server, customer, server.PrepareCollection("100")).RequireProblem(http.StatusConflict, api.ErrorCodeCustomerBlocked)
}
