package documents

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/documents/store"
	"miyar.app/server/internal/namesearch"
	"miyar.app/server/internal/turkish"
)

// sequenceOffset is the length of a number's series prefix and year.
const sequenceOffset = 7

// identifierPattern matches a whole tax ID or folded document number. Each is an index term of its
// own, because all the numbers of a series share their short prefixes.
var identifierPattern = regexp.MustCompile(`\b(\d{10,11}|[a-z0-9]{3}20\d{11})\b`)

func parseSearch(term string) namesearch.Query {
	query := namesearch.ParseQuery(term)
	if identifier := identifierPattern.FindString(turkish.FoldText(term)); identifier != "" {
		query.Prefix = identifier
	}
	return query
}

func indexRecord(ctx context.Context, tx pgx.Tx, record Record) error {
	words := []string{record.Party.Name, record.Party.TaxID}
	if record.Number != nil {
		words = append(words, *record.Number, strings.TrimLeft((*record.Number)[sequenceOffset:], "0"))
	}
	searchText := turkish.FoldText(strings.Join(words, " "))

	queries := store.New(tx)
	if err := queries.DeleteSearchPrefixes(ctx, record.ID); err != nil {
		return fmt.Errorf("delete search terms of document %s: %w", record.ID, err)
	}
	err := queries.InsertSearchPrefixes(ctx, store.InsertSearchPrefixesParams{
		BranchID:   record.BranchID,
		DocType:    string(record.DocType),
		Prefixes:   lo.Union(namesearch.ListPrefixes(searchText), identifierPattern.FindAllString(searchText, -1)),
		EditedAt:   record.EditedAt,
		DocumentID: record.ID,
		SearchText: searchText,
	})
	if err != nil {
		return fmt.Errorf("insert search terms of document %s: %w", record.ID, err)
	}
	return nil
}
