package issuing

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/mysoft"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/stock"
	"miyar.app/server/internal/turkish"
)

// cancellationCheckDelay is longer than the cancel call can take.
const cancellationCheckDelay = time.Minute

// CancelDocument cancels an issued document. Repeating the request returns the cancelled document.
func (s *Service) CancelDocument(ctx context.Context, actor access.Actor, id uuid.UUID, reason string) (api.Document, error) {
	ctx, reason = context.WithoutCancel(ctx), turkish.NormalizeText(reason)
	record, err := documents.GetRecord(ctx, s.Pool, actor, id)
	if err != nil || record.Status == api.DocumentStatusCancelled {
		return documents.DescribeRecord(record), err
	}
	if !record.IsCancellable() {
		return api.Document{}, problem.New(problem.Conflict, api.ErrorCodeDocumentNotCancellable,
			"document %s is not an issued e-Archive invoice or voucher", id)
	}
	if record.IsElectronic() {
		if err := s.cancelAtIntegrator(ctx, actor, record, reason); err != nil {
			return api.Document{}, err
		}
	}
	err = s.updateIssuedRecord(ctx, actor, id, func(tx pgx.Tx, record documents.Record) error {
		record.CancellationReason = &reason
		if record.IsElectronic() {
			record.DeliveryStatus = new(api.DeliveryStatusCancelled)
		}
		return s.reverseDocument(ctx, tx, actor, record)
	})
	if err != nil {
		return api.Document{}, err
	}
	return s.Documents.GetDocument(ctx, actor, id)
}

func (s *Service) cancelAtIntegrator(ctx context.Context, actor access.Actor, record documents.Record, reason string) error {
	account, err := s.getIssuerAccount(ctx, record)
	if err != nil {
		return err
	}
	// If the answer is lost, this status check completes the cancellation.
	err = s.updateIssuedRecord(ctx, actor, record.ID, func(tx pgx.Tx, record documents.Record) error {
		record.NextCheckAt = new(s.Clock.Now().Add(cancellationCheckDelay))
		return s.Documents.SaveState(ctx, tx, record)
	})
	if err != nil {
		return err
	}
	client, reference := s.Integrator.Client, newReference(record)
	err = client.CancelDocument(ctx, account, reference, s.Clock.Now(), reason)
	if err == nil {
		return nil
	}
	if mysoft.IsRejection(err) {
		// An earlier request may have cancelled the document already.
		status, statusErr := client.GetStatus(ctx, account, reference)
		if statusErr == nil && status.Delivery == api.DeliveryStatusCancelled {
			return nil
		}
	}
	return integrator.ConvertError(err)
}

// updateIssuedRecord runs update in a transaction on the locked document, unless it has been cancelled.
func (s *Service) updateIssuedRecord(ctx context.Context, actor access.Actor, id uuid.UUID, update func(pgx.Tx, documents.Record) error) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		record, err := documents.LockRecord(ctx, tx, actor, id)
		if err != nil || record.Status != api.DocumentStatusIssued {
			return err
		}
		return update(tx, record)
	})
}

// reverseDocument marks a locked document as cancelled and reverses its account and stock entries.
// An actor without a user ID is the status check, whose entries name the user who issued the document.
func (s *Service) reverseDocument(ctx context.Context, tx pgx.Tx, actor access.Actor, record documents.Record) error {
	if _, err := s.lockContactAndMovement(ctx, tx, record); err != nil {
		return err
	}
	now, userID := s.Clock.Now(), cmp.Or(actor.UserID, *record.IssuedBy)
	record.Status, record.CancelledAt, record.NextCheckAt = api.DocumentStatusCancelled, &now, nil
	if err := s.Documents.SaveEdit(ctx, tx, &record); err != nil {
		return err
	}
	if err := contacts.ReverseDocumentEntry(ctx, tx, record.OrgID, record.ID, userID, now); err != nil {
		return err
	}
	if err := stock.ReverseDocumentMove(ctx, tx, record.OrgID, record.ID, userID, now); err != nil {
		return err
	}
	return s.Documents.RecordEvent(ctx, tx, actor, api.AuditActionDocumentCancelled, record)
}
