// Package amount finds the numbers that an English text states, in digits or in words.
//
// The grammar, with one parse method for each rule:
//
//	range    = money [connector money]           2-3 thousand, between 15 and 20 cents
//	money    = cardinal [subunit | currency ["and"] cents]   85 cents, two dollars fifty
//	cardinal = term {scale [["and"] cardinal]}   one lakh twenty thousand, 1.2k
//	term     = integer [decimals | "and" fraction] | fraction | "a"   3.45, four and a half
//	integer  = numeral | number words below 100  1,25,000, thirty-five
package amount

import "strconv"

// Mention is one number in a text. Start and End are byte offsets; End is exclusive.
type Mention struct {
	Value      float64
	Start, End int
}

// FindMentions returns the numbers that text states, in order, in time linear in its length.
// Cents are converted to the major unit. Digits in a code such as "3F-112" are not a number.
func FindMentions(text string) []Mention {
	p := parser{tokens: tokenize(text)}
	var mentions []Mention
	for index := 0; index < len(p.tokens); {
		numbers := p.parseRange(index)
		index++
		for _, found := range numbers {
			mentions = append(mentions, Mention{
				Value: removeRoundingError(found.value),
				Start: p.tokens[found.start].start,
				End:   p.tokens[found.end-1].end,
			})
			index = found.end
		}
	}
	return mentions
}

// removeRoundingError makes 1.1 × 100,000 equal to the literal 110000.
func removeRoundingError(value float64) float64 {
	const significantDigits = 15
	rounded, _ := strconv.ParseFloat(strconv.FormatFloat(value, 'g', significantDigits, 64), 64)
	return rounded
}

// number is a parsed value and its range of token indexes.
type number struct {
	value      float64
	start, end int
	// scales are the multipliers applied to the leading term, in order: 100 and 1,000 for
	// "two hundred thousand", 0.01 for "20 cents".
	scales []float64
}

type parser struct {
	tokens []token
	// stopsAtAnd makes "and" end a number.
	stopsAtAnd bool
}

// getToken returns the zero token for an index outside the text.
func (p parser) getToken(index int) token {
	if index < 0 || index >= len(p.tokens) {
		return token{}
	}
	return p.tokens[index]
}

func (p parser) getWord(index int) string {
	return p.getToken(index).lowerText
}

// isAttached reports whether no space precedes the token at index.
func (p parser) isAttached(index int) bool {
	return index > 0 && index < len(p.tokens) && p.tokens[index-1].end == p.tokens[index].start
}

// skipWord returns the index after word if word is at index, and index otherwise.
func (p parser) skipWord(index int, word string) int {
	if p.getWord(index) == word {
		return index + 1
	}
	return index
}

// skipHyphen skips a hyphen that joins two words, as in "thirty-five".
func (p parser) skipHyphen(index int) int {
	if p.isAttached(index) && p.isAttached(index+1) {
		return p.skipWord(index, "-")
	}
	return index
}
