package chip

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/icao"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/validation"
)

// ParseIdentity returns the identity in the chip's files, whether or not they are authentic.
func ParseIdentity(evidence api.ChipEvidence, readAt time.Time) (api.Identity, error) {
	holder, err := icao.ParseHolder(collectDataGroups(evidence), readAt)
	if err != nil {
		return api.Identity{}, newInvalidDataError(err)
	}
	identity := api.Identity{
		DocumentType: api.IdentityDocumentTypeIDCard,
		NationalID:   &holder.NationalID,
		FirstName:    holder.GivenNames,
		LastName:     holder.Surname,
		BirthDate:    types.Date{Time: holder.BirthDate},
		DocNo:        holder.DocumentNumber,
		DocExpiry:    &types.Date{Time: holder.ExpiryDate},
	}
	if err := validation.CheckStruct(identity); err != nil {
		return api.Identity{}, newInvalidDataError(err)
	}
	return identity, nil
}

func collectDataGroups(evidence api.ChipEvidence) icao.DataGroups {
	return lo.OmitBy(icao.DataGroups{
		icao.MRZGroup:             evidence.Dg1,
		icao.PortraitGroup:        evidence.Dg2,
		icao.PersonalDetailsGroup: evidence.Dg11,
		icao.DocumentDetailsGroup: evidence.Dg12,
		icao.PublicKeyGroup:       evidence.Dg15,
	}, func(_ int, file []byte) bool { return len(file) == 0 })
}

func newInvalidDataError(cause error) error {
	return problem.New(problem.Invalid, api.ErrorCodeChipDataInvalid, "dg1 and dg11 hold no valid identity: %v", cause)
}
