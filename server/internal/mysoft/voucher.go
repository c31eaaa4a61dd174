package mysoft

import "encoding/json"

// A line at 0% VAT needs a reason code, and the seller is not a VAT payer.
var voucherExemption = exemptionModel{Code: "351", Reason: "KDV - İstisna olmayan diğer"}

type voucherModel struct {
	headerModel
	InvoiceType          string             `json:"invoiceType"`
	SenderType           string             `json:"senderType"`
	Seller               sellerModel        `json:"accountCustomer"`
	ConfirmationCodeType string             `json:"confirmationCodeType"`
	ConfirmationCode     string             `json:"confirmationCode"`
	ConfirmationPhone    string             `json:"confirmationPhone"`
	OperatorName         string             `json:"platformAccountName,omitempty"`
	OperatorTaxID        string             `json:"platformAccountIdentifierNumber,omitempty"`
	Totals               totalsModel        `json:"legalMonetaryTotal"`
	Lines                []invoiceLineModel `json:"expenseVoucherDetail"`
}

type sellerModel struct {
	accountModel
	personModel
}

type taxModel struct {
	Code          string      `json:"taxCode"`
	Name          string      `json:"taxName"`
	Percent       json.Number `json:"taxRate"`
	TaxableAmount json.Number `json:"taxableAmount"`
	Amount        json.Number `json:"taxAmount"`
}

func buildVoucher(header headerModel, document Document) voucherModel {
	voucher := voucherModel{
		headerModel: header,
		// On a voucher, SATIS is the person's sale to the issuer.
		InvoiceType:          "SATIS",
		SenderType:           selectSenderType(document.Party),
		Seller:               sellerModel{buildAccount(document.Party), buildPerson(document.Party)},
		ConfirmationCodeType: "SMS",
		ConfirmationCode:     document.Confirmation.Code,
		ConfirmationPhone:    document.Confirmation.Phone,
		OperatorName:         document.Confirmation.OperatorName,
		OperatorTaxID:        document.Confirmation.OperatorTaxID,
		Totals:               buildTotals(document.Totals),
	}
	for _, line := range document.Lines {
		model := buildInvoiceLine(line)
		model.exemptionModel = voucherExemption
		if line.WithholdingRate.IsPositive() {
			model.OtherTaxes = []taxModel{{
				Code: "0003", Name: "GV STOPAJI", Percent: toPercent(line.WithholdingRate),
				TaxableAmount: toNumber(line.Amount), Amount: toNumber(line.WithholdingAmount),
			}}
		}
		voucher.Lines = append(voucher.Lines, model)
	}
	return voucher
}
