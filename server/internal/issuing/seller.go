package issuing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/auth"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/issuing/store"
	"miyar.app/server/internal/phone"
	"miyar.app/server/internal/problem"
)

// ConfirmSeller verifies the code that was sent to the seller and keeps it on the e-expense voucher.
func (s *Service) ConfirmSeller(ctx context.Context, actor access.Actor, id uuid.UUID, attempt api.SellerCode) (api.Document, error) {
	draft, err := documents.GetRecord(ctx, s.Pool, actor, id)
	if err != nil {
		return api.Document{}, err
	}
	if draft.DocType != api.DocumentTypeEExpense {
		return api.Document{}, problem.NewNotFound("e-expense voucher", id)
	}
	number, err := phone.ParseMobile("phone", attempt.Phone)
	if err != nil {
		return api.Document{}, err
	}
	// Read first, because ConsumeCode deletes the challenge. It also reports a missing one.
	sentVia, err := store.New(s.Pool).GetSellerCodeSender(ctx, actor.OrgID, number.E164)
	if err != nil && !database.IsNoRows(err) {
		return api.Document{}, fmt.Errorf("get sender of the code for document %s: %w", id, err)
	}
	recipient := auth.Recipient{OrgID: actor.OrgID, Phone: number, Purpose: api.CodePurposeEExpense}
	if err := s.Auth.ConsumeCode(ctx, recipient, attempt.Code); err != nil {
		return api.Document{}, err
	}
	record, err := database.Transact(ctx, s.Pool, func(tx pgx.Tx) (documents.Record, error) {
		record, err := documents.LockEditableRecord(ctx, tx, actor, id, draft.Version)
		if err != nil {
			return record, err
		}
		record.SellerPhone, record.SellerCode, record.SellerCodeSentVia = &number.E164, &attempt.Code, &sentVia
		if err := s.Documents.SaveState(ctx, tx, record); err != nil {
			return record, err
		}
		return record, s.Documents.RecordEvent(ctx, tx, actor, api.AuditActionDocumentUpdated, record)
	})
	return documents.DescribeRecord(record), err
}
