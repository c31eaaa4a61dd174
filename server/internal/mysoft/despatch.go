package mysoft

import (
	"encoding/json"

	"github.com/samber/lo"
)

// unregisteredMailbox receives the dispatch notes of parties that have no mailbox of their own.
const unregisteredMailbox = "urn:mail:irsaliyepk@gib.gov.tr"

type despatchModel struct {
	headerModel
	DespatchType     string               `json:"eDespatchType"`
	Profile          string               `json:"profile"`
	DespatchDate     string               `json:"actualReferalDate"`
	DespatchTime     string               `json:"actualReferalTime"`
	Mailbox          string               `json:"pkAlias,omitempty"`
	Recipient        despatchAccountModel `json:"deliveryAccount"`
	Address          addressModel         `json:"deliveryAddress"`
	Carrier          despatchAccountModel `json:"cargoAccount,omitzero"`
	DriverFirstName  string               `json:"driverName,omitempty"`
	DriverLastName   string               `json:"driverSurname,omitempty"`
	DriverNationalID string               `json:"driverIdentifierNumber,omitempty"`
	Plate            string               `json:"lisancePlate,omitempty"`
	Lines            []despatchLineModel  `json:"despatchDetail"`
}

type despatchAccountModel struct {
	addressModel
	Name      string      `json:"accountName"`
	TaxID     string      `json:"identifierNumber"`
	TaxOffice lookupModel `json:"taxOffice,omitzero"`
}

type addressModel struct {
	Country    lookupModel `json:"country"`
	City       lookupModel `json:"city"`
	District   string      `json:"citySubdivision"`
	Street     string      `json:"streetName,omitempty"`
	PostalCode string      `json:"postalCode,omitempty"`
}

type lookupModel struct {
	Code string `json:"code,omitempty"`
	Name string `json:"name"`
}

type despatchLineModel struct {
	Product  productModel `json:"product"`
	UnitCode string       `json:"unitCode"`
	Quantity json.Number  `json:"qty"`
	Notes    []noteModel  `json:"notes,omitempty"`
}

type productModel struct {
	Code string `json:"productCode"`
	Name string `json:"productName"`
}

func buildDespatch(header headerModel, document Document) despatchModel {
	party, shipment := document.Party, document.Shipment
	region := addressModel{Country: lookupModel{Code: "TR", Name: countryName}, City: lookupModel{Name: shipment.City}, District: shipment.District}
	address := region
	address.Street, address.PostalCode = shipment.Address, shipment.PostalCode

	despatch := despatchModel{
		headerModel:  header,
		DespatchType: "SEVK",
		Profile:      "TEMELIRSALIYE",
		DespatchDate: header.Date,
		DespatchTime: header.Time,
		Recipient: despatchAccountModel{
			addressModel: address, Name: party.Name, TaxID: party.TaxID, TaxOffice: lookupModel{Name: lo.FromPtr(party.TaxOffice)},
		},
		Address: address,
		Lines: lo.Map(document.Lines, func(line Line, _ int) despatchLineModel {
			return despatchLineModel{
				Product:  productModel{Code: line.ProductID.String(), Name: line.ProductName},
				UnitCode: unitCodes[line.Unit], Quantity: toNumber(line.Quantity), Notes: buildNotes(line.Note),
			}
		}),
	}
	if !document.HasMailbox {
		despatch.Mailbox = unregisteredMailbox
	}
	if carrier := shipment.Carrier; carrier != nil {
		despatch.Carrier = despatchAccountModel{addressModel: region, Name: carrier.Name, TaxID: carrier.TaxID}
	}
	if driver := shipment.Driver; driver != nil {
		despatch.DriverFirstName, despatch.DriverLastName = driver.FirstName, driver.LastName
		despatch.DriverNationalID, despatch.Plate = driver.NationalID, driver.Plate
	}
	return despatch
}
