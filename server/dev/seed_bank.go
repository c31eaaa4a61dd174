package main

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/test/fake"
	"miyar.app/server/test/fixture"
)

type sampleMovement struct {
	daysAgo     int
	amount      string
	description string
}

type sampleBankAccount struct {
	branchIndex int
	name        string
	iban        string
	balance     decimal.Decimal
	// movements is newest first.
	movements []sampleMovement
}

var sampleBankAccounts = []sampleBankAccount{
	{0, "Ana hesap", fixture.GenerateIBAN(fixture.ZiraatBankCode, 1326), fake.FeedOpeningBalance, []sampleMovement{
		{0, "48000", "GELEN FAST - GÜLŞAH ÇETİNKAYA - kolye bedeli"},
		{0, "212400", "GELEN EFT - MERT ŞAHİNOĞLU - altın alımı"},
		{0, "-64150", "GİDEN FAST - HÜSEYİN KILIÇ - hurda altın"},
		{1, "-150000", "GİDEN EFT - ÖRNEK KUYUMCULUK LTD. ŞTİ. - virman"},
		{1, "96300", "GELEN FAST - ELİF UĞURLU - bilezik"},
		{2, "-27.93", "EFT ÜCRETİ VE BSMV"},
		{3, "-425000", "GİDEN EFT - MARMARA KIYMETLİ MADENLER A.Ş. - has altın alımı"},
	}},
	{0, "Tahsilat hesabı", fixture.GenerateIBAN(fixture.GarantiBankCode, 4870), decimal.NewFromInt(412_780), []sampleMovement{
		{1, "18750", "ZEYNEP AĞAOĞLU--HVL-CEP ŞUBE"},
		{1, "150000", "ÖRNEK KUYUMCULUK LTD. ŞTİ.-virman-EFT-9000104"},
		{6, "10750", "NERMİN TAŞKIRAN-yüzük kaporası-FAST-9000087"},
	}},
	{1, "Kadıköy hesabı", fixture.GenerateIBAN(fixture.IsBankCode, 7702), decimal.NewFromInt(236_940), []sampleMovement{
		{0, "36500", "AYŞE YILDIRIM*0010*gram altın bedeli*9000000101*FAST"},
		{9, "54200", "İSMAİL ÖZDOĞAN*0062*alyans*9000000088*FAST"},
	}},
}

func (s seeder) seedBankAccounts(ctx context.Context) error {
	for _, sample := range sampleBankAccounts {
		if sample.branchIndex >= len(s.shop.Branches) {
			continue
		}
		if err := s.seedBankAccount(ctx, sample); err != nil {
			return fmt.Errorf("seed bank account %q: %w", sample.name, err)
		}
	}
	return nil
}

func (s seeder) seedBankAccount(ctx context.Context, sample sampleBankAccount) error {
	manager := s.shop.Manager.Actor
	account, err := s.services.Bank.CreateAccount(ctx, manager, api.NewBankAccount{
		ID: uuid.New(), BranchID: s.shop.Branches[sample.branchIndex].ID, Name: sample.name, Iban: sample.iban,
	})
	if err != nil {
		return err
	}
	if _, err := s.services.Bank.AddQRCode(ctx, manager, account.ID, fixture.BuildPaymentQR(sample.iban, "")); err != nil {
		return err
	}
	content, balance := []byte("Tarih;Açıklama;Tutar;Bakiye\n"), sample.balance
	for _, movement := range sample.movements {
		date := clock.ToBusinessDate(s.now).AddDate(0, 0, -movement.daysAgo)
		content = fmt.Appendf(content, "%s;%s;%s;%s\n", date.Format(time.DateOnly), movement.description, movement.amount, balance)
		balance = balance.Sub(decimal.RequireFromString(movement.amount))
	}
	_, err = s.services.Bank.ImportStatement(ctx, manager, account.ID, content)
	return err
}

// seedMovementInvoice invoices one of the payments, so that the list shows both states.
func (s seeder) seedMovementInvoice(ctx context.Context) error {
	manager := s.shop.Manager.Actor
	fields, err := s.buildDocumentFields(ctx, sampleDocument{
		contactName: "Zeynep Ağaoğlu", productName: "14 ayar takı", quantity: "4", unitPrice: "4687.5", method: api.PaymentMethodTransfer,
	})
	if err != nil {
		return err
	}
	page, err := s.services.Bank.ListMovements(ctx, manager, api.ListBankMovementsParams{})
	if err != nil {
		return err
	}
	payment, _ := lo.Find(page.Items, func(movement api.BankMovement) bool { return lo.FromPtr(movement.Contact).ID == fields.ContactID })
	draft, err := s.services.Documents.CreateDocument(ctx, manager, api.NewDocument{
		ID: uuid.New(), DocType: api.DocumentTypeInvoice, BankMovementID: &payment.ID, Fields: fields,
	})
	if err != nil {
		return fmt.Errorf("seed invoice of a bank movement: %w", err)
	}
	_, err = s.services.Issuing.IssueDocument(ctx, manager, draft.ID, api.IssueRequest{ExpectedVersion: draft.Version})
	return err
}
