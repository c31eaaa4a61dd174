package evidence

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/evidence/store"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/retention"
)

const (
	maxRecordCount = 20_000
	pageSize       = 200
)

// selection names the records of an export. A nil recordIDs selects every record of the period.
type selection struct {
	branchIDs []uuid.UUID
	period    clock.Period
	recordIDs []uuid.UUID
}

func (s *Service) resolveSelection(ctx context.Context, actor access.Actor, params api.GetInspectionSummaryParams) (selection, error) {
	branchIDs, err := actor.SelectBranches(params.BranchID)
	if err != nil {
		return selection{}, err
	}
	selected := selection{branchIDs: branchIDs, period: clock.NewPeriod(params.StartDate, params.EndDate)}
	switch {
	case !selected.period.Start.Before(selected.period.End):
		err = problem.NewInvalidField("end_date", api.FieldErrorCodeTooSmall)
	case params.VerificationID != nil:
		selected.recordIDs, err = s.listPersonRecordIDs(ctx, actor, *params.VerificationID)
	case params.StartDate == nil:
		err = problem.NewInvalidField("start_date", api.FieldErrorCodeRequired)
	case params.EndDate == nil:
		err = problem.NewInvalidField("end_date", api.FieldErrorCodeRequired)
	}
	return selected, err
}

func (s *Service) listPersonRecordIDs(ctx context.Context, actor access.Actor, verificationID uuid.UUID) ([]uuid.UUID, error) {
	record, err := s.Verifications.GetRecord(ctx, s.Pool, actor, verificationID)
	if err != nil {
		return nil, err
	}
	person, err := retention.LoadPerson(ctx, s.Pool, record)
	return person.RecordIDs, err
}

// visitRecords calls visit for each selected record, oldest first. It holds no connection meanwhile.
func (s *Service) visitRecords(ctx context.Context, selected selection, visit func(store.ListSelectedRecordsRow) error) error {
	params := store.ListSelectedRecordsParams{
		BranchIds: selected.branchIDs, RecordIds: selected.recordIDs, AfterTime: selected.period.Start, EndTime: selected.period.End, RowLimit: pageSize,
	}
	for {
		rows, err := store.New(s.Pool).ListSelectedRecords(ctx, params)
		if err != nil {
			return fmt.Errorf("list records after %s: %w", params.AfterTime, err)
		}
		for _, row := range rows {
			if err := visit(row); err != nil {
				return err
			}
			params.AfterTime, params.AfterID = row.CreatedAt, row.ID
		}
		if len(rows) < pageSize {
			return nil
		}
	}
}

// GetInspectionSummary counts the records that an inspection export would hold.
func (s *Service) GetInspectionSummary(ctx context.Context, actor access.Actor, params api.GetInspectionSummaryParams) (api.InspectionSummary, error) {
	selected, err := s.resolveSelection(ctx, actor, params)
	if err != nil {
		return api.InspectionSummary{}, err
	}
	return s.countRecords(ctx, selected)
}

func (s *Service) countRecords(ctx context.Context, selected selection) (api.InspectionSummary, error) {
	var summary api.InspectionSummary
	err := s.visitRecords(ctx, selected, func(row store.ListSelectedRecordsRow) error {
		if summary.RecordCount == maxRecordCount {
			return problem.New(problem.Conflict, api.ErrorCodeExportTooLarge, "selection has more than %d records", maxRecordCount).
				WithParam("limit", maxRecordCount)
		}
		summary.RecordCount++
		if row.Status == string(api.VerificationStatusSealed) {
			summary.SealedCount++
		}
		return nil
	})
	return summary, err
}
