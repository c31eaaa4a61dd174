//go:build conformance

package icao_test

import (
	"encoding/hex"
	"encoding/json"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/icao"
)

var specimenGroupNumbers = map[string][]int{"bsi-tr03105-5": {1, 2, 14}, "nl-specimen-2006": {1, 2, 15}}

func openReferenceDirectory(t *testing.T, path string) fs.FS {
	t.Helper()
	directory := os.Getenv("REFERENCE_DATA_DIRECTORY")
	require.NotEmpty(t, directory, "REFERENCE_DATA_DIRECTORY is not set")
	return os.DirFS(filepath.Join(directory, "icao", path))
}

func readReferenceFile(t *testing.T, path string) []byte {
	t.Helper()
	content, err := fs.ReadFile(openReferenceDirectory(t, "."), path)
	require.NoError(t, err)
	return content
}

func loadSpecimen(t *testing.T, name string) icao.Document {
	t.Helper()
	groups := lo.SliceToMap(specimenGroupNumbers[name], func(number int) (int, []byte) {
		return number, readReferenceFile(t, fmt.Sprintf("lds/%s/DG%d.bin", name, number))
	})
	return icao.Document{SOD: readReferenceFile(t, "lds/"+name+"/EF_SOD.bin"), DataGroups: groups}
}

func authenticateWithIDCardRoots(t *testing.T, document icao.Document) icao.Finding {
	t.Helper()
	store, err := icao.LoadTrustStore(openReferenceDirectory(t, "csca/id-card"), icao.IDCardRoots)
	require.NoError(t, err)
	return store.AuthenticateDocument(document)
}

func TestConformanceSpecimensVerifyWithAnUnknownIssuer(t *testing.T) {
	for name := range specimenGroupNumbers {
		assert.Equal(t, icao.IssuerNotTrusted, authenticateWithIDCardRoots(t, loadSpecimen(t, name)), name)
	}
}

func TestConformanceSpecimensFailWithOneDataByteChanged(t *testing.T) {
	for name, numbers := range specimenGroupNumbers {
		for _, number := range numbers {
			document := loadSpecimen(t, name)
			document.DataGroups[number] = changeLastByte(document.DataGroups[number])

			assert.Equal(t, icao.DataAltered, authenticateWithIDCardRoots(t, document), "%s DG%d", name, number)
		}
	}
}

func TestConformanceSpecimensFailWithOneSignatureByteChanged(t *testing.T) {
	for name := range specimenGroupNumbers {
		document := loadSpecimen(t, name)
		document.SOD = changeLastByte(document.SOD)

		assert.Equal(t, icao.SignatureInvalid, authenticateWithIDCardRoots(t, document), name)
	}
}

func TestConformanceUnlistedDG15OfBSIIsRejected(t *testing.T) {
	document := loadSpecimen(t, "bsi-tr03105-5")
	document.DataGroups[icao.PublicKeyGroup] = readReferenceFile(t, "lds/bsi-tr03105-5/DG15.bin")

	assert.Equal(t, icao.DataAltered, authenticateWithIDCardRoots(t, document))
}

func verifyReferenceSignatures(t *testing.T, editSignature func([]byte) []byte) []icao.Finding {
	t.Helper()
	var vectors struct{ Cases []struct{ Signature string } }
	require.NoError(t, json.Unmarshal(readReferenceFile(t, "vectors/derived-active-authentication.json"), &vectors))
	dg15 := readReferenceFile(t, "lds/bsi-tr03105-5/DG15.bin")
	var findings []icao.Finding
	for _, vector := range vectors.Cases {
		findings = append(findings, icao.VerifyChipSignature(dg15, challenge, editSignature(lo.Must(hex.DecodeString(vector.Signature)))))
	}
	return findings
}

func TestConformanceSixChipSignaturesVerify(t *testing.T) {
	findings := verifyReferenceSignatures(t, func(signature []byte) []byte { return signature })

	assert.Equal(t, map[icao.Finding]int{icao.Verified: 6}, lo.CountValues(findings))
}

func TestConformanceSixChipSignaturesFailWithOneByteChanged(t *testing.T) {
	findings := verifyReferenceSignatures(t, changeLastByte)

	assert.Equal(t, map[icao.Finding]int{icao.ChipSignatureInvalid: 6}, lo.CountValues(findings))
}

func TestConformancePassportRootsAreNotIDCardRoots(t *testing.T) {
	_, err := icao.LoadTrustStore(openReferenceDirectory(t, "csca/passport"), icao.IDCardRoots)

	assert.ErrorContains(t, err, "is missing")
}

func TestConformanceCertificateWithExplicitCurveParametersIsParsed(t *testing.T) {
	_, err := icao.NewTrustStore(readReferenceFile(t, "csca/passport/passport-root-2024.der"))

	assert.NoError(t, err)
}
