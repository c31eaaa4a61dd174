package audit

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"miyar.app/server/internal/audit/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/keys"
)

// These bound the time and memory of one page. A batch costs one signature check.
const (
	maxPageEventCount = 25_000
	maxPageBatchCount = 2500
)

// chainPosition is the end of the verified part of a chain.
type chainPosition struct {
	BatchNumber int64  `json:"batch_number"`
	EventCount  int64  `json:"event_count"`
	Digest      string `json:"digest"`
	// NextEventID is above the ID of every verified event.
	NextEventID int64 `json:"next_event_id"`
}

var chainStart = chainPosition{NextEventID: math.MinInt64}

// chainVerifier verifies the chain of one organisation up to head.
type chainVerifier struct {
	queries    *store.Queries
	publicKeys keys.PublicKeys
	orgID      uuid.UUID
	head       Head
}

func (v chainVerifier) isAtHead(position chainPosition) bool {
	return position.BatchNumber == v.head.BatchNumber && position.Digest == v.head.Digest
}

// verifyPage verifies the batches that follow start and returns the position after them.
func (v chainVerifier) verifyPage(ctx context.Context, start chainPosition) (chainPosition, error) {
	batches, err := v.queries.ListBatches(ctx, store.ListBatchesParams{
		OrgID:         v.orgID,
		AfterNumber:   start.BatchNumber,
		LastNumber:    min(start.BatchNumber+maxPageBatchCount, v.head.BatchNumber),
		MaxEventCount: start.EventCount + maxPageEventCount,
	})
	if err != nil {
		return start, err
	}
	if len(batches) == 0 && !v.isAtHead(start) {
		return start, fmt.Errorf("%w: no batch continues batch %d", ErrAltered, start.BatchNumber)
	}
	events, err := v.queries.ListEventsByID(ctx, lo.FlatMap(batches, func(batch store.AuditBatch, _ int) []int64 { return batch.EventIds }))
	if err != nil {
		return start, err
	}
	eventsByID := lo.KeyBy(events, func(event store.AuditEvent) int64 { return event.ID })

	end := start
	for _, batch := range batches {
		if end, err = v.verifyBatch(end, batch, eventsByID); err != nil {
			return start, err
		}
	}
	return end, v.verifyNoEventWasAdded(ctx, start, end)
}

// verifyBatch returns the position after a batch that follows start.
func (v chainVerifier) verifyBatch(start chainPosition, batch store.AuditBatch, eventsByID map[int64]store.AuditEvent) (chainPosition, error) {
	if !convertBatch(batch).IsAuthentic(v.publicKeys) {
		return start, fmt.Errorf("%w: batch %d has an invalid signature", ErrAltered, batch.BatchNumber)
	}
	events := lo.FilterMap(slices.Sorted(slices.Values(batch.EventIds)), func(id int64, _ int) (store.AuditEvent, bool) {
		event, exists := eventsByID[id]
		return event, exists
	})
	if start.EventCount+int64(len(events)) != batch.EventCount || computeDigest(start.Digest, events) != batch.Digest {
		return start, fmt.Errorf("%w: batch %d does not match its events or the batch before it", ErrAltered, batch.BatchNumber)
	}
	return chainPosition{
		BatchNumber: batch.BatchNumber,
		EventCount:  batch.EventCount,
		Digest:      batch.Digest,
		NextEventID: max(start.NextEventID, lo.LastOrEmpty(events).ID+1),
	}, nil
}

// verifyNoEventWasAdded detects an event that the log would show but that is neither chained nor
// queued. The ID ranges of successive pages adjoin, and together they cover every possible ID.
func (v chainVerifier) verifyNoEventWasAdded(ctx context.Context, start, end chainPosition) error {
	// As values instead of a subquery, the IDs let the planner tell a small shop from a large one.
	branchIDs, err := v.queries.ListBranchIDs(ctx, v.orgID)
	if err != nil {
		return err
	}
	eventID, err := v.queries.FindEventOutsideChain(ctx, store.FindEventOutsideChainParams{
		OrgID:        v.orgID,
		ScopeIds:     append(branchIDs, v.orgID),
		FirstEventID: start.NextEventID,
		LastEventID:  lo.Ternary(v.isAtHead(end), math.MaxInt64, end.NextEventID-1),
		AfterNumber:  start.BatchNumber,
		LastNumber:   end.BatchNumber,
	})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	return fmt.Errorf("%w: event %d is in no batch", ErrAltered, eventID)
}
