package bank

import (
	"context"
	"errors"
	"strconv"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/mysoft"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/statement"
)

// mysoftFeed reads movements through the organisation's Mysoft account.
type mysoftFeed struct {
	integrator *integrator.Service
}

func NewMysoftFeed(service *integrator.Service) Feed { return mysoftFeed{integrator: service} }

func (f mysoftFeed) FetchMovements(ctx context.Context, query FeedQuery) ([]statement.Movement, error) {
	account, err := f.integrator.GetAccount(ctx, query.OrgID)
	if problem.HasCode(err, api.ErrorCodeIntegratorNotConnected) {
		return nil, ErrFeedNotConnected
	}
	if err != nil {
		return nil, err
	}
	transactions, err := f.integrator.Client.ListBankTransactions(ctx, account, query.IBAN, query.FirstDate, query.LastDate)
	if err != nil {
		return nil, err
	}
	movements := lo.Map(transactions, func(transaction mysoft.BankTransaction, _ int) statement.Movement {
		movement := statement.Movement{
			FeedID:       strconv.Itoa(transaction.ID),
			Date:         clock.ToBusinessDate(transaction.Time),
			Amount:       transaction.Amount,
			BalanceAfter: transaction.BalanceAfter,
			Description:  transaction.Description,
			Reference:    transaction.Reference,
		}
		movement.Counterparty = statement.Counterparty{Name: transaction.OtherName, IBAN: transaction.OtherIBAN, TaxID: transaction.OtherTaxID}
		return statement.CompleteMovement(movement, transaction.Type)
	})
	if statement.ContradictsBalances(movements) {
		return nil, errors.New("plusMinus of the transactions contradicts their currentBalance")
	}
	return movements, nil
}
