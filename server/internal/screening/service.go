// Package screening checks every verified customer against the sanctions lists.
//
// A record is screened when it is saved and again after a list changes. Every write locks the
// record's row in screenings first. The result is not part of the seal, so it can change afterwards.
package screening

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/jobs"
	"miyar.app/server/internal/paging"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/sanctions"
	"miyar.app/server/internal/screening/store"
	"miyar.app/server/internal/verifications"
)

// Service implements the screening operations.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Sanctions     *sanctions.Service
	Verifications *verifications.Service
}

// RegisterHooks attaches screening to the saving, editing, sealing and describing of records.
func (s *Service) RegisterHooks(hooks *verifications.Hooks) {
	hooks.AfterSave = append(hooks.AfterSave, s.screenSavedRecord)
	hooks.BeforeIdentityChange = append(hooks.BeforeIdentityChange, s.checkIdentityEditable)
	hooks.BeforeSeal = append(hooks.BeforeSeal, s.checkDecided)
	hooks.OnDescribe = append(hooks.OnDescribe, addStatus)
}

// RegisterJobs schedules the rescreening. It polls, because an import may run in another process.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.ScheduleTask("screening:rescreen_customers", 15*time.Second, s.RescreenCustomers)
}

// checkIdentityEditable keeps staff from lifting a confirmed match by editing the name or national ID.
func (s *Service) checkIdentityEditable(ctx context.Context, tx pgx.Tx, actor access.Actor, record verifications.Record, _ api.Identity) error {
	result, err := s.lockCurrentResult(ctx, tx, record)
	if err == nil && result.Status == api.ScreeningStatusConfirmedMatch && !actor.IsManager() {
		return problem.New(problem.Conflict, api.ErrorCodeCustomerBlocked, "only a manager changes the identity of verification %s", record.ID)
	}
	return err
}

func (s *Service) checkDecided(ctx context.Context, tx pgx.Tx, record verifications.Record) error {
	result, err := s.lockCurrentResult(ctx, tx, record)
	if err == nil && result.Status == api.ScreeningStatusPossibleMatch {
		return problem.New(problem.Conflict, api.ErrorCodeScreeningDecisionRequired, "verification %s has an undecided sanctions match", record.ID)
	}
	return err
}

func addStatus(ctx context.Context, db database.Querier, record verifications.Record, verification *api.Verification) error {
	result, err := GetResult(ctx, db, record)
	verification.ScreeningStatus = &result.Status
	return err
}

// GetScreening returns a record's result for the current lists. Only a manager gets the matches.
func (s *Service) GetScreening(ctx context.Context, actor access.Actor, id uuid.UUID) (api.Screening, error) {
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.Screening, error) {
		_, result, err := s.lockRecord(ctx, tx, actor, id)
		if !actor.IsManager() {
			result.Matches = []api.ScreeningMatch{}
		}
		return result, err
	})
}

// lockRecord returns one of the actor's records with its current result, and blocks changes to both.
func (s *Service) lockRecord(ctx context.Context, tx pgx.Tx, actor access.Actor, id uuid.UUID) (verifications.Record, api.Screening, error) {
	if err := database.LockID(ctx, tx, id); err != nil {
		return verifications.Record{}, api.Screening{}, err
	}
	record, err := s.Verifications.GetRecord(ctx, tx, actor, id)
	if err != nil {
		return verifications.Record{}, api.Screening{}, err
	}
	result, err := s.lockCurrentResult(ctx, tx, record)
	return record, result, err
}

// ListPendingRecords returns one page of the records that have an undecided match, newest first.
func (s *Service) ListPendingRecords(ctx context.Context, actor access.Actor, params api.ListPendingScreeningsParams) (api.VerificationPage, error) {
	branchIDs, err := actor.SelectBranches(params.BranchID)
	if err != nil {
		return api.VerificationPage{}, err
	}
	page, err := paging.ParseRequest(params.Cursor, params.Limit, paging.NewestFirst)
	if err != nil {
		return api.VerificationPage{}, err
	}
	rows, err := store.New(s.Pool).ListPendingKeys(ctx, store.ListPendingKeysParams{
		BranchIds: branchIDs, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.VerificationPage{}, fmt.Errorf("list pending screenings: %w", err)
	}
	rows, nextCursor := paging.SplitPage(page, rows, func(row store.ListPendingKeysRow) paging.TimeKey {
		return paging.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	items, err := s.Verifications.ListItemsByID(ctx, lo.Map(rows, func(row store.ListPendingKeysRow, _ int) uuid.UUID { return row.ID }))
	return api.VerificationPage{Items: items, NextCursor: nextCursor}, err
}
