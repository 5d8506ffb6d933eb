package layout_test

import (
	"fmt"
	"image"
	"math/rand/v2"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/internal/scan/photo"
	"cubby/server/internal/scan/photo/layout"
	"cubby/server/internal/scan/photo/ocr"
	"cubby/server/internal/scan/scantest"
	"cubby/server/internal/scan/schedule"
)

// runSeeded calls check with one generator for each of a fixed set of seeds.
func runSeeded(t *testing.T, check func(t *testing.T, random *rand.Rand)) {
	t.Helper()
	const seedCount = 40
	for seed := range uint64(seedCount) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) { check(t, rand.New(rand.NewPCG(seed, 0))) })
	}
}

func selectOne(random *rand.Rand, values ...string) string {
	return values[random.IntN(len(values))]
}

// generateTable returns a table with a random column order and spellings, and its expected items.
func generateTable(random *rand.Rand) (page string, expected []string) {
	order := random.Perm(4)
	formatRow := func(cells ...string) string {
		return fmt.Sprintf("%-24s%-24s%-24s%-24s\n", cells[order[0]], cells[order[1]], cells[order[2]], cells[order[3]])
	}
	dateLayout := selectOne(random, "Mon 1/2", "Jan 2", "01/02/2006", "Monday, January 2", "2-Jan")
	timeLayout := selectOne(random, "3:04 PM", "3:04pm")
	page = formatRow("Date", "Time", "Event", "Location")
	day := time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC)
	for range 1 + random.IntN(15) {
		day = day.AddDate(0, 0, 1+random.IntN(9))
		start := day.Add(time.Duration(32+random.IntN(48)) * 15 * time.Minute)
		title, location := selectOne(random, "Practice", "Bake Sale", "Relay"), selectOne(random, "Elm Park", "Gym 2")
		page += formatRow(start.Format(dateLayout), start.Format(timeLayout), title, location)
		expected = append(expected, start.Format("2006-01-02 15:04")+" | "+title+" | "+location)
	}
	return page, expected
}

func TestAnalyzeReadsTableInAnyColumnOrder(t *testing.T) {
	t.Parallel()
	runSeeded(t, func(t *testing.T, random *rand.Rand) {
		t.Helper()
		page, expected := generateTable(random)

		requireItems(t, page, expected...)
	})
}

func TestAnalyzeIsIndependentOfWordOrderScaleAndJitter(t *testing.T) {
	t.Parallel()
	runSeeded(t, func(t *testing.T, random *rand.Rand) {
		t.Helper()
		page, expected := generateTable(random)
		words, scale := createWords(page), 1+random.IntN(4)
		random.Shuffle(len(words), func(a, b int) { words[a], words[b] = words[b], words[a] })
		for index, word := range words {
			box := word.Box.Add(image.Pt(random.IntN(3), random.IntN(3)))
			words[index].Box, words[index].TextHeight = image.Rectangle{Min: box.Min.Mul(scale), Max: box.Max.Mul(scale)}, textHeight*scale
		}

		require.Equal(t, expected, readWords(t, words, scantest.CreateOptions(t)))
	})
}

var fuzzVocabulary = strings.Fields(`Date Time Event Home Away March FEB 2027 Sat Mon Tuesdays 1 2 3 7 8 9 14 15 21 3/6 4/10
	9am 6:30 PM - to at vs and Practice Gym All games the No | ° ll`)

// decodeWords reads five bytes a word: its text, position, width and height.
func decodeWords(data []byte) []ocr.Word {
	var words []ocr.Word
	for ; len(data) >= 5; data = data[5:] {
		height := int(data[4] % 64)
		box := image.Rect(0, 0, int(data[3]), height).Add(image.Pt(8*int(data[1]), 8*int(data[2])))
		words = append(words, ocr.Word{Text: fuzzVocabulary[int(data[0])%len(fuzzVocabulary)], Box: box, TextHeight: height, Confidence: 95})
	}
	return words
}

func requireValidResult(t *testing.T, words []ocr.Word) {
	t.Helper()
	options := scantest.CreateOptions(t)
	items, err := photo.ReadDocument(layout.Analyze(words, options), options)
	if err != nil {
		require.ErrorAs(t, err, new(*schedule.LimitError))
	}
	scantest.RequireValidItems(t, items)
}

func TestAnalyzeAcceptsScatteredWords(t *testing.T) {
	t.Parallel()
	runSeeded(t, func(t *testing.T, random *rand.Rand) {
		t.Helper()
		data := make([]byte, 5*random.IntN(150))
		for index := range data {
			data[index] = byte(random.Uint32())
		}

		requireValidResult(t, decodeWords(data))
	})
}

func FuzzAnalyze(f *testing.F) {
	f.Add("Date  Time  Event\n3/6   9am   Relay\n      10am  Jump", []byte{5, 0, 0, 60, 16})
	f.Add("      9am     10am\n3/6   1 v 2   3 v 4\n3/13  1 v 3", []byte{})
	f.Add("March\n1     2     3     4\n8     9     10    11\n      Art\n15    16    17    18", []byte{})
	f.Add("FEB  Practice   Mar 2  Art\n 6   9:00 AM    Mar 9  Run", []byte{})
	f.Fuzz(func(t *testing.T, page string, boxData []byte) {
		const maxInputBytes = 1500
		words := createWords(page[:min(len(page), maxInputBytes)])
		requireValidResult(t, append(words, decodeWords(boxData[:min(len(boxData), maxInputBytes)])...))
	})
}
