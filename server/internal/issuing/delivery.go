package issuing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/issuing/store"
	"miyar.app/server/internal/mysoft"
)

const (
	minCheckDelay = 30 * time.Second
	maxCheckDelay = 6 * time.Hour
	// objectionPeriod covers the 8 days in which a delivered document can be cancelled in the tax authority's portal.
	objectionPeriod = 9 * 24 * time.Hour
	// maxFailureAge is how long a failed delivery is checked, since the integrator can repeat it.
	maxFailureAge = 30 * 24 * time.Hour
)

// CheckDeliveries updates the delivery status of the accepted documents that are due for a check.
func (s *Service) CheckDeliveries(ctx context.Context) error {
	ids, err := store.New(s.Pool).ListDocumentsToCheck(ctx, s.Clock.Now(), jobRowLimit)
	if err != nil {
		return fmt.Errorf("list documents to check: %w", err)
	}
	return processConcurrently(ids, func(id uuid.UUID) error { return s.checkDelivery(ctx, id) })
}

func (s *Service) checkDelivery(ctx context.Context, id uuid.UUID) error {
	record, err := documents.LoadRecord(ctx, s.Pool, id)
	// An overlapping run may have checked the document since it was listed.
	if err != nil || record.NextCheckAt == nil || record.NextCheckAt.After(s.Clock.Now()) {
		return err
	}
	status, statusErr := s.getStatus(ctx, record)
	actor := record.NewJobActor(uuid.Nil)
	err = s.updateIssuedRecord(ctx, actor, id, func(tx pgx.Tx, current documents.Record) error {
		if statusErr == nil {
			current.DeliveryStatus, current.IntegratorMessage = &status.Delivery, lo.EmptyableToPtr(status.Reason)
		}
		if status.Delivery == api.DeliveryStatusCancelled || status.Delivery == api.DeliveryStatusRejected {
			return s.reverseDocument(ctx, tx, actor, current)
		}
		// A cancellation that started during the query keeps the check that it scheduled.
		if lo.FromPtr(current.NextCheckAt).Equal(*record.NextCheckAt) {
			current.NextCheckAt = computeNextCheck(status.Delivery, *current.IssuedAt, s.Clock.Now())
		}
		return s.Documents.SaveState(ctx, tx, current)
	})
	return errors.Join(statusErr, err)
}

func (s *Service) getStatus(ctx context.Context, record documents.Record) (mysoft.Status, error) {
	account, err := s.getIssuerAccount(ctx, record)
	if err != nil {
		return mysoft.Status{}, err
	}
	return s.Integrator.Client.GetStatus(ctx, account, newReference(record))
}

// computeNextCheck returns nil once the status is final. An empty status is a query that failed.
func computeNextCheck(status api.DeliveryStatus, issuedAt, now time.Time) *time.Time {
	age := now.Sub(issuedAt)
	switch {
	case status == api.DeliveryStatusDelivered && age < objectionPeriod:
		return new(issuedAt.Add(objectionPeriod))
	case status == api.DeliveryStatusDelivered, status != api.DeliveryStatusPending && age > maxFailureAge:
		return nil
	default:
		return new(now.Add(lo.Clamp(age/2, minCheckDelay, maxCheckDelay)))
	}
}
