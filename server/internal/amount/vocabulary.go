package amount

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/currency"
)

var numberWords = map[string]float64{
	"zero": 0, "nought": 0, "one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7,
	"eight": 8, "nine": 9, "ten": 10, "eleven": 11, "twelve": 12, "thirteen": 13, "fourteen": 14,
	"fifteen": 15, "sixteen": 16, "seventeen": 17, "eighteen": 18, "nineteen": 19, "twenty": 20,
	"thirty": 30, "forty": 40, "fifty": 50, "sixty": 60, "seventy": 70, "eighty": 80, "ninety": 90,
}

var fractionWords = map[string]float64{"half": 0.5, "quarter": 0.25, "quarters": 0.25}

var fractionCharacters = map[string]float64{"½": 0.5, "¼": 0.25, "¾": 0.75}

// scaleWords can stand alone ("a thousand") and take a remainder ("two thousand fifty").
var scaleWords = map[string]float64{
	"dozen": 12, "hundred": 1e2, "thousand": 1e3, "lakh": 1e5, "lac": 1e5, "million": 1e6,
	"crore": 1e7, "billion": 1e9, "trillion": 1e12,
}

// scaleSuffixes only follow a number.
var scaleSuffixes = map[string]float64{
	"dozens": 12, "k": 1e3, "grand": 1e3, "thousands": 1e3, "lakhs": 1e5, "lacs": 1e5, "millions": 1e6,
	"mn": 1e6, "mln": 1e6, "mil": 1e6, "mio": 1e6, "crores": 1e7, "cr": 1e7, "bn": 1e9, "billions": 1e9,
}

// moneyScaleSuffixes are scales only beside a currency; elsewhere "2m" is a length and "5L" a volume.
var moneyScaleSuffixes = map[string]float64{"l": 1e5, "m": 1e6, "b": 1e9}

var (
	currencyNames = newWordSet(`dollar buck euro pound quid sterling franc yuan renminbi rmb kuai yen won
		rupee rs rupiah rp baht dong taka ringgit rm peso real reais lira lire tl zloty dirham riyal dinar
		rouble ruble rand shekel krona kronor krone kroner koruna forint hryvnia naira shilling usd eur gbp
		inr cny jpy hkd`)
	subunitNames     = newWordSet("cent cents ¢ pence penny paise paisa centavos centimes fen")
	articleNouns     = newWordSet("dollar buck euro pound quid yuan rupee cent penny grand")
	quantityPrefixes = newWordSet("moq qty min max x")
	rangeConnectors  = newWordSet("to or through till - – — ~")
	// vagueScalePrefixes make a scale word an estimate or a unit: "a few hundred", "per dozen".
	vagueScalePrefixes = newWordSet("a few several couple many of per")
	demonstratives     = newWordSet("this that which no each every")
	goldWords          = newWordSet("gold white yellow rose solid plated plating")
	determiners        = newWordSet("the this that a an which no each every any some another their our his her my")
	// functionWords cannot be what a number counts, so a number before one of them is complete.
	functionWords = newWordSet(`a an the per each apiece for at in on of to from with without by if and or but
		so is was are were it i we he she they that which costs cost goes comes has looks seems sells would will
		plus including excluding only just about around now today instead after before when because fob cif exw ex
		net wholesale retail delivered landed installed there here too though more less extra better best`)
)

func newWordSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

// IsCurrency reports whether word is a currency's symbol, upper-case ISO 4217 code or English name.
func IsCurrency(word string) bool {
	lowerWord := strings.ToLower(word)
	if currencyNames[lowerWord] || currencyNames[strings.TrimSuffix(lowerWord, "s")] {
		return true
	}
	if last, _ := utf8.DecodeLastRuneInString(word); unicode.Is(unicode.Sc, last) {
		return true
	}
	_, err := currency.ParseISO(word)
	return err == nil && word == strings.ToUpper(word)
}
