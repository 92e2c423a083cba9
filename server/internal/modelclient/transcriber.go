package modelclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"mime/multipart"
	"net/http"
	"path"
	"strings"

	"boothnote.app/server/internal/config"
	"boothnote.app/server/internal/language"
	"boothnote.app/server/internal/model"
)

// maxHintLength keeps two names and a script prompt near the 64 tokens of max_context.
const maxHintLength = 60

// scriptPrompts select a script, because Whisper has one code for both Chinese scripts.
var scriptPrompts = map[string]string{
	"zh-Hans": "以下是简体中文的语音记录。",
	"zh-Hant": "以下是繁體中文的語音記錄。",
	"yue":     "以下係廣東話嘅語音記錄。",
}

// Transcriber is a model.Transcriber for a Whisper server.
type Transcriber struct{ *client }

// NewTranscriber returns a Transcriber that calls server.
func NewTranscriber(server config.ModelServer) *Transcriber {
	return &Transcriber{newClient(server)}
}

// Transcribe implements model.Transcriber.
func (t *Transcriber) Transcribe(ctx context.Context, speech model.Speech) (string, error) {
	spoken, ok := language.Resolve(speech.Language)
	if !ok {
		return "", fmt.Errorf("%w: language %q has no Whisper code", model.ErrRefused, speech.Language)
	}
	prompt := newSpeechPrompt(speech.SpellingHints, spoken.Tag)
	// Every field is sent, even empty: whisper.cpp 1.8.3 otherwise reuses a failed request's values.
	contentType, body, err := encodeForm(speech, map[string]string{
		"model":                     t.server.Model,
		"language":                  spoken.WhisperCode,
		"prompt":                    prompt.String(),
		"temperature":               "0",
		"response_format":           "verbose_json",
		"max_len":                   "10000",
		"max_context":               "64",
		"suppress_nst":              "true",
		"no_language_probabilities": "true",
	})
	if err != nil {
		return "", fmt.Errorf("encode transcription request: %w", err)
	}
	reply, err := t.post(ctx, "/audio/transcriptions", contentType, body)
	if err != nil {
		return "", err
	}
	segments, err := decodeSegments(reply)
	if err != nil {
		return "", err
	}
	transcript := buildTranscript(segments, prompt)
	if transcript == "" {
		return "", model.ErrNoSpeech
	}
	return transcript, nil
}

// speechPrompt is text that Whisper treats as having been said before the recording.
type speechPrompt struct {
	names        []string
	scriptPrompt string
}

func newSpeechPrompt(spellingHints []string, languageTag string) speechPrompt {
	prompt := speechPrompt{scriptPrompt: scriptPrompts[languageTag]}
	for _, hint := range spellingHints {
		if name := []rune(normalizeSpaces(hint)); len(name) > 0 {
			prompt.names = append(prompt.names, string(name[:min(len(name), maxHintLength)]))
		}
	}
	return prompt
}

// String puts the script prompt last, because the server keeps the end of a long prompt.
func (p speechPrompt) String() string {
	if len(p.names) == 0 {
		return p.scriptPrompt
	}
	return strings.TrimSpace(strings.Join(p.names, ", ") + ". " + p.scriptPrompt)
}

func encodeForm(speech model.Speech, fields map[string]string) (contentType string, body []byte, err error) {
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	for name, value := range fields {
		if err := form.WriteField(name, value); err != nil {
			return "", nil, err
		}
	}
	file, err := form.CreateFormFile("file", "recap"+path.Ext(speech.FileName))
	if err != nil {
		return "", nil, err
	}
	if _, err := file.Write(speech.Audio); err != nil {
		return "", nil, err
	}
	err = form.Close()
	return form.FormDataContentType(), buffer.Bytes(), err
}

func decodeSegments(reply response) ([]segment, error) {
	if reply.isFailure() {
		return nil, classifySpeechFailure(reply)
	}
	// Ollama serves this path with a chat model, and returns its answer as the transcript.
	if reply.contentType == "application/x-ndjson" {
		return nil, fmt.Errorf("%w: server is not a Whisper server", model.ErrRefused)
	}
	var transcription struct {
		Text     *string   `json:"text"`
		Segments []segment `json:"segments"`
	}
	if json.Unmarshal(reply.body, &transcription) != nil || transcription.Text == nil {
		return nil, fmt.Errorf("%w: response is not JSON with a text field", model.ErrInvalidOutput)
	}
	if len(transcription.Segments) > 0 {
		return transcription.Segments, nil
	}
	var segments []segment
	for line := range strings.SplitSeq(*transcription.Text, "\n") {
		segments = append(segments, segment{Text: line})
	}
	return segments, nil
}

func classifySpeechFailure(reply response) error {
	switch {
	case reply.containsText("failed to read audio"):
		return fmt.Errorf("%w: status %d; whisper.cpp needs --convert to read AAC", model.ErrInvalidInput, reply.status)
	case reply.containsText("conversion failed"), reply.status == http.StatusUnsupportedMediaType,
		reply.status == http.StatusBadRequest && !reply.containsText("language") && !reply.containsText("verbose_json"):
		return fmt.Errorf("%w: status %d", model.ErrInvalidInput, reply.status)
	default:
		return reply.newRefusalError()
	}
}
