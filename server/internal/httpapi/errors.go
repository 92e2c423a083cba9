package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/http"
	"os"
	"strconv"
	"time"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/apperror"
)

var statusByCode = map[apperror.Code]int{
	apperror.InvalidRequest:     http.StatusBadRequest,
	apperror.InvalidEmail:       http.StatusBadRequest,
	apperror.InvalidRecipient:   http.StatusBadRequest,
	apperror.InvalidResetCode:   http.StatusBadRequest,
	apperror.PasswordTooShort:   http.StatusBadRequest,
	apperror.PasswordTooLong:    http.StatusBadRequest,
	apperror.TextTooLong:        http.StatusBadRequest,
	apperror.TooManyRecords:     http.StatusBadRequest,
	apperror.Unauthorized:       http.StatusUnauthorized,
	apperror.InvalidCredentials: http.StatusUnauthorized,
	apperror.SessionExpired:     http.StatusUnauthorized,
	apperror.NotFound:           http.StatusNotFound,
	apperror.EmailTaken:         http.StatusConflict,
	apperror.MediaMissing:       http.StatusConflict,
	apperror.NoRecaps:           http.StatusConflict,
	apperror.RecordDeleted:      http.StatusGone,
	apperror.PayloadTooLarge:    http.StatusRequestEntityTooLarge,
	apperror.ImageTooLarge:      http.StatusRequestEntityTooLarge,
	apperror.UnsupportedMedia:   http.StatusUnsupportedMediaType,
	apperror.TooManyAttempts:    http.StatusTooManyRequests,
	apperror.ProcessingLimit:    http.StatusTooManyRequests,
	apperror.SummaryLimit:       http.StatusTooManyRequests,
	apperror.Internal:           http.StatusInternalServerError,
	apperror.Unavailable:        http.StatusServiceUnavailable,
}

var (
	errInternal    = apperror.New(apperror.Internal, "Something went wrong on the server. Try again.")
	errUnavailable = apperror.New(apperror.Unavailable, "The server could not finish the request. Try again.")
)

// writeError answers with err's public form. The text of an unexpected error is only logged.
func (h *Handlers) writeError(w http.ResponseWriter, r *http.Request, err error) {
	failure := classifyError(err)
	status := statusByCode[failure.Code]
	if status >= http.StatusInternalServerError && !errors.Is(r.Context().Err(), context.Canceled) {
		h.Logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
	}
	if !failure.RetryAt.IsZero() {
		retrySeconds := max(1, int(math.Ceil(time.Until(failure.RetryAt).Seconds())))
		w.Header().Set("Retry-After", strconv.Itoa(retrySeconds))
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(api.NewError(failure)) // Fails only if the client has disconnected.
}

// writeRequestError answers a request whose parameters or JSON body could not be decoded.
func (h *Handlers) writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	if classifyError(err) != errInternal {
		h.writeError(w, r, err)
		return
	}
	message := "The request body must be a JSON object."
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		message = typeError.Field + " has the wrong type."
	} else if parameterError, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		message = parameterError.ParamName + " is malformed or repeated."
	}
	h.writeError(w, r, apperror.New(apperror.InvalidRequest, message))
}

func classifyError(err error) *apperror.Error {
	if failure, ok := errors.AsType[*apperror.Error](err); ok {
		return failure
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("The request is larger than %d MB.", tooLarge.Limit/megabyte)
		return apperror.New(apperror.PayloadTooLarge, message)
	}
	if errors.Is(err, context.DeadlineExceeded) || errors.Is(err, os.ErrDeadlineExceeded) {
		return errUnavailable
	}
	return errInternal
}
