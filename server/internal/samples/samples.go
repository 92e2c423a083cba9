// Package samples embeds fictional recaps, a recording and a business card. The recaps are
// model-written and model-labelled; no native speaker reviewed them.
package samples

import (
	_ "embed"
	"encoding/json"
	"fmt"

	"boothnote.app/server/internal/extraction"
	"boothnote.app/server/internal/model"
)

//go:embed recaps.json
var recapsJSON []byte

// SpeechAudio is synthesized English speech in the phone's recording format.
//
//go:embed recap-speech.aac
var SpeechAudio []byte

// CardImage is a JPEG of a card with two voice numbers and a fax number.
//
//go:embed business-card.jpg
var CardImage []byte

// Recap is a sample recap with the extraction that is expected for it.
type Recap struct {
	ID                 string            `json:"id"`
	Language           string            `json:"language"`
	Event              string            `json:"event"`
	Booth              string            `json:"booth"`
	DurationSec        int               `json:"durationSec"`
	TranscriptOriginal string            `json:"transcriptOriginal"`
	TranscriptEnglish  string            `json:"transcriptEnglish"`
	Expected           extraction.Result `json:"expected"`
}

// LoadRecaps returns a new copy of the sample recaps.
func LoadRecaps() []Recap {
	var recaps []Recap
	if err := json.Unmarshal(recapsJSON, &recaps); err != nil {
		panic(fmt.Errorf("decode embedded recaps.json: %w", err))
	}
	return recaps
}

// GetCardFields returns what is printed on CardImage.
func GetCardFields() model.CardFields {
	return model.CardFields{
		Name:    "Ruwan Perera",
		Company: "Neeltara Gems",
		Title:   "Export Manager",
		Phones:  []string{"+94 77 555 0177", "+94 11 555 0142"},
		Email:   "ruwan@neeltara.example",
		Website: "neeltara.example",
	}
}
