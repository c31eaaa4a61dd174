package chip

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/chip/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/icao"
)

// CheckEvidence returns the result that ConsumeEvidence would return now, and changes nothing.
func (s *Service) CheckEvidence(ctx context.Context, orgID uuid.UUID, evidence api.ChipEvidence) (api.ChipCheck, error) {
	if _, err := ParseIdentity(evidence, s.Clock.Now()); err != nil {
		return api.ChipCheck{}, err
	}
	return s.evaluateEvidence(evidence, func() (time.Time, error) {
		return store.New(s.Pool).GetChallengeIssueTime(ctx, store.GetChallengeIssueTimeParams{
			OrgID: orgID, Value: evidence.Challenge, IssuedAfter: s.computeExpiryCutoff(),
		})
	})
}

// ConsumeEvidence authenticates a chip read and, if it is authentic, deletes its challenge.
func (s *Service) ConsumeEvidence(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, evidence api.ChipEvidence) (api.ChipCheck, error) {
	return s.evaluateEvidence(evidence, func() (time.Time, error) {
		return store.New(tx).ConsumeChallenge(ctx, store.ConsumeChallengeParams{
			OrgID: orgID, Value: evidence.Challenge, IssuedAfter: s.computeExpiryCutoff(),
		})
	})
}

func (s *Service) evaluateEvidence(evidence api.ChipEvidence, findChallengeIssueTime func() (time.Time, error)) (api.ChipCheck, error) {
	finding := s.TrustStore.AuthenticateDocument(icao.Document{
		SOD: evidence.Sod, DataGroups: collectDataGroups(evidence), Challenge: evidence.Challenge, ChipSignature: evidence.Signature,
	})
	check := api.ChipCheck{Outcome: getOutcome(finding), Finding: api.ChipFinding(finding)}
	if finding != icao.Verified {
		return check, nil
	}
	issuedAt, err := findChallengeIssueTime()
	if database.IsNoRows(err) {
		// The signature is the chip's, but it could be a recording of an earlier read.
		return api.ChipCheck{Outcome: api.ChipOutcomePresenceUnproven, Finding: api.ChipFindingChallengeNotIssued}, nil
	}
	if err != nil {
		return api.ChipCheck{}, fmt.Errorf("find chip challenge: %w", err)
	}
	check.ChallengeIssuedAt = &issuedAt
	return check, nil
}

func getOutcome(finding icao.Finding) api.ChipOutcome {
	switch finding {
	case icao.Verified:
		return api.ChipOutcomeAuthentic
	case icao.ActiveAuthenticationUnsupported:
		return api.ChipOutcomePresenceUnproven
	case icao.IssuerNotTrusted, icao.AlgorithmUnsupported:
		return api.ChipOutcomeUnknownIssuer
	default:
		return api.ChipOutcomeFailed
	}
}
