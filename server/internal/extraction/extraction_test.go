package extraction_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/extraction"
	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/samples"
)

const priceJSON = `{"kind":"price","text":"Sapphire","amount":28,"currency":"USD","unit":"carat"}`

func buildReply(highlightsJSON ...string) string {
	return `{"highlights":[` + strings.Join(highlightsJSON, ",") + `],"actions":[],"vendorName":null}`
}

func parseHighlight(t *testing.T, highlightJSON string) extraction.Highlight {
	t.Helper()
	result, err := extraction.Parse(buildReply(highlightJSON))
	require.NoError(t, err)
	require.Len(t, result.Highlights, 1)
	return result.Highlights[0]
}

func TestParseKeepsEverySampleExtractionUnchanged(t *testing.T) {
	for _, recap := range samples.LoadRecaps() {
		reply, err := json.Marshal(recap.Expected)
		require.NoError(t, err)

		actual, err := extraction.Parse(string(reply))

		require.NoError(t, err)
		assert.Equal(t, recap.Expected, actual, recap.ID)
	}
}

func TestParseAcceptsAWrappedReply(t *testing.T) {
	for name, format := range map[string]string{
		"json fence":            "```json\n%s\n```",
		"plain fence":           "```%s```",
		"fence inside prose":    "Here it is:\n```JSON\n%s\n```\nDone.",
		"think block":           "<think>The {price} is 28.</think>\n%s",
		"think block and fence": "<think>```</think>```json\n%s\n```",
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := extraction.Parse(fmt.Sprintf(format, buildReply(priceJSON)))

			require.NoError(t, err)
			assert.Equal(t, new(28.0), actual.Highlights[0].Amount)
		})
	}
}

func TestParseRejectsAnInvalidReplyWithoutQuotingIt(t *testing.T) {
	for name, reply := range map[string]string{
		"empty":            "",
		"prose":            "Sapphire costs 28.",
		"null":             "null",
		"missing arrays":   `{"vendorName":"Sapphire Ltd"}`,
		"unescaped quote":  `{"highlights":[{"text":"Sapphire 12" tile"}]}`,
		"truncated":        `{"highlights":[{"kind":"pri`,
		"unclosed think":   "<think>" + buildReply(priceJSON),
		"unknown kind":     buildReply(`{"kind":"Sapphire","text":"a"}`),
		"amount as text":   buildReply(`{"kind":"price","text":"a","amount":"Sapphire"}`),
		"negative amount":  buildReply(`{"kind":"price","text":"Sapphire","amount":-1}`),
		"oversized amount": buildReply(`{"kind":"price","text":"Sapphire","amount":1e30}`),
		"too many items":   buildReply(strings.Repeat(priceJSON+",", extraction.MaxItemCount) + priceJSON),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := extraction.Parse(reply)

			require.ErrorIs(t, err, model.ErrInvalidOutput)
			assert.NotContains(t, err.Error(), "Sapphire")
		})
	}
}

func TestParseNormalizesACurrencyWithoutGuessing(t *testing.T) {
	for input, expected := range map[string]*string{
		"usd": new("USD"), "Dollars": new("USD"), "RMB": new("CNY"), "€": new("EUR"), "HK$": new("HKD"),
		"pesos": nil, "rupees": nil, "¥": nil, "ABC": nil, "XXX": nil, "null": nil, "": nil,
	} {
		actual := parseHighlight(t, fmt.Sprintf(`{"kind":"price","text":"a","amount":1,"currency":%q}`, input))

		assert.Equal(t, expected, actual.Currency, input)
	}
}

func TestParseMakesAUnitSingularAndLowerCase(t *testing.T) {
	for input, expected := range map[string]string{
		"Carats": "carat", "per kilo": "kilogram", "PCS": "piece", "/yd": "yard", "boxes of 12": "box of 12",
		"square meters": "square metre", "batteries": "battery", "glass": "glass", "feet": "foot", "cases": "case",
	} {
		actual := parseHighlight(t, fmt.Sprintf(`{"kind":"moq","text":"a","amount":1,"unit":%q}`, input))

		assert.Equal(t, &expected, actual.Unit, input)
	}
}

func TestParseReplacesControlCharacters(t *testing.T) {
	assert.Equal(t, "Blue sapphire, oval", parseHighlight(t, `{"kind":"note","text":" Blue\u0000sapphire,\n oval"}`).Text)
}

func TestParseShortensTextToTheAPILimit(t *testing.T) {
	actual := parseHighlight(t, `{"kind":"note","text":"`+strings.Repeat("宝", 600)+`"}`)

	assert.Equal(t, 500, utf8.RuneCountInString(actual.Text))
}

func TestParseTurnsAMinimumOfZeroIntoANote(t *testing.T) {
	actual := parseHighlight(t, `{"kind":"moq","text":"No minimum","amount":0,"unit":"piece"}`)

	assert.Equal(t, extraction.Highlight{Kind: extraction.KindNote, Text: "No minimum"}, actual)
}

func TestParseKeepsAPriceWithoutText(t *testing.T) {
	assert.Equal(t, "Price", parseHighlight(t, `{"kind":"price","text":"","amount":28}`).Text)
}

func TestParseDropsDuplicateAndEmptyItems(t *testing.T) {
	actual, err := extraction.Parse(`{"highlights":[` + priceJSON + `,` + priceJSON + `,{"kind":"note","text":""}],
		"actions":[{"text":"Call","dueHint":""},{"text":"Call","dueHint":null},{"text":" "}],"vendorName":""}`)

	require.NoError(t, err)
	assert.Equal(t, extraction.Result{
		Highlights: []extraction.Highlight{parseHighlight(t, priceJSON)},
		Actions:    []extraction.Action{{Text: "Call"}},
	}, actual)
}
