package changeset

import (
	"context"
	"fmt"
	"strings"
	"time"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/validate"
)

// PageSize is the number of rows after which a page ends, once their transaction is complete.
const PageSize = 1000

const cursorLayout = "2006-01-02T15:04:05.000000Z07:00"

// Pull returns the page of changes after cursor. An empty cursor starts from the beginning.
func (s *Service) Pull(ctx context.Context, userID, cursor string) (api.ChangePage, error) {
	var since time.Time
	if cursor != "" {
		var err error
		// An offset's unescaped plus sign arrives as a space.
		if since, err = time.Parse(time.RFC3339, strings.ReplaceAll(cursor, " ", "+")); err != nil {
			return api.ChangePage{}, validate.Errorf("since must be an ISO 8601 time with a zone.")
		}
	}
	var page api.ChangePage
	err := s.database.ReadSnapshot(ctx, func(tx postgres.Tx) (err error) {
		page, err = readPage(ctx, tx, userID, since)
		return err
	})
	page.ServerTime = time.Now().UTC()
	return page, err
}

func readPage(ctx context.Context, tx postgres.Tx, userID string, since time.Time) (api.ChangePage, error) {
	page := api.ChangePage{
		Recaps:      []api.Recap{},
		Highlights:  []api.Highlight{},
		ActionItems: []api.ActionItem{},
		Cards:       []api.Card{},
	}
	user, err := tx.GetUser(ctx, userID)
	if postgres.IsNotFound(err) {
		return page, postgres.ErrUserNotFound
	}
	if err != nil {
		return page, fmt.Errorf("read user: %w", err)
	}
	page.Cursor = user.LastChangedAt.Format(cursorLayout)
	if !user.LastChangedAt.After(since) {
		return page, nil
	}
	if user.SettingsChangedAt.After(since) {
		page.Settings = new(api.NewSettings(user))
	}

	until, err := tx.FindPageBound(ctx, userID, since, PageSize)
	if postgres.IsNotFound(err) {
		until = user.LastChangedAt
	} else if err != nil {
		return page, fmt.Errorf("find page bound: %w", err)
	}
	page.Cursor = until.Format(cursorLayout)
	page.HasMore = user.LastChangedAt.After(until)
	if page.HasMore {
		if page.RemainingRecapCount, err = tx.CountChangedRecaps(ctx, userID, until); err != nil {
			return page, fmt.Errorf("count remaining recaps: %w", err)
		}
	}

	recaps, err := tx.ListChangedRecaps(ctx, userID, since, until)
	if err != nil {
		return page, fmt.Errorf("list recaps: %w", err)
	}
	highlights, err := tx.ListChangedHighlights(ctx, userID, since, until)
	if err != nil {
		return page, fmt.Errorf("list highlights: %w", err)
	}
	actionItems, err := tx.ListChangedActionItems(ctx, userID, since, until)
	if err != nil {
		return page, fmt.Errorf("list action items: %w", err)
	}
	cards, err := tx.ListChangedCards(ctx, userID, since, until)
	if err != nil {
		return page, fmt.Errorf("list cards: %w", err)
	}
	page.Recaps = api.ConvertAll(recaps, api.NewRecap)
	page.Highlights = api.ConvertAll(highlights, api.NewHighlight)
	page.ActionItems = api.ConvertAll(actionItems, api.NewActionItem)
	page.Cards = api.ConvertAll(cards, api.NewCard)
	return page, nil
}
