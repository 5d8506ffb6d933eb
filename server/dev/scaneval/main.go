// Command scaneval scores the photo reader on a directory of labelled images.
//
//	go run ./dev/scaneval [-verbose] DIRECTORY
//
// Each NAME.jpg, .jpeg, .png or .webp in DIRECTORY needs a label NAME.json, as described in
// docs/photo-reader.md.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"

	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/photo"
	"cubby/server/internal/scan/schedule"
)

var imageExtensions = []string{".jpg", ".jpeg", ".png", ".webp"}

func main() {
	isVerbose := flag.Bool("verbose", false, "list the missed and the spurious events of each image")
	zoneName := flag.String("time-zone", "America/New_York", "IANA time zone in which the images are read")
	flag.Parse()
	if flag.NArg() != 1 {
		fmt.Fprintln(os.Stderr, "usage: scaneval [-verbose] [-time-zone ZONE] DIRECTORY")
		os.Exit(2)
	}
	if err := evaluateDirectory(context.Background(), os.Stdout, flag.Arg(0), *zoneName, *isVerbose); err != nil {
		fmt.Fprintln(os.Stderr, "scaneval:", err)
		os.Exit(1)
	}
}

func evaluateDirectory(ctx context.Context, output io.Writer, directory, zoneName string, isVerbose bool) error {
	if !photo.IsAvailable() {
		return errors.New("tesseract is not on PATH")
	}
	zone, err := localtime.LoadZone(zoneName)
	if err != nil {
		return err
	}
	entries, err := os.ReadDir(directory)
	if err != nil {
		return err
	}
	var results []result
	for _, entry := range entries {
		if !slices.Contains(imageExtensions, strings.ToLower(filepath.Ext(entry.Name()))) {
			continue
		}
		current, err := evaluateImage(ctx, filepath.Join(directory, entry.Name()), zone)
		if err != nil {
			return fmt.Errorf("evaluate %s: %w", entry.Name(), err)
		}
		if _, err := io.WriteString(output, current.format(isVerbose)); err != nil {
			return err
		}
		results = append(results, current)
	}
	if len(results) == 0 {
		return fmt.Errorf("directory %s has no images", directory)
	}
	_, err = io.WriteString(output, formatSummary(results))
	return err
}

// evaluateImage scores an image that the reader refuses as one with no items.
func evaluateImage(ctx context.Context, path string, zone *time.Location) (result, error) {
	expected, err := loadLabel(strings.TrimSuffix(path, filepath.Ext(path)) + ".json")
	if err != nil {
		return result{}, err
	}
	referenceTime, err := time.ParseInLocation(time.DateOnly, expected.ReferenceDate, zone)
	if err != nil {
		return result{}, fmt.Errorf("parse referenceDate: %w", err)
	}
	content, err := os.ReadFile(path)
	if err != nil {
		return result{}, err
	}
	startTime := time.Now()
	items, readErr := photo.Reader{}.Read(ctx, content, schedule.Options{ReferenceTime: referenceTime, TimeZone: zone})
	return result{
		name:     filepath.Base(path),
		duration: time.Since(startTime),
		score:    scoreItems(expected.Events, removePastItems(items)),
		strictF1: scoreItems(expected.Events, items).computeF1(),
		readErr:  readErr,
	}, nil
}

func loadLabel(path string) (label, error) {
	var loaded label
	content, err := os.ReadFile(path)
	if err != nil {
		return loaded, err
	}
	err = json.Unmarshal(content, &loaded)
	return loaded, err
}
