package pdf

import (
	"compress/zlib"
	"strings"
	"sync"
	"time"

	"codeberg.org/go-fonts/liberation/liberationsansbold"
	"codeberg.org/go-fonts/liberation/liberationsansregular"
	"github.com/samber/lo"
	"github.com/signintech/gopdf"
)

const (
	regularFont = "LiberationSans"
	boldFont    = "LiberationSans-Bold"

	millimetresPerPoint = 25.4 / 72
	// textInset separates text from the left and right edges of its cell.
	textInset = 1.0
)

// alignment is the fraction of a cell's unused width that precedes the text.
type alignment float64

const (
	leftAlignment   alignment = 0
	centreAlignment alignment = 0.5
	rightAlignment  alignment = 1
)

// loadFonts parses the fonts once for all documents.
var loadFonts = sync.OnceValue(func() *gopdf.FontContainer {
	var fonts gopdf.FontContainer
	options := gopdf.TtfOption{OnGlyphNotFoundSubstitute: func(rune) rune { return '?' }}
	lo.Must0(fonts.AddTTFFontDataWithOption(regularFont, liberationsansregular.TTF, options))
	lo.Must0(fonts.AddTTFFontDataWithOption(boldFont, liberationsansbold.TTF, options))
	return &fonts
})

type styledCharacter struct {
	style     Style
	character rune
}

// canvas draws on the last page of a file. Text operations fail only for an invalid font, so they panic.
type canvas struct {
	file            *gopdf.GoPdf
	characterWidths map[styledCharacter]float64
	// top is the distance from the page's upper edge to the next content.
	top float64
	// imageErr is the first error of an image.
	imageErr error
}

func newCanvas(title string, createdAt time.Time) *canvas {
	var file gopdf.GoPdf
	file.Start(gopdf.Config{Unit: gopdf.UnitMM, PageSize: *gopdf.PageSizeA4})
	file.SetInfo(gopdf.PdfInfo{Title: title, CreationDate: createdAt})
	file.SetCompressLevel(zlib.BestSpeed)
	lo.Must0(file.AddTTFFontFromFontContainer(regularFont, loadFonts()))
	lo.Must0(file.AddTTFFontFromFontContainer(boldFont, loadFonts()))
	return &canvas{file: &file, characterWidths: map[styledCharacter]float64{}}
}

// drawText draws one line in a cell whose upper left corner is at left and top.
func (c *canvas) drawText(style Style, line string, left, top, width float64, align alignment) {
	if line == "" {
		return
	}
	lo.Must0(c.file.SetFont(style.font, "", style.size))
	unusedWidth := width - 2*textInset - lo.Must(c.file.MeasureTextWidth(line))
	c.file.SetTextColor(style.greyLevel, style.greyLevel, style.greyLevel)
	c.file.SetXY(left+textInset+float64(align)*unusedWidth, top+style.size*millimetresPerPoint)
	lo.Must0(c.file.Text(line))
}

func (c *canvas) measureCharacter(style Style, character rune) (width float64) {
	key := styledCharacter{style: style, character: character}
	width, isMeasured := c.characterWidths[key]
	if !isMeasured {
		lo.Must0(c.file.SetFont(style.font, "", style.size))
		width = lo.Must(c.file.MeasureTextWidth(string(character)))
		c.characterWidths[key] = width
	}
	return width
}

// wrapText returns the lines of text in a cell of width. It replaces gopdf's SplitText, which
// measures the whole line again for each character.
func (c *canvas) wrapText(style Style, text string, width float64) []string {
	var lines []string
	for paragraph := range strings.SplitSeq(prepareText(text), "\n") {
		for {
			endIndex := c.findLineEnd(style, paragraph, width-2*textInset)
			lines = append(lines, paragraph[:endIndex])
			paragraph = strings.TrimLeft(paragraph[endIndex:], " ")
			if paragraph == "" {
				break
			}
		}
	}
	return lines
}

// findLineEnd returns the index of the last space that fits in maxWidth, or else splits the first word.
func (c *canvas) findLineEnd(style Style, text string, maxWidth float64) int {
	var width float64
	var spaceIndex int
	for index, character := range text {
		if character == ' ' {
			spaceIndex = index
		}
		width += c.measureCharacter(style, character)
		if width > maxWidth && index > 0 {
			return lo.Ternary(spaceIndex > 0, spaceIndex, index)
		}
	}
	return len(text)
}
