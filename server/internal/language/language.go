// Package language lists the supported recording languages.
package language

import (
	_ "embed"
	"encoding/json"
	"strings"
)

// English is the tag of the default language.
const English = "en"

// maxTagLength bounds Resolve, whose work grows with the square of the tag's length.
const maxTagLength = 100

// Language is one supported recording language.
type Language struct {
	// Tag is the canonical BCP-47 tag.
	Tag           string   `json:"tag"`
	WhisperCode   string   `json:"whisperCode"`
	EnglishName   string   `json:"englishName"`
	IsRightToLeft bool     `json:"isRightToLeft"`
	Aliases       []string `json:"aliases"`
}

//go:embed languages.json
var languagesJSON []byte

var languageByLowerCaseTag = buildIndex()

// Resolve returns the language for a tag or alias, ignoring case. It drops trailing subtags until
// one matches, so pt-BR gives pt and zh-Hant-TW gives zh-Hant.
func Resolve(tag string) (Language, bool) {
	if len(tag) > maxTagLength {
		return Language{}, false
	}
	candidate := strings.ReplaceAll(strings.ToLower(strings.TrimSpace(tag)), "_", "-")
	for {
		if match, ok := languageByLowerCaseTag[candidate]; ok {
			return match, true
		}
		separatorIndex := strings.LastIndexByte(candidate, '-')
		if separatorIndex < 0 {
			return Language{}, false
		}
		candidate = candidate[:separatorIndex]
	}
}

func buildIndex() map[string]Language {
	var languages []Language
	if err := json.Unmarshal(languagesJSON, &languages); err != nil {
		panic("parse languages.json: " + err.Error())
	}
	index := map[string]Language{}
	for _, entry := range languages {
		index[strings.ToLower(entry.Tag)] = entry
		for _, alias := range entry.Aliases {
			index[strings.ToLower(alias)] = entry
		}
	}
	return index
}
