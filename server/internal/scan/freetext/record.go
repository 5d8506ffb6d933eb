package freetext

import "slices"

// record is an anchor with the segments between it and its neighboring anchors.
type record struct {
	before []segment
	anchor segment
	after  []segment
}

func splitRecords(segments []segment) []record {
	var records []record
	start := 0
	for index, current := range segments {
		if !current.isAnchor() {
			continue
		}
		if len(records) > 0 {
			records[len(records)-1].after = segments[start:index]
		}
		records, start = append(records, record{before: segments[start:index], anchor: current}), index+1
	}
	if len(records) > 0 {
		records[len(records)-1].after = segments[start:]
	}
	return records
}

func (r record) listAfterInBlock() []segment {
	return takeBlock(r.after, r.anchor.blockIndex)
}

// listBeforeInBlock returns the nearest segment first.
func (r record) listBeforeInBlock() []segment {
	return takeBlock(reverseSegments(r.before), r.anchor.blockIndex)
}

func takeBlock(segments []segment, blockIndex int) []segment {
	if end := slices.IndexFunc(segments, func(current segment) bool { return current.blockIndex != blockIndex }); end >= 0 {
		return segments[:end]
	}
	return segments
}

func reverseSegments(segments []segment) []segment {
	reversed := slices.Clone(segments)
	slices.Reverse(reversed)
	return reversed
}
