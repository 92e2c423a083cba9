// Package card reads the fields of a business card from its image.
package card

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

// The values of cards.status after queued.
const (
	statusReading = "reading"
	statusReady   = "ready"
	statusFailed  = "failed"
)

var errImageMissing = apperror.New(apperror.MediaMissing, "This card’s image hasn’t been uploaded yet.")

// Service starts and performs the runs of cards.
type Service struct {
	runs     *runner.Runner
	database *postgres.Database
	store    *media.Store
	reader   model.CardReader
	limiter  *runner.Limiter
}

// NewService returns a Service and registers it with runs.
func NewService(runs *runner.Runner, database *postgres.Database, store *media.Store, reader model.CardReader, settings config.Processing) *Service {
	service := &Service{
		runs:     runs,
		database: database,
		store:    store,
		reader:   reader,
		limiter:  runner.NewLimiter(settings.VisionConcurrency, settings.VisionTimeout),
	}
	runs.RegisterHandler(runner.RecordKindCard, service)
	return service
}

// RequestProcessing starts reading a queued or failed card. It leaves any other card unchanged, so
// the request can be repeated.
func (s *Service) RequestProcessing(ctx context.Context, userID, cardID string) (card postgres.Card, err error) {
	if err := validate.ID("id", cardID); err != nil {
		return card, err
	}
	err = s.database.WriteAsUser(ctx, userID, func(tx postgres.UserTx) error {
		card, err = tx.GetCard(ctx, userID, cardID)
		switch {
		case postgres.IsNotFound(err):
			return apperror.ErrNotFound
		case err != nil:
			return fmt.Errorf("read card %s: %w", cardID, err)
		case card.Deleted:
			return apperror.ErrRecordDeleted
		case card.Status == statusReading || card.Status == statusReady:
			return nil
		case card.ImageRemoteKey == nil:
			return errImageMissing
		}
		if card.RunID, err = s.runs.StartRun(ctx, tx, runner.RecordKindCard, cardID); err != nil {
			return err
		}
		card.Status, card.ErrorCode, card.ErrorMessage = statusReading, nil, nil
		card, err = saveCard(ctx, tx, card)
		return err
	})
	return card, err
}

// saveCard writes the columns that reading owns. card must have been read in tx.
func saveCard(ctx context.Context, tx postgres.UserTx, card postgres.Card) (postgres.Card, error) {
	return tx.UpdateCardProcessing(ctx, postgres.UpdateCardProcessingParams{
		UserID:       card.UserID,
		ID:           card.ID,
		RunID:        card.RunID,
		Status:       card.Status,
		ErrorCode:    card.ErrorCode,
		ErrorMessage: card.ErrorMessage,
		Name:         card.Name,
		Company:      card.Company,
		Title:        card.Title,
		Phone:        card.Phone,
		Email:        card.Email,
		Website:      card.Website,
		ChangedAt:    tx.ChangedAt,
	})
}
