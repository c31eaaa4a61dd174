package documents

import (
	"context"
	"regexp"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/series"
	"miyar.app/server/internal/turkish"
)

// platePattern is a province code from 01 to 81, letters and digits.
var platePattern = regexp.MustCompile(`^(0[1-9]|[1-7][0-9]|8[01])[A-Z]{1,3}[0-9]{2,5}$`)

// NewParty copies the details of a contact that a document shows.
func NewParty(contact api.Contact) api.DocumentParty {
	return api.DocumentParty{
		Name: contact.Name, TaxID: contact.TaxID, TaxOffice: contact.TaxOffice,
		Address: contact.Address, District: contact.District, City: contact.City,
		Phone: contact.Phone, Email: contact.Email,
	}
}

// applyFields validates the fields and replaces the record's content with them.
func (s *Service) applyFields(ctx context.Context, tx pgx.Tx, actor access.Actor, record *Record, fields api.DocumentFields) error {
	if err := actor.CheckBranch(fields.BranchID); err != nil {
		return err
	}
	contact, err := contacts.GetContact(ctx, tx, actor.OrgID, fields.ContactID)
	if err != nil {
		return err
	}
	if err := checkSeriesChoice(ctx, tx, actor, *record, fields.SeriesID); err != nil {
		return err
	}
	record.BranchID, record.ContactID, record.Party = fields.BranchID, contact.ID, NewParty(contact)
	record.ChosenSeriesID, record.Note = fields.SeriesID, turkish.NormalizeOptionalText(fields.Note)
	if err := applyTypeFields(record, fields); err != nil {
		return err
	}
	if err := s.checkMovement(ctx, tx, actor, *record); err != nil {
		return err
	}

	if record.Lines, err = buildLines(ctx, tx, *record, fields.Lines); err != nil {
		return err
	}
	// The tax authority's rules reject the codes 230 and 805 on one invoice.
	if record.DocType == api.DocumentTypeInvoice &&
		record.HasTaxTreatment(api.TaxTreatmentExempt) && record.HasTaxTreatment(api.TaxTreatmentSpecialBase) {
		return problem.New(problem.Invalid, api.ErrorCodeMixedTaxTreatments, "exempt and special_base lines need separate invoices")
	}
	record.TotalAmount = record.SumLines().Amount
	return ApplyTaxes(ctx, tx, record, s.Clock.Now())
}

// applyTypeFields copies the fields that only some document types have.
func applyTypeFields(record *Record, fields api.DocumentFields) (err error) {
	if record.DocType == api.DocumentTypeDispatch {
		record.Shipment, err = normalizeShipment(fields.Shipment)
		return err
	}
	if fields.PaymentMethod == nil {
		return problem.NewInvalidField("fields.payment_method", api.FieldErrorCodeRequired)
	}
	record.PaymentMethod = fields.PaymentMethod
	if record.IsPurchase() {
		record.WithholdingKind = new(lo.FromPtrOr(fields.WithholdingKind, api.WithholdingKindNone))
	} else {
		record.InvoiceType = new(lo.FromPtrOr(fields.InvoiceType, api.InvoiceTypeAuto))
	}
	return nil
}

func normalizeShipment(input *api.Shipment) (*api.Shipment, error) {
	if input == nil {
		return nil, problem.NewInvalidField("fields.shipment", api.FieldErrorCodeRequired)
	}
	if input.Driver == nil && input.Carrier == nil {
		return nil, problem.NewInvalidField("fields.shipment.driver", api.FieldErrorCodeRequired)
	}
	shipment := api.Shipment{
		Address:    turkish.NormalizeText(input.Address),
		District:   turkish.NormalizeText(input.District),
		City:       turkish.NormalizeText(input.City),
		PostalCode: input.PostalCode,
	}
	if carrier := input.Carrier; carrier != nil {
		shipment.Carrier = &api.ShipmentCarrier{Name: turkish.NormalizeText(carrier.Name), TaxID: carrier.TaxID}
	}
	if driver := input.Driver; driver != nil {
		plate := turkish.NormalizeCode(driver.Plate)
		if !platePattern.MatchString(plate) {
			return nil, problem.NewInvalidField("fields.shipment.driver.plate", api.FieldErrorCodeInvalid)
		}
		shipment.Driver = &api.ShipmentDriver{
			FirstName: turkish.NormalizeText(driver.FirstName), LastName: turkish.NormalizeText(driver.LastName),
			NationalID: driver.NationalID, Plate: plate,
		}
	}
	return &shipment, nil
}

// checkSeriesChoice lets staff keep the series that a manager chose, but not set, change or clear it.
func checkSeriesChoice(ctx context.Context, tx pgx.Tx, actor access.Actor, record Record, seriesID *uuid.UUID) error {
	if (seriesID == nil) == (record.ChosenSeriesID == nil) && lo.FromPtr(seriesID) == lo.FromPtr(record.ChosenSeriesID) {
		return nil
	}
	if !actor.IsManager() {
		return problem.New(problem.Forbidden, api.ErrorCodeManagerRequired, "only a manager changes series_id")
	}
	if seriesID == nil {
		return nil
	}
	_, err := series.GetActiveSeries(ctx, tx, actor.OrgID, *seriesID)
	return err
}

// checkMovement requires an invoice for incoming money and a voucher for outgoing money, in the movement's branch.
func (s *Service) checkMovement(ctx context.Context, tx pgx.Tx, actor access.Actor, record Record) error {
	if record.BankMovementID == nil {
		return nil
	}
	movement, err := s.LockMovement(ctx, tx, record)
	switch {
	case err != nil:
		return err
	case actor.CheckBranch(movement.BranchID) != nil:
		return problem.NewNotFound("bank movement", *record.BankMovementID)
	case record.DocType == api.DocumentTypeDispatch || record.IsPurchase() != movement.Amount.IsNegative():
		return problem.NewInvalidField("bank_movement_id", api.FieldErrorCodeInvalid)
	case record.BranchID != movement.BranchID:
		return problem.NewInvalidField("fields.branch_id", api.FieldErrorCodeLocked)
	}
	return nil
}
