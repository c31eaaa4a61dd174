// Package images validates uploaded images.
package images

import (
	"bytes"
	"context"
	"image"
	_ "image/jpeg" // Registers the decoder.
	_ "image/png"  // Registers the decoder.
	"slices"

	"golang.org/x/sync/semaphore"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
)

const maxPixelCount = 25_000_000

// decodedPixels bounds the memory of all concurrent decodes to that of one largest image.
var decodedPixels = semaphore.NewWeighted(maxPixelCount)

// CheckImage returns an error unless content is a complete image in one of the formats ("jpeg",
// "png"). The dimensions are checked from the header, before any pixel is decoded.
func CheckImage(ctx context.Context, content []byte, formats ...string) error {
	config, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || !slices.Contains(formats, format) {
		return problem.New(problem.Invalid, api.ErrorCodeImageInvalid, "body is not an image in format %v", formats)
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount > maxPixelCount {
		return problem.New(problem.TooLarge, api.ErrorCodeImageTooLarge,
			"image has %d pixels, the limit is %d", pixelCount, maxPixelCount)
	}
	if err := decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return err
	}
	defer decodedPixels.Release(pixelCount)
	if _, _, err := image.Decode(bytes.NewReader(content)); err != nil {
		return problem.New(problem.Invalid, api.ErrorCodeImageInvalid, "%s data is truncated or corrupt", format)
	}
	return nil
}
