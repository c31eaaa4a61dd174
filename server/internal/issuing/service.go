// Package issuing numbers documents, sends them to the integrator and follows them afterwards.
//
// An issue has three steps. One transaction takes the series' send lease and commits the number.
// The send runs outside any transaction. A second transaction records its outcome: accepted moves
// stock, rejected releases the number, and unknown keeps the lease row, so that the series assigns
// no further number until that document is resolved.
//
// After a transient failure before the numbering, the draft stores the request and a job repeats it.
//
// Locks are taken in this order: document, contact, bank movement, series, stock.
package issuing

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/singleflight"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/auth"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/mail"
)

// Settings names the company behind each SMS account (default, verimor, goldmesaj), which an
// e-expense voucher must state. Its tags name their environment variables.
type Settings struct {
	SMSOperatorNames  map[string]string `env:"SMS_OPERATOR_NAMES" envSeparator:";"`
	SMSOperatorTaxIDs map[string]string `env:"SMS_OPERATOR_TAX_IDS" envSeparator:";"`
}

// Attempt is a document that is about to get its number. Its party and taxes are final.
type Attempt struct {
	Actor   access.Actor
	Request api.IssueRequest
	Record  documents.Record
	Contact api.Contact
}

// IssueHook runs in the numbering transaction while the contact is locked. An error stops the issue.
type IssueHook func(ctx context.Context, tx pgx.Tx, attempt Attempt) error

// Hooks lets the features that depend on this package take part in its operations.
type Hooks struct {
	BeforeNumbering []IssueHook
}

// Service implements the operations that involve the integrator or a document's number.
type Service struct {
	Pool       *pgxpool.Pool
	Clock      clock.Clock
	Auth       *auth.Service
	Documents  *documents.Service
	Integrator *integrator.Service
	Mail       mail.Sender
	Settings   Settings
	Hooks      Hooks

	queues        seriesQueues
	registrations singleflight.Group
}
