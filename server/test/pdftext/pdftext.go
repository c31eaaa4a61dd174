// Package pdftext reads the text of a file that package pdf wrote.
package pdftext

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"encoding/hex"
	"io"
	"regexp"
	"strconv"

	"github.com/samber/lo"
)

const glyphCodeLength = 4

var (
	pageContentPattern = regexp.MustCompile(`(?s)/Filter ?/FlateDecode\s*/Length \d+\n>>\nstream\n(.*?)\nendstream`)
	linePattern        = regexp.MustCompile(`(?s)/F(\d) .*?\[<(\w*)>\] TJ`)
	glyphTablePattern  = regexp.MustCompile(`(?s)beginbfrange.*?endbfrange`)
	glyphPattern       = regexp.MustCompile(`<(\w+)><\w+><(\w+)>`)
)

// ExtractPages returns the lines of each page. The first two are its footer.
func ExtractPages(content []byte) [][]string {
	glyphTables := lo.Map(glyphTablePattern.FindAll(content, -1), func(table []byte, _ int) map[string]rune { return parseGlyphTable(table) })
	return lo.Map(pageContentPattern.FindAllSubmatch(content, -1), func(page [][]byte, _ int) []string {
		operators := lo.Must(io.ReadAll(lo.Must(zlib.NewReader(bytes.NewReader(page[1])))))
		return lo.Map(linePattern.FindAllStringSubmatch(string(operators), -1), func(line []string, _ int) string {
			fontNumber, glyphCodes := lo.Must(strconv.Atoi(line[1])), lo.ChunkString(line[2], glyphCodeLength)
			return string(lo.Map(glyphCodes, func(code string, _ int) rune { return glyphTables[fontNumber-1][code] }))
		})
	})
}

// parseGlyphTable returns the character of each glyph code in the ToUnicode table of a font.
func parseGlyphTable(table []byte) map[string]rune {
	return lo.SliceToMap(glyphPattern.FindAllStringSubmatch(string(table), -1), func(glyph []string) (string, rune) {
		return glyph[1], rune(binary.BigEndian.Uint16(lo.Must(hex.DecodeString(glyph[2]))))
	})
}
