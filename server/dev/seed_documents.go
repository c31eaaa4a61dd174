package main

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/fixture"
)

type sampleDocument struct {
	age                      time.Duration
	docType                  api.DocumentType
	contactName, productName string
	quantity, unitPrice      string
	method                   api.PaymentMethod
	status                   api.DocumentStatus
}

var sampleDocuments = []sampleDocument{
	{220 * time.Hour, api.DocumentTypeInvoice, "Altınbaşak Mücevherat Ltd. Şti.", "Külçe altın (995)", "20", "6890", api.PaymentMethodTransfer, api.DocumentStatusIssued},
	{219 * time.Hour, api.DocumentTypeDispatch, "Altınbaşak Mücevherat Ltd. Şti.", "Külçe altın (995)", "20", "6890", api.PaymentMethodTransfer, api.DocumentStatusIssued},
	{123 * time.Hour, api.DocumentTypeInvoice, "Burak Işık", "14 ayar takı", "4.2", "4650", api.PaymentMethodCard, api.DocumentStatusCancelled},
	{98 * time.Hour, api.DocumentTypeExpenseVoucher, "Zeynep Ağaoğlu", "Çeyrek altın", "2", "10700", api.PaymentMethodCash, api.DocumentStatusIssued},
	{51 * time.Hour, api.DocumentTypeInvoice, "İsmail Özdoğan", "Çeyrek altın", "4", "11250", api.PaymentMethodCard, api.DocumentStatusIssued},
	{26 * time.Hour, api.DocumentTypeInvoice, "Ayşe Yıldırım", "14 ayar takı", "7.85", "4720", api.PaymentMethodCard, api.DocumentStatusDraft},
	// These two set today's purchase and sale rates, so they must be dated today even just after midnight.
	{0, api.DocumentTypeExpenseVoucher, "Hüseyin Kılıç", "Hurda altın (14 ayar)", "12.4", "3890.25", api.PaymentMethodTransfer, api.DocumentStatusIssued},
	{0, api.DocumentTypeInvoice, "Elif Uğurlu", "22 ayar bilezik", "20", "6700", api.PaymentMethodTransfer, api.DocumentStatusIssued},
}

var sampleShipment = api.Shipment{
	Address: "Nuruosmaniye Cad. No: 41", District: "Fatih", City: "İstanbul", PostalCode: "34110",
	Driver: &api.ShipmentDriver{FirstName: "Ali", LastName: "Korkmaz", NationalID: fixture.GenerateNationalID(90), Plate: "34 KYM 122"},
}

func (s seeder) seedDocuments(ctx context.Context) error {
	if err := fixture.ConnectIntegrator(ctx, s.services, s.shop); err != nil {
		return err
	}
	for index, sample := range sampleDocuments {
		s.clock.SetTime(s.now.Add(-sample.age))
		if err := s.seedDocument(ctx, sample); err != nil {
			return fmt.Errorf("seed document %d: %w", index, err)
		}
	}
	return s.services.Issuing.CheckDeliveries(ctx)
}

func (s seeder) seedDocument(ctx context.Context, sample sampleDocument) error {
	manager := s.shop.Manager.Actor
	if _, err := s.services.Rates.SetReferenceRate(ctx, manager, api.ReferenceRate{Metal: api.MetalGold, Rate: decimal.NewFromInt(6800)}); err != nil {
		return err
	}
	fields, err := s.buildDocumentFields(ctx, sample)
	if err != nil {
		return err
	}
	draft, err := s.services.Documents.CreateDocument(ctx, manager, api.NewDocument{ID: uuid.New(), DocType: sample.docType, Fields: fields})
	if err != nil || sample.status == api.DocumentStatusDraft {
		return err
	}
	_, err = s.services.Issuing.IssueDocument(ctx, manager, draft.ID, api.IssueRequest{ExpectedVersion: draft.Version})
	if err != nil || sample.status == api.DocumentStatusIssued {
		return err
	}
	_, err = s.services.Issuing.CancelDocument(ctx, manager, draft.ID, "Müşteri vazgeçti")
	return err
}

func (s seeder) buildDocumentFields(ctx context.Context, sample sampleDocument) (api.DocumentFields, error) {
	contact, err := s.findContact(ctx, sample.contactName)
	if err != nil {
		return api.DocumentFields{}, err
	}
	product, err := s.findProduct(ctx, sample.productName)
	if err != nil {
		return api.DocumentFields{}, err
	}
	quantity, pureRate := decimal.RequireFromString(sample.quantity), decimal.NewFromInt(6850)
	if sample.docType == api.DocumentTypeExpenseVoucher {
		pureRate = decimal.NewFromInt(6650)
	}
	return api.DocumentFields{
		BranchID: s.shop.Branches[0].ID, ContactID: contact.ID, PaymentMethod: &sample.method, Shipment: &sampleShipment,
		Lines: []api.DocumentLineFields{{
			ProductID: product.ID, Grams: &quantity, PieceCount: new(int(quantity.IntPart())),
			Purity: product.Purity, PureRate: &pureRate, UnitPrice: new(decimal.RequireFromString(sample.unitPrice)),
		}},
	}, nil
}
