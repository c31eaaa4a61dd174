package icao

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/pem"
	"errors"
	"fmt"
	"io/fs"
	"time"

	"github.com/samber/lo"
)

// PinnedRoot names a root certificate by the SHA-256 of its DER encoding.
type PinnedRoot struct {
	Name        string
	Fingerprint string
}

// IDCardRoots are the roots of Turkish ID cards. The public master lists hold only passport roots.
var IDCardRoots = []PinnedRoot{
	{"Seyahat Belgesi Kök, Sürüm 1", "de8f888dc72510723a70f87d6724d6419b822eaa0d141577f3a36f7838a1034b"},
	{"Seyahat Belgesi Kök, Sürüm 2", "987eef6cda36a651424d5267bd32f7d2365dc29cb861e548814ed83dc685c508"},
	{"Mavi Kart Kök, Sürüm 1", "2408b0a9546051f1c4c80126f203da0173603e35a4bb0d1b4a4ba9316c8f8cd5"},
}

// TrustStore holds the country signing roots. The zero value trusts no issuer.
type TrustStore struct {
	roots []certificate
}

// NewTrustStore trusts the given DER certificates.
func NewTrustStore(encodedRoots ...[]byte) (TrustStore, error) {
	var store TrustStore
	for index, encoded := range encodedRoots {
		root, err := decodeASN1[certificate](encoded)
		if err != nil {
			return TrustStore{}, fmt.Errorf("root certificate %d: %w", index, err)
		}
		store.roots = append(store.roots, root)
	}
	return store, nil
}

// LoadTrustStore requires each pinned root as a DER or PEM file, under any name, and trusts no other.
func LoadTrustStore(directory fs.FS, pinnedRoots []PinnedRoot) (TrustStore, error) {
	certificates, err := readCertificates(directory)
	if err != nil {
		return TrustStore{}, err
	}
	var encodedRoots [][]byte
	var missingErrors []error
	for _, pinned := range pinnedRoots {
		encoded, ok := certificates[pinned.Fingerprint]
		if !ok {
			missingErrors = append(missingErrors, fmt.Errorf("root %q with SHA-256 %s is missing", pinned.Name, pinned.Fingerprint))
		}
		encodedRoots = append(encodedRoots, encoded)
	}
	if err := errors.Join(missingErrors...); err != nil {
		return TrustStore{}, err
	}
	return NewTrustStore(encodedRoots...)
}

// readCertificates returns the DER content of the directory's files by fingerprint.
func readCertificates(directory fs.FS) (map[string][]byte, error) {
	entries, err := fs.ReadDir(directory, ".")
	if err != nil {
		return nil, err
	}
	certificates := map[string][]byte{}
	for _, entry := range entries {
		// Stat follows symbolic links, which mounted volumes use for files and directories.
		if info, err := fs.Stat(directory, entry.Name()); err == nil && info.IsDir() {
			continue
		}
		content, err := fs.ReadFile(directory, entry.Name())
		if err != nil {
			return nil, err
		}
		if block, _ := pem.Decode(content); block != nil {
			content = block.Bytes
		}
		fingerprint := sha256.Sum256(content)
		certificates[hex.EncodeToString(fingerprint[:])] = content
	}
	return certificates, nil
}

// checkSigner validates the chain at the card's issue date, because cards outlive both certificates.
// An issue date that is unknown (zero) or earlier than the signer counts as the signer's first day.
func (s TrustStore) checkSigner(signer certificate, issueDate time.Time) Finding {
	namedRoots := lo.Filter(s.roots, func(root certificate, _ int) bool { return signer.namesIssuer(root.Body.Subject) })
	if len(namedRoots) == 0 {
		return IssuerNotTrusted
	}
	root, ok := lo.Find(namedRoots, signer.isSignedBy)
	signedAt := lo.Latest(issueDate, signer.Body.Validity.NotBefore)
	if !ok || signedAt.After(signer.Body.Validity.NotAfter) || signedAt.After(root.Body.Validity.NotAfter) {
		return CertificateInvalid
	}
	return Verified
}
