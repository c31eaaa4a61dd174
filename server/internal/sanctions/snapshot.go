package sanctions

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/sanctions/matcher"
	"miyar.app/server/internal/sanctions/store"
)

const staleAge = 3 * 24 * time.Hour

// Snapshot is the set of imported lists at one time. It is empty before the first import.
type Snapshot struct {
	Lists   []api.SanctionsListStatus
	indexes []*matcher.Index
}

// ComputeGeneration returns a number that increases whenever a list is added or changes.
func (s Snapshot) ComputeGeneration() int {
	return lo.SumBy(s.Lists, func(status api.SanctionsListStatus) int { return status.Version })
}

// FindHits returns the hits in all lists, best first. terms.country must be an ISO 3166-1 alpha-2 code.
func (s Snapshot) FindHits(search api.SanctionsSearch) []api.SanctionsHit {
	hits := lo.FlatMap(s.indexes, func(index *matcher.Index, _ int) []api.SanctionsHit { return index.FindHits(search) })
	matcher.SortHits(hits)
	return hits
}

// LoadSnapshot returns the current lists, indexing any that changed since the previous call.
// connection must not be the pool: callers that wait for the index can hold all of its connections.
func (s *Service) LoadSnapshot(ctx context.Context, connection database.Querier) (Snapshot, error) {
	queries := store.New(connection)
	rows, err := queries.ListStatuses(ctx)
	if err != nil {
		return Snapshot{}, fmt.Errorf("list sanctions lists: %w", err)
	}
	var snapshot Snapshot
	for _, row := range rows {
		list := api.SanctionsList(row.List)
		cached, err := s.indexes.getIndex(ctx, queries, list, row.Version)
		if err != nil {
			return Snapshot{}, fmt.Errorf("load sanctions list %s: %w", list, err)
		}
		snapshot.indexes = append(snapshot.indexes, cached.index)
		snapshot.Lists = append(snapshot.Lists, api.SanctionsListStatus{
			List:        list,
			Version:     cached.version,
			Sha256:      cached.sha256,
			EntityCount: cached.entityCount,
			RefreshedAt: row.RefreshedAt,
			IsStale:     s.Clock.Now().Sub(row.RefreshedAt) > staleAge,
		})
	}
	return snapshot, nil
}

type cachedIndex struct {
	index       *matcher.Index
	version     int
	sha256      string
	entityCount int
}

// indexCache holds the latest index of each list.
type indexCache struct {
	mutex  sync.Mutex
	byList map[api.SanctionsList]cachedIndex
}

func (c *indexCache) getIndex(ctx context.Context, queries *store.Queries, list api.SanctionsList, minVersion int) (cachedIndex, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if cached := c.byList[list]; cached.version >= minVersion {
		return cached, nil
	}
	row, err := queries.GetEntities(ctx, string(list))
	if err != nil {
		return cachedIndex{}, err
	}
	var entities []api.SanctionsEntity
	if err := json.Unmarshal(row.Entities, &entities); err != nil {
		return cachedIndex{}, err
	}
	if c.byList == nil {
		c.byList = map[api.SanctionsList]cachedIndex{}
	}
	c.byList[list] = cachedIndex{index: matcher.NewIndex(list, entities), version: row.Version, sha256: row.Sha256, entityCount: len(entities)}
	return c.byList[list], nil
}
