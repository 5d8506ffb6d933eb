package main

import (
	"fmt"
	"slices"
	"time"
)

// result is the outcome for one image.
type result struct {
	name     string
	duration time.Duration
	score
	// strictF1 counts past items as spurious, which score leaves out.
	strictF1 float64
	readErr  error
}

func (r result) format(isVerbose bool) string {
	text := fmt.Sprintf("%-44s F1 %.2f  matched %3d  missed %3d  spurious %3d  %5.2f s\n",
		r.name, r.computeF1(), r.matchCount, len(r.missed), len(r.spurious), r.duration.Seconds())
	if r.readErr != nil {
		text += fmt.Sprintf("    error: %v\n", r.readErr)
	}
	if !isVerbose {
		return text
	}
	for _, event := range r.missed {
		text += "    missed:   " + event + "\n"
	}
	for _, event := range r.spurious {
		text += "    spurious: " + event + "\n"
	}
	return text
}

// formatSummary requires at least one result.
func formatSummary(results []result) string {
	var total score
	var durations []time.Duration
	sumF1, sumStrictF1 := 0.0, 0.0
	for _, current := range results {
		sumF1 += current.computeF1()
		sumStrictF1 += current.strictF1
		durations = append(durations, current.duration)
		total.matchCount += current.matchCount
		total.correctTitleCount += current.correctTitleCount
		total.locationCount += current.locationCount
		total.correctLocationCount += current.correctLocationCount
	}
	slices.Sort(durations)
	median := (durations[(len(durations)-1)/2] + durations[len(durations)/2]) / 2
	return fmt.Sprintf("\nimages             %d\nmean F1            %.3f (%.3f with past items)\ntitle accuracy     %s\nlocation accuracy  %s\nmedian seconds     %.2f\n",
		len(results), sumF1/float64(len(results)), sumStrictF1/float64(len(results)),
		formatRatio(total.correctTitleCount, total.matchCount),
		formatRatio(total.correctLocationCount, total.locationCount), median.Seconds())
}

func formatRatio(correctCount, totalCount int) string {
	return fmt.Sprintf("%.3f (%d of %d)", float64(correctCount)/float64(max(1, totalCount)), correctCount, totalCount)
}
