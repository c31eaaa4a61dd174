package documents

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/rules"
)

// MatchWarnings locks the documents' bank movements and returns the rule warnings that apply.
func (s *Service) MatchWarnings(ctx context.Context, tx pgx.Tx, actor access.Actor, records ...Record) ([]api.RuleWarning, error) {
	matcher, err := rules.LoadMatcher(ctx, tx, actor.OrgID)
	if err != nil {
		return nil, err
	}
	var warnings []api.RuleWarning
	for _, record := range records {
		movement, err := s.LockMovement(ctx, tx, record)
		if err != nil {
			return nil, err
		}
		subject := rules.Subject{Name: record.Party.Name, TaxID: record.Party.TaxID, Description: movement.Description}
		warnings = append(warnings, matcher.MatchSubject(subject)...)
	}
	return lo.Uniq(warnings), nil
}

// CheckWarnings returns a conflict unless every matching rule was acknowledged now or earlier. It
// keeps the acknowledgements on the record.
func (s *Service) CheckWarnings(ctx context.Context, tx pgx.Tx, actor access.Actor, record *Record, acknowledgedRuleIDs *[]uuid.UUID) error {
	warnings, err := s.MatchWarnings(ctx, tx, actor, *record)
	if err != nil {
		return err
	}
	record.AcknowledgedRuleIds = lo.Union(record.AcknowledgedRuleIds, lo.FromPtr(acknowledgedRuleIDs))
	return rules.CheckAcknowledged(warnings, record.AcknowledgedRuleIds)
}
