package verifications

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/images"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/objectstore"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/verifications/store"
)

// unattachedFileLifetime is how long an upload waits for the request that refers to it.
const unattachedFileLifetime = 24 * time.Hour

// FileID names a file by its content, which makes an upload safe to repeat.
type FileID struct {
	VerificationID uuid.UUID
	Kind           api.FileKind
	Hash           string
}

// ComputeFileHash returns the SHA-256 of content in hexadecimal.
func ComputeFileHash(content []byte) string {
	digest := sha256.Sum256(content)
	return hex.EncodeToString(digest[:])
}

// UploadFile encrypts and stores an image for a record that may not exist yet.
func (s *Service) UploadFile(ctx context.Context, actor access.Actor, file FileID, content []byte) error {
	if err := s.checkUpload(ctx, actor, file, content); err != nil {
		return err
	}
	return s.storeFile(ctx, actor, file, content)
}

func (s *Service) storeFile(ctx context.Context, actor access.Actor, file FileID, content []byte) error {
	// The row is committed before the object is written, so that no object is ever untracked.
	var key keys.Key
	row, err := database.Transact(ctx, s.Pool, func(tx pgx.Tx) (row store.ReserveFileRow, err error) {
		if key, err = s.lockUploadKey(ctx, tx, actor, file); err != nil {
			return row, err
		}
		return store.New(tx).ReserveFile(ctx, store.ReserveFileParams{
			VerificationID: file.VerificationID,
			Kind:           string(file.Kind),
			Sha256:         file.Hash,
			ObjectKey:      fmt.Sprintf("verifications/%s/%s", file.VerificationID, uuid.New()),
			DeleteAfter:    s.Clock.Now().Add(unattachedFileLifetime),
		})
	})
	if err != nil || row.IsStored {
		return err
	}
	if err := s.Objects.PutObject(ctx, row.ObjectKey, key.Encrypt(string(file.Kind), content)); err != nil {
		return problem.NewUnavailable("object store", err)
	}
	return store.New(s.Pool).MarkFileStored(ctx, file.VerificationID, row.ObjectKey)
}

func (s *Service) checkUpload(ctx context.Context, actor access.Actor, file FileID, content []byte) error {
	if actualHash := ComputeFileHash(content); actualHash != file.Hash {
		return problem.New(problem.Invalid, api.ErrorCodeFileHashMismatch, "body has SHA-256 %s, path has %s", actualHash, file.Hash)
	}
	if file.Kind == api.FileKindSignature {
		return images.CheckImage(ctx, content, "png")
	}
	organisation, err := accounts.GetOrganisation(ctx, s.Pool, actor.OrgID)
	if err != nil {
		return err
	}
	if !organisation.StoresIDImages {
		return newImagesNotAllowedError(organisation)
	}
	return images.CheckImage(ctx, content, "jpeg", "png")
}

// lockUploadKey returns the record's data key. A sealed record accepts only a file that it already
// has, which a phone sends again when it never received the response to its first sync.
func (s *Service) lockUploadKey(ctx context.Context, tx pgx.Tx, actor access.Actor, file FileID) (keys.Key, error) {
	if err := database.LockID(ctx, tx, file.VerificationID); err != nil {
		return keys.Key{}, err
	}
	row, exists, err := findRow(ctx, tx, actor, file.VerificationID)
	if err != nil {
		return keys.Key{}, err
	}
	if !exists {
		return s.Keyring.EnsureKey(ctx, tx, newKeyOwner(actor.OrgID, file.VerificationID))
	}
	record, err := s.decryptRow(row)
	if err != nil {
		return keys.Key{}, err
	}
	if record.IsSealed() && record.Content.CollectFileHashes()[file.Kind] != file.Hash {
		return keys.Key{}, newSealedError(record.ID)
	}
	return record.key, nil
}

// DownloadFile returns an image that one of the actor's records refers to.
func (s *Service) DownloadFile(ctx context.Context, actor access.Actor, file FileID) ([]byte, error) {
	record, err := s.GetRecord(ctx, s.Pool, actor, file.VerificationID)
	if err != nil {
		return nil, err
	}
	if record.Content.CollectFileHashes()[file.Kind] != file.Hash {
		return nil, problem.NewNotFound("file", file.Hash)
	}
	return s.ReadFile(ctx, record, file.Kind)
}

// ReadFile returns a record's file. One that is missing or altered gives the code file_corrupt.
func (s *Service) ReadFile(ctx context.Context, record Record, kind api.FileKind) ([]byte, error) {
	expectedHash := record.Content.CollectFileHashes()[kind]
	corruptError := problem.New(problem.Conflict, api.ErrorCodeFileCorrupt,
		"stored %s of verification %s does not have SHA-256 %s", kind, record.ID, expectedHash)
	objectKey, err := store.New(s.Pool).GetFileObjectKey(ctx, store.GetFileObjectKeyParams{
		VerificationID: record.ID, Kind: string(kind), Sha256: expectedHash,
	})
	if database.IsNoRows(err) {
		return nil, corruptError
	}
	if err != nil {
		return nil, fmt.Errorf("get %s of verification %s: %w", kind, record.ID, err)
	}
	ciphertext, err := s.Objects.GetObject(ctx, objectKey)
	if errors.Is(err, objectstore.ErrNotFound) {
		return nil, corruptError
	}
	if err != nil {
		return nil, problem.NewUnavailable("object store", err)
	}
	content, err := record.key.Decrypt(string(kind), ciphertext)
	if err != nil || ComputeFileHash(content) != expectedHash {
		return nil, corruptError
	}
	return content, nil
}

// attachFiles keeps the files that the record refers to and releases those that it replaced.
func (s *Service) attachFiles(ctx context.Context, tx pgx.Tx, record Record) error {
	if err := s.detachFiles(ctx, tx, record.ID); err != nil {
		return err
	}
	for kind, hash := range record.Content.CollectFileHashes() {
		rowCount, err := store.New(tx).AttachFile(ctx, store.AttachFileParams{VerificationID: record.ID, Kind: string(kind), Sha256: hash})
		if err != nil {
			return fmt.Errorf("attach %s to verification %s: %w", kind, record.ID, err)
		}
		if rowCount == 0 {
			return problem.New(problem.Conflict, api.ErrorCodeFileNotUploaded, "%s with SHA-256 %s is not uploaded", kind, hash)
		}
	}
	return nil
}

func (s *Service) detachFiles(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	if err := store.New(tx).DetachFiles(ctx, s.Clock.Now(), id); err != nil {
		return fmt.Errorf("detach files of verification %s: %w", id, err)
	}
	return nil
}
