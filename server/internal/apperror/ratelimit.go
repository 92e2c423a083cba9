package apperror

import (
	"fmt"
	"math"
	"time"
)

// Longer delays are stated in hours.
const maxDelayInMinutes = 120

// NewRateLimit returns an Error whose message is reason followed by the time left until retryAt.
func NewRateLimit(code Code, reason string, retryAt time.Time) *Error {
	message := fmt.Sprintf("%s Try again in %s.", reason, formatDelay(time.Until(retryAt)))
	return &Error{Code: code, Message: message, RetryAt: retryAt}
}

// formatDelay rounds up, so that a retry after the stated time succeeds.
func formatDelay(delay time.Duration) string {
	switch minuteCount := math.Ceil(delay.Minutes()); {
	case minuteCount <= 1:
		return "a minute"
	case minuteCount <= maxDelayInMinutes:
		return fmt.Sprintf("%.0f minutes", minuteCount)
	default:
		return fmt.Sprintf("%.0f hours", math.Ceil(delay.Hours()))
	}
}
