package specimen

import (
	"bytes"
	"image/jpeg"
	"math/big"
	"slices"
	"sync"

	"github.com/fogleman/gg"
	"github.com/samber/lo"
)

const portraitWidth, portraitHeight = 240, 320

// DrawPortrait returns a JPEG of a faceless bust.
var DrawPortrait = sync.OnceValue(func() []byte {
	canvas := gg.NewContext(portraitWidth, portraitHeight)
	canvas.SetHexColor("#DDE3E6")
	canvas.Clear()
	fillEllipse := func(color string, x, y, radiusX, radiusY float64) {
		canvas.SetHexColor(color)
		canvas.DrawEllipse(x, y, radiusX, radiusY)
		canvas.Fill()
	}
	fillEllipse("#3B2F2A", 120, 150, 76, 102)
	fillEllipse("#4A5866", 120, 335, 118, 96)
	fillEllipse("#CFA486", 120, 222, 26, 44)
	fillEllipse("#E3BC9F", 120, 146, 54, 70)
	fillEllipse("#3B2F2A", 108, 86, 46, 24)
	var output bytes.Buffer
	lo.Must0(jpeg.Encode(&output, canvas.Image(), &jpeg.Options{Quality: 92}))
	return output.Bytes()
})

// EncodePortraitGroup returns a DG2 with one ISO/IEC 19794-5 facial record and no feature points.
func EncodePortraitGroup(image []byte) []byte {
	const headerLength, faceInformationLength = 14, 20
	encodeInteger := func(value, byteCount int) []byte { return big.NewInt(int64(value)).FillBytes(make([]byte, byteCount)) }
	imageInformation := slices.Concat([]byte{1, 0}, encodeInteger(portraitWidth, 2), encodeInteger(portraitHeight, 2), make([]byte, 6))
	faceLength := faceInformationLength + len(imageInformation) + len(image)
	record := slices.Concat(
		[]byte("FAC\x00010\x00"), encodeInteger(headerLength+faceLength, 4), encodeInteger(1, 2),
		encodeInteger(faceLength, 4), make([]byte, faceInformationLength-4),
		imageInformation, image,
	)
	header := EncodeElement(0xA1, EncodeElement(0x87, []byte{1, 1}), EncodeElement(0x88, []byte{0, 8}))
	return EncodeElement(0x75, EncodeElement(0x7F61, encodeASN1(1), EncodeElement(0x7F60, header, EncodeElement(0x5F2E, record))))
}
