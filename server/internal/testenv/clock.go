package testenv

import (
	"sync/atomic"
	"time"
)

// Clock starts at 2027-01-09T12:00:00Z and moves only by Advance.
type Clock struct{ elapsed atomic.Int64 }

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.Date(2027, time.January, 9, 12, 0, 0, 0, time.UTC).Add(time.Duration(c.elapsed.Load()))
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.elapsed.Add(int64(duration))
}
