package testenv

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

var defaultPortByScheme = map[string]string{"redis": "6379", "postgres": "5432", "postgresql": "5432"}

// Proxy forwards TCP connections to a shared server, so that one test can simulate its outage.
type Proxy struct {
	// URL is the server's URL with the proxy's address.
	URL string

	mu          sync.Mutex
	isAvailable bool
	connections []net.Conn
}

// StartProxy starts an available Proxy for the PostgreSQL or Redis server at serverURL.
func StartProxy(t *testing.T, serverURL string) *Proxy {
	t.Helper()
	proxyURL, err := url.Parse(serverURL)
	require.NoError(t, err)
	serverAddress := proxyURL.Host
	if proxyURL.Port() == "" {
		serverAddress = net.JoinHostPort(proxyURL.Hostname(), defaultPortByScheme[proxyURL.Scheme])
	}
	listener := Listen(t)
	proxyURL.Host = listener.Addr().String()
	proxy := &Proxy{URL: proxyURL.String(), isAvailable: true}
	t.Cleanup(func() { proxy.SetAvailable(false) })

	go func() {
		for {
			clientConn, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(clientConn, serverAddress)
		}
	}()
	return proxy
}

// SetAvailable closes the open connections, and decides whether new ones are forwarded or closed.
func (p *Proxy) SetAvailable(isAvailable bool) {
	p.mu.Lock()
	defer p.mu.Unlock()
	p.isAvailable = isAvailable
	for _, conn := range p.connections {
		conn.Close()
	}
	p.connections = nil
}

func (p *Proxy) forwardConnection(clientConn net.Conn, serverAddress string) {
	defer clientConn.Close()
	if !p.admitConnection(clientConn) {
		return
	}
	serverConn, err := net.Dial("tcp", serverAddress)
	if err != nil {
		return
	}
	defer serverConn.Close()
	go func() { _, _ = io.Copy(clientConn, serverConn) }()
	_, _ = io.Copy(serverConn, clientConn)
}

func (p *Proxy) admitConnection(conn net.Conn) bool {
	p.mu.Lock()
	defer p.mu.Unlock()
	p.connections = append(p.connections, conn)
	return p.isAvailable
}

// Listen opens a listener on a free loopback port until the test ends.
func Listen(t *testing.T) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener
}
