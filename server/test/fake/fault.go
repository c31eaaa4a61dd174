package fake

import (
	"sync/atomic"

	"github.com/samber/lo"
)

// Fault is embedded in a fake to let a test make it fail.
type Fault struct {
	err atomic.Pointer[error]
}

// SetError makes every later call fail with err. A nil err ends the fault.
func (f *Fault) SetError(err error) { f.err.Store(&err) }

// GetError returns the error that SetError stored.
func (f *Fault) GetError() error { return lo.FromPtr(f.err.Load()) }
