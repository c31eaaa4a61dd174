// Package evidence exports verifications: one record's PDF, the ZIP for an inspection, and a
// person's own data. The files are in Turkish, the language of their legal use.
package evidence

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/evidence/store"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/retention"
	"miyar.app/server/internal/verifications"
)

// Service implements the export operations.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Signer        *keys.Signer
	Audit         *audit.Service
	Verifications *verifications.Service
}

// export holds what all records of one export have in common.
type export struct {
	actor           access.Actor
	createdAt       time.Time
	organisation    api.Organisation
	branchNames     map[uuid.UUID]string
	retentionPolicy retention.Policy
	auditHead       audit.Head
}

// beginExport logs the export before any of its data is sent.
func (s *Service) beginExport(ctx context.Context, actor access.Actor, event audit.Event) (export, error) {
	event.OccurredAt = s.Clock.Now()
	organisation, err := accounts.GetOrganisation(ctx, s.Pool, actor.OrgID)
	if err != nil {
		return export{}, err
	}
	branches, err := store.New(s.Pool).ListBranches(ctx, actor.BranchIDs)
	if err != nil {
		return export{}, fmt.Errorf("list branches of user %s: %w", actor.UserID, err)
	}
	policy, err := retention.LoadPolicy(ctx, s.Pool, actor.OrgID, event.OccurredAt)
	if err != nil {
		return export{}, err
	}
	head, err := s.Audit.RecordExport(ctx, actor, event)
	return export{
		actor:           actor,
		createdAt:       event.OccurredAt,
		organisation:    organisation,
		branchNames:     lo.SliceToMap(branches, func(branch store.ListBranchesRow) (uuid.UUID, string) { return branch.ID, branch.Name }),
		retentionPolicy: policy,
		auditHead:       head,
	}, err
}

func (e export) listBranchNames(branchIDs []uuid.UUID) []string {
	return lo.Map(branchIDs, func(id uuid.UUID, _ int) string { return e.branchNames[id] })
}

// ExportEvidence returns the PDF of one of the actor's records.
func (s *Service) ExportEvidence(ctx context.Context, actor access.Actor, id uuid.UUID) ([]byte, error) {
	record, err := s.Verifications.GetRecord(ctx, s.Pool, actor, id)
	if err != nil {
		return nil, err
	}
	export, err := s.beginExport(ctx, actor, audit.Event{Action: api.AuditActionEvidenceExported, SubjectID: id, BranchID: record.BranchID})
	if err != nil {
		return nil, err
	}
	details, err := s.loadDetails(ctx, export, record)
	if err != nil {
		return nil, err
	}
	return renderEvidence(export, details)
}
