package pdf

import (
	"bytes"
	"crypto/sha256"
	"fmt"

	"codeberg.org/go-pdf/fpdf"
)

const (
	figureGap     = 4.0
	figurePadding = 1.5
)

// Figure is a JPEG with a caption. Width is that of its frame.
type Figure struct {
	JPEG    []byte
	Caption string
	Width   float64
}

// AddFigures draws framed images side by side, each scaled to fit. The row is never split across pages.
func (d Document) AddFigures(height float64, figures ...Figure) {
	captionHeight := d.applyStyle(LabelStyle) + 2*rowPadding
	d.Ln(rowPadding)
	d.ReserveHeight(height + captionHeight)
	left, top := pageMargin, d.GetY()
	for _, figure := range figures {
		name, options := fmt.Sprintf("%x", sha256.Sum256(figure.JPEG)), fpdf.ImageOptions{ImageType: "JPEG"}
		image := d.RegisterImageOptionsReader(name, options, bytes.NewReader(figure.JPEG))
		if d.Err() {
			return
		}
		scale := min((figure.Width-2*figurePadding)/image.Width(), (height-2*figurePadding)/image.Height())
		imageWidth, imageHeight := scale*image.Width(), scale*image.Height()
		d.ImageOptions(name, left+(figure.Width-imageWidth)/2, top+(height-imageHeight)/2, imageWidth, imageHeight, false, options, 0, "")
		d.Rect(left, top, figure.Width, height, "D")
		d.SetXY(left, top+height)
		d.CellFormat(figure.Width, captionHeight, prepareText(figure.Caption), "", 0, "C", false, 0, "")
		left += figure.Width + figureGap
	}
	d.SetY(top + height + captionHeight)
}
