package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

// WaitUntil fails the test unless the condition becomes true within a minute.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	WaitWithTimeout(t, waitTimeout, "the condition", condition)
}

// WaitWithTimeout fails the test unless the condition, which description names, becomes true within timeout.
func WaitWithTimeout(t testing.TB, timeout time.Duration, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(timeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out after %s waiting for %s", timeout, description)
	}
}
