package keys

import (
	"crypto/ed25519"
	"crypto/sha256"
	"encoding/hex"
	"slices"
)

// PublicKeys holds every key that has signed a seal. It comes from the configuration, so write
// access to the database is not enough to forge a seal.
type PublicKeys []ed25519.PublicKey

// VerifySignature reports whether the key named keyID signed the message.
func (p PublicKeys) VerifySignature(keyID string, message, signature []byte) bool {
	return slices.ContainsFunc(p, func(key ed25519.PublicKey) bool {
		return ComputeKeyID(key) == keyID && ed25519.Verify(key, message, signature)
	})
}

// ComputeKeyID returns the first 8 bytes of the key's SHA-256, in hexadecimal.
func ComputeKeyID(key ed25519.PublicKey) string {
	digest := sha256.Sum256(key)
	return hex.EncodeToString(digest[:8])
}

// Signer signs with the current Ed25519 key and verifies with the current and all previous keys.
type Signer struct {
	PublicKeys
	privateKey ed25519.PrivateKey
}

func NewSigner(seed Key, previousKeys PublicKeys) *Signer {
	return &Signer{
		PublicKeys: append(PublicKeys{DerivePublicKey(seed)}, previousKeys...),
		privateKey: ed25519.NewKeyFromSeed(seed[:]),
	}
}

// DerivePublicKey returns the public key of an Ed25519 seed.
func DerivePublicKey(seed Key) ed25519.PublicKey {
	return ed25519.NewKeyFromSeed(seed[:]).Public().(ed25519.PublicKey)
}

// KeyID names the current key.
func (s *Signer) KeyID() string { return ComputeKeyID(s.PublicKeys[0]) }

// SignMessage signs with the current key.
func (s *Signer) SignMessage(message []byte) []byte { return ed25519.Sign(s.privateKey, message) }
