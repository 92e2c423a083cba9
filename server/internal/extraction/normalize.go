package extraction

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/currency"

	"boothnote.app/server/internal/validate"
)

// currencyCodesByName holds only the names and symbols that identify one currency. "Rupees", "pesos"
// and "¥" do not. Unqualified dollars are US dollars by trade convention.
var currencyCodesByName = map[string]string{
	"$": "USD", "us$": "USD", "dollar": "USD", "us dollar": "USD", "hk$": "HKD", "hong kong dollar": "HKD",
	"€": "EUR", "euro": "EUR", "£": "GBP", "pound sterling": "GBP", "swiss franc": "CHF",
	"rmb": "CNY", "yuan": "CNY", "renminbi": "CNY", "cn¥": "CNY", "yen": "JPY", "₩": "KRW", "won": "KRW",
	"₹": "INR", "indian rupee": "INR", "฿": "THB", "baht": "THB", "₫": "VND", "dong": "VND", "taka": "BDT",
	"rupiah": "IDR", "ringgit": "MYR", "zloty": "PLN", "₺": "TRY", "turkish lira": "TRY", "r$": "BRL",
}

// unitsByAlias holds abbreviations, spelling variants and irregular plurals.
var unitsByAlias = map[string]string{
	"pc": "piece", "pcs": "piece", "each": "piece", "ea": "piece", "ct": "carat", "cts": "carat",
	"g": "gram", "kg": "kilogram", "kgs": "kilogram", "kilo": "kilogram", "lb": "pound", "lbs": "pound",
	"oz": "ounce", "t": "tonne", "m": "metre", "meter": "metre", "yd": "yard", "yds": "yard",
	"sqm": "square metre", "m2": "square metre", "m²": "square metre", "l": "litre", "liter": "litre",
	"feet": "foot", "lenses": "lens", "lens": "lens", "knives": "knife", "shelves": "shelf",
	"scarves": "scarf", "dies": "die", "ties": "tie", "hoodies": "hoodie", "series": "series",
	"canvas": "canvas", "chassis": "chassis", "people": "person",
}

// pluralSuffixes are tried in order.
var pluralSuffixes = []struct{ plural, singular string }{
	{"sses", "ss"}, {"ches", "ch"}, {"shes", "sh"}, {"xes", "x"}, {"ies", "y"}, {"ss", "ss"}, {"us", "us"}, {"s", ""},
}

var missingValueTexts = []string{"", "null", "none", "n/a", "unknown"}

// normalizeText returns one line of at most validate.MaxShortTextLength characters, without control characters.
func normalizeText(text string) string {
	words := strings.FieldsFunc(text, func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) })
	characters := []rune(strings.Join(words, " "))
	if len(characters) > validate.MaxShortTextLength {
		return string(characters[:validate.MaxShortTextLength-1]) + "…"
	}
	return string(characters)
}

func normalizeOptionalText(text *string) *string {
	if text == nil {
		return nil
	}
	normalized := normalizeText(*text)
	if slices.Contains(missingValueTexts, strings.ToLower(normalized)) {
		return nil
	}
	return &normalized
}

func normalizeCurrency(text *string) *string {
	if text = normalizeOptionalText(text); text == nil {
		return nil
	}
	if code, ok := currencyCodesByName[strings.TrimSuffix(strings.ToLower(*text), "s")]; ok {
		return &code
	}
	unit, err := currency.ParseISO(*text)
	if err != nil || unit == currency.XXX {
		return nil
	}
	return new(unit.String())
}

func normalizeUnit(text *string) *string {
	if text = normalizeOptionalText(text); text == nil {
		return nil
	}
	words := strings.Fields(strings.TrimPrefix(strings.Trim(strings.ToLower(*text), "/. "), "per "))
	if len(words) == 0 {
		return nil
	}
	// The counted noun is last in "square metres" and first in "boxes of 12" and "metres per colour".
	nounIndex := len(words) - 1
	if index := slices.IndexFunc(words, func(word string) bool { return word == "of" || word == "per" }); index > 0 {
		nounIndex = index - 1
	}
	words[nounIndex] = singularizeUnit(words[nounIndex])
	return new(normalizeText(strings.Join(words, " ")))
}

func singularizeUnit(word string) string {
	if unit, ok := unitsByAlias[word]; ok {
		return unit
	}
	for _, suffix := range pluralSuffixes {
		if stem, ok := strings.CutSuffix(word, suffix.plural); ok && stem != "" {
			word = stem + suffix.singular
			break
		}
	}
	if unit, ok := unitsByAlias[word]; ok {
		return unit
	}
	return word
}
