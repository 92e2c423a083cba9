package fake

import (
	"encoding/json"
	"errors"
	"net/http"
)

// RegisterRoutes adds GET and PUT /dev/fakes, which read and change the modes.
func (m *Models) RegisterRoutes(mux *http.ServeMux) {
	mux.HandleFunc("GET /dev/fakes", m.handleGetModes)
	mux.HandleFunc("PUT /dev/fakes", m.handlePutModes)
}

func (m *Models) handleGetModes(writer http.ResponseWriter, _ *http.Request) {
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(m.GetModes()) // Fails only when the client has disconnected.
}

func (m *Models) handlePutModes(writer http.ResponseWriter, request *http.Request) {
	var change Modes
	decoder := json.NewDecoder(request.Body)
	decoder.DisallowUnknownFields()
	decodeErr := decoder.Decode(&change)
	err := errors.Join(
		decodeErr,
		validateMode("transcriber", change.Transcriber, ModeNoSpeech),
		validateMode("translator", change.Translator),
		validateMode("extractor", change.Extractor, ModeInvalidJSONOnce, ModeUnverifiedPrice),
		validateMode("cardReader", change.CardReader),
	)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	m.SetModes(change)
	m.handleGetModes(writer, request)
}
