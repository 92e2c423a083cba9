package modelclient_test

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/modelclient"
	"boothnote.app/server/internal/samples"
	"boothnote.app/server/test/modeltest"
)

const (
	recordedEnglish = "The vendor from Jaipur sells sapphires and offered us some tanzanite at 28 dollars per carat."
	recordedHindi   = "नीलम की कीमत 28 डॉलर प्रति कैरेट है और न्यूनतम ऑर्डर पचास कैरेट है।"
)

func transcribeWithServer(t *testing.T, server *modeltest.Server, language string, hints ...string) (string, error) {
	t.Helper()
	transcriber := modelclient.NewTranscriber(server.Config)
	transcriber.SetMinRetryDelay(10 * time.Microsecond)
	return transcriber.Transcribe(t.Context(), model.Speech{
		Audio: []byte("audio"), FileName: "id.aac", Language: language, SpellingHints: hints,
	})
}

func startSegmentServer(t *testing.T, texts ...string) *modeltest.Server {
	t.Helper()
	var segments []map[string]string
	for _, text := range texts {
		segments = append(segments, map[string]string{"text": " " + text})
	}
	body, err := json.Marshal(map[string]any{"text": strings.Join(texts, "\n"), "segments": segments})
	require.NoError(t, err)
	return modeltest.StartServer(t, modeltest.Response{Status: http.StatusOK, Body: string(body)})
}

func TestATranscriptionRequestHasEveryField(t *testing.T) {
	server := startSegmentServer(t, "Hello.")

	_, err := transcribeWithServer(t, server, "hi")

	require.NoError(t, err)
	request := server.GetRequests()[0]
	file, header, err := request.FormFile("file")
	require.NoError(t, err)
	audio, err := io.ReadAll(file)
	require.NoError(t, err)
	assert.Equal(t, []string{"/v1/audio/transcriptions", "recap.aac", "audio"}, []string{request.URL.Path, header.Filename, string(audio)})
	assert.Equal(t, map[string][]string{
		"model": {"test"}, "language": {"hi"}, "prompt": {""}, "temperature": {"0"}, "response_format": {"verbose_json"},
		"max_len": {"10000"}, "max_context": {"64"}, "suppress_nst": {"true"}, "no_language_probabilities": {"true"},
	}, request.MultipartForm.Value)
}

func TestALanguageTagIsSentAsItsWhisperCode(t *testing.T) {
	for tag, expected := range map[string]string{"zh-CN": "zh", "pt-BR": "pt", "nb": "no", "fil": "tl", "EN": "en", "yue": "yue"} {
		server := startSegmentServer(t, "Hello.")

		_, err := transcribeWithServer(t, server, tag)

		require.NoError(t, err)
		assert.Equal(t, expected, server.GetRequests()[0].FormValue("language"))
	}
}

func TestAnUnknownLanguageIsRefusedWithoutARequest(t *testing.T) {
	server := startSegmentServer(t, "Hello.")

	_, err := transcribeWithServer(t, server, "tlh")

	require.ErrorIs(t, err, model.ErrRefused)
	assert.Empty(t, server.GetRequests())
}

func TestThePromptHasTheNamesAndTheChineseScript(t *testing.T) {
	server := startSegmentServer(t, "Hello.")

	_, err := transcribeWithServer(t, server, "zh-TW", "Yuehe\nSilver", " ", "HK Fair")

	require.NoError(t, err)
	assert.Equal(t, "Yuehe Silver, HK Fair. 以下是繁體中文的語音記錄。", server.GetRequests()[0].FormValue("prompt"))
}

func TestARecordedTranscriptionIsOneLineWithWholeWords(t *testing.T) {
	for name, expected := range map[string]string{
		"whispercpp-verbose-json-recommended-request": recordedHindi,
		"whispercpp-verbose-json-hindi-split":         recordedHindi,
		"whispercpp-verbose-json-60-byte-split":       recordedEnglish,
		"whispercpp-json-m4a":                         recordedEnglish,
	} {
		actual, err := transcribeWithServer(t, modeltest.StartServer(t, modeltest.LoadResponse(t, name)), "hi")

		require.NoError(t, err, name)
		assert.Equal(t, expected, actual, name)
	}
}

