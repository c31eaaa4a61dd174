package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/database"
	"miyar.app/server/test/apitest"
)

// contendForLock keeps one transaction idle, with a lock, while a second one waits for that lock.
func contendForLock(t *testing.T, setting string) (holderErr, waiterErr error) {
	t.Helper()
	pool, err := database.Open(t.Context(), apitest.CreateEmptyDatabase(t))
	require.NoError(t, err)
	defer pool.Close()
	takeLock := func(tx pgx.Tx) error {
		_, err := tx.Exec(t.Context(), "SET "+setting)
		require.NoError(t, err)
		return database.LockID(t.Context(), tx, uuid.Nil)
	}
	holderErr = pgx.BeginFunc(t.Context(), pool, func(tx pgx.Tx) error {
		if err := takeLock(tx); err != nil {
			return err
		}
		waiterErr = pgx.BeginFunc(t.Context(), pool, takeLock)
		return nil
	})
	return holderErr, waiterErr
}

func TestLockTimeoutIsATransientFailure(t *testing.T) {
	_, waiterErr := contendForLock(t, "lock_timeout = '10ms'")

	assert.True(t, database.IsTransientFailure(waiterErr), "error: %v", waiterErr)
}

func TestIdleTransactionTimeoutIsATransientFailure(t *testing.T) {
	holderErr, _ := contendForLock(t, "idle_in_transaction_session_timeout = '200ms'")

	assert.True(t, database.IsTransientFailure(holderErr), "error: %v", holderErr)
}

func TestLockTimeoutIsShorterThanTheIdleTransactionTimeout(t *testing.T) {
	timeouts := apitest.QueryColumn[int](apitest.NewServer(t),
		"SELECT setting::integer FROM pg_settings WHERE name IN ('lock_timeout', 'idle_in_transaction_session_timeout') ORDER BY name DESC")

	lockTimeout, idleTimeout := timeouts[0], timeouts[1]
	assert.Positive(t, lockTimeout)
	assert.Less(t, lockTimeout, idleTimeout)
}
