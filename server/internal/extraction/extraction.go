// Package extraction validates a model's highlights and action items, and checks their amounts
// against the transcript.
package extraction

import (
	"context"
	"encoding/json"
	"fmt"
	"reflect"
	"slices"
	"strings"

	"boothnote.app/server/internal/model"
)

// MaxItemCount is the most highlights, and the most actions, that one reply may contain.
const MaxItemCount = 40

// maxAmount rejects the digit loops that a model can emit in place of a number.
const maxAmount = 1e15

// Kind classifies a highlight.
type Kind string

// The kinds of highlight.
const (
	KindPrice   Kind = "price"
	KindMOQ     Kind = "moq"
	KindProduct Kind = "product"
	KindNote    Kind = "note"
)

// HasAmount reports whether highlights of this kind carry an amount.
func (k Kind) HasAmount() bool {
	return k == KindPrice || k == KindMOQ
}

// Highlight is one fact of a recap. SourceQuote and AmountVerified come from VerifyAmounts, never
// from the model.
type Highlight struct {
	Kind           Kind     `json:"kind"`
	Text           string   `json:"text"`
	Amount         *float64 `json:"amount"`
	Currency       *string  `json:"currency"`
	Unit           *string  `json:"unit"`
	SourceQuote    *string  `json:"-"`
	AmountVerified bool     `json:"-"`
}

// Action is one follow-up task.
type Action struct {
	Text    string  `json:"text"`
	DueHint *string `json:"dueHint"`
}

// Result is the content of an Extractor's reply.
type Result struct {
	Highlights []Highlight `json:"highlights"`
	Actions    []Action    `json:"actions"`
	VendorName *string     `json:"vendorName"`
}

// Extract asks extractor for the items of transcriptEnglish, and parses and verifies its reply.
func Extract(ctx context.Context, extractor model.Extractor, transcriptEnglish string) (Result, error) {
	reply, err := extractor.Extract(ctx, transcriptEnglish)
	if err != nil {
		return Result{}, err
	}
	result, err := Parse(reply)
	if err != nil {
		return Result{}, err
	}
	result.Highlights = VerifyAmounts(result.Highlights, transcriptEnglish)
	return result, nil
}

// Parse validates and normalizes an Extractor's reply, and drops empty and duplicate items.
// Its errors wrap model.ErrInvalidOutput and never quote the reply.
func Parse(reply string) (Result, error) {
	var raw Result
	if json.Unmarshal([]byte(model.UnwrapReply(reply)), &raw) != nil {
		return Result{}, fmt.Errorf("%w: reply is not JSON of the extraction schema", model.ErrInvalidOutput)
	}
	if raw.Highlights == nil || raw.Actions == nil {
		return Result{}, fmt.Errorf("%w: reply lacks the highlights or actions array", model.ErrInvalidOutput)
	}
	if count := max(len(raw.Highlights), len(raw.Actions)); count > MaxItemCount {
		return Result{}, fmt.Errorf("%w: array has %d items, limit is %d", model.ErrInvalidOutput, count, MaxItemCount)
	}

	result := Result{Highlights: []Highlight{}, Actions: []Action{}, VendorName: normalizeOptionalText(raw.VendorName)}
	for index, rawHighlight := range raw.Highlights {
		highlight, err := normalizeHighlight(rawHighlight)
		if err != nil {
			return Result{}, fmt.Errorf("highlights[%d]: %w", index, err)
		}
		if highlight.Text != "" {
			result.Highlights = appendUnique(result.Highlights, highlight)
		}
	}
	for _, action := range raw.Actions {
		if text := normalizeText(action.Text); text != "" {
			result.Actions = appendUnique(result.Actions, Action{Text: text, DueHint: normalizeOptionalText(action.DueHint)})
		}
	}
	return result, nil
}

func normalizeHighlight(raw Highlight) (Highlight, error) {
	highlight := Highlight{Kind: Kind(strings.ToLower(normalizeText(string(raw.Kind)))), Text: normalizeText(raw.Text)}
	if highlight.Kind == KindProduct || highlight.Kind == KindNote {
		return highlight, nil
	}
	if !highlight.Kind.HasAmount() {
		return Highlight{}, fmt.Errorf("%w: kind is not price, moq, product or note", model.ErrInvalidOutput)
	}
	// "Price on request" and "No minimum" are notes. Models write their missing amount as null or 0.
	if raw.Amount == nil || *raw.Amount == 0 {
		highlight.Kind = KindNote
		return highlight, nil
	}
	if *raw.Amount < 0 || *raw.Amount >= maxAmount {
		return Highlight{}, fmt.Errorf("%w: amount is outside 0 to %g", model.ErrInvalidOutput, maxAmount)
	}
	highlight.Amount = raw.Amount
	highlight.Currency = normalizeCurrency(raw.Currency)
	highlight.Unit = normalizeUnit(raw.Unit)
	if highlight.Text == "" {
		highlight.Text = defaultTexts[highlight.Kind]
	}
	return highlight, nil
}

// defaultTexts keep an amount that the model did not name.
var defaultTexts = map[Kind]string{KindPrice: "Price", KindMOQ: "MOQ"}

func appendUnique[Item any](items []Item, item Item) []Item {
	if slices.ContainsFunc(items, func(other Item) bool { return reflect.DeepEqual(other, item) }) {
		return items
	}
	return append(items, item)
}
