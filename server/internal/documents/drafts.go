package documents

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/documents/store"
	"miyar.app/server/internal/idempotency"
	"miyar.app/server/internal/problem"
)

// CreateDocument stores a draft. Repeating the request returns that document, unless it was deleted.
func (s *Service) CreateDocument(ctx context.Context, actor access.Actor, request api.NewDocument) (api.Document, error) {
	content := request
	content.AcknowledgedRuleIds = nil
	record, err := database.Transact(ctx, s.Pool, func(tx pgx.Tx) (Record, error) {
		isReplay, err := idempotency.ClaimID(ctx, tx, actor.OrgID, request.ID, content)
		if err != nil {
			return Record{}, err
		}
		if isReplay {
			return GetRecord(ctx, tx, actor, request.ID)
		}
		record, err := s.BuildDraft(ctx, tx, actor, request)
		if err != nil {
			return Record{}, err
		}
		if err := s.CheckWarnings(ctx, tx, actor, &record, request.AcknowledgedRuleIds); err != nil {
			return Record{}, err
		}
		err = s.InsertDraft(ctx, tx, actor, &record)
		return record, err
	})
	return DescribeRecord(record), err
}

// BuildDraft validates a request and returns the record for it. The caller checks the rule warnings.
func (s *Service) BuildDraft(ctx context.Context, tx pgx.Tx, actor access.Actor, request api.NewDocument) (Record, error) {
	record := Record{Document: store.Document{
		ID:                  request.ID,
		OrgID:               actor.OrgID,
		DocType:             request.DocType,
		BankMovementID:      request.BankMovementID,
		CreatedBy:           actor.UserID,
		Version:             1,
		Status:              api.DocumentStatusDraft,
		SendState:           api.SendStateUnsent,
		AcknowledgedRuleIds: lo.FromPtrOr(request.AcknowledgedRuleIds, []uuid.UUID{}),
	}}
	err := s.applyFields(ctx, tx, actor, &record, request.Fields)
	return record, err
}

// InsertDraft stores a record from BuildDraft.
func (s *Service) InsertDraft(ctx context.Context, tx pgx.Tx, actor access.Actor, record *Record) error {
	if err := s.SaveContent(ctx, tx, record); err != nil {
		return err
	}
	return s.RecordEvent(ctx, tx, actor, api.AuditActionDocumentCreated, *record)
}

// UpdateDocument replaces the fields of a draft. A failed document without a number becomes a draft again.
func (s *Service) UpdateDocument(ctx context.Context, actor access.Actor, id uuid.UUID, update api.DocumentUpdate) (api.Document, error) {
	record, err := database.Transact(ctx, s.Pool, func(tx pgx.Tx) (Record, error) {
		previous, err := LockEditableRecord(ctx, tx, actor, id, update.ExpectedVersion)
		if err != nil {
			return Record{}, err
		}
		record := previous
		if err := s.applyFields(ctx, tx, actor, &record, update.Fields); err != nil {
			return Record{}, err
		}
		discardStaleConfirmations(&record, previous)
		if err := s.CheckWarnings(ctx, tx, actor, &record, update.AcknowledgedRuleIds); err != nil {
			return Record{}, err
		}
		record.Version++
		record.Status, record.SendState = api.DocumentStatusDraft, api.SendStateUnsent
		record.FailureCode, record.IntegratorMessage = nil, nil
		ClearIssueRequest(&record)
		if err := s.SaveContent(ctx, tx, &record); err != nil {
			return Record{}, err
		}
		// The draft may have left its previous branch. PostgreSQL delivers equal events once.
		if err := publishChange(ctx, tx, previous); err != nil {
			return Record{}, err
		}
		return record, s.RecordEvent(ctx, tx, actor, api.AuditActionDocumentUpdated, record)
	})
	return DescribeRecord(record), err
}

// discardStaleConfirmations drops what was confirmed for another party or another amount.
func discardStaleConfirmations(record *Record, previous Record) {
	hasNewParty := record.ContactID != previous.ContactID
	if hasNewParty {
		record.AcknowledgedRuleIds = []uuid.UUID{}
	}
	if hasNewParty || !record.SumLines().PayableAmount.Equal(previous.SumLines().PayableAmount) {
		record.SellerPhone, record.SellerCode, record.SellerCodeSentVia = nil, nil, nil
	}
}

// DeleteDocument removes a document that has no number.
func (s *Service) DeleteDocument(ctx context.Context, actor access.Actor, id uuid.UUID, expectedVersion int) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		record, err := LockEditableRecord(ctx, tx, actor, id, expectedVersion)
		if err != nil {
			return err
		}
		if err := runWriteHooks(ctx, tx, s.Hooks.BeforeDelete, record); err != nil {
			return err
		}
		if err := store.New(tx).DeleteDocument(ctx, id); err != nil {
			return fmt.Errorf("delete document %s: %w", id, err)
		}
		if err := s.RecordEvent(ctx, tx, actor, api.AuditActionDocumentDeleted, record); err != nil {
			return err
		}
		return publishChange(ctx, tx, record)
	})
}

// LockEditableRecord is LockRecord for a document that must be editable and have the expected version.
func LockEditableRecord(ctx context.Context, tx pgx.Tx, actor access.Actor, id uuid.UUID, expectedVersion int) (Record, error) {
	record, err := LockRecord(ctx, tx, actor, id)
	if err != nil {
		return Record{}, err
	}
	if !record.IsEditable() {
		return Record{}, problem.New(problem.Conflict, api.ErrorCodeDocumentNotEditable, "document %s has send_state %s", id, record.SendState)
	}
	return record, problem.CheckVersion(expectedVersion, record.Version)
}
