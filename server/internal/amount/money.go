package amount

import (
	"math"
	"slices"
	"unicode"
	"unicode/utf8"
)

const centScale = 0.01

// parseRange returns no number, one number, or both ends of a range.
func (p parser) parseRange(index int) []number {
	first, ok := p.parseMoney(index)
	if !ok {
		return nil
	}
	followsBetween := p.getWord(p.findCurrencyPrefix(index)-1) == "between"
	if second, ok := p.parseRangeEnd(first.end, followsBetween); ok {
		return []number{shareScales(first, second), second}
	}
	if followsBetween && !p.stopsAtAnd && p.getWord(first.end+1) != "and" {
		// The first end took the range's own "and": "between five hundred and two thousand".
		p.stopsAtAnd = true
		return p.parseRange(index)
	}
	return []number{first}
}

func (p parser) parseRangeEnd(index int, followsBetween bool) (number, bool) {
	index = p.skipWord(p.skipWord(index, "up"), "down")
	if connector := p.getWord(index); !rangeConnectors[connector] && (connector != "and" || !followsBetween) {
		return number{}, false
	}
	index++
	if IsCurrency(p.getToken(index).text) {
		index = p.skipWord(index+1, ".")
	}
	p.stopsAtAnd = false
	return p.parseMoney(index)
}

// shareScales applies the scales of a range's second end to the first, unless that would put the
// first far above the second: "2-3 thousand" starts at 2,000, but "500 to 2 thousand" at 500.
func shareScales(first, second number) number {
	const maxRatio = 2
	for firstScale := range second.scales {
		if len(first.scales) > 0 && second.scales[firstScale] <= slices.Max(first.scales) {
			continue
		}
		scaled := first.value
		for _, scale := range second.scales[firstScale:] {
			scaled *= scale
		}
		if scaled < second.value*maxRatio {
			first.value = scaled
			break
		}
	}
	return first
}

func (p parser) parseMoney(index int) (number, bool) {
	money, ok := p.parseCardinal(index, math.Inf(1))
	if !ok {
		return number{}, false
	}
	if end, ok := p.parseSubunit(money.end); ok {
		return number{value: money.value * centScale, start: index, end: end, scales: []float64{centScale}}, true
	}
	centsIndex := money.end
	if IsCurrency(p.getToken(centsIndex).text) {
		centsIndex++
	} else if p.findCurrencyPrefix(index) == index || p.getWord(centsIndex) != "and" {
		return money, true
	}
	if cents, ok := p.parseCents(centsIndex); ok && money.value == math.Trunc(money.value) {
		money.value += cents.value * centScale
		money.end = cents.end
	}
	return money, true
}

// parseCents reads the cents after a currency: "fifty", "oh five", "and twenty cents", "and a half".
func (p parser) parseCents(index int) (number, bool) {
	centsIndex := index
	if !p.stopsAtAnd {
		if fraction, ok := p.parseAddedFraction(index); ok {
			return number{value: fraction.value / centScale, end: fraction.end}, true
		}
		centsIndex = p.skipWord(index, "and")
	}
	cents, ok := p.parseCardinal(p.skipWord(centsIndex, "oh"), math.Inf(1))
	if !ok || cents.value >= 100 || len(cents.scales) > 0 {
		return number{}, false
	}
	if end, ok := p.parseSubunit(cents.end); ok {
		return number{value: cents.value, end: end}, true
	}
	// Without the word "cents", the number must not count something else: "two dollars fifty pieces".
	isBare := centsIndex == index && cents.value == math.Trunc(cents.value) && p.isPhraseEnd(cents.end)
	return cents, isBare
}

// parseSubunit returns the index after "cents", "US cents" or the "p" of "50p".
func (p parser) parseSubunit(index int) (int, bool) {
	if p.getToken(index).text == "p" && p.isAttached(index) && p.getWord(index+2) != "m" {
		return index + 1, true
	}
	index = p.skipWord(p.skipWord(p.skipHyphen(index), "us"), "euro")
	return index + 1, subunitNames[p.getWord(index)]
}

// findCurrencyPrefix returns the index of the currency before the number at index, or index.
func (p parser) findCurrencyPrefix(index int) int {
	prefixIndex := index - 1
	if p.getWord(prefixIndex) == "." && p.getWord(prefixIndex-1) == "rs" {
		prefixIndex--
	}
	if IsCurrency(p.getToken(prefixIndex).text) {
		return prefixIndex
	}
	return index
}

// isPhraseEnd reports whether the token at index cannot be a thing that is counted.
func (p parser) isPhraseEnd(index int) bool {
	word := p.getWord(index)
	first, _ := utf8.DecodeRuneInString(word)
	return word == "" || functionWords[word] || (unicode.IsPunct(first) && word != "%")
}
