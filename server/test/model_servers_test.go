package test

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"os/exec"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/samples"
	"boothnote.app/server/test/modeltest"
	"boothnote.app/server/test/serverprocess"
)

const (
	recordedTranscript  = "नीलम की कीमत 28 डॉलर प्रति कैरेट है और न्यूनतम ऑर्डर पचास कैरेट है।"
	recordedTranslation = "The sapphire costs 28 dollars per carat, and the minimum order is fifty carats."
)

func buildProductionBinary(t *testing.T) serverprocess.Binary {
	t.Helper()
	binary, err := serverprocess.Build(t.Context(), t.TempDir())
	require.NoError(t, err)
	return binary
}

// startRecordedModelServer returns the URL of a server that transcribes one request at a time, as
// whisper.cpp does, after answering the first unavailableCount with 503.
func startRecordedModelServer(t *testing.T, unavailableCount int) string {
	t.Helper()
	loading := modeltest.LoadResponse(t, "llamacpp-error-503-loading")
	transcription := modeltest.LoadResponse(t, "whispercpp-verbose-json-recommended-request")
	repliesByRequestText := map[string]modeltest.Response{
		"from Hindi":  modeltest.BuildChatResponse(t, recordedTranslation),
		"from German": modeltest.BuildChatResponse(t, "The pump costs 1,250 euros, the valve 2.50 euros."),
		`"name":"recap"`: modeltest.BuildChatResponse(t, `{"highlights":[{"kind":"price","text":"Sapphire","amount":28,
			"currency":"USD","unit":"carat"}],"actions":[],"vendorName":null}`),
		"data:image/jpeg;base64,": modeltest.BuildChatResponse(t, `{"name":"Ruwan Perera","company":"Neeltara Gems",
			"title":null,"fax":"+94 11 555 0199","phone":"Mobile +94 77 555 0177; Tel +94 11 555 0142; Fax +94 11 555 0199",
			"email":"ruwan@neeltara.example","website":null}`),
	}

	var speechMutex sync.Mutex
	router := http.NewServeMux()
	router.HandleFunc("POST /v1/audio/transcriptions", func(writer http.ResponseWriter, request *http.Request) {
		speechMutex.Lock()
		defer speechMutex.Unlock()
		body, _ := io.ReadAll(request.Body)
		assert.True(t, bytes.Contains(body, samples.SpeechAudio), "request lacks the uploaded audio")
		if unavailableCount--; unavailableCount >= 0 {
			loading.ServeHTTP(writer, request)
			return
		}
		transcription.ServeHTTP(writer, request)
	})
	router.HandleFunc("POST /v1/chat/completions", func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		for text, reply := range repliesByRequestText {
			if bytes.Contains(body, []byte(text)) {
				reply.ServeHTTP(writer, request)
			}
		}
	})
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	return server.URL
}

func startProductionChain(t *testing.T, binary serverprocess.Binary, modelURL string) *chainFixture {
	t.Helper()
	chain := startChain(t)
	chain.server.Stop()
	chain.launchServerProcess(binary, modelURL)
	return chain
}

// runModelCommand sets only the variables of the given prefixes, so the command has no database.
func runModelCommand(t *testing.T, binary serverprocess.Binary, name, modelURL string, prefixes ...string) (string, error) {
	t.Helper()
	command := exec.CommandContext(t.Context(), string(binary), name)
	for _, prefix := range prefixes {
		command.Env = append(command.Env, prefix+"BASE_URL="+modelURL+"/v1", prefix+"MODEL=test")
	}
	output, err := command.CombinedOutput()
	return string(output), err
}

func TestProductionBinaryWithRecordedModelServers(t *testing.T) {
	t.Parallel()
	binary := buildProductionBinary(t)

	t.Run("a recording becomes ready with a verified price", func(t *testing.T) {
		t.Parallel()
		chain := startProductionChain(t, binary, startRecordedModelServer(t, 0))

		actual := chain.processRecap(nil)

		assert.Equal(t, new(recordedTranscript), actual.TranscriptOriginal)
		assert.Equal(t, new(recordedTranslation), actual.TranscriptEnglish)
		highlights, _ := chain.listItems(actual.ID)
		require.Len(t, highlights, 1)
		assert.Equal(t, new("28 dollars per carat"), highlights[0].SourceQuote)
	})

	t.Run("a card image becomes ready without its fax number", func(t *testing.T) {
		t.Parallel()
		chain := startProductionChain(t, binary, startRecordedModelServer(t, 0))

		actual := chain.waitForCard(chain.startCard(nil), api.CardStatusReady)

		assert.Equal(t, new("+94 77 555 0177; +94 11 555 0142"), actual.Phone)
	})

	t.Run("35 recaps at once finish behind a speech server that is restarting", func(t *testing.T) {
		t.Parallel()
		const recapCount, unavailableCount = 35, 9
		chain := startProductionChain(t, binary, startRecordedModelServer(t, unavailableCount))
		var recapIDs []string
		for range recapCount {
			recapIDs = append(recapIDs, chain.uploadRecap(nil))
		}

		for _, recapID := range recapIDs {
			chain.requestProcessing(recapID)
		}

		for _, recapID := range recapIDs {
			chain.waitForOutcome(recapID, api.RecapStatusReady)
		}
		assert.Len(t, chain.PullAll().Highlights, recapCount)
	})

	t.Run("check-models passes for servers that work", func(t *testing.T) {
		t.Parallel()

		actual, err := runModelCommand(t, binary, "check-models", startRecordedModelServer(t, 0), "TRANSCRIPTION_", "CHAT_", "VISION_")

		require.NoError(t, err, actual)
		assert.Regexp(t, `^speech +ok.*\ntranslation +ok.*\nextraction +ok.*\nvision +ok.*\n$`, actual)
	})

	t.Run("check-models names a server that is down and checks the others", func(t *testing.T) {
		t.Parallel()

		actual, err := runModelCommand(t, binary, "check-models", startRecordedModelServer(t, 1), "TRANSCRIPTION_", "CHAT_", "VISION_")

		require.EqualError(t, err, "exit status 1")
		assert.Regexp(t, `(?s)^speech +FAILED.*status 503.*vision +ok.*failed checks: speech\n$`, actual)
	})

	t.Run("evaluate needs only the text model", func(t *testing.T) {
		t.Parallel()

		actual, err := runModelCommand(t, binary, "evaluate", startRecordedModelServer(t, 0), "CHAT_")

		require.NoError(t, err, actual)
		assert.Regexp(t, `Price +4.2% \(1/24\) +2.9% \(1/34\)`, actual)
	})
}
