package evidence

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	anyascii "github.com/anyascii/go"
	"github.com/sourcegraph/conc/stream"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/evidence/archive"
	"miyar.app/server/internal/evidence/store"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
	"miyar.app/server/internal/xlsx"
)

// workerCount leaves one connection of the smallest default pool to other requests.
const workerCount = 3

// renderedRecord is a selected record with its PDF, or the error that prevented one.
type renderedRecord struct {
	row     store.ListSelectedRecordsRow
	details recordDetails
	pdf     []byte
	err     error
}

// addRecords renders records concurrently and writes them in capture order. The first error stops it.
func (i *Inspection) addRecords(ctx context.Context, writer *archive.Writer, index *xlsx.Writer) error {
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	tasks := stream.New().WithMaxGoroutines(workerCount)
	err := i.service.visitRecords(ctx, i.selected, func(row store.ListSelectedRecordsRow) error {
		tasks.Go(func() stream.Callback {
			record := i.renderRecord(ctx, row)
			return func() {
				if err := i.writeRecord(writer, index, record); err != nil {
					cancel(err)
				}
			}
		})
		return ctx.Err()
	})
	tasks.Wait()
	return cmp.Or(context.Cause(ctx), err)
}

func (i *Inspection) renderRecord(ctx context.Context, row store.ListSelectedRecordsRow) renderedRecord {
	record, err := i.service.Verifications.GetRecord(ctx, i.service.Pool, i.export.actor, row.ID)
	if err != nil {
		return renderedRecord{row: row, err: err}
	}
	details, err := i.service.loadDetails(ctx, i.export, record)
	if err != nil {
		return renderedRecord{row: row, err: err}
	}
	content, err := renderEvidence(i.export, details)
	return renderedRecord{row: row, details: details, pdf: content, err: err}
}

func (i *Inspection) writeRecord(writer *archive.Writer, index *xlsx.Writer, record renderedRecord) error {
	if problem.HasCode(record.err, api.ErrorCodeVerificationDeleted) {
		return nil
	}
	i.statement.RecordCount++
	if problem.HasCode(record.err, api.ErrorCodeVerificationCorrupt) {
		i.statement.CorruptRecordIDs = append(i.statement.CorruptRecordIDs, record.row.ID)
		index.AddRow(buildUnreadableRow(i.statement.RecordCount, record.row)...)
		return nil
	}
	if record.err != nil {
		return record.err
	}
	details := record.details
	if details.isCorrupt() {
		i.statement.CorruptRecordIDs = append(i.statement.CorruptRecordIDs, details.ID)
	}

	baseName := formatBaseName(i.statement.RecordCount, details.Content.Fields.Identity)
	pdfName := "kayitlar/" + baseName + ".pdf"
	index.AddRow(buildIndexRow(i.statement.RecordCount, i.export, details, pdfName)...)
	if err := writer.AddFile(pdfName, record.pdf); err != nil || !details.IsSealed() {
		return err
	}

	i.statement.SealedCount++
	// A manifest that cannot be decrypted is exported empty. Its record is in CorruptRecordIDs.
	manifest, _ := details.DecryptManifest()
	return writer.AddOriginal(baseName, archive.Original{Manifest: manifest, Signature: details.ManifestSignature, Files: details.files})
}

// formatBaseName returns a name such as "00012-gulsah-cetinkaya", which every file system accepts.
func formatBaseName(sequenceNumber int, identity api.Identity) string {
	foldedName := turkish.FoldText(anyascii.Transliterate(formatFullName(identity)))
	return fmt.Sprintf("%05d-%.40s", sequenceNumber, strings.ReplaceAll(foldedName, " ", "-"))
}
