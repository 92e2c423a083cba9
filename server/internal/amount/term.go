package amount

import "strconv"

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
		} else if tens, ok := p.parseTensOfHundreds(term); ok {
			term.value, term.end = term.value*100+tens.value, tens.end
		}
		return term, !p.isPronoun(term)
	}
	if decimals, ok := p.parseDecimals(index); ok {
		return decimals, !determiners[p.getWord(index-1)] && p.getWord(index-1) != "price"
	}
	if p.getWord(index) == "a" {
		return number{value: 1, start: index, end: index + 1}, p.isCountedByArticle(index + 1)
	}
	isBareScale := scaleWords[p.getWord(index)] > 0 && !vagueScalePrefixes[p.getWord(index-1)]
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

// parseTensOfHundreds reads the end of "three ninety-nine dollars". Without the currency the words
// could also mean 3.99, so they stay two numbers.
func (p parser) parseTensOfHundreds(hundreds number) (number, bool) {
	tens, ok := p.parseInteger(hundreds.end)
	isSpelledOut := !p.getToken(hundreds.start).isNumeral && !p.getToken(hundreds.end).isNumeral
	isCurrencyNext := IsCurrency(p.getToken(tens.end).text)
	return tens, ok && isSpelledOut && hundreds.value < 10 && tens.value >= 10 && isCurrencyNext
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
	previous := p.getToken(index - 2)
	if previous.isNumeral || IsCurrency(previous.text) || subunitNames[previous.lowerText] {
		return false
	}
	_, hasCents := p.parseInteger(index + 1)
	return scaleWords[word] > 0 || (articleNouns[word] && (hasCents || p.isPhraseEnd(index+1)))
}

// isPronoun reports whether a term is the "one" of "this one", "the blue one is" or "one of them".
func (p parser) isPronoun(term number) bool {
	next := p.getToken(term.end)
	if p.getWord(term.start) != "one" || term.end != term.start+1 || scaleWords[next.lowerText] > 0 || IsCurrency(next.text) {
		return false
	}
	if next.lowerText == "of" || (demonstratives[p.getWord(term.start-1)] && next.lowerText != "-") {
		return true
	}
	if !p.isPhraseEnd(term.end) || next.lowerText == "-" || next.lowerText == "to" {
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
