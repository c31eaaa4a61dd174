package fake

import (
	"context"
	"errors"
	"strings"
	"sync"
	"time"

	"github.com/shopspring/decimal"

	"miyar.app/server/internal/bank"
	"miyar.app/server/internal/statement"
)

// unavailableIBANSuffix marks the accounts for which BankFeed always fails.
const unavailableIBANSuffix = "000000000503"

// BankFeed gives every account the same two movements on the last day of a query: a customer's
// payment and its fee. The balances continue from FeedOpeningBalance.
type BankFeed struct {
	errorsByIBAN sync.Map
}

// FeedOpeningBalance is the balance before the movements of BankFeed.
var FeedOpeningBalance = decimal.NewFromInt(1_284_350)

// SetAccountError makes every later query for one account fail with err. A nil err ends the fault.
func (f *BankFeed) SetAccountError(iban string, err error) { f.errorsByIBAN.Store(iban, err) }

// FetchMovements implements bank.Feed.
func (f *BankFeed) FetchMovements(_ context.Context, query bank.FeedQuery) ([]statement.Movement, error) {
	stored, _ := f.errorsByIBAN.Load(query.IBAN)
	if err, ok := stored.(error); ok {
		return nil, err
	}
	if strings.HasSuffix(query.IBAN, unavailableIBANSuffix) {
		return nil, errors.New("simulated bank outage")
	}
	balance := FeedOpeningBalance
	buildMovement := func(amountText, description string) statement.Movement {
		amount := decimal.RequireFromString(amountText)
		balance = balance.Add(amount)
		return statement.CompleteMovement(statement.Movement{
			FeedID: query.LastDate.Format(time.DateOnly) + amountText,
			Date:   query.LastDate, Amount: amount, BalanceAfter: new(balance), Description: description,
		}, "")
	}
	return []statement.Movement{
		buildMovement("27400", "GELEN FAST - BURAK IŞIK - 2 adet çeyrek"),
		buildMovement("-16.76", "FAST ÜCRETİ"),
	}, nil
}
