package icao

import (
	"crypto/x509/pkix"
	"encoding/asn1"
	"time"
)

const oidSubjectKeyID = "2.5.29.14"

// certificate is an X.509 certificate. crypto/x509 rejects forms that document issuers use:
// negative serial numbers, explicit curve parameters, and RSA-PSS salts shorter than the hash.
type certificate struct {
	Body               certificateBody
	SignatureAlgorithm pkix.AlgorithmIdentifier
	Signature          asn1.BitString
}

// certificateBody is the TBSCertificate of RFC 5280.
type certificateBody struct {
	Raw                asn1.RawContent
	Version            int `asn1:"optional,explicit,default:0,tag:0"`
	SerialNumber       asn1.RawValue
	SignatureAlgorithm pkix.AlgorithmIdentifier
	Issuer             pkix.RDNSequence
	Validity           struct{ NotBefore, NotAfter time.Time }
	Subject            pkix.RDNSequence
	PublicKey          publicKeyInfo
	Extensions         []pkix.Extension `asn1:"optional,explicit,tag:3"`
}

// namesIssuer compares decoded names, because issuers mix ASN.1 string types.
func (c certificate) namesIssuer(name pkix.RDNSequence) bool {
	return c.Body.Issuer.String() == name.String()
}

func (c certificate) isSignedBy(issuer certificate) bool {
	body := signedMessage{message: c.Body.Raw, signature: c.Signature.Bytes, algorithm: c.SignatureAlgorithm}
	return body.verifySignature(issuer.Body.PublicKey) == nil
}

func (c certificate) findSubjectKeyID() []byte {
	for _, extension := range c.Body.Extensions {
		if extension.Id.String() != oidSubjectKeyID {
			continue
		}
		if keyID, err := decodeASN1[[]byte](extension.Value); err == nil {
			return keyID
		}
	}
	return nil
}
