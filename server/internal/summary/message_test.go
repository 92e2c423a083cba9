package summary

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/mail"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/report"
	"boothnote.app/server/internal/samples"
)

const gmailClipBytes = 102_000

func buildRecap(english, original, languageTag string) report.Recap {
	return report.Recap{Recap: postgres.Recap{
		Status: recapStatusReady, VendorName: new("Kandara Gems"), Language: languageTag,
		TranscriptEnglish: &english, TranscriptOriginal: &original,
	}}
}

func buildSampleRecap(sample samples.Recap) report.Recap {
	recap := buildRecap(sample.TranscriptEnglish, sample.TranscriptOriginal, sample.Language)
	recap.VendorName, recap.Event, recap.Booth = sample.Expected.VendorName, &sample.Event, &sample.Booth
	for _, highlight := range sample.Expected.Highlights {
		recap.Highlights = append(recap.Highlights, postgres.Highlight{
			Kind: string(highlight.Kind), Text: highlight.Text, Amount: highlight.Amount,
			Currency: highlight.Currency, Unit: highlight.Unit, AmountVerified: true,
		})
	}
	for _, action := range sample.Expected.Actions {
		recap.ActionItems = append(recap.ActionItems, postgres.ActionItem{Text: action.Text, DueHint: action.DueHint})
	}
	return recap
}

func buildTestMessage(t *testing.T, recaps ...report.Recap) mail.Message {
	t.Helper()
	message, err := buildMessage(postgres.Summary{DayKey: "2027-03-10"}, "arjun@lumora.example", recaps)
	require.NoError(t, err)
	return message
}

func TestTextPartListsPricesBeforeTheRecaps(t *testing.T) {
	recap := buildRecap("Two prices.", "दो कीमतें।", "hi")
	recap.Event, recap.Booth = new("Meridian Expo"), new("B-214")
	recap.Highlights = []postgres.Highlight{
		{Kind: "price", Text: "Sapphire", Amount: new(28.0), Currency: new("USD"), Unit: new("carat"), AmountVerified: true},
		{Kind: "price", Text: "Spinel", Amount: new(18.5), Currency: new("USD")},
		{Kind: "moq", Text: "MOQ 50 carats", Amount: new(50.0), Unit: new("carat"), AmountVerified: true},
		{Kind: "note", Text: "3-week delivery", AmountVerified: true},
	}
	recap.ActionItems = []postgres.ActionItem{{Text: "Collect the samples", DueHint: new("tomorrow")}, {Text: "Scan the card", Done: true}}

	actual := buildTestMessage(t, recap, report.Recap{Recap: postgres.Recap{Status: "failed"}}).Text

	expected := `Boothnote daily summary
Wednesday, 10 March 2027
1 recap and 2 action items from arjun@lumora.example at Meridian Expo.

PRICES

Kandara Gems
- Sapphire: $28 / carat
- Spinel: $18.50 (unverified)
- MOQ 50 carats

Unverified: we couldn't find this amount in the transcript. Check it with the buyer.

Still processing:
- Booth visit, recorded at 00:00

----------------------------------------

Kandara Gems
00:00 · Meridian Expo · Booth B-214

Highlights
- Sapphire: $28 / carat
- Spinel: $18.50 (unverified)
- MOQ 50 carats
- 3-week delivery

Action items
[ ] Collect the samples (Tomorrow)
[x] Scan the card

English
Two prices.

Hindi original
दो कीमतें।

----------------------------------------

Sent with Boothnote by arjun@lumora.example. Transcripts, translations and highlights are automatic; confirm prices with the vendor before ordering.
`
	assert.Equal(t, expected, actual)
}

func TestUnverifiedAmountIsMarkedInTheTableAndInItsChip(t *testing.T) {
	for _, kind := range []string{"price", "moq"} {
		recap := buildRecap("Text", "Text", "en")
		recap.Highlights = []postgres.Highlight{{Kind: kind, Text: "Spinel", Amount: new(18.0)}}

		table, details, _ := strings.Cut(buildTestMessage(t, recap).HTML, "<h2")

		assert.Contains(t, table, "Unverified</small>", kind)
		assert.Contains(t, details, "Unverified</small>", kind)
	}
}

func TestIdenticalTranscriptsAppearOnce(t *testing.T) {
	message := buildTestMessage(t, buildRecap("The same words.", "The same words.", "en"))

	assert.Equal(t, 1, strings.Count(message.HTML, "The same words."))
	assert.Equal(t, 1, strings.Count(message.Text, "The same words."))
}

func TestRightToLeftTranscriptHasItsDirection(t *testing.T) {
	message := buildTestMessage(t, buildRecap("Hello.", "مرحبا.", "ar"))

	assert.Regexp(t, `<td lang="ar"[^>]* dir="rtl"[^>]*>مرحبا\.`, message.HTML)
}

func TestInlineTextCannotReorderTheTextAroundIt(t *testing.T) {
	for input, expected := range map[string]string{
		"شركة النور":        "\u2068شركة النور\u2069",
		"Kandara\u202eGems": "KandaraGems",
		"\u2069נור":         "\u2068נור\u2069",
	} {
		assert.Equal(t, expected, formatInline(input))
	}
}

func TestLongEventNameIsShortenedInTheSubject(t *testing.T) {
	recap := buildRecap("Text", "Text", "en")
	recap.Event = new(strings.Repeat("展", 500))

	assert.Equal(t, strings.Repeat("展", 60)+"…, Wed 10 Mar: 1 recap", buildTestMessage(t, recap).Subject)
}

func TestHTMLReferencesNothingRemote(t *testing.T) {
	html := buildTestMessage(t, buildSampleRecap(samples.LoadRecaps()[0])).HTML

	assert.NotRegexp(t, `//|url\(|@import|href=|ZgotmplZ`, html)
}

func renderSampleDay(t *testing.T, recapCount int) string {
	t.Helper()
	sampleRecaps := samples.LoadRecaps()
	recaps := make([]report.Recap, recapCount)
	for index := range recaps {
		recaps[index] = buildSampleRecap(sampleRecaps[index%len(sampleRecaps)])
	}
	return buildTestMessage(t, recaps...).HTML
}

func TestHTMLOf35RecapsEndsBeforeGmailClips(t *testing.T) {
	assert.Less(t, len(renderSampleDay(t, 35)), gmailClipBytes)
}

func TestPriceTableOf100RecapsEndsBeforeGmailClips(t *testing.T) {
	table, _, _ := strings.Cut(renderSampleDay(t, 100), "<h2")

	assert.Less(t, len(table), gmailClipBytes)
}
