package documents

import (
	"cmp"
	"time"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/documents/store"
)

// DescribeRecord returns the API representation of a document.
func DescribeRecord(record Record) api.Document {
	document := api.Document{
		ID:                 record.ID,
		Version:            record.Version,
		DocType:            record.DocType,
		Status:             record.Status,
		SendState:          record.SendState,
		BranchID:           record.BranchID,
		ContactID:          record.ContactID,
		Party:              record.Party,
		BankMovementID:     record.BankMovementID,
		InvoiceType:        record.InvoiceType,
		SeriesID:           cmp.Or(record.SeriesID, record.ChosenSeriesID),
		SeriesKind:         record.SeriesKind,
		Number:             record.Number,
		PaymentMethod:      record.PaymentMethod,
		WithholdingKind:    record.WithholdingKind,
		Note:               record.Note,
		Shipment:           record.Shipment,
		SellerPhone:        record.SellerPhone,
		Lines:              lo.Map(record.Lines, func(line Line, _ int) api.DocumentLine { return describeLine(line) }),
		Totals:             record.SumLines(),
		DeliveryStatus:     record.DeliveryStatus,
		FailureCode:        record.FailureCode,
		RetryDeadline:      describeRetryDeadline(record.Document),
		IntegratorMessage:  record.IntegratorMessage,
		EditedAt:           record.EditedAt,
		IssuedAt:           record.IssuedAt,
		CancelledAt:        record.CancelledAt,
		CancellationReason: record.CancellationReason,
		IsEditable:         record.IsEditable(),
		IsCancellable:      record.IsCancellable(),
	}
	if record.IsElectronic() && record.SendState == api.SendStateAccepted {
		document.IntegratorRef = new(record.ID.String())
	}
	return document
}

func describeLine(line Line) api.DocumentLine {
	return api.DocumentLine{
		ProductID:       line.ProductID,
		ProductName:     line.ProductName,
		Metal:           line.Metal,
		TaxTreatment:    line.TaxTreatment,
		PieceCount:      line.PieceCount,
		Grams:           line.Grams,
		Purity:          line.Purity,
		PureRate:        line.PureRate,
		UnitPrice:       line.UnitPrice,
		GramMode:        line.GramMode,
		Amount:          line.Amount,
		ReferenceRate:   line.ReferenceRate,
		VatRate:         line.VatRate,
		WithholdingRate: line.WithholdingRate,
	}
}

func describeListItem(row store.ListDocumentsByIDRow) api.DocumentListItem {
	retryColumns := store.Document{DocType: row.DocType, IssuedAt: row.IssuedAt, RequestedAt: row.RequestedAt, NextRetryAt: row.NextRetryAt}
	return api.DocumentListItem{
		ID:             row.ID,
		Version:        row.Version,
		DocType:        row.DocType,
		Status:         row.Status,
		SendState:      row.SendState,
		BranchID:       row.BranchID,
		PartyName:      row.PartyName,
		SeriesKind:     row.SeriesKind,
		Number:         row.Number,
		TotalAmount:    row.TotalAmount,
		DeliveryStatus: row.DeliveryStatus,
		FailureCode:    row.FailureCode,
		RetryDeadline:  describeRetryDeadline(retryColumns),
		EditedAt:       row.EditedAt,
	}
}

func describeRetryDeadline(row store.Document) *time.Time {
	if row.NextRetryAt == nil {
		return nil
	}
	return new(Record{Document: row}.GetRetryDeadline())
}
