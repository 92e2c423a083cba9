package processing

import (
	"cmp"
	"context"
	"fmt"

	"boothnote.app/server/internal/extraction"
	"boothnote.app/server/internal/language"
	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/runner"
	"boothnote.app/server/internal/validate"
)

// produceOutput calls the model of the step named by recap.Status. A step whose text the user has
// written calls no model.
func (s *Service) produceOutput(ctx context.Context, recap postgres.Recap) (applyOutput, error) {
	switch {
	case recap.Status == statusTranscribing && !recap.TranscriptOriginalEdited:
		transcript, err := s.transcribeAudio(ctx, recap)
		return func(_ postgres.UserTx, current *postgres.Recap) error {
			current.TranscriptOriginal = &transcript
			return nil
		}, err
	case recap.Status == statusTranslating && !recap.TranscriptEnglishEdited:
		translation, err := s.translateTranscript(ctx, recap)
		return func(tx postgres.UserTx, current *postgres.Recap) error {
			isFirstTranslation := current.TranscriptEnglish == nil
			current.TranscriptEnglish = validate.NilIfEmpty(translation)
			if isFirstTranslation {
				return nil
			}
			return reverifyHighlights(ctx, tx, *current)
		}, err
	case recap.Status == statusExtracting:
		result, err := s.extractItems(ctx, recap)
		return func(tx postgres.UserTx, current *postgres.Recap) error {
			current.VendorName = cmp.Or(current.VendorName, result.VendorName)
			return saveItems(ctx, tx, *current, result)
		}, err
	default:
		return func(postgres.UserTx, *postgres.Recap) error { return nil }, nil
	}
}

func (s *Service) transcribeAudio(ctx context.Context, recap postgres.Recap) (string, error) {
	speech := model.Speech{FileName: getText(recap.AudioRemoteKey), Language: recap.Language}
	for _, name := range []*string{recap.VendorName, recap.Event} {
		if name != nil {
			speech.SpellingHints = append(speech.SpellingHints, *name)
		}
	}
	return runner.CallModel(ctx, s.speechLimiter, recap.UserID, func(ctx context.Context) (string, error) {
		// The file is read here so that a job holds no audio while it waits for a slot.
		audio, err := s.store.ReadFile(recap.UserID, speech.FileName)
		if err != nil {
			return "", fmt.Errorf("read audio: %w", err)
		}
		speech.Audio = audio
		transcript, err := s.models.Transcriber.Transcribe(ctx, speech)
		if err != nil {
			return "", err
		}
		return cleanTranscript(transcript, model.ErrNoSpeech)
	})
}

func (s *Service) translateTranscript(ctx context.Context, recap postgres.Recap) (string, error) {
	transcript := getText(recap.TranscriptOriginal)
	if source, _ := language.Resolve(recap.Language); source.Tag == language.English || transcript == "" {
		return transcript, nil
	}
	return runner.CallModel(ctx, s.chatLimiter, recap.UserID, func(ctx context.Context) (string, error) {
		translation, err := s.models.Translator.Translate(ctx, transcript, recap.Language)
		if err != nil {
			return "", err
		}
		return cleanTranscript(translation, model.ErrInvalidOutput)
	})
}

func (s *Service) extractItems(ctx context.Context, recap postgres.Recap) (extraction.Result, error) {
	transcriptEnglish := getText(recap.TranscriptEnglish)
	if transcriptEnglish == "" {
		return extraction.Result{}, nil
	}
	return runner.CallModel(ctx, s.chatLimiter, recap.UserID, func(ctx context.Context) (extraction.Result, error) {
		return extraction.Extract(ctx, s.models.Extractor, transcriptEnglish)
	})
}

// cleanTranscript returns emptyErr if no text remains.
func cleanTranscript(output string, emptyErr error) (string, error) {
	transcript := runner.CleanOutput(output, validate.MaxTranscriptLength)
	if transcript == "" {
		return "", emptyErr
	}
	return transcript, nil
}
