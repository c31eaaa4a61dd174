package screening

import (
	"context"
	"encoding/json"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/sanctions"
	"miyar.app/server/internal/screening/store"
	"miyar.app/server/internal/verifications"
)

// customer is a record with its locked row of screenings.
type customer struct {
	record verifications.Record
	row    store.Screening
}

func (s *Service) lockCustomer(ctx context.Context, tx pgx.Tx, record verifications.Record) (customer, sanctions.Snapshot, error) {
	row, err := store.New(tx).LockScreening(ctx, store.LockScreeningParams{
		VerificationID: record.ID, BranchID: record.BranchID, CreatedAt: record.CreatedAt,
	})
	if err != nil {
		return customer{}, sanctions.Snapshot{}, fmt.Errorf("lock screening of verification %s: %w", record.ID, err)
	}
	snapshot, err := s.Sanctions.LoadSnapshot(ctx, tx)
	return customer{record: record, row: row}, snapshot, err
}

// screenSavedRecord leaves the record not screened if no list is imported.
func (s *Service) screenSavedRecord(ctx context.Context, tx pgx.Tx, record verifications.Record) error {
	locked, snapshot, err := s.lockCustomer(ctx, tx, record)
	if err != nil || len(snapshot.Lists) == 0 {
		return err
	}
	return s.screenCustomers(ctx, tx, snapshot, []customer{locked})
}

// lockCurrentResult screens the record first if the periodic task has not reached it yet.
func (s *Service) lockCurrentResult(ctx context.Context, tx pgx.Tx, record verifications.Record) (api.Screening, error) {
	locked, snapshot, err := s.lockCustomer(ctx, tx, record)
	if err != nil {
		return api.Screening{}, err
	}
	if locked.row.ListGeneration >= snapshot.ComputeGeneration() {
		return decodeResult(record, locked.row)
	}
	if err := s.screenCustomers(ctx, tx, snapshot, []customer{locked}); err != nil {
		return api.Screening{}, err
	}
	return GetResult(ctx, tx, record)
}

func (s *Service) screenCustomers(ctx context.Context, tx pgx.Tx, snapshot sanctions.Snapshot, customers []customer) error {
	for _, locked := range customers {
		if err := s.updateMatches(ctx, tx, snapshot, locked); err != nil {
			return err
		}
	}
	lists := lo.Map(snapshot.Lists, func(status api.SanctionsListStatus, _ int) api.ScreenedList {
		return api.ScreenedList{List: status.List, Version: status.Version}
	})
	err := store.New(tx).MarkScreened(ctx, store.MarkScreenedParams{
		VerificationIds: lo.Map(customers, func(locked customer, _ int) uuid.UUID { return locked.record.ID }),
		ListGeneration:  snapshot.ComputeGeneration(),
		Lists:           lo.Must(json.Marshal(lists)),
		ScreenedAt:      new(s.Clock.Now()),
	})
	if err != nil {
		return fmt.Errorf("mark %d records screened: %w", len(customers), err)
	}
	return nil
}

func (s *Service) updateMatches(ctx context.Context, tx pgx.Tx, snapshot sanctions.Snapshot, locked customer) error {
	record := locked.record
	previous, err := decryptMatches(record, locked.row)
	if err != nil {
		return err
	}
	matches := carryDecisions(previous, findMatches(snapshot, record.Content.Fields.Identity))
	if reflect.DeepEqual(previous, matches) {
		return nil
	}
	if err := storeMatches(ctx, tx, record, matches); err != nil {
		return err
	}
	if deriveStatus(matches) != api.ScreeningStatusPossibleMatch || deriveStatus(previous) == api.ScreeningStatusPossibleMatch {
		return nil
	}
	return s.recordEvent(ctx, tx, access.Actor{OrgID: record.OrgID}, api.AuditActionScreeningMatchFound, record)
}

func (s *Service) recordEvent(ctx context.Context, tx pgx.Tx, actor access.Actor, action api.AuditAction, record verifications.Record) error {
	return audit.RecordEvent(ctx, tx, actor, audit.Event{Action: action, SubjectID: record.ID, BranchID: record.BranchID, OccurredAt: s.Clock.Now()})
}
