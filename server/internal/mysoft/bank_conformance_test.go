//go:build conformance

package mysoft_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/test/fake"
)

func TestBankOperationConformance(t *testing.T) {
	const accountIBAN = "TR500006209999000000000003"
	client, provider := connectClient(time.Minute)
	provider.ServeBankTransactions([]fake.MysoftBankTransaction{
		{ID: 1, IBAN: accountIBAN, CurrencyCode: "TRY", DocDate: "2027-01-08T10:00:00Z", PlusMinus: 1, Amount: 100},
	})
	validateExchanges(t, provider)
	date := time.Date(2027, time.January, 8, 0, 0, 0, 0, time.UTC)

	transactions, err := client.ListBankTransactions(t.Context(), shopAccount, accountIBAN, date, date)

	require.NoError(t, err)
	assert.Len(t, transactions, 1)
}
