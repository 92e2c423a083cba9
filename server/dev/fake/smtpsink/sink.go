// Package smtpsink is an SMTP server that keeps the messages it receives in memory and shows them
// on an inbox page. It relays nothing.
package smtpsink

import (
	"encoding/base64"
	"fmt"
	"io"
	"net"
	"slices"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"

	"boothnote.app/server/internal/mail"
)

const loopbackHost = "127.0.0.1"

// Attachment is a file attached to a Message.
type Attachment struct {
	FileName string `json:"fileName"`
	Content  string `json:"content"`
}

// Message is a received email, decoded. From, To and ReplyTo are bare addresses.
type Message struct {
	ID   string `json:"id"`
	From string `json:"from"`
	// To lists the envelope recipients, separated by a comma and a space.
	To      string `json:"to"`
	ReplyTo string `json:"replyTo"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	// HTML has its inline images as data URLs, so that a browser can show it.
	HTML        string       `json:"html"`
	Attachments []Attachment `json:"attachments"`
	ReceivedAt  time.Time    `json:"receivedAt"`
}

// Sink is a running SMTP server on a loopback port.
type Sink struct {
	server     *smtp.Server
	listener   net.Listener
	isRefusing atomic.Bool

	mutex    sync.Mutex
	messages []Message
}

// Start listens on a free loopback port.
func Start() (*Sink, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.ParseIP(loopbackHost)})
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	sink := &Sink{listener: listener}
	sink.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{sink: sink}, nil
	}))
	// Serve returns when Close closes the listener.
	go func() { _ = sink.server.Serve(listener) }()
	return sink, nil
}

// Close stops the server and its connections.
func (s *Sink) Close() {
	// The server knows the listener only once Serve has started, so it is closed here as well.
	_ = s.server.Close()
	_ = s.listener.Close()
}

// MailConfig returns the configuration of a mail.Sender that sends to this sink.
func (s *Sink) MailConfig() mail.Config {
	return mail.Config{
		Host: loopbackHost,
		Port: s.listener.Addr().(*net.TCPAddr).Port,
		From: "Boothnote <summaries@boothnote.example>",
		TLS:  mail.TLSOff,
	}
}

// SetRefuse makes the sink answer every recipient with a permanent failure, or accept them again.
func (s *Sink) SetRefuse(isRefusing bool) {
	s.isRefusing.Store(isRefusing)
}

// ListMessages returns the received messages, newest first.
func (s *Sink) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	messages := append([]Message{}, s.messages...)
	slices.Reverse(messages)
	return messages
}

func (s *Sink) storeMessage(message Message) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	message.ID = strconv.Itoa(len(s.messages) + 1)
	s.messages = append(s.messages, message)
}

// session implements smtp.Session.
type session struct {
	sink       *Sink
	from       string
	recipients []string
}

func (s *session) Mail(from string, _ *smtp.MailOptions) error {
	s.from = from
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.sink.isRefusing.Load() {
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "Sink is set to refuse"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	envelope, err := enmime.ReadEnvelope(reader)
	if err != nil {
		return fmt.Errorf("parse message: %w", err)
	}
	message := Message{
		From:        s.from,
		To:          strings.Join(s.recipients, ", "),
		ReplyTo:     strings.Trim(envelope.GetHeader("Reply-To"), "<>"),
		Subject:     envelope.GetHeader("Subject"),
		Text:        envelope.Text,
		HTML:        envelope.HTML,
		Attachments: []Attachment{},
		ReceivedAt:  time.Now(),
	}
	for _, image := range envelope.Inlines {
		dataURL := "data:" + image.ContentType + ";base64," + base64.StdEncoding.EncodeToString(image.Content)
		message.HTML = strings.ReplaceAll(message.HTML, `src="cid:`+image.ContentID+`"`, `src="`+dataURL+`"`)
	}
	for _, part := range envelope.Attachments {
		message.Attachments = append(message.Attachments, Attachment{FileName: part.FileName, Content: string(part.Content)})
	}
	s.sink.storeMessage(message)
	return nil
}

func (s *session) Reset() {
	s.from, s.recipients = "", nil
}

func (s *session) Logout() error {
	return nil
}
