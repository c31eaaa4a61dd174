package icao

import "errors"

// Finding is the result of authenticating a document: Verified, or the first check that did not pass.
type Finding string

// The findings, in the order of their checks.
const (
	SecurityObjectMalformed         Finding = "security_object_malformed"
	DataAltered                     Finding = "data_altered"
	AlgorithmUnsupported            Finding = "algorithm_unsupported"
	SignatureInvalid                Finding = "signature_invalid"
	IssuerNotTrusted                Finding = "issuer_not_trusted"
	CertificateInvalid              Finding = "certificate_invalid"
	ActiveAuthenticationUnsupported Finding = "active_authentication_unsupported"
	ChipSignatureInvalid            Finding = "chip_signature_invalid"
	Verified                        Finding = "verified"
)

// Document is what a reader obtained from a chip.
type Document struct {
	SOD        []byte
	DataGroups DataGroups
	// Challenge and ChipSignature are the command and response data of active authentication.
	Challenge, ChipSignature []byte
}

// AuthenticateDocument runs passive and active authentication. Whether the challenge was fresh is
// for the caller to decide.
func (s TrustStore) AuthenticateDocument(document Document) Finding {
	sod, err := parseSecurityObject(document.SOD)
	if err != nil {
		return SecurityObjectMalformed
	}
	if !sod.matchesDataGroups(document.DataGroups) {
		return DataAltered
	}
	if err := sod.verifySignature(); errors.Is(err, errUnsupportedAlgorithm) {
		return AlgorithmUnsupported
	} else if err != nil {
		return SignatureInvalid
	}
	// The issuer signed DG12, so an unreadable one only leaves the issue date unknown.
	encodedIssueDate, _ := document.DataGroups.findOptionalValue(DocumentDetailsGroup, tagDG12, tagIssueDate)
	issueDate, _ := parseFullDate(encodedIssueDate)
	if finding := s.checkSigner(sod.signer, issueDate); finding != Verified {
		return finding
	}
	return checkPresence(sod, document)
}

// checkPresence lets EF.SOD decide whether a signature is required, so a copy cannot omit DG15.
func checkPresence(sod securityObject, document Document) Finding {
	if _, isListed := sod.digests[PublicKeyGroup]; !isListed {
		return ActiveAuthenticationUnsupported
	}
	return VerifyChipSignature(document.DataGroups[PublicKeyGroup], document.Challenge, document.ChipSignature)
}
