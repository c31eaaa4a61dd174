// Package kmts looks bullion labels up in the state precious metal registry (KMTS).
package kmts

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"unicode"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/kmts/store"
	"miyar.app/server/internal/paging"
	"miyar.app/server/internal/problem"
)

// Service implements the KMTS operations.
type Service struct {
	Pool   *pgxpool.Pool
	Clock  clock.Clock
	Client Client
}

// GetConsent tells when the actor's organisation accepted the disclosure, if it has.
func (s *Service) GetConsent(ctx context.Context, actor access.Actor) (api.KmtsConsent, error) {
	acceptedAt, err := store.New(s.Pool).GetConsentTime(ctx, actor.OrgID)
	if database.IsNoRows(err) {
		return api.KmtsConsent{}, nil
	}
	if err != nil {
		return api.KmtsConsent{}, fmt.Errorf("get KMTS consent of %s: %w", actor.OrgID, err)
	}
	return api.KmtsConsent{KmtsConsentAt: &acceptedAt}, nil
}

// AcceptDisclosure records the organisation's first acceptance.
func (s *Service) AcceptDisclosure(ctx context.Context, actor access.Actor) (api.KmtsConsent, error) {
	now := s.Clock.Now()
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		rowCount, err := store.New(tx).InsertConsent(ctx, store.InsertConsentParams{OrgID: actor.OrgID, AcceptedBy: actor.UserID, AcceptedAt: now})
		if err != nil || rowCount == 0 {
			return err
		}
		return audit.RecordEvent(ctx, tx, actor, audit.Event{Action: api.AuditActionKmtsDisclosureAccepted, SubjectID: actor.OrgID, OccurredAt: now})
	})
	if err != nil {
		return api.KmtsConsent{}, fmt.Errorf("store KMTS consent of %s: %w", actor.OrgID, err)
	}
	return s.GetConsent(ctx, actor)
}

// LookUpLabel asks the registry and adds its answer to the history. The code is opaque: a scanned
// URL is sent as text and never requested.
func (s *Service) LookUpLabel(ctx context.Context, actor access.Actor, code string) (api.KmtsQuery, error) {
	code = strings.TrimSpace(code)
	if strings.ContainsFunc(code, unicode.IsControl) {
		return api.KmtsQuery{}, problem.NewInvalidField("code", api.FieldErrorCodeInvalid)
	}
	consent, err := s.GetConsent(ctx, actor)
	if err != nil {
		return api.KmtsQuery{}, err
	}
	if consent.KmtsConsentAt == nil {
		return api.KmtsQuery{}, problem.New(problem.Conflict, api.ErrorCodeKmtsConsentRequired, "organisation has not accepted the disclosure; POST /kmts/consent first")
	}

	label, err := s.Client.LookUpLabel(ctx, code)
	if errors.Is(err, ErrLabelNotFound) {
		return api.KmtsQuery{}, problem.New(problem.NotFound, api.ErrorCodeKmtsLabelNotFound, notFoundText)
	}
	if err != nil {
		return api.KmtsQuery{}, problem.New(problem.Unavailable, api.ErrorCodeKmtsUnavailable, "KMTS is not configured or gave no valid response").WithCause(err)
	}
	row, err := store.New(s.Pool).InsertQuery(ctx, store.InsertQueryParams{
		OrgID: actor.OrgID, UserID: actor.UserID, Code: code, QueriedAt: s.Clock.Now(),
		Product: label.Product, Purity: label.Purity, WeightG: label.WeightGrams, Refinery: label.Refinery, Activated: label.IsActivated,
	})
	if err != nil {
		return api.KmtsQuery{}, fmt.Errorf("insert KMTS query: %w", err)
	}
	return convertQuery(row), nil
}

// ListQueries returns one page of the organisation's history, newest first.
func (s *Service) ListQueries(ctx context.Context, actor access.Actor, params api.ListKmtsQueriesParams) (api.KmtsQueryPage, error) {
	page, err := paging.ParseRequest(params.Cursor, params.Limit, paging.NewestFirst)
	if err != nil {
		return api.KmtsQueryPage{}, err
	}
	rows, err := store.New(s.Pool).ListQueries(ctx, store.ListQueriesParams{
		OrgID: actor.OrgID, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.KmtsQueryPage{}, fmt.Errorf("list KMTS queries: %w", err)
	}
	rows, nextCursor := paging.SplitPage(page, rows, func(row store.KmtsQuery) paging.TimeKey {
		return paging.TimeKey{Time: row.QueriedAt, ID: row.ID}
	})
	items := lo.Map(rows, func(row store.KmtsQuery, _ int) api.KmtsQuery { return convertQuery(row) })
	return api.KmtsQueryPage{Items: items, NextCursor: nextCursor}, nil
}

func convertQuery(row store.KmtsQuery) api.KmtsQuery {
	return api.KmtsQuery{
		ID: row.ID, Code: row.Code, QueriedAt: row.QueriedAt,
		Product: row.Product, Purity: row.Purity, WeightG: row.WeightG, Refinery: row.Refinery, Activated: row.Activated,
	}
}
