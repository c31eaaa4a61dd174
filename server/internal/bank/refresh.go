package bank

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/bank/store"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/statement"
)

const (
	firstRefreshDays = 30
	// overlapDays re-reads the days before the last refresh, because a bank may report a movement late.
	overlapDays        = 7
	refreshConcurrency = 8
	refreshTimeout     = 25 * time.Second
)

// ErrFeedNotConnected reports that an organisation has no bank feed.
var ErrFeedNotConnected = errors.New("organisation has no bank feed")

// FeedQuery selects an account's movements on whole business dates, both included.
type FeedQuery struct {
	OrgID     uuid.UUID
	IBAN      string
	FirstDate time.Time
	LastDate  time.Time
}

// Feed is a source of bank movements.
type Feed interface {
	// FetchMovements returns movements oldest first, each with a FeedID.
	FetchMovements(ctx context.Context, query FeedQuery) ([]statement.Movement, error)
}

// RefreshAccounts fetches the new movements of each account. A failure is stored on its account.
func (s *Service) RefreshAccounts(ctx context.Context, actor access.Actor, branchFilter *uuid.UUID) (api.BankAccountList, error) {
	accounts, err := listAccounts(ctx, s.Pool, actor, branchFilter)
	if err != nil {
		return api.BankAccountList{}, err
	}
	refreshCtx, cancel := context.WithTimeout(ctx, refreshTimeout)
	defer cancel()
	var group errgroup.Group
	group.SetLimit(refreshConcurrency)
	for _, account := range accounts {
		group.Go(func() error {
			if err := s.refreshAccount(refreshCtx, actor, account); err != nil {
				return s.recordRefreshFailure(ctx, account, err)
			}
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return api.BankAccountList{}, fmt.Errorf("record refresh failure: %w", err)
	}
	return s.ListAccounts(ctx, actor, branchFilter)
}

func (s *Service) refreshAccount(ctx context.Context, actor access.Actor, account store.BankAccount) error {
	now := s.Clock.Now()
	today := clock.ToBusinessDate(now)
	firstDate := today.AddDate(0, 0, -firstRefreshDays)
	if account.RefreshedAt != nil {
		firstDate = clock.ToBusinessDate(*account.RefreshedAt).AddDate(0, 0, -overlapDays)
	}
	movements, err := s.Feed.FetchMovements(ctx, FeedQuery{OrgID: account.OrgID, IBAN: account.Iban, FirstDate: firstDate, LastDate: today})
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := lockAccountVersion(ctx, tx, actor, account.ID, account.Version); err != nil {
			return err
		}
		if _, err := insertNewMovements(ctx, tx, account, movements); err != nil {
			return err
		}
		if err := store.New(tx).RecordRefreshSuccess(ctx, account.ID, &now); err != nil {
			return fmt.Errorf("record refresh of bank account %s: %w", account.ID, err)
		}
		return publishChange(ctx, tx, account)
	})
}

func (s *Service) recordRefreshFailure(ctx context.Context, account store.BankAccount, cause error) error {
	failure := api.BankRefreshErrorNotConnected
	if !errors.Is(cause, ErrFeedNotConnected) {
		failure = api.BankRefreshErrorUnavailable
		s.Logger.WarnContext(ctx, "refresh bank account failed", "account_id", account.ID, "error", cause)
	}
	return store.New(s.Pool).RecordRefreshFailure(ctx, account.ID, new(string(failure)))
}
