// Package production tests the production binary as an operator runs it.
package production

import (
	"context"
	"log"
	"net/http"
	"os"
	"os/exec"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/notification"
	"boothnote.app/server/test/apitest"
	"boothnote.app/server/test/serverprocess"
	"boothnote.app/server/test/testdb"
)

var binary serverprocess.Binary

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "boothnote-binary")
	if err != nil {
		log.Fatal(err)
	}
	if binary, err = serverprocess.Build(context.Background(), outputDirectory); err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(outputDirectory)
	m.Run()
}

func createEnvironment(t *testing.T) []string {
	t.Helper()
	return serverprocess.BuildEnvironment(testdb.LimitPool(testdb.CreateForTest(t)), t.TempDir())
}

func createMigratedEnvironment(t *testing.T) []string {
	t.Helper()
	environment := createEnvironment(t)
	output, err := binary.Run(t.Context(), environment, "migrate")
	require.NoError(t, err, output)
	return environment
}

func startProcess(t *testing.T, environment []string) (*serverprocess.Process, *apitest.Server) {
	t.Helper()
	process, err := binary.Serve(environment)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, process.Stop()) })
	return process, apitest.ConnectTo(t, process.URL)
}

// startTwoProcesses returns one session's client on each of two processes.
func startTwoProcesses(t *testing.T) (first, second *apitest.Client) {
	t.Helper()
	environment := createMigratedEnvironment(t)
	_, firstServer := startProcess(t, environment)
	_, secondServer := startProcess(t, environment)
	first = firstServer.SignUp()
	return first, secondServer.NewSessionClient(first.Session)
}

func TestChangeThroughOneProcessReachesSocketOnAnother(t *testing.T) {
	t.Parallel()
	first, second := startTwoProcesses(t)
	socket := second.OpenSocket()

	// Each round needs a message of its own; at most one can come from the listener's first connect.
	for range 3 {
		first.CreateRecap(nil)
		assert.Equal(t, "changed", socket.ReadType())
	}
}

func TestAccountDeletionThroughOneProcessClosesSocketOnAnother(t *testing.T) {
	t.Parallel()
	first, second := startTwoProcesses(t)
	socket := second.OpenSocket()

	first.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, notification.CloseUnauthorized, socket.ReadCloseCode())
}

func TestSIGTERMClosesSocketsAndExitsWithStatusZero(t *testing.T) {
	t.Parallel()
	process, server := startProcess(t, createMigratedEnvironment(t))
	socket := server.SignUp().OpenSocket()

	require.NoError(t, process.Stop())

	assert.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode())
}

func TestServeNamesEveryMissingVariable(t *testing.T) {
	t.Parallel()
	output, err := binary.Run(t.Context(), []string{}, "serve")

	require.Error(t, err)
	assert.Equal(t, "boothnote: missing environment variables: DATABASE_URL, MEDIA_DIRECTORY, JWT_SECRET, SMTP_HOST, SMTP_FROM, "+
		"TRANSCRIPTION_BASE_URL, TRANSCRIPTION_MODEL, CHAT_BASE_URL, CHAT_MODEL, VISION_BASE_URL, VISION_MODEL\n", output)
}

func TestServeNamesDatabaseURLWhenPostgreSQLIsUnreachable(t *testing.T) {
	t.Parallel()
	emptySocketDirectory := t.TempDir()
	environment := serverprocess.BuildEnvironment("postgres:///boothnote?host="+emptySocketDirectory, t.TempDir())

	output, err := binary.Run(t.Context(), environment, "serve")

	require.Error(t, err)
	assert.Contains(t, output, "cannot connect to PostgreSQL; start it or correct DATABASE_URL")
}

func TestServeRefusesOutdatedSchema(t *testing.T) {
	t.Parallel()
	output, err := binary.Run(t.Context(), createEnvironment(t), "serve")

	require.Error(t, err)
	assert.Contains(t, output, "run `boothnote migrate`")
}

func TestConcurrentMigrationsAllSucceed(t *testing.T) {
	t.Parallel()
	environment := createEnvironment(t)
	const processCount = 3
	results := make(chan error)

	for range processCount {
		go func() {
			_, err := binary.Run(t.Context(), environment, "migrate")
			results <- err
		}()
	}

	for range processCount {
		assert.NoError(t, <-results)
	}
}

func TestBinaryLinksNoDevOrTestPackage(t *testing.T) {
	t.Parallel()
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", serverprocess.Package).Output()
	require.NoError(t, err)

	require.Contains(t, strings.Fields(string(output)), "boothnote.app/server/internal/app")
	assert.NotRegexp(t, `boothnote\.app/server/(dev|test|benchmark)\b`, string(output))
}
