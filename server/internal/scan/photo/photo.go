// Package photo reads events from a photo or a screenshot. Its stages are the packages prepare,
// segment, ocr and layout, followed by the table and free-text readers that files also use.
package photo

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"cubby/server/internal/bitmap"
	"cubby/server/internal/scan/photo/layout"
	"cubby/server/internal/scan/photo/ocr"
	"cubby/server/internal/scan/photo/prepare"
	"cubby/server/internal/scan/schedule"
)

// ErrTooManyPixels reports an image that is refused from its header, before any pixel is decoded.
var ErrTooManyPixels = &schedule.LimitError{Name: "image size", Maximum: bitmap.MaxPixelCount / 1_000_000, Unit: "megapixels"}

// Reader reads photos with the tesseract program. Its zero value is ready for concurrent use.
type Reader struct{}

// IsAvailable reports whether the tesseract program, which Reader needs, is on PATH.
func IsAvailable() bool {
	return ocr.IsInstalled()
}

// Read returns the events in a JPEG, PNG, GIF or WebP image, and no items for an image without
// dates. Its error matches ErrTooManyPixels, schedule.ErrMalformed or ctx's error where one applies.
// The caller sets the deadline.
func (Reader) Read(ctx context.Context, content []byte, options schedule.Options) ([]schedule.Item, error) {
	decoded, err := bitmap.Decode(bytes.NewReader(content), prepare.MaxSideLength)
	if errors.Is(err, bitmap.ErrTooManyPixels) {
		return nil, ErrTooManyPixels
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", schedule.ErrMalformed, err)
	}
	words, err := recognizeWords(ctx, prepare.Normalize(decoded))
	if err != nil {
		return nil, err
	}
	return ReadDocument(layout.Analyze(words, options), options)
}
