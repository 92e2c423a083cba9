package summary

import (
	"bytes"
	_ "embed"
	"fmt"
	"slices"
	"strings"
	"text/template"
	"time"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/extraction"
	"boothnote.app/server/internal/mail"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/report"
)

const (
	// The date and the count must stay visible in a list of subjects.
	maxSubjectEventLength = 60
	maxListedEventCount   = 2
)

var (
	//go:embed email.html
	htmlSource string
	//go:embed email.txt
	textSource string
)

var (
	htmlLayout   = mail.MustParseLayout(htmlSource)
	textTemplate = template.Must(template.New("text").Parse(textSource))
)

// emailView is the data of both templates.
type emailView struct {
	Date         string
	Introduction string
	BuyerEmail   string
	Recaps       []recapView
	Unfinished   []recapView
	// HasAmounts is false if the price table would have neither a price nor an MOQ.
	HasAmounts    bool
	HasUnverified bool
}

func buildMessage(summary postgres.Summary, buyerEmail string, recaps []report.Recap) (mail.Message, error) {
	day, err := time.Parse(time.DateOnly, summary.DayKey)
	if err != nil {
		return mail.Message{}, fmt.Errorf("parse day key: %w", err)
	}
	ready, unfinished := partitionByReadiness(recaps)
	events := listEvents(recaps)
	view := emailView{
		Date:         day.Format("Monday, 2 January 2006"),
		Introduction: formatIntroduction(ready, unfinished, buyerEmail, events),
		BuyerEmail:   buyerEmail,
		Recaps:       api.ConvertAll(ready, newRecapView),
		Unfinished:   api.ConvertAll(unfinished, newRecapView),
	}
	for _, recap := range view.Recaps {
		for _, amount := range slices.Concat(recap.Prices, recap.MOQs) {
			view.HasAmounts = true
			view.HasUnverified = view.HasUnverified || amount.IsUnverified
		}
	}

	html, err := htmlLayout.Render(view)
	if err != nil {
		return mail.Message{}, err
	}
	var text strings.Builder
	if err := textTemplate.Execute(&text, view); err != nil {
		return mail.Message{}, fmt.Errorf("render text part: %w", err)
	}
	attachments, err := buildAttachments(summary.DayKey, ready)
	if err != nil {
		return mail.Message{}, fmt.Errorf("write price attachment: %w", err)
	}
	return mail.Message{
		To:          summary.Recipient,
		ReplyTo:     buyerEmail,
		Subject:     fmt.Sprintf("%s, %s: %s", formatSubjectPrefix(events), day.Format("Mon 2 Jan"), formatRecapCount(ready, unfinished)),
		Text:        text.String(),
		HTML:        html,
		Attachments: attachments,
	}, nil
}

func partitionByReadiness(recaps []report.Recap) (ready, unfinished []report.Recap) {
	for _, recap := range recaps {
		if recap.Status == recapStatusReady {
			ready = append(ready, recap)
		} else {
			unfinished = append(unfinished, recap)
		}
	}
	return ready, unfinished
}

// buildAttachments returns the price file, or nothing for a day without prices.
func buildAttachments(dayKey string, recaps []report.Recap) ([]mail.File, error) {
	hasPrice := func(recap report.Recap) bool { return len(recap.SelectHighlights(extraction.KindPrice)) > 0 }
	if !slices.ContainsFunc(recaps, hasPrice) {
		return nil, nil
	}
	var content bytes.Buffer
	writer, err := report.NewCSVWriter(&content, report.PriceTable)
	if err != nil {
		return nil, err
	}
	if err := writer.WriteRecaps(recaps); err != nil {
		return nil, err
	}
	return []mail.File{{Name: "prices-" + dayKey + ".csv", ContentType: "text/csv; charset=utf-8", Content: content.Bytes()}}, nil
}

// listEvents returns the distinct event names in order of first appearance.
func listEvents(recaps []report.Recap) []string {
	var events []string
	for _, recap := range recaps {
		event := report.GetText(recap.Event)
		if event != "" && !slices.ContainsFunc(events, func(listed string) bool { return strings.EqualFold(listed, event) }) {
			events = append(events, event)
		}
	}
	return events
}

func formatSubjectPrefix(events []string) string {
	if len(events) != 1 {
		return "Daily summary"
	}
	event := events[0]
	if characters := []rune(event); len(characters) > maxSubjectEventLength {
		event = string(characters[:maxSubjectEventLength]) + "…"
	}
	return formatInline(event)
}

func formatIntroduction(ready, unfinished []report.Recap, buyerEmail string, events []string) string {
	actionItemCount := 0
	for _, recap := range ready {
		actionItemCount += len(recap.ActionItems)
	}
	introduction := formatRecapCount(ready, unfinished)
	if actionItemCount > 0 {
		introduction += " and " + formatCount(actionItemCount, "action item")
	}
	introduction += " from " + buyerEmail
	if len(events) > maxListedEventCount {
		introduction += " at " + formatCount(len(events), "event")
	} else if len(events) > 0 {
		introduction += " at " + strings.Join(api.ConvertAll(events, formatInline), " and ")
	}
	return introduction + "."
}

func formatRecapCount(ready, unfinished []report.Recap) string {
	if len(ready) == 0 {
		return formatCount(len(unfinished), "recap") + " still processing"
	}
	return formatCount(len(ready), "recap")
}

func formatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}
