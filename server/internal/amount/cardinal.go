package amount

import (
	"slices"
	"strconv"
)

var karatValues = []float64{9, 10, 14, 18, 22, 24}

// parseCardinal reads a term and its scales, stopping at a scale of scaleLimit or more.
func (p parser) parseCardinal(index int, scaleLimit float64) (number, bool) {
	cardinal, ok := p.parseTerm(index)
	if !ok {
		return number{}, false
	}
	for previousScale := 0.0; ; {
		scale, end := p.parseScale(cardinal)
		if scale <= previousScale || scale >= scaleLimit {
			return cardinal, cardinal.end > index
		}
		cardinal.value *= scale
		cardinal.scales = append(cardinal.scales, scale)
		cardinal.end = end
		if remainder, ok := p.parseRemainder(cardinal, scale); ok {
			cardinal.value += remainder.value
			cardinal.end = remainder.end
		}
		previousScale = scale
	}
}

// parseScale returns the scale after a number and the index after the scale. Zero means no scale.
func (p parser) parseScale(before number) (float64, int) {
	index := p.skipHyphen(before.end)
	word := p.getWord(index)
	if word == "k" && slices.Contains(karatValues, before.value) && goldWords[p.getWord(index+1)] {
		return 0, index
	}
	if scale, ok := moneyScaleSuffixes[word]; ok {
		isMoney := p.findCurrencyPrefix(before.start) < before.start || IsCurrency(p.getToken(index+1).text)
		if isMoney || (p.getToken(index).text == "M" && p.isAttached(index)) {
			return scale, index + 1
		}
	}
	return max(scaleWords[word], scaleSuffixes[word]), index + 1
}

// parseRemainder reads what is added after a scale: the end of "a hundred and twenty", of
// "one lakh twenty thousand" or of "a million and a half".
func (p parser) parseRemainder(before number, scale float64) (number, bool) {
	index := before.end
	if fraction, ok := p.parseAddedFraction(index); ok {
		return number{value: fraction.value * scale, end: fraction.end}, true
	}
	if scale < 100 || p.isAttached(index-1) && p.getToken(index-2).isNumeral {
		return number{}, false
	}
	separator := p.getWord(index)
	hasSeparator := separator == "," || (separator == "and" && !p.stopsAtAnd)
	if hasSeparator {
		index++
	}
	index = p.skipHyphen(index)
	isNumeral := p.getToken(index).isNumeral
	if _, isWord := numberWords[p.getWord(index)]; !isWord && !isNumeral {
		return number{}, false
	}
	if isNumeral != p.getToken(before.start).isNumeral || (isNumeral && (hasSeparator || p.isAttached(index))) {
		return number{}, false
	}
	remainder, ok := p.parseCardinal(index, scale)
	nextScale, _ := p.parseScale(remainder)
	// In "two thousand and three thousand" the repeated scale starts a second number.
	if !ok || remainder.value >= scale || nextScale == scale {
		return number{}, false
	}
	return remainder, separator != "," || (len(remainder.scales) > 0 && nextScale == 0)
}

// parseTerm reads a number without scales. Before a scale that stands alone, as in "hundred rupees",
// it returns 1 with an empty token range.
func (p parser) parseTerm(index int) (number, bool) {
	if fraction, ok := p.parseFraction(index); ok {
		// "Half" is a number in "half a million", but not in "half the price".
		nounIndex := p.skipWord(p.skipWord(p.skipHyphen(fraction.end), "of"), "a")
		if scaleWords[p.getWord(nounIndex)] > 0 || p.getWord(nounIndex-1) == "a" {
			fraction.end = nounIndex
			return fraction, true
		}
	}
	if term, ok := p.parseInteger(index); ok {
		if decimals, ok := p.parseDecimals(term.end); ok {
			term.value, term.end = term.value+decimals.value, decimals.end
		} else if fraction, ok := p.parseAddedFraction(term.end); ok {
			term.value, term.end = term.value+fraction.value, fraction.end
		}
		return term, !p.isPronoun(term)
	}
	if decimals, ok := p.parseDecimals(index); ok {
		return decimals, p.isPhraseEnd(index-1) && !determiners[p.getWord(index-1)]
	}
	if p.getWord(index) == "a" {
		return number{value: 1, start: index, end: index + 1}, p.isCountedByArticle(index + 1)
	}
	isBareScale := scaleWords[p.getWord(index)] > 0 && !vagueQuantifiers[p.getWord(index-1)]
	return number{value: 1, start: index, end: index}, isBareScale
}

