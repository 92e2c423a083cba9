package runner

import (
	"context"
	"errors"

	"boothnote.app/server/internal/model"
)

// FailureCode says why a run failed.
type FailureCode string

// The errorCode values of Recap and Card in openapi.yaml. Handlers replace FailureInvalidInput with
// invalid_audio or invalid_image.
const (
	FailureNoSpeech         FailureCode = "no_speech"
	FailureInvalidInput     FailureCode = "invalid_input"
	FailureTimeout          FailureCode = "timeout"
	FailureModelUnavailable FailureCode = "model_unavailable"
	FailureModelRefused     FailureCode = "model_refused"
	FailureInvalidOutput    FailureCode = "invalid_output"
	FailureInterrupted      FailureCode = "interrupted"
	FailureProcessingLimit  FailureCode = "processing_limit"
	FailureInternal         FailureCode = "internal"
)

// modelError marks an error that fails a run instead of restarting it.
type modelError struct {
	cause error
}

func (e *modelError) Error() string { return e.cause.Error() }

func (e *modelError) Unwrap() error { return e.cause }

func classifyFailure(err error) FailureCode {
	switch {
	case errors.Is(err, model.ErrUnavailable): // First, because a connect timeout is also a deadline.
		return FailureModelUnavailable
	case errors.Is(err, context.DeadlineExceeded):
		return FailureTimeout
	case errors.Is(err, model.ErrNoSpeech):
		return FailureNoSpeech
	case errors.Is(err, model.ErrInvalidInput):
		return FailureInvalidInput
	case errors.Is(err, model.ErrRefused):
		return FailureModelRefused
	case errors.Is(err, model.ErrInvalidOutput):
		return FailureInvalidOutput
	default:
		return FailureInternal
	}
}

// DescribeFailure returns the first sentence of a user-facing message, such as "Translation timed
// out." for the activity "Translation".
func DescribeFailure(activity string, code FailureCode) string {
	switch code {
	case FailureTimeout:
		return activity + " timed out."
	case FailureModelUnavailable:
		return activity + " is unavailable right now."
	case FailureModelRefused:
		return activity + " was refused by the AI service."
	case FailureInvalidOutput:
		return activity + " gave an answer we couldn’t use."
	case FailureInterrupted:
		return activity + " was interrupted."
	case FailureProcessingLimit:
		return activity + " has to wait, because you’ve reached the limit of 1,000 recaps, cards and corrections in 24 hours."
	default:
		return activity + " failed."
	}
}
