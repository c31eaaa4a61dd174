// Package specimen issues ID card chips under a test root. Every private key follows from a name in
// this package, so only tests and the dev server may trust that root.
package specimen

import (
	"crypto"
	cryptorand "crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"math/big"
	"math/rand/v2"
	"sync"
	"time"

	"github.com/samber/lo"

	"miyar.app/server/internal/icao"
)

// The keys of the root, the document signer and the chips, and one that belongs to none of them.
var (
	GetRootKey      = deriveKeyOnce("root")
	GetSignerKey    = deriveKeyOnce("signer")
	GetChipKey      = deriveKeyOnce("chip")
	GetUnrelatedKey = deriveKeyOnce("unrelated")
)

// deriveKeyOnce returns an RSA-1024 key that is the same in every run. The size keeps tests fast.
func deriveKeyOnce(name string) func() *rsa.PrivateKey {
	return sync.OnceValue(func() *rsa.PrivateKey {
		const publicExponent = 65537
		random := rand.NewChaCha8(sha256.Sum256([]byte("specimen/" + name)))
		p, q, one := derivePrime(random), derivePrime(random), big.NewInt(1)
		totient := new(big.Int).Mul(new(big.Int).Sub(p, one), new(big.Int).Sub(q, one))
		key := &rsa.PrivateKey{
			PublicKey: rsa.PublicKey{N: new(big.Int).Mul(p, q), E: publicExponent},
			D:         new(big.Int).ModInverse(big.NewInt(publicExponent), totient),
			Primes:    []*big.Int{p, q},
		}
		key.Precompute()
		return key
	})
}

func derivePrime(random *rand.ChaCha8) *big.Int {
	candidate := make([]byte, 64)
	for {
		lo.Must(random.Read(candidate))
		// With the two highest bits set, the product of two primes has the full length.
		candidate[0] |= 0xC0
		if prime := new(big.Int).SetBytes(candidate); prime.ProbablyPrime(0) {
			return prime
		}
	}
}

// Root is a country signing certificate authority.
type Root struct {
	Name     string
	Key      crypto.Signer
	NotAfter time.Time
}

// NewRoot returns the test root.
func NewRoot() Root {
	return Root{Name: "Miyar Specimen Root", Key: GetRootKey(), NotAfter: NewDate(2029, time.August, 25)}
}

// NewTrustStore trusts the test root alone.
func NewTrustStore() icao.TrustStore {
	return lo.Must(icao.NewTrustStore(NewRoot().EncodeCertificate()))
}

// NewDate returns midnight UTC.
func NewDate(year int, month time.Month, day int) time.Time {
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// EncodeCertificate returns the root's self-signed certificate.
func (r Root) EncodeCertificate() []byte {
	return r.signCertificate(r.buildTemplate(), r.Key.Public())
}

// CertifySigner returns a document signer certificate that is valid until the end of 2026.
func (r Root) CertifySigner(publicKey crypto.PublicKey) []byte {
	return r.signCertificate(&x509.Certificate{
		SerialNumber: big.NewInt(signerSerialNumber),
		Subject:      pkix.Name{CommonName: "Miyar Specimen Signer"},
		NotBefore:    NewDate(2016, time.January, 1),
		NotAfter:     NewDate(2026, time.December, 31),
		KeyUsage:     x509.KeyUsageDigitalSignature,
	}, publicKey)
}

func (r Root) buildTemplate() *x509.Certificate {
	return &x509.Certificate{
		SerialNumber:          big.NewInt(1),
		Subject:               pkix.Name{CommonName: r.Name},
		NotBefore:             NewDate(2014, time.August, 25),
		NotAfter:              r.NotAfter,
		KeyUsage:              x509.KeyUsageCertSign,
		IsCA:                  true,
		BasicConstraintsValid: true,
	}
}

// signCertificate uses RSA-PSS, as the real roots do.
func (r Root) signCertificate(template *x509.Certificate, publicKey crypto.PublicKey) []byte {
	template.SignatureAlgorithm = x509.SHA256WithRSAPSS
	return lo.Must(x509.CreateCertificate(cryptorand.Reader, template, r.buildTemplate(), publicKey, r.Key))
}
