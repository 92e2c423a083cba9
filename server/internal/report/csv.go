package report

import (
	"encoding/csv"
	"io"
	"regexp"
	"slices"
	"strings"

	"boothnote.app/server/internal/extraction"
	"boothnote.app/server/internal/postgres"
)

// Without the byte order mark, Excel decodes a CSV file in the system's legacy code page.
const byteOrderMark = "\uFEFF"

var (
	// formulaPattern matches a formula's first character, in ASCII or full width, wherever a cell can
	// start. Excel in a locale with a decimal comma splits at semicolons and ignores quotes there.
	formulaPattern = regexp.MustCompile(`(^[\s\p{Z}\p{Cc}\p{Cf}"]*|[;\t\n]"*)([=+\-@＝＋－＠])`)
	// Excel reads the booths 3-12, 0418 and 1E12 as a date, 418 and 1,000,000,000,000.
	convertibleBoothPattern = regexp.MustCompile(`(?i)^(\d+([-/.:]\d+)+|0\d+|\d+E[-+]?\d+)$`)
	lineBreakReplacer       = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

var contextColumns = []string{"Date", "Time", "Event", "Vendor", "Booth"}

// Table describes one kind of CSV file.
type Table struct {
	// Columns follow the date, time, event, vendor and booth, with which every row starts.
	Columns   []string
	BuildRows func(Recap) [][]string
}

// PriceTable has one row for each price.
var PriceTable = Table{
	Columns:   []string{"Product", "Price", "Currency", "Unit", "Price check", "MOQ", "Contact"},
	BuildRows: buildPriceRows,
}

// CSVWriter writes a Table that Excel opens in any script and in which no cell runs as a formula.
type CSVWriter struct {
	table  Table
	writer *csv.Writer
}

// NewCSVWriter writes the header of table to output.
func NewCSVWriter(output io.Writer, table Table) (*CSVWriter, error) {
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	header := slices.Concat(contextColumns, table.Columns)
	header[0] = byteOrderMark + header[0]
	return &CSVWriter{table: table, writer: writer}, writer.WriteAll([][]string{header})
}

// WriteRecaps writes and flushes the rows of recaps.
func (w *CSVWriter) WriteRecaps(recaps []Recap) error {
	var rows [][]string
	for _, recap := range recaps {
		contextCells := []string{recap.DayKey, recap.FormatLocalTime(), GetText(recap.Event), GetText(recap.VendorName), formatBoothCell(recap)}
		for _, cells := range w.table.BuildRows(recap) {
			row := slices.Concat(contextCells, cells)
			for index, cell := range row {
				row[index] = escapeFormulas(cell)
			}
			rows = append(rows, row)
		}
	}
	return w.writer.WriteAll(rows)
}

// escapeFormulas inserts an apostrophe, which makes a spreadsheet read the cell as text.
func escapeFormulas(cell string) string {
	return formulaPattern.ReplaceAllString(lineBreakReplacer.Replace(cell), "$1'$2")
}

func formatBoothCell(recap Recap) string {
	return convertibleBoothPattern.ReplaceAllString(GetText(recap.Booth), "'$0")
}

func buildPriceRows(recap Recap) [][]string {
	moqs, contacts := FormatMOQs(recap), FormatContacts(recap.Cards)
	var rows [][]string
	for _, price := range recap.SelectHighlights(extraction.KindPrice) {
		rows = append(rows, append(buildPriceCells(price), moqs, contacts))
	}
	return rows
}

func buildPriceCells(price postgres.Highlight) []string {
	var digits, check string
	if price.Amount != nil {
		digits = formatDigits(*price.Amount)
	}
	if !price.AmountVerified {
		check = "Unverified"
	}
	return []string{price.Text, digits, GetText(price.Currency), GetText(price.Unit), check}
}
