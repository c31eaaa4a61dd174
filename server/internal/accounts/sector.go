package accounts

import (
	"slices"

	"miyar.app/server/internal/api"
)

var obligedSectors = []api.Sector{api.SectorJewellery, api.SectorRealEstate, api.SectorFinance, api.SectorLegal}

// IsObligedSector reports whether article 2 of Law 5549 obliges the sector to identify its customers.
func IsObligedSector(sector api.Sector) bool { return slices.Contains(obligedSectors, sector) }
