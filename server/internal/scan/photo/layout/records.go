package layout

import (
	"image"
	"math"
	"slices"
)

// maxRecordRowCount bounds the rows that one vertically centered anchor can own.
const maxRecordRowCount = 16

// record is an anchor, such as a date, with the rows beside it that describe it.
type record struct {
	anchor phrase
	rows   []row
}

// assignRows distributes rows among anchors; both are sorted from top to bottom.
func assignRows(anchors []phrase, rows []row) []record {
	boxes := make([]image.Rectangle, len(rows))
	for index, current := range rows {
		boxes[index] = computeBounds(current)
	}
	ends := partitionRows(anchors, boxes)
	records := make([]record, len(anchors))
	start := 0
	for index, anchor := range anchors {
		records[index], start = record{anchor, rows[start:ends[index]]}, ends[index]
	}
	return records
}

// partitionRows returns the exclusive end index of each anchor's boxes. Clear gaps between the
// records decide. Without them, anchors are level with their first row or centered on their rows.
func partitionRows(anchors []phrase, boxes []image.Rectangle) []int {
	if ends, isClear := partitionByGap(anchors, boxes); isClear {
		return ends
	}
	ends, topCost := partitionByTop(anchors, boxes)
	if centerEnds, centerCost := partitionByCenter(anchors, boxes); centerCost < topCost {
		return centerEnds
	}
	return ends
}

// partitionByGap cuts at the widest gap between each two anchors. It reports whether all of these
// gaps are clearly wider than the other gaps between the same anchors.
func partitionByGap(anchors []phrase, boxes []image.Rectangle) (ends []int, isClear bool) {
	index := 0
	for anchorIndex, next := range anchors[1:] {
		bottom, end, widest, secondWidest := anchors[anchorIndex].box.Max.Y, index, 0, 0
		for {
			top := next.box.Min.Y
			isLast := index == len(boxes) || boxes[index].Min.Y >= top
			if !isLast {
				top = boxes[index].Min.Y
			}
			if gap := top - bottom; gap > widest {
				end, widest, secondWidest = index, gap, widest
			} else {
				secondWidest = max(secondWidest, gap)
			}
			if isLast {
				break
			}
			bottom, index = max(bottom, boxes[index].Max.Y), index+1
		}
		if widest < secondWidest+next.textHeight/2 {
			return nil, false
		}
		ends = append(ends, end)
	}
	return append(ends, len(boxes)), true
}

// partitionByTop returns the ends for anchors that are level with their first row, and the total misalignment.
func partitionByTop(anchors []phrase, boxes []image.Rectangle) (ends []int, cost int) {
	start := 0
	for index, anchor := range anchors {
		end := start
		for end < len(boxes) && (index == len(anchors)-1 || getCenterY(boxes[end]) < anchors[index+1].box.Min.Y-anchor.textHeight/4) {
			end++
		}
		if end > start {
			cost += measureDistance(boxes[start].Min.Y, anchor.box.Min.Y)
		} else {
			cost += anchor.textHeight
		}
		ends, start = append(ends, end), end
	}
	return ends, cost
}

// partitionByCenter is partitionByTop for centered anchors. It minimizes the cost by dynamic programming.
func partitionByCenter(anchors []phrase, boxes []image.Rectangle) (ends []int, cost int) {
	const infinity = math.MaxInt / 2
	// costs[end] is the least cost of giving boxes[:end] to the anchors so far.
	costs := slices.Repeat([]int{infinity}, len(boxes)+1)
	costs[0] = 0
	starts := make([][]int, len(anchors))
	for index, anchor := range anchors {
		nextCosts := make([]int, len(costs))
		starts[index] = make([]int, len(costs))
		for end := range costs {
			nextCosts[end], starts[index][end] = costs[end]+anchor.textHeight, end
			for start := max(0, end-maxRecordRowCount); start < end; start++ {
				if total := costs[start] + measureDistance(getCenterY(boxes[start].Union(boxes[end-1])), getCenterY(anchor.box)); total < nextCosts[end] {
					nextCosts[end], starts[index][end] = total, start
				}
			}
		}
		costs = nextCosts
	}
	ends = make([]int, len(anchors))
	for index, end := len(anchors)-1, len(boxes); index >= 0; index-- {
		ends[index], end = end, starts[index][end]
	}
	return ends, costs[len(boxes)]
}

// splitRecords makes the phrases of rows that match isAnchor the anchors of all other phrases.
// It returns nil when there is no anchor.
func splitRecords(rows []row, isAnchor func(phrase) bool) []record {
	var anchors, others []phrase
	for _, current := range rows {
		index := slices.IndexFunc(current, isAnchor)
		if index < 0 {
			others = append(others, current...)
			continue
		}
		anchors, others = append(anchors, current[index]), slices.Concat(others, current[:index], current[index+1:])
	}
	if len(anchors) == 0 {
		return nil
	}
	return assignRows(anchors, groupRows(others))
}
