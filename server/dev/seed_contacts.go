package main

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/fixture"
)

// sampleContactCustomerCount leaves the last sample customers without a contact.
const sampleContactCustomerCount = 8

var sampleCompanies = []api.NewContact{
	{
		Name: "Altınbaşak Mücevherat Ltd. Şti.", TaxID: "4540536920", TaxOffice: new("Beyazıt"), Phone: new("0212 500 00 01"),
		Email: new("muhasebe@altinbasak.example"), Address: new("Nuruosmaniye Cad. No: 41"), District: new("Fatih"), City: new("İstanbul"),
	},
	{
		Name: "Marmara Kıymetli Madenler A.Ş.", TaxID: "6120457383", TaxOffice: new("Yenibosna"), Phone: new("0212 500 00 02"),
		Email: new("fatura@marmaramaden.example"), Address: new("Ladin Sok. No: 4"), District: new("Bahçelievler"), City: new("İstanbul"),
	},
}

var sampleTransactions = []struct {
	contactName string
	age         time.Duration
	kind        api.CustomerTransactionKind
	amount      int64
	method      api.PaymentMethod
	note        string
}{
	{"Marmara Kıymetli Madenler A.Ş.", 694 * time.Hour, api.CustomerTransactionKindPayment, 250_000, api.PaymentMethodTransfer, "Külçe siparişi avansı"},
	{"Altınbaşak Mücevherat Ltd. Şti.", 601 * time.Hour, api.CustomerTransactionKindCollection, 85_000, api.PaymentMethodTransfer, "Sipariş avansı"},
	{"Altınbaşak Mücevherat Ltd. Şti.", 530 * time.Hour, api.CustomerTransactionKindCollection, 24_500, api.PaymentMethodCard, ""},
	{"Ayşe Yıldırım", 484 * time.Hour, api.CustomerTransactionKindCollection, 15_000, api.PaymentMethodCash, "Alyans kaporası"},
}

var sampleRules = []api.NewRule{
	{MatchText: new("kapora"), Warning: "Kapora ödemesi. Ürün teslim edilmeden fatura kesmeyin."},
	{PartyName: new("Mert Şahinoğlu"), Warning: "Faturayı şirketi adına isteyebilir. Kesmeden önce kendisine sorun."},
}

func (s seeder) seedContacts(ctx context.Context) error {
	requests := slices.Clone(sampleCompanies)
	for index, customer := range sampleCustomers[:sampleContactCustomerCount] {
		requests = append(requests, api.NewContact{
			Name:     cases.Title(language.Turkish).String(customer.firstName + " " + customer.lastName),
			TaxID:    fixture.GenerateNationalID(index),
			Phone:    new(fmt.Sprintf("+9053200001%02d", index)),
			Address:  new(fmt.Sprintf("Örnek Mah. %d. Sok. No: 4/2", 12+index)),
			District: new("Kadıköy"),
			City:     new("İstanbul"),
		})
	}
	for index, request := range requests {
		request.ID = uuid.New()
		if _, err := s.services.Contacts.CreateContact(ctx, s.shop.Manager.Actor, request); err != nil {
			return fmt.Errorf("seed contact %d: %w", index, err)
		}
	}
	return s.seedCustomerTransactions(ctx)
}

func (s seeder) seedCustomerTransactions(ctx context.Context) error {
	for index, sample := range sampleTransactions {
		contact, err := s.findContact(ctx, sample.contactName)
		if err != nil {
			return err
		}
		s.clock.SetTime(s.now.Add(-sample.age))
		_, err = s.services.Contacts.CreateCustomerTransaction(ctx, s.shop.Manager.Actor, contact.ID, api.NewCustomerTransaction{
			ID: uuid.New(), BranchID: s.shop.Branches[0].ID, Kind: sample.kind,
			Amount: decimal.NewFromInt(sample.amount), PaymentMethod: sample.method, Note: &sample.note,
		})
		if err != nil {
			return fmt.Errorf("seed customer transaction %d: %w", index, err)
		}
	}
	return nil
}

func (s seeder) seedRules(ctx context.Context) error {
	for index, request := range sampleRules {
		request.ID = uuid.New()
		if _, err := s.services.Rules.CreateRule(ctx, s.shop.Manager.Actor, request); err != nil {
			return fmt.Errorf("seed rule %d: %w", index, err)
		}
	}
	return nil
}

func (s seeder) findContact(ctx context.Context, name string) (api.Contact, error) {
	page, err := s.services.Contacts.ListContacts(ctx, s.shop.Manager.Actor, api.ListContactsParams{Search: &name})
	if err != nil {
		return api.Contact{}, err
	}
	if len(page.Items) == 0 {
		return api.Contact{}, fmt.Errorf("no sample contact is named %q", name)
	}
	return page.Items[0], nil
}
