package main

import (
	"context"

	"miyar.app/server/internal/api"
)

// seedErasableRecord adds a record whose retention period has ended.
func (s seeder) seedErasableRecord(ctx context.Context) error {
	const nationalIDIndex = 14
	age := s.now.Sub(s.now.AddDate(-8, -2, 0))
	return s.seedVerification(ctx, nationalIDIndex, sampleCustomer{"NERİMAN", "SOYLU", "Emekli", 2, age, api.VerificationStatusSealed})
}
