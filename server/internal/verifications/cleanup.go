package verifications

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/database"
	"miyar.app/server/internal/jobs"
	"miyar.app/server/internal/verifications/store"
)

// DeleteUnusedFilesTask is the task type that runs DeleteUnusedFiles.
const DeleteUnusedFilesTask = "verifications:delete_unused_files"

// RegisterJobs schedules the removal of unused files.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.ScheduleTask(DeleteUnusedFilesTask, 10*time.Minute, s.DeleteUnusedFiles)
}

// DeleteUnusedFiles removes abandoned uploads, replaced files and the files of deleted records.
func (s *Service) DeleteUnusedFiles(ctx context.Context) error {
	queries, now := store.New(s.Pool), s.Clock.Now()
	// Committed first, so that an interrupted run leaves no row that claims a deleted object.
	if err := queries.MarkUnusedFilesNotStored(ctx, now); err != nil {
		return fmt.Errorf("mark unused files: %w", err)
	}
	ids, err := queries.ListIDsWithUnusedFiles(ctx, now)
	if err != nil {
		return fmt.Errorf("list unused files: %w", err)
	}
	for _, id := range ids {
		err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error { return s.deleteUnusedFilesOf(ctx, tx, id, now) })
		if err != nil {
			return fmt.Errorf("delete unused files of verification %s: %w", id, err)
		}
	}
	return nil
}

func (s *Service) deleteUnusedFilesOf(ctx context.Context, tx pgx.Tx, id uuid.UUID, now time.Time) error {
	if err := database.LockID(ctx, tx, id); err != nil {
		return err
	}
	queries := store.New(tx)
	objectKeys, err := queries.DeleteUnusedFiles(ctx, id, now)
	if err != nil {
		return err
	}
	for _, objectKey := range objectKeys {
		if err := s.Objects.DeleteObject(ctx, objectKey); err != nil {
			return err
		}
	}
	isKeyUsed, err := queries.IsDataKeyUsed(ctx, id)
	if err != nil || isKeyUsed {
		return err
	}
	return s.Keyring.DeleteKey(ctx, tx, id, recordKeyPurpose)
}
