// Package paging implements keyset pagination with opaque cursors.
package paging

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
)

const defaultPageSize = 30

// TimeKey is the sort key of a list that is ordered by time.
type TimeKey struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// NewestFirst is the start key of a list in descending time order.
var NewestFirst = TimeKey{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}

// Request selects the rows that follow After in sort order.
type Request[Key any] struct {
	After    Key
	pageSize int
}

// ParseRequest reads the cursor and limit parameters. Without a cursor the page begins at startKey.
func ParseRequest[Key any](cursor *string, limit *int, startKey Key) (Request[Key], error) {
	request := Request[Key]{After: startKey, pageSize: lo.FromPtrOr(limit, defaultPageSize)}
	if lo.FromPtr(cursor) == "" {
		return request, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	// PostgreSQL rejects NUL in text, so no stored key contains it.
	if err != nil || bytes.Contains(encodedKey, []byte(`\u0000`)) || json.Unmarshal(encodedKey, &request.After) != nil {
		return request, problem.NewInvalidField("cursor", api.FieldErrorCodeInvalid)
	}
	return request, nil
}

// RowLimit is the LIMIT of the query. The extra row shows whether another page exists.
func (r Request[Key]) RowLimit() int { return r.pageSize + 1 }

// SplitPage returns the rows of the page and the cursor of the next page, if there is one.
func SplitPage[Row, Key any](request Request[Key], rows []Row, getKey func(Row) Key) ([]Row, *string) {
	if len(rows) <= request.pageSize {
		return rows, nil
	}
	rows = rows[:request.pageSize]
	return rows, new(EncodeCursor(getKey(rows[len(rows)-1])))
}

// EncodeCursor returns the cursor of the rows that follow a sort key.
func EncodeCursor(key any) string {
	return base64.RawURLEncoding.EncodeToString(lo.Must(json.Marshal(key)))
}
