package main

import (
	"regexp"
	"slices"
	"strings"
	"time"

	"cubby/server/internal/scan/schedule"
)

// label is the content of NAME.json, the expected result for the image NAME.
type label struct {
	ReferenceDate string          `json:"referenceDate"`
	Events        []expectedEvent `json:"events"`
}

type expectedEvent struct {
	Title string `json:"title"`
	Date  string `json:"date"`
	// StartTime is empty for an all-day event.
	StartTime string `json:"startTime"`
	Location  string `json:"location"`
}

// score compares the items of one image with its label.
type score struct {
	matchCount int
	// missed and spurious describe the expected events and the items that have no match.
	missed, spurious []string

	correctTitleCount int
	// locationCount is the number of matches whose expected event has a location.
	locationCount, correctLocationCount int
}

// computeF1 is 1 for an image with no expected events and no items.
func (s score) computeF1() float64 {
	errorCount := len(s.missed) + len(s.spurious)
	if errorCount == 0 {
		return 1
	}
	return float64(2*s.matchCount) / float64(2*s.matchCount+errorCount)
}

// scoreItems matches items to events one-to-one on date and start time.
func scoreItems(events []expectedEvent, items []schedule.Item) score {
	var result score
	unmatched := slices.Clone(items)
	for _, event := range events {
		start := strings.TrimSpace(event.Date + " " + event.StartTime)
		index := findBestMatch(unmatched, start, event.Title)
		if index < 0 {
			result.missed = append(result.missed, start+" "+event.Title)
			continue
		}
		result.addMatch(event, unmatched[index])
		unmatched = slices.Delete(unmatched, index, index+1)
	}
	for _, item := range unmatched {
		result.spurious = append(result.spurious, formatStart(item)+" "+item.Title)
	}
	return result
}

// removePastItems returns the items that the review screen can save. Labels list no past dates.
func removePastItems(items []schedule.Item) []schedule.Item {
	return slices.DeleteFunc(slices.Clone(items), func(item schedule.Item) bool { return item.IsPast })
}

func (s *score) addMatch(event expectedEvent, item schedule.Item) {
	s.matchCount++
	if measureSimilarity(event.Title, item.Title) >= minSimilarity {
		s.correctTitleCount++
	}
	if event.Location == "" {
		return
	}
	s.locationCount++
	if measureSimilarity(event.Location, item.Location) >= minSimilarity {
		s.correctLocationCount++
	}
}

// findBestMatch returns the index of the item at start whose title is closest to title, or -1.
func findBestMatch(items []schedule.Item, start, title string) int {
	bestIndex, bestSimilarity := -1, -1.0
	for index, item := range items {
		if similarity := measureSimilarity(title, item.Title); formatStart(item) == start && similarity > bestSimilarity {
			bestIndex, bestSimilarity = index, similarity
		}
	}
	return bestIndex
}

func formatStart(item schedule.Item) string {
	if item.IsAllDay {
		return item.Start.Format(time.DateOnly)
	}
	return item.Start.Format("2006-01-02 15:04")
}

// minSimilarity is the similarity from which a title or a location counts as correct.
const minSimilarity = 0.6

var wordPattern = regexp.MustCompile(`[\pL\d]+`)

// measureSimilarity returns the Dice coefficient of the two texts' sets of words, ignoring case.
func measureSimilarity(expected, actual string) float64 {
	expectedWords, actualWords := listUniqueWords(expected), listUniqueWords(actual)
	sharedCount := 0
	for _, word := range expectedWords {
		if slices.Contains(actualWords, word) {
			sharedCount++
		}
	}
	return float64(2*sharedCount) / float64(max(1, len(expectedWords)+len(actualWords)))
}

func listUniqueWords(text string) []string {
	words := wordPattern.FindAllString(strings.ToLower(text), -1)
	slices.Sort(words)
	return slices.Compact(words)
}
