package documents

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/documents/store"
	"miyar.app/server/internal/namesearch"
	"miyar.app/server/internal/paging"
)

// maxSummaryCount keeps the cost of the summary independent of the number of documents.
const maxSummaryCount = 100

var allDocumentTypes = []string{
	string(api.DocumentTypeInvoice), string(api.DocumentTypeExpenseVoucher),
	string(api.DocumentTypeEExpense), string(api.DocumentTypeDispatch),
}

var allStatuses = []string{
	string(api.DocumentStatusDraft), string(api.DocumentStatusIssued),
	string(api.DocumentStatusFailed), string(api.DocumentStatusCancelled),
}

// ListDocuments returns one page of the actor's documents, last edited first.
func (s *Service) ListDocuments(ctx context.Context, actor access.Actor, params api.ListDocumentsParams) (api.DocumentPage, error) {
	page, err := paging.ParseRequest(params.Cursor, params.Limit, paging.NewestFirst)
	if err != nil {
		return api.DocumentPage{}, err
	}
	ids, err := s.listIDs(ctx, actor, params, page.After, page.RowLimit())
	if err != nil {
		return api.DocumentPage{}, fmt.Errorf("list documents: %w", err)
	}
	items, err := s.ListItemsByID(ctx, ids)
	items, nextCursor := paging.SplitPage(page, items, func(item api.DocumentListItem) paging.TimeKey {
		return paging.TimeKey{Time: item.EditedAt, ID: item.ID}
	})
	return api.DocumentPage{Items: items, NextCursor: nextCursor}, err
}

// GetSummary counts the documents that need a retry.
func (s *Service) GetSummary(ctx context.Context, actor access.Actor, branchFilter *uuid.UUID) (api.DocumentSummary, error) {
	filter := api.ListDocumentsParams{BranchID: branchFilter, Status: new(api.DocumentStatusFailed)}
	ids, err := s.listIDs(ctx, actor, filter, paging.NewestFirst, maxSummaryCount)
	if err != nil {
		return api.DocumentSummary{}, fmt.Errorf("count failed documents: %w", err)
	}
	return api.DocumentSummary{FailedCount: len(ids)}, nil
}

// ListItemsByID returns list rows in the order of ids. The caller checks access to them.
func (s *Service) ListItemsByID(ctx context.Context, ids []uuid.UUID) ([]api.DocumentListItem, error) {
	rows, err := store.New(s.Pool).ListDocumentsByID(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("list %d documents by ID: %w", len(ids), err)
	}
	return lo.Map(rows, func(row store.ListDocumentsByIDRow, _ int) api.DocumentListItem { return describeListItem(row) }), nil
}

func (s *Service) listIDs(ctx context.Context, actor access.Actor, filter api.ListDocumentsParams, after paging.TimeKey, rowLimit int) ([]uuid.UUID, error) {
	branchIDs, err := actor.SelectBranches(filter.BranchID)
	if err != nil {
		return nil, err
	}
	docTypes := allDocumentTypes
	if filter.DocType != nil {
		docTypes = []string{string(*filter.DocType)}
	}
	queries, status, search := store.New(s.Pool), (*string)(filter.Status), namesearch.ParseQuery(lo.FromPtr(filter.Search))
	if len(search.Patterns) == 0 {
		return queries.ListDocumentIDs(ctx, store.ListDocumentIDsParams{
			BranchIds: branchIDs, DocTypes: docTypes, Status: status, AfterTime: after.Time, AfterID: after.ID, RowLimit: rowLimit,
		})
	}
	statuses := allStatuses
	if status != nil {
		statuses = []string{*status}
	}
	return queries.SearchDocumentIDs(ctx, store.SearchDocumentIDsParams{
		PrefixGroups: search.PrefixGroups, Patterns: search.Patterns,
		BranchIds: branchIDs, DocTypes: docTypes, Statuses: statuses, AfterTime: after.Time, AfterID: after.ID, RowLimit: rowLimit,
	})
}
