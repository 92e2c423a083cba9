// Package report holds what the daily summary and the export share: a day's recaps with their
// items, the text form of amounts, and the CSV writer.
package report

import (
	"context"
	"fmt"
	"slices"
	"time"

	"boothnote.app/server/internal/extraction"
	"boothnote.app/server/internal/postgres"
)

// Recap is a recap with its undeleted items and linked cards.
type Recap struct {
	postgres.Recap
	Highlights  []postgres.Highlight
	ActionItems []postgres.ActionItem
	Cards       []postgres.Card
}

// LoadDay returns the undeleted recaps of dayKey in recording order, from one snapshot.
func LoadDay(ctx context.Context, database *postgres.Database, userID, dayKey string) ([]Recap, error) {
	var recaps []Recap
	err := database.ReadSnapshot(ctx, func(tx postgres.Tx) error {
		rows, err := tx.ListDayRecaps(ctx, userID, dayKey)
		if err != nil {
			return err
		}
		recaps, err = attachItems(ctx, tx, userID, rows)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("read recaps of %s: %w", dayKey, err)
	}
	return recaps, nil
}

func attachItems(ctx context.Context, tx postgres.Tx, userID string, rows []postgres.Recap) ([]Recap, error) {
	var recapIDs, cardIDs []string
	for _, row := range rows {
		recapIDs = append(recapIDs, row.ID)
		cardIDs = append(cardIDs, row.CardIds...)
	}
	highlights, err := tx.ListHighlightsOfRecaps(ctx, userID, recapIDs)
	if err != nil {
		return nil, err
	}
	actionItems, err := tx.ListActionItemsOfRecaps(ctx, userID, recapIDs)
	if err != nil {
		return nil, err
	}
	cards, err := tx.ListCardsByID(ctx, userID, cardIDs)
	if err != nil {
		return nil, err
	}

	highlightsByRecapID := groupBy(highlights, func(highlight postgres.Highlight) string { return highlight.RecapID })
	actionItemsByRecapID := groupBy(actionItems, func(item postgres.ActionItem) string { return item.RecapID })
	cardsByID := groupBy(cards, func(card postgres.Card) string { return card.ID })
	recaps := make([]Recap, len(rows))
	for index, row := range rows {
		recap := Recap{Recap: row, Highlights: highlightsByRecapID[row.ID], ActionItems: actionItemsByRecapID[row.ID]}
		for _, cardID := range row.CardIds {
			recap.Cards = append(recap.Cards, cardsByID[cardID]...)
		}
		recaps[index] = recap
	}
	return recaps, nil
}

func groupBy[Item any](items []Item, getKey func(Item) string) map[string][]Item {
	groups := map[string][]Item{}
	for _, item := range items {
		key := getKey(item)
		groups[key] = append(groups[key], item)
	}
	return groups
}

// FormatLocalTime returns the time on the clock where the recap was recorded.
func (r Recap) FormatLocalTime() string {
	return r.RecordedAt.UTC().Add(time.Duration(r.UtcOffsetMinutes) * time.Minute).Format("15:04")
}

// SelectHighlights returns the highlights of one kind, in their stored order.
func (r Recap) SelectHighlights(kind extraction.Kind) []postgres.Highlight {
	return slices.DeleteFunc(slices.Clone(r.Highlights), func(highlight postgres.Highlight) bool {
		return highlight.Kind != string(kind)
	})
}
