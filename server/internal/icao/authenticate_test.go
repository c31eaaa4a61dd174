package icao_test

import (
	"bytes"
	"crypto"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/icao"
	"miyar.app/server/test/specimen"
)

var (
	challenge = []byte("\xF1\x73\x58\x99\x74\xBF\x40\xC6")
	oidRSA    = asn1.ObjectIdentifier{1, 2, 840, 113549, 1, 1, 1}
	oidRSAPSS = asn1.ObjectIdentifier{1, 2, 840, 113549, 1, 1, 10}
)

func readCardOf(signer specimen.Signer) icao.Document {
	return specimen.ReadCard(signer, specimen.EncodeDataGroups(specimen.NewHolder()), challenge)
}

func readGenuineCard() icao.Document { return readCardOf(specimen.NewSigner(specimen.NewRoot())) }

func authenticateDocument(document icao.Document) icao.Finding {
	return specimen.NewTrustStore().AuthenticateDocument(document)
}

func changeLastByte(content []byte) []byte {
	changed := bytes.Clone(content)
	changed[len(changed)-1] ^= 1
	return changed
}

// resignCertificate edits a certificate's body, keeping its length, and signs it as the test root.
func resignCertificate(encoded []byte, saltLength int, editBody func([]byte) []byte) []byte {
	certificate := lo.Must(x509.ParseCertificate(encoded))
	body := editBody(certificate.RawTBSCertificate)
	digest := sha256.Sum256(body)
	signature := lo.Must(rsa.SignPSS(rand.Reader, specimen.GetRootKey(), crypto.SHA256, digest[:], &rsa.PSSOptions{SaltLength: saltLength}))
	return bytes.Replace(bytes.Replace(encoded, certificate.RawTBSCertificate, body, 1), certificate.Signature, signature, 1)
}

func TestPKCS1SignatureUnderPSSCertificateIsVerified(t *testing.T) {
	assert.Equal(t, icao.Verified, authenticateDocument(readGenuineCard()))
}

func TestPlainRSAAlgorithmUsesTheDigestOfTheSignerInfo(t *testing.T) {
	signer := specimen.NewSigner(specimen.NewRoot())
	signer.Algorithm.Algorithm = oidRSA

	assert.Equal(t, icao.Verified, authenticateDocument(readCardOf(signer)))
}

func TestPSSSignatureIsVerified(t *testing.T) {
	sha256Algorithm := lo.Must(asn1.Marshal(pkix.AlgorithmIdentifier{Algorithm: asn1.ObjectIdentifier{2, 16, 840, 1, 101, 3, 4, 2, 1}}))
	parameters := specimen.EncodeElement(0x30, specimen.EncodeElement(0xA0, sha256Algorithm))
	signer := specimen.NewSigner(specimen.NewRoot())
	signer.Algorithm = pkix.AlgorithmIdentifier{Algorithm: oidRSAPSS, Parameters: asn1.RawValue{FullBytes: parameters}}
	signer.Options = &rsa.PSSOptions{Hash: crypto.SHA256, SaltLength: sha256.Size}

	assert.Equal(t, icao.Verified, authenticateDocument(readCardOf(signer)))
}

func TestPKCS1SignatureOfAKeyDeclaredAsPSSIsVerified(t *testing.T) {
	signer := specimen.NewSigner(specimen.NewRoot())
	signer.Certificate = resignCertificate(signer.Certificate, sha256.Size, func(body []byte) []byte {
		return bytes.Replace(body, lo.Must(asn1.Marshal(oidRSA)), lo.Must(asn1.Marshal(oidRSAPSS)), 1)
	})

	assert.Equal(t, icao.Verified, authenticateDocument(readCardOf(signer)))
}

func TestCertificateWithShortPSSSaltIsVerified(t *testing.T) {
	signer := specimen.NewSigner(specimen.NewRoot())
	signer.Certificate = resignCertificate(signer.Certificate, 20, bytes.Clone)

	assert.Equal(t, icao.Verified, authenticateDocument(readCardOf(signer)))
}

func newECDSASigner() specimen.Signer {
	key := lo.Must(ecdsa.GenerateKey(elliptic.P256(), rand.Reader))
	return specimen.Signer{
		Key: key, Certificate: specimen.NewRoot().CertifySigner(key.Public()), Options: crypto.SHA256,
		Algorithm: pkix.AlgorithmIdentifier{Algorithm: asn1.ObjectIdentifier{1, 2, 840, 10045, 4, 3, 2}},
	}
}