func TestARecordedTranscriptionFailureIsClassified(t *testing.T) {
	for name, expected := range map[string]error{
		"whispercpp-error-200-invalid-audio":       model.ErrInvalidInput,
		"whispercpp-error-200-m4a-without-convert": model.ErrInvalidInput,
		"whispercpp-error-200-missing-file":        model.ErrRefused,
		"whispercpp-verbose-json-unknown-language": model.ErrRefused,
		"whispercpp-unknown-path":                  model.ErrRefused,
		"llamacpp-transcription-text-only-model":   model.ErrRefused,
		"ollama-transcription-text-only-model":     model.ErrRefused,
		"whispercpp-verbose-json-no-segments":      model.ErrNoSpeech,
		"whispercpp-json-empty-text":               model.ErrNoSpeech,
		"llamacpp-health":                          model.ErrInvalidOutput,
	} {
		_, err := transcribeWithServer(t, modeltest.StartServer(t, modeltest.LoadResponse(t, name)), "en")

		assert.ErrorIs(t, err, expected, name)
	}
}

func TestInventedTextIsRemovedAroundSpeech(t *testing.T) {
	for name, segments := range map[string][]string{
		"subtitle credits":    {"THANKS for watching!", "It is 28.", "Untertitel im Auftrag des ZDF, 2020", "Sous-titrage ST' 501"},
		"sound label":         {"[BLANK_AUDIO]", "It is 28.", "(music)"},
		"prompt echo":         {"It is 28.", "Neeltara Gems, HK Fair."},
		"segment loop":        {"It is 28.", "It is 28.", "it is 28"},
		"loop inside segment": {strings.Repeat("It is 28. ", 30)},
		"control character":   {"It is\x0028."},
	} {
		actual, err := transcribeWithServer(t, startSegmentServer(t, segments...), "en", "Neeltara Gems", "HK Fair")

		require.NoError(t, err, name)
		assert.Equal(t, "It is 28.", actual, name)
	}
}

func TestALoopOfSeveralSegmentsIsCollapsed(t *testing.T) {
	actual, err := transcribeWithServer(t, startSegmentServer(t, "A.", "B.", "A.", "B.", "A.", "B.", "C."), "en")

	require.NoError(t, err)
	assert.Equal(t, "A. B. C.", actual)
}

func TestRealSpeechIsNeverRemoved(t *testing.T) {
	speeches := [][]string{
		{"Neeltara Gems.", "They sell sapphire."},
		{"It is 28.", "It is 28.", "Thank you."},
		{"She said thanks for watching the demo."},
		{"No, no, no, no, it is 100000000000000 dong, call 18888888888888."},
		{"2020"},
	}
	for _, recap := range samples.LoadRecaps() {
		speeches = append(speeches, strings.Split(recap.TranscriptOriginal, " "), []string{recap.TranscriptOriginal})
	}
	for _, segments := range speeches {
		actual, err := transcribeWithServer(t, startSegmentServer(t, segments...), "en", "Neeltara Gems")

		require.NoError(t, err)
		assert.Equal(t, strings.Join(segments, " "), actual)
	}
}

func TestNumbersOfAdjacentSegmentsStaySeparate(t *testing.T) {
	server := modeltest.StartServer(t, modeltest.Response{
		Status: http.StatusOK, Body: `{"text":"","segments":[{"text":"单价28"},{"text":"50个起订,样品3."},{"text":"5天到"}]}`,
	})

	actual, err := transcribeWithServer(t, server, "zh")

	require.NoError(t, err)
	assert.Equal(t, "单价28 50个起订,样品3. 5天到", actual)
}

func TestOnlyInventedTextIsNoSpeech(t *testing.T) {
	for _, segments := range [][]string{{"you"}, {"Thank you.", "Thank you."}, {"..."}, {"Продолжение следует..."}, {"以下是简体中文的语音记录"}} {
		_, err := transcribeWithServer(t, startSegmentServer(t, segments...), "zh", "Yuehe")

		assert.ErrorIs(t, err, model.ErrNoSpeech, segments)
	}
}

func TestAnEchoOfASingleNameAloneIsNoSpeech(t *testing.T) {
	_, err := transcribeWithServer(t, startSegmentServer(t, "Neeltara Gems."), "en", "Neeltara Gems")

	assert.ErrorIs(t, err, model.ErrNoSpeech)
}

func TestASegmentIsSilenceOnlyIfBothScoresSaySo(t *testing.T) {
	server := modeltest.StartServer(t, modeltest.Response{Status: http.StatusOK, Body: `{"text":"","duration":"7.5","segments":[
		{"text":" A.","no_speech_prob":0.9,"avg_logprob":-0.2},
		{"text":" B.","no_speech_prob":0.9,"avg_logprob":-1.5},
		{"text":" C.","no_speech_prob":null,"avg_logprob":-1.5}]}`})

	actual, err := transcribeWithServer(t, server, "en")

	require.NoError(t, err)
	assert.Equal(t, "A. C.", actual)
}
