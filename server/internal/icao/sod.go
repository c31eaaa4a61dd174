package icao

import (
	"bytes"
	"crypto"
	"crypto/x509/pkix"
	"encoding/asn1"
	"fmt"
	"slices"

	"github.com/samber/lo"
	"golang.org/x/crypto/cryptobyte"
)

const (
	oidSignedData     = "1.2.840.113549.1.7.2"
	oidContentType    = "1.2.840.113549.1.9.3"
	oidMessageDigest  = "1.2.840.113549.1.9.4"
	oidSecurityObject = "2.23.136.1.1.1"
)

// The CMS structures of RFC 5652.
type (
	contentInfo struct {
		ContentType asn1.ObjectIdentifier
		SignedData  signedData `asn1:"explicit,tag:0"`
	}
	signedData struct {
		Version          int
		DigestAlgorithms asn1.RawValue
		Content          struct {
			Type  asn1.ObjectIdentifier
			Bytes []byte `asn1:"explicit,tag:0"`
		}
		Certificates    []certificate   `asn1:"optional,tag:0"`
		RevocationLists []asn1.RawValue `asn1:"optional,tag:1"`
		SignerInfos     []signerInfo    `asn1:"set"`
	}
	signerInfo struct {
		Version            int
		SignerID           asn1.RawValue
		DigestAlgorithm    pkix.AlgorithmIdentifier
		SignedAttributes   asn1.RawValue `asn1:"tag:0"`
		SignatureAlgorithm pkix.AlgorithmIdentifier
		Signature          []byte
	}
	issuerAndSerialNumber struct {
		Issuer, SerialNumber asn1.RawValue
	}
	attribute struct {
		Type   asn1.ObjectIdentifier
		Values asn1.RawValue
	}
)

// ldsSecurityObject is the signed content of EF.SOD (ICAO 9303 part 10).
type ldsSecurityObject struct {
	Version       int
	HashAlgorithm pkix.AlgorithmIdentifier
	Hashes        []dataGroupHash
}

type dataGroupHash struct {
	Number int
	Digest []byte
}

// securityObject is a parsed EF.SOD.
type securityObject struct {
	hash       crypto.Hash
	digests    map[int][]byte
	content    []byte
	signerInfo signerInfo
	signer     certificate
}

func parseSecurityObject(file []byte) (securityObject, error) {
	data, err := parseSignedData(file)
	if err != nil {
		return securityObject{}, err
	}
	content, err := decodeASN1[ldsSecurityObject](data.Content.Bytes)
	if err != nil {
		return securityObject{}, err
	}
	hash, ok := digestAlgorithms[content.HashAlgorithm.Algorithm.String()]
	if !ok {
		return securityObject{}, newMalformedError("hash algorithm %s is not one of ICAO 9303", content.HashAlgorithm.Algorithm)
	}
	info := data.SignerInfos[0]
	signer, ok := lo.Find(data.Certificates, info.identifiesCertificate)
	if !ok {
		return securityObject{}, newMalformedError("EF.SOD lacks the signer's certificate")
	}
	digests := lo.SliceToMap(content.Hashes, func(entry dataGroupHash) (int, []byte) { return entry.Number, entry.Digest })
	return securityObject{hash: hash, digests: digests, content: data.Content.Bytes, signerInfo: info, signer: signer}, nil
}

func parseSignedData(file []byte) (signedData, error) {
	value, err := unwrapFile(file, tagSOD)
	if err != nil {
		return signedData{}, err
	}
	encoded, ok := readAsDER(new(cryptobyte.String(value)), 0)
	if !ok {
		return signedData{}, newMalformedError("EF.SOD is not valid BER")
	}
	info, err := decodeASN1[contentInfo](encoded)
	if err != nil {
		return signedData{}, err
	}
	data := info.SignedData
	if info.ContentType.String() != oidSignedData || data.Content.Type.String() != oidSecurityObject || len(data.SignerInfos) == 0 {
		return signedData{}, newMalformedError("EF.SOD is not a signed LDS security object")
	}
	return data, nil
}

// identifiesCertificate ignores the issuer name, which some issuers write in another order here.
func (info signerInfo) identifiesCertificate(candidate certificate) bool {
	if info.SignerID.Class == asn1.ClassContextSpecific {
		return bytes.Equal(info.SignerID.Bytes, candidate.findSubjectKeyID())
	}
	id, err := decodeASN1[issuerAndSerialNumber](info.SignerID.FullBytes)
	return err == nil && bytes.Equal(id.SerialNumber.Bytes, candidate.Body.SerialNumber.Bytes)
}

// matchesDataGroups is false for an altered file and for one that EF.SOD does not list.
func (s securityObject) matchesDataGroups(groups DataGroups) bool {
	for number, file := range groups {
		if !bytes.Equal(s.digests[number], computeDigest(s.hash, file)) {
			return false
		}
	}
	return true
}

// verifySignature checks that the signer signed the attributes, and that they cover the content.
func (s securityObject) verifySignature() error {
	info := s.signerInfo
	hash, ok := digestAlgorithms[info.DigestAlgorithm.Algorithm.String()]
	if !ok {
		return fmt.Errorf("%w: digest %s", errUnsupportedAlgorithm, info.DigestAlgorithm.Algorithm)
	}
	// The signature covers the attributes as a SET, not under their implicit tag (RFC 5652, 5.4).
	const setTag = 0x31
	encodedAttributes := slices.Concat([]byte{setTag}, info.SignedAttributes.FullBytes[1:])
	var attributes []attribute
	if _, err := asn1.UnmarshalWithParams(encodedAttributes, &attributes, "set"); err != nil {
		return newMalformedError("signed attributes are invalid")
	}
	contentType, typeErr := decodeAttribute[asn1.ObjectIdentifier](attributes, oidContentType)
	digest, digestErr := decodeAttribute[[]byte](attributes, oidMessageDigest)
	if typeErr != nil || digestErr != nil || contentType.String() != oidSecurityObject || !bytes.Equal(digest, computeDigest(hash, s.content)) {
		return errInvalidSignature
	}
	message := signedMessage{message: encodedAttributes, signature: info.Signature, algorithm: info.SignatureAlgorithm, defaultHash: hash}
	return message.verifySignature(s.signer.Body.PublicKey)
}

func decodeAttribute[T any](attributes []attribute, oid string) (T, error) {
	match, _ := lo.Find(attributes, func(candidate attribute) bool { return candidate.Type.String() == oid })
	return decodeASN1[T](match.Values.Bytes)
}
