package card

import (
	"slices"
	"strings"
	"unicode/utf8"

	"boothnote.app/server/internal/mail"
	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/runner"
	"boothnote.app/server/internal/validate"
)

const phoneSeparator = "; "

// fillFields copies what the model read into the columns that the user has not typed or cleared.
func fillFields(card *postgres.Card, fields model.CardFields) {
	fillColumn := func(name string, column **string, value string) {
		if !slices.Contains(card.TypedFields, name) {
			*column = validate.NilIfEmpty(cleanField(value))
		}
	}
	email, isValid := mail.NormalizeAddress(fields.Email)
	if !isValid {
		email = ""
	}
	fillColumn("name", &card.Name, fields.Name)
	fillColumn("company", &card.Company, fields.Company)
	fillColumn("title", &card.Title, fields.Title)
	fillColumn("phone", &card.Phone, joinPhones(fields.Phones))
	fillColumn("email", &card.Email, email)
	fillColumn("website", &card.Website, fields.Website)
}

// joinPhones keeps each number once, as printed. A number that exceeds the column's limit is left
// out whole, because a truncated number would dial someone else.
func joinPhones(phones []string) string {
	var kept []string
	for _, printed := range phones {
		phone := strings.TrimSpace(printed)
		joinedLength := utf8.RuneCountInString(strings.Join(append(kept, phone), phoneSeparator))
		if phone != "" && !slices.Contains(kept, phone) && joinedLength <= validate.MaxShortTextLength {
			kept = append(kept, phone)
		}
	}
	return strings.Join(kept, phoneSeparator)
}

// cleanField puts value on one line, since the app edits it in a single-line field.
func cleanField(value string) string {
	return runner.CleanOutput(strings.Join(strings.Fields(value), " "), validate.MaxShortTextLength)
}
