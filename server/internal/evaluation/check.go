package evaluation

import (
	"context"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"boothnote.app/server/internal/amount"
	"boothnote.app/server/internal/config"
	"boothnote.app/server/internal/extraction"
	"boothnote.app/server/internal/language"
	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/runner"
	"boothnote.app/server/internal/samples"
)

// Models are the models under test.
type Models struct {
	Transcriber model.Transcriber
	Translator  model.Translator
	Extractor   model.Extractor
	CardReader  model.CardReader
}

// check returns a description of what the model answered.
type check func(ctx context.Context, limiter *runner.Limiter) (string, error)

// CheckModels sends one known sample to each model and writes one line per check to output. It runs
// every check, and returns an error if any failed.
func CheckModels(ctx context.Context, models Models, settings config.Processing, output io.Writer) error {
	checks := []struct {
		name    string
		timeout time.Duration
		run     check
	}{
		{"speech", settings.TranscriptionTimeout, models.checkSpeech},
		{"translation", settings.ChatTimeout, models.checkTranslation},
		{"extraction", settings.ChatTimeout, models.checkExtraction},
		{"vision", settings.VisionTimeout, models.checkVision},
	}
	var failedNames []string
	for _, entry := range checks {
		startedAt, outcome := time.Now(), "ok"
		detail, err := entry.run(ctx, runner.NewLimiter(1, entry.timeout))
		if err != nil {
			failedNames = append(failedNames, entry.name)
			outcome, detail = "FAILED", err.Error()
		}
		fmt.Fprintf(output, "%-12s %-6s %6.1fs  %s\n", entry.name, outcome, time.Since(startedAt).Seconds(), detail)
	}
	if len(failedNames) > 0 {
		return fmt.Errorf("failed checks: %s", strings.Join(failedNames, ", "))
	}
	return nil
}

func (m Models) checkSpeech(ctx context.Context, limiter *runner.Limiter) (string, error) {
	transcript, err := runner.CallModel(ctx, limiter, noUserID, func(ctx context.Context) (string, error) {
		return m.Transcriber.Transcribe(ctx, model.Speech{Audio: samples.SpeechAudio, FileName: "sample.aac", Language: language.English})
	})
	return fmt.Sprintf("heard %q", transcript), err
}

// checkTranslation uses German because its separators are the reverse of English ones.
func (m Models) checkTranslation(ctx context.Context, limiter *runner.Limiter) (string, error) {
	translation, err := runner.CallModel(ctx, limiter, noUserID, func(ctx context.Context) (string, error) {
		return m.Translator.Translate(ctx, "Die Pumpe kostet 1.250 Euro, das Ventil 2,50 Euro.", "de")
	})
	if err != nil {
		return "", err
	}
	var actual []float64
	for _, mention := range amount.FindMentions(translation) {
		actual = append(actual, mention.Value)
	}
	if expected := []float64{1250, 2.5}; !slices.Equal(actual, expected) {
		return "", fmt.Errorf("translation %q has the amounts %v; expected %v", translation, actual, expected)
	}
	return fmt.Sprintf("translated %q", translation), nil
}

func (m Models) checkExtraction(ctx context.Context, limiter *runner.Limiter) (string, error) {
	recap := samples.LoadRecaps()[0]
	result, err := extractResult(ctx, m.Extractor, limiter, recap.TranscriptEnglish)
	if err != nil {
		return "", err
	}
	actual, expected := listAmounts(result, extraction.KindPrice), listAmounts(recap.Expected, extraction.KindPrice)
	if !slices.Equal(actual, expected) {
		return "", fmt.Errorf("extracted the prices %v; expected %v", actual, expected)
	}
	return fmt.Sprintf("extracted the prices %v", actual), nil
}

// checkVision compares a field because Ollama answers with status 200 when its model ignores the image.
func (m Models) checkVision(ctx context.Context, limiter *runner.Limiter) (string, error) {
	actual, err := runner.CallModel(ctx, limiter, noUserID, func(ctx context.Context) (model.CardFields, error) {
		return m.CardReader.ReadCard(ctx, samples.CardImage)
	})
	if err != nil {
		return "", err
	}
	if expected := samples.GetCardFields().Name; !strings.EqualFold(actual.Name, expected) {
		return "", fmt.Errorf("read the name %q; expected %q; check that VISION_MODEL accepts images", actual.Name, expected)
	}
	return fmt.Sprintf("read the name %q", actual.Name), nil
}
