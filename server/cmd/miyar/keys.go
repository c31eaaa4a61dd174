package main

import (
	"crypto/ed25519"
	"errors"
	"fmt"
	"slices"

	"github.com/samber/lo"

	"miyar.app/server/internal/app"
	"miyar.app/server/internal/keys"
)

func configureKeys(dependencies *app.Dependencies) error {
	var keyringErr, signerErr, sessionKeyErr error
	dependencies.Keyring, keyringErr = loadKeyring()
	dependencies.Signer, signerErr = loadSigner()
	dependencies.SessionKey, sessionKeyErr = parseVariable("SESSION_KEY", keys.ParseKey)
	return errors.Join(keyringErr, signerErr, sessionKeyErr)
}

// loadKeyring reads MASTER_KEYS. Its first key wraps new data keys; the others only unwrap.
func loadKeyring() (*keys.Keyring, error) {
	masterKeys, err := parseVariable("MASTER_KEYS", keys.ParseKeys)
	if err != nil {
		return nil, err
	}
	return keys.NewKeyring(keys.ComputeMasterKeyID(masterKeys[0]), lo.KeyBy(masterKeys, keys.ComputeMasterKeyID))
}

// loadSealPublicKeys reads the public key of every seal key, past and present.
func loadSealPublicKeys() (keys.PublicKeys, error) {
	return parseVariable("SEAL_PUBLIC_KEYS", keys.ParsePublicKeys)
}

// loadSigner requires the current public key in SEAL_PUBLIC_KEYS, so that its seals stay valid
// after SEAL_KEY is replaced.
func loadSigner() (*keys.Signer, error) {
	seed, seedErr := parseVariable("SEAL_KEY", keys.ParseKey)
	publicKeys, publicKeysErr := loadSealPublicKeys()
	if err := errors.Join(seedErr, publicKeysErr); err != nil {
		return nil, err
	}
	currentKey := keys.DerivePublicKey(seed)
	previousKeys := slices.DeleteFunc(slices.Clone(publicKeys), func(key ed25519.PublicKey) bool { return key.Equal(currentKey) })
	if len(previousKeys) == len(publicKeys) {
		return nil, fmt.Errorf("SEAL_PUBLIC_KEYS lacks %s, the public key of SEAL_KEY", keys.FormatKey(currentKey))
	}
	return keys.NewSigner(seed, previousKeys), nil
}
