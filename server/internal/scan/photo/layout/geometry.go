package layout

import (
	"image"
	"slices"
)

func getCenterX(box image.Rectangle) int { return (box.Min.X + box.Max.X) / 2 }
func getCenterY(box image.Rectangle) int { return (box.Min.Y + box.Max.Y) / 2 }

// measureGapX returns the horizontal distance between a and b. It is negative when they overlap.
func measureGapX(a, b image.Rectangle) int { return max(a.Min.X, b.Min.X) - min(a.Max.X, b.Max.X) }

// measureGapY returns the vertical distance between a and b. It is negative when they overlap.
func measureGapY(a, b image.Rectangle) int { return max(a.Min.Y, b.Min.Y) - min(a.Max.Y, b.Max.Y) }

// sharesLine reports whether a and b overlap vertically by more than half of the shorter one.
func sharesLine(a, b image.Rectangle) bool { return -2*measureGapY(a, b) > min(a.Dy(), b.Dy()) }

func measureDistance(a, b int) int { return max(a-b, b-a) }

// computeMedian returns 0 for no values.
func computeMedian(values []int) int {
	if len(values) == 0 {
		return 0
	}
	return slices.Sorted(slices.Values(values))[len(values)/2]
}
