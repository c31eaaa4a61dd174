package verifications

import (
	"context"
	"encoding/json"
	"reflect"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/chip"
	"miyar.app/server/internal/icao"
	"miyar.app/server/internal/images"
	"miyar.app/server/internal/problem"
)

// FileKindChipEvidence is the JSON file of a chip's raw bytes. Only the server writes it, so the
// API's FileKind does not list it.
const FileKindChipEvidence api.FileKind = "chip_evidence"

const chipEvidenceFormatVersion = 1

type chipEvidenceFile struct {
	FormatVersion int `json:"format_version"`
	api.ChipEvidence
}

// ChipContent is the part of Content that only a record read from a chip has.
type ChipContent struct {
	Check        api.ChipCheck `json:"check"`
	EvidenceHash string        `json:"evidence_hash"`
}

// chipRead is what the server derived from a request's chip evidence. Its files are stored.
type chipRead struct {
	evidence     api.ChipEvidence
	evidenceHash string
	identity     api.Identity
	portraitHash *string
}

// storeChipRead returns nil for a request without chip evidence.
func (s *Service) storeChipRead(ctx context.Context, actor access.Actor, request api.NewVerification) (*chipRead, error) {
	if request.Chip == nil {
		return nil, nil
	}
	identity, err := chip.ParseIdentity(*request.Chip, s.Clock.Now())
	if err != nil {
		return nil, err
	}
	organisation, err := accounts.GetOrganisation(ctx, s.Pool, actor.OrgID)
	if err != nil {
		return nil, err
	}
	read := chipRead{evidence: *request.Chip, identity: identity}
	file := chipEvidenceFile{FormatVersion: chipEvidenceFormatVersion, ChipEvidence: read.evidence}
	if !organisation.StoresIDImages {
		file.Dg2 = nil
	}
	if read.portraitHash, err = s.storePortrait(ctx, actor, request.ID, file.Dg2); err != nil {
		return nil, err
	}
	content := lo.Must(json.Marshal(file))
	read.evidenceHash = ComputeFileHash(content)
	return &read, s.storeFile(ctx, actor, FileID{VerificationID: request.ID, Kind: FileKindChipEvidence, Hash: read.evidenceHash}, content)
}

// storePortrait returns nil unless dg2 holds a JPEG. The record is valid without a portrait.
func (s *Service) storePortrait(ctx context.Context, actor access.Actor, id uuid.UUID, dg2 []byte) (*string, error) {
	portrait, _ := icao.ExtractPortrait(dg2)
	if images.CheckImage(ctx, portrait, "jpeg") != nil {
		return nil, ctx.Err()
	}
	file := FileID{VerificationID: id, Kind: api.FileKindPortrait, Hash: ComputeFileHash(portrait)}
	return &file.Hash, s.storeFile(ctx, actor, file, portrait)
}

// applyChipRead replaces the client's identity and portrait with the chip's, and authenticates them.
func (s *Service) applyChipRead(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, change revision, read chipRead) (revision, error) {
	check, err := s.Chip.ConsumeEvidence(ctx, tx, orgID, read.evidence)
	if err != nil {
		return revision{}, err
	}
	identityImages := lo.FromPtr(change.fields.Images)
	identityImages.Portrait = read.portraitHash
	change.fields.Images = lo.EmptyableToPtr(identityImages)
	change.fields.Identity = copyChipFields(change.fields.Identity, read.identity)
	change.chip = &ChipContent{Check: check, EvidenceHash: read.evidenceHash}
	return change, nil
}

// copyChipFields returns target with the fields that a chip determines taken from source.
func copyChipFields(target, source api.Identity) api.Identity {
	target.DocumentType = source.DocumentType
	target.NationalID = source.NationalID
	target.FirstName, target.LastName = source.FirstName, source.LastName
	target.BirthDate = source.BirthDate
	target.DocNo, target.DocExpiry = source.DocNo, source.DocExpiry
	target.TypedFields = nil
	return target
}

// checkChipFieldsUnchanged rejects an update of what was read from a chip.
func checkChipFieldsUnchanged(previous Content, fields api.VerificationFields) error {
	if previous.Chip == nil {
		return nil
	}
	isIdentityUnchanged := reflect.DeepEqual(copyChipFields(api.Identity{}, fields.Identity), copyChipFields(api.Identity{}, previous.Fields.Identity))
	isPortraitUnchanged := reflect.DeepEqual(lo.FromPtr(fields.Images).Portrait, lo.FromPtr(previous.Fields.Images).Portrait)
	if !isIdentityUnchanged || !isPortraitUnchanged {
		return problem.New(problem.Conflict, api.ErrorCodeChipFieldsReadOnly, "fields.identity and fields.images.portrait were read from a chip")
	}
	return nil
}

// DeriveMethod returns how the identity was captured.
func (c Content) DeriveMethod() api.VerificationMethod {
	return lo.Ternary(c.Chip == nil, api.VerificationMethodOcr, api.VerificationMethodNfc)
}

// FindChipCheck returns nil for a record that was not read from a chip.
func (c Content) FindChipCheck() *api.ChipCheck {
	if c.Chip == nil {
		return nil
	}
	return &c.Chip.Check
}
