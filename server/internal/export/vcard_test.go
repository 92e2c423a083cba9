package export

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"boothnote.app/server/internal/postgres"
)

func TestVCardHasOnePropertyForEachPhoneNumber(t *testing.T) {
	actual := formatVCard(postgres.Card{
		Name: new("Mei Lin"), Company: new("Hanrui"), Title: new("Sales"),
		Phone: new("+1 202 555 0142; +1 202 555 0177"), Email: new("mei@example.com"), Website: new("hanrui.example"),
	})

	expected := []string{
		"BEGIN:VCARD", "VERSION:3.0", "FN:Mei Lin", "N:;Mei Lin;;;", "ORG:Hanrui", "TITLE:Sales",
		"TEL;TYPE=WORK,VOICE:+1 202 555 0142", "TEL;TYPE=WORK,VOICE:+1 202 555 0177",
		"EMAIL;TYPE=INTERNET,WORK:mei@example.com", "URL:hanrui.example", "END:VCARD", "",
	}
	assert.Equal(t, expected, strings.Split(actual, "\r\n"))
}

func TestVCardEscapesSeparatorsInText(t *testing.T) {
	actual := formatVCard(postgres.Card{Company: new("A; B, C\\D\rE\r\nF")})

	assert.Contains(t, actual, `ORG:A\; B\, C\\D\nE\nF`+"\r\n")
}

func TestLineBreakInAValueStartsNoProperty(t *testing.T) {
	value := new("x\r\nNOTE:y")
	actual := formatVCard(postgres.Card{Name: value, Company: value, Title: value, Phone: value, Email: value, Website: value})

	assert.NotRegexp(t, `[\r\n]NOTE`, actual)
}

func TestVCardFoldsLongLinesBetweenCharacters(t *testing.T) {
	company := strings.Repeat("瀚瑞机械", 20)
	actual := formatVCard(postgres.Card{Company: &company})

	for line := range strings.SplitSeq(actual, "\r\n") {
		assert.LessOrEqual(t, len(line), 75)
		assert.True(t, utf8.ValidString(line), "line %q is valid UTF-8", line)
	}
	assert.Contains(t, strings.ReplaceAll(actual, "\r\n ", ""), "ORG:"+company+"\r\n")
}

func TestCardWithoutANameIsNamedByItsNextField(t *testing.T) {
	assert.Contains(t, formatVCard(postgres.Card{Phone: new("202 555 0142")}), "FN:202 555 0142\r\n")
}

func TestCardWithoutTextGivesNoVCard(t *testing.T) {
	assert.Empty(t, formatVCard(postgres.Card{}))
}
