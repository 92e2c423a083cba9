package extraction

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"boothnote.app/server/internal/amount"
)

const (
	// contextLength is the number of bytes read on each side of an amount.
	contextLength = 160
	// maxQuoteLength is in bytes.
	maxQuoteLength     = 160
	maxSuffixWordCount = 6
)

var (
	// A comma or full stop without a space after it is part of a number or a name.
	clauseEndPattern      = regexp.MustCompile(`[,.;:!?]+(?:\s+|$)|[\n()"“”]|\s[–—]\s`)
	wordPattern           = regexp.MustCompile(`\S+`)
	currencyPrefixPattern = regexp.MustCompile(`([A-Z]{0,2}\p{Sc}|\b[A-Z]{3}|\bR[sMp]\.?) ?$`)
	rangeStartPattern     = regexp.MustCompile(`^\s?(?:to|-|–)\s?\p{Sc}?\d`)
	minimumPrefixPattern  = regexp.MustCompile(`(?i)\b(?:minimum|moq|at least)\b(?:\s+\S+){0,4}\s*$`)
)

// stopWords are neither keywords nor part of an amount's currency and unit.
var stopWords = strings.Fields(`and but or so if when for with without at in on of from by that which because is
	are was it i we he she they you the plus including depending um uh er to up`)

// occurrence is an amount in a transcript, with the text around it.
type occurrence struct {
	transcript          string
	mention             amount.Mention
	before, text, after string
	// currencyPrefix is the end of before: "US$". suffix is the start of after: " dollars per carat".
	currencyPrefix, suffix string
}

func newOccurrence(transcript string, mention amount.Mention) occurrence {
	start, end := max(0, mention.Start-contextLength), min(len(transcript), mention.End+contextLength)
	found := occurrence{
		transcript: transcript,
		mention:    mention,
		before:     transcript[start:mention.Start],
		text:       transcript[mention.Start:mention.End],
		after:      transcript[mention.End:end],
	}
	match := currencyPrefixPattern.FindStringSubmatch(found.before)
	if match != nil && amount.IsCurrency(strings.TrimSuffix(match[1], ".")) {
		found.currencyPrefix = match[0]
	}
	found.suffix = findSuffix(getFirstClause(found.after))
	return found
}

// findSuffix returns the currency and unit at the start of clause, with the rest of a range.
func findSuffix(clause string) string {
	end := 0
	for index, bounds := range wordPattern.FindAllStringIndex(clause, maxSuffixWordCount) {
		word := clause[bounds[0]:bounds[1]]
		isRangeConnector := index == 0 && rangeStartPattern.MatchString(clause)
		if (slices.Contains(stopWords, strings.ToLower(word)) && !isRangeConnector) || !utf8.ValidString(word) {
			break
		}
		end = bounds[1]
	}
	return clause[:end]
}

func (o occurrence) hasCurrency() bool {
	const maxWordDistance = 3
	words := strings.Fields(o.text + " " + o.suffix)
	words = words[:min(len(words), len(strings.Fields(o.text))+maxWordDistance)]
	return o.currencyPrefix != "" || slices.ContainsFunc(words, isMoneyWord)
}

// buildQuote returns "28 dollars per carat" for a price, or "at least 50 carats" for an MOQ.
func (o occurrence) buildQuote(kind Kind) string {
	prefix := o.currencyPrefix
	if minimumPrefix := minimumPrefixPattern.FindString(getLastClause(o.before)); kind == KindMOQ && minimumPrefix != "" {
		prefix = minimumPrefix
	}
	start, end := o.mention.Start-len(prefix), o.mention.End+len(o.suffix)
	// The app marks a quote's first match, so add words until that is this occurrence. A number
	// alone gets one for context.
	for _, bounds := range slices.Backward(wordPattern.FindAllStringIndex(o.before, -1)) {
		quote, wordStart := o.transcript[start:end], o.mention.Start-len(o.before)+bounds[0]
		isSufficient := quote != o.text && strings.Index(o.transcript, quote) == start
		if isSufficient || end-wordStart > maxQuoteLength {
			break
		}
		start = min(start, wordStart)
	}
	if quote := o.transcript[start:end]; len(quote) <= maxQuoteLength && utf8.ValidString(quote) {
		return quote
	}
	return o.text
}

// quotableClause is a clause that is short enough to be a quote.
type quotableClause struct {
	text     string
	keywords []string
}

func listQuotableClauses(transcript string) []quotableClause {
	var clauses []quotableClause
	for _, text := range clauseEndPattern.Split(transcript, -1) {
		if len(text) <= maxQuoteLength {
			clauses = append(clauses, quotableClause{strings.TrimSpace(text), splitKeywords(text)})
		}
	}
	return clauses
}

// findClause returns the clause with the most keywords of text, if it has at least half.
func findClause(clauses []quotableClause, text string) *string {
	keywords := splitKeywords(text)
	var bestText *string
	bestCount := (len(keywords) - 1) / 2
	for _, clause := range clauses {
		count := 0
		for _, keyword := range keywords {
			if slices.Contains(clause.keywords, keyword) {
				count++
			}
		}
		if count > bestCount {
			bestText, bestCount = &clause.text, count
		}
	}
	return bestText
}

func getFirstClause(text string) string {
	return clauseEndPattern.Split(text, 2)[0]
}

func getLastClause(text string) string {
	clauses := clauseEndPattern.Split(text, -1)
	return clauses[len(clauses)-1]
}

// splitKeywords returns the words of text in the lower-case, singular form that units have.
func splitKeywords(text string) []string {
	var keywords []string
	isSeparator := func(r rune) bool { return !unicode.IsLetter(r) }
	for word := range strings.FieldsFuncSeq(strings.ToLower(text), isSeparator) {
		if !slices.Contains(stopWords, word) {
			keywords = append(keywords, singularizeUnit(word))
		}
	}
	return keywords
}
