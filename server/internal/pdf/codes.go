package pdf

var codeStyle = Style{size: 6.5, greyLevel: 30}

// AddCodeField is AddField for a hash or signature, in type small enough for 88 characters a line.
func (d Document) AddCodeField(label, code string) {
	d.AddRow(Cell{Text: label, Width: labelWidth, Style: footerStyle}, Cell{Text: code, Width: ContentWidth - labelWidth, Style: codeStyle})
}
