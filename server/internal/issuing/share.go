package issuing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/mail"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/ratelimit"
	"miyar.app/server/internal/series"
)

var emailLimit = ratelimit.Limit{Name: "document_emails_per_organisation", MaxCount: 1000, Window: 24 * time.Hour}

// DownloadPDF returns a document's PDF and logs the download.
func (s *Service) DownloadPDF(ctx context.Context, actor access.Actor, id uuid.UUID) ([]byte, error) {
	record, err := documents.GetRecord(ctx, s.Pool, actor, id)
	if err != nil {
		return nil, err
	}
	content, err := s.getPDF(ctx, record)
	if err != nil {
		return nil, err
	}
	return content, s.Documents.RecordEvent(ctx, s.Pool, actor, api.AuditActionDocumentDownloaded, record)
}

// EmailPDF sends a document's PDF to an address. The message is in Turkish, like the document.
func (s *Service) EmailPDF(ctx context.Context, actor access.Actor, id uuid.UUID, address string) error {
	record, err := documents.GetRecord(ctx, s.Pool, actor, id)
	if err != nil {
		return err
	}
	if err := emailLimit.CountRequest(ctx, s.Pool, actor.OrgID.String(), s.Clock.Now()); err != nil {
		return err
	}
	content, err := s.getPDF(ctx, record)
	if err != nil {
		return err
	}
	title := series.GetDocumentTitle(*record.SeriesKind)
	err = s.Mail.SendMessage(ctx, mail.Message{
		To:      address,
		Subject: fmt.Sprintf("%s: %s %s", record.Issuer.Name, title, *record.Number),
		Text: fmt.Sprintf("Sayın %s,\n\n%s numaralı %s ektedir.\n\n%s\n",
			record.Party.Name, *record.Number, title, record.Issuer.Name),
		Attachments: []mail.Attachment{{FileName: *record.Number + ".pdf", ContentType: "application/pdf", Content: content}},
	})
	if err != nil {
		return err
	}
	return s.Documents.RecordEvent(ctx, s.Pool, actor, api.AuditActionDocumentEmailed, record)
}

func (s *Service) getPDF(ctx context.Context, record documents.Record) ([]byte, error) {
	if record.SendState != api.SendStateAccepted {
		return nil, problem.New(problem.Conflict, api.ErrorCodeDocumentNotIssued, "document %s has status %s", record.ID, record.Status)
	}
	if !record.IsElectronic() {
		return documents.RenderVoucher(record)
	}
	account, err := s.getIssuerAccount(ctx, record)
	if err != nil {
		return nil, err
	}
	content, err := s.Integrator.Client.DownloadPDF(ctx, account, newReference(record))
	if err != nil {
		return nil, integrator.ConvertError(err)
	}
	return content, nil
}
