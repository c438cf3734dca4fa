package realtime

import (
	"context"
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"vaoca/server/api"
)

const (
	maxMessageBytes = 4096
	authTimeout     = 10 * time.Second
	writeTimeout    = 10 * time.Second
	pingInterval    = 30 * time.Second
	pongTimeout     = 2*pingInterval + writeTimeout
)

var errNoAuthMessage = errors.New("first message must be a JSON object with sessionToken")

// streamRevisions is the connection's only writer. It returns the reason to close the connection.
func (s *Server) streamRevisions(ctx context.Context, conn *websocket.Conn) error {
	sessionToken, err := readSessionToken(conn)
	if err != nil {
		return err
	}
	principal, err := s.authenticator.Authenticate(ctx, sessionToken)
	if err != nil {
		return err
	}
	notifications, err := s.broker.subscribe(principal.UserID)
	if err != nil {
		return err
	}
	defer s.broker.unsubscribe(principal.UserID, notifications)

	readErrors := make(chan error, 1)
	go func() { readErrors <- discardMessages(conn) }()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	sentRevision := int64(-1)
	for {
		// The first iteration reads the revision again, since a push may precede the subscription.
		if principal, err = s.authenticator.Authenticate(ctx, sessionToken); err != nil {
			return err
		}
		if principal.Revision != sentRevision {
			if err := writeRevision(conn, principal.Revision); err != nil {
				return err
			}
			sentRevision = principal.Revision
		}

		select {
		case <-notifications:
		case <-pingTicker.C:
			if err := conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
				return err
			}
		case err := <-readErrors:
			return err
		case <-s.shutdown:
			return errShuttingDown
		}
	}
}

func readSessionToken(conn *websocket.Conn) (string, error) {
	conn.SetReadLimit(maxMessageBytes)
	if err := conn.SetReadDeadline(time.Now().Add(authTimeout)); err != nil {
		return "", err
	}
	var message api.SocketAuthMessage
	if err := conn.ReadJSON(&message); err != nil {
		return "", errNoAuthMessage
	}
	return message.SessionToken, nil
}

func writeRevision(conn *websocket.Conn, revision int64) error {
	if err := conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return conn.WriteJSON(api.AccountRevision{Revision: revision})
}

// discardMessages processes control frames until the peer closes or stops answering pings.
func discardMessages(conn *websocket.Conn) error {
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	conn.SetPongHandler(extendDeadline)
	if err := extendDeadline(""); err != nil {
		return err
	}
	for {
		if _, _, err := conn.NextReader(); err != nil {
			return err
		}
	}
}
