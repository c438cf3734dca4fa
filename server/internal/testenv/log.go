package testenv

import (
	"log/slog"
	"regexp"
	"strings"
	"sync"
	"testing"
)

var listeningLogPattern = regexp.MustCompile(`msg=listening address=\S+:(\d+)`)

// Log collects log output, and prints it if the test fails.
type Log struct {
	mu   sync.Mutex
	text strings.Builder
}

// NewLogger returns a logger and the Log that it writes to.
func NewLogger(t *testing.T) (*slog.Logger, *Log) {
	t.Helper()
	log := &Log{}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log(log)
		}
	})
	return slog.New(slog.NewTextHandler(log, nil)), log
}

// WaitForBaseURL returns the URL of the server that logs its listening address here.
func (l *Log) WaitForBaseURL(t *testing.T) string {
	t.Helper()
	WaitUntil(t, func() bool { return listeningLogPattern.MatchString(l.String()) })
	return "http://127.0.0.1:" + listeningLogPattern.FindStringSubmatch(l.String())[1]
}

func (l *Log) Write(data []byte) (int, error) {
	l.mu.Lock()
	defer l.mu.Unlock()
	return l.text.Write(data)
}

func (l *Log) String() string {
	l.mu.Lock()
	defer l.mu.Unlock()
	return l.text.String()
}
