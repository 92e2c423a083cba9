package test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/samples"
	"boothnote.app/server/test/apitest"
	"boothnote.app/server/test/serverprocess"
)

const killedRecapCount = 3

// stallingModelServer speaks the model servers' protocol. It never answers the first
// killedRecapCount requests of a step, so a server process can be killed in that step.
type stallingModelServer struct {
	sample samples.Recap

	mutex         sync.Mutex
	requestCounts map[api.RecapStatus]int
}

func (s *stallingModelServer) getRequestCount(step api.RecapStatus) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.requestCounts[step]
}

func (s *stallingModelServer) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	buildCompletion := func(content string) apitest.Object {
		return apitest.Object{"choices": []apitest.Object{{"finish_reason": "stop", "message": apitest.Object{"content": content}}}}
	}
	body, _ := io.ReadAll(request.Body)
	step, reply := translating, buildCompletion(s.sample.TranscriptEnglish)
	if strings.HasSuffix(request.URL.Path, "/audio/transcriptions") {
		step, reply = transcribing, apitest.Object{"text": s.sample.TranscriptOriginal}
	} else if bytes.Contains(body, []byte(`"response_format"`)) {
		step, reply = extracting, buildCompletion(sapphireReply)
	}

	s.mutex.Lock()
	s.requestCounts[step]++
	shouldStall := s.requestCounts[step] <= killedRecapCount
	s.mutex.Unlock()
	if shouldStall {
		<-request.Context().Done()
		return
	}
	_ = json.NewEncoder(writer).Encode(reply)
}

// launchServerProcess runs the production binary on the fixture's data and points the client at it.
func (f *chainFixture) launchServerProcess(binary serverprocess.Binary, modelURL string) (kill func()) {
	f.t.Helper()
	environment := append(serverprocess.BuildEnvironment(f.server.DatabaseURL, f.server.MediaDirectory), "JWT_SECRET="+apitest.JWTSecret)
	for _, prefix := range []string{"TRANSCRIPTION_", "CHAT_", "VISION_"} {
		environment = append(environment, prefix+"BASE_URL="+modelURL+"/v1", prefix+"CONCURRENCY="+strconv.Itoa(killedRecapCount))
	}
	process, err := binary.Serve(environment)
	require.NoError(f.t, err)
	kill = sync.OnceFunc(func() {
		_ = process.Command.Process.Kill()
		_ = process.Command.Wait() // Reports the SIGKILL.
	})
	f.t.Cleanup(kill)
	f.server.URL = process.URL
	return kill
}

func TestRecapsSurviveAServerKilledInEachStep(t *testing.T) {
	t.Parallel()
	binary := buildProductionBinary(t)
	models := &stallingModelServer{sample: samples.LoadRecaps()[0], requestCounts: map[api.RecapStatus]int{}}
	modelServer := httptest.NewServer(models)
	t.Cleanup(modelServer.Close)
	chain := startChain(t)
	chain.server.Stop()
	kill := chain.launchServerProcess(binary, modelServer.URL)
	var recapIDs []string
	for range killedRecapCount {
		recapIDs = append(recapIDs, chain.startRecap(nil))
	}

	for _, step := range chainSteps {
		apitest.WaitUntil(t, "every recap is "+string(step), func() bool { return models.getRequestCount(step) == killedRecapCount })
		kill()
		chain.expireLeases()
		kill = chain.launchServerProcess(binary, modelServer.URL)
	}

	for _, recapID := range recapIDs {
		chain.waitForOutcome(recapID, api.RecapStatusReady)
	}
	for _, step := range chainSteps {
		assert.Equal(t, 2*killedRecapCount, models.getRequestCount(step), "%s: one killed and one finished request per recap", step)
	}
	page := chain.PullAll()
	assert.Len(t, page.Highlights, 2*killedRecapCount)
	assert.Len(t, page.ActionItems, killedRecapCount)
}
