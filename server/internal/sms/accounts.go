package sms

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/changes"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/sms/store"
)

const (
	keyPurpose    = "sms_account"
	usernameLabel = "username"
	passwordLabel = "password"
)

func getKeyOwner(orgID uuid.UUID) keys.Owner {
	return keys.Owner{OrgID: orgID, ID: orgID, Purpose: keyPurpose}
}

// GetIntegration describes the organisation's account without its credentials.
func (s *Service) GetIntegration(ctx context.Context, orgID uuid.UUID) (api.SmsIntegration, error) {
	integration := api.SmsIntegration{ServerIPAddresses: s.ServerIPAddresses}
	row, err := store.New(s.Pool).GetAccount(ctx, keyPurpose, orgID)
	if database.IsNoRows(err) {
		return integration, nil
	}
	if err != nil {
		return integration, fmt.Errorf("get SMS account of organisation %s: %w", orgID, err)
	}
	integration.Account = &api.SmsAccount{
		SmsProvider: api.SmsProvider(row.Provider), SenderName: row.SenderName, ConnectedAt: row.ConnectedAt,
	}
	return integration, nil
}

// ConnectAccount checks an account with its provider, then replaces the organisation's account.
func (s *Service) ConnectAccount(ctx context.Context, actor access.Actor, request api.SmsCredentials) (api.SmsIntegration, error) {
	credentials, err := s.checkCredentials(ctx, actor.OrgID, request)
	if err != nil {
		return api.SmsIntegration{}, err
	}
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		key, err := s.Keyring.EnsureKey(ctx, tx, getKeyOwner(actor.OrgID))
		if err != nil {
			return err
		}
		err = store.New(tx).UpsertAccount(ctx, store.UpsertAccountParams{
			OrgID:             actor.OrgID,
			Provider:          string(request.SmsProvider),
			SenderName:        credentials.SenderName,
			EncryptedUsername: key.Encrypt(usernameLabel, []byte(credentials.Username)),
			EncryptedPassword: key.Encrypt(passwordLabel, []byte(credentials.Password)),
			ConnectedAt:       s.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("store SMS account of organisation %s: %w", actor.OrgID, err)
		}
		return s.recordChange(ctx, tx, actor, api.AuditActionSmsAccountConnected)
	})
	if err != nil {
		return api.SmsIntegration{}, err
	}
	return s.GetIntegration(ctx, actor.OrgID)
}

// DisconnectAccount deletes the organisation's account, if it has one.
func (s *Service) DisconnectAccount(ctx context.Context, actor access.Actor) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		rowCount, err := store.New(tx).DeleteAccount(ctx, actor.OrgID)
		if err != nil {
			return fmt.Errorf("delete SMS account of organisation %s: %w", actor.OrgID, err)
		}
		if rowCount == 0 {
			return nil
		}
		return s.recordChange(ctx, tx, actor, api.AuditActionSmsAccountDisconnected)
	})
}

func (s *Service) recordChange(ctx context.Context, tx pgx.Tx, actor access.Actor, action api.AuditAction) error {
	event := audit.Event{Action: action, SubjectID: actor.OrgID, OccurredAt: s.Clock.Now()}
	return changes.ReportChange(ctx, tx, actor, api.LiveEventTypeSmsAccount, event)
}

func (s *Service) loadCredentials(ctx context.Context, orgID uuid.UUID) (api.SmsProvider, Credentials, error) {
	row, err := store.New(s.Pool).GetAccount(ctx, keyPurpose, orgID)
	if database.IsNoRows(err) {
		return "", Credentials{}, problem.New(problem.Conflict, api.ErrorCodeSmsNotConnected, "organisation has no SMS account")
	}
	if err != nil {
		return "", Credentials{}, fmt.Errorf("get SMS account of organisation %s: %w", orgID, err)
	}
	key, err := s.Keyring.UnwrapKey(getKeyOwner(orgID), row.MasterKeyID, row.WrappedKey)
	if err != nil {
		return "", Credentials{}, err
	}
	username, usernameErr := key.Decrypt(usernameLabel, row.EncryptedUsername)
	password, passwordErr := key.Decrypt(passwordLabel, row.EncryptedPassword)
	if err := errors.Join(usernameErr, passwordErr); err != nil {
		return "", Credentials{}, fmt.Errorf("decrypt SMS account of organisation %s: %w", orgID, err)
	}
	return api.SmsProvider(row.Provider), Credentials{Username: string(username), Password: string(password), SenderName: row.SenderName}, nil
}
