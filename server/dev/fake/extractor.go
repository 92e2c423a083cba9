package fake

import (
	"context"
	"encoding/json"
	"regexp"
	"slices"
	"strings"

	"boothnote.app/server/internal/amount"
	"boothnote.app/server/internal/extraction"
	"boothnote.app/server/internal/samples"
)

var priceSuffixPattern = regexp.MustCompile(`(?i)^\s*(dollar|euro|yuan|rupee)s?(?:\s+(?:per|an?)\s+(\pL+))?`)

var currencyCodes = map[string]string{"dollar": "USD", "euro": "EUR", "yuan": "CNY", "rupee": "INR"}

// Extract returns the labels of the sample that transcriptEnglish came from, with the amounts that
// the user changed. In any other text it finds only prices such as "45 dollars per carat".
func (m *Models) Extract(ctx context.Context, transcriptEnglish string) (string, error) {
	mode, err := applyMode(ctx, func() Mode { return m.GetModes().Extractor })
	if err != nil {
		return "", err
	}
	if mode == ModeInvalidJSONOnce {
		m.SetModes(Modes{Extractor: ModeNormal})
		return `{"highlights":[{"kind":"pri`, nil
	}

	result := extraction.Result{Highlights: findPrices(transcriptEnglish), Actions: []extraction.Action{}}
	if sample, isFound := m.findSample(transcriptEnglish, func(sample samples.Recap) string { return sample.TranscriptEnglish }); isFound {
		result = applyEditedAmounts(sample, transcriptEnglish)
	}
	if mode == ModeUnverifiedPrice {
		result.Highlights = append(result.Highlights, extraction.Highlight{
			Kind: extraction.KindPrice, Text: "Spinel", Amount: new(18.0), Currency: new("USD"), Unit: new("carat"),
		})
	}
	reply, err := json.Marshal(result)
	return string(reply), err
}

func applyEditedAmounts(sample samples.Recap, text string) extraction.Result {
	replacements := findReplacements(listAmounts(sample.TranscriptEnglish), listAmounts(text))
	result := sample.Expected
	result.Highlights = slices.Clone(result.Highlights)
	for index, highlight := range result.Highlights {
		if highlight.Amount == nil {
			continue
		}
		if replacement, isReplaced := replacements[*highlight.Amount]; isReplaced {
			result.Highlights[index].Amount = &replacement
		}
	}
	return result
}

func listAmounts(text string) []float64 {
	var values []float64
	for _, mention := range amount.FindMentions(text) {
		values = append(values, mention.Value)
	}
	return values
}

func findPrices(text string) []extraction.Highlight {
	prices := []extraction.Highlight{}
	for _, mention := range amount.FindMentions(text) {
		if match := priceSuffixPattern.FindStringSubmatch(text[mention.End:]); match != nil {
			prices = append(prices, extraction.Highlight{
				Kind:     extraction.KindPrice,
				Text:     "Quoted price",
				Amount:   &mention.Value,
				Currency: new(currencyCodes[strings.ToLower(match[1])]),
				Unit:     &match[2],
			})
		}
	}
	return prices
}
