package modelclient

import (
	"context"
	_ "embed"
	"fmt"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	bcp47 "golang.org/x/text/language"

	"boothnote.app/server/internal/amount"
	"boothnote.app/server/internal/config"
	"boothnote.app/server/internal/language"
	"boothnote.app/server/internal/model"
)

//go:embed prompts/translation.txt
var translationPrompt string

// The token limit grows with the transcript, so that a repetition loop ends early.
const (
	baseTranslationTokenCount = 2048
	maxTranslationTokenCount  = 8192
)

// englishMarkers are frequent in English and rare in other languages of the Latin script.
var englishMarkers = strings.Fields(`the and they their them with have that this from are it you she there
	would need should about price each piece pieces order booth sample samples delivery lead days weeks free only`)

// sharedWords occur in English and in other languages, so they identify neither.
var sharedWords = strings.Fields(`a an at in is of on to for no per we was so minimum maximum carat carats
	metre metres meter meters gram grams kilo kilos kg yard yards set sets cent cents`)

// Translator is a model.Translator for a chat completion server.
type Translator struct{ *client }

// NewTranslator returns a Translator that calls server.
func NewTranslator(server config.ModelServer) *Translator {
	return &Translator{newClient(server)}
}

// Translate implements model.Translator.
func (t *Translator) Translate(ctx context.Context, transcript, languageTag string) (string, error) {
	source, ok := language.Resolve(languageTag)
	if !ok {
		return "", fmt.Errorf("%w: language %q is not supported", model.ErrRefused, languageTag)
	}
	answer, err := t.complete(ctx, chatRequest{
		Messages:  newMessages(strings.ReplaceAll(translationPrompt, "{language}", source.EnglishName), delimitTranscript(transcript)),
		MaxTokens: min(baseTranslationTokenCount+2*utf8.RuneCountInString(transcript), maxTranslationTokenCount),
	})
	if err != nil {
		return "", err
	}
	translation := strings.TrimSpace(strings.ReplaceAll(transcriptTagPattern.ReplaceAllString(answer, ""), "\x00", ""))
	if isIncomplete(translation, transcript) {
		return "", fmt.Errorf("%w: translation of %d bytes has only %d", model.ErrInvalidOutput, len(transcript), len(translation))
	}
	if isMostlyNonLatin(translation) || (usesLatinScript(source.Tag) && isForeignCopy(translation, transcript)) {
		return "", fmt.Errorf("%w: translation is not English", model.ErrInvalidOutput)
	}
	return translation, nil
}

// isIncomplete detects a summary, a refusal or an early stop. English needs at least two thirds as many
// characters as other languages do; a short transcript varies too much to judge.
func isIncomplete(translation, transcript string) bool {
	const minJudgedLength, minLengthRatio = 120, 0.4
	transcriptLength := utf8.RuneCountInString(transcript)
	lengthRatio := float64(utf8.RuneCountInString(translation)) / float64(transcriptLength)
	return translation == "" || (transcriptLength >= minJudgedLength && lengthRatio < minLengthRatio)
}

// isMostlyNonLatin allows for a few names in their own script.
func isMostlyNonLatin(text string) bool {
	const maxNonLatinShare = 0.25
	letterCount, nonLatinCount := 0, 0
	for _, character := range text {
		if unicode.IsLetter(character) {
			letterCount++
			if !unicode.Is(unicode.Latin, character) {
				nonLatinCount++
			}
		}
	}
	return float64(nonLatinCount) > maxNonLatinShare*float64(letterCount)
}

// usesLatinScript reports whether an untranslated reply can pass isMostlyNonLatin. Serbian is
// written in two scripts.
func usesLatinScript(languageTag string) bool {
	script, _ := bcp47.Make(languageTag).Script()
	return script.String() == "Latn" || languageTag == "sr"
}

// isForeignCopy reports a translation that repeats the transcript's words without being English. A copy
// alone is no fault: the speaker may have used English, or said only names and numbers.
func isForeignCopy(translation, transcript string) bool {
	const minWordCount, maxCopiedShare, minMarkerShare = 2, 0.7, 0.05
	transcriptWords := map[string]bool{}
	for _, word := range listDistinctiveWords(transcript) {
		transcriptWords[word] = true
	}
	words := listDistinctiveWords(translation)
	var copiedCount, markerCount float64
	for _, word := range words {
		if transcriptWords[word] {
			copiedCount++
		}
		if slices.Contains(englishMarkers, word) {
			markerCount++
		}
	}
	wordCount := float64(len(words))
	return wordCount >= minWordCount && copiedCount > maxCopiedShare*wordCount && markerCount < minMarkerShare*wordCount
}

// listDistinctiveWords omits capitalized words, since a translation keeps names, and currencies.
func listDistinctiveWords(text string) []string {
	words := strings.FieldsFunc(text, func(character rune) bool { return !unicode.IsLetter(character) })
	return slices.DeleteFunc(words, func(word string) bool {
		return word != strings.ToLower(word) || slices.Contains(sharedWords, word) || amount.IsCurrency(word)
	})
}
