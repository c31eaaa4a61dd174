// Package vectors reads the test vectors that the server shares with the app.
package vectors

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// LoadCases returns one list of a file in the repository's testdata directory. The calling test is
// in server/internal/<feature>.
func LoadCases[Case any](t *testing.T, fileName, listName string) []Case {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "..", "..", "testdata", fileName))
	require.NoError(t, err)
	var lists map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(content, &lists))
	var cases []Case
	require.NoError(t, json.Unmarshal(lists[listName], &cases))
	require.NotEmpty(t, cases)
	return cases
}
