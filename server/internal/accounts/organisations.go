package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts/store"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

// GetOrganisation returns an organisation's business details.
func GetOrganisation(ctx context.Context, db database.Querier, orgID uuid.UUID) (api.Organisation, error) {
	row, err := store.New(db).GetOrganisation(ctx, orgID)
	if err != nil {
		return api.Organisation{}, fmt.Errorf("get organisation %s: %w", orgID, err)
	}
	sector := api.Sector(row.Sector)
	return api.Organisation{
		ID:             row.ID,
		Version:        row.Version,
		Name:           row.Name,
		TaxID:          row.TaxID,
		TaxOffice:      row.TaxOffice,
		Address:        row.Address,
		District:       row.District,
		City:           row.City,
		Sector:         sector,
		IsSetupPending: row.IsSetupPending,
		// KVKK Board decision 2025/2120 forbids lodging businesses to keep copies of identity documents.
		StoresIDImages: sector != api.SectorLodging,
	}, nil
}

// UpdateOrganisation replaces the business details.
func (s *Service) UpdateOrganisation(ctx context.Context, actor access.Actor, update api.OrganisationUpdate) (api.Organisation, error) {
	err := s.changeTeam(ctx, actor.OrgID, func(tx pgx.Tx) error {
		current, err := GetOrganisation(ctx, tx, actor.OrgID)
		if err != nil {
			return err
		}
		if err := problem.CheckVersion(update.ExpectedVersion, current.Version); err != nil {
			return err
		}
		if err := checkSectorChange(ctx, tx, current, update.Sector); err != nil {
			return err
		}
		err = store.New(tx).UpdateOrganisation(ctx, store.UpdateOrganisationParams{
			ID:        actor.OrgID,
			Name:      turkish.NormalizeText(update.Name),
			TaxID:     update.TaxID,
			TaxOffice: turkish.NormalizeText(update.TaxOffice),
			Address:   turkish.NormalizeText(update.Address),
			District:  turkish.NormalizeText(update.District),
			City:      turkish.NormalizeText(update.City),
			Sector:    string(update.Sector),
		})
		if err != nil {
			return fmt.Errorf("update organisation %s: %w", actor.OrgID, err)
		}
		return s.recordChange(ctx, tx, actor, api.AuditActionOrganisationUpdated, actor.OrgID)
	})
	if err != nil {
		return api.Organisation{}, err
	}
	return GetOrganisation(ctx, s.Pool, actor.OrgID)
}

// FinishSetup removes the set-up list from the Home screen of every manager.
func (s *Service) FinishSetup(ctx context.Context, actor access.Actor) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := store.New(tx).FinishSetup(ctx, actor.OrgID); err != nil {
			return fmt.Errorf("finish set-up of organisation %s: %w", actor.OrgID, err)
		}
		return s.recordChange(ctx, tx, actor, api.AuditActionOrganisationUpdated, actor.OrgID)
	})
}
