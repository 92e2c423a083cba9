package processing

import (
	"context"
	"fmt"

	"boothnote.app/server/internal/extraction"
	"boothnote.app/server/internal/postgres"
)

// reverifyHighlights checks the stored highlights against the recap's changed English text. The next
// extraction cannot do this, because it keeps the user's highlights and may fail.
func reverifyHighlights(ctx context.Context, tx postgres.UserTx, recap postgres.Recap) error {
	rows, err := tx.ListHighlightsForExtraction(ctx, tx.UserID, recap.ID)
	if err != nil {
		return fmt.Errorf("list highlights of recap %s: %w", recap.ID, err)
	}
	highlights := make([]extraction.Highlight, len(rows))
	for index, row := range rows {
		highlights[index] = extraction.Highlight{
			Kind: extraction.Kind(row.Kind), Text: row.Text, Amount: row.Amount, Currency: row.Currency, Unit: row.Unit,
		}
	}

	var updates []postgres.UpdateHighlightVerificationParams
	for index, checked := range extraction.VerifyAmounts(highlights, getText(recap.TranscriptEnglish)) {
		row := rows[index]
		isVerified := checked.AmountVerified || isAmountConfirmedByUser(row)
		isChanged := isVerified != row.AmountVerified || getText(checked.SourceQuote) != getText(row.SourceQuote)
		if isDeletedByUser := row.Deleted && !row.RemovedByExtraction; isChanged && !isDeletedByUser {
			updates = append(updates, postgres.UpdateHighlightVerificationParams{
				UserID: tx.UserID, ID: row.ID, SourceQuote: checked.SourceQuote, AmountVerified: isVerified, ChangedAt: tx.ChangedAt,
			})
		}
	}
	return tx.UpdateHighlightVerification(ctx, updates).Close()
}

// isAmountConfirmedByUser reports an amount that the user typed, or saved although no text stated it.
func isAmountConfirmedByUser(row postgres.Highlight) bool {
	isTyped := buildItemKey(row.Kind, row.Text, row.Amount).hash != getText(row.ExtractionHash)
	return isTyped || (row.AmountVerified && row.SourceQuote == nil)
}
