package mysoft

import (
	"encoding/json"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
)

const (
	countryName      = "TÜRKİYE"
	nationalIDLength = 11
)

// Document is an e-Invoice, e-Archive invoice, e-expense voucher or dispatch note to be sent.
type Document struct {
	Reference
	Number   string
	IssuedAt time.Time
	// Party must have a district and a city.
	Party api.DocumentParty
	// HasMailbox is true if the party receives this kind of document electronically.
	HasMailbox    bool
	PaymentMethod api.PaymentMethod
	Note          string
	Lines         []Line
	Totals        api.DocumentTotals
	Shipment      api.Shipment
	Confirmation  Confirmation
}

// Line is one line of a Document. Amount includes VAT, and rates are fractions.
type Line struct {
	ProductID    uuid.UUID
	ProductName  string
	Metal        api.Metal
	TaxTreatment api.TaxTreatment
	Unit         api.ProductUnit
	Note         string

	Quantity, Amount                   decimal.Decimal
	VATRate, TaxBase, VATAmount        decimal.Decimal
	WithholdingRate, WithholdingAmount decimal.Decimal
}

// Confirmation is the SMS code by which the seller accepted an e-expense voucher.
type Confirmation struct {
	Phone, Code                 string
	OperatorName, OperatorTaxID string
}

// headerModel holds the fields that the three outbox models share.
type headerModel struct {
	ETTN                string      `json:"ettn"`
	Number              string      `json:"docNo"`
	Date                string      `json:"docDate"`
	Time                string      `json:"docTime"`
	CurrencyCode        string      `json:"currencyCode"`
	CurrencyRate        int         `json:"currencyRate"`
	IssuerTaxID         string      `json:"tenantIdentifierNumber"`
	ConnectorGUID       string      `json:"connectorGuid,omitempty"`
	Notes               []noteModel `json:"notes,omitempty"`
	UsesGeneralTemplate bool        `json:"isSendWithGeneralXsltIfDefaultNotExists"`
}

type noteModel struct {
	Note string `json:"note"`
}

func (c *Client) buildHeader(account Account, document Document) headerModel {
	return headerModel{
		ETTN:                document.ETTN.String(),
		Number:              document.Number,
		Date:                formatDateTime(document.IssuedAt),
		Time:                formatDateTime(document.IssuedAt),
		CurrencyCode:        "TRY",
		CurrencyRate:        1,
		IssuerTaxID:         account.TaxID,
		ConnectorGUID:       c.Settings.ConnectorGUID,
		Notes:               buildNotes(document.Note),
		UsesGeneralTemplate: true,
	}
}

func buildNotes(note string) []noteModel {
	if note == "" {
		return nil
	}
	return []noteModel{{Note: note}}
}

// formatDateTime writes Istanbul's wall-clock time with a literal Z, as Mysoft's existing clients
// do. Its handling of a real offset is undocumented.
func formatDateTime(instant time.Time) string {
	return instant.In(clock.Istanbul).Format("2006-01-02T15:04:05") + ".000Z"
}

// toNumber writes a decimal as a JSON number without passing through floating point.
func toNumber(value decimal.Decimal) json.Number { return json.Number(value.String()) }

func toPercent(fraction decimal.Decimal) json.Number { return toNumber(fraction.Shift(2)) }

var unitCodes = map[api.ProductUnit]string{api.ProductUnitGram: "GRM", api.ProductUnitPiece: "C62"}

type personModel struct {
	FirstName  string `json:"firstName,omitempty"`
	FamilyName string `json:"familyName,omitempty"`
}

// buildPerson splits the name of a party with a TCKN, for whom UBL-TR requires both parts.
func buildPerson(party api.DocumentParty) personModel {
	if len(party.TaxID) != nationalIDLength {
		return personModel{}
	}
	index := strings.LastIndex(party.Name, " ")
	if index < 0 {
		return personModel{FirstName: party.Name, FamilyName: party.Name}
	}
	return personModel{FirstName: party.Name[:index], FamilyName: party.Name[index+1:]}
}
