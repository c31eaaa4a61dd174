// Package sanctionsdata reads the published lists and the query file in REFERENCE_DATA_DIRECTORY, for
// conformance tests and benchmarks.
package sanctionsdata

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"io/fs"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/sanctions/listfile"
)

// archiveNames maps each publisher's file name to the name of its gzipped copy.
var archiveNames = map[api.SanctionsList]map[string]string{
	api.SanctionsListEu:    {"full.csv": "eu-fsf.csv.gz"},
	api.SanctionsListMasak: {"c.csv": "masak-6415-article-7.csv.gz"},
	api.SanctionsListUn:    {listfile.UNFileName: "un-consolidated.xml.gz"},
	api.SanctionsListOfac: {
		"sdn.csv": "ofac-sdn.csv.gz", "alt.csv": "ofac-alt.csv.gz", "add.csv": "ofac-add.csv.gz",
		"sdn_comments.csv": "ofac-sdn-comments.csv.gz",
	},
}

// Query is a generated search. ExpectedEntityID is an OFAC entry, or empty if no hit is expected.
type Query struct {
	api.SanctionsSearch
	ExpectedEntityID string `json:"expected_entity_id"`
	Variant          string `json:"variant"`
}

// IsAvailable reports whether the files can be read. Otherwise each loader skips its test.
func IsAvailable() bool { return os.Getenv("REFERENCE_DATA_DIRECTORY") != "" }

func readFile(t testing.TB, name string) []byte {
	t.Helper()
	if !IsAvailable() {
		t.Skip("REFERENCE_DATA_DIRECTORY is not set")
	}
	content, err := fs.ReadFile(os.DirFS(os.Getenv("REFERENCE_DATA_DIRECTORY")), "sanctions/"+name)
	require.NoError(t, err)
	return content
}

// LoadEntities parses a published list. There is no copy of the UK list in its current layout.
func LoadEntities(t testing.TB, list api.SanctionsList) []api.SanctionsEntity {
	t.Helper()
	files := listfile.Files{}
	for name, archiveName := range archiveNames[list] {
		reader, err := gzip.NewReader(bytes.NewReader(readFile(t, archiveName)))
		require.NoError(t, err)
		files[name], err = io.ReadAll(reader)
		require.NoError(t, err)
	}
	entities, err := listfile.ParseList(list, files)
	require.NoError(t, err)
	return entities
}

// LoadQueries returns the queries in file order.
func LoadQueries(t testing.TB) []Query {
	t.Helper()
	var queries []Query
	for line := range bytes.Lines(readFile(t, "tuning-queries.jsonl")) {
		var query Query
		require.NoError(t, json.Unmarshal(line, &query))
		queries = append(queries, query)
	}
	return queries
}
