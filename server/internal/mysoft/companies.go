package mysoft

import (
	"context"
	"net/url"
)

// The values of aliasType and gibDocumentType.
const (
	aliasTypeMailbox      = 1
	aliasDocumentInvoice  = 1
	aliasDocumentDespatch = 2
)

// Company is a business on whose behalf an access key may issue documents.
type Company struct {
	Name  string `json:"name"`
	TaxID string `json:"identifierNumber"`
}

// ListCompanies returns the companies of the account's access key.
func (c *Client) ListCompanies(ctx context.Context, account Account) ([]Company, error) {
	return callAPI[[]Company](ctx, c, account, operation{path: "/GeneralCard/getUserCompanyInfo"})
}

// Registration lists the document types for which a taxpayer has a mailbox at the tax authority.
type Registration struct {
	HasInvoiceMailbox  bool
	HasDespatchMailbox bool
}

type taxpayerModel struct {
	IsPassive bool `json:"isPassive"`
	Aliases   []struct {
		Type         int    `json:"aliasType"`
		DocumentType int    `json:"gibDocumentType"`
		DeleteDate   string `json:"aliasDeleteDate"`
	} `json:"gibAccountAliasList"`
}

// LookUpTaxpayer returns the registration of a VKN or TCKN. An unknown taxID has no mailbox.
func (c *Client) LookUpTaxpayer(ctx context.Context, account Account, taxID string) (Registration, error) {
	taxpayer, err := callAPI[taxpayerModel](ctx, c, account, operation{
		path: "/GeneralCard/getGibAccountModel", query: url.Values{"vknTckn": {taxID}},
	})
	var registration Registration
	if err != nil || taxpayer.IsPassive {
		return registration, err
	}
	for _, alias := range taxpayer.Aliases {
		if alias.Type != aliasTypeMailbox || alias.DeleteDate != "" {
			continue
		}
		switch alias.DocumentType {
		case aliasDocumentInvoice:
			registration.HasInvoiceMailbox = true
		case aliasDocumentDespatch:
			registration.HasDespatchMailbox = true
		}
	}
	return registration, nil
}
