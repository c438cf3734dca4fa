package realtime

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"vaoca/server/api"
	"vaoca/server/internal/apierror"
	"vaoca/server/internal/auth"
)

// closeUnauthorized is HTTP's 401 in the range of close codes reserved for applications.
const closeUnauthorized = 4401

var errShuttingDown = errors.New("server is shutting down")

// Authenticator checks a session token and reads the account's revision.
type Authenticator interface {
	Authenticate(ctx context.Context, sessionToken string) (auth.Principal, error)
}

// Server accepts WebSocket connections.
type Server struct {
	broker        *Broker
	authenticator Authenticator
	logger        *slog.Logger
	upgrader      websocket.Upgrader
	shutdown      chan struct{}
	connections   sync.WaitGroup
}

// NewServer returns a Server. A nil checkOrigin accepts requests with no Origin header or with
// the server's own origin.
func NewServer(broker *Broker, authenticator Authenticator, checkOrigin func(*http.Request) bool, logger *slog.Logger) *Server {
	return &Server{
		broker:        broker,
		authenticator: authenticator,
		logger:        logger,
		shutdown:      make(chan struct{}),
		upgrader: websocket.Upgrader{
			HandshakeTimeout: writeTimeout,
			CheckOrigin:      checkOrigin,
			// The caller of Serve writes the error response.
			Error: func(http.ResponseWriter, *http.Request, int, error) {},
		},
	}
}

// Serve upgrades the request and blocks until the socket closes. It returns an error only for a
// failed handshake, and has then written no response.
func (s *Server) Serve(w http.ResponseWriter, r *http.Request) error {
	s.connections.Add(1)
	defer s.connections.Done()

	conn, err := s.upgrader.Upgrade(w, r, nil)
	if err != nil {
		return apierror.New(api.ErrorCodeInvalidRequest, "%v", err)
	}
	defer conn.Close()

	closeMessage := formatCloseMessage(s.streamRevisions(r.Context(), conn))
	if err := conn.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(writeTimeout)); err != nil {
		s.logger.DebugContext(r.Context(), "peer closed the socket first", "error", err)
	}
	return nil
}

// Shutdown closes every socket and waits for them. Call it after http.Server.Shutdown, which
// stops new requests but ignores upgraded connections.
func (s *Server) Shutdown() {
	close(s.shutdown)
	s.connections.Wait()
}

func formatCloseMessage(cause error) []byte {
	apiError, isAPIError := errors.AsType[*apierror.Error](cause)
	switch {
	case isAPIError && apiError.Code == api.ErrorCodeUnauthorized:
		return websocket.FormatCloseMessage(closeUnauthorized, apiError.Message)
	case errors.Is(cause, errNoAuthMessage), errors.Is(cause, errTooManySubscriptions):
		return websocket.FormatCloseMessage(websocket.ClosePolicyViolation, cause.Error())
	case errors.Is(cause, errShuttingDown):
		return websocket.FormatCloseMessage(websocket.CloseGoingAway, cause.Error())
	default:
		return websocket.FormatCloseMessage(websocket.CloseInternalServerErr, "")
	}
}