func TestECDSASignatureIsVerified(t *testing.T) {
	assert.Equal(t, icao.Verified, authenticateDocument(readCardOf(newECDSASigner())))
}

func TestChangedSignatureIsInvalid(t *testing.T) {
	for name, document := range map[string]icao.Document{"RSA": readGenuineCard(), "ECDSA": readCardOf(newECDSASigner())} {
		document.SOD = changeLastByte(document.SOD)

		assert.Equal(t, icao.SignatureInvalid, authenticateDocument(document), name)
	}
}

func TestUnknownSignatureAlgorithmIsUnsupported(t *testing.T) {
	signer := specimen.NewSigner(specimen.NewRoot())
	signer.Algorithm.Algorithm = asn1.ObjectIdentifier{1, 3, 101, 112}

	assert.Equal(t, icao.AlgorithmUnsupported, authenticateDocument(readCardOf(signer)))
}

func TestOneChangedByteInAnyDataGroupIsDetected(t *testing.T) {
	for number, file := range readGenuineCard().DataGroups {
		document := readGenuineCard()
		document.DataGroups[number] = changeLastByte(file)

		assert.Equal(t, icao.DataAltered, authenticateDocument(document), "DG%d", number)
	}
}

func TestHashReplacedInTheSecurityObjectInvalidatesItsSignature(t *testing.T) {
	document := readGenuineCard()
	originalDigest := sha256.Sum256(document.DataGroups[icao.MRZGroup])
	document.DataGroups[icao.MRZGroup] = changeLastByte(document.DataGroups[icao.MRZGroup])
	forgedDigest := sha256.Sum256(document.DataGroups[icao.MRZGroup])
	document.SOD = bytes.Replace(document.SOD, originalDigest[:], forgedDigest[:], 1)

	assert.Equal(t, icao.SignatureInvalid, authenticateDocument(document))
}

func TestUnlistedChipKeyIsRejected(t *testing.T) {
	document := readGenuineCard()
	document.SOD = specimen.NewSigner(specimen.NewRoot()).SignDataGroups(lo.OmitByKeys(document.DataGroups, []int{icao.PublicKeyGroup}))

	assert.Equal(t, icao.DataAltered, authenticateDocument(document))
}

func TestListedChipKeyCannotBeOmitted(t *testing.T) {
	document := readGenuineCard()
	delete(document.DataGroups, icao.PublicKeyGroup)

	assert.Equal(t, icao.ChipSignatureInvalid, authenticateDocument(document))
}

func TestChipSignatureCannotBeOmitted(t *testing.T) {
	document := readGenuineCard()
	document.Challenge, document.ChipSignature = nil, nil

	assert.Equal(t, icao.ChipSignatureInvalid, authenticateDocument(document))
}

func TestEmptyTrustStoreTrustsNoIssuer(t *testing.T) {
	assert.Equal(t, icao.IssuerNotTrusted, icao.TrustStore{}.AuthenticateDocument(readGenuineCard()))
}

func TestSignerThatOnlyNamesTheTrustedRootIsInvalid(t *testing.T) {
	root := specimen.NewRoot()
	root.Key = specimen.GetUnrelatedKey()

	assert.Equal(t, icao.CertificateInvalid, authenticateDocument(readCardOf(specimen.NewSigner(root))))
}

func TestRootMustBeValidOnTheIssueDateOnly(t *testing.T) {
	issueDate := specimen.NewDate(2023, time.October, 31)
	for rootNotAfter, expected := range map[time.Time]icao.Finding{
		issueDate:                   icao.Verified,
		issueDate.AddDate(0, 0, -1): icao.CertificateInvalid,
	} {
		root := specimen.NewRoot()
		root.NotAfter = rootNotAfter
		store := lo.Must(icao.NewTrustStore(root.EncodeCertificate()))

		assert.Equal(t, expected, store.AuthenticateDocument(readGenuineCard()), "root valid until %s", rootNotAfter)
	}
}

func TestCardIssuedAfterItsSignerExpiredIsInvalid(t *testing.T) {
	holder := specimen.NewHolder()
	holder.ExpiryDate = specimen.NewDate(2037, time.January, 1)

	document := specimen.ReadCard(specimen.NewSigner(specimen.NewRoot()), specimen.EncodeDataGroups(holder), challenge)

	assert.Equal(t, icao.CertificateInvalid, authenticateDocument(document))
}
