package specimen

import (
	"crypto/rsa"
	"crypto/sha256"
	"crypto/x509"
	"fmt"
	"math/big"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/icao"
	"miyar.app/server/internal/turkish"
)

const (
	mrzLineLength  = 30
	mrzDateLayout  = "060102"
	fullDateLayout = "20060102"
)

// NewHolder returns the holder of an unexpired card.
func NewHolder() icao.Holder {
	return icao.Holder{
		NationalID:     "54734731396",
		Surname:        "ÇİFTÇİ",
		GivenNames:     "AYŞE ÇAĞLA",
		DocumentNumber: "A12G44161",
		BirthDate:      NewDate(1981, time.November, 8),
		ExpiryDate:     NewDate(2033, time.October, 31),
	}
}

// ConvertToHolder returns the holder of a card that shows the identity.
func ConvertToHolder(identity api.Identity) icao.Holder {
	return icao.Holder{
		NationalID: *identity.NationalID, Surname: identity.LastName, GivenNames: identity.FirstName,
		DocumentNumber: identity.DocNo, BirthDate: identity.BirthDate.Time, ExpiryDate: identity.DocExpiry.Time,
	}
}

// EncodeDataGroups returns the files of a card that was issued ten years before its expiry date.
func EncodeDataGroups(holder icao.Holder) icao.DataGroups {
	issueDate := holder.ExpiryDate.AddDate(-10, 0, 0)
	return icao.DataGroups{
		icao.MRZGroup:      EncodeElement(0x61, EncodeElement(0x5F1F, []byte(formatMRZ(holder)))),
		icao.PortraitGroup: EncodePortraitGroup(DrawPortrait()),
		icao.PersonalDetailsGroup: EncodeElement(0x6B,
			EncodeElement(0x5C, []byte{0x5F, 0x0E, 0x5F, 0x2B}),
			EncodeElement(0x5F0E, []byte(formatName(holder.Surname, holder.GivenNames))),
			EncodeElement(0x5F2B, []byte(holder.BirthDate.Format(fullDateLayout)))),
		icao.DocumentDetailsGroup: EncodeElement(0x6C,
			EncodeElement(0x5C, []byte{0x5F, 0x26}),
			EncodeElement(0x5F26, []byte(issueDate.Format(fullDateLayout)))),
		icao.PublicKeyGroup: EncodeElement(0x6F, lo.Must(x509.MarshalPKIXPublicKey(GetChipKey().Public()))),
	}
}

// ReadCard returns what a reader obtains from a genuine chip that holds the groups.
func ReadCard(signer Signer, groups icao.DataGroups, challenge []byte) icao.Document {
	return icao.Document{
		SOD: signer.SignDataGroups(groups), DataGroups: groups,
		Challenge: challenge, ChipSignature: SignChallenge(GetChipKey(), challenge),
	}
}

// NewEvidence returns the request body for a read of the holder's genuine card.
func NewEvidence(holder icao.Holder, challenge []byte) api.ChipEvidence {
	return ConvertToEvidence(ReadCard(NewSigner(NewRoot()), EncodeDataGroups(holder), challenge))
}

// ConvertToEvidence returns the API representation of a read.
func ConvertToEvidence(document icao.Document) api.ChipEvidence {
	groups := document.DataGroups
	return api.ChipEvidence{
		Sod: document.SOD, Dg1: groups[1], Dg2: groups[2], Dg11: groups[11], Dg12: groups[12], Dg15: groups[15],
		Challenge: document.Challenge, Signature: document.ChipSignature,
	}
}

// SignChallenge returns an ISO/IEC 9796-2 signature with SHA-256.
func SignChallenge(key *rsa.PrivateKey, challenge []byte) []byte {
	header, trailer := []byte{0x6A}, []byte{0x34, 0xCC}
	nonce := make([]byte, key.Size()-len(header)-sha256.Size-len(trailer))
	return SignRepresentative(key, slices.Concat(header, nonce, computeDigest(slices.Concat(nonce, challenge)), trailer))
}

// SignRepresentative applies the raw RSA private operation.
func SignRepresentative(key *rsa.PrivateKey, representative []byte) []byte {
	return new(big.Int).Exp(new(big.Int).SetBytes(representative), key.D, key.N).FillBytes(make([]byte, key.Size()))
}

// EncodeElement returns a BER element whose value is the concatenated parts.
func EncodeElement(tag int, parts ...[]byte) []byte {
	value := slices.Concat(parts...)
	// An OCTET STRING has a one-byte tag, followed by the length and the value.
	return slices.Concat(big.NewInt(int64(tag)).Bytes(), encodeASN1(value)[1:])
}

func formatMRZ(holder icao.Holder) string {
	upperFields := appendCheckDigit(holder.DocumentNumber) + "<" + holder.NationalID + "<<<"
	birthDate := appendCheckDigit(holder.BirthDate.Format(mrzDateLayout))
	expiryDate := appendCheckDigit(holder.ExpiryDate.Format(mrzDateLayout))
	name := strings.ToUpper(formatName(turkish.FoldText(holder.Surname), turkish.FoldText(holder.GivenNames)))
	return fmt.Sprintf("I<TUR%s%sF%sTUR<<<<<<<<<<<%s%.30s", upperFields, birthDate, expiryDate,
		computeCheckDigit(upperFields+birthDate+expiryDate), name+strings.Repeat("<", mrzLineLength))
}

func formatName(surname, givenNames string) string {
	return strings.ReplaceAll(surname+"<<"+givenNames, " ", "<")
}

func appendCheckDigit(field string) string { return field + computeCheckDigit(field) }

func computeCheckDigit(field string) string {
	const alphabet = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ"
	weights, sum := []int{7, 3, 1}, 0
	for index, character := range strings.ReplaceAll(field, "<", "0") {
		sum += strings.IndexRune(alphabet, character) * weights[index%len(weights)]
	}
	return strconv.Itoa(sum % 10)
}
