// Package model defines what the server needs from speech, text and vision models. Production
// passes in the clients of package modelclient; dev and tests pass in fakes.
package model

import (
	"context"
	"errors"
)

// An implementation wraps one of these errors to classify a failure. A deadline is reported as
// context.DeadlineExceeded. No error text contains model output or user text, so it can be logged.
var (
	// ErrNoSpeech reports audio in which the model found no speech.
	ErrNoSpeech = errors.New("audio contains no speech")
	// ErrInvalidInput reports audio or an image that cannot be decoded.
	ErrInvalidInput = errors.New("input cannot be decoded")
	// ErrUnavailable reports a model server that stayed unreachable or overloaded through all retries.
	ErrUnavailable = errors.New("model server is unavailable")
	// ErrRefused reports a request that the model server rejected permanently.
	ErrRefused = errors.New("model server refused the request")
	// ErrInvalidOutput reports an empty, truncated or malformed reply. The caller retries it once.
	ErrInvalidOutput = errors.New("model output is invalid")
)

// Speech is one recording to transcribe.
type Speech struct {
	Audio []byte
	// FileName is the media key; its extension names the container.
	FileName string
	// Language is a supported BCP-47 tag.
	Language string
	// SpellingHints are proper names that the speaker may say, such as the vendor and the event.
	SpellingHints []string
}

// Transcriber returns the text of a recording in its spoken language.
type Transcriber interface {
	Transcribe(ctx context.Context, speech Speech) (string, error)
}

// Translator returns the English text of a transcript in the given BCP-47 language.
type Translator interface {
	Translate(ctx context.Context, transcript, language string) (string, error)
}

// Extractor returns the model's reply for an English transcript, unparsed. Package extraction
// parses and validates it.
type Extractor interface {
	Extract(ctx context.Context, transcriptEnglish string) (string, error)
}

// CardFields is the text printed on a business card. An unreadable field is empty.
type CardFields struct {
	Name    string
	Company string
	Title   string
	// Phones holds the voice numbers as printed, without fax numbers.
	Phones  []string
	Email   string
	Website string
}

// CardReader reads a business card from a JPEG or PNG image.
type CardReader interface {
	ReadCard(ctx context.Context, image []byte) (CardFields, error)
}
