// Package realtime sends account revisions to WebSocket clients, on whichever instance they use.
//
// A notification only says that an account changed. Each of its sockets then authenticates again,
// which yields either the current revision or the fact that its session has ended.
package realtime

import (
	"context"
	"errors"
	"log/slog"
	"maps"
	"slices"
	"sync"

	"github.com/redis/go-redis/v9"
)

const (
	publishQueueCapacity    = 4096
	maxSubscriptionsPerUser = 16
)

var errTooManySubscriptions = errors.New("too many sockets for this account")

// Broker routes notifications to this instance's sockets, and to other instances through Redis.
type Broker struct {
	redis        *redis.Client
	channel      string
	logger       *slog.Logger
	publishQueue chan string

	mu                  sync.Mutex
	subscriptionsByUser map[string]map[chan struct{}]struct{}
}

// NewBroker returns a Broker that reaches the instances with the same namespace while Run runs.
func NewBroker(client *redis.Client, namespace string, logger *slog.Logger) *Broker {
	return &Broker{
		redis:               client,
		channel:             namespace + ":account-changes",
		logger:              logger,
		publishQueue:        make(chan string, publishQueueCapacity),
		subscriptionsByUser: map[string]map[chan struct{}]struct{}{},
	}
}

// NotifyAccountChanged never blocks, so that a Redis outage does not slow requests. A socket that
// misses a notification gets the revision with its next ping.
func (b *Broker) NotifyAccountChanged(userID string) {
	b.notifySubscribers(userID)
	select {
	case b.publishQueue <- userID:
	default:
	}
}

// Run exchanges notifications with Redis until ctx is done. The client reconnects by itself.
func (b *Broker) Run(ctx context.Context) error {
	var publisher sync.WaitGroup
	defer publisher.Wait()
	publisher.Go(func() { b.publishNotifications(ctx) })

	subscription := b.redis.Subscribe(ctx, b.channel)
	messages := subscription.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			return subscription.Close()
		case message := <-messages:
			switch message := message.(type) {
			case *redis.Message:
				b.notifySubscribers(message.Payload)
			case *redis.Subscription:
				// Redis dropped whatever was published before this connection subscribed.
				for _, userID := range b.listSubscribedUserIDs() {
					b.notifySubscribers(userID)
				}
			}
		}
	}
}

func (b *Broker) publishNotifications(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case userID := <-b.publishQueue:
			if err := b.redis.Publish(ctx, b.channel, userID).Err(); err != nil {
				b.logger.WarnContext(ctx, "publish to Redis failed", "error", err)
			}
		}
	}
}

func (b *Broker) listSubscribedUserIDs() []string {
	b.mu.Lock()
	defer b.mu.Unlock()
	return slices.Collect(maps.Keys(b.subscriptionsByUser))
}

func (b *Broker) notifySubscribers(userID string) {
	b.mu.Lock()
	defer b.mu.Unlock()
	for notifications := range b.subscriptionsByUser[userID] {
		select {
		case notifications <- struct{}{}:
		default: // A pending notification covers this one.
		}
	}
}

func (b *Broker) subscribe(userID string) (chan struct{}, error) {
	b.mu.Lock()
	defer b.mu.Unlock()
	if len(b.subscriptionsByUser[userID]) >= maxSubscriptionsPerUser {
		return nil, errTooManySubscriptions
	}
	if b.subscriptionsByUser[userID] == nil {
		b.subscriptionsByUser[userID] = map[chan struct{}]struct{}{}
	}
	notifications := make(chan struct{}, 1)
	b.subscriptionsByUser[userID][notifications] = struct{}{}
	return notifications, nil
}

func (b *Broker) unsubscribe(userID string, notifications chan struct{}) {
	b.mu.Lock()
	defer b.mu.Unlock()
	delete(b.subscriptionsByUser[userID], notifications)
	if len(b.subscriptionsByUser[userID]) == 0 {
		delete(b.subscriptionsByUser, userID)
	}
}
