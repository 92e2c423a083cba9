// Package export writes all records of an account as a ZIP archive. docs/daily-summary.md lists its
// files.
package export

import (
	"archive/zip"
	"context"
	"fmt"
	"io"
	"time"

	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/report"
)

const cardPageSize = 500

// exporter reads one day or one page of cards at a time. Memory use therefore does not grow with
// the account, and a slow download holds no database connection.
type exporter struct {
	database *postgres.Database
	userID   string
}

// WriteArchive streams the archive of the user to output. After an error the output is incomplete.
func WriteArchive(ctx context.Context, output io.Writer, database *postgres.Database, userID string) error {
	source := exporter{database: database, userID: userID}
	archive := zip.NewWriter(output)
	for _, file := range []struct {
		name         string
		writeContent func(context.Context, io.Writer) error
	}{
		{"recaps.csv", source.writeRecapsCSV},
		{"prices.csv", source.writePricesCSV},
		{"cards.vcf", source.writeVCards},
		{"records.json", source.writeRecordsJSON},
	} {
		entry, err := archive.CreateHeader(&zip.FileHeader{Name: file.name, Method: zip.Deflate, Modified: time.Now()})
		if err != nil {
			return fmt.Errorf("add %s to archive: %w", file.name, err)
		}
		if err := file.writeContent(ctx, entry); err != nil {
			return fmt.Errorf("write %s: %w", file.name, err)
		}
	}
	return archive.Close()
}

func (e exporter) visitDays(ctx context.Context, visit func([]report.Recap) error) error {
	dayKeys, err := e.database.ListRecapDayKeys(ctx, e.userID)
	if err != nil {
		return fmt.Errorf("read day keys: %w", err)
	}
	for _, dayKey := range dayKeys {
		recaps, err := report.LoadDay(ctx, e.database, e.userID, dayKey)
		if err != nil {
			return err
		}
		if err := visit(recaps); err != nil {
			return err
		}
	}
	return nil
}

func (e exporter) visitCardPages(ctx context.Context, visit func([]postgres.Card) error) error {
	for afterID := ""; ; {
		cards, err := e.database.ListCardsAfterID(ctx, e.userID, afterID, cardPageSize)
		if err != nil {
			return fmt.Errorf("read cards: %w", err)
		}
		if len(cards) == 0 {
			return nil
		}
		if err := visit(cards); err != nil {
			return err
		}
		afterID = cards[len(cards)-1].ID
	}
}
