package report

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/validate"
)

func TestMoneyKeepsEveryDecimalInAnyCurrency(t *testing.T) {
	for _, testCase := range []struct {
		value              float64
		currency, expected string
	}{
		{28, "USD", "$28"},
		{0, "USD", "$0"},
		{7.2, "EUR", "€7.20"},
		{1234567.89, "GBP", "£1,234,567.89"},
		{0.0035, "USD", "$0.0035"},
		{0.00000012, "USD", "$0.00000012"},
		{0.30000000000000004, "USD", "$0.30"},
		{45000, "JPY", "¥45,000"},
		{128000, "CNY", "CN¥128,000"},
		{68, "HKD", "HK$68"},
		{15000000, "INR", "₹15,000,000"},
		{1.125, "KWD", "KWD 1.125"},
		{1e15, "IDR", "IDR 1,000,000,000,000,000"},
		{12, "ZWG", "ZWG 12"},
		{14.5, "", "14.50"},
		{1e300, "USD", "$1E+300"},
		{1.5e-300, "USD", "$1.5E-300"},
	} {
		actual := formatMoney(testCase.value, testCase.currency)

		assert.Equal(t, testCase.expected, strings.ReplaceAll(actual, "\u00a0", " "))
	}
}

func TestCountableUnitsTakeThePlural(t *testing.T) {
	for unit, expected := range map[string]string{
		"carat": "carats", "inch": "inches", "square foot": "square feet", "box of 12": "boxes of 12",
		"pieces": "pieces", "kg": "kg", "dozen": "dozen", "m²": "m²", "件": "件", "": "",
	} {
		assert.Equal(t, expected, inflectUnit(unit, 2))
	}
}

func TestMOQShowsItsTextOnlyWhereItAddsToTheAmount(t *testing.T) {
	for _, testCase := range []struct {
		text                     string
		amount                   *float64
		currency, unit, expected string
	}{
		{"MOQ 1,000 pieces", new(1000.0), "", "piece", "1,000 pieces"},
		{"MOQ 1 machine", new(1.0), "", "machine", "1 machine"},
		{"MOQ 500 kg per colour", new(500.0), "", "kilogram", "500 kilograms (500 kg per colour)"},
		{"MOQ 300 pairs, mixed styles", new(300.0), "", "pair", "300 pairs (mixed styles)"},
		{"MOQ 50", new(50.0), "", "carat", "50 carats"},
		{"MOQ 50 carats", new(60.0), "", "carat", "60 carats"},
		{"Minimum order PLN 4,000", new(4000.0), "PLN", "", "PLN\u00a04,000"},
		{"MOQ one container", nil, "", "", "one container"},
	} {
		highlight := postgres.Highlight{
			Kind: "moq", Text: testCase.text, Amount: testCase.amount, AmountVerified: true,
			Currency: validate.NilIfEmpty(testCase.currency), Unit: validate.NilIfEmpty(testCase.unit),
		}

		assert.Equal(t, testCase.expected, FormatMOQs(Recap{Highlights: []postgres.Highlight{highlight}}))
	}
}
