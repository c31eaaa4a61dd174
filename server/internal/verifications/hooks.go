package verifications

import (
	"context"

	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
)

// WriteHook runs in the transaction of a write. An error rolls the write back.
type WriteHook func(ctx context.Context, tx pgx.Tx, record Record) error

// IdentityHook runs before an update gives a record another identity. An error stops the update.
type IdentityHook func(ctx context.Context, tx pgx.Tx, actor access.Actor, record Record, identity api.Identity) error

// DescribeHook adds another feature's fields to the API representation of a record.
type DescribeHook func(ctx context.Context, db database.Querier, record Record, verification *api.Verification) error

// Hooks lets the features that depend on this package take part in its operations.
type Hooks struct {
	AfterSave            []WriteHook
	BeforeIdentityChange []IdentityHook
	BeforeSeal           []WriteHook
	BeforeDelete         []WriteHook
	OnDescribe           []DescribeHook
}

func runWriteHooks(ctx context.Context, tx pgx.Tx, hooks []WriteHook, record Record) error {
	for _, hook := range hooks {
		if err := hook(ctx, tx, record); err != nil {
			return err
		}
	}
	return nil
}
