package language

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestResolveReturnsCanonicalTag(t *testing.T) {
	expectedByInput := map[string]string{
		"hi": "hi", "HI": "hi", "pt-BR": "pt", "pt_BR": "pt", "zh": "zh-Hans", "zh-CN": "zh-Hans", "zh-tw": "zh-Hant",
		"zh-Hant-TW": "zh-Hant", "iw": "he", "tl": "fil", "no": "nb",
	}
	for input, expected := range expectedByInput {
		actual, _ := Resolve(input)
		assert.Equal(t, expected, actual.Tag, input)
	}
}

func TestResolveRefusesUnsupportedTag(t *testing.T) {
	for _, input := range []string{"", "-", "tlh", "english", "en\x00"} {
		_, isSupported := Resolve(input)
		assert.False(t, isSupported, input)
	}
}

func TestResolveRefusesOverlongTag(t *testing.T) {
	_, isSupported := Resolve("en" + strings.Repeat("-a", 100))

	assert.False(t, isSupported)
}
