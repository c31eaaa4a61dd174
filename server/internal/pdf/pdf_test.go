package pdf_test

import (
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/pdf"
	"miyar.app/server/test/pdftext"
)

func newDocument() pdf.Document { return pdf.NewDocument("Gider pusulası", time.Unix(0, 0)) }

// readPages returns the lines of each page without its footer.
func readPages(document pdf.Document) [][]string {
	return lo.Map(pdftext.ExtractPages(lo.Must(document.Render())), func(lines []string, _ int) []string { return lines[2:] })
}

func TestFooterHasTheTitleAndPageNumber(t *testing.T) {
	document := newDocument()

	document.AddPage()

	assert.Equal(t, [][]string{{"Gider pusulası", "1"}, {"Gider pusulası", "2"}}, pdftext.ExtractPages(lo.Must(document.Render())))
}

func TestCharacterThatTheFontLacksIsReplaced(t *testing.T) {
	document := newDocument()

	document.AddText(pdf.StrongStyle, "Gülşah IŞIK 💍 5 ₺")

	assert.Equal(t, [][]string{{"Gülşah IŞIK ? 5 TL"}}, readPages(document))
}

func TestTextWrapsInItsCell(t *testing.T) {
	const tenDigitWidth = 21
	for text, expected := range map[string][]string{
		"123 456 789 012": {"123 456 789", "012"},
		"123456789012":    {"1234567890", "12"},
		"1234567890 1":    {"1234567890", "1"},
		"1\t2\n3":         {"1 2", "3"},
		"":                {},
	} {
		document := newDocument()

		document.AddRow(pdf.Cell{Text: text, Width: tenDigitWidth, Style: pdf.BodyStyle})

		assert.Equal(t, [][]string{expected}, readPages(document), text)
	}
}

func TestRowThatDoesNotFitStartsANewPage(t *testing.T) {
	document := newDocument()
	document.AddSpace(255)

	document.AddField("Adres", "Kalpakçılar Caddesi\nFatih")

	assert.Equal(t, [][]string{{}, {"Adres", "Kalpakçılar Caddesi", "Fatih"}}, readPages(document))
}

func TestRowTallerThanAPageLosesNoLine(t *testing.T) {
	document := newDocument()

	document.AddField("Açıklama", strings.Repeat("satır\n", 100))

	assert.Equal(t, 100, lo.Count(lo.Flatten(readPages(document)), "satır"))
}

func TestInvalidImageFailsTheDocument(t *testing.T) {
	document := newDocument()
	document.AddFigures(20, pdf.Figure{JPEG: []byte("text"), Width: 20})

	_, err := document.Render()

	assert.ErrorContains(t, err, "invalid JPEG")
}
