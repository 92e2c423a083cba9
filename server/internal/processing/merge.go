package processing

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"slices"
	"strconv"
	"strings"
)

// itemKey is what identifies a highlight or action item from one extraction to the next.
type itemKey struct {
	// hash covers the kind and the amount, or the text if there is no amount.
	hash string
	text string
}

// itemState holds the columns that highlights and action items share.
type itemState struct {
	id string
	// extractionHash is the item's hash when it was extracted, or empty if the user added it.
	extractionHash string
	current        itemKey
	isUserTouched  bool
	isDeleted      bool
}

// mergedItem is a row to write. hash is stored only if the row is new.
type mergedItem[Row any] struct {
	id   string
	hash string
	row  Row
}

const noMatch = -1

func buildItemKey(kind, text string, amount *float64) itemKey {
	normalizedText := strings.TrimSuffix(strings.Join(strings.Fields(strings.ToLower(text)), " "), ".")
	content := "text:" + normalizedText
	if amount != nil {
		content = "amount:" + strconv.FormatFloat(*amount, 'g', -1, 64)
	}
	digest := sha256.Sum256([]byte(kind + "\n" + content))
	return itemKey{hash: hex.EncodeToString(digest[:16]), text: normalizedText}
}

// mergeItems returns the items that a recap shows after an extraction: the extracted ones in order,
// then the user's other items. An item that was extracted before keeps its ID, so that an edit still
// on its way from a phone applies to it. If the user touched it, the user's version stays.
func mergeItems[Row any](extracted, stored []Row, getState func(Row) itemState) []mergedItem[Row] {
	keys := make([]itemKey, len(extracted))
	for index, row := range extracted {
		keys[index] = getState(row).current
	}
	states := make([]itemState, len(stored))
	for index, row := range stored {
		states[index] = getState(row)
	}

	var items []mergedItem[Row]
	isListed := make([]bool, len(stored))
	appendStored := func(index int, row Row) {
		isDeletedByUser := states[index].isUserTouched && states[index].isDeleted
		if !isListed[index] && !isDeletedByUser {
			items = append(items, mergedItem[Row]{id: states[index].id, row: row})
		}
		isListed[index] = true
	}
	for extractedIndex, storedIndex := range matchItems(keys, states) {
		switch {
		case storedIndex == noMatch:
			items = append(items, mergedItem[Row]{id: rand.Text(), hash: keys[extractedIndex].hash, row: extracted[extractedIndex]})
		case states[storedIndex].isUserTouched:
			appendStored(storedIndex, stored[storedIndex])
		default:
			appendStored(storedIndex, extracted[extractedIndex])
		}
	}
	for index, state := range states {
		if state.isUserTouched {
			appendStored(index, stored[index])
		}
	}
	return items
}

// matchItems returns, for each extracted item, the index of the stored item that already represents
// it, or noMatch. An extraction hash matches once, so two products at one price stay two items.
func matchItems(extracted []itemKey, stored []itemState) []int {
	matches := slices.Repeat([]int{noMatch}, len(extracted))
	isClaimed := make([]bool, len(stored))
	claimMatches := func(isMatch func(itemKey, itemState) bool) {
		for extractedIndex, key := range extracted {
			for storedIndex, item := range stored {
				if matches[extractedIndex] == noMatch && !isClaimed[storedIndex] && isMatch(key, item) {
					matches[extractedIndex], isClaimed[storedIndex] = storedIndex, true
				}
			}
		}
	}
	claimMatches(func(key itemKey, item itemState) bool {
		return key.hash == item.extractionHash && key.text == item.current.text
	})
	// Reworded items are paired in order. If there are too few of them, the user's items come first.
	hasSurplus := func(hash string) bool {
		surplus := 0
		for index, key := range extracted {
			if key.hash == hash && matches[index] == noMatch {
				surplus++
			}
		}
		for index, item := range stored {
			if item.extractionHash == hash && item.isUserTouched && !isClaimed[index] {
				surplus--
			}
		}
		return surplus > 0
	}
	claimMatches(func(key itemKey, item itemState) bool {
		return key.hash == item.extractionHash && (item.isUserTouched || hasSurplus(key.hash))
	})

	// The model may also arrive at an item that the user has added or corrected.
	for extractedIndex, key := range extracted {
		if matches[extractedIndex] == noMatch {
			matches[extractedIndex] = slices.IndexFunc(stored, func(item itemState) bool {
				return item.isUserTouched && item.current == key
			})
		}
	}
	return matches
}
