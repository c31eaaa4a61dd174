//go:build faults

package faults_test

import (
	"context"
	"errors"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"miyar.app/server/test/apitest"
)

const recoveryTimeout = time.Minute

// errInterrupted is an iteration that a fault ended in a way that the API allows.
var errInterrupted = errors.New("iteration was interrupted")

// workload is one user who repeats one task, with a delay between the iterations.
type workload struct {
	name         string
	delay        time.Duration
	runIteration func() error
}

// load runs the workloads concurrently.
type load struct {
	workloads []workload
	workers   sync.WaitGroup
	cancel    context.CancelFunc
	// lastSuccesses maps a workload's name to the time at which its last successful iteration started.
	lastSuccesses sync.Map
}

func startLoad(t *testing.T, workloads []workload) *load {
	ctx, cancel := context.WithCancel(t.Context())
	l := &load{workloads: workloads, cancel: cancel}
	t.Cleanup(l.stopWorkloads)
	for _, current := range workloads {
		l.workers.Go(func() {
			for ; ctx.Err() == nil; time.Sleep(current.delay) {
				startedAt := time.Now()
				err := current.runIteration()
				if err == nil {
					l.lastSuccesses.Store(current.name, startedAt)
				} else if !errors.Is(err, errInterrupted) {
					t.Errorf("workload %q: %v", current.name, err)
				}
			}
		})
	}
	return l
}

// stopWorkloads lets the running iterations finish, so that no request is left without a response.
func (l *load) stopWorkloads() {
	l.cancel()
	l.workers.Wait()
}

// waitForProgress returns once every workload not in excludedNames has started and completed a new iteration.
func (l *load) waitForProgress(t *testing.T, excludedNames ...string) time.Duration {
	t.Helper()
	startedAt := time.Now()
	for _, current := range l.workloads {
		if slices.Contains(excludedNames, current.name) {
			continue
		}
		apitest.WaitWithTimeout(t, recoveryTimeout-time.Since(startedAt), "workload "+current.name, func() bool {
			lastSuccess, ok := l.lastSuccesses.Load(current.name)
			return ok && lastSuccess.(time.Time).After(startedAt)
		})
	}
	return time.Since(startedAt).Round(time.Millisecond)
}

// acknowledgements holds what the server has confirmed with a 2xx response.
type acknowledgements struct {
	mutex      sync.Mutex
	idsByTable map[string][]uuid.UUID
	numbers    map[uuid.UUID]string
}

func (a *acknowledgements) addRow(table string, id uuid.UUID) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	a.idsByTable[table] = append(a.idsByTable[table], id)
}

func (a *acknowledgements) addNumber(documentID uuid.UUID, number string) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	a.numbers[documentID] = number
}

func (a *acknowledgements) listIDs(table string) []uuid.UUID {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	return slices.Clone(a.idsByTable[table])
}
