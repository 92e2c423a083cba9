// Package validate holds the input rules shared by all operations. Every error it returns is an
// *apperror.Error that names the field.
package validate

import (
	"fmt"
	"regexp"
	"strings"
	"time"
	"unicode/utf8"

	"boothnote.app/server/internal/apperror"
)

// Text limits, in Unicode code points.
const (
	MaxShortTextLength  = 500
	MaxTranscriptLength = 20_000
)

var idPattern = regexp.MustCompile(`^[A-Za-z0-9_-]{1,64}$`)

// ID checks the syntax of a record ID.
func ID(field, value string) error {
	if !idPattern.MatchString(value) {
		return Errorf("%s must be 1 to 64 letters, digits, hyphens or underscores.", field)
	}
	return nil
}

// DayKey checks that value is a calendar date in the form YYYY-MM-DD.
func DayKey(field, value string) error {
	if _, err := time.Parse(time.DateOnly, value); err != nil {
		return Errorf("%s must be a date in the form YYYY-MM-DD.", field)
	}
	return nil
}

// Text returns value without surrounding white space. It refuses text that is longer than
// maxLength or that PostgreSQL cannot store.
func Text(field, value string, maxLength int) (string, error) {
	if strings.ContainsRune(value, 0) || !utf8.ValidString(value) {
		return "", Errorf("%s contains a character that cannot be stored.", field)
	}
	trimmed := strings.TrimSpace(value)
	if utf8.RuneCountInString(trimmed) > maxLength {
		return "", apperror.New(apperror.TextTooLong, fmt.Sprintf("%s is longer than %d characters.", field, maxLength))
	}
	return trimmed, nil
}

// NilIfEmpty returns the nullable column value for text.
func NilIfEmpty(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}

// Errorf returns an invalid_request error with a formatted message.
func Errorf(format string, arguments ...any) error {
	return apperror.New(apperror.InvalidRequest, fmt.Sprintf(format, arguments...))
}
