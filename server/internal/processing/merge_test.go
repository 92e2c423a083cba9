package processing

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func buildPriceKey(text string, amount float64) itemKey {
	return buildItemKey("price", text, &amount)
}

func TestMatchItemsTellsProductsAtOnePriceApart(t *testing.T) {
	extractionHash := buildPriceKey("", 28).hash
	stored := []itemState{
		{extractionHash: extractionHash, current: buildPriceKey("Sapphire", 28)},
		{extractionHash: extractionHash, current: buildPriceKey("Ruby", 26), isUserTouched: true},
	}
	for name, testCase := range map[string]struct {
		extracted []itemKey
		expected  []int
	}{
		"equal texts match in any order":              {[]itemKey{buildPriceKey("ruby.", 28), buildPriceKey("SAPPHIRE", 28)}, []int{1, 0}},
		"reworded items match in order":               {[]itemKey{buildPriceKey("Blue sapphire", 28), buildPriceKey("Red ruby", 28)}, []int{0, 1}},
		"a single reworded item is the corrected one": {[]itemKey{buildPriceKey("Red ruby", 28)}, []int{1}},
		"the user's correction is recognized":         {[]itemKey{buildPriceKey("Ruby", 26)}, []int{1}},
		"another product at the corrected price is new": {
			[]itemKey{buildPriceKey("Spinel", 26)}, []int{noMatch},
		},
		"a third product at the same price is new": {
			[]itemKey{buildPriceKey("Spinel", 28), buildPriceKey("Sapphire", 28), buildPriceKey("Ruby", 28)}, []int{noMatch, 0, 1},
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, matchItems(testCase.extracted, stored))
		})
	}
}

func TestEqualAmountsOfDifferentKindsHaveDifferentHashes(t *testing.T) {
	assert.NotEqual(t, buildPriceKey("Ruby", 50).hash, buildItemKey("moq", "Ruby", new(50.0)).hash)
}
