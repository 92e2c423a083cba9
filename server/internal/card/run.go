package card

import (
	"context"
	"fmt"
	"time"

	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/runner"
)

const failureInvalidImage runner.FailureCode = "invalid_image"

// ProcessRun implements runner.Handler.
func (s *Service) ProcessRun(ctx context.Context, run runner.Run) error {
	startedAt := time.Now()
	card, err := loadRunningCard(ctx, s.database.Queries, run)
	if err != nil {
		return err
	}
	fields, err := runner.CallModel(ctx, s.limiter, run.UserID, func(ctx context.Context) (model.CardFields, error) {
		image, err := s.store.ReadFile(card.UserID, *card.ImageRemoteKey)
		if err != nil {
			return model.CardFields{}, fmt.Errorf("read image: %w", err)
		}
		return s.reader.ReadCard(ctx, image)
	})
	if err != nil {
		return err
	}
	err = s.database.WriteAsUser(ctx, run.UserID, func(tx postgres.UserTx) error {
		return updateRunningCard(ctx, tx, run, func(card *postgres.Card) {
			fillFields(card, fields)
			card.Status = statusReady
		})
	})
	if err != nil {
		return err
	}
	run.Logger.InfoContext(ctx, "step finished", "step", statusReading, "duration", time.Since(startedAt))
	return nil
}

// FailRun implements runner.Handler.
func (s *Service) FailRun(ctx context.Context, tx postgres.UserTx, run runner.Run, code runner.FailureCode) error {
	message := runner.DescribeFailure("Reading this card", code) + " Try again, or type the details yourself."
	if code == runner.FailureInvalidInput {
		code, message = failureInvalidImage, "We couldn’t open this image. Retake the photo, or type the details yourself."
	}
	return updateRunningCard(ctx, tx, run, func(card *postgres.Card) {
		card.Status, card.ErrorCode, card.ErrorMessage = statusFailed, new(string(code)), &message
	})
}

// updateRunningCard reads the card again, since the user may have changed it during the model call.
func updateRunningCard(ctx context.Context, tx postgres.UserTx, run runner.Run, update func(*postgres.Card)) error {
	card, err := loadRunningCard(ctx, tx.Queries, run)
	if err != nil {
		return err
	}
	update(&card)
	_, err = saveCard(ctx, tx, card)
	return err
}

// loadRunningCard returns runner.ErrRunObsolete unless run is current and the card is being read.
func loadRunningCard(ctx context.Context, queries *postgres.Queries, run runner.Run) (postgres.Card, error) {
	card, err := queries.GetCard(ctx, run.UserID, run.RecordID)
	if err != nil && !postgres.IsNotFound(err) {
		return card, fmt.Errorf("read card %s: %w", run.RecordID, err)
	}
	if card.RunID != run.ID || card.Deleted || card.Status != statusReading {
		return card, runner.ErrRunObsolete
	}
	return card, nil
}
