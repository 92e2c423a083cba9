// Package apperror defines the failures that the API reports to its clients. Any other error is
// logged and reported as Internal.
package apperror

import "time"

// Code identifies a failure on the wire. Package httpapi maps each one to an HTTP status.
type Code string

// The codes listed for the Error schema in openapi.yaml.
const (
	InvalidRequest     Code = "invalid_request"
	InvalidEmail       Code = "invalid_email"
	InvalidRecipient   Code = "invalid_recipient"
	InvalidResetCode   Code = "invalid_reset_code"
	PasswordTooShort   Code = "password_too_short"
	PasswordTooLong    Code = "password_too_long"
	TextTooLong        Code = "text_too_long"
	TooManyRecords     Code = "too_many_records"
	Unauthorized       Code = "unauthorized"
	InvalidCredentials Code = "invalid_credentials"
	SessionExpired     Code = "session_expired"
	NotFound           Code = "not_found"
	EmailTaken         Code = "email_taken"
	MediaMissing       Code = "media_missing"
	NoRecaps           Code = "no_recaps"
	RecordDeleted      Code = "record_deleted"
	PayloadTooLarge    Code = "payload_too_large"
	ImageTooLarge      Code = "image_too_large"
	UnsupportedMedia   Code = "unsupported_media"
	TooManyAttempts    Code = "too_many_attempts"
	ProcessingLimit    Code = "processing_limit"
	SummaryLimit       Code = "summary_limit"
	Internal           Code = "internal"
	Unavailable        Code = "unavailable"
)

// Failures shared by every kind of record.
var (
	ErrNotFound      = New(NotFound, "This item was not found.")
	ErrRecordDeleted = New(RecordDeleted, "This item was deleted.")
)

// Error is a failure whose message is safe to show to the user.
type Error struct {
	Code    Code
	Message string
	// RetryAt is the time at which a rate limit ends, or zero.
	RetryAt time.Time
}

// New returns an Error without a retry time.
func New(code Code, message string) *Error {
	return &Error{Code: code, Message: message}
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}
