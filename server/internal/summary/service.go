// Package summary emails one day's recaps. docs/daily-summary.md describes the message and its limits.
package summary

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/mail"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/queue"
	"boothnote.app/server/internal/validate"
)

const (
	maxSummaryCount    = 10
	summaryLimitWindow = 24 * time.Hour
	recapStatusReady   = "ready"
)

var (
	errInvalidRecipient = apperror.New(apperror.InvalidRecipient, "Enter one valid email address for the recipient.")
	errNoRecaps         = apperror.New(apperror.NoRecaps, "There are no recaps on this day.")
)

// Request names the summary to send. The client chooses ID, which makes the request idempotent.
type Request struct {
	ID        string
	DayKey    string
	Recipient string
}

// Service accepts and sends summaries.
type Service struct {
	database *postgres.Database
	jobs     *queue.Client
	sender   *mail.Sender
	logger   *slog.Logger
}

// NewService returns a Service. Its jobs run once AddWorkers has been called.
func NewService(database *postgres.Database, jobs *queue.Client, sender *mail.Sender, logger *slog.Logger) *Service {
	return &Service{database: database, jobs: jobs, sender: sender, logger: logger}
}

// RequestSummary stores a summary with the status sending and enqueues its email. For an ID that
// is already stored it returns that summary and sends nothing.
func (s *Service) RequestSummary(ctx context.Context, userID string, request Request) (postgres.Summary, error) {
	if err := validate.ID("id", request.ID); err != nil {
		return postgres.Summary{}, err
	}
	if err := validate.DayKey("dayKey", request.DayKey); err != nil {
		return postgres.Summary{}, err
	}
	var isValid bool
	if request.Recipient, isValid = mail.NormalizeAddress(request.Recipient); !isValid {
		return postgres.Summary{}, errInvalidRecipient
	}

	var summary postgres.Summary
	err := s.database.WriteAsUser(ctx, userID, func(tx postgres.UserTx) (err error) {
		summary, err = tx.GetSummary(ctx, userID, request.ID)
		if postgres.IsNotFound(err) {
			summary, err = s.createSummary(ctx, tx, request)
		}
		return err
	})
	return summary, err
}

// GetSummary returns a summary of the user.
func (s *Service) GetSummary(ctx context.Context, userID, id string) (postgres.Summary, error) {
	if err := validate.ID("id", id); err != nil {
		return postgres.Summary{}, err
	}
	summary, err := s.database.GetSummary(ctx, userID, id)
	if postgres.IsNotFound(err) {
		return postgres.Summary{}, apperror.ErrNotFound
	}
	return summary, err
}

func (s *Service) createSummary(ctx context.Context, tx postgres.UserTx, request Request) (postgres.Summary, error) {
	recaps, err := tx.ListDayRecaps(ctx, tx.UserID, request.DayKey)
	if err != nil {
		return postgres.Summary{}, fmt.Errorf("read recaps of %s: %w", request.DayKey, err)
	}
	if len(recaps) == 0 {
		return postgres.Summary{}, errNoRecaps
	}
	if err := checkSummaryLimit(ctx, tx); err != nil {
		return postgres.Summary{}, err
	}
	if _, err := s.jobs.InsertTx(ctx, tx.Pgx, sendArgs{UserID: tx.UserID, SummaryID: request.ID}, nil); err != nil {
		return postgres.Summary{}, fmt.Errorf("enqueue summary %s: %w", request.ID, err)
	}
	readyRecapIDs := []string{}
	for _, recap := range recaps {
		if recap.Status == recapStatusReady {
			readyRecapIDs = append(readyRecapIDs, recap.ID)
		}
	}
	return tx.CreateSummary(ctx, postgres.CreateSummaryParams{
		UserID:    tx.UserID,
		ID:        request.ID,
		DayKey:    request.DayKey,
		Recipient: request.Recipient,
		RecapIds:  readyRecapIDs,
	})
}

func checkSummaryLimit(ctx context.Context, tx postgres.UserTx) error {
	oldestCounted, err := tx.GetNthLatestSummaryTime(ctx, tx.UserID, time.Now().Add(-summaryLimitWindow), maxSummaryCount)
	if postgres.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("count summaries of user %s: %w", tx.UserID, err)
	}
	reason := fmt.Sprintf("You can send %d summaries in 24 hours.", maxSummaryCount)
	return apperror.NewRateLimit(apperror.SummaryLimit, reason, oldestCounted.Add(summaryLimitWindow))
}
