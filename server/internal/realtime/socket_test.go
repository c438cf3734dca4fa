package realtime

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/api"
	"vaoca/server/internal/auth"
)

// stubAccount accepts every session token.
type stubAccount struct{ revision atomic.Int64 }

func (a *stubAccount) Authenticate(context.Context, string) (auth.Principal, error) {
	return auth.Principal{UserID: "user", Revision: a.revision.Load()}, nil
}

// pipeListener accepts in-memory connections, because network I/O stops synctest's clock.
type pipeListener chan net.Conn

func (l pipeListener) Accept() (net.Conn, error) {
	if conn, ok := <-l; ok {
		return conn, nil
	}
	return nil, net.ErrClosed
}

func (l pipeListener) Close() error {
	close(l)
	return nil
}

func (pipeListener) Addr() net.Addr { return &net.TCPAddr{} }

func (l pipeListener) Dial(_, _ string) (net.Conn, error) {
	clientConn, serverConn := net.Pipe()
	l <- serverConn
	return clientConn, nil
}

func dialSocket(t *testing.T, account *stubAccount) *websocket.Conn {
	t.Helper()
	logger, listener := slog.New(slog.DiscardHandler), make(pipeListener)
	server := NewServer(NewBroker(nil, "test", logger), account, nil, logger)
	handler := func(w http.ResponseWriter, r *http.Request) { assert.NoError(t, server.Serve(w, r)) }
	httpServer := &http.Server{Handler: http.HandlerFunc(handler)}
	go func() { _ = httpServer.Serve(listener) }()

	conn, response, err := (&websocket.Dialer{NetDial: listener.Dial}).Dial("ws://localhost", nil)
	require.NoError(t, err)
	response.Body.Close()
	t.Cleanup(func() {
		conn.Close()
		httpServer.Close()
		server.Shutdown()
	})
	return conn
}

func openSocket(t *testing.T, account *stubAccount) *websocket.Conn {
	t.Helper()
	conn := dialSocket(t, account)
	require.NoError(t, conn.WriteJSON(api.SocketAuthMessage{SessionToken: "token"}))
	require.Zero(t, readRevision(t, conn))
	return conn
}

func readRevision(t *testing.T, conn *websocket.Conn) int64 {
	t.Helper()
	var message api.AccountRevision
	require.NoError(t, conn.ReadJSON(&message))
	return message.Revision
}

func TestSocketWithoutAFirstMessageClosesAtTheAuthTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		conn, startTime := dialSocket(t, &stubAccount{}), time.Now()

		_, _, err := conn.ReadMessage()

		assert.True(t, websocket.IsCloseError(err, websocket.ClosePolicyViolation), "error: %v", err)
		assert.Equal(t, authTimeout, time.Since(startTime))
	})
}

func TestSocketThatIgnoresPingsClosesAtThePongTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		conn, startTime := openSocket(t, &stubAccount{}), time.Now()
		conn.SetPingHandler(func(string) error { return nil })

		_, _, err := conn.ReadMessage()

		require.Error(t, err)
		assert.Equal(t, pongTimeout, time.Since(startTime))
	})
}

func TestSocketThatAnswersPingsStaysOpen(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		account := &stubAccount{}
		conn := openSocket(t, account)

		time.AfterFunc(time.Hour, func() { account.revision.Store(1) })

		assert.Equal(t, int64(1), readRevision(t, conn))
	})
}

func TestRevisionWithoutANotificationArrivesWithTheNextPing(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		account := &stubAccount{}
		conn, startTime := openSocket(t, account), time.Now()

		account.revision.Store(1)

		assert.Equal(t, int64(1), readRevision(t, conn))
		assert.Equal(t, pingInterval, time.Since(startTime))
	})
}
