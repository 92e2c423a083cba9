package mail

import (
	_ "embed"
	"fmt"
	"html/template"
	"regexp"
	"strings"
)

// logoFileName is the Content-ID by which layout.html references the logo.
const logoFileName = "boothnote.png"

var (
	//go:embed layout.html
	layoutSource string
	//go:embed logo.png
	logoImage []byte
)

var indentationPattern = regexp.MustCompile(`\n\s*`)

// Layout is the frame shared by all emails, filled with the blocks of one kind of email.
type Layout struct {
	template *template.Template
}

// MustParseLayout parses blocksSource, which defines the blocks "label", "content", "footer" and
// optionally "styles" and "narrowStyles". Line breaks and indentation in it are removed, because Gmail
// clips a message after about 102 KB.
func MustParseLayout(blocksSource string) Layout {
	layout := template.New("layout")
	for _, source := range []string{layoutSource, blocksSource} {
		layout = template.Must(layout.Parse(indentationPattern.ReplaceAllString(source, "")))
	}
	return Layout{template: layout}
}

// Render returns the HTML part of a Message.
func (l Layout) Render(data any) (string, error) {
	var html strings.Builder
	if err := l.template.Execute(&html, data); err != nil {
		return "", fmt.Errorf("render email: %w", err)
	}
	return html.String(), nil
}
