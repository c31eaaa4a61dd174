// Package chip decides whether a chip read is authentic, and issues the challenges that prove it.
package chip

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/chip/store"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/icao"
	"miyar.app/server/internal/jobs"
	"miyar.app/server/internal/ratelimit"
)

const (
	challengeByteCount = 8
	// challengeLifetime covers a challenge's time in a phone's pool and then in its offline queue.
	challengeLifetime = 30 * 24 * time.Hour
)

var challengeRequestLimit = ratelimit.Limit{Name: "chip_challenges", MaxCount: 120, Window: time.Hour}

// Service implements the chip operations.
type Service struct {
	Pool       *pgxpool.Pool
	Clock      clock.Clock
	TrustStore icao.TrustStore
}

// CreateChallenges stores and returns count random challenges for the actor's organisation.
func (s *Service) CreateChallenges(ctx context.Context, actor access.Actor, count int) ([][]byte, error) {
	now := s.Clock.Now()
	if err := challengeRequestLimit.CountRequest(ctx, s.Pool, actor.UserID.String(), now); err != nil {
		return nil, err
	}
	challenges := make([][]byte, count)
	for index := range challenges {
		challenges[index] = make([]byte, challengeByteCount)
		rand.Read(challenges[index])
	}
	err := store.New(s.Pool).InsertChallenges(ctx, store.InsertChallengesParams{OrgID: actor.OrgID, Challenges: challenges, IssuedAt: now})
	if err != nil {
		return nil, fmt.Errorf("insert %d chip challenges: %w", count, err)
	}
	return challenges, nil
}

// RegisterJobs schedules the removal of expired challenges.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.ScheduleTask("chip:delete_expired_challenges", time.Hour, s.DeleteExpiredChallenges)
}

// DeleteExpiredChallenges removes the challenges that can no longer prove anything.
func (s *Service) DeleteExpiredChallenges(ctx context.Context) error {
	return store.New(s.Pool).DeleteExpiredChallenges(ctx, s.computeExpiryCutoff())
}

func (s *Service) computeExpiryCutoff() time.Time { return s.Clock.Now().Add(-challengeLifetime) }
