package bank_test

import (
	"errors"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/app"
	"miyar.app/server/internal/bank"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
)

func refreshAccounts(server *apitest.Server) []api.BankAccount {
	return apitest.DecodeBody[api.BankAccountList](server.Staff.Post("/bank-accounts/refresh", nil)).Items
}

func useMysoftFeed(dependencies *app.Dependencies) { dependencies.NewBankFeed = bank.NewMysoftFeed }

// newMysoftServer returns a connected server with one account, whose IBAN is garantiIBAN.
func newMysoftServer(t *testing.T, transactions ...fake.MysoftBankTransaction) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t, useMysoftFeed)
	server.ConnectIntegrator()
	server.CreateBankAccount(withIBAN(garantiIBAN))
	server.Fakes.Mysoft.ServeBankTransactions(transactions)
	return server
}

// buildTransaction returns the deposit of 100 that brings the balance to id × 100.
func buildTransaction(id int) fake.MysoftBankTransaction {
	return fake.MysoftBankTransaction{
		ID: id, IBAN: garantiIBAN, CurrencyCode: "TRY", DocDate: "2027-01-07T23:30:00", PlusMinus: 1, Amount: 100, CurrentBalance: id * 100,
	}
}

func TestRepeatedRefreshAddsNothing(t *testing.T) {
	t.Parallel()
	server := newMysoftServer(t, buildTransaction(1), buildTransaction(2))
	refreshAccounts(server)

	refreshAccounts(server)

	assert.Len(t, server.ListBankMovements(""), 2)
}

func TestOneFailedAccountDoesNotStopTheOthers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Fakes.Bank.SetAccountError(server.CreateBankAccount().Iban, errors.New("bank is down"))
	server.CreateBankAccount()

	actual := refreshAccounts(server)

	assert.Equal(t, new(api.BankRefreshErrorUnavailable), actual[0].RefreshError)
	assert.WithinDuration(t, apitest.StartTime, *actual[1].RefreshedAt, 0)
}

func TestSuccessfulRefreshClearsTheFailure(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateBankAccount()
	server.Fakes.Bank.SetAccountError(account.Iban, errors.New("bank is down"))
	refreshAccounts(server)
	server.Fakes.Bank.SetAccountError(account.Iban, nil)

	assert.Nil(t, refreshAccounts(server)[0].RefreshError)
}

func TestRefreshWithoutMysoftReportsNotConnected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, useMysoftFeed)
	server.CreateBankAccount()

	assert.Equal(t, new(api.BankRefreshErrorNotConnected), refreshAccounts(server)[0].RefreshError)
}

func TestEveryPageOfTheFeedIsRead(t *testing.T) {
	t.Parallel()
	server := newMysoftServer(t, lo.Times(250, func(index int) fake.MysoftBankTransaction { return buildTransaction(index + 1) })...)

	refreshAccounts(server)

	assert.Equal(t, []int{250}, apitest.QueryColumn[int](server, "SELECT count(*) FROM bank_movements"))
}

func TestMysoftTransactionBecomesAMovement(t *testing.T) {
	t.Parallel()
	transaction := buildTransaction(1)
	transaction.PlusMinus, transaction.OtherName, transaction.OtherTaxID = -1, "Hüseyin Kılıç", "12345678950"
	server := newMysoftServer(t, transaction)

	refreshAccounts(server)

	actual := server.ListBankMovements("")[0]
	assert.Equal(t, []string{"2027-01-07", "-100", "Hüseyin Kılıç", "12345678950"},
		[]string{actual.Date.Format(time.DateOnly), actual.Amount.String(), *actual.CounterpartyName, *actual.CounterpartyTaxID})
}

func TestFeedDoesNotRepeatAnImportedMovement(t *testing.T) {
	t.Parallel()
	server := newMysoftServer(t, buildTransaction(1), buildTransaction(2))
	server.ImportStatementRows(listAccounts(server.Manager)[0], "07.01.2027;"+customerPayment+";100;100").RequireSuccess()

	refreshAccounts(server)
	refreshAccounts(server)

	assert.Len(t, server.ListBankMovements(""), 2)
}

func TestUnusableFeedDataFailsTheRefresh(t *testing.T) {
	t.Parallel()
	for name, edit := range map[string]func(*fake.MysoftBankTransaction){
		"sign contradicts the balance": func(transaction *fake.MysoftBankTransaction) { transaction.PlusMinus = -1 },
		"foreign currency":             func(transaction *fake.MysoftBankTransaction) { transaction.CurrencyCode = "USD" },
	} {
		transaction := buildTransaction(2)
		edit(&transaction)
		server := newMysoftServer(t, buildTransaction(1), transaction)

		assert.Equal(t, new(api.BankRefreshErrorUnavailable), refreshAccounts(server)[0].RefreshError, name)
	}
}
