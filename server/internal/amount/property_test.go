package amount_test

import (
	"flag"
	"fmt"
	"math"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"pgregory.net/rapid"

	"boothnote.app/server/internal/amount"
)

// TestMain fixes the seed; -rapid.seed on the command line overrides it.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
	os.Exit(m.Run())
}

type scale struct {
	word  string
	value int
}

var (
	westernScales = []scale{{"billion", 1e9}, {"million", 1e6}, {"thousand", 1e3}, {"hundred", 100}}
	indianScales  = []scale{{"crore", 1e7}, {"lakh", 1e5}, {"thousand", 1e3}, {"hundred", 100}}
	onesWords     = strings.Fields(`zero one two three four five six seven eight nine ten eleven twelve thirteen
		fourteen fifteen sixteen seventeen eighteen nineteen`)
	tensWords = strings.Fields("twenty thirty forty fifty sixty seventy eighty ninety")
)

func spellNumber(value int, scales []scale, conjunction string) string {
	for _, candidate := range scales {
		if value < candidate.value {
			continue
		}
		words := spellNumber(value/candidate.value, scales, conjunction) + " " + candidate.word
		switch remainder := value % candidate.value; {
		case remainder == 0:
			return words
		case remainder < 100:
			return words + conjunction + spellNumber(remainder, scales, conjunction)
		default:
			return words + " " + spellNumber(remainder, scales, conjunction)
		}
	}
	switch {
	case value < 20:
		return onesWords[value]
	case value%10 == 0:
		return tensWords[value/10-2]
	default:
		return tensWords[value/10-2] + "-" + onesWords[value%10]
	}
}

func TestReadsAnySpelledOutInteger(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		value := rapid.IntRange(0, 99_999_999_999).Draw(t, "value")
		scales := rapid.SampledFrom([][]scale{westernScales, indianScales}).Draw(t, "scales")
		conjunction := rapid.SampledFrom([]string{" ", " and "}).Draw(t, "conjunction")
		text := fmt.Sprintf("It costs %s euros.", spellNumber(value, scales, conjunction))

		require.Equal(t, []float64{float64(value)}, findValues(text), text)
	})
}

func TestReadsAnyPriceInAnyDigitGrouping(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		value := float64(rapid.IntRange(0, 99_999_999_999).Draw(t, "cents")) / 100
		locale := rapid.SampledFrom([]string{"en-US", "en-IN", "fr", "de", "de-CH"}).Draw(t, "locale")
		text := message.NewPrinter(language.MustParse(locale)).Sprintf("It costs %.2f euros.", value)

		require.Equal(t, []float64{value}, findValues(text), text)
	})
}

func TestMentionsAreOrderedFiniteAndInsideAnyText(t *testing.T) {
	fragments := strings.Fields("1 000 2.5 , . - $ a one twenty hundred lakh k and half point to between cents dollars ½ \xff")
	fragmentGenerator := rapid.OneOf(rapid.SampledFrom(fragments), rapid.Just(" "), rapid.StringN(0, 2, -1))
	rapid.Check(t, func(t *rapid.T) {
		separator := rapid.SampledFrom([]string{"", " "}).Draw(t, "separator")
		text := strings.Join(rapid.SliceOfN(fragmentGenerator, 10, 80).Draw(t, "fragments"), separator)

		previousEnd := 0
		for _, mention := range amount.FindMentions(text) {
			require.LessOrEqual(t, previousEnd, mention.Start)
			require.Less(t, mention.Start, mention.End)
			require.LessOrEqual(t, mention.End, len(text))
			require.False(t, math.IsInf(mention.Value, 0) || math.IsNaN(mention.Value))
			previousEnd = mention.End
		}
	})
}
