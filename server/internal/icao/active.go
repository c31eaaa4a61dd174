package icao

import (
	"bytes"
	"crypto"
	"crypto/rsa"
	"math/big"
)

// partialRecoveryHeader starts a message representative of ISO/IEC 9796-2 scheme 1.
const partialRecoveryHeader = "\x6A"

// trailerHashes maps the last bytes of a message representative to its hash algorithm.
var trailerHashes = map[string]crypto.Hash{
	"\xBC":     crypto.SHA1,
	"\x33\xCC": crypto.SHA1,
	"\x38\xCC": crypto.SHA224,
	"\x34\xCC": crypto.SHA256,
	"\x36\xCC": crypto.SHA384,
	"\x35\xCC": crypto.SHA512,
}

// VerifyChipSignature checks that the private key of DG15 signed the challenge.
func VerifyChipSignature(dg15, challenge, signature []byte) Finding {
	encodedKey, err := unwrapFile(dg15, tagDG15)
	if err != nil {
		return ChipSignatureInvalid
	}
	keyInfo, err := decodeASN1[publicKeyInfo](encodedKey)
	if err != nil {
		return ChipSignatureInvalid
	}
	if keyInfo.Algorithm.Algorithm.String() != oidRSA {
		return ActiveAuthenticationUnsupported
	}
	key, err := parseRSAKey(keyInfo.PublicKey.Bytes)
	if err != nil || !coversChallenge(recoverRepresentative(key, signature), challenge) {
		return ChipSignatureInvalid
	}
	return Verified
}

// recoverRepresentative applies the raw RSA public operation, which crypto/rsa does not export.
func recoverRepresentative(key *rsa.PublicKey, signature []byte) []byte {
	value := new(big.Int).SetBytes(signature)
	if value.Cmp(key.N) >= 0 {
		return nil
	}
	return value.Exp(value, big.NewInt(int64(key.E)), key.N).FillBytes(make([]byte, key.Size()))
}

// coversChallenge checks header ‖ nonce ‖ digest ‖ trailer, where digest is hash(nonce ‖ challenge).
func coversChallenge(representative, challenge []byte) bool {
	afterHeader, hasHeader := bytes.CutPrefix(representative, []byte(partialRecoveryHeader))
	for trailer, hash := range trailerHashes {
		body, hasTrailer := bytes.CutSuffix(afterHeader, []byte(trailer))
		if nonceLength := len(body) - hash.Size(); hasHeader && hasTrailer && nonceLength >= 0 {
			return bytes.Equal(body[nonceLength:], computeDigest(hash, body[:nonceLength], challenge))
		}
	}
	return false
}
