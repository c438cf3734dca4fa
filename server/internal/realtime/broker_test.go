package realtime

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNotificationsCoalesceAndNeverBlockWhileNothingIsPublished(t *testing.T) {
	broker := NewBroker(nil, "test", slog.New(slog.DiscardHandler))
	notifications, err := broker.subscribe("user")
	require.NoError(t, err)

	for range 2 * publishQueueCapacity {
		broker.NotifyAccountChanged("user")
	}

	assert.Len(t, notifications, 1)
}

func TestUnsubscribeReleasesTheSubscription(t *testing.T) {
	broker := NewBroker(nil, "test", slog.New(slog.DiscardHandler))
	notifications, err := broker.subscribe("user")
	require.NoError(t, err)

	broker.unsubscribe("user", notifications)

	assert.Empty(t, broker.subscriptionsByUser)
}
