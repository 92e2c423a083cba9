package extraction_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/extraction"
	"boothnote.app/server/internal/samples"
)

func buildPrice(text string, value float64) extraction.Highlight {
	return extraction.Highlight{Kind: extraction.KindPrice, Text: text, Amount: &value}
}

func buildMOQ(value float64, unit string) extraction.Highlight {
	return extraction.Highlight{Kind: extraction.KindMOQ, Text: "MOQ", Amount: &value, Unit: &unit}
}

func verifyHighlight(highlight extraction.Highlight, transcript string) extraction.Highlight {
	return extraction.VerifyAmounts([]extraction.Highlight{highlight}, transcript)[0]
}

func TestEverySampleAmountIsVerifiedWithAVerbatimQuote(t *testing.T) {
	for _, recap := range samples.LoadRecaps() {
		for _, actual := range extraction.VerifyAmounts(recap.Expected.Highlights, recap.TranscriptEnglish) {
			require.True(t, actual.AmountVerified, "%s: %s", recap.ID, actual.Text)
			if actual.Kind.HasAmount() {
				assert.Contains(t, recap.TranscriptEnglish, *actual.SourceQuote)
			}
		}
	}
}

func TestTheQuoteIsThePhraseThatSupportsTheAmount(t *testing.T) {
	for _, testCase := range []struct {
		transcript string
		highlight  extraction.Highlight
		expected   string
	}{
		{"The rate was 28 dollars per carat, and that is firm.", buildPrice("Sapphire", 28), "28 dollars per carat"},
		{"It is HK$68 per pair if we pay now.", buildPrice("Earrings", 68), "HK$68 per pair"},
		{"We have to take at least 50 carats.", buildMOQ(50, "carat"), "at least 50 carats"},
		{"It goes for 80 to 120 dollars per carat.", buildPrice("Low end", 80), "80 to 120 dollars per carat"},
		{"The mould is 900, I think.", buildPrice("Mould", 900), "is 900"},
		{"Ruby is 28 dollars. Opal is 28 dollars.", buildPrice("Opal", 28), "Opal is 28 dollars"},
		{"Ruby is 24 dollars, amethyst 4 dollars.", buildPrice("Amethyst", 4), "amethyst 4 dollars"},
		{"They have 50 colours. It is 50 euros a roll. Minimum 50 rolls.", buildPrice("Linen", 50), "50 euros a roll"},
		{"They have 50 colours. It is 50 euros a roll. Minimum 50 rolls.", buildMOQ(50, "roll"), "Minimum 50 rolls"},
		{"Ruby is 28 dollars per gram. Opal is 28 dollars apiece.", buildPrice("Ruby", 28), "28 dollars per gram"},
		{"Ruby is 28 dollars per gram. Opal is 28 dollars apiece.", buildPrice("Opal", 28), "28 dollars apiece"},
		{"They need per style 300 pieces.", buildMOQ(300, "piece"), "300 pieces"},
		{"They sell this model 28 dollars each.", buildPrice("Lamp", 28), "28 dollars each"},
		{"It is six dollars forty wholesale.", buildPrice("Linen", 6.4), "six dollars forty wholesale"},
		{"The minimum is, for that article 500 pieces.", buildMOQ(500, "piece"), "500 pieces"},
		{"The basic version 95 per set.", buildPrice("Basic", 95), "95 per set"},
		{"We must sign for 12 months.", buildMOQ(12, "month"), "12 months"},
		{"It is 28 dollars, no sorry, 26 dollars.", buildPrice("Sapphire", 26), "26 dollars"},
		{"We need 500 pieces, no wait, 2.20 dollars is the price.", buildMOQ(500, "piece"), "500 pieces"},
		{"It is 28 dollars, no minimum, 30 days delivery.", buildPrice("Sapphire", 28), "28 dollars"},
	} {
		actual := verifyHighlight(testCase.highlight, testCase.transcript)

		assert.Equal(t, &testCase.expected, actual.SourceQuote, testCase.transcript)
	}
}

func TestAnAmountThatTheTranscriptDoesNotStateIsUnverified(t *testing.T) {
	for _, transcript := range []string{
		"It is 280 dollars, or 2.8 each.",
		"It is 28 cents.",
		"It is 28 thousand.",
		"That was booth 3F-28.",
		"That was booth 28, no prices.",
		"That was stand number 28.",
		"They showed model BW 28.",
		"They showed the XR28 and the KP-28.",
		"",
	} {
		actual := verifyHighlight(buildPrice("Sapphire", 28), transcript)

		assert.Equal(t, buildPrice("Sapphire", 28), actual, transcript)
	}
}

func TestANumberWithAnotherMeaningVerifiesNoPrice(t *testing.T) {
	for _, transcript := range []string{
		"Booth 28 quoted 35 dollars.",
		"The deposit is 28%.",
		"The deposit is twenty-eight per cent.",
		"Delivery takes 28 to 35 working days.",
		"There is a 28-month warranty.",
	} {
		assert.False(t, verifyHighlight(buildPrice("Sapphire", 28), transcript).AmountVerified, transcript)
	}
}

func TestAnAmountThatTheSpeakerCorrectedIsUnverified(t *testing.T) {
	for _, transcript := range []string{
		"It is 28 dollars per carat, no sorry, 26.",
		"It is $28... uh, no, wait, it's $26.",
		"It is twenty-eight, I mean twenty-six dollars.",
		"It is 26 dollars, not 28.",
	} {
		assert.False(t, verifyHighlight(buildPrice("Sapphire", 28), transcript).AmountVerified, transcript)
	}
}

func TestNoReadingOfAnAmbiguousSpokenPriceIsVerified(t *testing.T) {
	for _, value := range []float64{12, 50, 12.5, 1250} {
		assert.False(t, verifyHighlight(buildPrice("Mould", value), "The mould is twelve fifty.").AmountVerified, value)
	}
}

func TestANoteQuotesTheClauseThatHasItsWords(t *testing.T) {
	note := extraction.Highlight{Kind: extraction.KindNote, Text: "Bank transfer only"}

	actual := verifyHighlight(note, "The bank is far. They only accept bank transfer, no cards.")

	assert.Equal(t, new("They only accept bank transfer"), actual.SourceQuote)
}

func TestANoteWithoutSupportingWordsNeedsNoCheck(t *testing.T) {
	note := extraction.Highlight{Kind: extraction.KindNote, Text: "Friendly staff"}

	actual := verifyHighlight(note, "They were nice.")

	assert.Equal(t, extraction.Highlight{Kind: extraction.KindNote, Text: "Friendly staff", AmountVerified: true}, actual)
}

func TestAQuoteBesideUnspacedTextIsShortAndValidUTF8(t *testing.T) {
	actual := verifyHighlight(buildPrice("Sapphire", 28), strings.Repeat("宝", 200)+" 28 "+strings.Repeat("石", 200))

	assert.True(t, utf8.ValidString(*actual.SourceQuote))
	assert.Less(t, len(*actual.SourceQuote), 200)
}
