package extraction

import (
	"math"
	"regexp"
	"slices"
	"strings"

	"boothnote.app/server/internal/amount"
)

var (
	minimumPattern = regexp.MustCompile(`(?i)\b(?:minimum|moq|at least|min)\b`)
	pricePattern   = regexp.MustCompile(`(?i)\b(?:price[sd]?|costs?|rate|quoted?|charges?|asking|per|each|apiece)\b`)
)

// The weights rank the occurrences of one amount.
const (
	kindWeight     = 8
	unitWeight     = 4
	kindHintWeight = 3
	// reuseWeight is deducted for an occurrence that supports an earlier highlight of the same kind.
	reuseWeight = 1
	// maxTopicWeight is for a word of the highlight's text beside the amount; it falls with distance.
	maxTopicWeight = 2
)

// VerifyAmounts returns highlights with AmountVerified and SourceQuote set. A price or MOQ is verified
// if transcriptEnglish states its amount, and its quote is the phrase that does. Other highlights have
// nothing to verify, and quote the clause that has most of their words, if there is one.
func VerifyAmounts(highlights []Highlight, transcriptEnglish string) []Highlight {
	mentionsByValue := groupMentions(transcriptEnglish)
	clauses := listQuotableClauses(transcriptEnglish)
	kindsByMention := map[amount.Mention]Kind{}
	verified := slices.Clone(highlights)
	for index := range verified {
		highlight := &verified[index]
		if !highlight.Kind.HasAmount() || highlight.Amount == nil {
			highlight.SourceQuote, highlight.AmountVerified = findClause(clauses, highlight.Text), true
			continue
		}
		highlight.SourceQuote, highlight.AmountVerified = nil, false
		bestScore, bestMention := math.Inf(-1), amount.Mention{}
		for _, mention := range mentionsByValue[*highlight.Amount] {
			candidate := newOccurrence(transcriptEnglish, mention)
			if !candidate.canSupport(*highlight) {
				continue
			}
			score := scoreOccurrence(candidate, *highlight)
			if kindsByMention[mention] == highlight.Kind {
				score -= reuseWeight
			}
			if score > bestScore {
				bestScore, bestMention = score, mention
				highlight.SourceQuote, highlight.AmountVerified = new(candidate.buildQuote(highlight.Kind)), true
			}
		}
		kindsByMention[bestMention] = highlight.Kind
	}
	return verified
}

func scoreOccurrence(candidate occurrence, highlight Highlight) float64 {
	score := 0.0
	if candidate.hasCurrency() == (highlight.Kind == KindPrice || highlight.Currency != nil) {
		score += kindWeight
	}
	if highlight.Unit != nil && slices.Contains(splitKeywords(candidate.suffix), *highlight.Unit) {
		score += unitWeight
	}
	hintPattern := pricePattern
	if highlight.Kind == KindMOQ {
		hintPattern = minimumPattern
	}
	if hintPattern.MatchString(getLastClause(candidate.before) + " " + candidate.suffix) {
		score += kindHintWeight
	}
	return score + scoreTopic(candidate, highlight.Text)
}

// scoreTopic rewards an occurrence that follows the words of text closely: the ruby's 28 is the
// one after "ruby".
func scoreTopic(candidate occurrence, text string) float64 {
	precedingWords := splitKeywords(candidate.before)
	slices.Reverse(precedingWords)
	score := 0.0
	for _, keyword := range splitKeywords(text) {
		if distance := slices.Index(precedingWords, keyword); distance >= 0 {
			score += maxTopicWeight * (1 - float64(distance)/float64(contextLength/4))
		} else if strings.Contains(strings.ToLower(getFirstClause(candidate.after)), keyword) {
			score += maxTopicWeight
		}
	}
	return score
}
