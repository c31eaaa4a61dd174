package main

import (
	"context"
	"time"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/fixture"
)

// sampleSanctionsLists is invented. No entry describes a real person or company.
var sampleSanctionsLists = map[api.SanctionsList][]api.SanctionsEntity{
	api.SanctionsListMasak: {
		{
			ID: "214", Type: api.SanctionsEntityTypeUnknown, Name: "CEMAL VARSAYIMOĞLU",
			BirthDates: []string{"1976-07-19"}, Nationalities: []string{"TR"},
			Identifiers: []api.SanctionsIdentifier{{Value: "19999999936"}},
			Programs:    []string{"İÇ DONDURMA KAPSAMINDA"},
		},
		{
			ID: "215", Type: api.SanctionsEntityTypeUnknown, Name: "KURGU DÖVİZ VE ALTIN TİCARETİ A.Ş.",
			Identifiers: []api.SanctionsIdentifier{{Value: "5990000011"}}, Programs: []string{"İÇ DONDURMA KAPSAMINDA"},
		},
	},
	api.SanctionsListUn: {{
		ID: "XXi.001", Type: api.SanctionsEntityTypePerson, Name: "HUSAYN KHALID ABD AL-MISALI",
		BirthDates: []string{"1970/1972"}, Nationalities: []string{"SY"}, Programs: []string{"Sample regime"},
	}},
	api.SanctionsListOfac: {
		{
			ID: "90001", Type: api.SanctionsEntityTypePerson, Name: "AL-MITHALI, Hussein Khaled",
			Aliases: []string{"AL-MISALI, Hossein"}, WeakAliases: []string{"Abu Khaled"},
			BirthDates: []string{"1971-03-04"}, Nationalities: []string{"SY"},
			Identifiers: []api.SanctionsIdentifier{{Value: "N0012345", Country: "SY"}},
			Programs:    []string{"SAMPLE"}, Remarks: "Linked To: NUMUNE KUYUMCULUK DIS TICARET LIMITED SIRKETI.",
		},
		{
			ID: "90002", Type: api.SanctionsEntityTypeCompany, Name: "NUMUNE KUYUMCULUK DIS TICARET LIMITED SIRKETI",
			Aliases: []string{"NUMUNE GOLD AND EXCHANGE"}, Identifiers: []api.SanctionsIdentifier{{Value: "999001-5", Country: "TR"}},
			Addresses: []api.SanctionsAddress{{Text: "Taslak Mahallesi, Deneme Caddesi No: 14/3, Fatih, Istanbul 34126", Country: "TR"}},
			Programs:  []string{"SAMPLE"},
		},
		{
			ID: "90003", Type: api.SanctionsEntityTypePerson, Name: "TEMSILI, Yousef Jamal",
			BirthDates: []string{"1957"}, Programs: []string{"SAMPLE"},
			Addresses: []api.SanctionsAddress{{Text: "12 Specimen Street, Beirut", Country: "LB"}},
		},
	},
	api.SanctionsListEu: {{
		ID: "900001", Type: api.SanctionsEntityTypePerson, Name: "Yevgeniy Mikhailovich Primerchuk",
		Aliases: []string{"Евгений Михайлович Примерчук"}, BirthDates: []string{"1965-11-23"}, Nationalities: []string{"RU"},
		Programs: []string{"SAMPLE"},
	}},
	api.SanctionsListUk: {{
		ID: "XXX0001", Type: api.SanctionsEntityTypePerson, Name: "PRIMERCHUK, Evgeny",
		BirthDates: []string{"1965-11-23"}, Nationalities: []string{"RU"}, Programs: []string{"Sample Regulations"},
	}},
}

// importSampleLists runs at every start, so that the lists are not stale. It keeps a larger list,
// which a developer has imported.
func (d devTools) importSampleLists(ctx context.Context) error {
	for list, entities := range sampleSanctionsLists {
		var isImported bool
		err := d.dependencies.Pool.QueryRow(ctx,
			"SELECT EXISTS (SELECT FROM sanctions_lists WHERE list = $1 AND entity_count > $2)", list, len(entities)).Scan(&isImported)
		if err != nil {
			return err
		}
		if isImported {
			continue
		}
		if err := fixture.ImportSanctionsList(ctx, d.services, list, entities...); err != nil {
			return err
		}
	}
	return nil
}

// seedPossibleMatch adds a customer who resembles entry 90003.
func (s seeder) seedPossibleMatch(ctx context.Context) error {
	customer := sampleCustomer{"YUSUF", "TEMSİLİ", "Tüccar", 0, 2950 * time.Minute, api.VerificationStatusPendingSeal}
	return s.seedVerification(ctx, len(sampleCustomers), customer)
}
