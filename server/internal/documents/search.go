package documents

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/documents/store"
	"miyar.app/server/internal/namesearch"
	"miyar.app/server/internal/turkish"
)

// sequenceOffset is the length of a number's series prefix and year.
const sequenceOffset = 7

// BuildSearchText returns the folded words by which a search finds a document.
func BuildSearchText(party api.DocumentParty, number *string) string {
	words := []string{party.Name, party.TaxID}
	if number != nil {
		words = append(words, *number, strings.TrimLeft((*number)[sequenceOffset:], "0"))
	}
	return turkish.FoldText(strings.Join(words, " "))
}

func indexRecord(ctx context.Context, tx pgx.Tx, record Record) error {
	queries, searchText := store.New(tx), BuildSearchText(record.Party, record.Number)
	if err := queries.DeleteSearchPrefixes(ctx, record.ID); err != nil {
		return fmt.Errorf("delete search terms of document %s: %w", record.ID, err)
	}
	err := queries.InsertSearchPrefixes(ctx, store.InsertSearchPrefixesParams{
		BranchID:   record.BranchID,
		DocType:    string(record.DocType),
		Prefixes:   namesearch.ListPrefixes(searchText),
		Status:     string(record.Status),
		EditedAt:   record.EditedAt,
		DocumentID: record.ID,
		SearchText: searchText,
	})
	if err != nil {
		return fmt.Errorf("insert search terms of document %s: %w", record.ID, err)
	}
	return nil
}
