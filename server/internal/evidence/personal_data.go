package evidence

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/internal/evidence/store"
	"miyar.app/server/internal/pdf"
	"miyar.app/server/internal/retention"
	"miyar.app/server/internal/turkish"
)

// ExportPersonalData returns, as a PDF for the person themselves, what the actor's branches hold
// about the person of a record. It has no screening result, since a suspicion may not be disclosed.
func (s *Service) ExportPersonalData(ctx context.Context, actor access.Actor, id uuid.UUID) ([]byte, error) {
	record, err := s.Verifications.GetRecord(ctx, s.Pool, actor, id)
	if err != nil {
		return nil, err
	}
	person, err := retention.LoadPerson(ctx, s.Pool, record)
	if err != nil {
		return nil, err
	}
	export, err := s.beginExport(ctx, actor, audit.Event{Action: api.AuditActionPersonalDataExported, SubjectID: id, BranchID: record.BranchID})
	if err != nil {
		return nil, err
	}

	identity := record.Content.Fields.Identity
	page := pdf.NewDocument("Kişisel veri dökümü", export.createdAt)
	addLetterhead(page, "Kişisel Veri Dökümü", export.organisation)
	page.AddField("İlgili kişi", formatFullName(identity))
	page.AddField("Dayanak", "6698 sayılı Kişisel Verilerin Korunması Kanunu, madde 11")
	page.AddField("Kapsadığı şubeler", strings.Join(export.listBranchNames(actor.BranchIDs), ", "))

	if err := s.addContacts(ctx, page, actor, person); err != nil {
		return nil, err
	}
	if err := s.addOwnedCompanies(ctx, page, actor, identity.NationalID); err != nil {
		return nil, fmt.Errorf("list companies of verification %s: %w", id, err)
	}
	if err := s.addTransactions(ctx, page, export, person, identity); err != nil {
		return nil, fmt.Errorf("list transactions of verification %s: %w", id, err)
	}
	selected := selection{branchIDs: actor.BranchIDs, period: clock.NewPeriod(nil, nil), recordIDs: person.RecordIDs}
	err = s.visitRecords(ctx, selected, func(row store.ListSelectedRecordsRow) error { return s.addOwnRecord(ctx, page, export, row.ID) })
	if err != nil {
		return nil, err
	}
	page.AddHeading("Bütünlük bilgileri")
	addExportFields(page, export)
	return page.Render()
}

func (s *Service) addContacts(ctx context.Context, page pdf.Document, actor access.Actor, person retention.Person) error {
	for _, id := range person.ContactIDs {
		contact, err := contacts.GetContact(ctx, s.Pool, actor.OrgID, id)
		if err != nil {
			return err
		}
		page.AddHeading("Cari kart")
		page.AddField("Ad soyad", contact.Name)
		addOptionalField(page, "Telefon", lo.FromPtr(contact.Phone))
		addOptionalField(page, "E-posta", lo.FromPtr(contact.Email))
		addOptionalField(page, "Adres", strings.Join(lo.Compact(lo.FromSlicePtr([]*string{contact.Address, contact.District, contact.City})), ", "))
		addOptionalField(page, "Vergi dairesi", lo.FromPtr(contact.TaxOffice))
	}
	return nil
}

func (s *Service) addOwnedCompanies(ctx context.Context, page pdf.Document, actor access.Actor, nationalID *string) error {
	companies, err := store.New(s.Pool).ListOwnedCompanies(ctx, actor.OrgID, nationalID)
	if err != nil || len(companies) == 0 {
		return err
	}
	page.AddHeading("Gerçek faydalanıcısı olduğu şirketler")
	for _, company := range companies {
		page.AddField("Şirket", company.Name)
		if company.SharePercent != nil {
			page.AddField("Pay", "%"+turkish.FormatDecimal(*company.SharePercent, 2))
		}
	}
	return nil
}

func (s *Service) addTransactions(ctx context.Context, page pdf.Document, export export, person retention.Person, identity api.Identity) error {
	queries, branchIDs := store.New(s.Pool), export.actor.BranchIDs
	documents, err := queries.ListIssuedDocuments(ctx, person.DocumentIDs, branchIDs)
	if err != nil {
		return err
	}
	payments, err := queries.ListPayments(ctx, person.ContactIDs, branchIDs)
	if err != nil {
		return err
	}
	movements, err := queries.ListBankMovements(ctx, store.ListBankMovementsParams{
		BranchIds: branchIDs, NationalID: identity.NationalID, DocumentIds: person.DocumentIDs,
	})
	if err != nil {
		return err
	}
	addDocumentTable(page, export, documents)
	addPaymentTable(page, payments)
	addMovementTable(page, movements, identity)
	return nil
}

func addPaymentTable(page pdf.Document, payments []store.ListPaymentsRow) {
	if len(payments) > 0 {
		page.AddHeading("Tahsilat ve ödemeler")
	}
	for _, payment := range payments {
		description := lo.Ternary(payment.Kind == string(api.AccountEntryKindCollection), "Tahsilat", "Ödeme")
		if payment.IsReversal {
			description += " iptali"
		}
		if payment.Note != nil {
			description += ": " + *payment.Note
		}
		addAmountRow(page, turkish.FormatDateTime(payment.CreatedAt), description, turkish.FormatMoney(payment.Amount))
	}
}

// addMovementTable prints a description and IBAN only if they are the person's own, because someone
// else can pay for the person's document.
func addMovementTable(page pdf.Document, movements []store.ListBankMovementsRow, identity api.Identity) {
	if len(movements) > 0 {
		page.AddHeading("Banka hareketleri")
	}
	for _, movement := range movements {
		description := lo.Ternary(movement.Amount.IsPositive(), "Gelen", "Giden")
		if isCounterparty(identity, movement) {
			description += ": " + movement.Description + " " + movement.CounterpartyIban
		}
		addAmountRow(page, turkish.FormatDate(movement.Date), description, turkish.FormatMoney(movement.Amount))
	}
}

func isCounterparty(identity api.Identity, movement store.ListBankMovementsRow) bool {
	if movement.CounterpartyTaxID != "" {
		return movement.CounterpartyTaxID == lo.FromPtr(identity.NationalID)
	}
	return turkish.FoldText(movement.CounterpartyName) == turkish.FoldText(formatFullName(identity))
}

func (s *Service) addOwnRecord(ctx context.Context, page pdf.Document, export export, id uuid.UUID) error {
	record, err := s.Verifications.GetRecord(ctx, s.Pool, export.actor, id)
	if err != nil {
		return err
	}
	details, err := s.loadDetails(ctx, export, record)
	if err != nil {
		return err
	}
	page.AddHeading("Kimlik tespiti kaydı")
	addCaptureFields(page, export, details)
	addCustomerFields(page, details)
	addIdentityImages(page, details)
	addSignedForm(page, details)
	return nil
}
