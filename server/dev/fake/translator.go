package fake

import (
	"context"
	"regexp"

	"boothnote.app/server/internal/samples"
)

var numberPattern = regexp.MustCompile(`\d+(?:[.,]\d+)*`)

// Translate returns the translation of the sample that transcript came from, with the numbers that
// the user changed. Any other text is returned unchanged.
func (m *Models) Translate(ctx context.Context, transcript, _ string) (string, error) {
	if _, err := applyMode(ctx, func() Mode { return m.GetModes().Translator }); err != nil {
		return "", err
	}
	sample, isFound := m.findSample(transcript, func(sample samples.Recap) string { return sample.TranscriptOriginal })
	if !isFound {
		return transcript, nil
	}
	replacements := findReplacements(
		numberPattern.FindAllString(sample.TranscriptOriginal, -1),
		numberPattern.FindAllString(transcript, -1),
	)
	return numberPattern.ReplaceAllStringFunc(sample.TranscriptEnglish, func(number string) string {
		if replacement, isReplaced := replacements[number]; isReplaced {
			return replacement
		}
		return number
	}), nil
}
