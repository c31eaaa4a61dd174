package documents

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/documents/store"
	"miyar.app/server/internal/live"
	"miyar.app/server/internal/problem"
)

// Mysoft has no cancel operation for an e-Invoice or a dispatch note.
var cancellableKinds = []api.SeriesKind{api.SeriesKindEArchive, api.SeriesKindExpenseVoucher, api.SeriesKindEExpense}

// Line is a stored line with its computed amounts.
type Line = store.DocumentLine

// Record is a stored document.
type Record struct {
	store.Document
	Lines []Line
}

// IsEditable reports whether the document has no number and waits for none.
func (r Record) IsEditable() bool {
	return r.SendState == api.SendStateUnsent || r.SendState == api.SendStateRejected
}

// IsElectronic reports whether the document is issued through the integrator.
func (r Record) IsElectronic() bool { return r.DocType != api.DocumentTypeExpenseVoucher }

// IsPurchase reports whether the document is a paper or electronic expense voucher.
func (r Record) IsPurchase() bool {
	return r.DocType == api.DocumentTypeExpenseVoucher || r.DocType == api.DocumentTypeEExpense
}

// IsCancellable reports whether the document is issued and of a kind that can be cancelled.
func (r Record) IsCancellable() bool {
	return r.Status == api.DocumentStatusIssued && slices.Contains(cancellableKinds, lo.FromPtr(r.SeriesKind))
}

// NewJobActor returns an actor for background work that a user started on this document.
func (r Record) NewJobActor(userID uuid.UUID) access.Actor {
	return access.Actor{UserID: userID, OrgID: r.OrgID, Role: api.RoleStaff, BranchIDs: []uuid.UUID{r.BranchID}}
}

// LoadRecord returns a document without checking access. For a missing one, database.IsNoRows is true.
func LoadRecord(ctx context.Context, db database.Querier, id uuid.UUID) (Record, error) {
	queries := store.New(db)
	row, err := queries.GetDocument(ctx, id)
	if database.IsNoRows(err) {
		return Record{}, problem.NewNotFound("document", id).WithCause(err)
	}
	if err != nil {
		return Record{}, fmt.Errorf("get document %s: %w", id, err)
	}
	lines, err := queries.ListLines(ctx, id)
	if err != nil {
		return Record{}, fmt.Errorf("list lines of document %s: %w", id, err)
	}
	return Record{Document: row, Lines: lines}, nil
}

// GetRecord returns a document of one of the actor's branches.
func GetRecord(ctx context.Context, db database.Querier, actor access.Actor, id uuid.UUID) (Record, error) {
	record, err := LoadRecord(ctx, db, id)
	if err == nil && actor.CheckBranch(record.BranchID) != nil {
		return Record{}, problem.NewNotFound("document", id)
	}
	return record, err
}

// LockRecord is GetRecord for a transaction that changes the document.
func LockRecord(ctx context.Context, tx pgx.Tx, actor access.Actor, id uuid.UUID) (Record, error) {
	if err := database.LockID(ctx, tx, id); err != nil {
		return Record{}, err
	}
	return GetRecord(ctx, tx, actor, id)
}

// SaveState writes a locked document without its lines and search text, and announces the change.
func (s *Service) SaveState(ctx context.Context, tx pgx.Tx, record Record) error {
	err := store.New(tx).SaveDocument(ctx, store.SaveDocumentParams(record.Document))
	if database.ViolatesConstraint(err, "documents_bank_movement") {
		return problem.New(problem.Conflict, api.ErrorCodeBankMovementAlreadyDocumented, "bank movement %s has a document", record.BankMovementID).
			WithParam("bank_movement_id", record.BankMovementID)
	}
	if err != nil {
		return fmt.Errorf("save document %s: %w", record.ID, err)
	}
	if err := store.New(tx).UpdateSearchStatus(ctx, string(record.Status), record.ID); err != nil {
		return fmt.Errorf("update search terms of document %s: %w", record.ID, err)
	}
	if err := runWriteHooks(ctx, tx, s.Hooks.AfterSave, record); err != nil {
		return err
	}
	return publishChange(ctx, tx, record)
}

func publishChange(ctx context.Context, tx pgx.Tx, record Record) error {
	return live.PublishEvent(ctx, tx, live.Event{Type: api.LiveEventTypeDocument, ID: record.ID, OrgID: record.OrgID, BranchID: record.BranchID})
}

// SaveEdit is SaveState for a change that moves the document to the top of its list.
func (s *Service) SaveEdit(ctx context.Context, tx pgx.Tx, record *Record) error {
	record.EditedAt = s.Clock.Now()
	if err := s.SaveState(ctx, tx, *record); err != nil {
		return err
	}
	return indexRecord(ctx, tx, *record)
}

// SaveContent is SaveEdit for a change that includes the lines.
func (s *Service) SaveContent(ctx context.Context, tx pgx.Tx, record *Record) error {
	if err := s.SaveEdit(ctx, tx, record); err != nil {
		return err
	}
	queries := store.New(tx)
	if err := queries.DeleteLines(ctx, record.ID); err != nil {
		return fmt.Errorf("delete lines of document %s: %w", record.ID, err)
	}
	for index, line := range record.Lines {
		line.DocumentID, line.LineIndex = record.ID, index
		if err := queries.InsertLine(ctx, store.InsertLineParams(line)); err != nil {
			return fmt.Errorf("insert line %d of document %s: %w", index, record.ID, err)
		}
	}
	return nil
}
