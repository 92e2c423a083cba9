package mail_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"boothnote.app/server/internal/mail"
)

func TestAddressIsNormalized(t *testing.T) {
	for input, expected := range map[string]string{
		"\tMei.Lin@Example.COM\n":      "mei.lin@example.com",
		"\u202amei@example.com\u202c":  "mei@example.com",
		"ｍｅｉ＠ｅｘａｍｐｌｅ．ｃｏｍ":              "mei@example.com",
		"o'neil+expo@mail.example.com": "o'neil+expo@mail.example.com",
		"mei@bücher.example":           "mei@xn--bcher-kva.example",
	} {
		actual, isValid := mail.NormalizeAddress(input)

		assert.True(t, isValid, input)
		assert.Equal(t, expected, actual)
	}
}

func TestMalformedAddressIsInvalid(t *testing.T) {
	for _, input := range []string{
		"", "mei", "mei@", "@example.com", "mei@example", "mei@example..com", "mei@example.com.", "mei..lin@example.com",
		"mei lin@example.com", "mei@example.com, lin@example.com", "Mei <mei@example.com>", "mei@203.0.113.1",
		"mei@example.com\r\nBcc: lin@example.com", "mei\x00@example.com", strings.Repeat("a", 65) + "@example.com",
	} {
		_, isValid := mail.NormalizeAddress(input)

		assert.False(t, isValid, "%q", input)
	}
}
