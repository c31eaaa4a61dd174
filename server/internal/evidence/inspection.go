package evidence

import (
	"bytes"
	"context"
	_ "embed"
	"fmt"
	"io"

	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/evidence/archive"
	"miyar.app/server/internal/xlsx"
)

//go:embed BENIOKU.txt
var readme []byte

// Inspection is an export that is authorised and logged, and not yet written.
type Inspection struct {
	service   *Service
	export    export
	selected  selection
	statement archive.Statement
}

// PrepareInspection does all that can be refused, so that WriteZIP fails only on an outage.
func (s *Service) PrepareInspection(ctx context.Context, actor access.Actor, params api.GetInspectionSummaryParams) (*Inspection, error) {
	selected, err := s.resolveSelection(ctx, actor, params)
	if err != nil {
		return nil, err
	}
	if _, err := s.countRecords(ctx, selected); err != nil {
		return nil, err
	}
	export, err := s.beginExport(ctx, actor, audit.Event{
		Action: api.AuditActionInspectionExported, SubjectID: lo.FromPtrOr(params.VerificationID, actor.OrgID), BranchID: lo.FromPtr(params.BranchID),
	})
	if err != nil {
		return nil, err
	}
	return &Inspection{service: s, export: export, selected: selected, statement: archive.Statement{
		OrgID:                actor.OrgID,
		OrganisationName:     export.organisation.Name,
		CreatedByName:        actor.Name,
		CreatedAt:            export.createdAt,
		BranchNames:          export.listBranchNames(selected.branchIDs),
		PersonVerificationID: params.VerificationID,
		StartDate:            params.StartDate,
		EndDate:              params.EndDate,
		AuditHead:            export.auditHead,
	}}, nil
}

// WriteZIP streams the export, with a few records in memory at a time.
func (i *Inspection) WriteZIP(ctx context.Context, output io.Writer) error {
	writer := archive.NewWriter(output, i.export.createdAt)
	var indexContent bytes.Buffer
	index := xlsx.NewWriter(&indexContent)
	index.AddSheet("Kayıtlar", indexColumns)

	if err := i.addRecords(ctx, writer, index); err != nil {
		return fmt.Errorf("export after %d records: %w", i.statement.RecordCount, err)
	}
	if err := index.Close(); err != nil {
		return err
	}
	if err := writer.AddFile("dizin.xlsx", indexContent.Bytes()); err != nil {
		return err
	}
	if err := writer.AddFile("BENIOKU.txt", readme); err != nil {
		return err
	}
	return writer.Finish(i.statement, i.service.Signer)
}
