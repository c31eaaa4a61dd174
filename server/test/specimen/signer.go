package specimen

import (
	"crypto"
	"crypto/rand"
	"crypto/sha256"
	"crypto/x509/pkix"
	"encoding/asn1"
	"maps"
	"slices"

	"github.com/samber/lo"

	"miyar.app/server/internal/icao"
)

const (
	signerSerialNumber = 2

	sequenceTag     = 0x30
	setTag          = 0x31
	firstContextTag = 0xA0
)

var (
	oidSignedData     = asn1.ObjectIdentifier{1, 2, 840, 113549, 1, 7, 2}
	oidContentType    = asn1.ObjectIdentifier{1, 2, 840, 113549, 1, 9, 3}
	oidMessageDigest  = asn1.ObjectIdentifier{1, 2, 840, 113549, 1, 9, 4}
	oidSecurityObject = asn1.ObjectIdentifier{2, 23, 136, 1, 1, 1}
	sha256Algorithm   = pkix.AlgorithmIdentifier{Algorithm: asn1.ObjectIdentifier{2, 16, 840, 1, 101, 3, 4, 2, 1}}
)

// Signer is a document signer. It hashes with SHA-256.
type Signer struct {
	Key         crypto.Signer
	Certificate []byte
	Algorithm   pkix.AlgorithmIdentifier
	Options     crypto.SignerOpts
}

// NewSigner returns a signer under root that uses RSA PKCS #1 v1.5, as the real cards are reported to.
func NewSigner(root Root) Signer {
	return Signer{
		Key:         GetSignerKey(),
		Certificate: root.CertifySigner(GetSignerKey().Public()),
		Algorithm:   pkix.AlgorithmIdentifier{Algorithm: asn1.ObjectIdentifier{1, 2, 840, 113549, 1, 1, 11}},
		Options:     crypto.SHA256,
	}
}

// SignDataGroups returns the EF.SOD that lists the groups.
func (s Signer) SignDataGroups(groups icao.DataGroups) []byte {
	hashes := lo.Map(slices.Sorted(maps.Keys(groups)), func(number, _ int) []byte {
		return EncodeElement(sequenceTag, encodeASN1(number), encodeASN1(computeDigest(groups[number])))
	})
	content := EncodeElement(sequenceTag, encodeASN1(0), encodeASN1(sha256Algorithm), EncodeElement(sequenceTag, hashes...))
	signedData := EncodeElement(sequenceTag,
		encodeASN1(3),
		EncodeElement(setTag, encodeASN1(sha256Algorithm)),
		EncodeElement(sequenceTag, encodeASN1(oidSecurityObject), EncodeElement(firstContextTag, encodeASN1(content))),
		EncodeElement(firstContextTag, s.Certificate),
		EncodeElement(setTag, s.encodeSignerInfo(content)),
	)
	return EncodeElement(0x77, EncodeElement(sequenceTag, encodeASN1(oidSignedData), EncodeElement(firstContextTag, signedData)))
}

func (s Signer) encodeSignerInfo(content []byte) []byte {
	attributes := [][]byte{
		EncodeElement(sequenceTag, encodeASN1(oidContentType), EncodeElement(setTag, encodeASN1(oidSecurityObject))),
		EncodeElement(sequenceTag, encodeASN1(oidMessageDigest), EncodeElement(setTag, encodeASN1(computeDigest(content)))),
	}
	signature := lo.Must(s.Key.Sign(rand.Reader, computeDigest(EncodeElement(setTag, attributes...)), s.Options))
	issuer := NewRoot().buildTemplate().Subject.ToRDNSequence()
	return EncodeElement(sequenceTag,
		encodeASN1(1),
		EncodeElement(sequenceTag, encodeASN1(issuer), encodeASN1(signerSerialNumber)),
		encodeASN1(sha256Algorithm),
		EncodeElement(firstContextTag, attributes...),
		encodeASN1(s.Algorithm),
		encodeASN1(signature),
	)
}

func encodeASN1(value any) []byte { return lo.Must(asn1.Marshal(value)) }

func computeDigest(content []byte) []byte {
	digest := sha256.Sum256(content)
	return digest[:]
}
