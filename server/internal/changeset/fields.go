package changeset

import (
	"time"

	"github.com/oapi-codegen/nullable"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/language"
	"boothnote.app/server/internal/mail"
	"boothnote.app/server/internal/validate"
)

// Stored times stay within the years that RFC 3339 can express in any zone.
const (
	minYear = 1900
	maxYear = 9998
)

// parser validates the value of a field and returns the value to store.
type parser[Input, Output any] = func(field string, value Input) (Output, error)

// nullableText tells an absent field, which keeps the stored value, from null, which clears it.
type nullableText = nullable.Nullable[string]

// setField stores the parsed value in target, unless the change omits the field.
func setField[Input, Output any](target *Output, field string, value *Input, parse parser[Input, Output]) (err error) {
	if value != nil {
		*target, err = parse(field, *value)
	}
	return err
}

// setNullableText is setField for text that null or a blank value clears.
func setNullableText(target **string, field string, value nullableText, parse parser[string, string]) error {
	if !value.IsSpecified() {
		return nil
	}
	text, _ := value.Get() // Null gives the empty string.
	parsed, err := parse(field, text)
	*target = validate.NilIfEmpty(parsed)
	return err
}

func isEqual[T comparable](first, second *T) bool {
	if first == nil || second == nil {
		return first == second
	}
	return *first == *second
}

func parseBoolean(_ string, value bool) (bool, error) {
	return value, nil
}

func parseShortText(field, value string) (string, error) {
	return validate.Text(field, value, validate.MaxShortTextLength)
}

func parseRequiredText(field, value string) (string, error) {
	text, err := parseShortText(field, value)
	if err == nil && text == "" {
		return "", validate.Errorf("%s must not be empty.", field)
	}
	return text, err
}

func parseTime(field, value string) (time.Time, error) {
	parsed, err := time.Parse(time.RFC3339, value)
	if err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
		return time.Time{}, validate.Errorf("%s must be an ISO 8601 time with a zone.", field)
	}
	// PostgreSQL stores microseconds.
	return parsed.UTC().Truncate(time.Microsecond), nil
}

func parseLanguage(field, value string) (string, error) {
	resolved, isSupported := language.Resolve(value)
	if !isSupported {
		return "", validate.Errorf("%s is not a supported language.", field)
	}
	return resolved.Tag, nil
}

func newRangeParser(minimum, maximum int) parser[int, int] {
	return func(field string, value int) (int, error) {
		if value < minimum || value > maximum {
			return 0, validate.Errorf("%s must be between %d and %d.", field, minimum, maximum)
		}
		return value, nil
	}
}

func newEmailParser(invalidCode apperror.Code) parser[string, string] {
	return func(field, value string) (string, error) {
		text, err := parseShortText(field, value)
		if text == "" {
			return "", err
		}
		address, isValid := mail.NormalizeAddress(text)
		if !isValid {
			return "", apperror.New(invalidCode, field+" is not a valid email address.")
		}
		return address, nil
	}
}
