package fake

import (
	"context"
	"fmt"
	"strings"

	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/samples"
)

// SampleIDPrefix followed by a sample's id is the id of a recap that always gets that sample.
const SampleIDPrefix = "sample-"

// The index comes from the database, not from a counter, so that it depends neither on other
// accounts nor on retries, restarts or the order in which jobs run.
const countEarlierRecapsQuery = `
SELECT count(*) FROM recaps AS current
JOIN recaps AS earlier USING (user_id, language)
WHERE current.audio_remote_key = $1 AND current.status = 'transcribing'
  AND (earlier.recorded_at, earlier.id) < (current.recorded_at, current.id)
  AND NOT earlier.deleted AND NOT starts_with(earlier.id, $2)`

// Transcribe returns, for an account's nth recap in a language, the nth sample in that language.
// A language without samples gets the English ones.
func (m *Models) Transcribe(ctx context.Context, speech model.Speech) (string, error) {
	mode, err := applyMode(ctx, func() Mode { return m.GetModes().Transcriber })
	if err != nil {
		return "", err
	}
	if mode == ModeNoSpeech {
		return "", model.ErrNoSpeech
	}
	for _, sample := range m.samples {
		if strings.HasPrefix(speech.FileName, SampleIDPrefix+sample.ID+".") {
			return sample.TranscriptOriginal, nil
		}
	}

	var earlierCount int
	if err := m.pool.QueryRow(ctx, countEarlierRecapsQuery, speech.FileName, SampleIDPrefix).Scan(&earlierCount); err != nil {
		return "", fmt.Errorf("count recaps before %s: %w", speech.FileName, err)
	}
	candidates := m.listSamples(speech.Language)
	return candidates[earlierCount%len(candidates)].TranscriptOriginal, nil
}

// listSamples returns the samples of language and its regional variants, else those of its primary
// subtag, else the English ones.
func (m *Models) listSamples(language string) []samples.Recap {
	primarySubtag, _, _ := strings.Cut(language, "-")
	var matches []samples.Recap
	for _, tag := range []string{language, primarySubtag, "en"} {
		for _, sample := range m.samples {
			if strings.HasPrefix(sample.Language+"-", tag+"-") {
				matches = append(matches, sample)
			}
		}
		if len(matches) > 0 {
			break
		}
	}
	return matches
}
