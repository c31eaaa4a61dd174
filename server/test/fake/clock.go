// Package fake holds the stand-ins for outside systems that tests and the dev entry use.
package fake

import (
	"sync"
	"time"
)

// Clock changes only when it is told to.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

func NewClock(now time.Time) *Clock { return &Clock{now: now} }

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// SetTime moves the clock to an instant.
func (c *Clock) SetTime(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

// AdvanceTime moves the clock forwards.
func (c *Clock) AdvanceTime(duration time.Duration) { c.SetTime(c.Now().Add(duration)) }
