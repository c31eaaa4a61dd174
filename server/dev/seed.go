package main

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/app"
	"miyar.app/server/test/fake"
	"miyar.app/server/test/fixture"
)

// samplePhonePrefix gives the test logins 0532 000 00 01, 02 and 03.
const samplePhonePrefix = "+90532000000"

// seeder writes sample data through the product's services, on a clock that it can set to the past.
type seeder struct {
	services app.Services
	fakes    fixture.Fakes
	shop     fixture.Shop
	clock    *fake.Clock
	now      time.Time
}

var seedSteps = []func(seeder, context.Context) error{
	seeder.seedErasableRecord,
	seeder.seedVerifications,
	seeder.seedContacts,
	seeder.seedStock,
	seeder.seedSeries,
	seeder.seedRules,
	seeder.seedBankAccounts,
	seeder.seedPossibleMatch,
	seeder.seedDocuments,
	seeder.seedMovementInvoice,
}

func (d devTools) seedShop(ctx context.Context, shop fixture.Shop) error {
	now := d.dependencies.Clock.Now()
	seedClock := fake.NewClock(now)
	dependencies := d.dependencies
	dependencies.Clock = seedClock
	instance := app.New(dependencies)
	defer instance.Close()
	for _, step := range seedSteps {
		seedClock.SetTime(now)
		if err := step(seeder{services: instance.Services, fakes: d.fakes, shop: shop, clock: seedClock, now: now}, ctx); err != nil {
			return err
		}
	}
	return nil
}

func (d devTools) ensureSampleShop(ctx context.Context) error {
	logins, err := d.listSampleLogins(ctx)
	if err != nil || len(logins) > 0 {
		return err
	}
	shop, err := fixture.CreateShop(ctx, d.services, fixture.ShopOptions{PhonePrefix: samplePhonePrefix})
	if err != nil {
		return err
	}
	return d.seedShop(ctx, shop)
}

// listSampleLogins returns the active users of the first organisation.
func (d devTools) listSampleLogins(ctx context.Context) ([]login, error) {
	rows, err := d.dependencies.Pool.Query(ctx, `
		SELECT phone, role, name FROM users
		WHERE deactivated_at IS NULL AND org_id = (SELECT id FROM organisations ORDER BY created_at LIMIT 1)
		ORDER BY phone`)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByName[login])
}
