// Package fake stands in for the speech, text and vision models in development and tests. It
// answers from the sample recaps and never listens to the audio or looks at the image.
package fake

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/samples"
)

// Mode selects how one fake model answers.
type Mode string

const (
	// ModeNormal answers at once.
	ModeNormal Mode = "normal"
	// ModeSlow answers after slowDelay, or as soon as the mode is changed.
	ModeSlow Mode = "slow"
	// ModeRefuse fails with model.ErrRefused.
	ModeRefuse Mode = "refuse"
	// ModeNoSpeech makes the transcriber fail with model.ErrNoSpeech.
	ModeNoSpeech Mode = "noSpeech"
	// ModeInvalidJSONOnce makes the extractor return truncated JSON, then return to ModeNormal.
	ModeInvalidJSONOnce Mode = "invalidJsonOnce"
	// ModeUnverifiedPrice makes the extractor add a price that the transcript does not state.
	ModeUnverifiedPrice Mode = "unverifiedPrice"
)

const (
	slowDelay        = 15 * time.Second
	modePollInterval = 50 * time.Millisecond
)

// Modes holds the mode of each fake model.
type Modes struct {
	Transcriber Mode `json:"transcriber"`
	Translator  Mode `json:"translator"`
	Extractor   Mode `json:"extractor"`
	CardReader  Mode `json:"cardReader"`
}

// Models implements model.Transcriber, Translator, Extractor and CardReader.
type Models struct {
	pool    *pgxpool.Pool
	samples []samples.Recap

	mutex sync.Mutex
	modes Modes
}

// NewModels returns fakes in ModeNormal. The transcriber reads pool to choose a sample.
func NewModels(pool *pgxpool.Pool) *Models {
	return &Models{
		pool:    pool,
		samples: samples.LoadRecaps(),
		modes:   Modes{ModeNormal, ModeNormal, ModeNormal, ModeNormal},
	}
}

// GetModes returns the current modes.
func (m *Models) GetModes() Modes {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.modes
}

// SetModes changes the modes that are not empty in change.
func (m *Models) SetModes(change Modes) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.modes = Modes{
		Transcriber: cmp.Or(change.Transcriber, m.modes.Transcriber),
		Translator:  cmp.Or(change.Translator, m.modes.Translator),
		Extractor:   cmp.Or(change.Extractor, m.modes.Extractor),
		CardReader:  cmp.Or(change.CardReader, m.modes.CardReader),
	}
}

// ReadCard returns the fields of the sample card.
func (m *Models) ReadCard(ctx context.Context, _ []byte) (model.CardFields, error) {
	if _, err := applyMode(ctx, func() Mode { return m.GetModes().CardReader }); err != nil {
		return model.CardFields{}, err
	}
	return samples.GetCardFields(), nil
}

// applyMode performs the delay of ModeSlow and the failure of ModeRefuse, and returns the mode
// that is set afterwards.
func applyMode(ctx context.Context, getMode func() Mode) (Mode, error) {
	for deadline := time.Now().Add(slowDelay); getMode() == ModeSlow && time.Now().Before(deadline); {
		select {
		case <-ctx.Done():
			return "", ctx.Err()
		case <-time.After(modePollInterval):
		}
	}
	mode := getMode()
	if mode == ModeRefuse {
		return "", model.ErrRefused
	}
	return mode, nil
}

func validateMode(field string, mode Mode, extraModes ...Mode) error {
	supportedModes := append([]Mode{ModeNormal, ModeSlow, ModeRefuse}, extraModes...)
	if mode != "" && !slices.Contains(supportedModes, mode) {
		return fmt.Errorf("%s is %q, expected one of %v", field, mode, supportedModes)
	}
	return nil
}
