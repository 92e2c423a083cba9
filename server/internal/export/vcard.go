package export

import (
	"cmp"
	"context"
	"io"
	"strings"
	"unicode"
	"unicode/utf8"

	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/report"
)

// maxLineBytes is the line length of RFC 2425, without the line break.
const maxLineBytes = 75

var textEscaper = strings.NewReplacer(`\`, `\\`, ";", `\;`, ",", `\,`, "\r\n", `\n`, "\r", `\n`, "\n", `\n`)

func (e exporter) writeVCards(ctx context.Context, output io.Writer) error {
	return e.visitCardPages(ctx, func(cards []postgres.Card) error {
		for _, card := range cards {
			if _, err := io.WriteString(output, formatVCard(card)); err != nil {
				return err
			}
		}
		return nil
	})
}

// formatVCard returns card in vCard 3.0, the newest version that iOS, Android and Outlook all
// import, or "" for a card without any text.
func formatVCard(card postgres.Card) string {
	name, company := report.GetText(card.Name), report.GetText(card.Company)
	title, email, website := report.GetText(card.Title), report.GetText(card.Email), report.GetText(card.Website)
	phones := report.ListPhones(card)
	displayName := cmp.Or(name, company, email, cmp.Or(phones...), website, title)
	if displayName == "" {
		return ""
	}

	var vCard strings.Builder
	addProperty := func(property, value string) {
		if value != "" {
			vCard.WriteString(foldLine(property + ":" + value))
		}
	}
	addProperty("BEGIN", "VCARD")
	addProperty("VERSION", "3.0")
	addProperty("FN", textEscaper.Replace(displayName))
	// A card does not say which word is the family name, so the whole name is the given name.
	addProperty("N", ";"+textEscaper.Replace(name)+";;;")
	addProperty("ORG", textEscaper.Replace(company))
	addProperty("TITLE", textEscaper.Replace(title))
	// Phone numbers and URLs are not text values, so importers would keep a backslash in them.
	for _, phone := range phones {
		addProperty("TEL;TYPE=WORK,VOICE", phone)
	}
	addProperty("EMAIL;TYPE=INTERNET,WORK", textEscaper.Replace(email))
	addProperty("URL", website)
	addProperty("END", "VCARD")
	return vCard.String()
}

// foldLine ends line and continues it after maxLineBytes, never inside a character. It drops
// control characters, which a vCard cannot hold.
func foldLine(line string) string {
	var folded strings.Builder
	byteCount := 0
	for _, character := range line {
		if unicode.In(character, unicode.Cc, unicode.Zl, unicode.Zp) {
			continue
		}
		if byteCount+utf8.RuneLen(character) > maxLineBytes {
			folded.WriteString("\r\n ")
			byteCount = 1
		}
		folded.WriteRune(character)
		byteCount += utf8.RuneLen(character)
	}
	return folded.String() + "\r\n"
}
