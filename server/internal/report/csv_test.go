package report

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/postgres"
)

func TestFormulaGetsAnApostrophe(t *testing.T) {
	for cell, expected := range map[string]string{
		"=1+1": "'=1+1", "+1": "'+1", "-1+1": "'-1+1", "@SUM(A1)": "'@SUM(A1)", "＝1+1": "'＝1+1",
		"\t =1": "\t '=1", "\u200b=1": "\u200b'=1", "a;=1;=2": "a;'=1;'=2", `a;"=1`: `a;"'=1`, "a\r=1": "a\n'=1",
	} {
		assert.Equal(t, expected, escapeFormulas(cell))
	}
}

func TestOrdinaryCellIsUnchanged(t *testing.T) {
	for _, cell := range []string{"", "28.5", "B-214", "mei@example.com", "A + B = C", "Mei, +1 202 555 0142", "नीलम"} {
		assert.Equal(t, cell, escapeFormulas(cell))
	}
}

func TestBoothThatExcelWouldConvertStaysText(t *testing.T) {
	for booth, expected := range map[string]string{"3-12": "'3-12", "0418": "'0418", "1E12": "'1E12", "418": "418", "3F-112": "3F-112"} {
		assert.Equal(t, expected, formatBoothCell(Recap{Recap: postgres.Recap{Booth: &booth}}))
	}
}

func TestPriceFileMarksUnverifiedAmounts(t *testing.T) {
	var actual strings.Builder
	writer, err := NewCSVWriter(&actual, PriceTable)
	require.NoError(t, err)

	require.NoError(t, writer.WriteRecaps([]Recap{{
		Recap: postgres.Recap{DayKey: "2027-03-10", VendorName: new("Kandara Gems, Ltd")},
		Highlights: []postgres.Highlight{
			{Kind: "price", Text: "Spinel", Amount: new(18.5), Currency: new("USD"), Unit: new("carat")},
			{Kind: "moq", Text: "MOQ 50 carats", Amount: new(50.0), Unit: new("carat")},
		},
	}}))

	expected := "\uFEFFDate,Time,Event,Vendor,Booth,Product,Price,Currency,Unit,Price check,MOQ,Contact\r\n" +
		"2027-03-10,00:00,,\"Kandara Gems, Ltd\",,Spinel,18.5,USD,carat,Unverified,50 carats (unverified),\r\n"
	assert.Equal(t, expected, actual.String())
}
