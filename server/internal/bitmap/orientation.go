package bitmap

import (
	"io"

	"github.com/bep/imagemeta"
)

// orientation is the transformation that makes stored pixels upright. The transposition applies first.
type orientation struct {
	isTransposed bool
	isFlippedX   bool
	isFlippedY   bool
}

var orientationsByEXIFValue = map[uint16]orientation{
	2: {isFlippedX: true},
	3: {isFlippedX: true, isFlippedY: true},
	4: {isFlippedY: true},
	5: {isTransposed: true},
	6: {isTransposed: true, isFlippedX: true},
	7: {isTransposed: true, isFlippedX: true, isFlippedY: true},
	8: {isTransposed: true, isFlippedY: true},
}

// readOrientation returns the EXIF orientation of a JPEG.
func readOrientation(content io.ReadSeeker) orientation {
	var result orientation
	// Another format or malformed metadata leaves the pixels as they are stored, as in an image viewer.
	_, _ = imagemeta.Decode(imagemeta.Options{
		R: content, ImageFormat: imagemeta.JPEG, Sources: imagemeta.EXIF,
		HandleTag: func(tag imagemeta.TagInfo) error {
			if value, ok := tag.Value.(uint16); ok && tag.Tag == "Orientation" {
				result = orientationsByEXIFValue[value]
				return imagemeta.ErrStopWalking
			}
			return nil
		},
	})
	return result
}
