package evidence

import (
	"bytes"
	"context"
	_ "embed"
	"fmt"
	"io"
	"strings"

	anyascii "github.com/anyascii/go"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/evidence/archive"
	"miyar.app/server/internal/evidence/store"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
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

// WriteZIP streams the export, with one record in memory at a time.
func (i *Inspection) WriteZIP(ctx context.Context, output io.Writer) error {
	writer := archive.NewWriter(output, i.export.createdAt)
	var indexContent bytes.Buffer
	index := xlsx.NewWriter(&indexContent)
	index.AddSheet("Kayıtlar", indexColumns)

	err := i.service.visitRecords(ctx, i.selected, func(row store.ListSelectedRecordsRow) error { return i.addRecord(ctx, writer, index, row) })
	if err != nil {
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

func (i *Inspection) addRecord(ctx context.Context, writer *archive.Writer, index *xlsx.Writer, row store.ListSelectedRecordsRow) error {
	record, err := i.service.Verifications.GetRecord(ctx, i.service.Pool, i.export.actor, row.ID)
	if problem.HasCode(err, api.ErrorCodeVerificationDeleted) {
		return nil
	}
	i.statement.RecordCount++
	if problem.HasCode(err, api.ErrorCodeVerificationCorrupt) {
		i.statement.CorruptRecordIDs = append(i.statement.CorruptRecordIDs, row.ID)
		index.AddRow(buildUnreadableRow(i.statement.RecordCount, row)...)
		return nil
	}
	if err != nil {
		return err
	}
	details, err := i.service.loadDetails(ctx, i.export, record)
	if err != nil {
		return err
	}
	if details.isCorrupt() {
		i.statement.CorruptRecordIDs = append(i.statement.CorruptRecordIDs, row.ID)
	}

	baseName := formatBaseName(i.statement.RecordCount, record.Content.Fields.Identity)
	pdfName := "kayitlar/" + baseName + ".pdf"
	index.AddRow(buildIndexRow(i.statement.RecordCount, i.export, details, pdfName)...)
	content, err := renderEvidence(i.export, details)
	if err != nil {
		return err
	}
	if err := writer.AddFile(pdfName, content); err != nil || !record.IsSealed() {
		return err
	}

	i.statement.SealedCount++
	// A manifest that cannot be decrypted is exported empty. Its record is in CorruptRecordIDs.
	manifest, _ := record.DecryptManifest()
	return writer.AddOriginal(baseName, archive.Original{Manifest: manifest, Signature: record.ManifestSignature, Files: details.files})
}

// formatBaseName returns a name such as "00012-gulsah-cetinkaya", which every file system accepts.
func formatBaseName(sequenceNumber int, identity api.Identity) string {
	foldedName := turkish.FoldText(anyascii.Transliterate(formatFullName(identity)))
	return fmt.Sprintf("%05d-%.40s", sequenceNumber, strings.ReplaceAll(foldedName, " ", "-"))
}
