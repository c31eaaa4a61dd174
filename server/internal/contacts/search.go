package contacts

import (
	"context"
	"fmt"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts/store"
	"miyar.app/server/internal/namesearch"
	"miyar.app/server/internal/paging"
	"miyar.app/server/internal/turkish"
)

const turkishCallingCode = "+90"

type listKey struct {
	SortKey string    `json:"sort_key"`
	ID      uuid.UUID `json:"id"`
}

// ListContacts returns one page of contacts in name order, each with its balance.
func (s *Service) ListContacts(ctx context.Context, actor access.Actor, params api.ListContactsParams) (api.ContactPage, error) {
	page, err := paging.ParseRequest(params.Cursor, params.Limit, listKey{})
	if err != nil {
		return api.ContactPage{}, err
	}
	rows, err := s.listRows(ctx, actor.OrgID, lo.FromPtr(params.Search), page)
	if err != nil {
		return api.ContactPage{}, fmt.Errorf("list contacts: %w", err)
	}
	rows, nextCursor := paging.SplitPage(page, rows, func(row store.Contact) listKey { return listKey{SortKey: row.SortKey, ID: row.ID} })
	balances, err := getBalances(ctx, s.Pool, lo.Map(rows, func(row store.Contact, _ int) uuid.UUID { return row.ID }), actor.BranchIDs)
	if err != nil {
		return api.ContactPage{}, err
	}
	items := lo.Map(rows, func(row store.Contact, _ int) api.Contact {
		contact := convertContact(row)
		contact.Balance = new(balances[row.ID])
		return contact
	})
	return api.ContactPage{Items: items, NextCursor: nextCursor}, nil
}

func (s *Service) listRows(ctx context.Context, orgID uuid.UUID, term string, page paging.Request[listKey]) ([]store.Contact, error) {
	// A term with no letter is one number, however its digits are grouped.
	if !strings.ContainsFunc(term, unicode.IsLetter) {
		term = removeSpaces(turkish.FoldText(term))
	}
	queries, search := store.New(s.Pool), namesearch.ParseQuery(term)
	if len(search.Patterns) == 0 {
		return queries.ListContacts(ctx, store.ListContactsParams{
			OrgID: orgID, AfterSortKey: page.After.SortKey, AfterID: page.After.ID, RowLimit: page.RowLimit(),
		})
	}
	return queries.SearchContacts(ctx, store.SearchContactsParams{
		PrefixGroups: search.PrefixGroups, Patterns: search.Patterns,
		OrgID: orgID, AfterSortKey: page.After.SortKey, AfterID: page.After.ID, RowLimit: page.RowLimit(),
	})
}

// indexContact rewrites the rows by which a search finds the contact.
func indexContact(ctx context.Context, tx pgx.Tx, row store.Contact) error {
	queries, searchText := store.New(tx), BuildSearchText(row.Name, row.TaxID, lo.FromPtr(row.Phone))
	if err := queries.DeleteSearchPrefixes(ctx, row.ID); err != nil {
		return fmt.Errorf("delete search prefixes of contact %s: %w", row.ID, err)
	}
	err := queries.InsertSearchPrefixes(ctx, store.InsertSearchPrefixesParams{
		OrgID: row.OrgID, Prefixes: namesearch.ListPrefixes(searchText), SortKey: row.SortKey, ContactID: row.ID, SearchText: searchText,
	})
	if err != nil {
		return fmt.Errorf("insert search prefixes of contact %s: %w", row.ID, err)
	}
	return nil
}

// BuildSearchText returns the folded words by which a search finds a contact. It lists a
// Turkish phone number in three forms: 90532…, 0532… and 532….
func BuildSearchText(name, taxID, phoneE164 string) string {
	words := []string{name, taxID, phoneE164}
	if nationalNumber, isTurkish := strings.CutPrefix(phoneE164, turkishCallingCode); isTurkish {
		words = append(words, "0"+nationalNumber, nationalNumber)
	}
	return turkish.FoldText(strings.Join(words, " "))
}
