package extraction

import (
	"regexp"
	"slices"
	"strings"

	"boothnote.app/server/internal/amount"
)

var (
	// labelPattern matches the text before a number that names something: "booth 418", "model BW 18".
	// Its group matches where the label does not introduce the number: "per style 300", "this model 90".
	labelPattern = regexp.MustCompile(
		`(?i:\b(per|each|this|that) )?\b(?i:booth|stand|stall|hall|table|aisle|pavilion|model|version|style|article|sku)` +
			`(?i: number| no\.?)?(?: [A-Z]{1,3})? #?$|#$`)
	// measurePattern matches the text after a percentage or a duration, or after the start of a range
	// of them. Its group is the duration's unit.
	measurePattern = regexp.MustCompile(
		`(?i)^(?: ?(?:to|-|–) ?[\d.]+)?[ -]?(?:%|per ?cent\b|(?:working |business )?(day|week|month|year)s?\b)`)
	// correctionPattern matches the whole text between an amount and its correction: " dollars, no sorry, ".
	correctionPattern = regexp.MustCompile(
		`(?i)^[^,.;]{0,30}[\pP\s]+(?:(?:uh|um|er|oh|no)[\pP\s]+)*(?:no,|no,? wait|sorry|i meant?|or rather|correction)` +
			`[\pP\s]+(?:(?:uh|um|er|it is|it['’]s|it was)[\pP\s]+)*\p{Sc}?$`)
	negationPattern      = regexp.MustCompile(`(?i)\bnot \p{Sc}?$`)
	rateWordPattern      = regexp.MustCompile(`(?i)^ (?:per|each|apiece)\b`)
	spelledNumberPattern = regexp.MustCompile(`^[A-Za-z-]+$`)
)

// groupMentions returns the mentions that the speaker stated unambiguously and did not retract.
// Limiting each value's count bounds the ranking time for a transcript that repeats one number
// thousands of times.
func groupMentions(transcript string) map[float64][]amount.Mention {
	const maxOccurrenceCount = 20
	mentions := amount.FindMentions(transcript)
	isExcluded := make([]bool, len(mentions))
	for index := 1; index < len(mentions); index++ {
		first, second := mentions[index-1], mentions[index]
		if isAmbiguousPair(transcript, first, second) {
			isExcluded[index-1], isExcluded[index] = true, true
		} else if isCorrection(transcript, first, second) {
			isExcluded[index-1] = true
		}
	}
	mentionsByValue := map[float64][]amount.Mention{}
	for index, mention := range mentions {
		if !isExcluded[index] && len(mentionsByValue[mention.Value]) < maxOccurrenceCount {
			mentionsByValue[mention.Value] = append(mentionsByValue[mention.Value], mention)
		}
	}
	return mentionsByValue
}

// isAmbiguousPair reports "twelve fifty", which is 12.50 or 1,250 but neither 12 nor 50.
func isAmbiguousPair(transcript string, first, second amount.Mention) bool {
	return transcript[first.End:second.Start] == " " && !strings.HasPrefix(transcript[second.End:], "-") &&
		spelledNumberPattern.MatchString(transcript[first.Start:first.End]) &&
		spelledNumberPattern.MatchString(transcript[second.Start:second.End])
}

// isCorrection reports "28 dollars, no sorry, 26". Values far apart are not the same quantity: in
// "2.40 for 500, no wait, 2.20" the 500 stands.
func isCorrection(transcript string, first, second amount.Mention) bool {
	const maxRatio = 10
	isComparable := max(first.Value, second.Value) <= maxRatio*min(first.Value, second.Value)
	return isComparable && correctionPattern.MatchString(transcript[first.End:second.Start])
}

// canSupport reports whether the number can be the amount of highlight. A negated number, a
// percentage, a duration and the number of a booth or a model cannot.
func (o occurrence) canSupport(highlight Highlight) bool {
	const maxLabelLength = 32
	before := o.before[max(0, len(o.before)-maxLabelLength):]
	if negationPattern.MatchString(before) {
		return false
	}
	if measure := measurePattern.FindStringSubmatch(o.after); measure != nil && o.currencyPrefix == "" {
		return highlight.Unit != nil && strings.EqualFold(measure[1], *highlight.Unit)
	}
	label := labelPattern.FindStringSubmatch(before)
	return label == nil || label[1] != "" || o.isQuantity(highlight.Unit)
}

// isQuantity reports a number with a currency, a rate word or unit directly beside it.
func (o occurrence) isQuantity(unit *string) bool {
	nextWord, _, _ := strings.Cut(strings.TrimPrefix(strings.TrimSpace(o.suffix), "US "), " ")
	return o.currencyPrefix != "" || rateWordPattern.MatchString(o.after) ||
		slices.ContainsFunc(strings.Fields(o.text+" "+nextWord), isMoneyWord) ||
		(unit != nil && singularizeUnit(strings.ToLower(nextWord)) == *unit)
}

func isMoneyWord(word string) bool {
	return amount.IsCurrency(word) || word == "cent" || word == "cents"
}
