package icao_test

import (
	"crypto"
	"crypto/x509"
	"encoding/hex"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/icao"
	"miyar.app/server/test/specimen"
)

func verifyRepresentative(representative []byte) icao.Finding {
	signature := specimen.SignRepresentative(specimen.GetChipKey(), representative)
	return icao.VerifyChipSignature(readGenuineCard().DataGroups[icao.PublicKeyGroup], challenge, signature)
}

func buildRepresentative(header string, hash crypto.Hash, trailer string) []byte {
	nonce := make([]byte, specimen.GetChipKey().Size()-len(header)-hash.Size()-len(trailer))
	state := hash.New()
	state.Write(slices.Concat(nonce, challenge))
	return slices.Concat([]byte(header), nonce, state.Sum(nil), []byte(trailer))
}

func TestRepresentativeOfICAOAppendixFIsVerified(t *testing.T) {
	representative := lo.Must(hex.DecodeString(
		"6A9D2784A67F8E7C659973EA1AEA25D95B6C8F91E5002F369F0FBDCE8A3CEC1991B543F1696546C5524CF23A5303CD6C" +
			"98599F40B79F377B5F3A1406B3B4D8F96784D23AA88DB7E1032A405E69325FA91A6E86F5C71AEA978264C4A207446DAD" +
			"4E7292E2DCDA3024B47DA8C063AA1E6D22FBD976AB0FE73D94D2D9C6D88127BC"))

	assert.Equal(t, icao.Verified, verifyRepresentative(representative))
}

func TestTrailerSelectsTheHash(t *testing.T) {
	for trailer, hash := range map[string]crypto.Hash{
		"\xBC": crypto.SHA1, "\x33\xCC": crypto.SHA1, "\x38\xCC": crypto.SHA224,
		"\x34\xCC": crypto.SHA256, "\x36\xCC": crypto.SHA384, "\x35\xCC": crypto.SHA512,
	} {
		assert.Equal(t, icao.Verified, verifyRepresentative(buildRepresentative("\x6A", hash, trailer)), "trailer %X", trailer)
	}
}

func TestUnknownTrailerIsInvalid(t *testing.T) {
	assert.Equal(t, icao.ChipSignatureInvalid, verifyRepresentative(buildRepresentative("\x6A", crypto.SHA256, "\x31\xCC")))
}

func TestWrongHeaderIsInvalid(t *testing.T) {
	assert.Equal(t, icao.ChipSignatureInvalid, verifyRepresentative(buildRepresentative("\x4A", crypto.SHA256, "\x34\xCC")))
}

func TestSignatureOfAnotherChallengeIsInvalid(t *testing.T) {
	document := readGenuineCard()
	document.Challenge = changeLastByte(challenge)

	assert.Equal(t, icao.ChipSignatureInvalid, authenticateDocument(document))
}

func TestEllipticCurveChipKeyIsUnsupported(t *testing.T) {
	dg15 := specimen.EncodeElement(0x6F, lo.Must(x509.MarshalPKIXPublicKey(newECDSASigner().Key.Public())))

	assert.Equal(t, icao.ActiveAuthenticationUnsupported, icao.VerifyChipSignature(dg15, challenge, nil))
}
