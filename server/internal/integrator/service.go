// Package integrator keeps each organisation's connection to its e-document integrator.
package integrator

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/integrator/store"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/mysoft"
	"miyar.app/server/internal/problem"
)

// The labels of the two ciphertexts.
const (
	clientIDLabel     = "client_id"
	clientSecretLabel = "client_secret"
)

// Service implements the integrator operations.
type Service struct {
	Pool    *pgxpool.Pool
	Clock   clock.Clock
	Keyring *keys.Keyring
	Client  *mysoft.Client
}

// GetConnection describes the organisation's integrator.
func (s *Service) GetConnection(ctx context.Context, orgID uuid.UUID) (api.IntegratorConnection, error) {
	row, err := store.New(s.Pool).GetAccount(ctx, orgID)
	if database.IsNoRows(err) {
		return api.IntegratorConnection{EinvoiceIntegrator: api.IntegratorNameNone}, nil
	}
	if err != nil {
		return api.IntegratorConnection{}, fmt.Errorf("get integrator account of %s: %w", orgID, err)
	}
	return api.IntegratorConnection{
		EinvoiceIntegrator: api.IntegratorNameMysoft, CompanyName: &row.CompanyName, ConnectedAt: &row.ConnectedAt,
	}, nil
}

// GetAccount returns the decrypted access key, or the problem integrator_not_connected.
func (s *Service) GetAccount(ctx context.Context, orgID uuid.UUID) (mysoft.Account, error) {
	row, err := store.New(s.Pool).GetAccount(ctx, orgID)
	if database.IsNoRows(err) {
		return mysoft.Account{}, problem.New(problem.Conflict, api.ErrorCodeIntegratorNotConnected, "organisation %s has no integrator", orgID)
	}
	if err != nil {
		return mysoft.Account{}, fmt.Errorf("get integrator account of %s: %w", orgID, err)
	}
	key, err := s.Keyring.GetKey(ctx, s.Pool, newKeyOwner(orgID))
	if err != nil {
		return mysoft.Account{}, err
	}
	clientID, idErr := key.Decrypt(clientIDLabel, row.EncryptedClientID)
	clientSecret, secretErr := key.Decrypt(clientSecretLabel, row.EncryptedClientSecret)
	if err := errors.Join(idErr, secretErr); err != nil {
		return mysoft.Account{}, fmt.Errorf("decrypt integrator account of %s: %w", orgID, err)
	}
	return mysoft.Account{ClientID: string(clientID), ClientSecret: string(clientSecret), TaxID: row.TaxID}, nil
}

// ConnectAccount stores an access key after Mysoft has confirmed that it covers the organisation.
func (s *Service) ConnectAccount(ctx context.Context, actor access.Actor, credentials api.IntegratorCredentials) (api.IntegratorConnection, error) {
	account := mysoft.Account{ClientID: strings.TrimSpace(credentials.ClientID), ClientSecret: strings.TrimSpace(credentials.ClientSecret)}
	company, err := s.findCompany(ctx, actor.OrgID, account)
	if err != nil {
		return api.IntegratorConnection{}, err
	}
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		key, err := s.Keyring.EnsureKey(ctx, tx, newKeyOwner(actor.OrgID))
		if err != nil {
			return err
		}
		err = store.New(tx).UpsertAccount(ctx, store.UpsertAccountParams{
			OrgID:                 actor.OrgID,
			TaxID:                 company.TaxID,
			CompanyName:           company.Name,
			EncryptedClientID:     key.Encrypt(clientIDLabel, []byte(account.ClientID)),
			EncryptedClientSecret: key.Encrypt(clientSecretLabel, []byte(account.ClientSecret)),
			ConnectedAt:           s.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("store integrator account of %s: %w", actor.OrgID, err)
		}
		// The new access key may belong to a company that does not have the prefixes.
		if err := store.New(tx).DeleteSeriesRegistrations(ctx, actor.OrgID); err != nil {
			return fmt.Errorf("delete series registrations of %s: %w", actor.OrgID, err)
		}
		return s.recordEvent(ctx, tx, actor, api.AuditActionIntegratorConnected)
	})
	if err != nil {
		return api.IntegratorConnection{}, err
	}
	return s.GetConnection(ctx, actor.OrgID)
}

func (s *Service) findCompany(ctx context.Context, orgID uuid.UUID, account mysoft.Account) (mysoft.Company, error) {
	organisation, err := accounts.GetOrganisation(ctx, s.Pool, orgID)
	if err != nil {
		return mysoft.Company{}, err
	}
	companies, err := s.Client.ListCompanies(ctx, account)
	if err != nil {
		return mysoft.Company{}, ConvertError(err)
	}
	company, ok := lo.Find(companies, func(company mysoft.Company) bool { return company.TaxID == organisation.TaxID })
	if !ok {
		return company, problem.New(problem.Invalid, api.ErrorCodeIntegratorCompanyMismatch,
			"none of the access key's %d companies has the organisation's tax_id", len(companies))
	}
	return company, nil
}

// DisconnectAccount deletes the organisation's access key, if it has one.
func (s *Service) DisconnectAccount(ctx context.Context, actor access.Actor) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		rowCount, err := store.New(tx).DeleteAccount(ctx, actor.OrgID)
		if err != nil || rowCount == 0 {
			return err
		}
		return s.recordEvent(ctx, tx, actor, api.AuditActionIntegratorDisconnected)
	})
}

func (s *Service) recordEvent(ctx context.Context, tx pgx.Tx, actor access.Actor, action api.AuditAction) error {
	return audit.RecordEvent(ctx, tx, actor, audit.Event{Action: action, SubjectID: actor.OrgID, OccurredAt: s.Clock.Now()})
}

func newKeyOwner(orgID uuid.UUID) keys.Owner {
	return keys.Owner{OrgID: orgID, ID: orgID, Purpose: "integrator_account"}
}
