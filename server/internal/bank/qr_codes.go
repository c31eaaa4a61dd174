package bank

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/bank/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/paymentqr"
	"miyar.app/server/internal/problem"
)

const maxQRCodeCount = 10

// AddQRCode saves a bank-issued code, unless it is damaged or pays another account.
func (s *Service) AddQRCode(ctx context.Context, actor access.Actor, accountID uuid.UUID, payload string) (api.BankAccount, error) {
	payload = strings.TrimSpace(payload)
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.BankAccount, error) {
		account, err := lockAccount(ctx, tx, actor, accountID)
		if err != nil {
			return api.BankAccount{}, err
		}
		if err := checkPayload(payload, account.Iban); err != nil {
			return api.BankAccount{}, err
		}
		current, err := s.describeAccount(ctx, tx, account)
		if err != nil || slices.ContainsFunc(current.QrCodes, func(code api.BankQrCode) bool { return code.Payload == payload }) {
			return current, err
		}
		if err := problem.CheckItemLimit("QR code", int64(len(current.QrCodes)+1), maxQRCodeCount); err != nil {
			return api.BankAccount{}, err
		}
		if err := store.New(tx).InsertQRCode(ctx, accountID, payload); err != nil {
			return api.BankAccount{}, fmt.Errorf("insert QR code of bank account %s: %w", accountID, err)
		}
		if err := s.reportChange(ctx, tx, actor, api.AuditActionBankAccountUpdated, account); err != nil {
			return api.BankAccount{}, err
		}
		return s.describeAccount(ctx, tx, account)
	})
}

// DeleteQRCode removes a saved code, if the account still has it.
func (s *Service) DeleteQRCode(ctx context.Context, actor access.Actor, accountID, codeID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		account, err := lockAccount(ctx, tx, actor, accountID)
		if err != nil {
			return err
		}
		if err := store.New(tx).DeleteQRCode(ctx, accountID, codeID); err != nil {
			return fmt.Errorf("delete QR code %s: %w", codeID, err)
		}
		return s.reportChange(ctx, tx, actor, api.AuditActionBankAccountUpdated, account)
	})
}

func checkPayload(payload, accountIBAN string) error {
	code, err := paymentqr.Parse(payload)
	switch {
	case errors.Is(err, paymentqr.ErrChecksum):
		return problem.New(problem.Invalid, api.ErrorCodeQrCodeChecksum, "%s", err)
	case err != nil:
		return problem.New(problem.Invalid, api.ErrorCodeQrCodeUnrecognised, "%s", err)
	case code.IBAN != "" && code.IBAN != accountIBAN:
		return problem.New(problem.Invalid, api.ErrorCodeQrCodeOtherAccount, "payload names an IBAN that is not the account's")
	default:
		return nil
	}
}

func describeQRCode(row store.BankQrCode, now time.Time) api.BankQrCode {
	// The payload was checked before it was stored.
	code, _ := paymentqr.Parse(row.Payload)
	described := api.BankQrCode{ID: row.ID, Payload: row.Payload, Warnings: []api.BankQrWarning{}}
	if !code.ExpiresAt.IsZero() && now.After(code.ExpiresAt) {
		described.Warnings = append(described.Warnings, api.BankQrWarningExpired)
	}
	if code.IsSingleUse {
		described.Warnings = append(described.Warnings, api.BankQrWarningSingleUse)
	}
	if code.Amount.IsPositive() {
		described.Amount = &code.Amount
		described.Warnings = append(described.Warnings, api.BankQrWarningFixedAmount)
	}
	if code.IBAN == "" {
		described.Warnings = append(described.Warnings, api.BankQrWarningNoIban)
	}
	return described
}
