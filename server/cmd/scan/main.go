// Command scan prints the events in a photo, spreadsheet, calendar or text file as JSON.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"time"

	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/document"
	"cubby/server/internal/scan/photo"
	"cubby/server/internal/scan/schedule"
)

const timeout = time.Minute

type outputItem struct {
	Title              string             `json:"title"`
	Start              time.Time          `json:"start"`
	End                *time.Time         `json:"end"`
	IsAllDay           bool               `json:"isAllDay"`
	IsPast             bool               `json:"isPast"`
	Location           string             `json:"location"`
	Type               schedule.EventType `json:"type"`
	IsAllDayGuessed    bool               `json:"isAllDayGuessed,omitempty"`
	IsMeridiemGuessed  bool               `json:"isMeridiemGuessed,omitempty"`
	IsDateOrderGuessed bool               `json:"isDateOrderGuessed,omitempty"`
}

func main() {
	if err := run(os.Args[1:], os.Stdout); err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(os.Stderr, "scan:", err)
		os.Exit(1)
	}
}

func run(arguments []string, output io.Writer) error {
	flags := flag.NewFlagSet("scan", flag.ContinueOnError)
	referenceDate := flags.String("reference-date", "", "`YYYY-MM-DD` whose 00:00 stands for now (default: the current time)")
	zoneName := flags.String("time-zone", "UTC", "IANA `zone` of the output and of times that name none")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	if flags.NArg() != 1 {
		return errors.New("usage: scan [-reference-date YYYY-MM-DD] [-time-zone ZONE] FILE")
	}
	options, err := parseOptions(*referenceDate, *zoneName)
	if err != nil {
		return err
	}
	items, err := readFile(flags.Arg(0), options)
	if err != nil {
		return fmt.Errorf("%s: %w", flags.Arg(0), err)
	}
	return writeItems(output, items)
}

func parseOptions(referenceDate, zoneName string) (schedule.Options, error) {
	zone, err := localtime.LoadZone(zoneName)
	if err != nil {
		return schedule.Options{}, fmt.Errorf("-time-zone: %w", err)
	}
	if referenceDate == "" {
		return schedule.Options{ReferenceTime: time.Now(), TimeZone: zone}, nil
	}
	date, err := time.Parse(time.DateOnly, referenceDate)
	if err != nil {
		return schedule.Options{}, fmt.Errorf("-reference-date %q is not a YYYY-MM-DD date", referenceDate)
	}
	return schedule.Options{ReferenceTime: localtime.Resolve(localtime.DateOf(date), localtime.TimeOfDay{}, zone), TimeZone: zone}, nil
}

func readFile(path string, options schedule.Options) ([]schedule.Item, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	// One byte past the larger limit lets the reader refuse an oversized file without loading it all.
	content, err := io.ReadAll(io.LimitReader(file, document.MaxImageBytes+1))
	if err != nil {
		return nil, err
	}

	ctx, cancel := context.WithTimeout(context.Background(), timeout)
	defer cancel()
	return document.Reader{Photo: photo.Reader{}}.Read(ctx, content, options)
}

func writeItems(output io.Writer, items []schedule.Item) error {
	outputItems := make([]outputItem, len(items))
	for index, item := range items {
		outputItems[index] = outputItem{
			Title: item.Title, Start: item.Start, IsAllDay: item.IsAllDay, IsPast: item.IsPast, Location: item.Location,
			Type: item.Type, IsAllDayGuessed: item.IsAllDayGuessed,
			IsMeridiemGuessed: item.IsMeridiemGuessed, IsDateOrderGuessed: item.IsDateOrderGuessed,
		}
		if !item.End.IsZero() {
			outputItems[index].End = &item.End
		}
	}
	encoder := json.NewEncoder(output)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(map[string][]outputItem{"items": outputItems})
}
