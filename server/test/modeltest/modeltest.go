// Package modeltest serves responses recorded from whisper.cpp, llama.cpp and Ollama. The servers ran
// untrained models, so the recordings establish the protocol and say nothing about accuracy.
package modeltest

import (
	"bytes"
	"embed"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/config"
)

//go:embed testdata
var responseFiles embed.FS

// Response is an http.Handler that sends one response.
type Response struct {
	Status      int    `json:"status"`
	ContentType string `json:"content_type"`
	Body        string `json:"body"`
}

// ServeHTTP implements http.Handler.
func (r Response) ServeHTTP(writer http.ResponseWriter, _ *http.Request) {
	writer.Header().Set("Content-Type", r.ContentType)
	writer.WriteHeader(r.Status)
	_, _ = io.WriteString(writer, r.Body)
}

// LoadResponse returns the recording in testdata/name.json.
func LoadResponse(t *testing.T, name string) Response {
	t.Helper()
	content, err := responseFiles.ReadFile("testdata/" + name + ".json")
	require.NoError(t, err)
	var response Response
	require.NoError(t, json.Unmarshal(content, &response))
	return response
}

// BuildChatResponse returns a recorded chat completion with its content replaced.
func BuildChatResponse(t *testing.T, content string) Response {
	t.Helper()
	encodedContent, err := json.Marshal(content)
	require.NoError(t, err)
	response := LoadResponse(t, "ollama-chat-text")
	response.Body = string(bytes.Replace([]byte(response.Body), []byte(`"Answer."`), encodedContent, 1))
	return response
}

// Server is a model server on a loopback port.
type Server struct {
	Config   config.ModelServer
	mutex    sync.Mutex
	requests []*http.Request
}

// StartServer answers each request with the next handler, and repeats the last one.
func StartServer(t *testing.T, handlers ...http.Handler) *Server {
	t.Helper()
	server := &Server{}
	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		recorded := request.Clone(t.Context())
		recorded.Body, request.Body = io.NopCloser(bytes.NewReader(body)), io.NopCloser(bytes.NewReader(body))
		server.mutex.Lock()
		handler := handlers[min(len(server.requests), len(handlers)-1)]
		server.requests = append(server.requests, recorded)
		server.mutex.Unlock()
		handler.ServeHTTP(writer, request)
	}))
	t.Cleanup(httpServer.Close)
	server.Config = config.ModelServer{BaseURL: httpServer.URL + "/v1", Model: "test"}
	return server
}

// GetRequests returns the requests received so far. Each body can be read once.
func (s *Server) GetRequests() []*http.Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.requests
}
