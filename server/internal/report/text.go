package report

import (
	"slices"
	"strings"

	"boothnote.app/server/internal/postgres"
)

// GetText returns the value of a nullable text column, or "" for NULL.
func GetText(column *string) string {
	if column == nil {
		return ""
	}
	return *column
}

// JoinText joins the parts that are not empty.
func JoinText(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(slices.Clone(parts), func(part string) bool { return part == "" }), separator)
}

// ListPhones returns each number in a card's phone column.
func ListPhones(card postgres.Card) []string {
	var phones []string
	for part := range strings.FieldsFuncSeq(GetText(card.Phone), isPhoneSeparator) {
		if phone := strings.TrimSpace(part); phone != "" {
			phones = append(phones, phone)
		}
	}
	return phones
}

func isPhoneSeparator(character rune) bool {
	return strings.ContainsRune(";；\n", character)
}

// FormatContacts returns one line for each card: its name, title, company, phones and email.
func FormatContacts(cards []postgres.Card) string {
	lines := make([]string, len(cards))
	for index, card := range cards {
		phones := strings.Join(ListPhones(card), ", ")
		lines[index] = JoinText(", ", GetText(card.Name), GetText(card.Title), GetText(card.Company), phones, GetText(card.Email))
	}
	return JoinText("\n", lines...)
}
