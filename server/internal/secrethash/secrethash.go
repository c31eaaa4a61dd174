// Package secrethash hashes one-time codes and passwords with argon2id.
package secrethash

import (
	"context"
	"crypto/rand"
	"crypto/subtle"
	"fmt"
	"runtime"
	"strings"

	"golang.org/x/crypto/argon2"
	"golang.org/x/sync/semaphore"
)

// OWASP's minimum parameters for argon2id. A change needs a new formatPrefix.
const (
	formatPrefix   = "argon2id-v1$"
	memoryKiB      = 19 * 1024
	iterationCount = 2
	threadCount    = 1
	digestLength   = 32
)

// concurrency bounds the memory and CPU that a burst of attempts can use.
var concurrency = semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))

// HashSecret returns the format, a random salt and the digest as one string.
func HashSecret(ctx context.Context, secret string) (string, error) {
	return computeHash(ctx, secret, rand.Text())
}

// MatchSecret reports whether hash was made from secret.
func MatchSecret(ctx context.Context, secret, hash string) (bool, error) {
	salt, _, _ := strings.Cut(strings.TrimPrefix(hash, formatPrefix), "$")
	actualHash, err := computeHash(ctx, secret, salt)
	if err != nil {
		return false, err
	}
	return subtle.ConstantTimeCompare([]byte(actualHash), []byte(hash)) == 1, nil
}

func computeHash(ctx context.Context, secret, salt string) (string, error) {
	if err := concurrency.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer concurrency.Release(1)
	digest := argon2.IDKey([]byte(secret), []byte(salt), iterationCount, memoryKiB, threadCount, digestLength)
	return fmt.Sprintf("%s%s$%x", formatPrefix, salt, digest), nil
}
