package main

import (
	"context"
	"fmt"
	"slices"
	"time"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/fixture"
)

type sampleCustomer struct {
	firstName, lastName, occupation string
	branchIndex                     int
	age                             time.Duration
	status                          api.VerificationStatus
}

// The national ID of each customer is fixture.GenerateNationalID of their index.
var sampleCustomers = []sampleCustomer{
	{"GÜLŞAH", "ÇETİNKAYA", "Mimar", 0, 25 * time.Minute, api.VerificationStatusPendingSeal},
	{"İSMAİL", "ÖZDOĞAN", "Öğretmen", 0, 119 * time.Minute, api.VerificationStatusDraft},
	{"AYŞE", "YILDIRIM", "Eczacı", 0, 258 * time.Minute, api.VerificationStatusSealed},
	{"MERT", "ŞAHİNOĞLU", "Avukat", 0, 1445 * time.Minute, api.VerificationStatusPendingSeal},
	{"ZEYNEP", "AĞAOĞLU", "Diş hekimi", 0, 1572 * time.Minute, api.VerificationStatusSealed},
	{"HÜSEYİN", "KILIÇ", "Emekli", 0, 1648 * time.Minute, api.VerificationStatusSealed},
	{"ELİF", "UĞURLU", "Mali müşavir", 0, 1723 * time.Minute, api.VerificationStatusSealed},
	{"BURAK", "IŞIK", "Mühendis", 0, 4390 * time.Minute, api.VerificationStatusSealed},
	{"DERYA", "KARAGÖZ", "Hemşire", 1, 4450 * time.Minute, api.VerificationStatusPendingSeal},
	{"OĞUZHAN", "TÜRKMEN", "Esnaf", 1, 5810 * time.Minute, api.VerificationStatusSealed},
	{"NİLÜFER", "ERDEM", "İç mimar", 2, 7305 * time.Minute, api.VerificationStatusSealed},
}

func (s seeder) seedVerifications(ctx context.Context) error {
	for index, customer := range slices.Backward(sampleCustomers) {
		if err := s.seedVerification(ctx, index, customer); err != nil {
			return fmt.Errorf("seed verification %d: %w", index, err)
		}
	}
	return nil
}

func (s seeder) seedVerification(ctx context.Context, index int, customer sampleCustomer) error {
	// The cleanup job runs on the real clock, and would delete an upload that is dated in the past.
	s.clock.SetTime(s.now)
	manager := s.shop.Manager.Actor
	branch := s.shop.Branches[customer.branchIndex%len(s.shop.Branches)]
	request, err := fixture.PrepareVerification(ctx, s.services, manager, branch.ID)
	if err != nil {
		return err
	}
	fields := &request.Fields
	fields.Identity.FirstName, fields.Identity.LastName = customer.firstName, customer.lastName
	fields.Identity.NationalID = new(fixture.GenerateNationalID(index))
	fields.Identity.BirthDate = fixture.NewDate(1990-3*index, time.Month(4+index), 12+index)
	fields.Identity.DocNo = fmt.Sprintf("A%dB%d", 12+index, 34567+index*4111)
	fields.Occupation = &customer.occupation
	fields.Phone = new(fmt.Sprintf("+9053200001%02d", index))
	if fields.Images, err = s.uploadCardImage(ctx, request); err != nil {
		return err
	}

	s.clock.SetTime(s.now.Add(-customer.age))
	request.CapturedAt, request.PhoneProof = s.clock.Now(), nil
	if customer.status != api.VerificationStatusDraft {
		proof, err := s.services.Auth.CreatePhoneProof(ctx, s.shop.OrgID, *fields.Phone)
		if err != nil {
			return err
		}
		request.PhoneProof = &proof
	}
	// Every third customer's card is only photographed.
	if index%3 != 1 {
		if request.Chip, err = s.readSampleChip(ctx, fields.Identity); err != nil {
			return err
		}
	}

	verification, err := s.services.Verifications.CreateVerification(ctx, manager, request)
	if err != nil || customer.status != api.VerificationStatusSealed {
		return err
	}
	s.clock.AdvanceTime(8 * time.Minute)
	_, err = s.services.Verifications.SealVerification(ctx, manager, verification.ID, verification.Version)
	return err
}

func (s seeder) uploadCardImage(ctx context.Context, request api.NewVerification) (*api.IdentityImages, error) {
	manager := s.shop.Manager.Actor
	profile, err := s.services.Accounts.GetProfile(ctx, manager)
	if err != nil || !profile.Organisation.StoresIDImages {
		return nil, err
	}
	hash, err := fixture.UploadFile(ctx, s.services, manager, request.ID, api.FileKindCardFront, fixture.DrawCardFront(request.Fields.Identity))
	return &api.IdentityImages{CardFront: &hash}, err
}
