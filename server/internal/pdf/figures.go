package pdf

import (
	"bytes"
	"cmp"
	"image/jpeg"

	"github.com/signintech/gopdf"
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
	captionHeight := LabelStyle.getLineHeight() + 2*rowPadding
	d.AddSpace(rowPadding)
	d.ReserveHeight(height + captionHeight)
	left := pageMargin
	for _, figure := range figures {
		d.imageErr = cmp.Or(d.imageErr, d.drawImage(figure, left, height))
		d.file.RectFromUpperLeft(left, d.top, figure.Width, height)
		d.drawText(LabelStyle, prepareText(figure.Caption), left, d.top+height+rowPadding, figure.Width, centreAlignment)
		left += figure.Width + figureGap
	}
	d.AddSpace(height + captionHeight)
}

// drawImage centres the image of a figure in its frame.
func (d Document) drawImage(figure Figure, left, frameHeight float64) error {
	config, err := jpeg.DecodeConfig(bytes.NewReader(figure.JPEG))
	if err != nil {
		return err
	}
	image, err := gopdf.ImageHolderByBytes(figure.JPEG)
	if err != nil {
		return err
	}
	scale := min((figure.Width-2*figurePadding)/float64(config.Width), (frameHeight-2*figurePadding)/float64(config.Height))
	size := gopdf.Rect{W: scale * float64(config.Width), H: scale * float64(config.Height)}
	return d.file.ImageByHolder(image, left+(figure.Width-size.W)/2, d.top+(frameHeight-size.H)/2, &size)
}
