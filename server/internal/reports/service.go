// Package reports totals a month's documents for the accountant.
package reports

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/mail"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/ratelimit"
	"miyar.app/server/internal/reports/store"
	"miyar.app/server/internal/xlsx"
)

const monthLayout = "2006-01"

var emailLimit = ratelimit.Limit{Name: "report_emails_per_organisation", MaxCount: 50, Window: 24 * time.Hour}

// Service implements the report operations.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
	Audit *audit.Service
	Mail  mail.Sender
}

// GetReport returns the totals of the actor's branches for a month such as "2027-01".
func (s *Service) GetReport(ctx context.Context, actor access.Actor, month string) (api.MonthlyReport, error) {
	period, err := parseMonth(month)
	if err != nil {
		return api.MonthlyReport{}, err
	}
	totals, err := listTotals(ctx, s.Pool, actor, period)
	return api.MonthlyReport{Totals: totals}, err
}

// DownloadReport returns the workbook of a month and logs the export.
func (s *Service) DownloadReport(ctx context.Context, actor access.Actor, month string) ([]byte, error) {
	period, err := parseMonth(month)
	if err != nil {
		return nil, err
	}
	head, err := s.Audit.RecordExport(ctx, actor, s.newEvent(actor, api.AuditActionMonthlyReportExported))
	if err != nil {
		return nil, err
	}
	return s.buildWorkbook(ctx, actor, period, head)
}

// EmailReport sends the workbook of a month to an address, and logs it once the mail server accepts it.
func (s *Service) EmailReport(ctx context.Context, actor access.Actor, month, address string) error {
	period, err := parseMonth(month)
	if err != nil {
		return err
	}
	if err := emailLimit.CountRequest(ctx, s.Pool, actor.OrgID.String(), s.Clock.Now()); err != nil {
		return err
	}
	organisation, err := accounts.GetOrganisation(ctx, s.Pool, actor.OrgID)
	if err != nil {
		return err
	}
	head, err := s.Audit.ExtendChain(ctx, actor.OrgID)
	if err != nil {
		return err
	}
	workbook, err := s.buildWorkbook(ctx, actor, period, head)
	if err != nil {
		return err
	}

	// The message is in Turkish, like the workbook.
	err = s.Mail.SendMessage(ctx, mail.Message{
		To:          address,
		Subject:     fmt.Sprintf("%s: %s belge dökümü", organisation.Name, formatMonth(period)),
		Text:        fmt.Sprintf("Merhaba,\n\n%s dönemine ait belge dökümü ektedir.\n\n%s\n%s\n", formatMonth(period), actor.Name, organisation.Name),
		Attachments: []mail.Attachment{{FileName: "belge-dokumu-" + month + ".xlsx", ContentType: xlsx.ContentType, Content: workbook}},
	})
	if err != nil {
		return err
	}
	return audit.RecordEvent(context.WithoutCancel(ctx), s.Pool, actor, s.newEvent(actor, api.AuditActionMonthlyReportEmailed))
}

func (s *Service) newEvent(actor access.Actor, action api.AuditAction) audit.Event {
	return audit.Event{Action: action, SubjectID: actor.OrgID, OccurredAt: s.Clock.Now()}
}

func parseMonth(month string) (clock.Period, error) {
	start, err := time.ParseInLocation(monthLayout, month, clock.Istanbul)
	if err != nil {
		return clock.Period{}, problem.NewInvalidField("month", api.FieldErrorCodeInvalid)
	}
	return clock.Period{Start: start, End: start.AddDate(0, 1, 0)}, nil
}

// formatMonth writes a month as tax returns do, such as "2027/01".
func formatMonth(period clock.Period) string { return period.Start.Format("2006/01") }

func listTotals(ctx context.Context, db database.Querier, actor access.Actor, period clock.Period) ([]api.MonthlyTotal, error) {
	rows, err := store.New(db).ListTotals(ctx, store.ListTotalsParams{
		OrgID: actor.OrgID, BranchIds: actor.BranchIDs, StartTime: period.Start, EndTime: period.End,
	})
	if err != nil {
		return nil, fmt.Errorf("total the documents of %s: %w", formatMonth(period), err)
	}
	return lo.Map(rows, func(row store.ListTotalsRow, _ int) api.MonthlyTotal {
		return api.MonthlyTotal{
			BranchID:          row.BranchID,
			BranchName:        row.BranchName,
			TaxTreatment:      lo.EmptyableToPtr(api.TaxTreatment(row.SaleTreatment)),
			DocumentCount:     row.DocumentCount,
			Grams:             row.Grams,
			Amount:            row.Amount,
			TaxBase:           row.TaxBase,
			VatAmount:         row.VatAmount,
			WithholdingAmount: row.WithholdingAmount,
		}
	}), nil
}
