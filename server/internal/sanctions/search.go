package sanctions

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
)

const maxHitCount = 25

// SearchLists returns a result only if every imported list was searched and the query was logged.
func (s *Service) SearchLists(ctx context.Context, actor access.Actor, search api.SanctionsSearch) (api.SanctionsQuery, error) {
	var err error
	if search.Terms, err = normalizeTerms(search); err != nil {
		return api.SanctionsQuery{}, err
	}
	var snapshot Snapshot
	err = s.Pool.AcquireFunc(ctx, func(connection *pgxpool.Conn) (err error) {
		snapshot, err = s.LoadSnapshot(ctx, connection)
		return err
	})
	if err != nil {
		return api.SanctionsQuery{}, problem.NewUnavailable("sanctions search", err)
	}
	if len(snapshot.Lists) == 0 {
		return api.SanctionsQuery{}, problem.New(problem.Unavailable, api.ErrorCodeSanctionsUnavailable, "no sanctions list is imported")
	}

	hits := snapshot.FindHits(search)
	query := api.SanctionsQuery{
		ID:            uuid.New(),
		Kind:          search.Kind,
		Terms:         search.Terms,
		QueriedAt:     s.Clock.Now(),
		QueriedByName: actor.Name,
		HitCount:      len(hits),
		Hits:          lo.Slice(hits, 0, maxHitCount),
		Lists:         snapshot.Lists,
	}
	if err := s.logQuery(ctx, actor, query); err != nil {
		return api.SanctionsQuery{}, problem.NewUnavailable("sanctions query log", err)
	}
	return query, nil
}
