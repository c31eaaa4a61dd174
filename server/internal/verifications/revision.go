package verifications

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/phone"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

// revision is a request to create or update a record. previous is empty for a new record.
type revision struct {
	previous   Content
	fields     api.VerificationFields
	chip       *ChipContent
	phoneProof *string
	capturedAt time.Time
	editedAt   time.Time
}

// applyRevision checks a revision against every rule and returns the content to store.
func (s *Service) applyRevision(ctx context.Context, tx pgx.Tx, actor access.Actor, change revision) (Content, error) {
	organisation, err := accounts.GetOrganisation(ctx, tx, actor.OrgID)
	if err != nil {
		return Content{}, err
	}
	if change.fields, err = normalizeFields(change.fields); err != nil {
		return Content{}, err
	}
	if err := checkChipFieldsUnchanged(change.previous, change.fields); err != nil {
		return Content{}, err
	}
	if err := checkIdentity(change.fields.Identity, change.capturedAt); err != nil {
		return Content{}, err
	}
	if err := checkExpiredCard(actor, change); err != nil {
		return Content{}, err
	}
	if err := checkImages(organisation, change.fields); err != nil {
		return Content{}, err
	}
	signedForm, err := resolveSignedForm(change.previous, change.fields, organisation.Name, change.editedAt)
	if err != nil {
		return Content{}, err
	}
	phoneVerifiedAt, err := s.resolvePhoneVerification(ctx, tx, actor, change)
	if err != nil {
		return Content{}, err
	}
	return Content{Fields: change.fields, PhoneVerifiedAt: phoneVerifiedAt, SignedForm: signedForm, Chip: change.chip}, nil
}

func normalizeFields(fields api.VerificationFields) (api.VerificationFields, error) {
	fields.Identity = normalizeIdentity(fields.Identity)
	fields.Address = turkish.NormalizeOptionalText(fields.Address)
	fields.Occupation = turkish.NormalizeOptionalText(fields.Occupation)
	if fields.Phone = turkish.NormalizeOptionalText(fields.Phone); fields.Phone != nil {
		number, err := phone.Parse("fields.phone", *fields.Phone)
		if err != nil {
			return fields, err
		}
		fields.Phone = &number.E164
	}
	var err error
	if fields.Form != nil {
		fields.Form, err = normalizeAnswers(*fields.Form)
	}
	return fields, err
}

// checkExpiredCard lets staff complete a record whose expired card a manager has already accepted.
func checkExpiredCard(actor access.Actor, change revision) error {
	identity := change.fields.Identity
	isAccepted := isSameIdentity(identity, change.previous.Fields.Identity)
	if isCardExpired(identity, change.capturedAt) && !isAccepted && !actor.IsManager() {
		return problem.New(problem.Forbidden, api.ErrorCodeCardExpired, "doc_expiry is before the capture date; saving needs role manager")
	}
	return nil
}

func checkImages(organisation api.Organisation, fields api.VerificationFields) error {
	images := lo.FromPtr(fields.Images)
	if !organisation.StoresIDImages && images != (api.IdentityImages{}) {
		return newImagesNotAllowedError(organisation)
	}
	// The back of the old card shows religion and blood group, which are special-category data.
	if fields.Identity.DocumentType == api.IdentityDocumentTypeLegacyIDCard && images.CardBack != nil {
		return problem.NewInvalidField("fields.images.card_back", api.FieldErrorCodeInvalid)
	}
	return nil
}

func newImagesNotAllowedError(organisation api.Organisation) error {
	return problem.New(problem.Invalid, api.ErrorCodeIDImagesNotAllowed, "sector %s may not store identity images", organisation.Sector)
}

// resolvePhoneVerification keeps an earlier verification only while the number is unchanged.
func (s *Service) resolvePhoneVerification(ctx context.Context, tx pgx.Tx, actor access.Actor, change revision) (*time.Time, error) {
	number := lo.FromPtr(change.fields.Phone)
	if change.previous.PhoneVerifiedAt != nil && number == lo.FromPtr(change.previous.Fields.Phone) {
		return change.previous.PhoneVerifiedAt, nil
	}
	if change.phoneProof == nil {
		return nil, nil
	}
	verifiedAt, err := s.Auth.ConsumePhoneProof(ctx, tx, actor.OrgID, number, *change.phoneProof)
	return &verifiedAt, err
}
