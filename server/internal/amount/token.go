package amount

import (
	"regexp"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"
)

// token is a word, a numeral, a code such as "3F-112", or one other character.
type token struct {
	text       string
	lowerText  string
	start, end int
	isNumeral  bool
	value      float64
}

// maxNumeralLength excludes serial numbers, which a float64 cannot hold exactly.
const maxNumeralLength = 24

// numeralFormats are tried in order. The first group of each pattern is the numeral.
var numeralFormats = []struct {
	pattern    *regexp.Regexp
	normalizer *strings.Replacer
}{
	{ // 1,250.50 and 1,25,000
		regexp.MustCompile(`^([1-9]\d{0,2}(?:,\d{2,3}){0,4},\d{3}(?:\.\d+)?)(?:\D|$)`),
		strings.NewReplacer(",", ""),
	},
	{ // 12 500, 12 500,50 and 12'500
		regexp.MustCompile(`^([1-9]\d{0,2}(?:[\p{Zs}'’]\d{3}){1,4}(?:\.\d+|,\d{1,2})?)(?:[^\d,]|,\D|,?$)`),
		strings.NewReplacer(" ", "", "\u00a0", "", "\u2009", "", "\u202f", "", "'", "", "’", "", ",", "."),
	},
	{ // 1.250.000, 1.250,50 and 2,50
		regexp.MustCompile(`^(\d{1,3}(?:\.\d{3}){2,4}(?:,\d{1,2})?|\d+(?:\.\d{3})?,\d{1,2}|0,\d+)(?:\D|$)`),
		strings.NewReplacer(".", "", ",", "."),
	},
	{ // 28, 3.45 and .85
		regexp.MustCompile(`^(\d*\.\d+|\d+)`),
		strings.NewReplacer(),
	},
}

var (
	wordPattern = regexp.MustCompile(`^[\pL\pM]+(?:['’]\pL+)?`)
	// codePattern matches B14, KP-60, FM.712, 7K22, 3F-112 and ordinals such as 15th.
	codePattern = regexp.MustCompile(
		`^(?:(?:([A-Za-z]+)|([A-Z]{1,3})[-.]|\d+[A-Z]{1,2}-?)\d(?:[-.]?[A-Za-z\d]){0,24}|\d+(?:st|nd|rd|th)\b)`)
	// measurePattern matches the ranges and sizes that resemble a code: 5K-10K, 110V-240V, 4X6.
	measurePattern = regexp.MustCompile(`^\d+(?:[A-Z]+-[\d.]+[A-Z]+|X[\d.X]+[A-Za-z]*)$`)
)

func tokenize(text string) []token {
	var tokens []token
	for start := 0; start < len(text); {
		if character, size := utf8.DecodeRuneInString(text[start:]); unicode.IsSpace(character) {
			start += size
			continue
		}
		previous, _ := utf8.DecodeLastRuneInString(text[:start])
		next := readToken(text[start:], unicode.IsLetter(previous) || unicode.IsDigit(previous))
		next.lowerText = strings.ToLower(next.text)
		next.start, next.end = start, start+len(next.text)
		tokens = append(tokens, next)
		start = next.end
	}
	return tokens
}

// readToken reads the first token of text. followsAlphanumeric tells "Rs.95" from ".95".
func readToken(text string, followsAlphanumeric bool) token {
	if !followsAlphanumeric {
		if code := readCode(text); code != "" {
			return token{text: code}
		}
	}
	if (text[0] >= '0' && text[0] <= '9') || (text[0] == '.' && !followsAlphanumeric) {
		if numeral, ok := readNumeral(text); ok {
			return numeral
		}
	}
	if word := wordPattern.FindString(text); word != "" {
		return token{text: word}
	}
	_, size := utf8.DecodeRuneInString(text)
	return token{text: text[:size]}
}

func readCode(text string) string {
	match := codePattern.FindStringSubmatch(text)
	if match == nil {
		return ""
	}
	prefix := match[1] + match[2]
	if IsCurrency(prefix) || quantityPrefixes[strings.ToLower(prefix)] || measurePattern.MatchString(match[0]) {
		return ""
	}
	return match[0]
}

func readNumeral(text string) (token, bool) {
	for _, format := range numeralFormats {
		if match := format.pattern.FindStringSubmatch(text); match != nil {
			value, err := strconv.ParseFloat(format.normalizer.Replace(match[1]), 64)
			return token{text: match[1], value: value, isNumeral: err == nil && len(match[1]) <= maxNumeralLength}, true
		}
	}
	return token{}, false
}
