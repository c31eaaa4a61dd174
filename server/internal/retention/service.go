// Package retention decides how long a verification is kept, and erases it afterwards.
//
// The retention date follows the person's latest activity in any branch. It is computed when it is
// needed, so that no other feature has to maintain it and no sealed row changes.
package retention

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/oapi-codegen/runtime/types"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/jobs"
	"miyar.app/server/internal/legalsettings"
	"miyar.app/server/internal/verifications"
)

const (
	obligedRetentionYears legalsettings.Name = "obliged_retention_years"
	generalRetentionYears legalsettings.Name = "general_retention_years"
)

// Service implements the retention operations.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Jobs          *jobs.Runner
	Verifications *verifications.Service
}

// Policy is an organisation's retention period on one business date.
type Policy struct {
	yearCount int
	// cutoffTime is the instant before which a person's last activity makes their records erasable.
	cutoffTime time.Time
}

// LoadPolicy returns the policy that applies to an organisation at now.
func LoadPolicy(ctx context.Context, db database.Querier, orgID uuid.UUID, now time.Time) (Policy, error) {
	organisation, err := accounts.GetOrganisation(ctx, db, orgID)
	if err != nil {
		return Policy{}, err
	}
	values, err := legalsettings.GetValues(ctx, db, orgID, now)
	if err != nil {
		return Policy{}, err
	}
	name := generalRetentionYears
	if accounts.IsObligedSector(organisation.Sector) {
		name = obligedRetentionYears
	}
	yearCount := int(values[name].IntPart())
	if yearCount < 1 {
		return Policy{}, fmt.Errorf("legal setting %s is %d, expected at least 1", name, yearCount)
	}
	return Policy{yearCount: yearCount, cutoffTime: clock.GetStartOfDay(clock.ToBusinessDate(now).AddDate(-yearCount, 0, 0))}, nil
}

// ComputeRetention returns the retention of the records of a person who was last active at lastActivityAt.
func (p Policy) ComputeRetention(lastActivityAt time.Time) api.Retention {
	return api.Retention{
		RetainUntil: types.Date{Time: clock.ToBusinessDate(lastActivityAt).AddDate(p.yearCount, 0, 0)},
		YearCount:   p.yearCount,
		IsErasable:  lastActivityAt.Before(p.cutoffTime),
	}
}

// GetRetention returns the retention of one of the actor's records.
func (s *Service) GetRetention(ctx context.Context, actor access.Actor, id uuid.UUID) (api.Retention, error) {
	record, err := s.Verifications.GetRecord(ctx, s.Pool, actor, id)
	if err != nil {
		return api.Retention{}, err
	}
	person, err := LoadPerson(ctx, s.Pool, record)
	if err != nil {
		return api.Retention{}, err
	}
	policy, err := LoadPolicy(ctx, s.Pool, actor.OrgID, s.Clock.Now())
	return policy.ComputeRetention(person.LastActivityAt), err
}
