package archive

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"path"
	"slices"
	"strings"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/verifications"
)

// maxEntryBytes exceeds the largest entry that Writer produces, a record with four images of 8 MB.
const maxEntryBytes = 128 << 20

// Defect is what is wrong with an item.
type Defect string

// The defects.
const (
	Altered          Defect = "altered"
	Missing          Defect = "missing"
	Added            Defect = "not part of the export"
	Unreadable       Defect = "not a complete ZIP file"
	SignatureInvalid Defect = "altered, or not signed by any of the public keys"
	CorruptOnServer  Defect = "was already altered on the server when it was exported"
)

// Finding names an item that failed verification.
type Finding struct {
	Item   string
	Defect Defect
}

// VerifyExport returns no findings if the export is exactly what a holder of one of the keys signed.
// Its error means that the file is not a complete ZIP.
func VerifyExport(file io.ReaderAt, size int64, publicKeys keys.PublicKeys) (Statement, []Finding, error) {
	reader, err := zip.NewReader(file, size)
	if err != nil {
		return Statement{}, nil, fmt.Errorf("%s: %w", Unreadable, err)
	}
	entries := listFiles(reader)
	statement, isAuthentic := parseStatement(publicKeys, entries.takeEntry(statementName), entries.takeEntry(statementSignatureName))
	if !isAuthentic {
		return Statement{}, []Finding{{statementName, SignatureInvalid}}, nil
	}
	if statement.FormatVersion != formatVersion {
		return Statement{}, nil, fmt.Errorf("format_version is %d, this program reads %d", statement.FormatVersion, formatVersion)
	}
	checksums := entries.takeEntry(checksumsName)
	if verifications.ComputeFileHash(checksums) != statement.ChecksumsHash {
		return statement, []Finding{{checksumsName, Altered}}, nil
	}

	findings := entries.compareHashes(parseChecksums(checksums), func(name string) string { return name })
	for _, entry := range entries {
		if strings.HasPrefix(entry.Name, originalsDirectory) {
			findings = append(findings, verifyOriginal(entry, publicKeys)...)
		}
	}
	for _, id := range statement.CorruptRecordIDs {
		findings = append(findings, Finding{"record " + id.String(), CorruptOnServer})
	}
	if !statement.AuditHead.IsAuthentic(publicKeys) {
		findings = append(findings, Finding{"audit_head", SignatureInvalid})
	}
	return statement, findings, nil
}

func parseStatement(publicKeys keys.PublicKeys, statementJSON, signature []byte) (Statement, bool) {
	var statement Statement
	isAuthentic := json.Unmarshal(statementJSON, &statement) == nil &&
		statement.Format == formatName &&
		publicKeys.VerifySignature(statement.SigningKeyID, statementJSON, signature)
	return statement, isAuthentic
}

func parseChecksums(content []byte) map[string]string {
	hashesByName := map[string]string{}
	for line := range strings.Lines(string(content)) {
		hash, name, _ := strings.Cut(strings.TrimSuffix(line, "\n"), "  ")
		hashesByName[name] = hash
	}
	return hashesByName
}

// verifyOriginal checks a sealed record against its own seal, which is older than the export.
func verifyOriginal(original *zip.File, publicKeys keys.PublicKeys) []Finding {
	content := readEntry(original)
	reader, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return []Finding{{original.Name, Unreadable}}
	}
	entries := listFiles(reader)
	manifest, isAuthentic := verifications.ParseManifest(publicKeys, entries.takeEntry(manifestName), entries.takeEntry(manifestSignatureName))
	if !isAuthentic {
		return []Finding{{original.Name + "/" + manifestName, SignatureInvalid}}
	}

	hashesByKind := lo.MapKeys(manifest.FileHashes, func(_ string, kind api.FileKind) string { return string(kind) })
	findings := entries.compareHashes(hashesByKind, func(name string) string { return strings.TrimSuffix(name, path.Ext(name)) })
	return lo.Map(findings, func(finding Finding, _ int) Finding {
		return Finding{original.Name + "/" + finding.Item, finding.Defect}
	})
}

type entryList []*zip.File

// listFiles leaves out the directory entries that a tool adds when it repacks an export.
func listFiles(reader *zip.Reader) entryList {
	return lo.Reject(reader.File, func(entry *zip.File, _ int) bool { return strings.HasSuffix(entry.Name, "/") })
}

// takeEntry removes the first entry with the name and returns its content, or nil.
func (l *entryList) takeEntry(name string) []byte {
	entry, index, exists := lo.FindIndexOf(*l, func(entry *zip.File) bool { return entry.Name == name })
	if !exists {
		return nil
	}
	*l = slices.Delete(*l, index, index+1)
	return readEntry(entry)
}

// compareHashes consumes expectedHashes, so that a second entry with the same key counts as added.
func (l *entryList) compareHashes(expectedHashes map[string]string, getKey func(name string) string) []Finding {
	var findings []Finding
	for _, entry := range *l {
		expectedHash, isListed := expectedHashes[getKey(entry.Name)]
		delete(expectedHashes, getKey(entry.Name))
		if !isListed {
			findings = append(findings, Finding{entry.Name, Added})
		} else if verifications.ComputeFileHash(readEntry(entry)) != expectedHash {
			findings = append(findings, Finding{entry.Name, Altered})
		}
	}
	for _, key := range slices.Sorted(maps.Keys(expectedHashes)) {
		findings = append(findings, Finding{key, Missing})
	}
	return findings
}

// readEntry returns nil for a damaged entry, which then does not match its hash or signature. The
// bytes before an error could be the signed content, with more behind them that other tools extract.
func readEntry(entry *zip.File) []byte {
	reader, err := entry.Open()
	if err != nil {
		return nil
	}
	defer reader.Close()
	content, err := io.ReadAll(io.LimitReader(reader, maxEntryBytes))
	if err != nil {
		return nil
	}
	return content
}