func (p parser) parseInteger(index int) (number, bool) {
	if first := p.getToken(index); first.isNumeral {
		return number{value: first.value, start: index, end: index + 1}, true
	}
	value, ok := numberWords[p.getWord(index)]
	onesIndex := p.skipHyphen(index + 1)
	if ones := numberWords[p.getWord(onesIndex)]; value >= 20 && ones >= 1 && ones <= 9 {
		return number{value: value + ones, start: index, end: onesIndex + 1}, true
	}
	return number{value: value, start: index, end: index + 1}, ok
}

// parseDecimals reads "point four five", "point oh five", "point seventy-five" or "point 5".
func (p parser) parseDecimals(index int) (number, bool) {
	if p.getWord(index) != "point" {
		return number{}, false
	}
	const maxDigitCount = 8
	digits, end := "", index+1
	for len(digits) < maxDigitCount {
		if p.getWord(end) == "oh" {
			digits, end = digits+"0", end+1
		} else if part, ok := p.parseInteger(end); !ok {
			break
		} else if p.getToken(end).isNumeral {
			digits, end = digits+p.getWord(end), part.end
			break
		} else {
			digits, end = digits+strconv.Itoa(int(part.value)), part.end
		}
	}
	value, err := strconv.ParseFloat("."+digits, 64)
	return number{value: value, start: index, end: end}, err == nil
}

// parseFraction reads "half", "a quarter" or "three quarters".
func (p parser) parseFraction(index int) (number, bool) {
	count, wordIndex := 1.0, p.skipWord(index, "a")
	if value := numberWords[p.getWord(index)]; value == 1 || value == 3 {
		count, wordIndex = value, index+1
	}
	wordIndex = p.skipHyphen(wordIndex)
	fraction, ok := fractionWords[p.getWord(wordIndex)]
	return number{value: count * fraction, start: index, end: wordIndex + 1}, ok
}

// parseAddedFraction reads "and a half" or "½".
func (p parser) parseAddedFraction(index int) (number, bool) {
	if value, ok := fractionCharacters[p.getWord(index)]; ok {
		return number{value: value, start: index, end: index + 1}, true
	}
	index = p.skipHyphen(index)
	if p.getWord(index) != "and" {
		return number{}, false
	}
	fraction, ok := p.parseFraction(p.skipHyphen(index + 1))
	// In "two and half a million" the fraction starts a second number.
	return fraction, ok && (p.getWord(index+1) != "half" || p.getWord(fraction.end) != "a")
}

// isCountedByArticle reports whether "a" means 1 before the token at index: "a thousand", "a dollar".
// After a price it means "per": "two dollars a pound".
func (p parser) isCountedByArticle(index int) bool {
	word := p.getWord(index)
	if scaleWords[word] > 0 {
		return true
	}
	if !articleNouns[word] {
		return false
	}
	_, hasCents := p.parseInteger(index + 1)
	return hasCents || p.isPhraseEnd(index+1) && !IsCurrency(p.getToken(index-2).text) && !p.getToken(index-2).isNumeral
}

// isPronoun reports whether a term is the "one" of "this one", "the blue one is" or "one of them".
func (p parser) isPronoun(term number) bool {
	if p.getWord(term.start) != "one" || term.end != term.start+1 {
		return false
	}
	if p.getWord(term.end) == "of" || p.getWord(term.start-1) == "no" {
		return true
	}
	if !p.isPhraseEnd(term.end) || p.getWord(term.end) == "-" || p.getWord(term.end) == "to" {
		return false
	}
	const maxModifierCount = 3
	for index := term.start - 1; index >= term.start-1-maxModifierCount; index-- {
		if determiners[p.getWord(index)] {
			return true
		}
		if p.isPhraseEnd(index) {
			break
		}
	}
	return false
}
