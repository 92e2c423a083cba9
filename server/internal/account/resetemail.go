package account

import (
	"context"
	"crypto/rand"
	_ "embed"
	"fmt"
	"math/big"
	"time"

	"github.com/riverqueue/river"

	"boothnote.app/server/internal/mail"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/queue"
)

const (
	resetCodeValueCount = 1_000_000
	// River's backoff spreads these over about 20 seconds. After that the user asks again.
	resetEmailAttemptCount = 3
)

const resetTextFormat = `Your code to reset your Boothnote password:

%s

Enter it in the app within %d minutes. If you didn't ask for it, ignore this email. Your password stays the same.
`

//go:embed resetemail.html
var resetHTMLSource string

var resetHTMLTemplate = mail.MustParseLayout(resetHTMLSource)

// resetEmailArgs holds no code, because River stores job arguments in clear. UserID is empty for
// an email without an account.
type resetEmailArgs struct {
	UserID string `json:"userId"`
}

func (resetEmailArgs) Kind() string { return "send_reset_code" }

func (resetEmailArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: queue.Mail, MaxAttempts: resetEmailAttemptCount}
}

// sendResetCode replaces the user's reset code and emails the new one.
func (s *Service) sendResetCode(ctx context.Context, job *river.Job[resetEmailArgs]) error {
	if job.Args.UserID == "" {
		return nil
	}
	user, err := s.database.GetUser(ctx, job.Args.UserID)
	if postgres.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read user %s: %w", job.Args.UserID, err)
	}
	codeValue, err := rand.Int(rand.Reader, big.NewInt(resetCodeValueCount))
	if err != nil {
		return fmt.Errorf("generate reset code: %w", err)
	}
	code := fmt.Sprintf("%06d", codeValue)
	message, err := buildResetMessage(user.Email, code)
	if err != nil {
		return err
	}
	if err := s.database.ReplaceResetCode(ctx, user.ID, s.hashResetCode(user.ID, code), time.Now().Add(resetCodeLifetime)); err != nil {
		return fmt.Errorf("store reset code of user %s: %w", user.ID, err)
	}
	return s.sender.Send(ctx, message)
}

func buildResetMessage(recipient, code string) (mail.Message, error) {
	minuteCount := int(resetCodeLifetime.Minutes())
	html, err := resetHTMLTemplate.Render(map[string]any{"Code": code, "MinuteCount": minuteCount})
	if err != nil {
		return mail.Message{}, err
	}
	return mail.Message{
		To:      recipient,
		Subject: "Your Boothnote reset code",
		Text:    fmt.Sprintf(resetTextFormat, code, minuteCount),
		HTML:    html,
	}, nil
}
