package issuing

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/gold"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/issuing/store"
	"miyar.app/server/internal/mysoft"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

// outcome is the result of a send: accepted, rejected or unknown. The last two have a failure.
type outcome struct {
	state   api.SendState
	failure *problem.Error
	// onLeaseEnd, if set, runs before the outcome is committed. The series' next issue can then run
	// its checks concurrently, and its own lease insert waits for that commit.
	onLeaseEnd func()
}

func (s *Service) sendDocument(ctx context.Context, account mysoft.Account, record documents.Record) outcome {
	err := s.Integrator.Client.SendDocument(ctx, account, s.buildPayload(record))
	switch {
	case err == nil:
		return outcome{state: api.SendStateAccepted}
	case mysoft.IsRejection(err) || errors.Is(err, mysoft.ErrCredentialsRejected):
		return outcome{state: api.SendStateRejected, failure: integrator.ConvertError(err)}
	default:
		return outcome{state: api.SendStateUnknown, failure: integrator.ConvertError(err)}
	}
}

// resolveLease takes an expired lease over and determines the outcome of its document.
func (s *Service) resolveLease(ctx context.Context, expired store.SendLease) error {
	ctx = context.WithoutCancel(ctx)
	lease := s.newLease(expired.SeriesID, expired.DocumentID)
	if isHeld, err := replaceLease(ctx, s.Pool, expired, lease); err != nil || !isHeld {
		return err
	}
	record, err := documents.LoadRecord(ctx, s.Pool, lease.DocumentID)
	if err != nil {
		return err
	}
	account, err := s.Integrator.GetAccount(ctx, record.OrgID)
	if failure, ok := errors.AsType[*problem.Error](err); ok {
		return s.recordOutcome(ctx, lease, record, outcome{state: api.SendStateUnknown, failure: failure})
	}
	if err != nil {
		return err
	}
	return s.recordOutcome(ctx, lease, record, s.resendDocument(ctx, account, record))
}

// resendDocument repeats a send, with the same number and ETTN, unless the integrator has the document.
func (s *Service) resendDocument(ctx context.Context, account mysoft.Account, record documents.Record) outcome {
	if result, isMissing := s.queryOutcome(ctx, account, record); !isMissing {
		return result
	}
	resent := s.sendDocument(ctx, account, record)
	if resent.state != api.SendStateRejected {
		return resent
	}
	// The earlier send may have arrived in the meantime, which makes this one a duplicate.
	if result, isMissing := s.queryOutcome(ctx, account, record); !isMissing {
		return result
	}
	return resent
}

func (s *Service) queryOutcome(ctx context.Context, account mysoft.Account, record documents.Record) (result outcome, isMissing bool) {
	if _, err := s.Integrator.Client.GetStatus(ctx, account, newReference(record)); err != nil {
		return outcome{state: api.SendStateUnknown, failure: integrator.ConvertError(err)}, errors.Is(err, mysoft.ErrDocumentNotFound)
	}
	return outcome{state: api.SendStateAccepted}, false
}

func newReference(record documents.Record) mysoft.Reference {
	return mysoft.Reference{Kind: *record.SeriesKind, ETTN: record.ID}
}

func (s *Service) buildPayload(record documents.Record) mysoft.Document {
	// UBL-TR requires a district and a city. Without the party's own, they name the place of the sale.
	party := record.Party
	party.District, party.City = cmp.Or(party.District, party.City, record.Issuer.District), cmp.Or(party.City, record.Issuer.City)
	smsAccount := lo.FromPtr(record.SellerCodeSentVia)
	return mysoft.Document{
		Reference:     newReference(record),
		Number:        *record.Number,
		IssuedAt:      *record.IssuedAt,
		Party:         party,
		HasMailbox:    record.HasMailbox,
		PaymentMethod: lo.FromPtr(record.PaymentMethod),
		Note:          lo.FromPtr(record.Note),
		Lines:         lo.Map(record.Lines, func(line documents.Line, _ int) mysoft.Line { return buildPayloadLine(line) }),
		Totals:        record.SumLines(),
		Shipment:      lo.FromPtr(record.Shipment),
		Confirmation: mysoft.Confirmation{
			Phone:         lo.FromPtr(record.SellerPhone),
			Code:          lo.FromPtr(record.SellerCode),
			OperatorName:  s.Settings.SMSOperatorNames[smsAccount],
			OperatorTaxID: s.Settings.SMSOperatorTaxIDs[smsAccount],
		},
	}
}

func buildPayloadLine(line documents.Line) mysoft.Line {
	return mysoft.Line{
		ProductID:         line.ProductID,
		ProductName:       line.ProductName,
		Metal:             line.Metal,
		TaxTreatment:      line.TaxTreatment,
		Unit:              lo.Ternary(line.PieceCount != nil, api.ProductUnitPiece, api.ProductUnitGram),
		Note:              formatLineNote(line),
		Quantity:          documents.GetQuantity(line),
		Amount:            line.Amount,
		VATRate:           line.VatRate,
		TaxBase:           line.TaxBase,
		VATAmount:         line.VatAmount,
		WithholdingRate:   line.WithholdingRate,
		WithholdingAmount: line.WithholdingAmount,
	}
}

// formatLineNote states the figures from which a reader can recompute the special tax base.
func formatLineNote(line documents.Line) string {
	pureGrams := line.Grams.Mul(line.Purity)
	if pureGrams.IsZero() {
		return ""
	}
	note := fmt.Sprintf("Milyem: %s, has: %s g", turkish.FormatDecimal(line.Purity.Shift(3), 1), turkish.FormatDecimal(pureGrams, gold.GramScale))
	if line.ReferenceRate != nil {
		note += ", külçe bedeli: " + turkish.FormatMoney(line.MetalValue)
	}
	return note
}
