package fake

import "net/http"

const companyTaxIDLength = 10

func (m *Mysoft) registerCompanyOperations() {
	m.HandleOperation("GET /api/GeneralCard/getUserCompanyInfo", func(*http.Request) (any, error) {
		return []map[string]any{{"name": "Örnek Kuyumculuk Ltd. Şti.", "identifierNumber": "1234567890"}}, nil
	})
	m.HandleOperation("GET /api/GeneralCard/getGibAccountModel", describeTaxpayer)
}

// describeTaxpayer reports every company (VKN) as registered for e-Invoice, and no person (TCKN).
func describeTaxpayer(r *http.Request) (any, error) {
	taxID := r.URL.Query().Get("vknTckn")
	if len(taxID) != companyTaxIDLength {
		return nil, nil
	}
	return map[string]any{
		"identifierNumber": taxID,
		"isPassive":        false,
		"gibAccountAliasList": []map[string]any{
			{"alias": "urn:mail:defaultpk@example.com", "aliasType": 1, "gibDocumentType": 1, "aliasDeleteDate": nil},
		},
	}, nil
}
