package retention

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/paging"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/retention/store"
	"miyar.app/server/internal/verifications"
)

// EraseVerification erases one of the actor's records if its retention period has ended.
func (s *Service) EraseVerification(ctx context.Context, actor access.Actor, id uuid.UUID) error {
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := database.LockID(ctx, tx, id); err != nil {
			return err
		}
		record, err := s.Verifications.GetRecord(ctx, tx, actor, id)
		if err != nil {
			return err
		}
		if err := s.checkErasable(ctx, tx, record); err != nil {
			return err
		}
		if err := store.New(tx).DeleteRecordReferences(ctx, id); err != nil {
			return fmt.Errorf("delete references to verification %s: %w", id, err)
		}
		return s.Verifications.EraseRecord(ctx, tx, actor, record)
	})
	if err != nil {
		return err
	}
	s.Jobs.EnqueueTask(ctx, verifications.DeleteUnusedFilesTask, "")
	return nil
}

func (s *Service) checkErasable(ctx context.Context, tx pgx.Tx, record verifications.Record) error {
	person, err := lockPerson(ctx, tx, record)
	if err != nil {
		return err
	}
	policy, err := LoadPolicy(ctx, tx, record.OrgID, s.Clock.Now())
	if err != nil {
		return err
	}
	if retention := policy.ComputeRetention(person.LastActivityAt); !retention.IsErasable {
		return problem.New(problem.Conflict, api.ErrorCodeRetentionNotEnded,
			"verification %s must be kept until %s", record.ID, retention.RetainUntil)
	}
	return nil
}

// ListErasable returns one page of the actor's records whose retention period has ended.
func (s *Service) ListErasable(ctx context.Context, actor access.Actor, params api.ListErasableVerificationsParams) (api.ErasableVerificationPage, error) {
	branchIDs, err := actor.SelectBranches(params.BranchID)
	if err != nil {
		return api.ErasableVerificationPage{}, err
	}
	page, err := paging.ParseRequest(params.Cursor, params.Limit, paging.TimeKey{})
	if err != nil {
		return api.ErasableVerificationPage{}, err
	}
	policy, err := LoadPolicy(ctx, s.Pool, actor.OrgID, s.Clock.Now())
	if err != nil {
		return api.ErasableVerificationPage{}, err
	}

	rows, err := s.listConfirmedCandidates(ctx, actor.OrgID, store.ListCandidatesParams{
		BranchIds: branchIDs, CutoffTime: policy.cutoffTime, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.ErasableVerificationPage{}, fmt.Errorf("list erasable verifications: %w", err)
	}
	rows, nextCursor := paging.SplitPage(page, rows, func(row store.ListCandidatesRow) paging.TimeKey {
		return paging.TimeKey{Time: row.LastActivityAt, ID: row.VerificationID}
	})
	listItems, err := s.Verifications.ListItemsByID(ctx, lo.Map(rows, getCandidateID))
	listItemsByID := lo.KeyBy(listItems, func(item api.VerificationListItem) uuid.UUID { return item.ID })
	items := lo.Map(rows, func(row store.ListCandidatesRow, _ int) api.ErasableVerification {
		listItem := listItemsByID[row.VerificationID]
		return api.ErasableVerification{
			ID:          row.VerificationID,
			FirstName:   listItem.FirstName,
			LastName:    listItem.LastName,
			Nationality: listItem.Nationality,
			RetainUntil: policy.ComputeRetention(row.LastActivityAt).RetainUntil,
		}
	})
	return api.ErasableVerificationPage{Items: items, NextCursor: nextCursor}, err
}

// listConfirmedCandidates repeats the query until the last_activity_at of each of its rows is current.
func (s *Service) listConfirmedCandidates(ctx context.Context, orgID uuid.UUID, params store.ListCandidatesParams) ([]store.ListCandidatesRow, error) {
	for {
		rows, err := store.New(s.Pool).ListCandidates(ctx, params)
		if err != nil {
			return nil, err
		}
		updatedCount, err := s.updateLastActivityTimes(ctx, orgID, rows)
		if err != nil || updatedCount == 0 {
			return rows, err
		}
	}
}

func (s *Service) updateLastActivityTimes(ctx context.Context, orgID uuid.UUID, candidates []store.ListCandidatesRow) (updatedCount int64, err error) {
	records, err := s.Verifications.ListReadableRecords(ctx, s.Pool, lo.Map(candidates, getCandidateID))
	if err != nil {
		return 0, err
	}
	persons, err := loadPersons(ctx, s.Pool, orgID, records)
	if err != nil {
		return 0, err
	}
	for _, candidate := range candidates {
		lastActivityAt := persons[candidate.VerificationID].LastActivityAt
		if !lastActivityAt.After(candidate.LastActivityAt) {
			continue
		}
		rowCount, err := store.New(s.Pool).UpdateLastActivityTime(ctx, lastActivityAt, candidate.VerificationID)
		if err != nil {
			return 0, err
		}
		updatedCount += rowCount
	}
	return updatedCount, nil
}

func getCandidateID(row store.ListCandidatesRow, _ int) uuid.UUID { return row.VerificationID }
