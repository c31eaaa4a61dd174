package icao

import (
	"crypto"
	"crypto/ecdsa"
	"crypto/rsa"
	"crypto/x509" // Also links SHA-1 and SHA-2 into crypto.Hash.
	"crypto/x509/pkix"
	"encoding/asn1"
	"errors"
	"fmt"
)

var (
	errUnsupportedAlgorithm = errors.New("unsupported algorithm")
	errInvalidSignature     = errors.New("invalid signature")
)

const (
	oidRSA    = "1.2.840.113549.1.1.1"
	oidRSAPSS = "1.2.840.113549.1.1.10"
)

var digestAlgorithms = map[string]crypto.Hash{
	"1.3.14.3.2.26":          crypto.SHA1,
	"2.16.840.1.101.3.4.2.4": crypto.SHA224,
	"2.16.840.1.101.3.4.2.1": crypto.SHA256,
	"2.16.840.1.101.3.4.2.2": crypto.SHA384,
	"2.16.840.1.101.3.4.2.3": crypto.SHA512,
}

// signatureHashes holds the hash of each RSA PKCS #1 v1.5 and ECDSA signature algorithm.
var signatureHashes = map[string]crypto.Hash{
	"1.2.840.113549.1.1.5":  crypto.SHA1,
	"1.2.840.113549.1.1.14": crypto.SHA224,
	"1.2.840.113549.1.1.11": crypto.SHA256,
	"1.2.840.113549.1.1.12": crypto.SHA384,
	"1.2.840.113549.1.1.13": crypto.SHA512,
	"1.2.840.10045.4.3.1":   crypto.SHA224,
	"1.2.840.10045.4.3.2":   crypto.SHA256,
	"1.2.840.10045.4.3.3":   crypto.SHA384,
	"1.2.840.10045.4.3.4":   crypto.SHA512,
}

type publicKeyInfo struct {
	Raw       asn1.RawContent
	Algorithm pkix.AlgorithmIdentifier
	PublicKey asn1.BitString
}

// parseKey also accepts an RSA key under the RSASSA-PSS identifier, which crypto/x509 does not.
func (info publicKeyInfo) parseKey() (crypto.PublicKey, error) {
	if oid := info.Algorithm.Algorithm.String(); oid == oidRSA || oid == oidRSAPSS {
		return parseRSAKey(info.PublicKey.Bytes)
	}
	key, err := x509.ParsePKIXPublicKey(info.Raw)
	if err != nil {
		return nil, fmt.Errorf("%w: public key: %w", errUnsupportedAlgorithm, err)
	}
	return key, nil
}

// maxModulusBitCount bounds the time that a key from a request can cost.
const maxModulusBitCount = 8192

func parseRSAKey(encoded []byte) (*rsa.PublicKey, error) {
	key, err := x509.ParsePKCS1PublicKey(encoded)
	if err != nil || key.N.BitLen() > maxModulusBitCount {
		return nil, newMalformedError("RSA public key is invalid or longer than %d bits", maxModulusBitCount)
	}
	return key, nil
}

// signedMessage is a message with its signature.
type signedMessage struct {
	message   []byte
	signature []byte
	algorithm pkix.AlgorithmIdentifier
	// defaultHash applies when algorithm is plain rsaEncryption, as CMS allows.
	defaultHash crypto.Hash
}

// verifySignature takes the padding from the signature's algorithm, never from the key's.
func (m signedMessage) verifySignature(keyInfo publicKeyInfo) error {
	publicKey, err := keyInfo.parseKey()
	if err != nil {
		return err
	}
	hash := m.selectHash()
	if !hash.Available() {
		return fmt.Errorf("%w: signature %s", errUnsupportedAlgorithm, m.algorithm.Algorithm)
	}
	digest := computeDigest(hash, m.message)
	switch key := publicKey.(type) {
	case *rsa.PublicKey:
		if m.algorithm.Algorithm.String() == oidRSAPSS {
			return rsa.VerifyPSS(key, hash, digest, m.signature, &rsa.PSSOptions{SaltLength: rsa.PSSSaltLengthAuto})
		}
		return rsa.VerifyPKCS1v15(key, hash, digest, m.signature)
	case *ecdsa.PublicKey:
		if !ecdsa.VerifyASN1(key, digest, m.signature) {
			return errInvalidSignature
		}
		return nil
	default:
		return fmt.Errorf("%w: public key %T", errUnsupportedAlgorithm, key)
	}
}

// selectHash returns the zero Hash for an unknown algorithm.
func (m signedMessage) selectHash() crypto.Hash {
	switch oid := m.algorithm.Algorithm.String(); oid {
	case oidRSA:
		return m.defaultHash
	case oidRSAPSS:
		return parsePSSHash(m.algorithm.Parameters.FullBytes)
	default:
		return signatureHashes[oid]
	}
}

// parsePSSHash reads RSASSA-PSS-params (RFC 4055), whose default hash is SHA-1.
func parsePSSHash(encoded []byte) crypto.Hash {
	var parameters struct {
		Hash pkix.AlgorithmIdentifier `asn1:"optional,explicit,tag:0"`
	}
	if _, err := asn1.Unmarshal(encoded, &parameters); err != nil {
		return 0
	}
	if parameters.Hash.Algorithm == nil {
		return crypto.SHA1
	}
	return digestAlgorithms[parameters.Hash.Algorithm.String()]
}

func computeDigest(hash crypto.Hash, parts ...[]byte) []byte {
	state := hash.New()
	for _, part := range parts {
		state.Write(part)
	}
	return state.Sum(nil)
}

func decodeASN1[T any](encoded []byte) (T, error) {
	var value T
	if _, err := asn1.Unmarshal(encoded, &value); err != nil {
		return value, newMalformedError("ASN.1 value is not a %T", value)
	}
	return value, nil
}
