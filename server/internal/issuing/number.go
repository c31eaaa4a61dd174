package issuing

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/issuing/store"
	"miyar.app/server/internal/series"
)

// numberAndSend commits the number and then sends the document. A paper voucher is complete at the commit.
func (s *Service) numberAndSend(ctx context.Context, plan issuePlan, releaseQueue func()) error {
	// From here on, a client that disconnects must not leave a numbered document unsent.
	ctx = context.WithoutCancel(ctx)
	lease := s.newLease(plan.series.ID, plan.documentID)
	record, err := database.Transact(ctx, s.Pool, func(tx pgx.Tx) (documents.Record, error) {
		record, err := lockDraft(ctx, tx, plan.issueCommand)
		if err != nil {
			return record, err
		}
		if err := s.finalizeDraft(ctx, tx, plan, &record); err != nil {
			return record, err
		}
		if err := s.assignNumber(ctx, tx, plan, lease, &record); err != nil || record.IsElectronic() {
			return record, err
		}
		return record, s.applyOutcome(ctx, tx, lease, record, outcome{state: api.SendStateAccepted})
	})
	if err != nil || !record.IsElectronic() {
		return ignoreSuperseded(err)
	}
	result := s.sendDocument(ctx, plan.account, record)
	result.onLeaseEnd = releaseQueue
	return s.recordOutcome(ctx, lease, record, result)
}

func (s *Service) assignNumber(ctx context.Context, tx pgx.Tx, plan issuePlan, lease store.SendLease, record *documents.Record) error {
	rowCount, err := store.New(tx).InsertLease(ctx, store.InsertLeaseParams(lease))
	if err != nil {
		return fmt.Errorf("insert lease of series %s: %w", lease.SeriesID, err)
	}
	if rowCount == 0 {
		return errLeaseTaken
	}
	// The time is read under the lease, so that dates never decrease within a series.
	issuedAt := s.Clock.Now()
	number, err := series.AllocateNumber(ctx, tx, plan.series, issuedAt)
	if err != nil {
		return err
	}
	record.SeriesKind, record.SeriesID, record.Number = &plan.series.Kind, &plan.series.ID, &number.Text
	record.IssuedBy, record.IssuedAt = &plan.actor.UserID, &issuedAt
	record.Status, record.SendState = api.DocumentStatusDraft, api.SendStateSending
	record.FailureCode, record.IntegratorMessage = nil, nil
	documents.ClearIssueRequest(record)
	return s.Documents.SaveContent(ctx, tx, record)
}
