package icao_test

import (
	"bytes"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/icao"
	"miyar.app/server/test/specimen"
)

func requireNilOrMalformed(t *testing.T, err error) {
	t.Helper()
	if err != nil {
		require.ErrorIs(t, err, icao.ErrMalformed)
	}
}

func corruptBytes(random *rand.Rand, content []byte) []byte {
	corrupt := bytes.Clone(content)
	for range 1 + random.IntN(4) {
		corrupt[random.IntN(len(corrupt))] ^= 1 << random.IntN(8)
	}
	return corrupt
}

func TestEveryTruncatedSecurityObjectIsMalformed(t *testing.T) {
	store, sod := specimen.NewTrustStore(), readGenuineCard().SOD
	for length := range sod {
		require.Equal(t, icao.SecurityObjectMalformed, store.AuthenticateDocument(icao.Document{SOD: sod[:length]}), "length %d", length)
	}
}

func TestEveryTruncatedIdentityGroupIsMalformed(t *testing.T) {
	for _, number := range []int{icao.MRZGroup, icao.PersonalDetailsGroup} {
		groups := readGenuineCard().DataGroups
		file := groups[number]
		for length := range file {
			groups[number] = file[:length]

			_, err := icao.ParseHolder(groups, readAt)

			require.ErrorIs(t, err, icao.ErrMalformed, "DG%d of length %d", number, length)
		}
	}
}

func TestEveryTruncatedPortraitGroupIsMalformed(t *testing.T) {
	dg2 := specimen.EncodePortraitGroup([]byte("image"))
	for length := range dg2 {
		_, err := icao.ExtractPortrait(dg2[:length])

		require.ErrorIs(t, err, icao.ErrMalformed, "length %d", length)
	}
}

func TestCorruptDataGroupsAreParsedOrMalformed(t *testing.T) {
	random, groups := rand.New(rand.NewPCG(1, 0)), readGenuineCard().DataGroups
	for range 5000 {
		_, holderErr := icao.ParseHolder(icao.DataGroups{1: corruptBytes(random, groups[1]), 11: corruptBytes(random, groups[11])}, readAt)
		_, portraitErr := icao.ExtractPortrait(corruptBytes(random, specimen.EncodePortraitGroup(nil)))

		requireNilOrMalformed(t, holderErr)
		requireNilOrMalformed(t, portraitErr)
	}
}

func readCardWithForgedMRZ() icao.Document {
	document := readGenuineCard()
	document.DataGroups[icao.MRZGroup] = changeLastByte(document.DataGroups[icao.MRZGroup])
	return document
}

func readCardOfUntrustedSigner() icao.Document {
	root := specimen.NewRoot()
	root.Key = specimen.GetUnrelatedKey()
	return readCardOf(specimen.NewSigner(root))
}

func TestCorruptSecurityObjectNeverVerifiesAForgery(t *testing.T) {
	random, store := rand.New(rand.NewPCG(2, 0)), specimen.NewTrustStore()
	for _, document := range []icao.Document{readCardWithForgedMRZ(), readCardOfUntrustedSigner()} {
		sod := document.SOD
		for range 2000 {
			document.SOD = corruptBytes(random, sod)

			require.NotEqual(t, icao.Verified, store.AuthenticateDocument(document), "EF.SOD %X", document.SOD)
		}
	}
}

func FuzzParseHolder(f *testing.F) {
	groups := readGenuineCard().DataGroups
	f.Add(groups[icao.MRZGroup], groups[icao.PersonalDetailsGroup])
	f.Fuzz(func(t *testing.T, dg1, dg11 []byte) {
		_, err := icao.ParseHolder(icao.DataGroups{icao.MRZGroup: dg1, icao.PersonalDetailsGroup: dg11}, readAt)
		requireNilOrMalformed(t, err)
	})
}

// FuzzExtractPortrait exercises the TLV parser through four levels of nesting.
func FuzzExtractPortrait(f *testing.F) {
	f.Add(specimen.EncodePortraitGroup(make([]byte, 300)))
	f.Fuzz(func(t *testing.T, dg2 []byte) {
		_, err := icao.ExtractPortrait(dg2)
		requireNilOrMalformed(t, err)
	})
}

func FuzzAuthenticateDocument(f *testing.F) {
	store, document := specimen.NewTrustStore(), readCardOfUntrustedSigner()
	f.Add(document.SOD)
	f.Add(convertToStreamedForm(document.SOD))
	f.Fuzz(func(t *testing.T, sod []byte) {
		document.SOD = sod
		require.NotEqual(t, icao.Verified, store.AuthenticateDocument(document))
	})
}

func FuzzVerifyChipSignature(f *testing.F) {
	document := readGenuineCard()
	f.Add(document.DataGroups[icao.PublicKeyGroup], document.ChipSignature)
	f.Fuzz(func(t *testing.T, dg15, signature []byte) {
		require.NotEqual(t, icao.Verified, icao.VerifyChipSignature(dg15, []byte("unsigned"), signature))
	})
}
