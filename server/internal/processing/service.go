// Package processing takes a recap from its audio to its transcript, English translation,
// highlights and action items. docs/processing.md describes the rules.
package processing

import (
	"context"
	"fmt"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/config"
	"boothnote.app/server/internal/media"
	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/runner"
	"boothnote.app/server/internal/validate"
)

// The values of recaps.status. A running recap's status is its first unfinished step.
const (
	statusQueued       = "queued"
	statusTranscribing = "transcribing"
	statusTranslating  = "translating"
	statusExtracting   = "extracting"
	statusReady        = "ready"
	statusFailed       = "failed"
)

var errAudioMissing = apperror.New(apperror.MediaMissing, "This recap’s audio hasn’t been uploaded yet.")

// Models holds the model of each step.
type Models struct {
	Transcriber model.Transcriber
	Translator  model.Translator
	Extractor   model.Extractor
}

// Service starts and performs the runs of recaps.
type Service struct {
	runs          *runner.Runner
	database      *postgres.Database
	store         *media.Store
	models        Models
	speechLimiter *runner.Limiter
	chatLimiter   *runner.Limiter
}

// NewService returns a Service and registers it with runs.
func NewService(runs *runner.Runner, database *postgres.Database, store *media.Store, models Models, settings config.Processing) *Service {
	service := &Service{
		runs:          runs,
		database:      database,
		store:         store,
		models:        models,
		speechLimiter: runner.NewLimiter(settings.TranscriptionConcurrency, settings.TranscriptionTimeout),
		chatLimiter:   runner.NewLimiter(settings.ChatConcurrency, settings.ChatTimeout),
	}
	runs.RegisterHandler(runner.RecordKindRecap, service)
	return service
}

// GetRecap returns a recap that is not deleted.
func (s *Service) GetRecap(ctx context.Context, userID, recapID string) (postgres.Recap, error) {
	return loadRecap(ctx, s.database.Queries, userID, recapID)
}

// RequestProcessing starts a queued recap, or resumes a failed one at its failed step. It leaves a
// running or ready recap unchanged, so the request can be repeated.
func (s *Service) RequestProcessing(ctx context.Context, userID, recapID string) (recap postgres.Recap, err error) {
	err = s.database.WriteAsUser(ctx, userID, func(tx postgres.UserTx) error {
		if recap, err = loadRecap(ctx, tx.Queries, userID, recapID); err != nil {
			return err
		}
		if recap.Status != statusQueued && recap.Status != statusFailed {
			return nil
		}
		if recap.AudioRemoteKey == nil {
			return errAudioMissing
		}
		if err := s.startRun(ctx, tx, &recap, getFirstUnfinishedStep(recap)); err != nil {
			return err
		}
		recap, err = saveRecap(ctx, tx, recap)
		return err
	})
	return recap, err
}

// startRun makes a new run current, starting at firstStep. The caller saves recap.
func (s *Service) startRun(ctx context.Context, tx postgres.UserTx, recap *postgres.Recap, firstStep string) error {
	runID, err := s.runs.StartRun(ctx, tx, runner.RecordKindRecap, recap.ID)
	if err != nil {
		return err
	}
	recap.RunID, recap.Status = runID, firstStep
	recap.FailedStep, recap.ErrorCode, recap.ErrorMessage = nil, nil, nil
	return nil
}

// getFirstUnfinishedStep returns statusReady if every step is finished.
func getFirstUnfinishedStep(recap postgres.Recap) string {
	switch recap.Status {
	case statusQueued:
		return statusTranscribing
	case statusFailed:
		return *recap.FailedStep
	default:
		return recap.Status
	}
}

func loadRecap(ctx context.Context, queries *postgres.Queries, userID, recapID string) (postgres.Recap, error) {
	if err := validate.ID("id", recapID); err != nil {
		return postgres.Recap{}, err
	}
	recap, err := queries.GetRecap(ctx, userID, recapID)
	switch {
	case postgres.IsNotFound(err):
		return recap, apperror.ErrNotFound
	case err != nil:
		return recap, fmt.Errorf("read recap %s: %w", recapID, err)
	case recap.Deleted:
		return recap, apperror.ErrRecordDeleted
	default:
		return recap, nil
	}
}

// saveRecap writes the columns that processing owns. recap must have been read in tx.
func saveRecap(ctx context.Context, tx postgres.UserTx, recap postgres.Recap) (postgres.Recap, error) {
	return tx.UpdateRecapProcessing(ctx, postgres.UpdateRecapProcessingParams{
		UserID:                   recap.UserID,
		ID:                       recap.ID,
		RunID:                    recap.RunID,
		Status:                   recap.Status,
		FailedStep:               recap.FailedStep,
		ErrorCode:                recap.ErrorCode,
		ErrorMessage:             recap.ErrorMessage,
		VendorName:               recap.VendorName,
		TranscriptOriginal:       recap.TranscriptOriginal,
		TranscriptEnglish:        recap.TranscriptEnglish,
		TranscriptOriginalEdited: recap.TranscriptOriginalEdited,
		TranscriptEnglishEdited:  recap.TranscriptEnglishEdited,
		ChangedAt:                tx.ChangedAt,
	})
}

func getText(column *string) string {
	if column == nil {
		return ""
	}
	return *column
}
