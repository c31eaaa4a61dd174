package retention

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/database"
	"miyar.app/server/internal/retention/store"
	"miyar.app/server/internal/verifications"
)

// Person lists the rows of all branches that concern the person whom a record identifies.
type Person struct {
	RecordIDs  []uuid.UUID
	ContactIDs []uuid.UUID
	// DocumentIDs includes the documents of a company while the person represented it.
	DocumentIDs []uuid.UUID
	// LastActivityAt is the time of the latest verification, numbered document or account entry.
	LastActivityAt time.Time
}

// LoadPerson finds records by person digest, and contacts by national ID or by their link to a record.
func LoadPerson(ctx context.Context, db database.Querier, record verifications.Record) (Person, error) {
	queries := store.New(db)
	recordIDs, err := queries.ListPersonRecordIDs(ctx, record.ID)
	if err != nil {
		return Person{}, fmt.Errorf("list records related to verification %s: %w", record.ID, err)
	}
	contactIDs, err := queries.ListPersonContactIDs(ctx, store.ListPersonContactIDsParams{
		OrgID: record.OrgID, NationalID: record.Content.Fields.Identity.NationalID, RecordIds: recordIDs,
	})
	if err != nil {
		return Person{}, fmt.Errorf("list contacts of verification %s: %w", record.ID, err)
	}
	documentIDs, err := queries.ListPersonDocumentIDs(ctx, contactIDs, recordIDs)
	if err != nil {
		return Person{}, fmt.Errorf("list documents of verification %s: %w", record.ID, err)
	}
	lastActivityAt, err := queries.GetLastActivityTime(ctx, store.GetLastActivityTimeParams{
		RecordIds: recordIDs, DocumentIds: documentIDs, ContactIds: contactIDs,
	})
	if err != nil {
		return Person{}, fmt.Errorf("get last activity of verification %s: %w", record.ID, err)
	}
	return Person{RecordIDs: recordIDs, ContactIDs: contactIDs, DocumentIDs: documentIDs, LastActivityAt: lastActivityAt}, nil
}

// lockPerson is LoadPerson after waiting for any document that is being numbered for the person.
// Issuing locks the contact too, so no further document is numbered until tx ends.
func lockPerson(ctx context.Context, tx pgx.Tx, record verifications.Record) (Person, error) {
	person, err := LoadPerson(ctx, tx, record)
	if err != nil {
		return Person{}, err
	}
	if err := store.New(tx).LockContacts(ctx, person.ContactIDs, person.RecordIDs); err != nil {
		return Person{}, fmt.Errorf("lock contacts of verification %s: %w", record.ID, err)
	}
	return LoadPerson(ctx, tx, record)
}
