package verifications

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/namesearch"
	"miyar.app/server/internal/paging"
	"miyar.app/server/internal/verifications/store"
)

// maxSummaryCount keeps the cost of the summary independent of the number of records.
const maxSummaryCount = 100

var allStatuses = []string{string(api.VerificationStatusDraft), string(api.VerificationStatusPendingSeal), string(api.VerificationStatusSealed)}

// ListVerifications returns one page of the actor's records, newest first.
func (s *Service) ListVerifications(ctx context.Context, actor access.Actor, params api.ListVerificationsParams) (api.VerificationPage, error) {
	branchIDs, err := actor.SelectBranches(params.BranchID)
	if err != nil {
		return api.VerificationPage{}, err
	}
	page, err := paging.ParseRequest(params.Cursor, params.Limit, paging.NewestFirst)
	if err != nil {
		return api.VerificationPage{}, err
	}
	sortKeys, err := s.listSortKeys(ctx, branchIDs, params, page)
	if err != nil {
		return api.VerificationPage{}, fmt.Errorf("list verifications: %w", err)
	}
	sortKeys, nextCursor := paging.SplitPage(page, sortKeys, func(key paging.TimeKey) paging.TimeKey { return key })
	items, err := s.ListItemsByID(ctx, lo.Map(sortKeys, func(key paging.TimeKey, _ int) uuid.UUID { return key.ID }))
	return api.VerificationPage{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) listSortKeys(ctx context.Context, branchIDs []uuid.UUID, params api.ListVerificationsParams, page paging.Request[paging.TimeKey]) ([]paging.TimeKey, error) {
	queries, status := store.New(s.Pool), (*string)(params.Status)
	search := namesearch.ParseQuery(lo.FromPtr(params.Search))
	if len(search.Patterns) == 0 {
		rows, err := queries.ListVerificationKeys(ctx, store.ListVerificationKeysParams{
			BranchIds: branchIDs, Status: status, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit(),
		})
		return lo.Map(rows, func(row store.ListVerificationKeysRow, _ int) paging.TimeKey {
			return paging.TimeKey{Time: row.CreatedAt, ID: row.ID}
		}), err
	}
	statuses := allStatuses
	if status != nil {
		statuses = []string{*status}
	}
	rows, err := queries.SearchVerificationKeys(ctx, store.SearchVerificationKeysParams{
		PrefixGroups: search.PrefixGroups, Patterns: search.Patterns,
		BranchIds: branchIDs, Statuses: statuses, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit(),
	})
	return lo.Map(rows, func(row store.SearchVerificationKeysRow, _ int) paging.TimeKey {
		return paging.TimeKey{Time: row.CreatedAt, ID: row.ID}
	}), err
}

// ListItemsByID returns list rows, newest first. The caller has checked access to each ID.
func (s *Service) ListItemsByID(ctx context.Context, ids []uuid.UUID) ([]api.VerificationListItem, error) {
	rows, err := store.New(s.Pool).ListVerificationsByID(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("list %d verifications by ID: %w", len(ids), err)
	}
	items := make([]api.VerificationListItem, 0, len(rows))
	for _, row := range rows {
		key, err := s.Keyring.UnwrapKey(newKeyOwner(row.OrgID, row.ID), row.MasterKeyID, row.WrappedKey)
		if err != nil {
			return nil, err
		}
		// An altered record is listed without its name, so that it hides neither itself nor its page.
		fields, err := decryptListFields(key, row.EncryptedListFields)
		if err != nil && !errors.Is(err, keys.ErrCorrupt) {
			return nil, fmt.Errorf("verification %s: %w", row.ID, err)
		}
		items = append(items, api.VerificationListItem{
			ID:          row.ID,
			BranchID:    row.BranchID,
			CreatedAt:   row.CreatedAt,
			FirstName:   fields.FirstName,
			LastName:    fields.LastName,
			Nationality: fields.Nationality,
			Method:      api.VerificationMethod(row.Method),
			Status:      api.VerificationStatus(row.Status),
			Missing:     convertStrings[api.MissingItem](row.Missing),
			ChipOutcome: fields.ChipOutcome,
		})
	}
	return items, nil
}

// GetSummary counts the records that wait for a seal or for missing items.
func (s *Service) GetSummary(ctx context.Context, actor access.Actor, branchFilter *uuid.UUID) (api.VerificationSummary, error) {
	branchIDs, err := actor.SelectBranches(branchFilter)
	if err != nil {
		return api.VerificationSummary{}, err
	}
	listCaptureTimes := func(status api.VerificationStatus) ([]time.Time, error) {
		return store.New(s.Pool).ListOldestCaptureTimes(ctx, store.ListOldestCaptureTimesParams{
			BranchIds: branchIDs, Status: string(status), RowLimit: maxSummaryCount,
		})
	}
	pendingTimes, err := listCaptureTimes(api.VerificationStatusPendingSeal)
	if err != nil {
		return api.VerificationSummary{}, fmt.Errorf("count pending verifications: %w", err)
	}
	draftTimes, err := listCaptureTimes(api.VerificationStatusDraft)
	if err != nil {
		return api.VerificationSummary{}, fmt.Errorf("count draft verifications: %w", err)
	}
	summary := api.VerificationSummary{PendingSealCount: len(pendingTimes), DraftCount: len(draftTimes)}
	if len(pendingTimes) > 0 {
		summary.OldestPendingSealAt = &pendingTimes[0]
	}
	return summary, nil
}
