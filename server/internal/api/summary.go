package api

import "boothnote.app/server/internal/postgres"

// NewSummary converts a summary row.
func NewSummary(row postgres.Summary) SummaryEmail {
	return SummaryEmail{
		ID:        row.ID,
		DayKey:    row.DayKey,
		Recipient: row.Recipient,
		RecapIds:  row.RecapIds,
		Status:    SummaryStatus(row.Status),
		SentAt:    row.SentAt,
	}
}
