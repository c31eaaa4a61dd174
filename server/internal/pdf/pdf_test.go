package pdf_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/pdf"
)

func TestTextWithAnEmojiIsRendered(t *testing.T) {
	document := pdf.NewDocument("Gider pusulası", time.Unix(0, 0))
	document.AddField("Satıcı", "Gülşah IŞIK 💍")

	content, err := document.Render()

	require.NoError(t, err)
	assert.True(t, strings.HasPrefix(string(content), "%PDF-"))
}

func TestRowThatDoesNotFitStartsANewPage(t *testing.T) {
	document := pdf.NewDocument("Gider pusulası", time.Unix(0, 0))
	document.SetY(270)

	document.AddField("Adres", strings.Repeat("Kalpakçılar Caddesi ", 20))

	assert.Equal(t, 2, document.PageCount())
}
