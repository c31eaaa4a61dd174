package live

import (
	"sync"

	"github.com/google/uuid"
)

// queueCapacity exceeds the events of the largest bulk request.
const queueCapacity = 2048

// queue holds the events that one client has yet to receive. It is closed when the client could
// miss one.
type queue chan *Event

// registry holds the clients' queues by organisation. Its zero value is closed.
type registry struct {
	mutex  sync.Mutex
	queues map[uuid.UUID]map[queue]bool
}

func (r *registry) open() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.queues = map[uuid.UUID]map[queue]bool{}
}

func (r *registry) close() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, queues := range r.queues {
		for events := range queues {
			close(events)
		}
	}
	r.queues = nil
}

// addQueue returns false while the registry is closed.
func (r *registry) addQueue(orgID uuid.UUID) (queue, bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.queues == nil {
		return nil, false
	}
	if r.queues[orgID] == nil {
		r.queues[orgID] = map[queue]bool{}
	}
	events := make(queue, queueCapacity)
	r.queues[orgID][events] = true
	return events, true
}

func (r *registry) removeQueue(orgID uuid.UUID, events queue) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.queues[orgID], events)
}

// distributeEvent closes a full queue, so that a slow client cannot delay the others.
func (r *registry) distributeEvent(event *Event) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for events := range r.queues[event.OrgID] {
		select {
		case events <- event:
		default:
			close(events)
			delete(r.queues[event.OrgID], events)
		}
	}
}
