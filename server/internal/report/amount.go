package report

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/gertd/go-pluralize"
	"golang.org/x/text/currency"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"boothnote.app/server/internal/amount"
	"boothnote.app/server/internal/extraction"
	"boothnote.app/server/internal/postgres"
)

const (
	// A float64 holds any decimal of this many digits exactly; further digits are rounding noise.
	significantDigitCount = 15
	// Amounts outside this range are written with an exponent.
	minPositionalAmount = 1e-12
	maxPositionalAmount = 1e21
	minMoneyDecimals    = 2
	digitGroupSize      = 3
)

var (
	pluralizer = pluralize.NewClient()
	// A countable unit ends in an English word that is neither a symbol nor a collective noun.
	englishNounPattern   = regexp.MustCompile(`(?i)^[a-z]{3,}$`)
	invariantUnitPattern = regexp.MustCompile(`(?i)^(sqm|sqft|cbm|kwh|gsm|pcs|doz|dozen|gross|each|jin)$`)
	moqPrefixPattern     = regexp.MustCompile(`(?i)^(moq|minimum order( quantity)?)\b:?\s*`)
)

// Amount is the display form of a price or MOQ highlight.
type Amount struct {
	// Value is "$28" or "1,000", or empty if the highlight has no amount.
	Value string
	// Unit is "/ carat" after money and "pieces" after a quantity.
	Unit string
	// Description is what a price is for, or an MOQ's wording where it adds to Value and Unit.
	Description  string
	IsUnverified bool
}

// NewPrice formats a price highlight.
func NewPrice(highlight postgres.Highlight) Amount {
	price := Amount{Description: highlight.Text, IsUnverified: !highlight.AmountVerified}
	if highlight.Amount == nil {
		return price
	}
	price.Value = formatMoney(*highlight.Amount, GetText(highlight.Currency))
	if unit := GetText(highlight.Unit); unit != "" {
		price.Unit = "/ " + unit
	}
	return price
}

// NewMOQ formats a minimum order quantity, or a minimum order value if it has a currency.
func NewMOQ(highlight postgres.Highlight) Amount {
	moq := NewPrice(highlight)
	moq.Description = moqPrefixPattern.ReplaceAllString(highlight.Text, "")
	if highlight.Amount == nil {
		return moq
	}
	if highlight.Currency == nil {
		moq.Value, moq.Unit = formatNumber(*highlight.Amount, 0), inflectUnit(GetText(highlight.Unit), *highlight.Amount)
	}
	moq.Description = extractQualifier(moq, *highlight.Amount)
	return moq
}

// extractQualifier returns the part of the MOQ's description that its value and unit do not state.
func extractQualifier(moq Amount, value float64) string {
	// The text still has the extracted number after the user has corrected the amount.
	if strings.ContainsFunc(moq.Description, unicode.IsDigit) && !statesAmount(moq.Description, value) {
		return ""
	}
	quantity := JoinText(" ", moq.Value, moq.Unit)
	if slices.Contains([]string{removeSeparators(quantity), removeSeparators(moq.Value)}, removeSeparators(moq.Description)) {
		return ""
	}
	return strings.TrimPrefix(strings.TrimPrefix(moq.Description, quantity+", "), quantity+" ")
}

// FormatValue returns the value and unit, followed by a mark if the amount is unverified.
func (a Amount) FormatValue() string {
	if a.IsUnverified {
		return JoinText(" ", a.Value, a.Unit, "(unverified)")
	}
	return JoinText(" ", a.Value, a.Unit)
}

// FormatMOQs returns the MOQs of recap as one line of text.
func FormatMOQs(recap Recap) string {
	var parts []string
	for _, highlight := range recap.SelectHighlights(extraction.KindMOQ) {
		moq := NewMOQ(highlight)
		if moq.Value != "" && moq.Description != "" {
			moq.Description = "(" + moq.Description + ")"
		}
		parts = append(parts, JoinText(" ", moq.FormatValue(), moq.Description))
	}
	return JoinText(", ", parts...)
}

func statesAmount(text string, value float64) bool {
	return slices.ContainsFunc(amount.FindMentions(text), func(mention amount.Mention) bool { return mention.Value == value })
}

func removeSeparators(text string) string {
	return strings.NewReplacer(",", "", " ", "", "\u00a0", "").Replace(text)
}

// formatMoney keeps every decimal of value, since unit prices are often below the minor unit.
func formatMoney(value float64, currencyCode string) string {
	symbol := currencyCode
	if unit, err := currency.ParseISO(currencyCode); err == nil {
		symbol = message.NewPrinter(language.English).Sprint(currency.Symbol(unit))
	}
	if lastCharacter, _ := utf8.DecodeLastRuneInString(symbol); unicode.IsLetter(lastCharacter) {
		symbol += "\u00a0"
	}
	return symbol + formatNumber(value, minMoneyDecimals)
}

// formatNumber groups the digits of value. A fraction is padded to minDecimals; an integer has none.
func formatNumber(value float64, minDecimals int) string {
	digits := formatDigits(value)
	if strings.Contains(digits, "E") {
		return digits
	}
	integer, fraction, hasFraction := strings.Cut(digits, ".")
	for index := len(integer) - digitGroupSize; index > 0; index -= digitGroupSize {
		integer = integer[:index] + "," + integer[index:]
	}
	if !hasFraction {
		return integer
	}
	return integer + "." + fraction + strings.Repeat("0", max(0, minDecimals-len(fraction)))
}

// formatDigits returns value, which is not negative, as a spreadsheet reads it.
func formatDigits(value float64) string {
	rounded := strconv.FormatFloat(value, 'G', significantDigitCount, 64)
	if value < minPositionalAmount || value >= maxPositionalAmount {
		return rounded
	}
	// The result of FormatFloat always parses.
	value, _ = strconv.ParseFloat(rounded, 64)
	return strconv.FormatFloat(value, 'f', -1, 64)
}

// inflectUnit returns the plural of a singular English unit. In "box of 12" the first noun takes it.
func inflectUnit(unit string, quantity float64) string {
	head, _, _ := strings.Cut(unit, " of ")
	nounIndex := strings.LastIndex(head, " ") + 1
	noun := head[nounIndex:]
	if quantity == 1 || !englishNounPattern.MatchString(noun) || invariantUnitPattern.MatchString(noun) {
		return unit
	}
	return unit[:nounIndex] + pluralizer.Plural(noun) + unit[len(head):]
}
