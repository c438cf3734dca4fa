package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/api"
	"vaoca/server/internal/testenv"
)

// Client sends requests to one instance.
type Client struct {
	BaseURL string
	Session api.Session

	t      *testing.T
	header http.Header
}

// NewClient returns a signed-out Client.
func NewClient(t *testing.T, baseURL string) *Client {
	t.Helper()
	return &Client{BaseURL: baseURL, t: t, header: http.Header{"Content-Type": {"application/json"}}}
}

// WithHeader returns a copy of the client that also sends the given header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = c.header.Clone()
	clone.header.Set(name, value)
	return &clone
}

// WithSession returns a copy of the client that sends the session's token.
func (c *Client) WithSession(session api.Session) *Client {
	clone := c.WithHeader("Authorization", "Bearer "+session.SessionToken)
	clone.Session = session
	return clone
}

// WithTest returns a copy of the client that reports failures to a subtest.
func (c *Client) WithTest(t *testing.T) *Client {
	t.Helper()
	clone := *c
	clone.t = t
	return &clone
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.SendRequest(http.MethodGet, path, nil)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	c.t.Helper()
	return c.SendRequest(http.MethodDelete, path, nil)
}

// Post sends a POST request with a JSON body.
func (c *Client) Post(path string, body Object) Response {
	c.t.Helper()
	return c.SendRequest(http.MethodPost, path, []byte(body.EncodeJSON()))
}

// SendRequest sends body unchanged. It may be called from any goroutine.
func (c *Client) SendRequest(method, path string, body []byte) Response {
	c.t.Helper()
	response, err := c.exchangeMessages(method, path, body)
	assert.NoError(c.t, err, "%s %s", method, path)
	response.t = c.t
	return response
}

func (c *Client) exchangeMessages(method, path string, body []byte) (Response, error) {
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.BaseURL+path, bytes.NewReader(body))
	if err != nil {
		return Response{}, err
	}
	request.Header = c.header.Clone()
	httpClient := http.Client{Timeout: testenv.WaitTimeout, Transport: &http.Transport{}}
	defer httpClient.CloseIdleConnections()
	httpResponse, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer httpResponse.Body.Close()
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, WasGzipped: httpResponse.Uncompressed}
	if response.Body, err = io.ReadAll(httpResponse.Body); err != nil {
		return response, err
	}
	return response, validateResponse(request, response)
}

// Response is a response that was read whole.
type Response struct {
	Status     int
	Header     http.Header
	Body       []byte
	WasGzipped bool

	t *testing.T
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
	return r
}

// RequireJSON fails the test unless the response has expectedStatus and expectedBody.
func (r Response) RequireJSON(expectedStatus int, expectedBody Object) {
	r.t.Helper()
	require.JSONEq(r.t, expectedBody.EncodeJSON(), string(r.RequireStatus(expectedStatus).Body))
}

// RequireError fails the test unless the response is that error, and returns it.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	body := DecodeBody[api.Error](r.RequireStatus(expectedStatus))
	require.Equal(r.t, expectedCode, body.Code, body.Message)
	return body
}

// DecodeBody decodes the response's JSON body.
func DecodeBody[Body any](response Response) (body Body) {
	response.t.Helper()
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// CountByStatus returns the number of responses with each status.
func CountByStatus(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
