package apitest

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/apperror"
)

// Password is the password of every account that SignUp creates.
const Password = "correct horse battery"

// Object is a JSON object in a request.
type Object = map[string]any

// Client calls one server as one user.
type Client struct {
	// Session is zero for a client that is not signed in.
	Session api.Session
	// Header is added to every request.
	Header http.Header

	server *Server
	t      *testing.T
}

// Response is a response that conforms to openapi.yaml.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t *testing.T
}

// NewClient returns a client without a session.
func (s *Server) NewClient() *Client {
	return &Client{Header: http.Header{}, server: s, t: s.t}
}

// NewSessionClient returns a client that uses an existing session.
func (s *Server) NewSessionClient(session api.Session) *Client {
	client := s.NewClient()
	client.Session = session
	return client
}

// SignUp creates an account with a unique email and returns its client.
func (s *Server) SignUp() *Client {
	s.t.Helper()
	email := strings.ToLower(rand.Text()) + "@example.com"
	response := s.NewClient().Post("/auth/sign-up", Object{"email": email, "password": Password})
	return s.NewSessionClient(Decode[api.Session](response, http.StatusOK))
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request; see Send for body.
func (c *Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Send sends a request. A []byte or io.Reader body is sent as it is, and any other as JSON.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.server.URL+path, encodeBody(c.t, body))
	require.NoError(c.t, err)
	request.Header = c.Header.Clone()
	if c.Session.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.Session.AccessToken)
	}
	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: c.t}
	require.NoError(c.t, validateResponse(request, response), "%s %s does not conform to openapi.yaml", method, path)
	return response
}

func encodeBody(t *testing.T, body any) io.Reader {
	t.Helper()
	switch typed := body.(type) {
	case nil:
		return nil
	case io.Reader:
		return typed
	case []byte:
		return bytes.NewReader(typed)
	default:
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		return bytes.NewReader(encoded)
	}
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %.500s", r.Body)
}

// RequireError fails the test unless the response is the expected failure, which it returns.
func (r Response) RequireError(expectedStatus int, expectedCode apperror.Code) api.Error {
	r.t.Helper()
	failure := Decode[api.Error](r, expectedStatus)
	require.Equal(r.t, string(expectedCode), failure.Code, failure.Message)
	return failure
}

// Decode requires the expected status and returns the decoded JSON body.
func Decode[T any](response Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var decoded T
	require.NoError(response.t, json.Unmarshal(response.Body, &decoded))
	return decoded
}
