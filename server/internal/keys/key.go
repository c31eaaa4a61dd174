// Package keys provides envelope encryption with AES-256-GCM and signatures with Ed25519.
package keys

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"

	"github.com/samber/lo"
)

// ErrCorrupt reports a ciphertext that was altered or that belongs to another key or label.
var ErrCorrupt = errors.New("ciphertext failed authentication")

// Key is a 256-bit secret.
type Key [32]byte

// GenerateKey returns a random key.
func GenerateKey() Key {
	var key Key
	lo.Must(rand.Read(key[:]))
	return key
}

// Encrypt returns nonce, ciphertext and tag. The label is authenticated, so a ciphertext cannot be
// substituted for another one under the same key.
func (k Key) Encrypt(label string, plaintext []byte) []byte {
	return k.newAEAD().Seal(nil, nil, plaintext, []byte(label)) //nolint:gosec // This AEAD generates the nonce and requires nil.
}

// Decrypt reverses Encrypt. Its only error is ErrCorrupt.
func (k Key) Decrypt(label string, ciphertext []byte) ([]byte, error) {
	plaintext, err := k.newAEAD().Open(nil, nil, ciphertext, []byte(label))
	if err != nil {
		return nil, ErrCorrupt
	}
	return plaintext, nil
}

// ComputeDigest returns the HMAC-SHA-256 of a value, for equality checks that do not reveal it.
func (k Key) ComputeDigest(value []byte) []byte {
	mac := hmac.New(sha256.New, k[:])
	mac.Write(value)
	return mac.Sum(nil)
}

// newAEAD cannot fail, because the key size is fixed.
func (k Key) newAEAD() cipher.AEAD {
	return lo.Must(cipher.NewGCMWithRandomNonce(lo.Must(aes.NewCipher(k[:]))))
}
