package images

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
)

const jpegQuality = 90

// ConvertToJPEG returns an image that passed CheckImage as a YCbCr JPEG, which a PDF embeds as it is.
// Transparent pixels become white.
func ConvertToJPEG(ctx context.Context, content []byte) ([]byte, error) {
	config, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return nil, fmt.Errorf("decode image header: %w", err)
	}
	if config.ColorModel == color.YCbCrModel {
		return content, nil
	}

	pixelCount := int64(config.Width) * int64(config.Height)
	if err := decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return nil, err
	}
	defer decodedPixels.Release(pixelCount)
	source, _, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, fmt.Errorf("decode image: %w", err)
	}
	canvas := image.NewRGBA(source.Bounds())
	draw.Draw(canvas, canvas.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Rect, source, canvas.Rect.Min, draw.Over)

	var encoded bytes.Buffer
	err = jpeg.Encode(&encoded, canvas, &jpeg.Options{Quality: jpegQuality})
	return encoded.Bytes(), err
}
