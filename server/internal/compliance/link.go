package compliance

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/changes"
	"miyar.app/server/internal/compliance/store"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

// LinkVerification names the record that identifies a company or a foreigner.
func (s *Service) LinkVerification(ctx context.Context, actor access.Actor, contactID, verificationID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		contact, err := contacts.LockContact(ctx, tx, actor.OrgID, contactID)
		if err != nil {
			return err
		}
		record, err := s.Verifications.GetRecord(ctx, tx, actor, verificationID)
		if err != nil {
			return err
		}
		if !canIdentify(record.Content.Fields.Identity, contact) {
			return problem.New(problem.Conflict, api.ErrorCodeVerificationLinkMismatch,
				"verification %s cannot identify contact %s", verificationID, contactID)
		}
		// Replacing a sanctioned representative lifts the block, which is a manager's decision.
		if !actor.IsManager() {
			if err := s.checkSanctions(ctx, tx, actor.OrgID, contact); err != nil {
				return err
			}
		}
		if err := store.New(tx).UpsertLink(ctx, contactID, verificationID); err != nil {
			return fmt.Errorf("link contact %s: %w", contactID, err)
		}
		return s.reportContactChange(ctx, tx, actor, contactID)
	})
}

// canIdentify compares a foreigner's last name, so that one tourist's record cannot mark a contact
// that the shop uses for all tourists as verified.
func canIdentify(identity api.Identity, contact api.Contact) bool {
	switch classifyContact(contact) {
	case api.ContactKindCompany:
		return true
	case api.ContactKindForeigner:
		return lo.Some(strings.Fields(turkish.FoldText(contact.Name)), strings.Fields(turkish.FoldText(identity.LastName)))
	default:
		return false
	}
}

func (s *Service) reportContactChange(ctx context.Context, tx pgx.Tx, actor access.Actor, contactID uuid.UUID) error {
	return changes.ReportChange(ctx, tx, actor, api.LiveEventTypeContact, audit.Event{
		Action: api.AuditActionContactUpdated, SubjectID: contactID, OccurredAt: s.Clock.Now(),
	})
}
