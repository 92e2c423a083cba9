package modelclient

import (
	"context"
	_ "embed"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"boothnote.app/server/internal/config"
	"boothnote.app/server/internal/model"
)

var (
	//go:embed prompts/card.txt
	cardPrompt string
	//go:embed prompts/card.schema.json
	cardSchema string
)

const maxCardTokenCount = 2048

var (
	// nextPhonePattern matches a comma or slash before another number or its label, but not "0142/43".
	nextPhonePattern = regexp.MustCompile(`(\d)\s*(?:,|\s/)\s*([+(]|\pL+[.:]?\s*[+(]|\d[\d .-]{6})`)
	// phonePattern matches a number with its extension, and without its label.
	phonePattern      = regexp.MustCompile(`[(（]?[+＋]?\s?[(（]?\p{Nd}(?:.*\p{Nd}[)）]?)?`)
	faxLabelPattern   = regexp.MustCompile(`(?i)fa(?:x|ks|csimile)|^f\b|传真|傳真|팩스|ファ[ッ]?クス|факс|فاكس|แฟกซ์|फ़?ैक्स`)
	voiceLabelPattern = regexp.MustCompile(`(?i)\b(?:t[eé]l|phone|t)\b|电话|電話|전화|тел`)
)

// CardReader is a model.CardReader for a chat completion server with a vision model.
type CardReader struct{ *client }

// NewCardReader returns a CardReader that calls server.
func NewCardReader(server config.ModelServer) *CardReader {
	return &CardReader{newClient(server)}
}

// ReadCard implements model.CardReader.
func (r *CardReader) ReadCard(ctx context.Context, image []byte) (model.CardFields, error) {
	jpeg, err := prepareImage(image)
	if err != nil {
		return model.CardFields{}, err
	}
	imageURL := "data:image/jpeg;base64," + base64.StdEncoding.EncodeToString(jpeg)
	answer, err := r.complete(ctx, chatRequest{
		Messages: newMessages(cardPrompt, []map[string]any{
			{"type": "image_url", "image_url": map[string]string{"url": imageURL}},
			{"type": "text", "text": "Read this business card."},
		}),
		MaxTokens:      maxCardTokenCount,
		ResponseFormat: newSchemaFormat("business_card", cardSchema),
	})
	if err != nil {
		return model.CardFields{}, err
	}
	var card *struct{ Name, Company, Title, Fax, Phone, Email, Website string }
	if json.Unmarshal([]byte(answer), &card) != nil || card == nil {
		return model.CardFields{}, fmt.Errorf("%w: content is not JSON of the card schema", model.ErrInvalidOutput)
	}
	return model.CardFields{
		Name:    normalizeSpaces(card.Name),
		Company: normalizeSpaces(card.Company),
		Title:   normalizeSpaces(card.Title),
		Phones:  selectVoiceNumbers(card.Phone, card.Fax),
		Email:   normalizeSpaces(card.Email),
		Website: normalizeSpaces(card.Website),
	}, nil
}

// selectVoiceNumbers removes labels, duplicates, and any fax number that the model listed as a phone.
// A number labelled "Tel/Fax", or printed once as "Tel" and once as "Fax", takes calls, so it stays.
func selectVoiceNumbers(phoneList, faxList string) []string {
	var faxKeys, keptKeys, numbers []string
	for _, entry := range splitPhoneList(faxList) {
		faxKeys = append(faxKeys, buildComparisonKey(phonePattern.FindString(entry)))
	}
	for _, entry := range splitPhoneList(phoneList) {
		number := strings.TrimSpace(phonePattern.FindString(entry))
		key := buildComparisonKey(number)
		isFax := faxLabelPattern.MatchString(entry) || slices.Contains(faxKeys, key)
		isSharedLine := voiceLabelPattern.MatchString(entry)
		if number != "" && (!isFax || isSharedLine) && !slices.Contains(keptKeys, key) {
			numbers, keptKeys = append(numbers, number), append(keptKeys, key)
		}
	}
	return numbers
}

func splitPhoneList(list string) []string {
	isSeparator := func(character rune) bool { return character == ';' || character == '|' || unicode.IsControl(character) }
	entries := strings.FieldsFunc(nextPhonePattern.ReplaceAllString(list, "$1;$2"), isSeparator)
	for index, entry := range entries {
		entries[index] = strings.TrimSpace(entry)
	}
	return entries
}
