package accounts

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/accounts/store"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
)

var obligedSectors = []api.Sector{api.SectorJewellery, api.SectorRealEstate, api.SectorFinance, api.SectorLegal}

// IsObligedSector reports whether article 2 of Law 5549 obliges the sector to identify its customers.
func IsObligedSector(sector api.Sector) bool { return slices.Contains(obligedSectors, sector) }

// checkSectorChange keeps a business with sealed records obliged, because leaving would shorten
// their retention period.
func checkSectorChange(ctx context.Context, tx pgx.Tx, organisation api.Organisation, newSector api.Sector) error {
	if !IsObligedSector(organisation.Sector) || IsObligedSector(newSector) {
		return nil
	}
	hasSealedRecord, err := store.New(tx).HasSealedVerification(ctx, organisation.ID)
	if err != nil {
		return fmt.Errorf("find sealed record of organisation %s: %w", organisation.ID, err)
	}
	if hasSealedRecord {
		return problem.New(problem.Conflict, api.ErrorCodeSectorLocked,
			"sector %s has sealed records and cannot become %s", organisation.Sector, newSector)
	}
	return nil
}
