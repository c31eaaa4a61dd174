package main

import (
	"context"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/specimen"
)

// readSampleChip returns a read of a genuine card that holds the identity.
func (s seeder) readSampleChip(ctx context.Context, identity api.Identity) (*api.ChipEvidence, error) {
	challenges, err := s.services.Chip.CreateChallenges(ctx, s.shop.Manager.Actor, 1)
	if err != nil {
		return nil, err
	}
	return new(specimen.NewEvidence(specimen.ConvertToHolder(identity), challenges[0])), nil
}
