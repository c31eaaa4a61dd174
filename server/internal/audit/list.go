package audit

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit/store"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/paging"
)

type sortKey struct {
	Time time.Time `json:"time"`
	ID   int64     `json:"id"`
}

// ListEvents returns one page of the events of the actor's branches and of the whole organisation.
func (s *Service) ListEvents(ctx context.Context, actor access.Actor, params api.ListAuditEventsParams) (api.AuditEventPage, error) {
	scopeIDs, err := actor.SelectBranches(params.BranchID)
	if err != nil {
		return api.AuditEventPage{}, err
	}
	if params.BranchID == nil {
		scopeIDs = append([]uuid.UUID{actor.OrgID}, scopeIDs...)
	}
	categories := allCategories
	if params.Category != nil {
		categories = []api.AuditCategory{*params.Category}
	}
	period := clock.NewPeriod(params.StartDate, params.EndDate)
	page, err := paging.ParseRequest(params.Cursor, params.Limit, sortKey{Time: period.End})
	if err != nil {
		return api.AuditEventPage{}, err
	}

	rows, err := store.New(s.Pool).ListEvents(ctx, store.ListEventsParams{
		ScopeIds:   scopeIDs,
		Categories: lo.Map(categories, func(category api.AuditCategory, _ int) string { return string(category) }),
		UserID:     params.UserID,
		SubjectID:  params.SubjectID,
		StartTime:  period.Start,
		AfterTime:  page.After.Time,
		AfterID:    page.After.ID,
		RowLimit:   page.RowLimit(),
	})
	if err != nil {
		return api.AuditEventPage{}, fmt.Errorf("list audit events: %w", err)
	}
	rows, nextCursor := paging.SplitPage(page, rows, func(row store.ListEventsRow) sortKey { return sortKey{Time: row.OccurredAt, ID: row.ID} })
	return api.AuditEventPage{Items: lo.Map(rows, describeEvent), NextCursor: nextCursor}, nil
}

func describeEvent(row store.ListEventsRow, _ int) api.AuditEvent {
	return api.AuditEvent{
		ID:         strconv.FormatInt(row.ID, 10),
		Action:     api.AuditAction(row.Action),
		Category:   api.AuditCategory(row.Category),
		SubjectID:  row.SubjectID,
		OccurredAt: row.OccurredAt,
		BranchName: row.BranchName,
		UserName:   row.UserName,
	}
}
