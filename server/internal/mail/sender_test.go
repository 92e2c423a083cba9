package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/dev/fake/smtpsink"
	"boothnote.app/server/internal/mail"
)

// sendToSink sends message to a new sink, which offers no TLS.
func sendToSink(t *testing.T, tlsMode mail.TLSMode, message mail.Message) ([]smtpsink.Message, error) {
	t.Helper()
	sink, err := smtpsink.Start()
	require.NoError(t, err)
	t.Cleanup(sink.Close)
	config := sink.MailConfig()
	config.TLS = tlsMode
	sender, err := mail.NewSender(config)
	require.NoError(t, err)
	err = sender.Send(t.Context(), message)
	return sink.ListMessages(), err
}

func TestNothingIsSentWithoutTLSUnlessItIsOff(t *testing.T) {
	for _, tlsMode := range []mail.TLSMode{mail.TLSStartTLS, mail.TLSImplicit} {
		messages, err := sendToSink(t, tlsMode, mail.Message{To: "mei@example.com", Text: "Text"})

		require.ErrorContains(t, err, "TLS")
		assert.Empty(t, messages)
	}
}

func TestLineBreaksInASubjectBecomeSpaces(t *testing.T) {
	messages, err := sendToSink(t, mail.TLSOff, mail.Message{To: "mei@example.com", Subject: "Expo\r\nReply-To: lin@example.com", Text: "Text"})

	require.NoError(t, err)
	assert.Equal(t, "Expo Reply-To: lin@example.com", messages[0].Subject)
	assert.Empty(t, messages[0].ReplyTo)
}

func TestLayoutLogoIsEmbeddedInTheMessage(t *testing.T) {
	html, err := mail.MustParseLayout(`{{define "label"}}a{{end}}{{define "content"}}b{{end}}{{define "footer"}}c{{end}}`).Render(nil)
	require.NoError(t, err)

	messages, err := sendToSink(t, mail.TLSOff, mail.Message{To: "mei@example.com", Text: "Text", HTML: html})

	require.NoError(t, err)
	assert.Contains(t, messages[0].HTML, `<img src="data:image/png;base64,`)
}

func TestInvalidConfigurationNamesItsVariable(t *testing.T) {
	for variable, config := range map[string]mail.Config{
		"SMTP_FROM": {Host: "smtp.example.com", Port: 587, From: "Boothnote", TLS: mail.TLSStartTLS},
		"SMTP_TLS":  {Host: "smtp.example.com", Port: 587, From: "a@example.com", TLS: "optional"},
		"SMTP_PORT": {Host: "smtp.example.com", Port: 70000, From: "a@example.com", TLS: mail.TLSStartTLS},
	} {
		_, err := mail.NewSender(config)

		assert.ErrorContains(t, err, variable)
	}
}
