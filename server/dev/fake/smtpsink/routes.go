package smtpsink

import (
	_ "embed"
	"encoding/json"
	"html/template"
	"io"
	"log/slog"
	"mime"
	"net/http"
	"slices"
)

//go:embed inbox.html
var inboxSource string

var inboxTemplate = template.Must(template.New("inbox").Parse(inboxSource))

type sinkMode struct {
	Refuse bool `json:"refuse"`
}

// RegisterRoutes adds /dev/smtp and the routes under /dev/inbox to mux.
func (s *Sink) RegisterRoutes(mux *http.ServeMux) {
	mux.HandleFunc("GET /dev/smtp", s.serveMode)
	mux.HandleFunc("PUT /dev/smtp", s.updateMode)
	mux.HandleFunc("GET /dev/inbox", s.serveInbox)
	mux.HandleFunc("GET /dev/inbox/messages", s.serveMessages)
	mux.HandleFunc("GET /dev/inbox/messages/{id}/html", s.serveHTML)
	mux.HandleFunc("GET /dev/inbox/messages/{id}/attachments/{fileName}", s.serveAttachment)
}

func (s *Sink) serveMode(writer http.ResponseWriter, _ *http.Request) {
	writeJSON(writer, sinkMode{Refuse: s.isRefusing.Load()})
}

func (s *Sink) updateMode(writer http.ResponseWriter, request *http.Request) {
	var mode sinkMode
	if err := json.NewDecoder(request.Body).Decode(&mode); err != nil {
		http.Error(writer, `expected a body of the form {"refuse": true}`, http.StatusBadRequest)
		return
	}
	s.SetRefuse(mode.Refuse)
	writeJSON(writer, mode)
}

func (s *Sink) serveMessages(writer http.ResponseWriter, _ *http.Request) {
	writeJSON(writer, s.ListMessages())
}

// serveInbox shows the message of the "id" query parameter, or the newest one.
func (s *Sink) serveInbox(writer http.ResponseWriter, request *http.Request) {
	messages := s.ListMessages()
	selected, isFound := s.findMessage(request.URL.Query().Get("id"))
	if !isFound && len(messages) > 0 {
		selected = messages[0]
	}
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	logWriteError(inboxTemplate.Execute(writer, map[string]any{"Messages": messages, "Selected": selected}))
}

func (s *Sink) serveHTML(writer http.ResponseWriter, request *http.Request) {
	message, isFound := s.findMessage(request.PathValue("id"))
	if !isFound {
		http.NotFound(writer, request)
		return
	}
	// Like a mail client, the browser runs no script of the message and loads nothing remote.
	writer.Header().Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; img-src data:")
	writeText(writer, "text/html; charset=utf-8", message.HTML)
}

func (s *Sink) serveAttachment(writer http.ResponseWriter, request *http.Request) {
	message, _ := s.findMessage(request.PathValue("id"))
	fileName := request.PathValue("fileName")
	index := slices.IndexFunc(message.Attachments, func(attachment Attachment) bool { return attachment.FileName == fileName })
	if index < 0 {
		http.NotFound(writer, request)
		return
	}
	writer.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
	writeText(writer, "application/octet-stream", message.Attachments[index].Content)
}

func (s *Sink) findMessage(id string) (Message, bool) {
	for _, message := range s.ListMessages() {
		if message.ID == id {
			return message, true
		}
	}
	return Message{}, false
}

func writeJSON(writer http.ResponseWriter, body any) {
	writer.Header().Set("Content-Type", "application/json")
	logWriteError(json.NewEncoder(writer).Encode(body))
}

func writeText(writer http.ResponseWriter, contentType, body string) {
	writer.Header().Set("Content-Type", contentType)
	_, err := io.WriteString(writer, body)
	logWriteError(err)
}

func logWriteError(err error) {
	if err != nil {
		slog.Warn("write inbox response", "error", err)
	}
}
