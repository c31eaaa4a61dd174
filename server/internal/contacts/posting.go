package contacts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts/store"
	"miyar.app/server/internal/live"
)

// DocumentEntry is an issued invoice or expense voucher, as the current account records it.
type DocumentEntry struct {
	OrgID      uuid.UUID
	BranchID   uuid.UUID
	ContactID  uuid.UUID
	DocumentID uuid.UUID
	UserID     uuid.UUID
	Kind       api.AccountEntryKind
	Number     string
	// Amount is the payable amount, without a sign.
	Amount decimal.Decimal
	// BankAmount is the unsigned amount of the document's bank movement, or zero if it has none.
	BankAmount decimal.Decimal
	PostedAt   time.Time
}

// PostDocumentEntry adds a document to its contact's account, together with the bank transfer that
// paid it, if any. A second call for the same document changes nothing.
func PostDocumentEntry(ctx context.Context, tx pgx.Tx, entry DocumentEntry) error {
	if err := postDocumentRow(ctx, tx, entry, entry.Kind, entry.Amount, nil); err != nil || entry.BankAmount.IsZero() {
		return err
	}
	transferKind := lo.Ternary(entry.Kind == api.AccountEntryKindInvoice, api.AccountEntryKindCollection, api.AccountEntryKindPayment)
	return postDocumentRow(ctx, tx, entry, transferKind, entry.BankAmount, new(string(api.PaymentMethodTransfer)))
}

func postDocumentRow(ctx context.Context, tx pgx.Tx, entry DocumentEntry, kind api.AccountEntryKind, amount decimal.Decimal, paymentMethod *string) error {
	_, err := store.New(tx).PostEntry(ctx, store.PostEntryParams{
		ID:             uuid.New(),
		ContactID:      entry.ContactID,
		BranchID:       entry.BranchID,
		Kind:           string(kind),
		Amount:         applySign(kind, amount),
		PaymentMethod:  paymentMethod,
		DocumentID:     &entry.DocumentID,
		DocumentNumber: &entry.Number,
		CreatedBy:      entry.UserID,
		CreatedAt:      entry.PostedAt,
	})
	if err != nil {
		return fmt.Errorf("post %s entry of document %s: %w", kind, entry.DocumentID, err)
	}
	return publishAccountChange(ctx, tx, entry.OrgID, entry.ContactID, entry.BranchID)
}

// ReverseDocumentEntry posts the opposite of whatever PostDocumentEntry posted for a document, once.
func ReverseDocumentEntry(ctx context.Context, tx pgx.Tx, orgID, documentID, userID uuid.UUID, reversedAt time.Time) error {
	entries, err := store.New(tx).ListDocumentEntries(ctx, orgID, documentID)
	if err != nil {
		return fmt.Errorf("list account entries of document %s: %w", documentID, err)
	}
	for _, entry := range entries {
		if _, err := reverseEntry(ctx, tx, entry, userID, reversedAt); err != nil {
			return err
		}
		if err := publishAccountChange(ctx, tx, orgID, entry.ContactID, entry.BranchID); err != nil {
			return err
		}
	}
	return nil
}

// reverseEntry returns false if the entry has already been reversed.
func reverseEntry(ctx context.Context, tx pgx.Tx, entry store.AccountEntry, userID uuid.UUID, reversedAt time.Time) (isPosted bool, err error) {
	postedCount, err := store.New(tx).PostEntry(ctx, store.PostEntryParams{
		ID:              uuid.New(),
		ContactID:       entry.ContactID,
		BranchID:        entry.BranchID,
		Kind:            entry.Kind,
		Amount:          entry.Amount.Neg(),
		PaymentMethod:   entry.PaymentMethod,
		DocumentID:      entry.DocumentID,
		DocumentNumber:  entry.DocumentNumber,
		ReversedEntryID: &entry.ID,
		CreatedBy:       userID,
		CreatedAt:       reversedAt,
	})
	if err != nil {
		return false, fmt.Errorf("reverse account entry %s: %w", entry.ID, err)
	}
	return postedCount == 1, nil
}

// applySign negates the amount of an entry that reduces what the contact owes.
func applySign(kind api.AccountEntryKind, amount decimal.Decimal) decimal.Decimal {
	if kind == api.AccountEntryKindInvoice || kind == api.AccountEntryKindPayment {
		return amount
	}
	return amount.Neg()
}

func publishAccountChange(ctx context.Context, tx pgx.Tx, orgID, contactID, branchID uuid.UUID) error {
	return live.PublishEvent(ctx, tx, live.Event{Type: api.LiveEventTypeContact, ID: contactID, OrgID: orgID, BranchID: branchID})
}
