package upload

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"path"
	"strings"
	"unicode"

	"github.com/gabriel-vasile/mimetype"

	"cubby/server/api"
	"cubby/server/internal/apperror"
)

// MaxFileBytes is the size limit of an uploaded file.
const MaxFileBytes = 25 << 20

const (
	nameField = "name"
	fileField = "file"

	maxNamePartBytes = 4096
	maxNameLength    = 120
	defaultName      = "file"
	// sniffBytes is the length of the prefix from which the content type is detected.
	sniffBytes = 3072
)

var (
	// ErrFileTooLarge is the response to a file of more than MaxFileBytes.
	ErrFileTooLarge = apperror.New(http.StatusRequestEntityTooLarge, api.ErrorCodeFileTooLarge,
		fmt.Sprintf("file exceeds %d bytes", MaxFileBytes)).WithField(fileField)
	errMalformedForm = apperror.Invalid(fileField, "body must be a complete multipart form: an optional name part, then a file part")
)

// formFile is the file part of an upload form.
type formFile struct {
	name string
	// contentType is detected from the content. The client's header and the name's extension are ignored.
	contentType string
	content     io.Reader
}

// openFormFile reads form as far as the start of the file part.
func openFormFile(form *multipart.Reader) (formFile, error) {
	var name []byte
	part, err := form.NextPart()
	if err == nil && part.FormName() == nameField {
		if name, err = io.ReadAll(io.LimitReader(part, maxNamePartBytes)); err == nil {
			part, err = form.NextPart()
		}
	}
	if err != nil || part.FormName() != fileField {
		return formFile{}, errMalformedForm
	}
	if len(name) == 0 {
		name = []byte(part.FileName())
	}

	content := bufio.NewReader(&partReader{part: part})
	prefix, err := content.Peek(sniffBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return formFile{}, err
	}
	if len(prefix) == 0 {
		return formFile{}, apperror.Invalid(fileField, "file is empty")
	}
	return formFile{name: sanitizeName(string(name)), contentType: mimetype.Detect(prefix).String(), content: content}, nil
}

// partReader enforces MaxFileBytes, and reports a failure to read the request as the client's error.
type partReader struct {
	part      *multipart.Part
	byteCount int
}

func (r *partReader) Read(buffer []byte) (int, error) {
	count, err := r.part.Read(buffer)
	r.byteCount += count
	switch {
	case r.byteCount > MaxFileBytes:
		return count, ErrFileTooLarge
	case err == nil || errors.Is(err, io.EOF):
		return count, err
	default:
		return count, errMalformedForm
	}
}

// sanitizeName returns a name that is safe to save on a device: it has no directory, no control character,
// and no bidirectional override that could disguise its extension. A long name keeps its end.
func sanitizeName(name string) string {
	baseName := path.Base("/" + strings.ReplaceAll(name, `\`, "/"))
	printableName := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Bidi_Control) {
			return -1
		}
		return character
	}, baseName)

	characters := []rune(strings.Trim(printableName, "/. "))
	if len(characters) == 0 {
		return defaultName
	}
	return string(characters[max(0, len(characters)-maxNameLength):])
}
