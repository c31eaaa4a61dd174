package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/test/apitest"
)

func TestSanctionsImportNeedsOnlyTheDatabase(t *testing.T) {
	t.Setenv("DATABASE_URL", apitest.CreateDatabase(t))
	directory := t.TempDir()
	content := "<CONSOLIDATED_LIST><ENTITIES><ENTITY><FIRST_NAME>NUMUNE</FIRST_NAME></ENTITY></ENTITIES></CONSOLIDATED_LIST>"
	require.NoError(t, os.WriteFile(filepath.Join(directory, "consolidated.xml"), []byte(content), 0o600))

	output, err := executeCommand(t, "sanctions", "import", "--list", "un", "--directory", directory)

	require.NoError(t, err)
	assert.Equal(t, "Imported 1 entries of list un.\n", output)
}

func TestSanctionsImportNamesTheValidLists(t *testing.T) {
	_, err := executeCommand(t, "sanctions", "import", "--list", "sdn", "--directory", t.TempDir())

	assert.ErrorContains(t, err, "masak, un, ofac, eu, uk")
}
