package sanctions

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/paging"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/sanctions/store"
)

func (s *Service) ensureLogKey(ctx context.Context, actor access.Actor) (keys.Key, error) {
	return s.Keyring.EnsureKey(ctx, s.Pool, keys.Owner{OrgID: actor.OrgID, ID: actor.OrgID, Purpose: "sanctions_queries"})
}

func formatTermsLabel(queryID uuid.UUID) string { return queryID.String() + "/terms" }

func formatHitsLabel(queryID uuid.UUID) string { return queryID.String() + "/hits" }

func decryptJSON(key keys.Key, label string, ciphertext []byte, target any) error {
	content, err := key.Decrypt(label, ciphertext)
	if err != nil {
		return fmt.Errorf("decrypt sanctions query %s: %w", label, err)
	}
	return json.Unmarshal(content, target)
}

// getUserFilter restricts staff to their own queries.
func getUserFilter(actor access.Actor) *uuid.UUID {
	return lo.Ternary(actor.IsManager(), nil, &actor.UserID)
}

func (s *Service) logQuery(ctx context.Context, actor access.Actor, query api.SanctionsQuery) error {
	key, err := s.ensureLogKey(ctx, actor)
	if err != nil {
		return err
	}
	return store.New(s.Pool).InsertQuery(ctx, store.InsertQueryParams{
		ID:             query.ID,
		OrgID:          actor.OrgID,
		UserID:         actor.UserID,
		QueriedAt:      query.QueriedAt,
		Kind:           string(query.Kind),
		HitCount:       query.HitCount,
		Lists:          lo.Must(json.Marshal(query.Lists)),
		EncryptedTerms: key.Encrypt(formatTermsLabel(query.ID), lo.Must(json.Marshal(query.Terms))),
		EncryptedHits:  key.Encrypt(formatHitsLabel(query.ID), lo.Must(json.Marshal(query.Hits))),
	})
}

// ListQueries returns one page of the query log, newest first.
func (s *Service) ListQueries(ctx context.Context, actor access.Actor, params api.ListSanctionsQueriesParams) (api.SanctionsQueryPage, error) {
	page, err := paging.ParseRequest(params.Cursor, params.Limit, paging.NewestFirst)
	if err != nil {
		return api.SanctionsQueryPage{}, err
	}
	key, err := s.ensureLogKey(ctx, actor)
	if err != nil {
		return api.SanctionsQueryPage{}, err
	}
	rows, err := store.New(s.Pool).ListQueries(ctx, store.ListQueriesParams{
		OrgID: actor.OrgID, UserID: getUserFilter(actor), AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.SanctionsQueryPage{}, fmt.Errorf("list sanctions queries: %w", err)
	}
	rows, nextCursor := paging.SplitPage(page, rows, func(row store.ListQueriesRow) paging.TimeKey {
		return paging.TimeKey{Time: row.QueriedAt, ID: row.ID}
	})
	items := make([]api.SanctionsQueryListItem, len(rows))
	for index, row := range rows {
		items[index] = api.SanctionsQueryListItem{
			ID: row.ID, Kind: api.SanctionsSearchKind(row.Kind), QueriedAt: row.QueriedAt, QueriedByName: row.UserName, HitCount: row.HitCount,
		}
		if err := decryptJSON(key, formatTermsLabel(row.ID), row.EncryptedTerms, &items[index].Terms); err != nil {
			return api.SanctionsQueryPage{}, err
		}
	}
	return api.SanctionsQueryPage{Items: items, NextCursor: nextCursor}, nil
}

// GetQuery returns a logged query with the hits and list versions that it had.
func (s *Service) GetQuery(ctx context.Context, actor access.Actor, id uuid.UUID) (api.SanctionsQuery, error) {
	row, err := store.New(s.Pool).GetQuery(ctx, store.GetQueryParams{ID: id, OrgID: actor.OrgID, UserID: getUserFilter(actor)})
	if database.IsNoRows(err) {
		return api.SanctionsQuery{}, problem.NewNotFound("sanctions query", id)
	}
	if err != nil {
		return api.SanctionsQuery{}, fmt.Errorf("get sanctions query %s: %w", id, err)
	}
	key, err := s.ensureLogKey(ctx, actor)
	if err != nil {
		return api.SanctionsQuery{}, err
	}
	query := api.SanctionsQuery{
		ID: id, Kind: api.SanctionsSearchKind(row.Kind), QueriedAt: row.QueriedAt, QueriedByName: row.UserName, HitCount: row.HitCount,
	}
	err = errors.Join(
		json.Unmarshal(row.Lists, &query.Lists),
		decryptJSON(key, formatTermsLabel(id), row.EncryptedTerms, &query.Terms),
		decryptJSON(key, formatHitsLabel(id), row.EncryptedHits, &query.Hits),
	)
	return query, err
}

// DeleteExpiredQueries applies the retention period, which is at least one year.
func (s *Service) DeleteExpiredQueries(ctx context.Context) error {
	cutoffTime := s.Clock.Now().AddDate(-max(s.Settings.QueryRetentionYears, 1), 0, 0)
	if err := store.New(s.Pool).DeleteQueriesBefore(ctx, cutoffTime); err != nil {
		return fmt.Errorf("delete sanctions queries before %s: %w", cutoffTime, err)
	}
	return nil
}
