package archive_test

import (
	"archive/zip"
	"bytes"
	"compress/flate"
	"encoding/json"
	"hash/crc32"
	"io/fs"
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/evidence/archive"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/verifications"
	"miyar.app/server/test/fixture"
)

const (
	pdfName      = "kayitlar/1.pdf"
	originalName = "asillar/1.zip"
)

var signer = keys.NewSigner(keys.GenerateKey(), nil)

type entry struct {
	name    string
	content []byte
}

// buildExport keeps its entries short, because tests alter each of their bytes in turn.
func buildExport() []byte {
	signature := fixture.DrawSignature(1)[:40]
	manifest := lo.Must(json.Marshal(verifications.Manifest{
		KeyID:      signer.KeyID(),
		FileHashes: map[api.FileKind]string{api.FileKindSignature: verifications.ComputeFileHash(signature)},
		Content:    lo.Must(json.Marshal(verifications.Content{Fields: api.VerificationFields{Identity: fixture.NewIdentity()}})),
	}))
	head := audit.Head{KeyID: signer.KeyID()}
	head.Signature = signer.SignMessage(head.FormatMessage())

	var content bytes.Buffer
	writer := archive.NewWriter(&content, time.Now())
	lo.Must0(writer.AddFile(pdfName, []byte("%PDF-1.3")))
	lo.Must0(writer.AddOriginal("1", archive.Original{
		Manifest: manifest, Signature: signer.SignMessage(manifest), Files: map[api.FileKind][]byte{api.FileKindSignature: signature},
	}))
	lo.Must0(writer.Finish(archive.Statement{AuditHead: head}, signer))
	return content.Bytes()
}

func unpackZIP(content []byte) []entry {
	reader := lo.Must(zip.NewReader(bytes.NewReader(content), int64(len(content))))
	return lo.Map(reader.File, func(file *zip.File, _ int) entry { return entry{file.Name, lo.Must(fs.ReadFile(reader, file.Name))} })
}

func packZIP(entries []entry) []byte {
	var content bytes.Buffer
	finishZIP(zip.NewWriter(&content), entries)
	return content.Bytes()
}

func finishZIP(writer *zip.Writer, entries []entry) {
	for _, item := range entries {
		lo.Must(lo.Must(writer.CreateHeader(&zip.FileHeader{Name: item.name})).Write(item.content))
	}
	lo.Must0(writer.Close())
}

// flipBit returns a copy of entries in which one byte of one entry differs.
func flipBit(entries []entry, entryIndex, offset int) []entry {
	altered := slices.Clone(entries)
	altered[entryIndex].content = bytes.Clone(entries[entryIndex].content)
	altered[entryIndex].content[offset] ^= 1
	return altered
}

func listFindings(entries []entry, publicKeys keys.PublicKeys) []archive.Finding {
	content := packZIP(entries)
	_, findings := lo.Must2(archive.VerifyExport(bytes.NewReader(content), int64(len(content)), publicKeys))
	return findings
}

func listReportedItems(entries []entry) []string {
	return lo.Map(listFindings(entries, signer.PublicKeys), func(finding archive.Finding, _ int) string { return finding.Item })
}

// getReportedName maps a signature to the file that it signs, since either could be the altered one.
func getReportedName(name string) string {
	return lo.ValueOr(map[string]string{"export.sig": "export.json", "manifest.sig": "manifest.json"}, name, name)
}

func TestRepackedExportHasNoFindings(t *testing.T) {
	entries := append(unpackZIP(buildExport()), entry{name: "kayitlar/"})

	assert.Empty(t, listReportedItems(entries))
}

func TestChangeToAnyByteOfAnEntryNamesThatEntry(t *testing.T) {
	entries := unpackZIP(buildExport())

	for entryIndex, item := range entries {
		for offset := range item.content {
			require.Contains(t, listReportedItems(flipBit(entries, entryIndex, offset)), getReportedName(item.name), "offset %d", offset)
		}
	}
}

func TestChangeToAnyByteOfASealedFieldOrImageNamesThatFile(t *testing.T) {
	entries := unpackZIP(buildExport())
	original := &entries[slices.IndexFunc(entries, func(item entry) bool { return item.name == originalName })]
	sealedEntries := unpackZIP(original.content)

	for entryIndex, item := range sealedEntries {
		for offset := range item.content {
			original.content = packZIP(flipBit(sealedEntries, entryIndex, offset))

			require.Contains(t, listReportedItems(entries), originalName+"/"+getReportedName(item.name), "offset %d", offset)
		}
	}
}

// unzip extracts the whole deflate stream, whatever size the header states.
func TestContentBeyondTheDeclaredSizeOfAnEntryIsDetected(t *testing.T) {
	entries := unpackZIP(buildExport())
	signedContent, appendedContent := entries[0].content, []byte("an incremental update")
	var stream bytes.Buffer
	compressor := lo.Must(flate.NewWriter(&stream, flate.DefaultCompression))
	for _, part := range [][]byte{signedContent, appendedContent} {
		lo.Must(compressor.Write(part))
		require.NoError(t, compressor.Flush())
	}
	require.NoError(t, compressor.Close())
	header := &zip.FileHeader{
		Name: pdfName, Method: zip.Deflate, CRC32: crc32.ChecksumIEEE(slices.Concat(signedContent, appendedContent)),
		CompressedSize64: uint64(len(stream.Bytes())), UncompressedSize64: uint64(len(signedContent)),
	}
	var content bytes.Buffer
	writer := zip.NewWriter(&content)
	lo.Must(stream.WriteTo(lo.Must(writer.CreateRaw(header))))
	finishZIP(writer, entries[1:])

	_, findings := lo.Must2(archive.VerifyExport(bytes.NewReader(content.Bytes()), int64(content.Len()), signer.PublicKeys))

	assert.Equal(t, []archive.Finding{{Item: pdfName, Defect: archive.Altered}}, findings)
}

func TestRemovedEntryIsNamed(t *testing.T) {
	entries := slices.DeleteFunc(unpackZIP(buildExport()), func(item entry) bool { return item.name == pdfName })

	assert.Equal(t, []archive.Finding{{Item: pdfName, Defect: archive.Missing}}, listFindings(entries, signer.PublicKeys))
}

func TestAddedOrDuplicateEntryIsNamed(t *testing.T) {
	for _, name := range []string{"kayitlar/2.pdf", pdfName, "export.json"} {
		entries := append(unpackZIP(buildExport()), entry{name, []byte("other content")})

		assert.Equal(t, []archive.Finding{{Item: name, Defect: archive.Added}}, listFindings(entries, signer.PublicKeys))
	}
}

func TestExportOfAnotherServerIsRejected(t *testing.T) {
	otherKeys := keys.NewSigner(keys.GenerateKey(), nil).PublicKeys

	findings := listFindings(unpackZIP(buildExport()), otherKeys)

	assert.Equal(t, []archive.Finding{{Item: "export.json", Defect: archive.SignatureInvalid}}, findings)
}

func TestTruncatedExportIsNoZIPAtAnyLength(t *testing.T) {
	content := buildExport()

	for length := range int64(len(content)) {
		_, _, err := archive.VerifyExport(bytes.NewReader(content), length, signer.PublicKeys)

		require.ErrorContains(t, err, string(archive.Unreadable), "length %d", length)
	}
}
