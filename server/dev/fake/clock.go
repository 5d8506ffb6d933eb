package fake

import (
	"sync/atomic"
	"time"

	"cubby/server/internal/clock"
)

// FrozenClock is a clock.Clock that moves only when it is set. It is safe for concurrent use.
type FrozenClock struct {
	unixMicroseconds atomic.Int64
}

// Now implements clock.Clock.
func (c *FrozenClock) Now() time.Time {
	return time.UnixMicro(c.unixMicroseconds.Load()).UTC()
}

// Set moves the clock to now.
func (c *FrozenClock) Set(now time.Time) {
	c.unixMicroseconds.Store(now.UnixMicro())
}

// Advance moves the clock forward by duration.
func (c *FrozenClock) Advance(duration time.Duration) {
	c.unixMicroseconds.Add(duration.Microseconds())
}

// OffsetClock is a clock.Clock that runs at an offset from the system clock. It is safe for concurrent use.
type OffsetClock struct {
	offsetMicroseconds atomic.Int64
}

// Now implements clock.Clock.
func (c *OffsetClock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(c.offsetMicroseconds.Load()) * time.Microsecond)
}

// SetOffset replaces the offset.
func (c *OffsetClock) SetOffset(offset time.Duration) {
	c.offsetMicroseconds.Store(offset.Microseconds())
}
