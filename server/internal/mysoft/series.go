package mysoft

import (
	"context"
	"net/url"
	"slices"

	"miyar.app/server/internal/api"
)

// numeratorTypes has no entry for e-expense vouchers, because Mysoft lists no value for them.
var numeratorTypes = map[api.SeriesKind]int{api.SeriesKindEInvoice: 1, api.SeriesKindEArchive: 2, api.SeriesKindDispatch: 3}

// RegisterSeries adds a prefix to the company's numerators, unless Mysoft already lists it.
func (c *Client) RegisterSeries(ctx context.Context, account Account, kind api.SeriesKind, prefix string) error {
	documentType, ok := numeratorTypes[kind]
	if !ok {
		return nil
	}
	type numerator struct {
		Prefix string `json:"prefix"`
	}
	numerators, err := callAPI[[]numerator](ctx, c, account, operation{
		path: "/Tenant/getDocumentNumberList", query: url.Values{"vknTckn": {account.TaxID}},
	})
	if err != nil || slices.Contains(numerators, numerator{Prefix: prefix}) {
		return err
	}
	_, err = callAPI[any](ctx, c, account, operation{
		path: "/Tenant/addDocumentNumber",
		body: map[string]any{"identifierNumber": account.TaxID, "prefix": prefix, "eDocumentType": documentType, "lastNumber": 0},
	})
	return err
}
