package mysoft

import (
	"encoding/json"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/gold"
)

type invoiceModel struct {
	headerModel
	DocumentType string `json:"eDocumentType"`
	Profile      string `json:"profile"`
	InvoiceType  string `json:"invoiceType"`
	SenderType   string `json:"senderType,omitempty"`
	// Without this flag, Mysoft silently switches between e-Invoice and e-Archive.
	RejectsTypeChange bool               `json:"isThrowExceptionOnEDocumentTypeChange"`
	HasOwnTotals      bool               `json:"isManuelCalculation"`
	Buyer             accountModel       `json:"invoiceAccount"`
	PaymentMeans      []paymentModel     `json:"paymentMeans"`
	Totals            totalsModel        `json:"invoiceCalculation"`
	Lines             []invoiceLineModel `json:"invoiceDetail"`
}

type accountModel struct {
	TaxID     string      `json:"vknTckn"`
	Name      string      `json:"accountName"`
	TaxOffice *string     `json:"taxOfficeName,omitempty"`
	Country   string      `json:"countryName"`
	City      *string     `json:"cityName"`
	District  *string     `json:"citySubdivision"`
	Street    *string     `json:"streetName,omitempty"`
	Email     *string     `json:"email1,omitempty"`
	Person    personModel `json:"personInfo,omitzero"`
}

type paymentModel struct {
	Code string `json:"paymentMeansCode"`
}

type totalsModel struct {
	LineExtensionAmount json.Number `json:"lineExtensionAmount"`
	TaxExclusiveAmount  json.Number `json:"taxExclusiveAmount"`
	TaxInclusiveAmount  json.Number `json:"taxInclusiveAmount"`
	PayableAmount       json.Number `json:"payableAmount"`
}

type invoiceLineModel struct {
	exemptionModel
	ProductName   string      `json:"productName"`
	Note          string      `json:"note,omitempty"`
	UnitCode      string      `json:"unitCode"`
	Quantity      json.Number `json:"qty"`
	NetUnitPrice  json.Number `json:"unitPriceTra"`
	NetAmount     json.Number `json:"amtTra"`
	TaxableAmount json.Number `json:"taxableAmtTra"`
	VATPercent    json.Number `json:"vatRate"`
	VATAmount     json.Number `json:"amtVatTra"`
	OtherTaxes    []taxModel  `json:"tax,omitempty"`
}

type exemptionModel struct {
	Code   string `json:"taxExemptionReasonCode,omitempty"`
	Reason string `json:"taxExemptionReasonName,omitempty"`
}

var (
	paymentCodes = map[api.PaymentMethod]string{
		api.PaymentMethodCash: "10", api.PaymentMethodTransfer: "42", api.PaymentMethodCard: "48",
	}
	bullionExemption = exemptionModel{Code: "230", Reason: "17/4-g Külçe altın, külçe gümüş ve kıymetli taşların teslimi"}
	specialBases     = map[api.Metal]exemptionModel{
		api.MetalGold:   {Code: "805", Reason: "Altından mamul veya altın ihtiva eden ziynet eşyaları ile sikke altınların teslimi"},
		api.MetalSilver: {Code: "808", Reason: "Gümüşten mamul veya gümüş ihtiva eden ziynet eşyaları ile sikke gümüşlerin teslimi"},
	}
)

func buildInvoice(header headerModel, document Document) invoiceModel {
	invoice := invoiceModel{
		headerModel:       header,
		DocumentType:      "EFATURA",
		Profile:           "TEMELFATURA",
		InvoiceType:       "SATIS",
		RejectsTypeChange: true,
		HasOwnTotals:      true,
		Buyer:             buildAccount(document.Party),
		PaymentMeans:      []paymentModel{{Code: paymentCodes[document.PaymentMethod]}},
		Totals:            buildTotals(document.Totals),
	}
	invoice.Buyer.Person = buildPerson(document.Party)
	if document.Kind == api.SeriesKindEArchive {
		invoice.DocumentType, invoice.Profile, invoice.SenderType = "EARSIVFATURA", "EARSIVFATURA", selectSenderType(document.Party)
	}
	for _, line := range document.Lines {
		model := buildInvoiceLine(line)
		switch line.TaxTreatment {
		case api.TaxTreatmentSpecialBase:
			invoice.InvoiceType = "OZELMATRAH"
			model.exemptionModel, model.TaxableAmount = specialBases[line.Metal], toNumber(line.TaxBase)
		case api.TaxTreatmentExempt:
			invoice.InvoiceType = "ISTISNA"
			model.exemptionModel = bullionExemption
		case api.TaxTreatmentStandard:
		}
		invoice.Lines = append(invoice.Lines, model)
	}
	return invoice
}

// buildInvoiceLine converts a price that includes VAT to the net amounts of UBL.
func buildInvoiceLine(line Line) invoiceLineModel {
	netAmount := line.Amount.Sub(line.VATAmount)
	return invoiceLineModel{
		ProductName:   line.ProductName,
		Note:          line.Note,
		UnitCode:      unitCodes[line.Unit],
		Quantity:      toNumber(line.Quantity),
		NetUnitPrice:  toNumber(gold.DeriveUnitPrice(netAmount, line.Quantity)),
		NetAmount:     toNumber(netAmount),
		TaxableAmount: toNumber(netAmount),
		VATPercent:    toPercent(line.VATRate),
		VATAmount:     toNumber(line.VATAmount),
	}
}

func buildAccount(party api.DocumentParty) accountModel {
	return accountModel{
		TaxID: party.TaxID, Name: party.Name, TaxOffice: party.TaxOffice,
		Country: countryName, City: party.City, District: party.District, Street: party.Address, Email: party.Email,
	}
}

func buildTotals(totals api.DocumentTotals) totalsModel {
	netAmount := toNumber(totals.Amount.Sub(totals.VatAmount))
	return totalsModel{
		LineExtensionAmount: netAmount,
		TaxExclusiveAmount:  netAmount,
		TaxInclusiveAmount:  toNumber(totals.Amount),
		PayableAmount:       toNumber(totals.PayableAmount),
	}
}

// selectSenderType says whether a party without a mailbox gets the document by e-mail or on paper.
func selectSenderType(party api.DocumentParty) string {
	return lo.Ternary(party.Email != nil, "ELEKTRONIK", "KAGIT")
}
