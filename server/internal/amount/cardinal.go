package amount

import "slices"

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
