package archive

import (
	"archive/zip"
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"slices"
	"time"

	"github.com/gabriel-vasile/mimetype"
	"github.com/klauspost/compress/flate"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/keys"
)

// endRecordLength is the size of the record that ends a ZIP. Its first four bytes are its signature.
const endRecordLength = 22

// Original is a sealed record as it was signed.
type Original struct {
	Manifest, Signature []byte
	Files               map[api.FileKind][]byte
}

type checksum struct {
	name string
	hash [sha256.Size]byte
}

// Writer streams an export. It keeps only the name and hash of each entry in memory.
type Writer struct {
	output    *zip.Writer
	createdAt time.Time
	checksums []checksum
}

func NewWriter(output io.Writer, createdAt time.Time) *Writer {
	return &Writer{output: newZIPWriter(output), createdAt: createdAt}
}

// newZIPWriter has a compressor that passes quickly over images and other compressed data.
func newZIPWriter(output io.Writer) *zip.Writer {
	writer := zip.NewWriter(output)
	writer.RegisterCompressor(zip.Deflate, func(entry io.Writer) (io.WriteCloser, error) { return flate.NewStatelessWriter(entry), nil })
	return writer
}

// AddFile writes an entry.
func (w *Writer) AddFile(name string, content []byte) error {
	w.checksums = append(w.checksums, checksum{name: name, hash: sha256.Sum256(content)})
	return w.writeEntry(w.output, name, content)
}

// AddOriginal writes a sealed record as one nested ZIP, because each entry of the outer ZIP costs
// memory until its directory is written.
func (w *Writer) AddOriginal(baseName string, original Original) error {
	entries := map[string][]byte{manifestName: original.Manifest, manifestSignatureName: original.Signature}
	for kind, content := range original.Files {
		entries[string(kind)+mimetype.Detect(content).Extension()] = content
	}

	var content bytes.Buffer
	nested := newZIPWriter(&content)
	for _, name := range slices.Sorted(maps.Keys(entries)) {
		lo.Must0(w.writeEntry(nested, name, entries[name]))
	}
	lo.Must0(nested.Close())
	return w.AddFile(originalsDirectory+baseName+".zip", content.Bytes())
}

// Finish signs the export and writes the ZIP's directory, without which no reader opens the file.
func (w *Writer) Finish(statement Statement, signer *keys.Signer) error {
	checksumsHash, err := w.writeChecksums()
	if err != nil {
		return fmt.Errorf("write %s: %w", checksumsName, err)
	}
	statement.Format, statement.FormatVersion = formatName, formatVersion
	statement.SigningKeyID, statement.ChecksumsHash = signer.KeyID(), checksumsHash
	statementJSON := lo.Must(json.MarshalIndent(statement, "", "  "))
	if err := w.writeEntry(w.output, statementName, statementJSON); err != nil {
		return err
	}
	if err := w.writeEntry(w.output, statementSignatureName, signer.SignMessage(statementJSON)); err != nil {
		return err
	}
	return w.output.Close()
}

// writeChecksums writes the list in the format of sha256sum and returns the list's own hash.
func (w *Writer) writeChecksums() (string, error) {
	entry, err := w.createEntry(w.output, checksumsName)
	if err != nil {
		return "", err
	}
	listHash := sha256.New()
	list := io.MultiWriter(entry, listHash)
	for _, item := range w.checksums {
		if _, err := fmt.Fprintf(list, "%x  %s\n", item.hash, item.name); err != nil {
			return "", err
		}
	}
	return hex.EncodeToString(listHash.Sum(nil)), nil
}

// writeEntry leaves name out of its error, because it contains a customer's name.
func (w *Writer) writeEntry(output *zip.Writer, name string, content []byte) error {
	entry, err := w.createEntry(output, name)
	if err != nil {
		return err
	}
	// Deflate copies incompressible bytes as they are, so a reader could take the end record of a nested
	// ZIP for that of a truncated export. Each write is a block, and this boundary splits its signature.
	splitIndex := max(len(content)-endRecordLength+2, 0)
	if _, err := entry.Write(content[:splitIndex]); err != nil {
		return err
	}
	_, err = entry.Write(content[splitIndex:])
	return err
}

func (w *Writer) createEntry(output *zip.Writer, name string) (io.Writer, error) {
	return output.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Deflate, Modified: w.createdAt.In(clock.Istanbul)})
}
