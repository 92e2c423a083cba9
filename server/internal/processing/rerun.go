package processing

import (
	"context"
	"errors"
	"slices"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/runner"
)

// RerunAfterEdit starts a new run if a push changed the language or a transcript of a recap whose
// processing was requested. before and after are the stored row around that change in tx.
func (s *Service) RerunAfterEdit(ctx context.Context, tx postgres.UserTx, before, after postgres.Recap) error {
	isOriginalChanged := getText(after.TranscriptOriginal) != getText(before.TranscriptOriginal)
	isEnglishChanged := getText(after.TranscriptEnglish) != getText(before.TranscriptEnglish)

	var editedStep string
	switch {
	case after.Status == statusQueued:
		return nil
	case after.Language != before.Language:
		editedStep = statusTranscribing
	case isOriginalChanged:
		editedStep = statusTranslating
	case isEnglishChanged:
		editedStep = statusExtracting
	default:
		return nil
	}

	// A step skips text that has its edited flag. The app asks before an edit that replaces such
	// text, so the flag is cleared here, unless the same push wrote the text.
	recap := after
	if editedStep == statusTranscribing && !isOriginalChanged {
		recap.TranscriptOriginalEdited = false
	}
	if !isEnglishChanged {
		recap.TranscriptEnglishEdited = false
	} else if err := reverifyHighlights(ctx, tx, recap); err != nil {
		return err
	}

	firstStep := statusOrder[min(slices.Index(statusOrder, editedStep), slices.Index(statusOrder, getFirstUnfinishedStep(recap)))]
	err := s.startRun(ctx, tx, &recap, firstStep)
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Code == apperror.ProcessingLimit {
		// The edit is kept, the previous run ends, and Retry performs the re-run later.
		recap.RunID = 0
		setFailure(&recap, firstStep, runner.FailureProcessingLimit)
	} else if err != nil {
		return err
	}
	_, err = saveRecap(ctx, tx, recap)
	return err
}
