package apptest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"vaoca/server/internal/testenv"
)

// Socket is a client's connection to GET /sync/events.
type Socket struct {
	*websocket.Conn
	t *testing.T
}

// DialSocket performs the handshake and sends no message.
func (c *Client) DialSocket() (Socket, error) {
	conn, response, err := new(websocket.Dialer).Dial(strings.Replace(c.BaseURL, "http", "ws", 1)+"/sync/events", c.header)
	if err != nil {
		return Socket{}, err
	}
	response.Body.Close()
	c.t.Cleanup(func() { conn.Close() })
	return Socket{Conn: conn, t: c.t}, conn.SetReadDeadline(time.Now().Add(testenv.WaitTimeout))
}

// OpenSocket connects and sends the client's session token.
func (c *Client) OpenSocket() Socket {
	c.t.Helper()
	socket, err := c.DialSocket()
	require.NoError(c.t, err)
	require.NoError(c.t, socket.WriteJSON(Object{"sessionToken": c.Session.SessionToken}))
	return socket
}

// RequireRevision fails the test unless the next message carries expectedRevision.
func (s Socket) RequireRevision(expectedRevision int) Socket {
	s.t.Helper()
	_, message, err := s.ReadMessage()
	require.NoError(s.t, err)
	require.JSONEq(s.t, Object{"revision": expectedRevision}.EncodeJSON(), string(message))
	return s
}

// RequireCloseCode fails the test unless the next frame closes the socket with expectedCode.
func (s Socket) RequireCloseCode(expectedCode int) {
	s.t.Helper()
	_, message, err := s.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError, "message: %s", message)
	require.Equal(s.t, expectedCode, closeError.Code)
}
