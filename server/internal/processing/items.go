package processing

import (
	"context"
	"fmt"
	"slices"

	"boothnote.app/server/internal/extraction"
	"boothnote.app/server/internal/postgres"
)

const actionItemKind = "action"

// kindOrder puts the most useful highlights first, because Home shows only two.
var kindOrder = []extraction.Kind{extraction.KindPrice, extraction.KindMOQ, extraction.KindProduct, extraction.KindNote}

// saveItems replaces the recap's extracted items with result and keeps those that the user touched.
func saveItems(ctx context.Context, tx postgres.UserTx, recap postgres.Recap, result extraction.Result) error {
	if err := saveHighlights(ctx, tx, recap, result.Highlights); err != nil {
		return fmt.Errorf("save highlights: %w", err)
	}
	if err := saveActionItems(ctx, tx, recap, result.Actions); err != nil {
		return fmt.Errorf("save action items: %w", err)
	}
	return tx.RemoveOutdatedItems(ctx, tx.UserID, recap.ID, tx.ChangedAt)
}

func saveHighlights(ctx context.Context, tx postgres.UserTx, recap postgres.Recap, extracted []extraction.Highlight) error {
	stored, err := tx.ListHighlightsForExtraction(ctx, tx.UserID, recap.ID)
	if err != nil {
		return err
	}
	var rows []postgres.Highlight
	for _, highlight := range extracted {
		rows = append(rows, postgres.Highlight{
			Kind: string(highlight.Kind), Text: highlight.Text, Amount: highlight.Amount, Currency: highlight.Currency,
			Unit: highlight.Unit, SourceQuote: highlight.SourceQuote, AmountVerified: highlight.AmountVerified,
		})
	}
	items := mergeItems(rows, stored, func(row postgres.Highlight) itemState {
		return itemState{row.ID, getText(row.ExtractionHash), buildItemKey(row.Kind, row.Text, row.Amount), row.UserTouched, row.Deleted}
	})
	slices.SortStableFunc(items, func(left, right mergedItem[postgres.Highlight]) int {
		return slices.Index(kindOrder, extraction.Kind(left.row.Kind)) - slices.Index(kindOrder, extraction.Kind(right.row.Kind))
	})

	var upserts []postgres.UpsertExtractedHighlightParams
	for position, item := range items {
		row := item.row
		upserts = append(upserts, postgres.UpsertExtractedHighlightParams{
			UserID: tx.UserID, ID: item.id, RecapID: recap.ID, Position: position,
			Kind: row.Kind, Text: row.Text, Amount: row.Amount, Currency: row.Currency, Unit: row.Unit,
			SourceQuote: row.SourceQuote, AmountVerified: row.AmountVerified,
			ExtractionHash: &item.hash, UpdatedAt: recap.UpdatedAt, ChangedAt: tx.ChangedAt,
		})
	}
	return tx.UpsertExtractedHighlight(ctx, upserts).Close()
}

func saveActionItems(ctx context.Context, tx postgres.UserTx, recap postgres.Recap, extracted []extraction.Action) error {
	stored, err := tx.ListActionItemsForExtraction(ctx, tx.UserID, recap.ID)
	if err != nil {
		return err
	}
	var rows []postgres.ActionItem
	for _, action := range extracted {
		rows = append(rows, postgres.ActionItem{Text: action.Text, DueHint: action.DueHint})
	}
	items := mergeItems(rows, stored, func(row postgres.ActionItem) itemState {
		return itemState{row.ID, getText(row.ExtractionHash), buildItemKey(actionItemKind, row.Text, nil), row.UserTouched, row.Deleted}
	})

	var upserts []postgres.UpsertExtractedActionItemParams
	for position, item := range items {
		upserts = append(upserts, postgres.UpsertExtractedActionItemParams{
			UserID: tx.UserID, ID: item.id, RecapID: recap.ID, Position: position,
			Text: item.row.Text, DueHint: item.row.DueHint,
			ExtractionHash: &item.hash, UpdatedAt: recap.UpdatedAt, ChangedAt: tx.ChangedAt,
		})
	}
	return tx.UpsertExtractedActionItem(ctx, upserts).Close()
}
