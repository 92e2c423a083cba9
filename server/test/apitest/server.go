// Package apitest runs the real server against its own PostgreSQL database and calls it over HTTP.
// Every response is validated against openapi.yaml.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"boothnote.app/server/dev/fake"
	"boothnote.app/server/dev/fake/smtpsink"
	"boothnote.app/server/internal/app"
	"boothnote.app/server/internal/config"
	"boothnote.app/server/internal/mail"
	"boothnote.app/server/internal/media"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/test/testdb"
)

// JWTSecret signs the access tokens of every test server.
const JWTSecret = "test-secret-0123456789-0123456789"

// Timeout bounds every wait. It is long because tests run on loaded machines.
const Timeout = 30 * time.Second

const pollInterval = 20 * time.Millisecond

// Option changes the wiring of one server, for example to replace a model.
type Option func(*app.Options)

// Server is one running server.
type Server struct {
	URL            string
	DatabaseURL    string
	MediaDirectory string
	Database       *postgres.Database
	SMTP           *smtpsink.Sink
	Models         *fake.Models
	// Stop shuts the server down gracefully. It also runs when the test ends.
	Stop func()

	t          *testing.T
	httpClient *http.Client
}

// StartServer starts a server with an empty database and media directory.
func StartServer(t *testing.T, options ...Option) *Server {
	t.Helper()
	return StartServerOn(t, testdb.AcquireForTest(t), t.TempDir(), options...)
}

// StartServerOn starts a server on existing storage, as a second process or after a restart.
func StartServerOn(t *testing.T, databaseURL, mediaDirectory string, options ...Option) *Server {
	t.Helper()
	database := testdb.Open(t, databaseURL)
	store, err := media.OpenStore(mediaDirectory)
	require.NoError(t, err)
	t.Cleanup(func() { _ = store.Close() })
	sink, err := smtpsink.Start()
	require.NoError(t, err)
	t.Cleanup(sink.Close)
	mailer, err := mail.NewSender(sink.MailConfig())
	require.NoError(t, err)

	models := fake.NewModels(database.Pool)
	appOptions := app.Options{
		Logger:      slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Database:    database,
		Media:       store,
		Mailer:      mailer,
		JWTSecret:   []byte(JWTSecret),
		BcryptCost:  bcrypt.MinCost,
		Transcriber: models,
		Translator:  models,
		Extractor:   models,
		CardReader:  models,
		Processing: config.Processing{
			TranscriptionConcurrency: 4,
			TranscriptionTimeout:     Timeout,
			ChatConcurrency:          4,
			ChatTimeout:              Timeout,
			VisionConcurrency:        4,
			VisionTimeout:            Timeout,
			HeartbeatInterval:        5 * time.Second,
		},
	}
	for _, option := range options {
		option(&appOptions)
	}
	application, err := app.New(appOptions)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	runResult := make(chan error, 1)
	go func() { runResult <- application.Run(ctx, listener) }()
	httpClient := newHTTPClient()
	server := &Server{
		URL:            "http://" + listener.Addr().String(),
		DatabaseURL:    databaseURL,
		MediaDirectory: mediaDirectory,
		Database:       database,
		SMTP:           sink,
		Models:         models,
		Stop: sync.OnceFunc(func() {
			httpClient.CloseIdleConnections()
			cancel()
			assert.NoError(t, <-runResult)
		}),
		t:          t,
		httpClient: httpClient,
	}
	t.Cleanup(server.Stop)
	server.NewClient().Get("/healthz").RequireStatus(http.StatusOK)
	return server
}

// WaitUntil polls condition on the test's goroutine and fails the test after Timeout.
func WaitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(Timeout)
	for !condition() {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
		time.Sleep(pollInterval)
	}
}

// ConnectTo returns a Server for one that runs in another process. Only its URL is set.
func ConnectTo(t *testing.T, serverURL string) *Server {
	httpClient := newHTTPClient()
	t.Cleanup(httpClient.CloseIdleConnections)
	return &Server{URL: serverURL, t: t, httpClient: httpClient}
}

// ForSubtest returns a view of the server whose clients report failures to t.
func (s *Server) ForSubtest(t *testing.T) *Server {
	view := *s
	view.t = t
	return &view
}

func newHTTPClient() *http.Client {
	return &http.Client{Transport: &http.Transport{ExpectContinueTimeout: Timeout}, Timeout: Timeout}
}
