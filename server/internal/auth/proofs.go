package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/auth/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/problem"
)

// phoneProofLifetime is long because a record can wait in a phone's offline queue.
const phoneProofLifetime = 30 * 24 * time.Hour

// CreatePhoneProof returns a single-use token stating that the organisation verified the number.
func (s *Service) CreatePhoneProof(ctx context.Context, orgID uuid.UUID, phoneE164 string) (string, error) {
	proof, now := rand.Text(), s.Clock.Now()
	err := store.New(s.Pool).InsertPhoneProof(ctx, store.InsertPhoneProofParams{
		Digest:     computeProofDigest(orgID, phoneE164, proof),
		VerifiedAt: now,
		ExpiresAt:  now.Add(phoneProofLifetime),
	})
	if err != nil {
		return "", fmt.Errorf("insert phone proof: %w", err)
	}
	return proof, nil
}

// ConsumePhoneProof deletes a proof and returns the time at which the number was verified.
func (s *Service) ConsumePhoneProof(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, phoneE164, proof string) (time.Time, error) {
	verifiedAt, err := store.New(tx).ConsumePhoneProof(ctx, computeProofDigest(orgID, phoneE164, proof), s.Clock.Now())
	if database.IsNoRows(err) {
		return time.Time{}, problem.New(problem.Invalid, api.ErrorCodePhoneProofInvalid,
			"phone_proof is used, expired, or belongs to another phone or organisation")
	}
	if err != nil {
		return time.Time{}, fmt.Errorf("consume phone proof: %w", err)
	}
	return verifiedAt, nil
}

func computeProofDigest(orgID uuid.UUID, phoneE164, proof string) []byte {
	digest := sha256.Sum256([]byte(orgID.String() + "/" + phoneE164 + "/" + proof))
	return digest[:]
}
