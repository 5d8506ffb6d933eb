package segment

// histogram counts pixels by gray level.
type histogram [256]int

// count returns the number of pixels with a level from first to last, both inclusive.
func (h *histogram) count(first, last int) (total int) {
	for level := max(0, first); level <= min(255, last); level++ {
		total += h[level]
	}
	return total
}

// findQuantile returns the lowest level that at least fraction of the pixels do not exceed.
func (h *histogram) findQuantile(fraction float64) int {
	remaining := fraction * float64(h.count(0, 255))
	for level, count := range h {
		if remaining -= float64(count); remaining <= 0 {
			return level
		}
	}
	return 255
}
