package fake

import (
	"encoding/json"
	"net/http"

	"github.com/samber/lo"
)

// mysoftBankPageSize is lower than the client's limit, as a real server's may be.
const mysoftBankPageSize = 100

// MysoftBankTransaction is a row of Mysoft's BankTransactionModel, with amounts in whole lira.
type MysoftBankTransaction struct {
	ID             int    `json:"id"`
	IBAN           string `json:"iban"`
	CurrencyCode   string `json:"currencyCode"`
	DocDate        string `json:"docDate"`
	PlusMinus      int    `json:"plusMinus"`
	Amount         int    `json:"amt"`
	CurrentBalance int    `json:"currentBalance"`
	OtherName      string `json:"otherName"`
	OtherTaxID     string `json:"otherVknTckn"`
}

// ServeBankTransactions adds the bank operation over transactions, which are in ID order.
func (m *Mysoft) ServeBankTransactions(transactions []MysoftBankTransaction) {
	m.HandleOperation("POST /api/Finance/getBankTransactionList", func(r *http.Request) (any, error) {
		var request struct {
			IBAN, StartDate, EndDate string
			AfterValue, Limit        int
		}
		if err := json.NewDecoder(r.Body).Decode(&request); err != nil {
			return nil, err
		}
		selected := lo.Filter(transactions, func(row MysoftBankTransaction, _ int) bool {
			return row.IBAN == request.IBAN && row.ID > request.AfterValue && row.DocDate >= request.StartDate && row.DocDate <= request.EndDate
		})
		return lo.Slice(selected, 0, min(request.Limit, mysoftBankPageSize)), nil
	})
}
