package contacts_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/test/apitest"
)

func postCollection(server *apitest.Server, contact api.Contact, amount string) api.AccountEntry {
	return apitest.DecodeBody[api.AccountEntry](server.Staff.Post(formatPath(contact)+"/transactions", server.PrepareCollection(amount)))
}

func getAccount(client apitest.Client, contact api.Contact, query string) api.CurrentAccountPage {
	return apitest.DecodeBody[api.CurrentAccountPage](client.Get(formatPath(contact) + "/account?" + query))
}

func listAmounts(page api.CurrentAccountPage) []string {
	return lo.Map(page.Items, func(entry api.AccountEntry, _ int) string { return entry.Amount.String() })
}

func prepareDocumentEntry(server *apitest.Server, kind api.AccountEntryKind, bankAmount int64) contacts.DocumentEntry {
	return contacts.DocumentEntry{
		OrgID: server.Shop.OrgID, BranchID: server.Shop.Branches[0].ID, ContactID: server.CreateContact().ID,
		DocumentID: uuid.New(), UserID: server.Shop.Staff.UserID, Kind: kind, Number: "KPC2027000000001",
		Amount: decimal.NewFromInt(20_000), BankAmount: decimal.NewFromInt(bankAmount), PostedAt: apitest.StartTime,
	}
}

func postDocumentEntry(t *testing.T, server *apitest.Server, entry contacts.DocumentEntry) {
	t.Helper()
	require.NoError(t, server.RunTransaction(func(tx pgx.Tx) error { return contacts.PostDocumentEntry(t.Context(), tx, entry) }))
}

func TestAPaymentOffsetsACollection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := server.CreateContact()
	postCollection(server, contact, "1000.10")
	payment := server.PrepareCollection("400.25")
	payment.Kind = api.CustomerTransactionKindPayment

	server.Staff.Post(formatPath(contact)+"/transactions", payment).RequireSuccess()

	assert.Equal(t, "-599.85", server.GetBalance(contact.ID))
}

func TestTheContactListShowsBalances(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	postCollection(server, server.CreateContact(), "250")

	assert.Equal(t, "-250", listContacts(server, "").Items[0].Balance.String())
}

func TestAnAmountOutsideTheLimitsIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := formatPath(server.CreateContact()) + "/transactions"

	for amount, expectedCode := range map[string]api.FieldErrorCode{
		"0":              api.FieldErrorCodeTooSmall,
		"-5":             api.FieldErrorCodeTooSmall,
		"10000000000.01": api.FieldErrorCodeTooLarge,
		"1.005":          api.FieldErrorCodeTooPrecise,
	} {
		server.Staff.Post(path, server.PrepareCollection(amount)).RequireFieldError("amount", expectedCode)
	}
}

func TestConcurrentCopiesOfATransactionPostOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact, collection := server.CreateContact(), server.PrepareCollection("100")

	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() {
			assert.Equal(t, http.StatusCreated, server.Staff.Post(formatPath(contact)+"/transactions", collection).Status)
		})
	}
	requests.Wait()

	assert.Equal(t, "-100", server.GetBalance(contact.ID))
}

func TestAnAccountShowsOnlyTheUsersBranches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := server.CreateContact()
	postCollection(server, contact, "100")

	account := getAccount(server.OtherBranchManager, contact, "")

	assert.Empty(t, account.Items)
	assert.Equal(t, "0", account.Balance.String())
}

func TestEntriesArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := server.CreateContact()
	for _, amount := range []string{"1", "2", "3"} {
		postCollection(server, contact, amount)
	}

	firstPage := getAccount(server.Manager, contact, "limit=2")
	secondPage := getAccount(server.Manager, contact, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"-3", "-2"}, listAmounts(firstPage))
	assert.Equal(t, []string{"-1"}, listAmounts(secondPage))
}

func TestATransactionIsReversedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := server.CreateContact()
	entry := postCollection(server, contact, "100")

	for range 2 {
		server.Manager.Post("/account-entries/"+entry.ID.String()+"/reversal", nil).RequireSuccess()
	}

	account := getAccount(server.Staff, contact, "")
	require.Equal(t, []string{"100", "-100"}, listAmounts(account))
	assert.True(t, account.Items[0].IsReversal)
	assert.True(t, account.Items[1].IsReversed)
}

func TestADocumentEntryCannotBeReversedAsATransaction(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	entry := prepareDocumentEntry(server, api.AccountEntryKindInvoice, 0)
	postDocumentEntry(t, server, entry)
	entryID := getAccount(server.Staff, api.Contact{ID: entry.ContactID}, "").Items[0].ID

	server.Manager.Post("/account-entries/"+entryID.String()+"/reversal", nil).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestADocumentChangesTheBalance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for name, testCase := range map[string]struct {
		kind            api.AccountEntryKind
		bankAmount      int64
		expectedBalance string
	}{
		"an invoice is owed by the contact":       {api.AccountEntryKindInvoice, 0, "20000"},
		"a voucher is owed to the contact":        {api.AccountEntryKindExpenseVoucher, 0, "-20000"},
		"an incoming transfer offsets an invoice": {api.AccountEntryKindInvoice, 15_000, "5000"},
		"an outgoing transfer offsets a voucher":  {api.AccountEntryKindEExpense, 20_000, "0"},
	} {
		entry := prepareDocumentEntry(server, testCase.kind, testCase.bankAmount)

		postDocumentEntry(t, server, entry)

		assert.Equal(t, testCase.expectedBalance, server.GetBalance(entry.ContactID), name)
	}
}

func TestADocumentIsPostedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	entry := prepareDocumentEntry(server, api.AccountEntryKindInvoice, 0)

	postDocumentEntry(t, server, entry)
	postDocumentEntry(t, server, entry)

	assert.Equal(t, "20000", server.GetBalance(entry.ContactID))
}

func TestADocumentAndItsTransferAreReversedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	entry := prepareDocumentEntry(server, api.AccountEntryKindInvoice, 15_000)
	postDocumentEntry(t, server, entry)

	for range 2 {
		require.NoError(t, server.RunTransaction(func(tx pgx.Tx) error {
			return contacts.ReverseDocumentEntry(t.Context(), tx, entry.OrgID, entry.DocumentID, entry.UserID, apitest.StartTime)
		}))
	}

	assert.Equal(t, "0", server.GetBalance(entry.ContactID))
}
