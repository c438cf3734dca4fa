package testenv

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// WaitTimeout bounds every wait in the tests. It is shorter than the sockets' ping interval, so
// that the revision sent with a ping cannot hide a lost notification.
const WaitTimeout = 25 * time.Second

// WaitUntil polls condition, and fails the test after WaitTimeout.
func WaitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, WaitTimeout, 10*time.Millisecond)
}

// ReceiveValue returns the channel's next value, and fails the test after WaitTimeout.
func ReceiveValue[Value any](t *testing.T, values <-chan Value) (value Value) {
	t.Helper()
	select {
	case value = <-values:
	case <-time.After(WaitTimeout):
		t.Fatalf("received no %T within %s", value, WaitTimeout)
	}
	return value
}

// RunAsync calls operation in a goroutine and returns the channel of its result.
func RunAsync[Result any](operation func() Result) <-chan Result {
	results := make(chan Result, 1)
	go func() { results <- operation() }()
	return results
}

// RunConcurrently calls operation in callCount goroutines and returns the results by index.
func RunConcurrently[Result any](callCount int, operation func(index int) Result) []Result {
	results := make([]Result, callCount)
	var group sync.WaitGroup
	for index := range results {
		group.Go(func() { results[index] = operation(index) })
	}
	group.Wait()
	return results
}

// StartService calls run in a goroutine. The returned function, which is also called when the
// test ends, cancels its context and returns its result, which must be nil.
func StartService(t *testing.T, run func(context.Context) error) (stop func() error) {
	t.Helper()
	ctx, cancel := context.WithCancel(context.Background())
	results := RunAsync(func() error { return run(ctx) })
	stop = sync.OnceValue(func() error {
		cancel()
		return <-results
	})
	t.Cleanup(func() { require.NoError(t, stop()) })
	return stop
}
