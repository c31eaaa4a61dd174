package live

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

func TestFullQueueIsClosedInsteadOfBlocking(t *testing.T) {
	var subscriptions registry
	subscriptions.open()
	event := &Event{OrgID: uuid.New()}
	events := lo.Must(subscriptions.addQueue(event.OrgID))

	for range queueCapacity + 2 {
		subscriptions.distributeEvent(event)
	}

	assert.Len(t, lo.ChannelToSlice(events), queueCapacity)
}
