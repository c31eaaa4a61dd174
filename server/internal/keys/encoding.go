package keys

import (
	"crypto/ed25519"
	"encoding/base64"
	"fmt"
	"strings"

	"github.com/samber/lo"
)

// FormatKey returns a secret or public key in base64, as the configuration holds it.
func FormatKey(key []byte) string { return base64.StdEncoding.EncodeToString(key) }

// ParseKey reverses FormatKey. Its error does not contain the text.
func ParseKey(text string) (Key, error) {
	decoded, err := base64.StdEncoding.DecodeString(strings.TrimSpace(text))
	if err != nil || len(decoded) != len(Key{}) {
		return Key{}, fmt.Errorf("key is not %d bytes in base64", len(Key{}))
	}
	return Key(decoded), nil
}

// ParseKeys reads a comma-separated list of one or more keys.
func ParseKeys(text string) ([]Key, error) {
	return lo.MapErr(strings.Split(text, ","), func(item string, _ int) (Key, error) { return ParseKey(item) })
}

// ParsePublicKeys reads a comma-separated list of Ed25519 public keys, which are 32 bytes too.
func ParsePublicKeys(text string) (PublicKeys, error) {
	parsed, err := ParseKeys(text)
	return lo.Map(parsed, func(key Key, _ int) ed25519.PublicKey { return key[:] }), err
}
