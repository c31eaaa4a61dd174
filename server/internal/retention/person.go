package retention

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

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
	persons, err := loadPersons(ctx, db, record.OrgID, []verifications.Record{record})
	return persons[record.ID], err
}

// loadPersons returns the person of each record, by record ID.
func loadPersons(ctx context.Context, db database.Querier, orgID uuid.UUID, records []verifications.Record) (map[uuid.UUID]Person, error) {
	params := store.ListPersonsParams{OrgID: orgID}
	for _, record := range records {
		params.VerificationIds = append(params.VerificationIds, record.ID)
		params.NationalIds = append(params.NationalIds, lo.FromPtr(record.Content.Fields.Identity.NationalID))
	}
	rows, err := store.New(db).ListPersons(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list persons of verifications %v: %w", params.VerificationIds, err)
	}
	return lo.Associate(rows, func(row store.ListPersonsRow) (uuid.UUID, Person) {
		return row.VerificationID, Person{RecordIDs: row.RecordIds, ContactIDs: row.ContactIds, DocumentIDs: row.DocumentIds, LastActivityAt: row.LastActivityAt}
	}), nil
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
