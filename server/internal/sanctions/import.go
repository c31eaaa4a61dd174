package sanctions

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"io/fs"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/sanctions/listfile"
	"miyar.app/server/internal/sanctions/store"
)

// DefaultMaxLossPercent is the share of its entries that a list may lose in one import.
const DefaultMaxLossPercent = 20

// ReadDirectory returns the files in a directory, without its subdirectories.
func ReadDirectory(directory string) (listfile.Files, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, err
	}
	files := listfile.Files{}
	for _, entry := range entries {
		if entry.IsDir() {
			continue
		}
		if files[strings.ToLower(entry.Name())], err = fs.ReadFile(os.DirFS(directory), entry.Name()); err != nil {
			return nil, err
		}
	}
	return files, nil
}

// ReplaceList stores the entries of a list atomically. Unchanged entries keep their version.
func (s *Service) ReplaceList(ctx context.Context, list api.SanctionsList, entities []api.SanctionsEntity, maxLossPercent int) error {
	content := lo.Must(json.Marshal(entities))
	hash := fmt.Sprintf("%x", sha256.Sum256(content))
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		queries := store.New(tx)
		previous, err := queries.LockList(ctx, string(list))
		switch {
		case err != nil && !database.IsNoRows(err):
			return err
		case previous.Sha256 == hash:
			return queries.MarkListRefreshed(ctx, s.Clock.Now(), string(list))
		case len(entities)*100 < previous.EntityCount*(100-maxLossPercent):
			return fmt.Errorf("entry count would fall from %d to %d, a loss of over %d%%", previous.EntityCount, len(entities), maxLossPercent)
		default:
			return queries.ReplaceList(ctx, store.ReplaceListParams{
				List: string(list), Sha256: hash, EntityCount: len(entities), RefreshedAt: s.Clock.Now(), Entities: content,
			})
		}
	})
	if err != nil {
		return fmt.Errorf("replace list %s: %w", list, err)
	}
	return nil
}
