package export

import (
	"context"
	"io"
	"strconv"
	"strings"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/extraction"
	"boothnote.app/server/internal/language"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/report"
)

var recapTable = report.Table{
	Columns: []string{
		"Products", "Prices", "MOQ", "Notes", "Action items", "Contact",
		"English transcript", "Original transcript", "Language", "Seconds", "Status",
	},
	BuildRows: buildRecapRows,
}

func (e exporter) writeRecapsCSV(ctx context.Context, output io.Writer) error {
	return e.writeTable(ctx, output, recapTable)
}

func (e exporter) writePricesCSV(ctx context.Context, output io.Writer) error {
	return e.writeTable(ctx, output, report.PriceTable)
}

func (e exporter) writeTable(ctx context.Context, output io.Writer, table report.Table) error {
	writer, err := report.NewCSVWriter(output, table)
	if err != nil {
		return err
	}
	return e.visitDays(ctx, writer.WriteRecaps)
}

func buildRecapRows(recap report.Recap) [][]string {
	getText := func(highlight postgres.Highlight) string { return highlight.Text }
	spoken, _ := language.Resolve(recap.Language)
	return [][]string{{
		formatLines(recap.SelectHighlights(extraction.KindProduct), getText),
		formatLines(recap.SelectHighlights(extraction.KindPrice), formatPrice),
		report.FormatMOQs(recap),
		formatLines(recap.SelectHighlights(extraction.KindNote), getText),
		formatLines(recap.ActionItems, formatActionItem),
		report.FormatContacts(recap.Cards),
		report.GetText(recap.TranscriptEnglish),
		report.GetText(recap.TranscriptOriginal),
		spoken.EnglishName,
		strconv.Itoa(recap.DurationSec),
		recap.Status,
	}}
}

func formatLines[Item any](items []Item, formatItem func(Item) string) string {
	return strings.Join(api.ConvertAll(items, formatItem), "\n")
}

func formatPrice(highlight postgres.Highlight) string {
	price := report.NewPrice(highlight)
	return report.JoinText(": ", price.Description, price.FormatValue())
}

func formatActionItem(item postgres.ActionItem) string {
	line := "[ ] " + item.Text
	if item.Done {
		line = "[x] " + item.Text
	}
	if item.DueHint != nil {
		line += " (" + *item.DueHint + ")"
	}
	return line
}
