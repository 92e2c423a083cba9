package modelclient

import (
	_ "embed"
	"encoding/json"
	"regexp"
	"slices"
	"strings"
	"unicode"
)

// hallucinationsJSON lists text that Whisper emits for silence or noise, in any requested language.
//
//go:embed hallucinations.json
var hallucinationsJSON []byte

var inventedSegmentKeys, inventedTranscriptKeys = loadHallucinationKeys()

var (
	trailingYearPattern   = regexp.MustCompile(`(\D)(?:19|20)\d\d$`)
	trailingNumberPattern = regexp.MustCompile(`\p{Nd}[.,]?$`)
	// soundLabelPattern matches a caption such as "[BLANK_AUDIO]" or "(music)".
	soundLabelPattern = regexp.MustCompile(`^\s*(?:\[[\pL\s_]*\]|\(\s*\pL+\s*\))\s*$`)
)

// Whisper's own test for silence. Either score alone also fits real speech.
const (
	maxNoSpeechProbability = 0.6
	minLogProbability      = -1.0
)

// A speaker may repeat a sentence once or a word several times. These counts are beyond both.
const (
	minSegmentRepeatCount = 3
	maxLoopSegmentCount   = 4
	minPhraseRepeatCount  = 10
	maxLoopPhraseLength   = 80
)

// segment is a part of a transcription. A score that the server omits is 0.
type segment struct {
	Text                string  `json:"text"`
	LogProbability      float64 `json:"avg_logprob"`
	NoSpeechProbability float64 `json:"no_speech_prob"`
}

// buildTranscript joins the segments that are speech. It returns "" if there are none.
func buildTranscript(segments []segment, prompt speechPrompt) string {
	var texts []string
	for _, candidate := range segments {
		if !isInvented(candidate, prompt) {
			texts = append(texts, candidate.Text)
		}
	}
	texts = collapseLoops(texts, maxLoopSegmentCount, minSegmentRepeatCount, buildComparisonKey)

	characters := collapseLoops([]rune(joinSegments(texts)), maxLoopPhraseLength, minPhraseRepeatCount, buildCharacterKey)
	transcript := normalizeSpaces(string(characters))

	isFiller := func(text string) bool {
		key := buildComparisonKey(text)
		return key == "" || inventedTranscriptKeys[key] || inventedSegmentKeys[key] || key == buildComparisonKey(prompt.String())
	}
	hasSpeech := slices.ContainsFunc(texts, func(text string) bool { return !isFiller(text) })
	if !hasSpeech || isFiller(transcript) {
		return ""
	}
	return transcript
}

// joinSegments adds no space, because segments carry their own and whisper.cpp may split one inside a
// word. Chinese and Japanese segments carry none, so it does separate two numbers.
func joinSegments(texts []string) string {
	var joined strings.Builder
	for index, text := range texts {
		if index > 0 && trailingNumberPattern.MatchString(texts[index-1]) && strings.IndexFunc(text, unicode.IsDigit) == 0 {
			joined.WriteByte(' ')
		}
		joined.WriteString(text)
	}
	return joined.String()
}

func isInvented(candidate segment, prompt speechPrompt) bool {
	if candidate.NoSpeechProbability > maxNoSpeechProbability && candidate.LogProbability < minLogProbability {
		return true
	}
	key := buildComparisonKey(candidate.Text)
	if inventedSegmentKeys[trailingYearPattern.ReplaceAllString(key, "$1")] || soundLabelPattern.MatchString(candidate.Text) {
		return true
	}
	// A prompt of one name is also what a speaker says first, so it is an echo only if nothing else is said.
	isSpeakable := len(prompt.names) == 1 && prompt.scriptPrompt == ""
	isEcho := key == buildComparisonKey(prompt.String()) || key == buildComparisonKey(prompt.scriptPrompt)
	return key != "" && isEcho && !isSpeakable
}

// collapseLoops keeps one copy of each run of up to maxPeriod items that occurs minRepeatCount times or
// more in succession. Items are compared by key. Digits alone are never a loop: amounts and phone
// numbers repeat them.
func collapseLoops[Item any](items []Item, maxPeriod, minRepeatCount int, getKey func(Item) string) []Item {
	keys := make([]string, len(items))
	for index, item := range items {
		keys[index] = getKey(item)
	}
	var kept []Item
	for start := 0; start < len(items); {
		period, repeatCount := findLoop(keys[start:], maxPeriod, minRepeatCount)
		kept = append(kept, items[start:start+period]...)
		start += period * repeatCount
	}
	return kept
}

// findLoop returns the shortest loop at the start of keys, or a period and count of 1.
func findLoop(keys []string, maxPeriod, minRepeatCount int) (period, repeatCount int) {
	isNotNumber := func(key string) bool { return strings.TrimFunc(key, unicode.IsDigit) != "" }
	minPeriod := slices.IndexFunc(keys[:min(len(keys), maxPeriod)], isNotNumber) + 1
	if minPeriod == 0 {
		return 1, 1
	}
	for period = minPeriod; period <= maxPeriod && period*minRepeatCount <= len(keys); period++ {
		end := period
		for end+period <= len(keys) && slices.Equal(keys[end:end+period], keys[:period]) {
			end += period
		}
		if end/period >= minRepeatCount {
			return period, end / period
		}
	}
	return 1, 1
}

// buildComparisonKey ignores case, spaces and punctuation.
func buildComparisonKey(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Letter, unicode.Mark, unicode.Number) {
			return unicode.ToLower(character)
		}
		return -1
	}, text)
}

func buildCharacterKey(character rune) string {
	return string(unicode.ToLower(character))
}

// normalizeSpaces returns one line without control characters; PostgreSQL cannot store a NUL.
func normalizeSpaces(text string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(text, isSeparator), " ")
}

func loadHallucinationKeys() (segmentKeys, transcriptKeys map[string]bool) {
	var phrases struct{ Segments, WholeTranscripts []string }
	if err := json.Unmarshal(hallucinationsJSON, &phrases); err != nil {
		panic("parse hallucinations.json: " + err.Error())
	}
	buildKeySet := func(texts []string) map[string]bool {
		keys := map[string]bool{}
		for _, text := range texts {
			keys[buildComparisonKey(text)] = true
		}
		return keys
	}
	return buildKeySet(phrases.Segments), buildKeySet(phrases.WholeTranscripts)
}
