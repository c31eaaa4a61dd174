package screening

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/problem"
)

var decisionActions = map[api.ScreeningOutcome]api.AuditAction{
	api.ScreeningOutcomeConfirmed: api.AuditActionScreeningMatchConfirmed,
	api.ScreeningOutcomeDismissed: api.AuditActionScreeningMatchDismissed,
}

// DecideMatch appends a manager's decision to a match. The record may be sealed.
func (s *Service) DecideMatch(ctx context.Context, actor access.Actor, id uuid.UUID, request api.NewScreeningDecision) (api.Screening, error) {
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.Screening, error) {
		record, result, err := s.lockRecord(ctx, tx, actor, id)
		if err != nil {
			return api.Screening{}, err
		}
		if err := problem.CheckVersion(request.ExpectedVersion, result.Version); err != nil {
			return api.Screening{}, err
		}
		index := slices.IndexFunc(result.Matches, func(match api.ScreeningMatch) bool { return match.ID == request.MatchID && match.IsActive })
		if index < 0 {
			return api.Screening{}, problem.NewNotFound("match of verification", id)
		}
		result.Matches[index].Decisions = append(result.Matches[index].Decisions, api.ScreeningDecision{
			Outcome: request.Outcome, Note: strings.TrimSpace(request.Note), DecidedByName: actor.Name, DecidedAt: s.Clock.Now(),
		})
		if err := storeMatches(ctx, tx, record, result.Matches); err != nil {
			return api.Screening{}, err
		}
		if err := s.recordEvent(ctx, tx, actor, decisionActions[request.Outcome], record); err != nil {
			return api.Screening{}, err
		}
		return GetResult(ctx, tx, record)
	})
}

// getOutcome returns "" for an undecided match.
func getOutcome(match api.ScreeningMatch) api.ScreeningOutcome {
	return lo.LastOrEmpty(match.Decisions).Outcome
}

func deriveStatus(matches []api.ScreeningMatch) api.ScreeningStatus {
	outcomes := lo.FilterMap(matches, func(match api.ScreeningMatch, _ int) (api.ScreeningOutcome, bool) {
		return getOutcome(match), match.IsActive
	})
	switch {
	case slices.Contains(outcomes, api.ScreeningOutcomeConfirmed):
		return api.ScreeningStatusConfirmedMatch
	case slices.Contains(outcomes, ""):
		return api.ScreeningStatusPossibleMatch
	case len(outcomes) > 0:
		return api.ScreeningStatusDismissed
	default:
		return api.ScreeningStatusClear
	}
}

// carryDecisions moves earlier decisions to the matches that they still apply to. A decided match
// with no successor stays as inactive, so that no decision is lost.
func carryDecisions(previous, current []api.ScreeningMatch) []api.ScreeningMatch {
	for _, decided := range previous {
		if len(decided.Decisions) == 0 {
			continue
		}
		index := slices.IndexFunc(current, func(match api.ScreeningMatch) bool {
			return len(match.Decisions) == 0 && isSuccessor(match, decided, previous)
		})
		if index >= 0 {
			current[index].Decisions = decided.Decisions
		} else {
			decided.IsActive = false
			current = append(current, decided)
		}
	}
	return current
}

// isSuccessor lets a confirmation, but not a dismissal, survive an amendment of the entry or record.
func isSuccessor(match, decided api.ScreeningMatch, previous []api.ScreeningMatch) bool {
	if slices.ContainsFunc(previous, func(known api.ScreeningMatch) bool { return known.ID == match.ID }) {
		return match.ID == decided.ID
	}
	isSameEntry := match.Hit.List == decided.Hit.List &&
		(match.Hit.EntityID == decided.Hit.EntityID || match.Hit.Entity.Name == decided.Hit.Entity.Name)
	return isSameEntry && getOutcome(decided) == api.ScreeningOutcomeConfirmed
}
