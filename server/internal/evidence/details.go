package evidence

import (
	"context"
	"fmt"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/evidence/store"
	"miyar.app/server/internal/images"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/retention"
	"miyar.app/server/internal/screening"
	"miyar.app/server/internal/verifications"
)

// recordDetails is a record with everything that its PDF shows.
type recordDetails struct {
	verifications.Record
	// files holds the intact files as they are stored, and jpegs the images among them for a PDF.
	files, jpegs map[api.FileKind][]byte
	corruptKinds []api.FileKind
	// seal is nil for an unsealed record.
	seal      *api.SealCheck
	screening api.Screening
	retention api.Retention
	documents []store.ListIssuedDocumentsRow
}

func (d recordDetails) isCorrupt() bool {
	return len(d.corruptKinds) > 0 || (d.seal != nil && !d.seal.RecordIntact)
}

func (s *Service) loadDetails(ctx context.Context, export export, record verifications.Record) (recordDetails, error) {
	details, err := s.readFiles(ctx, record)
	if err != nil {
		return recordDetails{}, err
	}
	if record.IsSealed() {
		details.seal = new(s.Verifications.EvaluateSeal(record, details.corruptKinds))
	}
	if details.screening, err = screening.GetResult(ctx, s.Pool, record); err != nil {
		return recordDetails{}, err
	}
	if !export.actor.IsManager() {
		details.screening.Matches = nil
	}

	person, err := retention.LoadPerson(ctx, s.Pool, record)
	if err != nil {
		return recordDetails{}, err
	}
	details.retention = export.retentionPolicy.ComputeRetention(person.LastActivityAt)
	if details.documents, err = store.New(s.Pool).ListIssuedDocuments(ctx, person.DocumentIDs, export.actor.BranchIDs); err != nil {
		return recordDetails{}, fmt.Errorf("list documents of verification %s: %w", record.ID, err)
	}
	return details, nil
}

func (s *Service) readFiles(ctx context.Context, record verifications.Record) (recordDetails, error) {
	details := recordDetails{Record: record, files: map[api.FileKind][]byte{}, jpegs: map[api.FileKind][]byte{}}
	for kind := range record.Content.CollectFileHashes() {
		content, err := s.Verifications.ReadFile(ctx, record, kind)
		if problem.HasCode(err, api.ErrorCodeFileCorrupt) {
			details.corruptKinds = append(details.corruptKinds, kind)
			continue
		}
		if err != nil {
			return recordDetails{}, err
		}
		details.files[kind] = content
		if kind == verifications.FileKindChipEvidence {
			continue
		}
		if details.jpegs[kind], err = images.ConvertToJPEG(ctx, content); err != nil {
			return recordDetails{}, fmt.Errorf("convert %s of verification %s: %w", kind, record.ID, err)
		}
	}
	return details, nil
}
