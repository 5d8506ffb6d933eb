package ocr

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
)

const programName = "tesseract"

// singleLineMode is the value of --psm that treats each image as one line of text.
const singleLineMode = "7"

// Columns of tesseract's TSV output.
const (
	columnLevel      = 0
	columnPageNumber = 1
	columnLeft       = 6
	columnTop        = 7
	columnWidth      = 8
	columnHeight     = 9
	columnConfidence = 10
	columnText       = 11

	wordLevel = "5"
)

// IsInstalled reports whether the tesseract program is on PATH.
func IsInstalled() bool {
	_, err := exec.LookPath(programName)
	return err == nil
}

// runTesseract returns the words of each image, in that image's coordinates. One process reads
// all images, because loading the model costs as much as recognizing twenty lines.
func runTesseract(ctx context.Context, images []*image.Gray) (words [][]Word, err error) {
	if len(images) == 0 {
		return nil, nil
	}
	inputDirectory, err := os.MkdirTemp("", "cubby-ocr-")
	if err != nil {
		return nil, fmt.Errorf("create OCR input directory: %w", err)
	}
	defer func() { err = errors.Join(err, os.RemoveAll(inputDirectory)) }()
	listPath, err := writeImages(inputDirectory, images)
	if err != nil {
		return nil, err
	}

	// Segments are already dark on light, so tesseract's second attempt on the inverse is disabled.
	command := exec.CommandContext(ctx, programName, listPath, "stdout", "--psm", singleLineMode, "--dpi", "300",
		"-c", "tessedit_do_invert=0", "-c", "tessedit_create_tsv=1")
	// OpenMP threads slow tesseract down when several scans run at once.
	command.Env = append(os.Environ(), "OMP_THREAD_LIMIT=1")
	var diagnostics bytes.Buffer
	command.Stderr = &diagnostics
	output, err := command.Output()
	if ctx.Err() != nil {
		return nil, fmt.Errorf("run %s: %w", programName, ctx.Err())
	}
	if err != nil {
		const maxDiagnosticLength = 300
		return nil, fmt.Errorf("run %s: %w: %s", programName, err, diagnostics.Bytes()[max(0, diagnostics.Len()-maxDiagnosticLength):])
	}
	return parseTSV(string(output), len(images))
}

// writeImages writes images to directory as PGM files and returns the path of a list of them.
func writeImages(directory string, images []*image.Gray) (string, error) {
	var list bytes.Buffer
	for index, gray := range images {
		path := filepath.Join(directory, strconv.Itoa(index)+".pgm")
		header := fmt.Appendf(nil, "P5 %d %d 255\n", gray.Rect.Dx(), gray.Rect.Dy())
		if err := os.WriteFile(path, append(header, gray.Pix...), 0o600); err != nil {
			return "", fmt.Errorf("write OCR input: %w", err)
		}
		list.WriteString(path + "\n")
	}
	listPath := filepath.Join(directory, "images.txt")
	if err := os.WriteFile(listPath, list.Bytes(), 0o600); err != nil {
		return "", fmt.Errorf("write OCR input list: %w", err)
	}
	return listPath, nil
}

func parseTSV(output string, imageCount int) ([][]Word, error) {
	words := make([][]Word, imageCount)
	for row := range strings.Lines(output) {
		fields := strings.Split(strings.TrimSpace(row), "\t")
		if len(fields) <= columnText || fields[columnLevel] != wordLevel {
			continue
		}
		var numbers [columnText]int
		for column := range numbers {
			number, err := strconv.ParseFloat(fields[column], 64)
			if err != nil {
				return nil, fmt.Errorf("parse column %d of OCR output: %w", column, err)
			}
			numbers[column] = int(number)
		}
		pageNumber := numbers[columnPageNumber]
		if pageNumber < 1 || pageNumber > imageCount {
			return nil, fmt.Errorf("parse OCR output: page %d is outside 1 to %d", pageNumber, imageCount)
		}
		box := image.Rect(0, 0, numbers[columnWidth], numbers[columnHeight]).Add(image.Pt(numbers[columnLeft], numbers[columnTop]))
		words[pageNumber-1] = append(words[pageNumber-1], Word{Text: fields[columnText], Box: box, Confidence: numbers[columnConfidence]})
	}
	return words, nil
}
