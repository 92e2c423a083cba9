package changeset

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/media"
	"boothnote.app/server/internal/postgres"
)

// MaxChangeCount is the number of records in one push, not counting the settings.
const MaxChangeCount = 100

// errNothingWritten rolls back a push that changed no row. Committing it would notify the phone,
// which would sync and send the same rejected changes again.
var errNothingWritten = errors.New("push changed no row")

// Push applies each change on its own and returns the results in request order.
func (s *Service) Push(ctx context.Context, userID string, request api.PushRequest) (api.PushResponse, error) {
	if len(request.Recaps)+len(request.Highlights)+len(request.ActionItems)+len(request.Cards) > MaxChangeCount {
		message := fmt.Sprintf("One sync request can carry at most %d records.", MaxChangeCount)
		return api.PushResponse{}, apperror.New(apperror.TooManyRecords, message)
	}
	var response api.PushResponse
	err := s.database.WriteAsUser(ctx, userID, func(tx postgres.UserTx) (err error) {
		push := &pushTx{UserTx: tx, service: s, confirmedIDs: request.ConfirmedIds}
		if response, err = push.applyRequest(ctx, request); err != nil {
			return err
		}
		if !push.hasWritten {
			return errNothingWritten
		}
		return nil
	})
	if err != nil && !errors.Is(err, errNothingWritten) {
		return api.PushResponse{}, err
	}
	response.ServerTime = time.Now().UTC()
	return response, nil
}

// pushTx is the transaction of one push.
type pushTx struct {
	postgres.UserTx
	service *Service
	// confirmedIDs name the records that the phone has received from the server before.
	confirmedIDs []string
	hasWritten   bool
}

// applyRequest applies cards before the recaps that link them, and recaps before their items.
func (tx *pushTx) applyRequest(ctx context.Context, request api.PushRequest) (response api.PushResponse, err error) {
	if response.Cards, err = applyAll[api.CardResult](ctx, tx, cardTable{tx}, request.Cards); err != nil {
		return response, err
	}
	if response.Recaps, err = applyAll[api.RecapResult](ctx, tx, recapTable{tx}, request.Recaps); err != nil {
		return response, err
	}
	if response.Highlights, err = applyAll[api.HighlightResult](ctx, tx, highlightTable{tx}, request.Highlights); err != nil {
		return response, err
	}
	if response.ActionItems, err = applyAll[api.ActionItemResult](ctx, tx, actionItemTable{tx}, request.ActionItems); err != nil {
		return response, err
	}
	if request.Settings != nil {
		response.Settings, err = tx.applySettings(ctx, *request.Settings)
	}
	return response, err
}

// result is the underlying type of the generated result types of the four collections.
type result[Record any] = struct {
	Error   *api.Error      `json:"error,omitempty"`
	ID      string          `json:"id"`
	Outcome api.PushOutcome `json:"outcome"`
	Record  *Record         `json:"record,omitempty"`
}

func applyAll[Result ~result[Record], Row, Record any](
	ctx context.Context, tx *pushTx, table recordTable[Row, Record], changes []json.RawMessage,
) ([]Result, error) {
	results := make([]Result, len(changes))
	for index, body := range changes {
		applied, err := applyRecordChange(ctx, tx, table, body)
		if err != nil {
			return nil, fmt.Errorf("apply change to record %q: %w", applied.ID, err)
		}
		results[index] = Result(applied)
	}
	return results, nil
}

// applyRecordChange returns an error only for a failure of the server, not for an invalid change.
func applyRecordChange[Row, Record any](
	ctx context.Context, tx *pushTx, table recordTable[Row, Record], body json.RawMessage,
) (applied result[Record], err error) {
	if applied.ID, err = decodeID(body); err != nil {
		applied.Outcome, applied.Error = api.PushOutcomeRejected, getRejection(err)
		return applied, nil
	}
	applied.Outcome, err = resolveRecordChange(ctx, tx, table, applied.ID, body)
	if applied.Error = getRejection(err); err != nil && applied.Error == nil {
		return applied, err
	}
	row, err := table.load(ctx, applied.ID)
	if postgres.IsNotFound(err) {
		return applied, nil
	}
	applied.Record = new(table.convert(row))
	return applied, err
}

// getRejection returns the wire form of a validation error, or nil for any other value.
func getRejection(err error) *api.Error {
	if failure, ok := errors.AsType[*apperror.Error](err); ok {
		return new(api.NewError(failure))
	}
	return nil
}

func (tx *pushTx) enqueuePurge(ctx context.Context, kind media.Kind, recordID string) error {
	_, err := tx.service.jobs.InsertTx(ctx, tx.Pgx, media.PurgeArgs{UserID: tx.UserID, MediaKind: kind, RecordID: recordID}, nil)
	return err
}
